import { createHash } from 'node:crypto';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, join, relative, sep } from 'node:path';
import { gzipSync } from 'node:zlib';
import { ensureReference } from '../data/prepare';
import { DIST, filesUnder, ROOT, runExpo } from './project';
import { SECURITY_POLICY } from './hosting';
import { writeServiceWorker } from './write-service-worker';

const INPUTS = [
  'index.ts',
  'src',
  'widgets',
  'public',
  'generated',
  'tools/web',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];
/** Written last, so that a build that was cut short counts as stale. */
const STAMP = join(DIST, '.inputs');

function inputsFingerprint(): string {
  const hash = createHash('sha256');
  for (const file of INPUTS.flatMap((input) => filesUnder(join(ROOT, input)))) {
    if (/\.test\.tsx?$/.test(file)) continue;
    const { size, mtimeMs } = statSync(file);
    hash.update(`${relative(ROOT, file)} ${size} ${mtimeMs}\n`);
  }
  return hash.digest('hex');
}

function completePage(): void {
  const page = join(DIST, 'index.html');
  const policy = `<meta http-equiv="Content-Security-Policy" content="${SECURITY_POLICY}" />`;
  // Without this, the app's script would be asked for only after the small one that starts SQLite has run.
  const app = filesUnder(DIST).find((file) => /^register-\w+\.js$/.test(basename(file)));
  if (app === undefined) throw new Error('The build has no script of its own for the app.');
  const preload = `<link rel="preload" as="script" href="/${relative(DIST, app).replaceAll(sep, '/')}" />`;
  writeFileSync(page, readFileSync(page, 'utf8').replace(/<!-- The build puts.*?-->/, policy + preload));
}

function writeCompressedCopies(): void {
  for (const file of filesUnder(DIST)) {
    if (/\.(js|css|wasm)$/.test(file)) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}

export async function buildWeb({ onlyIfStale }: { onlyIfStale: boolean }): Promise<void> {
  await ensureReference();
  const fingerprint = inputsFingerprint();
  if (onlyIfStale && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === fingerprint) return;
  runExpo('export', '--platform', 'web', '--output-dir', DIST);
  completePage();
  writeServiceWorker(DIST);
  writeCompressedCopies();
  writeFileSync(STAMP, fingerprint);
}
