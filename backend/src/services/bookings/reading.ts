import { localTimesOf } from '@saleta/core/availability/views';
import { freeCancellationLabel } from '@saleta/core/booking/refunds';
import {
  type Actor,
  LIVE_STATUSES,
  STATUS_GRAPH,
  STEPS,
  type Step,
  isHold,
  mayTake,
  statusAt,
} from '@saleta/core/booking/status';
import type { Booking, BookingRef, Series } from '@saleta/core/contracts/bookings';
import { LIMITS } from '@saleta/core/limits';
import { addDays, minuteOf } from '@saleta/core/time/calendar';
import { localDateOf, localStampOf } from '@saleta/core/time/zone';
import { type Placeholder, type SQL, and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/client';
import { arg, found, prepared } from '../../db/statements';
import { type BookingRow, bookings, statusIn } from '../../db/tables/bookings';
import { type PersonFacts, personFacts, viewOfPerson } from '../accounts/users';

export const involves = (userId: string | Placeholder): SQL =>
  sql`(bookings.guest_id = ${userId} or bookings.host_id = ${userId})`;

/** Keeping its time from others at `now`. */
export const liveAt = (now: Date | Placeholder): SQL =>
  sql`(${statusIn(LIVE_STATUSES)} and (bookings.expires_at <= ${now}) is not true)`;

type Timing = Pick<BookingRow, 'timezone' | 'start' | 'end'>;

export function localTimesOfBooking({
  timezone,
  start,
  end,
}: Timing): Omit<BookingRef, 'id' | 'spaceTitle'> {
  return localTimesOf(timezone, { start: minuteOf(start), end: minuteOf(end) });
}

/** The first bookings that meet every condition, to name in a refusal or a warning. */
export async function bookingRefs(db: Db, ...conditions: SQL[]): Promise<BookingRef[]> {
  const { id, spaceTitle, timezone, start, end } = bookings;
  const rows = await db
    .select({ id, spaceTitle, timezone, start, end })
    .from(bookings)
    .where(and(...conditions))
    .orderBy(start)
    .limit(LIMITS.pageSize);
  return rows.map((row) => ({
    id: row.id,
    spaceTitle: row.spaceTitle,
    ...localTimesOfBooking(row),
  }));
}

interface Related {
  guest: PersonFacts;
  host: PersonFacts;
  spacePhoto: string | null;
  series: Omit<NonNullable<Booking['series']>, 'position'> | null;
  steps: [step: Step, actor: Actor, at: string][];
}

/** Select these from `bookings` to get what `viewOfBooking` takes. */
export const viewColumns = {
  ...getTableColumns(bookings),
  guest: personFacts(sql`bookings.guest_id`),
  host: personFacts(sql`bookings.host_id`),
  spacePhoto: sql<string | null>`(select photos->>0 from spaces where id = bookings.space_id)`,
  series: sql<
    Related['series']
  >`(select json_build_object('everyWeeks', every_weeks, 'count', count, 'subtotal', subtotal, 'total', total) from series where id = bookings.series_id)`,
  steps: sql<
    Related['steps']
  >`to_json(array(select json_build_array(step, actor, at) from booking_steps where booking_id = bookings.id))`,
};

export function viewOfBooking(row: BookingRow & Related, viewerId: string, now: Date): Booking {
  const status = statusAt(row, now);
  const expiresAt = isHold(status) ? row.expiresAt : null;
  const createdAt = row.createdAt.toISOString();
  return {
    // Named one by one, since spreading a row this wide is slow.
    id: row.id,
    spaceId: row.spaceId,
    spaceTitle: row.spaceTitle,
    guestId: row.guestId,
    hostId: row.hostId,
    threadId: row.threadId,
    spacePhoto: row.spacePhoto,
    address: row.address,
    lat: row.lat,
    lng: row.lng,
    timezone: row.timezone,
    unit: row.unit,
    shiftName: row.shiftName,
    quantity: row.quantity,
    lines: row.lines,
    discount: row.discount,
    subtotal: row.subtotal,
    fee: row.fee,
    total: row.total,
    cancelReason: row.cancelReason,
    paymentIntentId: row.paymentIntentId,
    refundAmount: row.refundAmount,
    earned: row.earned,
    upcoming: row.upcoming,
    termsVersion: row.termsVersion,
    contractVersion: row.contractVersion,
    seriesId: row.seriesId,
    ...localTimesOfBooking(row),
    status,
    guest: viewOfPerson(row.guest),
    host: viewOfPerson(row.host),
    start: row.start.toISOString(),
    end: row.end.toISOString(),
    cleaningEnd: row.cleaningEnd.toISOString(),
    expiresAt: expiresAt?.toISOString() ?? null,
    secondsLeft: expiresAt && Math.ceil((expiresAt.getTime() - now.getTime()) / 1000),
    canCancel: mayTake('cancel', 'guest', row, now),
    freeCancellationUntil: freeCancellationLabel(row.timezone, row.start, now),
    paidAt: row.paidAt?.toISOString() ?? null,
    paidOut: viewerId === row.hostId ? row.paidOut : undefined,
    acceptedAt: createdAt,
    createdAt,
    series: row.series && { ...row.series, position: row.position },
    timeline: row.steps
      .sort(([a], [b]) => STEPS.indexOf(a) - STEPS.indexOf(b))
      .map(([step, actor, stamp]) => {
        const at = new Date(stamp);
        return {
          step,
          actor,
          status: STATUS_GRAPH[step].to,
          at: at.toISOString(),
          localAt: localStampOf(row.timezone, at),
        };
      }),
  };
}

async function viewsBy(
  column: 'id' | 'seriesId',
  { db, clock }: Context,
  userId: string,
  id: string,
): Promise<Booking[]> {
  const rows = await prepared(db, `bookings_by_${column}`, () =>
    db
      .select(viewColumns)
      .from(bookings)
      .where(eq(bookings[column], arg('id')))
      .orderBy(bookings.start),
  ).execute({ id });
  return rows
    .filter(({ guestId, hostId }) => userId === guestId || userId === hostId)
    .map((row) => viewOfBooking(row, userId, clock.now()));
}

export const getBooking = async (context: Context, userId: string, id: string): Promise<Booking> =>
  found(await viewsBy('id', context, userId, id));

export async function getSeries(context: Context, userId: string, id: string): Promise<Series> {
  const dates = await viewsBy('seriesId', context, userId, id);
  const last = found(dates.slice(-1));
  const nextDate = addDays(last.date, 7 * (last.series?.everyWeeks ?? 1));
  const opensOn = addDays(nextDate, -LIMITS.horizonDays);
  const extendFrom = opensOn > localDateOf(last.timezone, context.clock.now()) ? opensOn : null;
  return { id, bookings: dates, total: last.series?.total ?? 0, nextDate, extendFrom };
}
