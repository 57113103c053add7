import { readFileSync } from 'node:fs';
import { surveyNotation } from '@/domain/csv/notation';
import { readRows } from '@/domain/csv/reading';
import { readTable } from '@/domain/csv/table';
import { importReading } from '@/store/csv/import-commands';
import { loadSettings } from '@/store/settings/settings';

export const unwatched = async () => {};

export const csvSample = (name) => readFileSync(`test/samples/csv/${name}`, 'utf8');

const US_DIARY = { currency: { code: 'USD', decimals: 2, symbol: '$' }, system: 'us', today: '2027-01-06' };

/** Reads text or bytes as the preview does. A file that is refused whole gives `{ refused }`. */
export async function readCsv(file, answers = {}, diary = {}) {
  const target = { ...US_DIARY, ...diary };
  const table = await readTable(typeof file === 'string' ? new TextEncoder().encode(file) : file, unwatched);
  if (!table.ok) return { refused: table.problem };
  const notation = await surveyNotation(table.value, target.currency, unwatched);
  const { kind, unused } = table.value;
  return { kind, unused, notation, ...(await readRows(table.value, notation, answers, target, unwatched)) };
}

/** Imports text or bytes, and gives the record that undoes it, or null where nothing was new. */
export async function importCsv(store, file, answers = {}, onProgress = unwatched) {
  const { currency } = await store.read(loadSettings);
  const reading = await readCsv(file, answers, { currency });
  return store.write((tx) => importReading(tx, 'food.csv', reading, onProgress));
}
