import { JSONParser } from '@streamparser/json';
import { figureOf, textOf, type OnRow, type SourceRow } from './source-row';

function rowOf(value: unknown): SourceRow | null {
  if (typeof value !== 'object' || value === null) return null;
  const row = value as Record<string, unknown>;
  const unit = textOf(row.unit) || 'g';
  const sized = (size: unknown): string =>
    Number(size) > 0 ? `${Number(size).toFixed(4)} ${unit}` : textOf(size);
  return {
    source: 'own',
    code: textOf(row.barcode),
    name: textOf(row.name),
    brand: textOf(row.brand),
    packageText: sized(row.packageSize),
    servingText: sized(row.servingSize),
    nutrients: {
      kcal: figureOf(row.kcalPer100),
      protein: figureOf(row.proteinPer100),
      carbs: figureOf(row.carbsPer100),
      fat: figureOf(row.fatPer100),
    },
    alcoholPercent: null,
    scans: 0,
    day: null,
    countries: null,
  };
}

/** Reads one array of rows, or rows that simply follow one another. */
export async function readJsonRows(
  text: AsyncIterable<string>,
  isArray: boolean,
  onRow: OnRow,
): Promise<void> {
  const parser = new JSONParser({ paths: [isArray ? '$.*' : '$'], keepStack: false, separator: '' });
  parser.onValue = ({ value }) => onRow(rowOf(value));
  for await (const chunk of text) parser.write(chunk);
  parser.end();
}
