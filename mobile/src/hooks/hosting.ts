import {
  type Dashboard,
  type HostDay,
  type Lane,
  hostingApi,
} from '@saleta/core/contracts/hosting';
import { type UseQueryResult, keepPreviousData } from '@tanstack/react-query';
import { useRead } from './calls';

export const useDashboard = (): UseQueryResult<Dashboard> =>
  useRead('hosting', hostingApi.dashboard, {});

export function useHostMonth(
  month: string | undefined,
): UseQueryResult<{ today: string; month: string; days: HostDay[] }> {
  return useRead(
    'hosting',
    hostingApi.month,
    { query: { month } },
    { placeholderData: keepPreviousData },
  );
}

export const useHostDay = (date: string): UseQueryResult<{ lanes: Lane[] }> =>
  useRead('hosting', hostingApi.day, { params: { date } }, { placeholderData: keepPreviousData });
