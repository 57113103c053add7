import { rmSync, statSync } from 'node:fs';
import type Database from 'better-sqlite3';
import { localDayOf } from '@/domain/days/day';
import type { BarcodeListInfo, BarcodeSource, SourceInfo } from '@/domain/reference/list-info';
import { TIER_STEP } from '@/store/reference/tables';
import { startList, type ListDraft } from '../list-database';

/** Raise it when the tables change, so that an older list is not read as this one. */
export const BARCODE_LIST_VERSION = 1;

/** USDA has no scan counts, so without a share of its own it would lose every place. */
const USDA_SHARE = 1 / 3;
// No product takes less, so the first try never leaves room unused.
const MIN_BYTES_PER_PRODUCT = 55;
const MIN_USES_FOR_CORRECTION = 3;
const INDEX_BATCH = 50_000;

// The remainder spreads the cut over all countries, where the code itself would cut off the last ones.
const BEST_FIRST = `source = 'own' DESC, scans DESC, known DESC, day DESC, gtin % 997`;

// From 0 to 39: much scanned before seldom scanned before no energy, then shorter names, then a known brand.
const TIER = `
  8 * CASE WHEN kcalDeci IS NULL THEN 4 WHEN scans >= 100 THEN 0 WHEN scans >= 10 THEN 1 WHEN scans >= 2 THEN 2 ELSE 3 END
  + 2 * (max(1, min(words, 4)) - 1) + (brand IS NULL)`;

export interface WrittenList {
  readonly info: BarcodeListInfo;
  readonly candidates: number;
  /** More than the products, since some codes have two readings. */
  readonly barcodes: number;
  readonly bytes: number;
}

function choose(db: Database.Database, products: number): void {
  db.exec(`
    CREATE TEMP TABLE chosenCode (gtin INTEGER PRIMARY KEY);
    INSERT INTO chosenCode SELECT gtin FROM candidate WHERE source = 'usda'
      ORDER BY ${BEST_FIRST} LIMIT ${Math.floor(products * USDA_SHARE)};
    INSERT INTO chosenCode SELECT gtin FROM candidate WHERE gtin NOT IN chosenCode
      ORDER BY ${BEST_FIRST} LIMIT ${products} - (SELECT count(*) FROM chosenCode);
    CREATE TEMP VIEW chosen AS SELECT * FROM chosenCode JOIN candidate USING (gtin);
  `);
}

function copyProducts(db: Database.Database): void {
  const own = 'name, brand, kcalDeci, proteinCenti, carbsCenti, fatCenti';
  const shared = ['unit', 'servingCenti', 'packMilli', 'packMeasure', 'energyIsEstimate'];
  const rows = `${own}, label.id FROM chosen CROSS JOIN label ON ${shared.map((name) => `label.${name} IS chosen.${name}`).join(' AND ')}`;
  // Many products share their sizes, and storing those once makes room for a twentieth more products.
  // A code's second reading gives way to a product whose own code it is, and stays out of the search.
  db.exec(`
    CREATE TABLE label (
      id INTEGER PRIMARY KEY, unit TEXT, servingCenti INTEGER, packMilli INTEGER, packMeasure TEXT, energyIsEstimate INTEGER
    ) STRICT;
    CREATE TABLE product (
      gtin INTEGER PRIMARY KEY, name TEXT NOT NULL, brand TEXT,
      kcalDeci INTEGER, proteinCenti INTEGER, carbsCenti INTEGER, fatCenti INTEGER, labelId INTEGER NOT NULL
    ) STRICT;
    CREATE VIEW reference_product AS
      SELECT gtin, ${own}, ${shared.join()} FROM product CROSS JOIN label ON label.id = labelId;
    INSERT INTO label SELECT NULL, ${shared.join()} FROM chosen GROUP BY ${shared.join()} ORDER BY count(*) DESC;
    CREATE INDEX labelByValues ON label (${shared.join()});
    INSERT INTO product SELECT gtin, ${rows};
    INSERT OR IGNORE INTO product SELECT twinGtin, ${rows} WHERE twinGtin NOT NULL;
    DROP INDEX labelByValues;
  `);
}

/** The index is built far faster from rows that come in its own order. */
function indexNames({ db, index }: ListDraft): void {
  db.exec(`
    CREATE TEMP TABLE entry (id INTEGER PRIMARY KEY, text TEXT);
    INSERT INTO entry SELECT CAST(${TIER} AS INTEGER) * ${TIER_STEP} + gtin / 10, name || ' ' || coalesce(brand, '')
      FROM chosen ORDER BY 1;
  `);
  const batchAfter = db.prepare<[number], { id: number; text: string }>(
    `SELECT * FROM entry WHERE id > ? ORDER BY id LIMIT ${INDEX_BATCH}`,
  );
  for (
    let batch = batchAfter.all(-1);
    batch.length > 0;
    batch = batchAfter.all(batch.at(-1)?.id ?? Infinity)
  ) {
    for (const { id, text } of batch) index(id, text);
  }
}

function writeProducts(
  path: string,
  stagingPath: string,
  products: number,
  files: FilesBySource,
): WrittenList {
  rmSync(path, { force: true });
  const draft = startList(path, BARCODE_LIST_VERSION);
  const { db, finish } = draft;
  db.prepare('ATTACH ? AS staging').run(stagingPath);
  choose(db, products);
  copyProducts(db);
  indexNames(draft);

  const sources = db
    .prepare<[], Omit<SourceInfo, 'files'>>(
      'SELECT source, count(*) AS products, max(day) AS newestDay FROM chosen GROUP BY source',
    )
    .all()
    .map((source) => ({ ...source, files: [...(files.get(source.source) ?? [])] }));
  const count = (table: string): number =>
    db.prepare(`SELECT count(*) FROM ${table}`).pluck().get() as number;
  const [candidates, barcodes] = [count('candidate'), count('product')];
  const info = { builtDay: localDayOf(new Date()), sources };
  finish(info, MIN_USES_FOR_CORRECTION);
  return { info, candidates, barcodes, bytes: statSync(path).size };
}

type FilesBySource = ReadonlyMap<BarcodeSource, ReadonlySet<string>>;

export function productsIn({ sources }: BarcodeListInfo): number {
  return sources.reduce((sum, { products }) => sum + products, 0);
}

/** Writes as many of the best products as fit. Only writing shows their size, so it may take a few tries. */
export function writeList(
  path: string,
  stagingPath: string,
  maxBytes: number,
  files: FilesBySource,
): WrittenList {
  let products = Math.floor(maxBytes / MIN_BYTES_PER_PRODUCT);
  for (;;) {
    const list = writeProducts(path, stagingPath, products, files);
    if (list.bytes <= maxBytes || products === 0) return list;
    products = Math.floor(productsIn(list.info) * (maxBytes / list.bytes) * 0.99);
  }
}
