import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from '@/store/ports';

/** A folder among the app's documents. */
export function filesIn(folderName: string): Files {
  const folder = new Directory(Paths.document, folderName);
  return {
    list: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    async read(name) {
      const file = new File(folder, name);
      return file.exists ? file.bytes() : null;
    },
    async write(name, bytes) {
      folder.create({ idempotent: true });
      await new File(folder, name).write(bytes);
    },
    async remove(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
  };
}
