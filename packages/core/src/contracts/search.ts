import { z } from 'zod';
import { distanceKm } from '../geo';
import { LIMITS } from '../limits';
import { slotView } from './availability';
import { endpoint } from './endpoint';
import { inQuery, instant, latitude, line, longitude, pageOf, paging, reports } from './fields';
import { hourCount, unit } from './schedule';
import { spaceCard, specialty } from './spaces';

const centre = { lat: inQuery(latitude), lng: inQuery(longitude) };

const searchQuery = z
  .object({
    ...centre,
    radius: inQuery(z.number().min(1).max(LIMITS.maxRadiusKm)).default(10),
    specialty: specialty.optional(),
    unit: unit.optional(),
    from: instant.optional(),
    to: instant.optional(),
    quantity: inQuery(hourCount).optional(),
    ...paging,
  })
  .refine(({ from, to }) => from !== undefined || to === undefined, reports('required', 'from'))
  .refine(({ from, to }) => to !== undefined || from === undefined, reports('required', 'to'));
export type SearchQuery = z.output<typeof searchQuery>;

const searchResult = spaceCard.extend({
  distanceKm: z.number(),
  slot: slotView.optional().describe('A free slot in the searched time, with its total'),
});
export type SearchResult = z.output<typeof searchResult>;

const place = z.object({
  name: z.string(),
  city: z.string().nullable().describe('The municipality that a district or street lies in'),
  state: z.string(),
  lat: z.number(),
  lng: z.number(),
  precision: z.enum(['address', 'street', 'district', 'city']),
});
export type Place = z.output<typeof place>;

/** Whether a place is exact enough to put a space on. */
export const isExact = ({ precision }: Place): boolean =>
  precision === 'address' || precision === 'street';

/** The best of some geocoded places, if it is a street and no equally good one lies elsewhere. */
export function certainPlace(places: readonly Place[]): Place | undefined {
  const [best, ...others] = places.filter(isExact);
  return best &&
    others.every((other) => other.precision !== best.precision || distanceKm(best, other) < 0.3)
    ? best
    : undefined;
}

export const searchApi = {
  spaces: endpoint({
    method: 'GET',
    path: '/spaces',
    access: 'public',
    summary: 'Published spaces around a point, nearest first',
    query: searchQuery,
    reply: pageOf(searchResult),
  }),
  places: endpoint({
    method: 'GET',
    path: '/places',
    access: 'public',
    summary: 'Geocode a city, district, street address or CEP, best first',
    query: z.object({ q: line(LIMITS.addressLength) }),
    reply: pageOf(place),
  }),
  placesNear: endpoint({
    method: 'GET',
    path: '/places/nearby',
    access: 'public',
    summary: 'Cities and districts around a point, nearest first',
    query: z.object(centre),
    reply: pageOf(place),
  }),
  busiestCities: endpoint({
    method: 'GET',
    path: '/places/busiest',
    access: 'public',
    summary: 'The cities with the most spaces',
    reply: pageOf(place),
  }),
};
