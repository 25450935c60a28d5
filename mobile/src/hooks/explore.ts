import type { SearchResult } from '@saleta/core/contracts/search';
import type { Point } from '@saleta/core/geo';
import { isProblem } from '@saleta/core/problem';
import { useEffect, useState } from 'react';
import { devicePosition } from '../lib/position';
import { useMe } from './account';
import type { Pages } from './calls';
import { useGeocoded } from './places';
import {
  type Centre,
  type Filters,
  SAO_PAULO,
  type Search,
  useLastSearch,
  useSearch,
} from './search';

/** How long the first search waits for a position, or for an answer to the permission prompt. */
const POSITION_WAIT_MS = 800;

/** Undefined while it is still worth waiting for. */
function useStartingPosition(): Point | null | undefined {
  const [position, setPosition] = useState<Point | null>();
  useEffect(() => {
    const timer = setTimeout(() => setPosition((known) => known ?? null), POSITION_WAIT_MS);
    void devicePosition('rough').then(setPosition);
    return () => clearTimeout(timer);
  }, []);
  return position;
}

/** Where Explore starts: the device's position, or else the profile's city, or else São Paulo. */
function useStartingCentre(): Centre | undefined {
  const position = useStartingPosition();
  const me = useMe();
  const city = useGeocoded(position === null ? me.data?.city : null);
  if (position !== null) return position;
  if (me.isLoading || city.isLoading) return undefined;
  const { name, lat, lng } = city.data?.[0] ?? SAO_PAULO;
  return { name, lat, lng };
}

export interface Exploring {
  search: Filters & Partial<Search>;
  results: Pages<SearchResult>;
  change: (changes: Partial<Search>) => void;
  /** Set when the device is connected but the server can't be reached, and older results are shown. */
  retry: (() => unknown) | undefined;
}

/** Explore's search. When it can't reach the server, it shows the last search that did. */
export function useExplore(): Exploring {
  const [chosen, setChosen] = useState<Filters & Partial<Search>>({ radius: 10 });
  const start = useStartingCentre();
  const centre = chosen.centre ?? start;
  const wanted = centre ? { ...chosen, centre } : null;
  const asked = useSearch(wanted);
  const last = useLastSearch();
  const unreachable = isProblem(asked.error, 'offline');
  const shown = !asked.data && (asked.isPaused || unreachable) && last ? last : wanted;
  return {
    search: shown ?? chosen,
    results: useSearch(shown),
    change: (changes) => setChosen({ ...chosen, ...changes }),
    retry: unreachable && last ? () => asked.refetch() : undefined,
  };
}
