import { leastBy } from '../collections';
import { UNITS, type Unit } from '../contracts/schedule';
import { DAY_MINUTES } from '../time/calendar';
import { type Range, covers } from '../time/ranges';
import type { Agenda } from './agenda';
import { type Slot, type SlotKind, isFree, listSlots } from './slots';

export interface SlotChoice extends SlotKind {
  shiftName?: string | null | undefined;
}

const cheapest = (slots: Slot[]): Slot | undefined => leastBy(slots, (slot) => slot.price.total);

/** The slots that start exactly at `start`. Only shifts that share a start make more than one. */
export function slotsAt(agenda: Agenda, choice: SlotChoice, start: number, now: Date): Slot[] {
  return listSlots(agenda, choice, { start, end: start + 1 }, now).filter(
    (slot) =>
      slot.start === start &&
      (!slot.shiftName || !choice.shiftName || slot.shiftName === choice.shiftName),
  );
}

/** A free slot that lies inside `window`: the cheapest in the first 24 hours that have any. */
export function freeSlotInside(
  agenda: Agenda,
  wanted: { unit?: Unit | undefined; quantity?: number | undefined },
  window: Range,
  now: Date,
): Slot | undefined {
  const units = wanted.unit ? [wanted.unit] : UNITS;
  for (let start = window.start; start < window.end; start += DAY_MINUTES) {
    const starts = { start, end: Math.min(start + DAY_MINUTES, window.end) };
    const inside: Slot[] = [];
    for (const unit of units) {
      const slots = listSlots(agenda, { unit, quantity: wanted.quantity }, starts, now);
      inside.push(...slots.filter((slot) => isFree(slot) && slot.end <= window.end));
    }
    if (inside.length > 0) return cheapest(inside);
  }
  return undefined;
}

/** Where to look for other times when the one at `start` is gone. */
export const nearbyStarts = (start: number): Range => ({
  start: start - DAY_MINUTES,
  end: start + 8 * DAY_MINUTES,
});

export function nearestFreeSlots(agenda: Agenda, kind: SlotKind, start: number, now: Date): Slot[] {
  return listSlots(agenda, kind, nearbyStarts(start), now)
    .filter(isFree)
    .sort((a, b) => Math.abs(a.start - start) - Math.abs(b.start - start))
    .slice(0, 4)
    .sort((a, b) => a.start - b.start);
}

/** Where a shift or day that covers `start` could begin. */
export const coveringStarts = (start: number): Range => ({
  start: start - DAY_MINUTES,
  end: start + 1,
});

/** The cheapest free shift or day that covers an hourly slot for less. */
export function cheaperCover(agenda: Agenda, hours: Slot, now: Date): Slot | undefined {
  if (hours.unit !== 'hour') return undefined;
  return cheapest(
    (['shift', 'day'] as const)
      .flatMap((unit) => listSlots(agenda, { unit }, coveringStarts(hours.start), now))
      .filter(
        (slot) => isFree(slot) && covers(slot, hours) && slot.price.total < hours.price.total,
      ),
  );
}
