import { hourRules, prices } from '@saleta/core/contracts/schedule';
import { type Space, spaceFields } from '@saleta/core/contracts/spaces';
import { LIMITS } from '@saleta/core/limits';
import { shorten } from '@saleta/core/text';
import { type Language, say } from '@saleta/core/wording/language';
import type { Context } from '../../context';
import { transaction } from '../../db/client';
import { copyPhoto, keepingPhotos } from '../photos/photos';
import { lockOwnSpace, readOwnSpace } from './access';
import { getSpace } from './reading';
import { insertSpace, saveSpace } from './saving';

export async function duplicateSpace(
  context: Context,
  hostId: string,
  id: string,
  language: Language,
): Promise<Space> {
  const original = await readOwnSpace(context.db, hostId, id);
  const suffix = say([' (copy)', ' (cópia)'], language);
  const title = shorten(original.title, LIMITS.titleLength - suffix.length) + suffix;
  const photos = await Promise.all(original.photos.map((key) => copyPhoto(context, key)));
  const fields = spaceFields.parse({ ...original, title, photos });
  return getSpace(
    context,
    hostId,
    await keepingPhotos(context, photos, (tx) =>
      insertSpace(tx, hostId, context.clock.now(), fields),
    ),
  );
}

export async function copySettings(
  { db }: Context,
  hostId: string,
  id: string,
  { spaceIds, parts }: { spaceIds: string[]; parts: ('hours' | 'prices')[] },
): Promise<void> {
  const source = await readOwnSpace(db, hostId, id);
  const changes = {
    ...(parts.includes('hours') && hourRules.parse(source)),
    ...(parts.includes('prices') && prices.parse(source)),
  };
  await transaction(db, async (tx) => {
    for (const targetId of spaceIds.toSorted())
      await saveSpace(tx, await lockOwnSpace(tx, hostId, targetId), changes);
  });
}
