/** Each refusal's code, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  wrong_code: 400,
  signed_out: 401,
  not_a_member: 403,
  not_allowed: 403,
  plan_lapsed: 403,
  not_found: 404,
  already_paired: 409,
  duplicate: 409,
  emergency_unresolved: 409,
  fall_detection_off: 409,
  last_owner: 409,
  list_changed: 409,
  list_full: 409,
  newer_alarm: 409,
  not_a_test: 409,
  watch_offline: 409,
  too_large: 413,
  cooldown: 429,
  too_many_tries: 429,
  server_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  code: ErrorCode;
  /** Fit to show to a family member as it is. */
  message: string;
  /** The field of the request that the message belongs beside. */
  field?: string;
}
