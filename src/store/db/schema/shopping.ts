import type { Count } from '@/domain/amounts/count';
import type { StandardMeasure, Unit } from '@/domain/amounts/measures';
import type { Milli } from '@/domain/amounts/quantity';
import type { DayKey } from '@/domain/days/day';
import type { Minor } from '@/domain/money/money';
import type { PriceKind } from '@/domain/prices/price';
import type { BoughtMeasure } from '@/domain/shopping/purchase';
import type { Flag } from '../columns';

/** Events are ordered by their day, then by the instant they were recorded, then by id. */
interface EventColumns {
  id: string;
  day: DayKey;
  recordedAt: string;
}

export interface PriceRow extends EventColumns {
  productId: string;
  kind: PriceKind;
  /** Null where the price was cleared in the product's form. */
  priceMinor: Minor | null;
  packCount: Count;
  packMeasure: StandardMeasure;
  shopId: string | null;
  isOffer: Flag;
  purchaseId: string | null;
}

export interface TripRow extends EventColumns {
  shopId: string | null;
  /** The receipt's total. Where there is one, it is the money paid, whatever the purchases add up to. */
  receiptMinor: Minor | null;
}

export interface PackPriceColumns {
  packCount: Count | null;
  packMeasure: StandardMeasure | null;
  priceMinor: Minor | null;
  isOffer: Flag;
}

export interface PurchaseRow extends PackPriceColumns {
  id: string;
  tripId: string;
  productId: string | null;
  name: string;
  count: Count;
  measure: BoughtMeasure;
  paidMinor: Minor | null;
}

/** What a person did to the list. What the plan needs is derived, and has no row until it is touched. */
export interface ListItemRow extends PackPriceColumns {
  id: string;
  productId: string | null;
  /** For an item that is only text. */
  name: string | null;
  /** Packages added by hand, on top of what the plan needs. */
  extraPacks: number;
  count: Count | null;
  measure: BoughtMeasure | null;
  /** Otherwise a tick fixed the quantity, and taking the tick back frees it. */
  quantityIsTyped: Flag;
  ticked: Flag;
}

export interface StockCorrectionRow extends EventColumns {
  /** Null once the product is deleted, so that money thrown away stays counted. */
  productId: string | null;
  kind: 'left' | 'thrownAway';
  /** As sold. "Used up" is 0 left. */
  count: Count;
  measure: StandardMeasure;
  /** What the food thrown away had cost. */
  costMinor: Minor | null;
}

/** What a cooked batch, or a recipe eaten without one, took of a product. */
export interface IngredientUseRow extends EventColumns {
  productId: string;
  entryId: string | null;
  batchId: string | null;
  amountMilli: Milli;
  /** The product's unit and yield at the time. */
  unit: Unit;
  yieldMilli: Milli | null;
}

export interface ShoppingTables {
  shop: { id: string; name: string; foldedName: string };
  trip: TripRow;
  purchase: PurchaseRow;
  price: PriceRow;
  shoppingList: { id: 1; shopId: string | null; daysAhead: number };
  listItem: ListItemRow;
  stockCorrection: StockCorrectionRow;
  ingredientUse: IngredientUseRow;
}

const EVENT_COLUMNS = `
    id TEXT PRIMARY KEY,
    day TEXT NOT NULL,
    recordedAt TEXT NOT NULL`;

const PACK_PRICE_COLUMNS = `
    packCount TEXT,
    packMeasure TEXT,
    priceMinor INTEGER CHECK (priceMinor >= 0),
    isOffer INTEGER NOT NULL CHECK (isOffer IN (0, 1))`;

export const SHOPPING_SCHEMA = [
  `CREATE TABLE shop (id TEXT PRIMARY KEY, name TEXT NOT NULL, foldedName TEXT NOT NULL UNIQUE) STRICT`,
  `CREATE TABLE trip (${EVENT_COLUMNS},
    shopId TEXT REFERENCES shop ON DELETE SET NULL,
    receiptMinor INTEGER CHECK (receiptMinor >= 0)
  ) STRICT`,
  `CREATE INDEX tripByDay ON trip (day)`,
  `CREATE TABLE purchase (
    id TEXT PRIMARY KEY,
    tripId TEXT NOT NULL REFERENCES trip ON DELETE CASCADE,
    productId TEXT REFERENCES product ON DELETE SET NULL,
    name TEXT NOT NULL,
    count TEXT NOT NULL,
    measure TEXT NOT NULL,
    paidMinor INTEGER CHECK (paidMinor >= 0),${PACK_PRICE_COLUMNS}
  ) STRICT`,
  `CREATE INDEX purchaseByTrip ON purchase (tripId, paidMinor)`,
  `CREATE INDEX purchaseByProduct ON purchase (productId, tripId, id, count, measure, packCount, packMeasure)`,
  `CREATE TABLE price (${EVENT_COLUMNS},
    productId TEXT NOT NULL REFERENCES product ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('typed', 'paid', 'seen')),
    priceMinor INTEGER CHECK (priceMinor >= 0),
    packCount TEXT NOT NULL,
    packMeasure TEXT NOT NULL,
    shopId TEXT REFERENCES shop ON DELETE SET NULL,
    isOffer INTEGER NOT NULL CHECK (isOffer IN (0, 1)),
    purchaseId TEXT UNIQUE REFERENCES purchase ON DELETE CASCADE
  ) STRICT`,
  `CREATE INDEX priceByProduct ON price (productId, day, recordedAt, id, kind, isOffer)`,
  `CREATE INDEX priceByShop ON price (shopId, productId, isOffer, day, recordedAt, id) WHERE shopId IS NOT NULL`,
  `CREATE TABLE shoppingList (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    shopId TEXT REFERENCES shop ON DELETE SET NULL,
    daysAhead INTEGER NOT NULL CHECK (daysAhead >= 0)
  ) STRICT`,
  `CREATE TABLE listItem (
    id TEXT PRIMARY KEY,
    productId TEXT UNIQUE REFERENCES product ON DELETE CASCADE,
    name TEXT,
    extraPacks INTEGER NOT NULL CHECK (extraPacks >= 0),
    count TEXT,
    measure TEXT,
    quantityIsTyped INTEGER NOT NULL CHECK (quantityIsTyped IN (0, 1)),
    ticked INTEGER NOT NULL CHECK (ticked IN (0, 1)),${PACK_PRICE_COLUMNS}
  ) STRICT`,
  `CREATE TABLE stockCorrection (${EVENT_COLUMNS},
    productId TEXT REFERENCES product ON DELETE SET NULL,
    kind TEXT NOT NULL CHECK (kind IN ('left', 'thrownAway')),
    count TEXT NOT NULL,
    measure TEXT NOT NULL,
    costMinor INTEGER CHECK (costMinor >= 0)
  ) STRICT`,
  `CREATE INDEX stockCorrectionByProduct ON stockCorrection (productId, day, recordedAt, id)`,
  `CREATE TABLE ingredientUse (${EVENT_COLUMNS},
    productId TEXT NOT NULL REFERENCES product ON DELETE CASCADE,
    entryId TEXT REFERENCES entry ON DELETE CASCADE,
    batchId TEXT REFERENCES batch ON DELETE CASCADE,
    amountMilli INTEGER NOT NULL,
    unit TEXT NOT NULL CHECK (unit IN ('g', 'ml', 'pc')),
    yieldMilli INTEGER CHECK (yieldMilli > 0)
  ) STRICT`,
  `CREATE INDEX ingredientUseByProduct ON ingredientUse (productId, day, recordedAt, id, amountMilli, unit, yieldMilli)`,
  `CREATE INDEX ingredientUseByEntry ON ingredientUse (entryId) WHERE entryId IS NOT NULL`,
  `CREATE INDEX ingredientUseByBatch ON ingredientUse (batchId) WHERE batchId IS NOT NULL`,
];
