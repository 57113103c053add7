import type { Milli } from '@/domain/amounts/quantity';
import type { DayKey } from '@/domain/days/day';

export interface StockLevelTables {
  /**
   * What a product's events add up to by the end of a day, so that only the later ones are replayed.
   * Any row may be deleted, which costs only time. A migration that changes how stock is counted deletes them all.
   */
  stockLevel: { productId: string; day: DayKey; amountMilli: Milli };
}

const ROWS_OF = { INSERT: ['NEW'], DELETE: ['OLD'], UPDATE: ['OLD', 'NEW'] };

/** A change to an event drops the level that counted it. As triggers, these hold for every command and cascade. */
function dropLevelsOn(table: string, dayOf = (row: string): string => `${row}.day`): string[] {
  const drop = (row: string): string =>
    `DELETE FROM stockLevel WHERE productId = ${row}.productId AND day >= ${dayOf(row)};`;
  return Object.entries(ROWS_OF).map(
    ([change, rows]) =>
      `CREATE TRIGGER stockLevel_${table}_${change} AFTER ${change} ON ${table} BEGIN ${rows.map(drop).join(' ')} END`,
  );
}

export const STOCK_LEVEL_SCHEMA = [
  `CREATE TABLE stockLevel (
    productId TEXT PRIMARY KEY REFERENCES product ON DELETE CASCADE,
    day TEXT NOT NULL,
    amountMilli INTEGER NOT NULL CHECK (amountMilli >= 0)
  ) STRICT`,
  ...dropLevelsOn('entry'),
  ...dropLevelsOn('ingredientUse'),
  ...dropLevelsOn('stockCorrection'),
  // When a trip is deleted, it has gone before its purchases do.
  ...dropLevelsOn('purchase', (row) => `coalesce((SELECT day FROM trip WHERE id = ${row}.tripId), '')`),
  `CREATE TRIGGER stockLevel_trip_UPDATE AFTER UPDATE OF day, recordedAt ON trip BEGIN
    DELETE FROM stockLevel WHERE productId IN (SELECT productId FROM purchase WHERE tripId = NEW.id);
  END`,
  `CREATE TRIGGER stockLevel_product_UPDATE AFTER UPDATE OF unit, pieceGramsMilli, densityMilli ON product BEGIN
    DELETE FROM stockLevel WHERE productId = NEW.id;
  END`,
];
