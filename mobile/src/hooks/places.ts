import { type Place, searchApi } from '@saleta/core/contracts/search';
import type { Point } from '@saleta/core/geo';
import { type UseQueryResult, keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { type Action, itemsOf, useAction, useRead } from './calls';

const TYPING_PAUSE_MS = 150;
const UNCHANGING = { select: itemsOf<Place>, staleTime: 600_000 };

export const useGeocode = (): Action<typeof searchApi.places> => useAction(searchApi.places, []);

export function useGeocoded(text: string | null | undefined): UseQueryResult<Place[]> {
  return useRead('places', searchApi.places, text ? { query: { q: text } } : null, {
    ...UNCHANGING,
    placeholderData: text ? keepPreviousData : undefined,
  });
}

/** Suggestions that follow typing. */
export function usePlaceSuggestions(typed: string): UseQueryResult<Place[]> {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return useGeocoded(settled.length > 1 ? settled : null);
}

export function usePlacesNear(point: Point | null): UseQueryResult<Place[]> {
  const rounded = (degrees: number): number => Math.round(degrees * 20) / 20;
  return useRead(
    'places',
    searchApi.placesNear,
    point && { query: { lat: rounded(point.lat), lng: rounded(point.lng) } },
    { ...UNCHANGING, placeholderData: keepPreviousData },
  );
}

export const useBusiestCities = (): UseQueryResult<Place[]> =>
  useRead('places', searchApi.busiestCities, {}, UNCHANGING);
