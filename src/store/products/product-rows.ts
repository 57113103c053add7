import type { Selectable } from 'kysely';
import type { NamedPortion } from '@/domain/food/food';
import type { Product, ProductDetails } from '@/domain/food/product';
import { perNutrient } from '@/domain/nutrition/nutrients';
import { flag } from '../db/columns';
import type { ProductRow } from '../db/schema/products';
import type { PackPrice } from '@/domain/prices/price';

export function productColumns({
  food,
  ...details
}: ProductDetails): Omit<ProductRow, 'id' | 'itemPartConfirmed' | 'lastUsedAt' | 'createdAt' | 'updatedAt'> {
  return {
    name: food.name,
    brand: details.brand,
    barcode: details.barcode,
    photoFile: details.photoFile,
    unit: food.unit,
    packCount: food.pack?.count ?? null,
    packMeasure: food.pack?.measure ?? null,
    servingCount: food.serving.count,
    servingMeasure: food.serving.measure,
    ...food.nutrients,
    portions: food.portions?.length ? JSON.stringify(food.portions) : null,
    pieceGramsMilli: food.pieceGramsMilli ?? null,
    densityMilli: food.densityMilli ?? null,
    yieldMilli: food.yieldMilli ?? null,
    soldLoose: flag(details.soldLoose),
    isRegular: flag(details.isRegular),
    labelBasis: details.labelBasis,
    labelEnergy: details.labelEnergy,
    energyIsEstimate: flag(details.energyIsEstimate),
    source: details.source,
    builtInId: details.builtInId,
  };
}

/** A price brings its own package size, since packs shrink. */
export function productOfRow(row: Selectable<ProductRow>, price: PackPrice | undefined): Product {
  const ownPack = row.packCount && row.packMeasure && { count: row.packCount, measure: row.packMeasure };
  const priced = price !== undefined && price.priceMinor !== null;
  return {
    id: row.id,
    food: {
      name: row.name,
      unit: row.unit,
      pack: priced ? price.pack : ownPack,
      priceMinor: priced ? price.priceMinor : null,
      serving: { count: row.servingCount, measure: row.servingMeasure },
      nutrients: perNutrient((nutrient) => row[nutrient]),
      portions: row.portions === null ? undefined : (JSON.parse(row.portions) as NamedPortion[]),
      pieceGramsMilli: row.pieceGramsMilli ?? undefined,
      densityMilli: row.densityMilli ?? undefined,
      yieldMilli: row.yieldMilli ?? undefined,
    },
    brand: row.brand,
    barcode: row.barcode,
    photoFile: row.photoFile,
    soldLoose: row.soldLoose === 1,
    isRegular: row.isRegular === 1,
    labelBasis: row.labelBasis,
    labelEnergy: row.labelEnergy,
    energyIsEstimate: row.energyIsEstimate === 1,
    source: row.source,
    builtInId: row.builtInId,
    lastUsedAt: row.lastUsedAt,
  };
}
