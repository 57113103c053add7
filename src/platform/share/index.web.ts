import type { SharedFile } from './shared-file';

const TIME_TO_START_MS = 60_000;

/** Downloads the file. */
export async function shareFile({ name, bytes, mimeType }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), TIME_TO_START_MS);
}
