import {
  type CalendarDay,
  type Quote,
  type SeriesDate,
  type SlotView,
  availabilityApi,
} from '@saleta/core/contracts/availability';
import type { Unit } from '@saleta/core/contracts/schedule';
import { type UseQueryResult, keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { markStale, useRead } from './calls';

export interface Kind {
  unit: Unit;
  quantity: number;
}

export interface Choice extends Kind {
  spaceId: string;
  start: string;
  shiftName?: string;
}

export interface Repeat {
  everyWeeks: 1 | 2;
  count: number;
}

/** The picker keeps showing its last answer while the next one loads. */
const STEADY = { placeholderData: keepPreviousData, staleTime: 0 };

/** An offer stays as the guest saw it. If it has changed, the server says so when she books. */
const AS_SEEN = { staleTime: Infinity, gcTime: 0, refetchOnMount: 'always' } as const;

/** Reads availability again when a component appears, since what was loaded ahead of it may be old. */
export function useFreshAvailability(): void {
  const client = useQueryClient();
  useEffect(() => markStale(client, ['availability']), [client]);
}

/** With no month, the first that has a free date. */
export function useCalendar(
  id: string,
  kind: Kind,
  month: string | undefined,
): UseQueryResult<{ month: string; days: CalendarDay[] }> {
  return useRead(
    'availability',
    availabilityApi.calendar,
    { params: { id }, query: { ...kind, month } },
    STEADY,
  );
}

export function useSlots(
  id: string,
  kind: Kind,
  date: string | undefined,
): UseQueryResult<{ slots: SlotView[] }> {
  return useRead(
    'availability',
    availabilityApi.slots,
    date ? { params: { id }, query: { ...kind, date } } : null,
    STEADY,
  );
}

export function useQuote(choice: Choice | null): UseQueryResult<Quote> {
  const request = ({
    spaceId,
    ...query
  }: Choice): { params: { id: string }; query: typeof query } => ({
    params: { id: spaceId },
    query,
  });
  return useRead('offer', availabilityApi.quote, choice && request(choice), AS_SEEN);
}

export function useSeriesPreview(
  body: (Choice & Repeat) | null,
): UseQueryResult<{ dates: SeriesDate[] }> {
  return useRead('offer', availabilityApi.previewSeries, body && { body }, AS_SEEN);
}
