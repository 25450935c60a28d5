import { Problem } from '@saleta/core/problem';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const MAX_WIDTH = 1600;

/** The addresses of up to `limit` photos that the user picks. */
export async function pickPhotos(limit: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  return (assets ?? []).map(({ uri }) => uri);
}

/** Crops a photo about its centre and saves it as a JPEG, which the server can read where it can't read HEIC. */
export async function cropPhoto(uri: string, ratio: number): Promise<string> {
  try {
    const original = await ImageManipulator.manipulate(uri).renderAsync();
    const width = Math.floor(Math.min(original.width, original.height * ratio));
    const height = Math.floor(width / ratio);
    const cropped = await ImageManipulator.manipulate(uri)
      .crop({
        originX: Math.floor((original.width - width) / 2),
        originY: Math.floor((original.height - height) / 2),
        width,
        height,
      })
      .resize({ width: Math.min(width, MAX_WIDTH) })
      .renderAsync();
    return (await cropped.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
  } catch (cause) {
    throw new Problem('photo_unreadable', {}, { cause });
  }
}
