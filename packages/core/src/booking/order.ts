import type { Agenda } from '../availability/agenda';
import { type SlotChoice, slotsAt } from '../availability/finders';
import { type Slot, isFree, quantityFor } from '../availability/slots';
import { sumOf } from '../collections';
import type { Schedule } from '../contracts/schedule';
import { LIMITS } from '../limits';
import { basePrice } from '../pricing/price';
import { Problem, invalidField } from '../problem';
import { readInstant, wallOf } from '../time/zone';

/** Refuses a unit or a number of hours that the space doesn't sell. */
export function assertOnSale(space: Schedule, choice: SlotChoice): void {
  if (basePrice(space, choice.unit) === null) throw invalidField('unit', 'unit_not_sold');
  if (choice.unit !== 'hour' && (choice.quantity ?? 1) !== 1)
    throw invalidField('quantity', 'at_most', 1);
  if (quantityFor(space, choice) === null)
    throw invalidField('quantity', 'hours_not_sold', `${space.minHours}–${space.maxHours}`);
}

/** Reads a booking's start, which must sit on the space's half-hour grid. */
export function readStart(zone: string, iso: string): number {
  const start = readInstant(zone, iso);
  if (wallOf(zone, start) % LIMITS.gridMinutes !== 0) throw invalidField('start', 'half_hour');
  return start;
}

/** The one slot that a choice names, free or not. A closed date has none. */
export function chosenSlot(
  agenda: Agenda,
  choice: SlotChoice,
  start: number,
  now: Date,
): Slot | undefined {
  const slots = slotsAt(agenda, choice, start, now);
  if (slots.length > 1) throw invalidField('shiftName', 'shift_ambiguous');
  return slots[0];
}

export interface Order extends SlotChoice {
  expectedTotal?: number | undefined;
  /** The end that the guest saw for the first date. */
  expectedEnd?: string | undefined;
}

/**
 * The slots that an order books, one for each start, or null if any of them is not free. Throws if
 * they are not what the guest saw.
 */
export function slotsForOrder(
  agenda: Agenda,
  order: Order,
  starts: readonly number[],
  now: Date,
): Slot[] | null {
  assertOnSale(agenda.space, order);
  const slots = starts
    .flatMap((start) => chosenSlot(agenda, order, start, now) ?? [])
    .filter(isFree);
  if (slots.length < starts.length) return null;

  const total = sumOf(slots, (slot) => slot.price.total);
  const endMoved =
    order.expectedEnd !== undefined &&
    readInstant(agenda.space.timezone, order.expectedEnd) !== slots[0]?.end;
  if (endMoved || total !== (order.expectedTotal ?? total))
    throw new Problem('price_changed', { total });
  return slots;
}
