/**
 * Conditions that spare core the spaces that are plainly closed or taken. Each may drop only a space
 * that core would refuse; a property test holds them to that.
 */
import { placeInWeek } from '@saleta/core/availability/week-mask';
import { UNITS, type Unit } from '@saleta/core/contracts/schedule';
import type { SearchQuery } from '@saleta/core/contracts/search';
import { LIMITS } from '@saleta/core/limits';
import { dateOfDay, eachDate, isoOf } from '@saleta/core/time/calendar';
import type { Range } from '@saleta/core/time/ranges';
import { localDayOf } from '@saleta/core/time/zone';
import { type SQL, type SQLWrapper, or, sql } from 'drizzle-orm';
import { arg } from '../../db/statements';
import { isHoliday } from '../../lib/holidays';
import { liveAt } from '../bookings/reading';

export const sells = (unit: Unit): SQL => sql.raw(`price_${unit} is not null`);

/** Its weekly hours say nothing about the window. */
const unusual = sql`(timezone <> ${arg('zone')}
  or id in (select space_id from date_overrides where date between ${arg('firstDate')} and ${arg('lastDate')} and periods <> '[]'))`;

const openIn = (mask: string): SQL => sql`bit_count(open_mask & ${arg(mask)}::bit(336))`;
const hours = sql`coalesce(${arg('quantity')}, min_hours)`;

const MAY_FIT: Record<Unit, SQL> = {
  hour: sql`${hours} between min_hours and max_hours and ${openIn('mask')} >= 2 * ${hours}`,
  shift: sql`int4range(${arg('fromClock')}, ${arg('toClock')}) @> any(shift_times)`,
  day: sql`${openIn('restOfDate')} = 0`,
};

export function mayBeOpen(unit: Unit | undefined): SQL {
  const fits = (unit ? [unit] : UNITS).map((each) => sql`(${sells(each)} and ${MAY_FIT[each]})`);
  return sql`(${openIn('mask')} > 0 and ${or(...fits)} and not (closed_on_holidays and ${arg('allHolidays')}) or ${unusual})`;
}

function unblocked(after: SQLWrapper, before: SQLWrapper): SQL {
  return sql`not exists (select from blocks where space_id = spaces.id and "end" > ${after} and start < ${before})`;
}

function unbooked(after: SQLWrapper, before: SQLWrapper): SQL {
  return sql`not exists (select from bookings where space_id = spaces.id and ${liveAt(arg('now'))}
    and cleaning_end > ${after} and start < ${before} and cleaning_end < ${arg('lastEnd')})`;
}

/** A range that ends after the latest slot starts, and starts before the earliest ends, meets them all. */
const [latestStart, earliestEnd] = [arg('latestStart'), arg('earliestEnd')];
const mayHaveASlot = sql`${unblocked(latestStart, earliestEnd)} and ${unbooked(latestStart, earliestEnd)}`;

/** Reads the blocks of that time once, which beats a look-up for each of thousands of spaces. */
export const notAmongTheBlocked = sql`id not in (
  select space_id from blocks where "end" > ${latestStart} and "end" < ${arg('lastEnd')} and start < ${earliestEnd})`;

const dateBits = sql`substring(open_mask from ${arg('firstBit')}::int + 1 for 48)`;
const opens = sql`${arg('midnight')}::timestamptz + interval '30 minutes' * (position(B'1' in ${dateBits}) - 1)`;
const closesAtTheEarliest = sql`${opens} + interval '30 minutes' * bit_count(${dateBits})`;

/** Whatever falls in a date's opening hours takes the whole day. */
const mayHaveTheDay = sql`(${unusual}
  or ${unbooked(opens, closesAtTheEarliest)} and ${unblocked(opens, closesAtTheEarliest)})`;

export const mayBeFree = (unit: Unit | undefined): SQL =>
  unit === 'day' ? mayHaveTheDay : mayHaveASlot;

/** What the conditions need besides `agendaArgs`. */
export function prefilterArgs(
  { unit, quantity }: SearchQuery,
  zone: string,
  window: Range,
): Record<string, unknown> {
  const shortest = unit === 'hour' ? (quantity ?? 1) * 60 : LIMITS.gridMinutes;
  const fromDate = dateOfDay(localDayOf(zone, window.start));
  const toDate = dateOfDay(localDayOf(zone, window.end - 1));
  const place = placeInWeek(zone, window);
  const date = place?.date;
  // A null leaves its bound open, or makes its comparison find nothing to drop a space for.
  return {
    firstDate: fromDate,
    lastDate: toDate,
    quantity,
    zone: place ? zone : '',
    mask: place?.mask,
    restOfDate: date?.restMask ?? '0',
    firstBit: date?.firstBit,
    midnight: date && isoOf(date.midnight),
    fromClock: date && window.start - date.midnight,
    toClock: date && window.end - date.midnight,
    allHolidays: eachDate({ fromDate, toDate }).every(isHoliday),
    earliestEnd: isoOf(window.start + shortest),
    latestStart: isoOf(window.end - shortest),
  };
}
