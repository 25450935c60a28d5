import type { Agenda } from '@saleta/core/availability/agenda';
import { LONGEST_SLOT_MINUTES } from '@saleta/core/availability/slots';
import { LIVE_STATUSES } from '@saleta/core/booking/status';
import type { DateOverride, Schedule } from '@saleta/core/contracts/schedule';
import type { SpaceCard } from '@saleta/core/contracts/spaces';
import { DAY_MINUTES, type DateRange, dateOfDay, isoOf } from '@saleta/core/time/calendar';
import type { Range } from '@saleta/core/time/ranges';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/client';
import { type Selected, arg, found, selection } from '../../db/statements';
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
  overrides: sql<DateOverride[]>`to_json(array(
    select json_build_object('date', date, 'periods', periods) from date_overrides
    where space_id = spaces.id and date between ${arg('fromDate')} and ${arg('toDate')}))`,
  away: sql<DateRange[]>`to_json(array(
    select json_build_object('fromDate', from_date, 'toDate', to_date) from time_away
    where host_id = spaces.host_id and to_date >= ${arg('fromDate')} and from_date <= ${arg('toDate')}))`,
};

export const agendaColumns = {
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

export type AgendaRow = Selected<typeof agendaColumns>;

/** With these, `agendaColumns` hold all that bears on the slots that start within `starts`. */
export function agendaArgs(starts: Range, now: Date): Record<string, unknown> {
  const from = Math.floor(starts.start);
  const to = Math.ceil(starts.end) + LONGEST_SLOT_MINUTES;
  return {
    now: now.toISOString(),
    from: isoOf(from),
    to: isoOf(to),
    lastEnd: isoOf(to + LONGEST_SLOT_MINUTES),
    // The zone isn't known yet, so the dates reach a day further each way.
    fromDate: dateOfDay(Math.floor(from / DAY_MINUTES) - 1),
    toDate: dateOfDay(Math.floor(to / DAY_MINUTES) + 1),
  };
}

export function agendaOf(space: AgendaRow): SpaceAgenda {
  return {
    space,
    isHoliday,
    away: space.away,
    overrides: space.overrides,
    bookings: space.booked
      .filter(([, , , overdue]) => !overdue)
      .map(([start, end, cleaningEnd]) => ({ start, end, cleaningEnd })),
    blocks: space.blocked.map(([start, end]) => ({ start, end })),
    hasOverdueHolds: space.booked.some(([, , , overdue]) => overdue),
  };
}

const readAgenda = selection('agenda', agendaColumns, sql`spaces where id = ${arg('id')}`);

export async function loadAgenda(
  db: Db,
  id: string,
  starts: Range,
  now: Date,
): Promise<SpaceAgenda> {
  return agendaOf(found(await readAgenda(db, { id, ...agendaArgs(starts, now) })));
}
