import { prices } from '@saleta/core/contracts/schedule';
import { reports } from '@saleta/core/contracts/fields';
import type { z } from 'zod';
import type { Form } from '../../hooks/form';
import { optionalPrice } from '../../lib/typed-numbers';

/** A space's prices, with the three base prices as typed. */
const typedPrices = prices.extend({
  priceHour: optionalPrice,
  priceShift: optionalPrice,
  priceDay: optionalPrice,
});

export const priceForm = typedPrices.refine(
  ({ priceShift, shifts }) => priceShift === null || shifts.length > 0,
  reports('shift_needed', 'shifts'),
);

export type PriceForm = Form<z.input<typeof priceForm>, z.output<typeof priceForm>>;

/** The list with the item at `index` replaced, added past its end, or removed if there is none. */
export const withItem = <Item>(
  items: readonly Item[],
  index: number,
  item: Item | null,
): Item[] => [...items.slice(0, index), ...(item ? [item] : []), ...items.slice(index + 1)];
