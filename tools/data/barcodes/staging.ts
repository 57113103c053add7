import Database from 'better-sqlite3';
import { wordsOf } from '@/domain/search/words';
import type { CleanProduct } from './clean-row';
import type { SourceRow } from './source-row';

const PRODUCT_COLUMNS: readonly (keyof CleanProduct)[] = [
  'gtin',
  'name',
  'brand',
  'unit',
  'servingCenti',
  'packMilli',
  'packMeasure',
  'kcalDeci',
  'proteinCenti',
  'carbsCenti',
  'fatCenti',
  'energyIsEstimate',
];

const COLUMNS = [...PRODUCT_COLUMNS, 'twinGtin', 'source', 'trust', 'day', 'known', 'words'];
const TRUST = { openFoodFacts: 0, usda: 1, own: 2 };

/** How much typing the row saves. Energy counts for more than all the rest. */
function knownOf({ kcalDeci, brand, servingCenti, packMilli }: CleanProduct): number {
  return (
    (kcalDeci === null ? 0 : 4) + [brand, servingCenti, packMilli].filter((value) => value !== null).length
  );
}

/** Every clean row, on disk, with one row a code. Millions of them would not fit in memory. */
interface Staging {
  add(product: CleanProduct, from: SourceRow): void;
  close(): void;
}

export function startStaging(path: string): Staging {
  const db = new Database(path);
  db.exec(`
    PRAGMA synchronous = OFF;
    CREATE TABLE candidate (gtin INTEGER PRIMARY KEY, ${COLUMNS.slice(1).join(', ')}, scans);
    BEGIN;
  `);
  // Of two rows for a code, the more trusted source wins and then the newer row. Either way it keeps the
  // code's scans, so that a USDA row is as well known as the row that it replaced.
  const wins = `(excluded.trust, coalesce(excluded.day, ''), excluded.known) >= (trust, coalesce(day, ''), known)`;
  const upsert = db.prepare(`
    INSERT INTO candidate VALUES (${COLUMNS.map((column) => `@${column}`).join(', ')}, @scans)
    ON CONFLICT DO UPDATE SET scans = max(scans, excluded.scans),
      ${COLUMNS.slice(1)
        .map((column) => `${column} = iif(${wins}, excluded.${column}, ${column})`)
        .join(', ')}
  `);
  return {
    add(product, { source, day, scans }) {
      const words = wordsOf(product.name).length;
      upsert.run({ ...product, source, day, scans, words, trust: TRUST[source], known: knownOf(product) });
    },
    close() {
      db.exec('COMMIT');
      db.close();
    },
  };
}
