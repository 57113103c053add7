import type { Files } from '@/store/ports';

/** A name is never given to another photo, so its address serves for as long as the page is open. */
const addresses = new Map<string, string>();

export async function photoUri(photos: Files, name: string): Promise<string | null> {
  const bytes = addresses.has(name) ? null : await photos.read(name);
  if (bytes !== null) {
    addresses.set(
      name,
      URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: 'image/jpeg' })),
    );
  }
  return addresses.get(name) ?? null;
}

export async function bytesAt(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export function discard(uri: string): void {
  URL.revokeObjectURL(uri);
}
