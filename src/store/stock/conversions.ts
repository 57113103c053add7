import type { Conversions } from '@/domain/stock/as-sold';
import type { ProductRow } from '../db/schema/products';

export type ConversionColumns = Pick<ProductRow, 'unit' | 'pieceGramsMilli' | 'densityMilli'>;

export function conversionsOf({ unit, pieceGramsMilli, densityMilli }: ConversionColumns): Conversions {
  return { unit, pieceGramsMilli: pieceGramsMilli ?? undefined, densityMilli: densityMilli ?? undefined };
}
