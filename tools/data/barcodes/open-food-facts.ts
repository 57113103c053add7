import { toKcal } from '@/domain/nutrition/nutrients';
import { figureOf, type OnRow, type SourceRow } from './source-row';

export function isOpenFoodFactsHeader(start: string): boolean {
  return /(?:^|\t)code[\t\r\n]/.test(start) && /(?:^|\t)product_name[\t\r\n]/.test(start);
}

function rowOf(cell: (column: string) => string, hasCountries: boolean): SourceRow {
  const kilojoules = figureOf(cell('energy-kj_100g') || cell('energy_100g'));
  const changed = new Date(Number(cell('last_modified_t') || NaN) * 1000);
  return {
    source: 'openFoodFacts',
    code: cell('code'),
    name: cell('product_name'),
    // The brands are a list, with the one on the package first.
    brand: cell('brands').split(',', 1)[0] ?? '',
    packageText: cell('quantity'),
    servingText: cell('serving_size') || cell('serving_quantity'),
    nutrients: {
      kcal: figureOf(cell('energy-kcal_100g')) ?? (kilojoules === null ? null : toKcal(kilojoules, 'kJ')),
      protein: figureOf(cell('proteins_100g')),
      carbs: figureOf(cell('carbohydrates_100g') || cell('carbohydrates-total_100g')),
      fat: figureOf(cell('fat_100g')),
    },
    alcoholPercent: figureOf(cell('alcohol_100g')),
    scans: Number(cell('unique_scans_n')) || 0,
    day: Number.isNaN(changed.getTime()) ? null : changed.toISOString().slice(0, 10),
    countries: hasCountries ? cell('countries_tags').split(',') : null,
  };
}

/** The export has tabs and no quoting. Its columns come and go, so they are found by the header. */
export async function readOpenFoodFacts(lines: AsyncIterable<string>, onRow: OnRow): Promise<void> {
  let columns: Map<string, number> | undefined;
  let width = 0;
  let lastWasWhole = true;
  for await (const line of lines) {
    const cells = line.split('\t');
    if (!columns) {
      columns = new Map(cells.map((name, at) => [name.trim(), at]));
      width = cells.length;
      continue;
    }
    const header = columns;
    const cell = (column: string): string => cells[header.get(column) ?? width]?.trim() ?? '';
    lastWasWhole = cells.length >= width;
    onRow(cells.length === width ? rowOf(cell, header.has('countries_tags')) : null);
  }
  if (!lastWasWhole) throw new Error('it stops in the middle of a row');
}
