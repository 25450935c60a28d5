import type { DateOverride, Schedule } from '../contracts/schedule';
import type { DateRange } from '../time/calendar';
import type { Range } from '../time/ranges';

export interface BookedRange extends Range {
  cleaningEnd: number;
}

/** What decides a date's opening hours. */
export interface OpeningRules {
  space: Pick<Schedule, 'timezone' | 'openingHours' | 'closedOnHolidays'>;
  away: readonly DateRange[];
  overrides: readonly DateOverride[];
  isHoliday(date: string): boolean;
}

/** All that the rules need to know about one space over some stretch of time. */
export interface Agenda extends OpeningRules {
  space: Schedule;
  /** Live bookings only: an overdue hold blocks nobody. */
  bookings: readonly BookedRange[];
  blocks: readonly Range[];
}
