import type { Time } from './time.js';

export interface TelephonyTables {
  /** The calls that have a line or are waiting for one. */
  lineRequests: {
    id: string;
    workerId: string;
    phone: string;
    purpose: 'first' | 'contact' | 'repeat' | 'routine';
    askedAt: Time;
    /** `ending`: it has been told to hang up, to make way for an emergency. */
    state: 'waiting' | 'calling' | 'ending';
  };
}
