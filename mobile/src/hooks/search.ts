import type { Unit } from '@saleta/core/contracts/schedule';
import { type SearchResult, searchApi } from '@saleta/core/contracts/search';
import type { Specialty } from '@saleta/core/contracts/spaces';
import type { Point } from '@saleta/core/geo';
import { DAY_MINUTES, dayOfDate, minutesOfClock, stampOf } from '@saleta/core/time/calendar';
import { type Query, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { type Pages, usePages } from './calls';

export interface Centre extends Point {
  /** A place's name. With none it is the device's position or, if `onMap`, where the map was left. */
  name?: string;
  onMap?: true;
}

export const SAO_PAULO: Centre = { name: 'São Paulo', lat: -23.5475, lng: -46.6361 };

export interface When {
  date: string;
  /** With no start, any time on the date. */
  from?: string;
  hours?: number;
}

export interface Filters {
  radius: number;
  specialty?: Specialty;
  unit?: Unit;
  when?: When;
}

export interface Search extends Filters {
  centre: Centre;
}

function windowOf({ date, from, hours = 1 }: When): {
  from: string;
  to: string;
  quantity?: number;
} {
  const start = dayOfDate(date) * DAY_MINUTES + minutesOfClock(from ?? '00:00');
  return from
    ? { from: stampOf(start), to: stampOf(start + hours * 60), quantity: hours }
    : { from: stampOf(start), to: stampOf(start + DAY_MINUTES) };
}

export function useSearch(search: Search | null): Pages<SearchResult> {
  const query = search && {
    lat: search.centre.lat,
    lng: search.centre.lng,
    radius: search.radius,
    specialty: search.specialty,
    unit: search.unit,
    ...(search.when && windowOf(search.when)),
  };
  return usePages('search', searchApi.spaces, query && { query }, ['search', search]);
}

export function latestSearch(client: QueryClient): Query | undefined {
  const answered = client
    .getQueryCache()
    .findAll({ queryKey: ['search'], predicate: ({ state }) => state.data !== undefined });
  return answered.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)[0];
}

/** The last search that was answered, even before a cold start. */
export const useLastSearch = (): Search | undefined =>
  latestSearch(useQueryClient())?.queryKey[1] as Search | undefined;
