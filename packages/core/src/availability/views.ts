import { leastBy } from '../collections';
import type { CalendarDay, SlotView } from '../contracts/availability';
import {
  DAY_MINUTES,
  type DateRange,
  clockOfMinutes,
  dateOfDay,
  dayOfDate,
  eachDate,
  isoOf,
} from '../time/calendar';
import type { Range } from '../time/ranges';
import { offsetAt, rangeOfDates, wallOf } from '../time/zone';
import type { Agenda } from './agenda';
import { type Slot, type SlotKind, isFree, listSlots } from './slots';

type LocalTimes = Pick<SlotView, 'date' | 'localTime' | 'localEndTime' | 'utcOffset'>;

/** A range as the space's clocks show it. An end at midnight reads `24:00`. */
export function localTimesOf(zone: string, { start, end }: Range): LocalTimes {
  const utcOffset = offsetAt(zone, start);
  return {
    date: dateOfDay(Math.floor((start + utcOffset) / DAY_MINUTES)),
    localTime: clockOfMinutes((start + utcOffset) % DAY_MINUTES),
    localEndTime: clockOfMinutes(wallOf(zone, end) % DAY_MINUTES || DAY_MINUTES),
    utcOffset,
  };
}

export function viewOfSlot(zone: string, slot: Slot): SlotView {
  return {
    start: isoOf(slot.start),
    end: isoOf(slot.end),
    unit: slot.unit,
    quantity: slot.quantity,
    shiftName: slot.shiftName ?? undefined,
    available: isFree(slot),
    reason: slot.reason ?? undefined,
    total: slot.price.total,
    ...localTimesOf(zone, slot),
  };
}

function stateOf(slots: Slot[]): CalendarDay['state'] {
  const has = (...reasons: Slot['reason'][]): boolean =>
    slots.some((slot) => reasons.includes(slot.reason));
  if (has(null)) return 'free';
  if (has('taken')) return 'full';
  if (has('too_soon', 'too_far')) return 'out_of_range';
  return has('cleaning') ? 'full' : 'closed';
}

/** Each date's count of free slots and lowest total. */
export function summarizeDates(
  agenda: Agenda,
  kind: SlotKind,
  dates: DateRange,
  now: Date,
): CalendarDay[] {
  const firstDay = dayOfDate(dates.fromDate);
  const byDay: Slot[][] = [];
  for (const slot of listSlots(agenda, kind, rangeOfDates(agenda.space.timezone, dates), now)) {
    (byDay[slot.day - firstDay] ??= []).push(slot);
  }
  return eachDate(dates).map((date, index) => {
    const slots = byDay[index] ?? [];
    const free = slots.filter(isFree);
    return {
      date,
      state: stateOf(slots),
      freeSlots: free.length,
      fromTotal: leastBy(free, (slot) => slot.price.total)?.price.total,
    };
  });
}
