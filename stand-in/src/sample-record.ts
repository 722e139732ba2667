import type { NamedNumber, Role } from '@family-sos/contract';

export interface SamplePerson {
  name: string;
  email: string;
  role: Role;
  token: string;
  /** Their own number, which is verified. */
  phone: string;
}

export interface SampleFamily {
  imei: string;
  watchId: string;
  wearerName: string;
  people: SamplePerson[];
  contacts: NamedNumber[];
}
