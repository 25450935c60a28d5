import { shiftRange } from '../availability/candidates';
import { clockRanges } from '../availability/opening';
import type { Period, Prices, Shift, Unit } from '../contracts/schedule';
import { LIMITS } from '../limits';
import { DAY_MINUTES, clockOfMinutes, dayOfDate } from '../time/calendar';
import { covers, joinRanges } from '../time/ranges';
import { type Price, basePrice, priceUnits } from './price';

export interface PricePoint {
  /** The local time from which this price holds. */
  from: string;
  shiftName: string | null;
  price: Price;
}

/** The prices of one unit through a date's opening hours, for the host's live preview. */
export function pricesOnDate(
  space: Prices,
  periods: readonly Period[],
  unit: Unit,
  date: string,
): PricePoint[] {
  if (basePrice(space, unit) === null) return [];
  const day = dayOfDate(date);
  const open = joinRanges(clockRanges(periods));
  const pointAt = (minute: number, shift: Shift | null = null): PricePoint => ({
    from: clockOfMinutes(minute),
    shiftName: shift?.name ?? null,
    price: priceUnits(space, unit, 1, shift, () => day * DAY_MINUTES + minute),
  });

  if (unit === 'day') return open.slice(0, 1).map(({ start }) => pointAt(start));
  if (unit === 'shift') {
    return space.shifts
      .filter((shift) => open.some((period) => covers(period, shiftRange(shift))))
      .map((shift) => pointAt(shiftRange(shift).start, shift));
  }
  const points: PricePoint[] = [];
  for (const { start, end } of open) {
    for (let minute = start; minute + 60 <= end; minute += LIMITS.gridMinutes)
      points.push(pointAt(minute));
  }
  return points.filter((point, index) => point.price.total !== points[index - 1]?.price.total);
}
