import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from './picked-file';

/** Offers every kind of file, since cloud drives often mislabel them. Null where none was chosen. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: copy.size,
    read: () => copy.bytes().finally(() => copy.delete()),
  };
}
