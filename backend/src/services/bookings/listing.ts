import { HOLD_STATUSES, type Tab } from '@saleta/core/booking/status';
import type { Booking, BookingFilter, Figure } from '@saleta/core/contracts/bookings';
import type { Page } from '@saleta/core/contracts/fields';
import { datesOfMonth } from '@saleta/core/time/calendar';
import { type SQL, and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { keyset, keysetArgs, toPage } from '../../db/paging';
import { arg, prepared } from '../../db/statements';
import { bookings, statusIn } from '../../db/tables/bookings';
import { viewColumns, viewOfBooking } from './reading';

const now = sql`${arg('now')}::timestamptz`;

/** Tabs go by the clock, as statuses do. The bounds on `start` only narrow the index scan. */
const IN_TAB: Record<Tab, SQL> = {
  upcoming: sql`(${statusIn(['confirmed'])} and "end" > ${now} and start > ${now} - interval '2 days')`,
  pending: sql`(${statusIn(HOLD_STATUSES)} and expires_at > ${now})`,
  past: sql`(start < ${now} and (${statusIn(['completed'])} or ${statusIn(['confirmed'])} and "end" <= ${now}))`,
  cancelled: sql`(${statusIn(['cancelled', 'declined', 'expired'])} or expires_at <= ${now})`,
};

/** Starts between the arguments `fromDate` and `toDate`, at its space. */
export const onDates = sql`(local_date between ${arg('fromDate')} and ${arg('toDate')}
  and start between ${arg('fromDate')}::date - 2 and ${arg('toDate')}::date + 3)`;

const BEHIND_FIGURE: Record<Figure, SQL> = {
  earned: sql`earned > 0`,
  upcoming: sql`upcoming > 0`,
  paidOut: sql`paid_out > 0`,
  owed: sql`earned > paid_out`,
};

export async function listBookings(
  { db, clock }: Context,
  userId: string,
  filter: BookingFilter,
): Promise<Page<Booking>> {
  const { role, tab, figure, spaceId, guestId, month } = filter;
  const direction =
    tab === 'upcoming' || tab === 'pending' || (month && !tab) ? 'ascending' : 'descending';
  const shape = [role, tab, figure, spaceId && 'space', guestId && 'guest', month && 'month'].join(
    '_',
  );
  const at = clock.now();

  const rows = await prepared(db, `bookings_${shape}`, () => {
    const { after, order } = keyset(bookings.start, bookings.id, direction);
    const conditions = [
      eq(role === 'host' ? bookings.hostId : bookings.guestId, arg('userId')),
      tab && IN_TAB[tab],
      figure && BEHIND_FIGURE[figure],
      spaceId ? eq(bookings.spaceId, arg('spaceId')) : undefined,
      guestId ? eq(bookings.guestId, arg('guestId')) : undefined,
      month ? onDates : undefined,
    ];
    return db
      .select(viewColumns)
      .from(bookings)
      .where(and(...conditions, after))
      .orderBy(...order)
      .limit(arg('take'));
  }).execute({
    userId,
    spaceId,
    guestId,
    now: at,
    ...(month && datesOfMonth(month)),
    ...keysetArgs(filter, direction),
  });

  return toPage(
    rows,
    filter.limit,
    (row) => [row.start.getTime(), row.id],
    (row) => viewOfBooking(row, userId, at),
  );
}
