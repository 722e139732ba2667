import type { InputRule } from '@family-sos/contract';

export const readInstant: InputRule = value =>
  Number.isNaN(Date.parse(value)) ? { problem: 'Give the time in ISO 8601 form.' } : { value };
