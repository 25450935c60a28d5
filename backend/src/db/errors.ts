import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Drizzle wraps the driver's error in one whose message lists the query's parameters. */
export const unwrap = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

export function sqlStateOf(error: unknown): string | undefined {
  const cause = unwrap(error);
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

export const UNIQUE_VIOLATION = '23505';
export const EXCLUSION_VIOLATION = '23P01';

/** Whether the database was out of reach or gave up, so that the same call may work later. */
export function isOutage(error: unknown): boolean {
  const cause = unwrap(error);
  if (cause instanceof pg.DatabaseError) return /^(08|40|53|55|57)/.test(cause.code ?? '');
  if (!(cause instanceof Error)) return false;
  const code = 'code' in cause ? String(cause.code) : '';
  return (
    /^E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH)/.test(code) ||
    /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/.test(
      cause.message,
    )
  );
}
