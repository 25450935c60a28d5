import type { ProblemDetails } from './contracts/errors';
import { type FieldProblem, fieldProblem } from './wording/field-problems';

/** Every refusal that the API gives, with its HTTP status. */
export const PROBLEM_STATUS = {
  invalid_input: 400,
  invalid_code: 400,
  not_publishable: 400,
  photo_unreadable: 400,
  too_many_photos: 400,
  too_many_spaces: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  wrong_password: 403,
  forbidden: 403,
  own_space: 403,
  email_unverified: 403,
  not_found: 404,
  email_taken: 409,
  slot_taken: 409,
  price_changed: 409,
  legal_outdated: 409,
  invalid_transition: 409,
  too_many_holds: 409,
  has_future_bookings: 409,
  block_over_booking: 409,
  payout_key_needed: 409,
  too_large: 413,
  photo_too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  payments_not_set_up: 503,
  payments_unavailable: 503,
} as const;

export type ServerProblemCode = keyof typeof PROBLEM_STATUS;
/** The last two arise on the phone, when no reply comes. */
export type ProblemCode = ServerProblemCode | 'offline' | 'timeout';

/** A refusal that a person can act on. The server throws it, and the app's client throws it again. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly details: ProblemDetails = {},
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

export const isProblem = (error: unknown, ...codes: ProblemCode[]): error is Problem =>
  error instanceof Problem && codes.includes(error.code);

export function invalidField(
  field: string,
  problem: FieldProblem,
  value?: string | number,
): Problem {
  return new Problem('invalid_input', { fields: { [field]: fieldProblem(problem, value) } });
}
