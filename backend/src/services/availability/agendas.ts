import type { Agenda } from '@saleta/core/availability/agenda';
import { LONGEST_SLOT_MINUTES } from '@saleta/core/availability/slots';
import { LIVE_STATUSES } from '@saleta/core/booking/status';
import type { DateOverride, Schedule } from '@saleta/core/contracts/schedule';
import type { SpaceCard } from '@saleta/core/contracts/spaces';
import { DAY_MINUTES, type DateRange, dateOfDay, isoOf } from '@saleta/core/time/calendar';
import type { Range } from '@saleta/core/time/ranges';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/client';
import { arg, found, prepared } from '../../db/statements';
import { statusIn } from '../../db/tables/bookings';
import { spaces } from '../../db/tables/spaces';
import { isHoliday } from '../../lib/holidays';
import { cardColumns } from '../spaces/reading';

export interface SpaceAgenda extends Agenda {
  space: Schedule & SpaceCard & { deletedAt: Date | null };
  /** Whether a hold in this stretch is past its deadline and not yet swept. */
  hasOverdueHolds: boolean;
}

/** A space's special hours and its host's time away, between the arguments `fromDate` and `toDate`. */
export const closureColumns = {
  overrides: sql<DateOverride[]>`(
    select coalesce(json_agg(json_build_object('date', date, 'periods', periods)), '[]') from date_overrides
    where space_id = spaces.id and date between ${arg('fromDate')} and ${arg('toDate')})`,
  away: sql<DateRange[]>`(
    select coalesce(json_agg(json_build_object('fromDate', from_date, 'toDate', to_date)), '[]') from time_away
    where host_id = spaces.host_id and to_date >= ${arg('fromDate')} and from_date <= ${arg('toDate')})`,
};

const columns = {
  ...cardColumns,
  ...closureColumns,
  deletedAt: spaces.deletedAt,
  shifts: spaces.shifts,
  rates: spaces.rates,
  longBookingDiscount: spaces.longBookingDiscount,
  openingHours: spaces.openingHours,
  closedOnHolidays: spaces.closedOnHolidays,
  cleaningMinutes: spaces.cleaningMinutes,
  minHours: spaces.minHours,
  maxHours: spaces.maxHours,
  noticeHours: spaces.noticeHours,
  booked: sql<[start: number, end: number, cleaningEnd: number, overdue: number][]>`to_json(array(
    select array[epoch_minute(start), epoch_minute("end"), epoch_minute(cleaning_end), ((expires_at <= ${arg('now')}) is true)::int] from bookings
    where space_id = spaces.id and ${statusIn(LIVE_STATUSES)}
      and cleaning_end > ${arg('from')} and cleaning_end < ${arg('lastEnd')} and start < ${arg('to')}))`,
  blocked: sql<[start: number, end: number][]>`to_json(array(
    select array[epoch_minute(start), epoch_minute("end")] from blocks
    where space_id = spaces.id and "end" > ${arg('from')} and start < ${arg('to')}))`,
};

const WHICH = { one: eq(spaces.id, arg('id')), many: sql`${spaces.id} = any(${arg('ids')})` };

/** All that bears on the slots that start within `starts`, for some spaces, in one round trip. */
export async function loadAgendas(
  db: Db,
  ids: string[],
  starts: Range,
  now: Date,
): Promise<SpaceAgenda[]> {
  const from = Math.floor(starts.start);
  const to = Math.ceil(starts.end) + LONGEST_SLOT_MINUTES;
  const which = ids.length === 1 ? 'one' : 'many';
  const rows = await prepared(db, `agenda_${which}`, () =>
    db.select(columns).from(spaces).where(WHICH[which]),
  ).execute({
    id: ids[0],
    ids,
    now: now.toISOString(),
    from: isoOf(from),
    to: isoOf(to),
    lastEnd: isoOf(to + LONGEST_SLOT_MINUTES),
    // The zone isn't known yet, so the dates reach a day further each way.
    fromDate: dateOfDay(Math.floor(from / DAY_MINUTES) - 1),
    toDate: dateOfDay(Math.floor(to / DAY_MINUTES) + 1),
  });
  return rows.map((space) => ({
    space,
    isHoliday,
    away: space.away,
    overrides: space.overrides,
    bookings: space.booked
      .filter(([, , , overdue]) => !overdue)
      .map(([start, end, cleaningEnd]) => ({ start, end, cleaningEnd })),
    blocks: space.blocked.map(([start, end]) => ({ start, end })),
    hasOverdueHolds: space.booked.some(([, , , overdue]) => overdue),
  }));
}

export const loadAgenda = async (
  db: Db,
  id: string,
  starts: Range,
  now: Date,
): Promise<SpaceAgenda> => found(await loadAgendas(db, [id], starts, now));
