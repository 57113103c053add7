import { readFileSync, statSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { BundledLookup } from '@/store/reference/bundled-lookup';
import { openList } from '@test/support/reference-files';
import { barcodeListInfo } from './build-reference';
import { listPath, REFERENCE_FOLDER } from './files';

const EXPORT = 'off-2019.tsv.gz';
const folder = process.env.FOOD_DATA_DIR;
const builtFrom = barcodeListInfo(REFERENCE_FOLDER)?.sources.flatMap(({ files }) => files);

// Building takes half a minute, so this checks the list that `npm run data` has made of the export.
test.runIf(folder && builtFrom?.join() === EXPORT)(
  "at least 600,000 of the 2019 export's barcodes resolve, within 45 MB",
  async () => {
    const STEP = 100;
    const lines = gunzipSync(readFileSync(`${folder}/barcodes/${EXPORT}`))
      .toString()
      .split('\n');
    const lookup = new BundledLookup(openList);
    let found = 0;
    for (let at = 1; at < lines.length; at += STEP) if (await lookup.find(lines[at].split('\t')[0])) found++;
    expect(found * STEP).toBeGreaterThan(600_000);
    expect(await lookup.find('041570054161')).toMatchObject({ name: 'Almondmilk', energyIsEstimate: true });

    const bytes = (list) => statSync(listPath(REFERENCE_FOLDER, list)).size;
    expect(bytes('generic') + bytes('barcodes')).toBeLessThanOrEqual(45e6);
  },
);
