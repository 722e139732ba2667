/** Epoch milliseconds. */
export type Time = number;
