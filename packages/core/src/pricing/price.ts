import type { PriceLine } from '../contracts/availability';
import { type Prices, type Schedule, type Shift, UNITS, type Unit } from '../contracts/schedule';
import { percentOf } from '../money';
import { wallOf } from '../time/zone';
import { rateAt } from './rates';

export const FEE_PERCENT = 10;

export interface Price {
  lines: PriceLine[];
  discount: number;
  /** The lines less the discount: what the host earns. */
  subtotal: number;
  fee: number;
  total: number;
}

type BasePrices = Pick<Prices, 'priceHour' | 'priceShift' | 'priceDay'>;

/** Null when the unit is not on sale. */
export function basePrice(space: BasePrices, unit: Unit): number | null {
  return unit === 'hour' ? space.priceHour : unit === 'shift' ? space.priceShift : space.priceDay;
}

export const unitsOnSale = (space: BasePrices): Unit[] =>
  UNITS.filter((unit) => basePrice(space, unit) !== null);

/** The wanted unit if it is on sale, or else the first that is. */
export function unitToShow(space: BasePrices, wanted: Unit | undefined): Unit | undefined {
  const units = unitsOnSale(space);
  return units.find((sold) => sold === wanted) ?? units[0];
}

/** Prices `quantity` units, each at the local time that `wallOfUnit` gives for its start. */
export function priceUnits(
  space: Prices,
  unit: Unit,
  quantity: number,
  shift: Shift | null,
  wallOfUnit: (index: number) => number,
): Price {
  const usual = shift?.price ?? basePrice(space, unit);
  if (usual === null) throw new RangeError(`The space has no ${unit} price`);

  const lines: PriceLine[] = [];
  let line: PriceLine | undefined;
  let gross = 0;
  for (let index = 0; index < quantity; index++) {
    const rate =
      space.rates.length > 0
        ? rateAt(space.rates, unit, wallOfUnit(index), shift?.name)
        : undefined;
    const unitPrice = rate?.price ?? usual;
    if (line?.unitPrice !== unitPrice) lines.push((line = { unitPrice, quantity: 0, amount: 0 }));
    line.quantity += 1;
    line.amount += unitPrice;
    gross += unitPrice;
  }

  const offer = space.longBookingDiscount;
  const discount =
    unit === 'hour' && offer && quantity >= offer.fromHours ? percentOf(gross, offer.percent) : 0;
  const subtotal = gross - discount;
  const fee = percentOf(subtotal, FEE_PERCENT);
  return { lines, discount, subtotal, fee, total: subtotal + fee };
}

/** The price of a booking that starts at an instant. Each hour takes the price in force at its start. */
export function priceOf(
  space: Schedule,
  unit: Unit,
  start: number,
  quantity: number,
  shift: Shift | null,
): Price {
  return priceUnits(space, unit, quantity, shift, (hour) =>
    wallOf(space.timezone, start + hour * 60),
  );
}
