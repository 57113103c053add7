import { dayColumns, entryColumns, productColumns } from '@/domain/csv/export-columns';
import type { OnProgress } from '@/domain/work/progress';
import { writeSheet } from '@/domain/csv/sheet';
import type { DayRange } from '@/domain/days/day';
import type { NumberMarks } from '@/domain/numbers/decimal';
import { foldText } from '@/domain/text/fold';
import type { Db } from '../db/store';
import { loadDayTotals } from '../diary/day-totals';
import { loadEntries } from '../diary/entry-queries';
import { loadCurrentPrices } from '../prices/current-prices';
import { loadProducts } from '../products/product-queries';
import { loadSettings } from '../settings/settings';
import { loadTargets } from '../settings/targets';
import { loadShopPrices } from './shop-prices';

export type ExportKind = 'entries' | 'products' | 'days';

const EVERY_DAY = { from: '0000-01-01', to: '9999-12-31' } as DayRange;

export async function exportCsv(
  db: Db,
  kind: ExportKind,
  marks: NumberMarks,
  onProgress: OnProgress,
): Promise<Uint8Array> {
  const { currency } = await loadSettings(db);
  const format = { marks, currency };
  if (kind === 'entries')
    return writeSheet(await loadEntries(db, EVERY_DAY), entryColumns(currency), format, onProgress);
  if (kind === 'days') {
    const columns = dayColumns(currency, await loadTargets(db));
    return writeSheet(await loadDayTotals(db, EVERY_DAY), columns, format, onProgress);
  }
  const current = await loadCurrentPrices(db);
  const shopOfPrice = new Map((await loadShopPrices(db)).map(({ id, shop }) => [id, shop]));
  const products = (await loadProducts(db))
    .map((product) => ({
      ...product,
      shop: shopOfPrice.get(current.get(product.id)?.priceId ?? '') ?? null,
      order: foldText(product.food.name) + product.id,
    }))
    .sort((a, b) => (a.order < b.order ? -1 : 1));
  return writeSheet(products, productColumns(currency), format, onProgress);
}
