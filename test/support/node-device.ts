import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
  existsSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openNodeSql } from '../../tools/sqlite/node-sql';

function filesIn(folder) {
  mkdirSync(folder, { recursive: true });
  return {
    list: async () => readdirSync(folder),
    read: async (name) =>
      existsSync(join(folder, name)) ? new Uint8Array(readFileSync(join(folder, name))) : null,
    write: async (name, bytes) => writeFileSync(join(folder, name), bytes),
    remove: async (name) => rmSync(join(folder, name), { force: true }),
  };
}

/** A device whose files are in a folder on disk. `wrap` can stand between the app and each connection. */
export function nodeDevice(root = mkdtempSync(join(tmpdir(), 'food-cost-')), wrap = (sql, _name) => sql) {
  const folder = join(root, 'databases');
  const files = filesIn(folder);
  const connections = [];
  return {
    root,
    databases: {
      list: async () => (await files.list()).filter((name) => !name.endsWith('-journal')),
      async open(name) {
        const sql = openNodeSql(join(folder, name));
        connections.push(sql);
        return wrap(sql, name);
      },
      pathOf: async (name) => join(folder, name),
      bytesOf: files.read,
      async remove(name) {
        await files.remove(name);
        await files.remove(`${name}-journal`);
      },
    },
    photos: filesIn(join(root, 'photos')),
    damaged: filesIn(join(root, 'damaged')),
    clearTemporaryFiles: async () => {},
    async dispose() {
      for (const sql of connections) await sql.close();
      rmSync(root, { recursive: true, force: true });
    },
  };
}

let installed;

/** Replaces the device that `claimDevice` grants with an empty one, as on a fresh install. */
export async function installFreshDevice() {
  await uninstallDevice();
  installed = nodeDevice();
  return installed;
}

export async function uninstallDevice() {
  await installed?.dispose();
  installed = undefined;
}

/** Stands in for `@/platform/device`. */
export function claimDevice({ onGranted }) {
  onGranted((installed ??= nodeDevice()));
  return { takeOver() {}, release() {} };
}
