import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listPath, REFERENCE_FOLDER } from '../data/files';
import { ensureReference } from '../data/prepare';
import { runExpo } from '../web/project';

const PLATFORMS = ['ios', 'android'] as const;

interface ExportMetadata {
  readonly fileMetadata: Record<(typeof PLATFORMS)[number], { assets: { path: string; ext: string }[] }>;
}

function checkAssets(folder: string): void {
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8')) as ExportMetadata;
  for (const platform of PLATFORMS) {
    const { assets } = fileMetadata[platform];
    if (assets.some(({ ext }) => ext === 'wasm'))
      throw new Error(`Code for browsers reached the ${platform} app.`);
    for (const list of ['generic', 'barcodes'] as const) {
      const bytes = readFileSync(listPath(REFERENCE_FOLDER, list));
      const isShipped = assets.some(
        ({ path, ext }) => ext === 'db' && readFileSync(join(folder, path)).equals(bytes),
      );
      if (!isShipped) throw new Error(`The ${list} list is not among the ${platform} app's resources.`);
    }
    console.log(`${platform}: bundled, with both food lists among its resources.`);
  }
}

/** Bundles the app as a phone's build does, which catches imports that only a browser accepts. */
async function exportBundles(): Promise<void> {
  await ensureReference();
  const folder = mkdtempSync(join(tmpdir(), 'food-cost-bundles-'));
  // The Hermes compiler for Linux is built for x64 alone.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  try {
    runExpo(
      'export',
      ...PLATFORMS.flatMap((name) => ['--platform', name]),
      '--output-dir',
      folder,
      ...bytecode,
    );
    checkAssets(folder);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

void exportBundles();
