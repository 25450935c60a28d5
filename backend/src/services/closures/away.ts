import type { TimeAway } from '@saleta/core/contracts/closures';
import { invalidField } from '@saleta/core/problem';
import type { DateRange } from '@saleta/core/time/calendar';
import { and, between, eq, gt, gte } from 'drizzle-orm';
import type { Context } from '../../context';
import { transaction } from '../../db/client';
import { found } from '../../db/statements';
import { bookings } from '../../db/tables/bookings';
import { spaces, timeAway } from '../../db/tables/spaces';
import { lockAccount } from '../accounts/users';
import { bookingRefs, liveAt } from '../bookings/reading';
import { todayOfHost } from '../spaces/reading';

async function withBookings(
  { db, clock }: Context,
  away: typeof timeAway.$inferSelect,
): Promise<TimeAway> {
  const now = clock.now();
  return {
    ...away,
    bookings: await bookingRefs(
      db,
      eq(bookings.hostId, away.hostId),
      liveAt(now),
      gt(bookings.end, now),
      between(bookings.localDate, away.fromDate, away.toDate),
    ),
  };
}

export async function listTimeAway(context: Context, hostId: string): Promise<TimeAway[]> {
  const today = await todayOfHost(context, hostId);
  const rows = await context.db
    .select()
    .from(timeAway)
    .where(and(eq(timeAway.hostId, hostId), gte(timeAway.toDate, today)))
    .orderBy(timeAway.fromDate);
  const listed: TimeAway[] = [];
  for (const row of rows) listed.push(await withBookings(context, row));
  return listed;
}

export async function addTimeAway(
  context: Context,
  hostId: string,
  dates: DateRange,
): Promise<TimeAway> {
  if (dates.toDate < (await todayOfHost(context, hostId)))
    throw invalidField('toDate', 'in_the_past');
  const row = await transaction(context.db, async (tx) => {
    await lockAccount(tx, hostId);
    // A booking under way finishes first, and so is among those that she is shown.
    await tx
      .select({ id: spaces.id })
      .from(spaces)
      .where(eq(spaces.hostId, hostId))
      .orderBy(spaces.id)
      .for('no key update');
    return found(
      await tx
        .insert(timeAway)
        .values({ hostId, ...dates })
        .returning(),
    );
  });
  return withBookings(context, row);
}

export async function removeTimeAway({ db }: Context, hostId: string, id: string): Promise<void> {
  found(
    await db
      .delete(timeAway)
      .where(and(eq(timeAway.id, id), eq(timeAway.hostId, hostId)))
      .returning(),
  );
}
