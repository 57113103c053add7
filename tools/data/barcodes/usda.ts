import { figureOf, textOf, UNITED_STATES, type OnRow, type SourceRow } from './source-row';

interface BrandedFood extends Record<string, unknown> {
  readonly foodNutrients?: readonly { nutrient?: { id?: number }; amount?: number }[];
}

export const USDA_START = /^\{\s*"BrandedFoods"\s*:\s*\[/;

function rowOf(food: BrandedFood): SourceRow {
  const amountOf = (id: number): number | null =>
    figureOf(food.foodNutrients?.find(({ nutrient }) => nutrient?.id === id)?.amount);
  const [, month = '', date = '', year] =
    /^(\d\d?)\/(\d\d?)\/(\d{4})$/.exec(textOf(food.publicationDate)) ?? [];
  return {
    source: 'usda',
    code: textOf(food.gtinUpc),
    name: textOf(food.description),
    brand: textOf(food.brandName) || textOf(food.brandOwner),
    packageText: textOf(food.packageWeight),
    servingText: `${textOf(food.servingSize)} ${textOf(food.servingSizeUnit)}`,
    nutrients: { kcal: amountOf(1008), protein: amountOf(1003), carbs: amountOf(1005), fat: amountOf(1004) },
    alcoholPercent: null,
    scans: 0,
    day: year ? `${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}` : null,
    countries: [UNITED_STATES],
  };
}

function parsed(record: string): SourceRow | null {
  try {
    return rowOf(JSON.parse(record) as BrandedFood);
  } catch {
    return null;
  }
}

/** The file is one JSON array of gigabytes, but has a record a line. */
export async function readUsda(lines: AsyncIterable<string>, onRow: OnRow): Promise<void> {
  let isClosed = false;
  for await (const line of lines) {
    const text = line.replace(USDA_START, '').trim();
    isClosed = text === ']}';
    if (text !== '' && !isClosed) onRow(parsed(text.endsWith(',') ? text.slice(0, -1) : text));
  }
  if (!isClosed) throw new Error('it stops before the end of its list');
}
