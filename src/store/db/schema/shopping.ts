import type { Count } from '@/domain/amounts/count';
import type { StandardMeasure } from '@/domain/amounts/measures';
import type { DayKey } from '@/domain/days/day';
import type { Minor } from '@/domain/money/money';

export interface PriceRow {
  id: string;
  productId: string;
  day: DayKey;
  kind: 'typed' | 'paid' | 'seen';
  /** Null where the price was cleared in the product's form. */
  priceMinor: Minor | null;
  packCount: Count;
  packMeasure: StandardMeasure;
}

export interface ShoppingTables {
  price: PriceRow;
}

export const SHOPPING_SCHEMA = [
  `CREATE TABLE price (
    id TEXT PRIMARY KEY,
    productId TEXT NOT NULL REFERENCES product ON DELETE CASCADE,
    day TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('typed', 'paid', 'seen')),
    priceMinor INTEGER CHECK (priceMinor >= 0),
    packCount TEXT NOT NULL,
    packMeasure TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX priceByProduct ON price (productId, day, id)`,
];
