import { DAY_MS } from '@saleta/core/time/calendar';
import { lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { transaction } from '../../db/client';
import { attemptCounts, emailCodes, sessions } from '../../db/tables/accounts';
import { endSessions } from './sessions';

const IDLE_DAYS = 365;

/** Drops lapsed counters and codes, and ends the sign-ins that nobody has used for a year. */
export async function forgetStaleSignIns({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db.delete(attemptCounts).where(lte(attemptCounts.resetsAt, now));
  await db.delete(emailCodes).where(lte(emailCodes.expiresAt, now));
  await transaction(db, (tx) =>
    endSessions(tx, lte(sessions.lastUsedAt, new Date(now.getTime() - IDLE_DAYS * DAY_MS))),
  );
}
