import type { Page } from '@saleta/core/contracts/fields';
import type { SpaceCard } from '@saleta/core/contracts/spaces';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { transaction } from '../../db/client';
import { type Paging, keyset, keysetArgs, toPage } from '../../db/paging';
import { arg, prepared } from '../../db/statements';
import { favorites, spaces } from '../../db/tables/spaces';
import { lockAccount } from '../accounts/users';
import { assertVisible, readSpace } from './access';
import { cardColumns } from './reading';

const newestFirst = keyset(favorites.createdAt, favorites.spaceId, 'descending');

/** A space that was taken down keeps only its name in the list. */
const TAKEN_DOWN = {
  address: '',
  lat: null,
  lng: null,
  photos: [],
  priceHour: null,
  priceShift: null,
  priceDay: null,
};

export async function listFavorites(
  { db }: Context,
  userId: string,
  paging: Paging,
): Promise<Page<SpaceCard>> {
  const rows = await prepared(db, 'list_favorites', () =>
    db
      .select({ card: cardColumns, savedAt: favorites.createdAt })
      .from(favorites)
      .innerJoin(spaces, eq(spaces.id, favorites.spaceId))
      .where(and(eq(favorites.userId, arg('userId')), newestFirst.after))
      .orderBy(...newestFirst.order)
      .limit(arg('take')),
  ).execute({ userId, ...keysetArgs(paging, 'descending') });
  return toPage(
    rows,
    paging.limit,
    ({ card, savedAt }) => [savedAt.getTime(), card.id],
    ({ card }) => (card.status === 'published' ? card : { ...card, ...TAKEN_DOWN }),
  );
}

export async function favoriteIds({ db }: Context, userId: string): Promise<string[]> {
  return (
    await db.select({ id: favorites.spaceId }).from(favorites).where(eq(favorites.userId, userId))
  ).map(({ id }) => id);
}

export function addFavorite(
  { db, clock }: Context,
  userId: string,
  spaceId: string,
): Promise<void> {
  return transaction(db, async (tx) => {
    await lockAccount(tx, userId);
    assertVisible(await readSpace(tx, spaceId), userId);
    await tx
      .insert(favorites)
      .values({ userId, spaceId, createdAt: clock.now() })
      .onConflictDoNothing();
  });
}

export async function removeFavorite(
  { db }: Context,
  userId: string,
  spaceId: string,
): Promise<void> {
  await db
    .delete(favorites)
    .where(and(eq(favorites.userId, userId), eq(favorites.spaceId, spaceId)));
}
