import { Problem } from '@saleta/core/problem';
import { MINUTE_MS } from '@saleta/core/time/calendar';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../db/statements';
import { attemptCounts } from '../../db/tables/accounts';
import { digest } from '../../lib/tokens';

/** Counted in PostgreSQL, so the limits hold across processes. */
const LIMITS = {
  password: { tries: 10, minutes: 15 },
  code: { tries: 5, minutes: 60 },
  address: { tries: 100, minutes: 15 },
};
type Kind = keyof typeof LIMITS;

const keyOf = (kind: Kind, subject: string): string => digest(`${kind}:${subject}`);

/** Counts a try before it is made, so that tries in parallel are all counted. */
export async function countAttempt(
  { db, clock }: Context,
  kind: Kind,
  subject: string,
): Promise<void> {
  const now = clock.now();
  const lapsed = sql`${attemptCounts.resetsAt} <= ${now}`;
  const rows = await db
    .insert(attemptCounts)
    .values({
      key: keyOf(kind, subject),
      count: 1,
      resetsAt: new Date(now.getTime() + LIMITS[kind].minutes * MINUTE_MS),
    })
    .onConflictDoUpdate({
      target: attemptCounts.key,
      set: {
        count: sql`case when ${lapsed} then 1 else ${attemptCounts.count} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${attemptCounts.resetsAt} end`,
      },
    })
    .returning();
  if (found(rows).count > LIMITS[kind].tries) throw new Problem('rate_limited');
}

export async function countAddress(context: Context, address: string): Promise<void> {
  if (context.settings.ADDRESS_LIMITS) await countAttempt(context, 'address', address);
}

export async function forgiveAttempts({ db }: Context, kind: Kind, subject: string): Promise<void> {
  await db.delete(attemptCounts).where(eq(attemptCounts.key, keyOf(kind, subject)));
}
