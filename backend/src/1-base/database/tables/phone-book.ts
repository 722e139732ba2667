export interface PhoneBookTables {
  /** What the family wants on the watch. */
  phoneBookEntries: {
    id: string;
    watchId: string;
    slot: number;
    name: string;
    phone: string;
    /** Deleted by the family, and listed until the watch has erased it. */
    deleting: 0 | 1;
  };
  /** How far each place on the hardware has got. It holds nothing personal and outlives a pairing. */
  phoneBookSlots: {
    imei: string;
    slot: number;
    /** A write has been sent, so the watch may hold something here. */
    written: 0 | 1;
    status: 'due' | 'failed' | 'synced';
  };
}
