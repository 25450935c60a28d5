import { certainPlace } from '@saleta/core/contracts/search';
import { type Space, type SpaceChanges, photoPath } from '@saleta/core/contracts/spaces';

import { LIMITS } from '@saleta/core/limits';
import { Problem, invalidField } from '@saleta/core/problem';
import type { Context } from '../../context';
import { type Db, transaction } from '../../db/client';
import { keepingPhotos, storePhoto } from '../photos/photos';
import { geocode } from '../places/geocode';
import { lockOwnSpace, readOwnSpace } from './access';
import { getSpace } from './reading';
import { insertSpace, saveSpace } from './saving';

/** An address that comes with no pin gets one, but only from a street that is beyond doubt. */
async function located(db: Db, changes: SpaceChanges): Promise<SpaceChanges> {
  if (!changes.address || changes.lat !== undefined || changes.lng !== undefined) return changes;
  const place = certainPlace(await geocode(db, changes.address));
  return place ? { ...changes, lat: place.lat, lng: place.lng } : changes;
}

/** An edit may reorder or drop a space's photos. Only an upload adds one. */
function assertOwnPhotos({ photos }: SpaceChanges, own: string[]): void {
  if (photos?.some((key, index) => !own.includes(key) || photos.indexOf(key) < index))
    throw invalidField('photos', 'photo_unknown');
}

export async function createSpace(
  context: Context,
  hostId: string,
  fields: SpaceChanges,
): Promise<Space> {
  assertOwnPhotos(fields, []);
  const id = await transaction(context.db, async (tx) =>
    insertSpace(tx, hostId, context.clock.now(), await located(tx, fields)),
  );
  return getSpace(context, hostId, id);
}

export async function updateSpace(
  context: Context,
  hostId: string,
  id: string,
  changes: SpaceChanges,
): Promise<Space> {
  await transaction(context.db, async (tx) => {
    const space = await lockOwnSpace(tx, hostId, id);
    assertOwnPhotos(changes, space.photos);
    await saveSpace(
      tx,
      space,
      changes.address === space.address ? changes : await located(tx, changes),
    );
  });
  return getSpace(context, hostId, id);
}

export async function setSpaceStatus(
  context: Context,
  hostId: string,
  id: string,
  status: 'published' | 'unpublished',
): Promise<Space> {
  await transaction(context.db, async (tx) =>
    saveSpace(tx, await lockOwnSpace(tx, hostId, id), { status }),
  );
  return getSpace(context, hostId, id);
}

export async function addPhoto(
  context: Context,
  hostId: string,
  id: string,
  upload: Buffer,
): Promise<{ key: string; url: string }> {
  await readOwnSpace(context.db, hostId, id);
  const key = await storePhoto(context, upload, 'room');
  await keepingPhotos(context, [key], async (tx) => {
    const space = await lockOwnSpace(tx, hostId, id);
    if (space.photos.length >= LIMITS.photos) throw new Problem('too_many_photos');
    await saveSpace(tx, space, { photos: [...space.photos, key] });
  });
  return { key, url: photoPath(key, 'full') };
}
