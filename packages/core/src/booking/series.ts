import type { Agenda } from '../availability/agenda';
import type { SlotChoice } from '../availability/finders';
import { hoursOn } from '../availability/opening';
import { localTimesOf } from '../availability/views';
import type { SeriesDate } from '../contracts/availability';
import { invalidField } from '../problem';
import { DAY_MINUTES, instantOf, isoOf } from '../time/calendar';
import { localDayOf, wallOf } from '../time/zone';
import { chosenSlot } from './order';
import { freeCancellationLabel } from './refunds';

/** How many weeks lie between a series' dates. They must share a weekday and a local time. */
export function weeksBetween(zone: string, sortedStarts: readonly number[]): 1 | 2 {
  const walls = sortedStarts.map((start) => wallOf(zone, start));
  const gaps = walls
    .slice(1)
    .map((wall, index) => (wall - (walls[index] ?? wall)) / (7 * DAY_MINUTES));
  if (!gaps.every((weeks) => Number.isInteger(weeks) && weeks > 0))
    throw invalidField('starts', 'series_irregular');
  return gaps.length > 0 && gaps.every((weeks) => weeks % 2 === 0) ? 2 : 1;
}

/** Each date of a series with its price, or the reason that it is left out. */
export function previewDates(
  agenda: Agenda,
  choice: SlotChoice,
  starts: readonly number[],
  now: Date,
): SeriesDate[] {
  const zone = agenda.space.timezone;
  const clockAt = (minute: number): number => wallOf(zone, minute) % DAY_MINUTES;
  return starts.map((start) => {
    const day = localDayOf(zone, start);
    const skippedByClockChange = clockAt(start) !== clockAt(starts[0] ?? start);
    const slot = skippedByClockChange ? undefined : chosenSlot(agenda, choice, start, now);
    const reason = slot
      ? slot.reason
      : hoursOn(agenda, day).source === 'holiday'
        ? 'holiday'
        : 'closed';
    const { discount = 0, subtotal = 0, fee = 0, total = 0 } = slot?.price ?? {};
    return {
      start: isoOf(start),
      end: slot && isoOf(slot.end),
      ...localTimesOf(zone, slot ?? { start, end: start }),
      available: reason === null,
      reason: reason ?? undefined,
      freeCancellationUntil: freeCancellationLabel(zone, instantOf(start), now),
      discount,
      subtotal,
      fee,
      total,
    };
  });
}
