import { uniqueBy } from '@saleta/core/collections';
import type { Booking } from '@saleta/core/contracts/bookings';
import type { Dashboard } from '@saleta/core/contracts/hosting';
import { monthOfDate } from '@saleta/core/time/calendar';
import { localDateOf } from '@saleta/core/time/zone';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { arg, found, prepared, statement } from '../../db/statements';
import { bookings, statusIn } from '../../db/tables/bookings';
import { listBookings } from '../bookings/listing';
import { viewColumns, viewOfBooking } from '../bookings/reading';
import { figuresOfMonth } from '../earnings/earnings';
import { todayOfHost } from '../spaces/reading';

const SHOWN = { requests: 10, today: 20, next: 5 };

const openRequests = sql`host_id = ${arg('hostId')} and ${statusIn(['pending'])} and expires_at > ${arg('now')} and position = 1`;

const afterDate = sql`host_id = ${arg('hostId')} and ${statusIn(['confirmed'])} and start > ${arg('now')} and local_date > ${arg('date')}`;

const readProgress = statement<Dashboard['checklist'] & { requestCount: number }>(
  'host_progress',
  sql`
  select
    name <> '' and phone is not null as profile,
    exists (select from spaces where host_id = users.id and status <> 'draft') as space,
    exists (select from businesses where user_id = users.id) as business,
    exists (select from payout_keys where user_id = users.id) as "payoutKey",
    (select count(*)::int from bookings where ${openRequests}) as "requestCount"
  from users where id = ${arg('hostId')}`,
);

export async function dashboardOf(context: Context, hostId: string): Promise<Dashboard> {
  const { db } = context;
  const now = context.clock.now();
  const date = await todayOfHost(context, hostId);
  const [figures, progress, requests, soonest, later] = await Promise.all([
    figuresOfMonth(db, hostId, monthOfDate(date)),
    readProgress(db, { hostId, now }).then(found),
    prepared(db, 'open_requests', () =>
      db
        .select(viewColumns)
        .from(bookings)
        .where(openRequests)
        .orderBy(bookings.expiresAt, bookings.start)
        .limit(SHOWN.requests),
    ).execute({ hostId, now }),
    listBookings(context, hostId, { role: 'host', tab: 'upcoming', limit: SHOWN.today + 1 }),
    prepared(db, 'bookings_after_date', () =>
      db
        .select(viewColumns)
        .from(bookings)
        .where(afterDate)
        .orderBy(bookings.start, bookings.id)
        .limit(SHOWN.next),
    ).execute({ hostId, now, date }),
  ]);
  // Her spaces may lie in several zones, so each booking is today's or not by its own clock.
  const isToday = (booking: Booking): boolean => booking.date <= localDateOf(booking.timezone, now);
  const coming = uniqueBy(
    [...soonest.items, ...later.map((row) => viewOfBooking(row, hostId, now))],
    ({ id }) => id,
  );
  const today = coming.filter(isToday);
  return {
    ...figures,
    date,
    checklist: progress,
    requestCount: progress.requestCount,
    requests: requests.map((row) => viewOfBooking(row, hostId, now)),
    today: today.slice(0, SHOWN.today),
    moreToday: today.length > SHOWN.today,
    next: coming.filter((booking) => !isToday(booking)).slice(0, SHOWN.next),
  };
}
