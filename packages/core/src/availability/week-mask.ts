import type { OpeningHours } from '../contracts/schedule';
import { LIMITS } from '../limits';
import { DAY_MINUTES, minutesOfClock, weekdayOfDay } from '../time/calendar';
import type { Range } from '../time/ranges';
import { offsetAt } from '../time/zone';

/**
 * A week as one bit per local half hour, from Sunday 00:00. Search compares these in SQL to skip
 * the spaces that are plainly closed, and leaves every other decision to `listSlots`.
 */
const STEP = LIMITS.gridMinutes;
export const WEEK_MASK_BITS = (7 * DAY_MINUTES) / STEP;

function maskOf(weekMinutes: Range[]): string {
  const bits = new Array<number>(WEEK_MASK_BITS).fill(0);
  for (const { start, end } of weekMinutes) {
    for (let bit = Math.floor(start / STEP); bit * STEP < end; bit++)
      bits[bit % WEEK_MASK_BITS] = 1;
  }
  return bits.join('');
}

export function maskOfHours(hours: readonly OpeningHours[]): string {
  return maskOf(
    hours.map(({ weekday, open, close }) => ({
      start: weekday * DAY_MINUTES + minutesOfClock(open),
      end: weekday * DAY_MINUTES + minutesOfClock(close),
    })),
  );
}

interface PlaceInWeek {
  /** The half hours that the window touches. */
  mask: string;
  /** If the window lies within one date: where that begins, and its half hours outside the window. */
  date?: { midnight: number; firstBit: number; restMask: string };
}

/** Null for a week or more, and near a clock change, where elapsed and local half hours don't line up. */
export function placeInWeek(zone: string, window: Range): PlaceInWeek | null {
  const length = window.end - window.start;
  const offset = offsetAt(zone, window.start - DAY_MINUTES);
  if (length >= 7 * DAY_MINUTES || offset !== offsetAt(zone, window.end + DAY_MINUTES)) return null;

  const start = (window.start + offset + weekdayOfDay(0) * DAY_MINUTES) % (7 * DAY_MINUTES);
  const end = start + length;
  const mask = maskOf([{ start, end }]);
  const clock = start % DAY_MINUTES;
  if (clock + length > DAY_MINUTES) return { mask };

  const dayStart = start - clock;
  const restMask = maskOf([
    { start: dayStart, end: start },
    { start: end, end: dayStart + DAY_MINUTES },
  ]);
  return { mask, date: { midnight: window.start - clock, firstBit: dayStart / STEP, restMask } };
}
