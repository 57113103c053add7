import { sql } from 'kysely';
import type { DayKey } from '@/domain/days/day';
import type { Entry } from '@/domain/diary/entry';
import type { IngredientUse } from '@/domain/food/food';
import { ingredientsOf } from '@/domain/stock/uses';
import { newId } from '../db/columns';
import type { IngredientUseRow } from '../db/schema/shopping';
import type { Tx } from '../db/store';

// An entry's copy of its recipe holds the same facts, but as JSON. Every log asks whether an offer is used up,
// and needs them by product. The rows go when their entry or batch does.

type NewUse = IngredientUse & Pick<IngredientUseRow, 'entryId' | 'batchId' | 'day' | 'recordedAt'>;

async function insertUses({ db }: Tx, uses: readonly NewUse[]): Promise<void> {
  if (uses.length === 0) return;
  const rows = JSON.stringify(uses.map((use) => ({ ...use, id: newId() })));
  // The join leaves out products that have been deleted.
  await sql`
    INSERT INTO ingredientUse (id, day, recordedAt, entryId, batchId, amountMilli, productId, unit, yieldMilli)
    SELECT value ->> 'id', value ->> 'day', value ->> 'recordedAt', value ->> 'entryId', value ->> 'batchId',
      value ->> 'amountMilli', product.id, unit, yieldMilli
    FROM json_each(${rows}) CROSS JOIN product ON product.id = value ->> 'productId'`.execute(db);
}

/** A batch uses its ingredients once, when it is cooked. */
export async function recordCooking(
  tx: Tx,
  batchId: string,
  ingredients: readonly IngredientUse[],
  day: DayKey = tx.today,
): Promise<void> {
  return insertUses(
    tx,
    ingredients.map((use) => ({ ...use, batchId, entryId: null, day, recordedAt: tx.now })),
  );
}

/** A recipe that is eaten without a batch uses its share of the ingredients there and then. */
export async function recordIngredientsEaten(tx: Tx, entries: readonly Entry[]): Promise<void> {
  return insertUses(
    tx,
    entries
      .filter(({ planned }) => !planned)
      .flatMap((entry) =>
        ingredientsOf(entry).map((use) => ({
          ...use,
          entryId: entry.id,
          batchId: null,
          day: entry.day,
          recordedAt: entry.loggedAt,
        })),
      ),
  );
}
