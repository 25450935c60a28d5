import { timelineOf } from '@saleta/core/availability/timeline';
import { isHold } from '@saleta/core/booking/status';
import type { HostDay, Lane, Segment } from '@saleta/core/contracts/hosting';
import {
  addDays,
  datesOfMonth,
  eachDate,
  includesDate,
  minuteOf,
  monthOfDate,
} from '@saleta/core/time/calendar';
import { offsetAt, rangeOfDates } from '@saleta/core/time/zone';
import type { Language } from '@saleta/core/wording/language';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { arg, prepared, total } from '../../db/statements';
import { bookings, statusIn } from '../../db/tables/bookings';
import { blocks, timeAway } from '../../db/tables/spaces';
import { holidayOn } from '../../lib/holidays';
import { onDates } from '../bookings/listing';
import { liveAt } from '../bookings/reading';
import { viewOfBlock } from '../closures/blocks';
import { todayOfHost } from '../spaces/reading';
import { openingRulesOfHost } from './opening-rules';

const onCalendar = and(
  eq(bookings.hostId, arg('hostId')),
  onDates,
  or(liveAt(arg('now')), statusIn(['completed'])),
);

export async function hostMonth(
  context: Context,
  hostId: string,
  asked: string | undefined,
  language: Language,
): Promise<{ today: string; month: string; days: HostDay[] }> {
  const { db, clock } = context;
  const today = await todayOfHost(context, hostId);
  const month = asked ?? monthOfDate(today);
  const dates = datesOfMonth(month);
  const [booked, away] = await Promise.all([
    prepared(db, 'host_month', () =>
      db
        .select({
          date: bookings.localDate,
          minutes: total(sql`epoch_minute("end") - epoch_minute(start)`),
        })
        .from(bookings)
        .where(onCalendar)
        .groupBy(bookings.localDate),
    ).execute({ hostId, now: clock.now(), ...dates }),
    prepared(db, 'host_away', () =>
      db
        .select()
        .from(timeAway)
        .where(eq(timeAway.hostId, arg('hostId'))),
    ).execute({ hostId }),
  ]);
  const days = eachDate(dates).map((date) => ({
    date,
    bookedMinutes: booked.find((day) => day.date === date)?.minutes ?? 0,
    away: away.some((range) => includesDate(range, date)),
    holiday: holidayOn(date, language),
  }));
  return { today, month, days };
}

export async function hostDay(
  { db, clock }: Context,
  hostId: string,
  date: string,
): Promise<Lane[]> {
  const day = { fromDate: date, toDate: date };
  // A booking from the day before can run, or be cleaned, past midnight.
  const args = { hostId, now: clock.now(), fromDate: addDays(date, -1), toDate: date };
  const { id, spaceId, status, start, end, cleaningEnd } = bookings;
  const [hosted, booked, blocked] = await Promise.all([
    openingRulesOfHost(db, hostId, day),
    prepared(db, 'host_day_bookings', () =>
      db
        .select({
          id,
          spaceId,
          status,
          start,
          end,
          cleaningEnd,
          guestName: sql<string>`(select name from users where id = bookings.guest_id)`,
        })
        .from(bookings)
        .where(onCalendar),
    ).execute(args),
    prepared(db, 'host_day_blocks', () =>
      db.select().from(blocks)
        .where(sql`space_id in (select id from spaces where host_id = ${arg('hostId')})
        and "end" > ${arg('fromDate')}::date - 1 and start < ${arg('toDate')}::date + 3`),
    ).execute(args),
  ]);

  return hosted.flatMap((rules): Lane[] => {
    const { space } = rules;
    const own = booked.filter((booking) => booking.spaceId === space.id);
    if (space.deletedAt && own.length === 0) return [];
    const busy = [
      ...own.map((booking): Segment => ({
        kind: isHold(booking.status) ? 'hold' : 'booking',
        start: minuteOf(booking.start),
        end: minuteOf(booking.end),
        bookingId: booking.id,
        guestName: booking.guestName,
      })),
      ...own.map((booking): Segment => ({
        kind: 'cleaning',
        start: minuteOf(booking.end),
        end: minuteOf(booking.cleaningEnd),
      })),
      ...blocked
        .filter((block) => block.spaceId === space.id)
        .map((block): Segment => ({
          kind: 'block',
          start: minuteOf(block.start),
          end: minuteOf(block.end),
          block: viewOfBlock(space.timezone, block),
        })),
    ];
    const utcOffset = offsetAt(space.timezone, rangeOfDates(space.timezone, day).end - 1);
    return [
      {
        spaceId: space.id,
        title: space.title,
        timezone: space.timezone,
        utcOffset,
        segments: timelineOf(rules, date, busy),
      },
    ];
  });
}
