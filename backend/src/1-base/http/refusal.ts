import { ERROR_STATUS, type ErrorBody, type ErrorCode } from '@family-sos/contract';

/** A request that is turned down, with a reason fit to show. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }

  get status(): number {
    return ERROR_STATUS[this.code];
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, field: this.field };
  }
}
