import { copyFileSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { buildSync } from 'esbuild';
import { ROOT } from './project';
import { buildWeb } from './web-build';

const MANIFEST = join(ROOT, 'package.json');
const FULL_MANIFEST = join(ROOT, 'node_modules/.cache/full-package.json');

/** The package is the web build and a server in one file, so it needs no other package. */
async function buildPackage(): Promise<void> {
  await buildWeb({ onlyIfStale: true });
  buildSync({
    entryPoints: [join(ROOT, 'tools/web/command.ts')],
    outfile: join(ROOT, 'bin/food-cost-tracker.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
  });
}

/** Expo needs the app's libraries under `dependencies`, but the tarball would install them all for nothing. */
function slimManifest(): void {
  mkdirSync(dirname(FULL_MANIFEST), { recursive: true });
  copyFileSync(MANIFEST, FULL_MANIFEST);
  const { name, version, description, license, engines, bin, files, scripts } = JSON.parse(
    readFileSync(MANIFEST, 'utf8'),
  );
  const slim = {
    name,
    version,
    description,
    license,
    engines,
    bin,
    files,
    scripts: { postpack: scripts.postpack },
  };
  writeFileSync(MANIFEST, JSON.stringify(slim, null, 2));
}

const step = process.argv[2];
if (step === 'build') void buildPackage();
else if (step === 'before') void buildPackage().then(slimManifest);
else renameSync(FULL_MANIFEST, MANIFEST);
