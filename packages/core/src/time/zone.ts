import { tzOffset } from '@date-fns/tz/tzOffset';
import {
  DAY_MINUTES,
  type DateRange,
  MINUTE_MS,
  dateOfDay,
  dayOfDate,
  instantOf,
  minuteOf,
  stampOf,
} from './calendar';
import type { Range } from './ranges';

/** A zone's offset over one UTC day, and the minute at which it changes if it does. */
interface DayOffsets {
  before: number;
  after: number;
  changesAt: number;
}

const MEMO_DAYS_PER_ZONE = 2000;
const memo = new Map<string, Map<number, DayOffsets>>();

function measureDay(zone: string, day: number): DayOffsets {
  const ask = (minute: number): number => Math.round(tzOffset(zone, instantOf(minute)));
  let low = day * DAY_MINUTES;
  let high = low + DAY_MINUTES;
  const before = ask(low);
  const after = ask(high);
  while (before !== after && high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (ask(middle) === before) low = middle;
    else high = middle;
  }
  return { before, after, changesAt: high };
}

/** Minutes east of UTC. Memoised by day, because asking Intl costs more than all the rules together. */
export function offsetAt(zone: string, minute: number): number {
  let days = memo.get(zone);
  if (!days || days.size > MEMO_DAYS_PER_ZONE)
    memo.set(zone, (days = new Map<number, DayOffsets>()));
  const day = Math.floor(minute / DAY_MINUTES);
  let offsets = days.get(day);
  if (!offsets) days.set(day, (offsets = measureDay(zone, day)));
  return minute < offsets.changesAt ? offsets.before : offsets.after;
}

/** What the zone's clocks read at an instant, as minutes since their 1970-01-01 00:00. */
export const wallOf = (zone: string, minute: number): number => minute + offsetAt(zone, minute);

/**
 * The first instant at which the zone's clocks reach `wall`. A reading that occurs twice gives the
 * earlier one, and a skipped reading gives the moment of the jump.
 */
export function minuteOfWall(zone: string, wall: number): number {
  const before = offsetAt(zone, wall - DAY_MINUTES);
  const after = offsetAt(zone, wall + DAY_MINUTES);
  let minute = wall - Math.max(before, after);
  while (before !== after && wallOf(zone, minute) < wall) minute++;
  return minute;
}

export const localDayOf = (zone: string, minute: number): number =>
  Math.floor(wallOf(zone, minute) / DAY_MINUTES);

export const localDateOf = (zone: string, instant: Date): string =>
  dateOfDay(localDayOf(zone, minuteOf(instant)));

/** `YYYY-MM-DDTHH:mm` on the zone's clocks. The phone formats these and does no zone arithmetic. */
export const localStampOf = (zone: string, instant: Date): string =>
  stampOf(wallOf(zone, minuteOf(instant)));

/** The instants that some local dates span. */
export function rangeOfDates(zone: string, { fromDate, toDate }: DateRange): Range {
  return {
    start: minuteOfWall(zone, dayOfDate(fromDate) * DAY_MINUTES),
    end: minuteOfWall(zone, (dayOfDate(toDate) + 1) * DAY_MINUTES),
  };
}

/** Reads ISO 8601 as minutes, with seconds as a fraction. With no offset it is local to `zone`. */
export function readInstant(zone: string, iso: string): number {
  if (/(Z|[+-]\d\d:\d\d)$/.test(iso)) return Date.parse(iso) / MINUTE_MS;
  return minuteOfWall(zone, Date.parse(`${iso}Z`) / MINUTE_MS);
}

/** The same local time, some weeks later or earlier. */
export function addWeeks(zone: string, minute: number, weeks: number): number {
  return weeks === 0 ? minute : minuteOfWall(zone, wallOf(zone, minute) + weeks * 7 * DAY_MINUTES);
}
