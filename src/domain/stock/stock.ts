import { milli, type Milli } from '../amounts/quantity';
import { CRUMB_MILLI } from './as-sold';

/** Something that changed how much of one product is at home. "left" says how much there is, whatever came before. */
export interface StockEvent {
  readonly kind: 'bought' | 'used' | 'thrownAway' | 'left';
  /** As sold, in the product's unit. */
  readonly amountMilli: Milli;
}

function levelAfter(level: number, { kind, amountMilli }: StockEvent): number {
  if (kind === 'left') return amountMilli;
  if (kind === 'bought') return level + amountMilli;
  return level - amountMilli > CRUMB_MILLI ? level - amountMilli : 0;
}

/** Takes events in the order they happened. Stock stops at zero after each, so a meal from before a purchase does not eat it. */
export function stockAfter(events: readonly StockEvent[], openingMilli: Milli): Milli {
  return milli(events.reduce<number>(levelAfter, openingMilli));
}
