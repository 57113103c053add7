import type { StandardMeasure } from '../amounts/measures';
import type { Quantity } from '../amounts/quantity';
import type { Minor } from '../money/money';
import type { Moment } from '../stock/stock';

/** Entries are costed at what was paid or typed. A price that was only seen is for comparing shops. */
export type PriceKind = 'typed' | 'paid' | 'seen';

/** What the shelf says. */
export interface PriceTag {
  readonly priceMinor: Minor;
  readonly pack: Quantity<StandardMeasure>;
  readonly isOffer: boolean;
}

export interface Price extends PriceTag, Moment {
  readonly productId: string;
  readonly kind: PriceKind;
  /** The shop's name. */
  readonly shop: string | null;
  /** The trip on which it was paid. */
  readonly tripId: string | null;
}
