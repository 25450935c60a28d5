import {
  type Business,
  type Earnings,
  type MaskedKey,
  type Payout,
  earningsApi,
} from '@saleta/core/contracts/earnings';
import { type UseQueryResult, keepPreviousData } from '@tanstack/react-query';
import { type Action, type Pages, keyOf, useAction, usePages, useRead, useShare } from './calls';

export const useEarnings = (month: string | undefined): UseQueryResult<Earnings> =>
  useRead(
    'hosting',
    earningsApi.month,
    { query: { month } },
    { placeholderData: keepPreviousData, staleTime: 0 },
  );
export const usePayouts = (): Pages<Payout> =>
  usePages('hosting', earningsApi.payouts, { query: {} });
export const useBusiness = (): UseQueryResult<Business | null> =>
  useRead('hosting', earningsApi.business, {});
export const usePayoutKey = (): UseQueryResult<MaskedKey | null> =>
  useRead('hosting', earningsApi.payoutKey, {});

export const useSetBusiness = (): Action<typeof earningsApi.setBusiness> =>
  useAction(
    earningsApi.setBusiness,
    ['hosting'],
    (client, business) =>
      void client.setQueryData(keyOf('hosting', earningsApi.business, {}), business),
  );
export const useSetPayoutKey = (): Action<typeof earningsApi.setPayoutKey> =>
  useAction(earningsApi.setPayoutKey, ['hosting']);

export function useShareStatement(): (month: string) => Promise<void> {
  const share = useShare(earningsApi.statement);
  return (month) => share({ query: { month } }, `saleta-${month}.csv`);
}
