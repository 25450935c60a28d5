import type { Prices, Schedule } from './contracts/schedule';
import { unitsOnSale } from './pricing/price';

export const PUBLISH_NEEDS = [
  'title',
  'location',
  'photos',
  'openingHours',
  'price',
  'shifts',
] as const;
export type PublishNeed = (typeof PUBLISH_NEEDS)[number];

type Listing = Prices &
  Pick<Schedule, 'openingHours'> & {
    title: string;
    lat: number | null;
    lng: number | null;
    photos: readonly string[];
  };

/** What a space still needs before guests may see it. A published space must always need nothing. */
export function missingToPublish(space: Listing): PublishNeed[] {
  const has: Record<PublishNeed, boolean> = {
    title: space.title !== '',
    location: space.lat !== null && space.lng !== null,
    photos: space.photos.length > 0,
    openingHours: space.openingHours.length > 0,
    price: unitsOnSale(space).length > 0,
    shifts: space.priceShift === null || space.shifts.length > 0,
  };
  return PUBLISH_NEEDS.filter((need) => !has[need]);
}
