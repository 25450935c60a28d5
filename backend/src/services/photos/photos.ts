import { randomUUID } from 'node:crypto';
import { PHOTO_SIZES, type PhotoSize } from '@saleta/core/contracts/spaces';
import { LIMITS } from '@saleta/core/limits';
import { Problem } from '@saleta/core/problem';
import sharp from 'sharp';
import type { Context } from '../../context';
import { type Tx, transaction } from '../../db/client';
import { enqueue } from '../../jobs/queue';

sharp.cache(false);

const SHAPES = {
  room: { ratio: [4, 3], widths: { card: 720, full: 1600 } },
  portrait: { ratio: [1, 1], widths: { card: 256, full: 512 } },
} as const;
type Shape = keyof typeof SHAPES;

const fileOf = (key: string, size: PhotoSize): string => `${key}-${size}.webp`;

function unreadable(cause?: unknown): never {
  throw new Problem('photo_unreadable', {}, { cause });
}

/** Stores a photo upright, cropped and in both sizes. Encoding it anew leaves its metadata behind. */
export async function storePhoto(
  { media }: Pick<Context, 'media'>,
  upload: Buffer,
  shape: Shape,
): Promise<string> {
  if (upload.length === 0) unreadable();
  const { format, autoOrient: upright } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(unreadable);
  if (!['jpeg', 'png', 'webp'].includes(format)) unreadable();
  if (upright.width * upright.height > LIMITS.photoPixels) throw new Problem('photo_too_large');

  const key = randomUUID();
  const {
    ratio: [across, down],
    widths,
  } = SHAPES[shape];
  await Promise.all(
    PHOTO_SIZES.map(async (size) => {
      const scale = Math.max(
        1,
        Math.floor(Math.min(widths[size] / across, upright.width / across, upright.height / down)),
      );
      const bytes = await sharp(upload, { failOn: 'error' })
        .autoOrient()
        .resize(across * scale, down * scale)
        .webp({ quality: 80, effort: 2 })
        .toBuffer()
        .catch(unreadable);
      await media.put(fileOf(key, size), bytes);
    }),
  );
  return key;
}

export async function readPhoto({ media }: Context, key: string, size: PhotoSize): Promise<Buffer> {
  const bytes = await media.get(fileOf(key, size));
  if (!bytes) throw new Problem('not_found');
  return bytes;
}

export async function copyPhoto(context: Context, original: string): Promise<string> {
  const key = randomUUID();
  for (const size of PHOTO_SIZES)
    await context.media.put(fileOf(key, size), await readPhoto(context, original, size));
  return key;
}

export async function removePhotos(
  { media }: Context,
  { keys }: { keys: string[] },
): Promise<void> {
  await Promise.all(
    keys.flatMap((key) => PHOTO_SIZES.map((size) => media.remove(fileOf(key, size)))),
  );
}

/** Removes the files once the transaction has committed. */
export async function discardPhotos(tx: Tx, keys: string[]): Promise<void> {
  if (keys.length > 0) await enqueue(tx, 'remove-photos', { keys });
}

/** Runs the transaction that adopts newly stored photos, and removes them if it is refused. */
export async function keepingPhotos<T>(
  context: Context,
  keys: string[],
  adopt: (tx: Tx) => Promise<T>,
): Promise<T> {
  try {
    return await transaction(context.db, adopt);
  } catch (error) {
    // After any other error the commit may have gone through, and the files must stay.
    if (error instanceof Problem) await removePhotos(context, { keys });
    throw error;
  }
}
