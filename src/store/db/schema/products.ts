import type { Generated } from 'kysely';
import type { Count } from '@/domain/amounts/count';
import type { StandardMeasure, Unit } from '@/domain/amounts/measures';
import type { Milli } from '@/domain/amounts/quantity';
import type { Gtin } from '@/domain/barcodes/gtin';
import type { Food } from '@/domain/food/food';
import type { ProductDetails } from '@/domain/food/product';
import type { EnergyUnit, Nutrients } from '@/domain/nutrition/nutrients';
import type { Flag } from '../columns';

/** Its prices are rows of `price`. */
export interface ProductRow extends Nutrients {
  id: string;
  name: string;
  brand: string | null;
  barcode: Gtin | null;
  /** The user has agreed that other weighed-goods labels with this barcode's item part are this product. */
  itemPartConfirmed: Generated<Flag>;
  photoFile: string | null;
  unit: Unit;
  packCount: Count | null;
  packMeasure: StandardMeasure | null;
  servingCount: Count;
  servingMeasure: Food['serving']['measure'];
  /** NamedPortion[] as JSON. */
  portions: string | null;
  pieceGramsMilli: Milli | null;
  densityMilli: Milli | null;
  yieldMilli: Milli | null;
  soldLoose: Flag;
  isRegular: Flag;
  labelBasis: ProductDetails['labelBasis'];
  labelEnergy: EnergyUnit;
  energyIsEstimate: Flag;
  source: ProductDetails['source'];
  builtInId: string | null;
  lastUsedAt: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface ProductTables {
  product: ProductRow;
}

export const PRODUCT_SCHEMA = [
  `CREATE TABLE product (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    brand TEXT,
    barcode TEXT UNIQUE CHECK (length(barcode) = 14 AND barcode NOT GLOB '*[^0-9]*'),
    itemPartConfirmed INTEGER NOT NULL DEFAULT 0 CHECK (itemPartConfirmed IN (0, 1)),
    photoFile TEXT,
    unit TEXT NOT NULL CHECK (unit IN ('g', 'ml', 'pc')),
    packCount TEXT,
    packMeasure TEXT,
    servingCount TEXT NOT NULL,
    servingMeasure TEXT NOT NULL,
    kcal REAL,
    protein REAL,
    carbs REAL,
    fat REAL,
    portions TEXT,
    pieceGramsMilli INTEGER CHECK (pieceGramsMilli > 0),
    densityMilli INTEGER CHECK (densityMilli > 0),
    yieldMilli INTEGER CHECK (yieldMilli > 0),
    soldLoose INTEGER NOT NULL CHECK (soldLoose IN (0, 1)),
    isRegular INTEGER NOT NULL CHECK (isRegular IN (0, 1)),
    labelBasis TEXT NOT NULL CHECK (labelBasis IN ('per100', 'serving')),
    labelEnergy TEXT NOT NULL CHECK (labelEnergy IN ('kcal', 'kJ')),
    energyIsEstimate INTEGER NOT NULL CHECK (energyIsEstimate IN (0, 1)),
    source TEXT NOT NULL CHECK (source IN ('manual', 'lookup')),
    builtInId TEXT UNIQUE,
    lastUsedAt TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
];
