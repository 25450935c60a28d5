import { LIMITS } from '@saleta/core/limits';
import { Problem } from '@saleta/core/problem';
import { useState } from 'react';
import { useAddPhoto } from '../../hooks/spaces';
import { pickPhotos } from '../../lib/photos';
import type { EditorProps } from './editor-screen';

export interface Upload {
  uri: string;
  error?: unknown;
}

interface Uploads {
  /** Photos on their way, and those that failed. */
  pending: Upload[];
  room: number;
  pick: () => Promise<void>;
  send: (uri: string) => Promise<void>;
  drop: (uri: string) => void;
}

export function useUploads({ id, photos }: EditorProps['space']): Uploads {
  const addPhoto = useAddPhoto(id);
  const [pending, setPending] = useState<Upload[]>([]);
  const room = LIMITS.photos - photos.length - pending.length;
  const drop = (uri: string): void =>
    setPending((all) => all.filter((upload) => upload.uri !== uri));
  const mark = (uri: string, error?: unknown): void =>
    setPending((all) => all.map((upload) => (upload.uri === uri ? { uri, error } : upload)));

  async function send(uri: string): Promise<void> {
    mark(uri);
    await addPhoto(uri).then(
      () => drop(uri),
      (error: unknown) => mark(uri, error),
    );
  }

  async function pick(): Promise<void> {
    const picked = await pickPhotos(room);
    const taken = picked.slice(0, room);
    setPending((all) => [...all, ...taken.map((uri) => ({ uri }))]);
    for (const uri of taken) await send(uri);
    if (picked.length > room) throw new Problem('too_many_photos');
  }

  return { pending, room, pick, send, drop };
}
