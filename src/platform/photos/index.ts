import { File, Paths } from 'expo-file-system';
import type { Files } from '@/store/ports';

/** An address that an Image can show. iOS moves the app's folder on updates, so it is never stored. */
export async function photoUri(_photos: Files, name: string): Promise<string | null> {
  const file = new File(Paths.document, 'photos', name);
  return file.exists ? file.uri : null;
}

export function bytesAt(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}

/** Removes a working copy from the cache. */
export function discard(uri: string): void {
  new File(uri).delete();
}
