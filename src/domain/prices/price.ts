import type { StandardMeasure } from '../amounts/measures';
import type { Quantity } from '../amounts/quantity';
import type { DayKey } from '../days/day';
import type { Minor } from '../money/money';

/** Entries are costed at what was paid or typed. A price that was only seen is for comparing shops. */
export type PriceKind = 'typed' | 'paid' | 'seen';

/** What the shelf says. */
export interface PriceTag {
  readonly priceMinor: Minor;
  readonly pack: Quantity<StandardMeasure>;
  readonly isOffer: boolean;
}

export interface PackPrice {
  /** Null where the price was cleared. */
  readonly priceMinor: Minor | null;
  readonly pack: Quantity<StandardMeasure>;
}

/** The price that entries are costed at. */
export interface CurrentPrice extends PackPrice {
  readonly priceId: string;
}

export interface Price extends PriceTag {
  readonly id: string;
  readonly day: DayKey;
  /** An ISO instant. It orders the prices of one day. */
  readonly recordedAt: string;
  readonly productId: string;
  readonly kind: PriceKind;
  /** The shop's name. */
  readonly shop: string | null;
  /** The trip on which it was paid. */
  readonly tripId: string | null;
}
