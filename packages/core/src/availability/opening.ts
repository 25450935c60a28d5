import type { OpeningHours, Period } from '../contracts/schedule';
import {
  DAY_MINUTES,
  dateOfDay,
  includesDate,
  minutesOfClock,
  weekdayOfDay,
} from '../time/calendar';
import type { Range } from '../time/ranges';
import { minuteOfWall } from '../time/zone';
import type { OpeningRules } from './agenda';

export interface DayHours {
  source: 'away' | 'override' | 'holiday' | 'weekly';
  periods: readonly Period[];
}

export const periodsOfWeekday = (hours: readonly OpeningHours[], weekday: number): OpeningHours[] =>
  hours.filter((period) => period.weekday === weekday);

/** A date's hours, from the first source that speaks of it. */
export function hoursOn(rules: OpeningRules, day: number): DayHours {
  const date = dateOfDay(day);
  if (rules.away.some((away) => includesDate(away, date))) return { source: 'away', periods: [] };
  const override = rules.overrides.find((entry) => entry.date === date);
  if (override) return { source: 'override', periods: override.periods };
  if (rules.space.closedOnHolidays && rules.isHoliday(date))
    return { source: 'holiday', periods: [] };
  return {
    source: 'weekly',
    periods: periodsOfWeekday(rules.space.openingHours, weekdayOfDay(day)),
  };
}

/** Periods as sorted minutes of the day. */
export function clockRanges(periods: readonly Period[]): Range[] {
  const ranges = periods.map(({ open, close }) => ({
    start: minutesOfClock(open),
    end: minutesOfClock(close),
  }));
  return ranges.length > 1 ? ranges.sort((a, b) => a.start - b.start) : ranges;
}

/** Minutes of a local day as instants. */
export function placeOnDay(zone: string, day: number, { start, end }: Range): Range {
  return {
    start: minuteOfWall(zone, day * DAY_MINUTES + start),
    end: minuteOfWall(zone, day * DAY_MINUTES + end),
  };
}

/** A date's open periods as sorted instants. A period that daylight saving skips whole is left out. */
export function openRanges(rules: OpeningRules, day: number): Range[] {
  return clockRanges(hoursOn(rules, day).periods)
    .map((range) => placeOnDay(rules.space.timezone, day, range))
    .filter((range) => range.start < range.end);
}
