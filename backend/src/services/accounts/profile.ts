import type { User, profileFields } from '@saleta/core/contracts/account';
import type { z } from 'zod';
import type { Context } from '../../context';
import { transaction } from '../../db/client';
import { discardPhotos, keepingPhotos, storePhoto } from '../photos/photos';
import { getAccount, lockAccount, saveAccount, viewOfAccount } from './users';

export async function getProfile({ db }: Context, userId: string): Promise<User> {
  return viewOfAccount(await getAccount(db, userId));
}

export function updateProfile(
  { db }: Context,
  userId: string,
  changes: Partial<z.output<typeof profileFields>>,
): Promise<User> {
  return transaction(db, async (tx) => viewOfAccount(await saveAccount(tx, userId, changes)));
}

export async function setProfilePhoto(
  context: Context,
  userId: string,
  upload: Buffer | null,
): Promise<User> {
  const keys = upload ? [await storePhoto(context, upload, 'portrait')] : [];
  return keepingPhotos(context, keys, async (tx) => {
    const { photoKey } = await lockAccount(tx, userId);
    await discardPhotos(tx, photoKey ? [photoKey] : []);
    return viewOfAccount(await saveAccount(tx, userId, { photoKey: keys[0] ?? null }));
  });
}
