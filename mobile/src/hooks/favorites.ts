import { toggled } from '@saleta/core/collections';
import { wholeList } from '@saleta/core/contracts/fields';
import { type SpaceCard, favoritesApi } from '@saleta/core/contracts/spaces';
import { useQueryClient } from '@tanstack/react-query';
import { type Pages, itemsOf, keyOf, useAction, usePages, useRead } from './calls';

export const useFavorites = (): Pages<SpaceCard> =>
  usePages('favorites', favoritesApi.list, { query: {} });

/** The heart changes at once, and changes back if the server doesn't agree. */
export function useFavorite(spaceId: string): { saved: boolean; toggle: () => Promise<void> } {
  const client = useQueryClient();
  const ids =
    useRead('favorites', favoritesApi.ids, {}, { select: itemsOf, staleTime: 300_000 }).data ?? [];
  const add = useAction(favoritesApi.add, ['favorites']);
  const remove = useAction(favoritesApi.remove, ['favorites']);
  const saved = ids.includes(spaceId);
  const show = (shown: string[]): unknown =>
    client.setQueryData(
      keyOf('favorites', favoritesApi.ids, {}),
      (known) => known && wholeList(shown),
    );

  async function toggle(): Promise<void> {
    show(toggled(ids, spaceId));
    await (saved ? remove : add)({ params: { spaceId } }).catch((error: unknown) => {
      show(ids);
      throw error;
    });
  }
  return { saved, toggle };
}
