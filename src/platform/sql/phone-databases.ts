import { open } from '@op-engineering/op-sqlite';
import { Directory, Paths } from 'expo-file-system';
import type { Databases } from '@/store/ports';
import { filesIn } from '../files';
import { opSql, pathOfUri } from './op-sql';

const FOLDER = 'databases';

export function phoneDatabases(): Databases {
  const files = filesIn(FOLDER);
  const location = pathOfUri(new Directory(Paths.document, FOLDER).uri).replace(/\/$/, '');
  return {
    list: async () => (await files.list()).filter((name) => !name.endsWith('-journal')),
    // op-sqlite creates the folder.
    open: async (name) => opSql(open({ name, location })),
    pathOf: async (name) => `${location}/${name}`,
    async bytesOf(name) {
      const bytes = await files.read(name);
      if (bytes === null) throw new Error(`There is no database named ${name}.`);
      return bytes;
    },
    async remove(name) {
      await files.remove(name);
      await files.remove(`${name}-journal`);
    },
  };
}
