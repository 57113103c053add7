import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './shared-file';

/** Opens the share sheet. Neither system says whether the file was then saved. */
export async function shareFile({ name, bytes, mimeType }: SharedFile): Promise<void> {
  // On Android the other app may still be reading when the sheet closes, so a file stays until the next one.
  const folder = new Directory(Paths.cache, 'Shared');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
