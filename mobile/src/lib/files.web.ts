export const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

const downloads: string[] = [];

/** Saves the file, as a browser does. */
export function shareFile(name: string, mimeType: string, bytes: ArrayBuffer): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  downloads.push(href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  return Promise.resolve();
}

export function forgetSharedFiles(): void {
  for (const href of downloads.splice(0)) URL.revokeObjectURL(href);
}
