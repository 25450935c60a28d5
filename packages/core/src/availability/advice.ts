import { integers, leastBy } from '../collections';
import type { OpeningHours, Period, Schedule, Shift } from '../contracts/schedule';
import { LIMITS } from '../limits';
import { DAY_MINUTES, clockOfMinutes, minutesOfClock } from '../time/calendar';
import { type Range, covers, joinRanges, overlaps } from '../time/ranges';
import { shiftRange } from './candidates';
import { clockRanges, periodsOfWeekday } from './opening';

/** What a host's settings mean in an ordinary week, for the editor to say before she saves. */

const floorToGrid = (minutes: number): number =>
  Math.floor(minutes / LIMITS.gridMinutes) * LIMITS.gridMinutes;

const openOn = (hours: readonly OpeningHours[], weekday: number): Range[] =>
  joinRanges(clockRanges(periodsOfWeekday(hours, weekday)));

export interface PeriodAdvice extends Period {
  /** When its last hourly booking must end for cleaning to fit, or null if none fits. */
  lastEnd: string | null;
}

/** A period that runs on into the next day has no last booking and is left out. */
export function adviseOnHours(
  space: Pick<Schedule, 'openingHours' | 'cleaningMinutes' | 'minHours'>,
  weekday: number,
): PeriodAdvice[] {
  const runsOn = openOn(space.openingHours, (weekday + 1) % 7)[0]?.start === 0;
  return openOn(space.openingHours, weekday)
    .filter(({ end }) => !(runsOn && end === DAY_MINUTES))
    .map(({ start, end }) => {
      const lastEnd = floorToGrid(end - space.cleaningMinutes);
      return {
        open: clockOfMinutes(start),
        close: clockOfMinutes(end),
        lastEnd: lastEnd - start >= space.minHours * 60 ? clockOfMinutes(lastEnd) : null,
      };
    });
}

/** The first time at which another booking can start, after one that ends at `end`. */
export const nextStartAfter = (end: string, cleaningMinutes: number): string =>
  clockOfMinutes(floorToGrid(minutesOfClock(end) + cleaningMinutes + LIMITS.gridMinutes - 1));

type ShiftTimes = Pick<Shift, 'start' | 'end'>;
type ShiftSettings = Pick<Schedule, 'openingHours' | 'cleaningMinutes' | 'shifts'>;

export type ShiftAdvice = { fix: ShiftTimes | null } & (
  { kind: 'outside_hours'; weekdays: number[] } | { kind: 'cleaning_clash'; other: string }
);

const timesOf = ({ start, end }: Range): ShiftTimes | null =>
  start < end ? { start: clockOfMinutes(start), end: clockOfMinutes(end) } : null;

function adviseOnFit({ openingHours }: ShiftSettings, range: Range): ShiftAdvice[] {
  const weekdays = integers(0, 6).filter((weekday) => {
    const open = openOn(openingHours, weekday);
    return open.length > 0 && !open.some((period) => covers(period, range));
  });
  if (weekdays.length === 0) return [];
  const trimmed = weekdays
    .flatMap((weekday) => openOn(openingHours, weekday))
    .filter((period) => overlaps(period, range))
    .map((period) => ({
      start: Math.max(period.start, range.start),
      end: Math.min(period.end, range.end),
    }));
  const longest = leastBy(trimmed, ({ start, end }) => start - end);
  return [{ kind: 'outside_hours', weekdays, fix: longest ? timesOf(longest) : null }];
}

export function adviseOnShift(space: ShiftSettings, shift: ShiftTimes): ShiftAdvice[] {
  const range = shiftRange(shift);
  const clashes = space.shifts.flatMap((other): ShiftAdvice[] => {
    const next = minutesOfClock(other.start);
    if (next < range.end || next >= range.end + space.cleaningMinutes) return [];
    return [
      {
        kind: 'cleaning_clash',
        other: other.name,
        fix: timesOf({ start: range.start, end: floorToGrid(next - space.cleaningMinutes) }),
      },
    ];
  });
  return [...adviseOnFit(space, range), ...clashes];
}

/** The weekly hours, widened on some weekdays so that a shift fits. */
export function hoursWidenedFor(
  hours: readonly OpeningHours[],
  shift: ShiftTimes,
  weekdays: readonly number[],
): OpeningHours[] {
  const widened = weekdays.flatMap((weekday) =>
    openOn([...hours, { weekday, open: shift.start, close: shift.end }], weekday).map(
      ({ start, end }) => ({ weekday, open: clockOfMinutes(start), close: clockOfMinutes(end) }),
    ),
  );
  return [...hours.filter(({ weekday }) => !weekdays.includes(weekday)), ...widened];
}
