import type { Unit } from '@saleta/core/contracts/schedule';
import type { SearchResult } from '@saleta/core/contracts/search';
import type { SpaceCard } from '@saleta/core/contracts/spaces';
import { basePrice, unitToShow } from '@saleta/core/pricing/price';
import { useWords } from '../../i18n/use-words';

export type Listed = SpaceCard & Partial<SearchResult>;

/** The one price that stands for a space: the total for the searched time, or else a base price. */
export function useHeadlinePrice(
  wanted?: Unit,
): (space: Listed) => { amount: string; per: string } {
  const { t, f } = useWords();
  return (space) => {
    if (space.slot)
      return {
        amount: f.price(space.slot.total),
        per: t('space.totalFor', { times: f.times(space.slot) }),
      };
    const unit = unitToShow(space, wanted);
    return unit
      ? { amount: f.price(basePrice(space, unit) ?? 0), per: t(`perUnit.${unit}`) }
      : { amount: '', per: '' };
  };
}
