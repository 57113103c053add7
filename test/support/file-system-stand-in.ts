import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// The part of expo-file-system that storage uses, on Node's files. As there, addresses are percent-encoded,
// a folder's ends in a slash, and reading, listing or deleting what is not there throws.

class Item {
  constructor(parent, name = '') {
    this.path = join(fileURLToPath(parent.uri), name);
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return existsSync(this.path);
  }
  delete() {
    rmSync(this.path, { recursive: true });
  }
}

export class File extends Item {
  bytes = async () => new Uint8Array(readFileSync(this.path));
  write = async (bytes) => writeFileSync(this.path, bytes);
}

export class Directory extends Item {
  get uri() {
    return `${pathToFileURL(this.path).href}/`;
  }
  list = () => readdirSync(this.path).map((name) => new File(this, name));
  create({ idempotent = false } = {}) {
    if (!(idempotent && this.exists)) mkdirSync(this.path);
  }
}

export const Paths = {};

/** Puts the app's two folders under `root`. */
export function installAt(root) {
  for (const name of ['document', 'cache']) {
    Paths[name] = new Directory({ uri: pathToFileURL(root).href }, `my ${name}s`);
    Paths[name].create();
  }
}
