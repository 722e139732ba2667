export const MAX_CONTACTS = 5;

export interface NamedNumber {
  name: string;
  phone: string;
}

export interface EmergencyContact extends NamedNumber {
  id: string;
  watchId: string;
  /** From 1: the order in which contacts are called. */
  order: number;
}
