import type { SlotReason } from '../contracts/availability';
import type { Schedule, Unit } from '../contracts/schedule';
import { LIMITS } from '../limits';
import { type Price, basePrice, priceOf } from '../pricing/price';
import { DAY_MINUTES, MINUTE_MS, minuteOf } from '../time/calendar';
import type { Range } from '../time/ranges';
import { localDayOf } from '../time/zone';
import type { Agenda, BookedRange } from './agenda';
import { candidatesOn } from './candidates';

/** No slot, with its cleaning, outlasts this: a 26-hour day, at a clock change, and two hours more. */
export const LONGEST_SLOT_MINUTES = DAY_MINUTES + 120 + LIMITS.maxCleaningMinutes;

export interface SlotKind {
  unit: Unit;
  /** Hours, for the hour unit. Defaults to the space's minimum. */
  quantity?: number | undefined;
}

export interface Slot extends BookedRange {
  unit: Unit;
  quantity: number;
  shiftName: string | null;
  /** The local day it starts on. */
  day: number;
  /** Why it can't be booked, or null if it can. */
  reason: SlotReason | null;
  price: Price;
}

export const isFree = (slot: Slot): boolean => slot.reason === null;

/** The quantity that `kind` books, or null if the space doesn't sell that many hours. */
export function quantityFor(
  space: Schedule,
  { unit, quantity = space.minHours }: SlotKind,
): number | null {
  if (unit !== 'hour') return 1;
  return quantity >= space.minHours && quantity <= space.maxHours ? quantity : null;
}

function busyBetween({ bookings, blocks }: Agenda, from: number, to: number): BookedRange[] {
  const busy: BookedRange[] = [];
  for (const booking of bookings)
    if (booking.start < to && from < booking.cleaningEnd) busy.push(booking);
  for (const { start, end } of blocks)
    if (start < to && from < end) busy.push({ start, end, cleaningEnd: end });
  return busy;
}

function clashOf(
  busy: BookedRange[],
  start: number,
  end: number,
  cleaningEnd: number,
): SlotReason | null {
  let clash: SlotReason | null = null;
  for (const other of busy) {
    if (other.start < end && start < other.end) return 'taken';
    if (other.start < cleaningEnd && start < other.cleaningEnd) clash = 'cleaning';
  }
  return clash;
}

/**
 * The one availability function: every slot of a kind that starts within `starts`, in order, each
 * with its price and, if it can't be booked, the reason. The picker, the calendar, search, quotes
 * and bookings all ask it, so they can't disagree.
 */
export function listSlots(agenda: Agenda, kind: SlotKind, starts: Range, now: Date): Slot[] {
  const { space } = agenda;
  const { unit } = kind;
  const quantity = quantityFor(space, kind);
  if (quantity === null || basePrice(space, unit) === null) return [];

  const earliest = now.getTime() / MINUTE_MS + space.noticeHours * 60;
  const horizon = localDayOf(space.timezone, minuteOf(now)) + LIMITS.horizonDays;
  const lastDay = localDayOf(space.timezone, Math.ceil(starts.end) - 1);
  const slots: Slot[] = [];

  for (let day = localDayOf(space.timezone, starts.start); day <= lastDay; day++) {
    const candidates = candidatesOn(agenda, day, unit, quantity, starts);
    const first = candidates[0];
    if (!first) continue;
    const busy = busyBetween(agenda, first.start, first.start + DAY_MINUTES + LONGEST_SLOT_MINUTES);

    for (const { start, end, shift, misfit } of candidates) {
      const cleaningEnd = end + space.cleaningMinutes;
      let reason: SlotReason | null;
      if (start < earliest) reason = 'too_soon';
      else if (day > horizon) reason = 'too_far';
      else if (misfit === 'closed') reason = misfit;
      else reason = clashOf(busy, start, end, cleaningEnd) ?? misfit;
      const price = priceOf(space, unit, start, quantity, shift);
      slots.push({
        start,
        end,
        cleaningEnd,
        unit,
        quantity,
        shiftName: shift?.name ?? null,
        day,
        reason,
        price,
      });
    }
  }
  return slots;
}
