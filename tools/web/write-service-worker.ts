import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { buildSync } from 'esbuild';
import type { PrecacheEntry } from 'workbox-precaching';
import { NAMED_BY_CONTENT } from './hosting';
import { filesUnder, ROOT } from './project';

/** The food lists are not here, since the app keeps a copy of its own. */
const KEPT_OFFLINE = /\.(html|js|css|wasm|png|svg|ttf|webmanifest)$/;

function entryFor(folder: string, file: string): PrecacheEntry {
  const url = `/${relative(folder, file).replaceAll(sep, '/')}`;
  // With no revision, a file that the page has just loaded comes from the browser's cache.
  const revision = NAMED_BY_CONTENT.test(url)
    ? null
    : createHash('sha256').update(readFileSync(file)).digest('hex');
  return { url, revision };
}

/** The worker holds the list of the build's files, so a browser sees a new worker whenever one changes. */
export function writeServiceWorker(folder: string): void {
  const outfile = join(folder, 'service-worker.js');
  const files = filesUnder(folder).filter((file) => KEPT_OFFLINE.test(file) && file !== outfile);
  buildSync({
    entryPoints: [join(ROOT, 'src/platform/offline/service-worker.web.ts')],
    outfile,
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files.map((file) => entryFor(folder, file))) },
  });
}
