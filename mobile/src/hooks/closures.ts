import {
  type Block,
  type Holiday,
  type TimeAway,
  closuresApi,
} from '@saleta/core/contracts/closures';
import type { DateOverride } from '@saleta/core/contracts/schedule';
import type { UseQueryResult } from '@tanstack/react-query';
import { type Action, type Pages, itemsOf, useAction, usePages, useRead } from './calls';

const STALE = ['availability', 'hosting', 'search'] as const;

export const useHolidays = (): UseQueryResult<Holiday[]> =>
  useRead('availability', closuresApi.holidays, {}, { select: itemsOf });
export const useOverrides = (id: string): UseQueryResult<DateOverride[]> =>
  useRead('availability', closuresApi.overrides, { params: { id } }, { select: itemsOf });
export const useBlocks = (id: string): Pages<Block> =>
  usePages('availability', closuresApi.blocks, { params: { id }, query: {} });
export const useTimeAway = (): UseQueryResult<TimeAway[]> =>
  useRead('hosting', closuresApi.away, {}, { select: itemsOf });

export const useSetOverride = (): Action<typeof closuresApi.setOverride> =>
  useAction(closuresApi.setOverride, STALE);
export const useRemoveOverride = (): Action<typeof closuresApi.removeOverride> =>
  useAction(closuresApi.removeOverride, STALE);
export const useAddBlock = (): Action<typeof closuresApi.addBlock> =>
  useAction(closuresApi.addBlock, STALE);
export const useUpdateBlock = (): Action<typeof closuresApi.updateBlock> =>
  useAction(closuresApi.updateBlock, STALE);
export const useRemoveBlock = (): Action<typeof closuresApi.removeBlock> =>
  useAction(closuresApi.removeBlock, STALE);
export const useAddTimeAway = (): Action<typeof closuresApi.addAway> =>
  useAction(closuresApi.addAway, STALE);
export const useRemoveTimeAway = (): Action<typeof closuresApi.removeAway> =>
  useAction(closuresApi.removeAway, STALE);
