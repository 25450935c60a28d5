import { isOutage, sqlStateOf, unwrap } from '../db/errors';
import { OperatorError } from '../settings';

/** Ends the process with a plain message where the operator can act on one. */
export function exitWith(error: unknown): never {
  const cause = unwrap(error);
  if (cause instanceof Error && (isOutage(cause) || /^(28|3D)/.test(sqlStateOf(cause) ?? '')))
    console.error(`Can't use the database at DATABASE_URL: ${cause.message || 'no answer'}`);
  else if (cause instanceof OperatorError || (cause instanceof Error && 'syscall' in cause))
    console.error(cause.message);
  else console.error(cause);
  process.exit(1);
}
