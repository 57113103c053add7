import { statSync } from 'node:fs';
import type { BarcodeListInfo, GenericListInfo } from '@/domain/reference/list-info';
import { buildBarcodes, type BarcodeJob, type BarcodeReport } from './barcodes/build-barcodes';
import { UNITED_STATES } from './barcodes/source-row';
import { BARCODE_LIST_VERSION } from './barcodes/write-list';
import { listPath } from './files';
import { buildGeneric, genericListVersion } from './generic/build-generic';
import { infoOfList } from './list-database';

/** For both lists together. */
const MAX_BYTES = 45_000_000;
// The generic list is rebuilt by itself whenever the everyday foods change, so it needs room to grow.
const SPARE_BYTES = 200_000;

const OPEN_FOOD_FACTS = 'https://static.openfoodfacts.org/data/en.openfoodfacts.org.products.csv.gz';
// The date changes with each release.
const USDA = 'https://fdc.nal.usda.gov/fdc-datasets/FoodData_Central_branded_food_json_2026-04-30.zip';

/** USDA's file comes first: it is the smaller one, and its address is the likelier to be out of date. */
export function publishersFiles(countries: readonly string[]): string[] {
  return countries.length === 0 || countries.includes(UNITED_STATES)
    ? [USDA, OPEN_FOOD_FACTS]
    : [OPEN_FOOD_FACTS];
}

export function barcodeListInfo(folder: string): BarcodeListInfo | null {
  return infoOfList(listPath(folder, 'barcodes'), BARCODE_LIST_VERSION);
}

/** Builds the generic list if it is missing or stale. */
export async function ensureGenericList(folder: string): Promise<GenericListInfo> {
  const path = listPath(folder, 'generic');
  return infoOfList<GenericListInfo>(path, genericListVersion()) ?? buildGeneric(path);
}

const number = (value: number): string => value.toLocaleString('en-US');
const SOURCE_NAMES = { openFoodFacts: 'Open Food Facts', usda: 'USDA', own: 'JSON rows' };

function reportLines({ rowsRead, dropped, info, barcodes }: BarcodeReport): string[] {
  const line = (rows: number, what: string): string => `${number(rows).padStart(12)}  ${what}`;
  return [
    line(rowsRead, 'rows read'),
    ...[...dropped].sort((a, b) => b[1] - a[1]).map(([reason, rows]) => line(rows, `dropped: ${reason}`)),
    ...info.sources.map(({ source, products }) => line(products, `kept from ${SOURCE_NAMES[source]}`)),
    line(barcodes, 'barcodes, with both readings of the short ones'),
  ];
}

/** Builds both lists, and says what was kept and dropped. */
export async function buildReference(folder: string, job: Omit<BarcodeJob, 'maxBytes'>): Promise<void> {
  const { foods, everydayFoods } = await ensureGenericList(folder);
  job.say(`${number(foods)} generic foods, ${number(everydayFoods)} of them everyday ones.`);
  const genericBytes = statSync(listPath(folder, 'generic')).size;
  const maxBytes = MAX_BYTES - genericBytes - SPARE_BYTES;
  const report = await buildBarcodes(listPath(folder, 'barcodes'), { ...job, maxBytes });
  reportLines(report).forEach((line) => job.say(line));
  job.say(`Wrote ${((genericBytes + report.bytes) / 1e6).toFixed(1)} MB to ${folder}`);
}
