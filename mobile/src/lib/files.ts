import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** A local file as a form part. */
export const blobAt = (uri: string): Promise<Blob> => Promise.resolve(new File(uri));

export async function shareFile(name: string, mimeType: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, 'outgoing', name);
  file.create({ overwrite: true, intermediates: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}

/** The app that receives a shared file may read it later, so the copies stay until sign-out. */
export function forgetSharedFiles(): void {
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
}
