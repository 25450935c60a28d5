import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from '@saleta/backend/settings';
import sharp from 'sharp';
import { drawRoom } from './drawing/room';
import type { Room } from './listings';
import { nth } from './nth';

export const PICTURES_PER_SPACE = 2;

export type PictureSource = (room: Room, space: number, view: number) => Promise<Buffer>;

export const drawnPictures: PictureSource = (room, space, view) =>
  sharp(Buffer.from(drawRoom(room, space, view)))
    .jpeg({ quality: 92 })
    .toBuffer();

export async function picturesFrom(folder: string): Promise<PictureSource> {
  const files = (await readdir(folder)).filter((name) => /\.(jpe?g|png|webp)$/i.test(name));
  if (files.length === 0) throw new OperatorError(`${folder} has no JPEG, PNG or WebP photos.`);
  return (_room, space, view) => readFile(join(folder, nth(files, space + view)));
}
