import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { BundledLookup } from '@/store/reference/bundled-lookup';
import { buildBarcodes } from '../../tools/data/barcodes/build-barcodes';
import { listPath } from '../../tools/data/files';
import { listsIn } from './reference-files';

/** A made-up code with a right check digit. */
export function testCode(number) {
  const body = String(400_000_000_000 + number);
  const sum = [...body].reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 3 : 1), 0);
  return body + ((10 - (sum % 10)) % 10);
}

/** Rows as an Open Food Facts export, with the columns that they use. */
export function offText(rows) {
  const columns = [...new Set(['code', 'product_name', ...rows.flatMap(Object.keys)])];
  const lines = [columns, ...rows.map((row) => columns.map((column) => row[column] ?? ''))];
  return lines.map((cells) => `${cells.join('\t')}\n`).join('');
}

export function usdaText(foods) {
  const records = foods.map(({ kcal = 100, ...food }) =>
    JSON.stringify({ foodNutrients: [{ nutrient: { id: 1008 }, amount: kcal }], ...food }),
  );
  return `{"BrandedFoods": [\n${records.join(',\n')}\n]}`;
}

/** A scratch folder in which a test builds barcode lists. */
export function listBuilder() {
  const root = mkdtempSync(join(tmpdir(), 'lists-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const folder = join(root, 'reference');
  const said = [];
  return {
    root,
    folder,
    said,
    file(name, content) {
      writeFileSync(join(root, name), content);
      return join(root, name);
    },
    build: (sources, job = {}) =>
      buildBarcodes(listPath(folder, 'barcodes'), {
        sources,
        countries: [],
        maxBytes: 5e6,
        say: (line) => said.push(line),
        ...job,
      }),
    find: (code) => new BundledLookup(listsIn(folder)).find(code),
  };
}
