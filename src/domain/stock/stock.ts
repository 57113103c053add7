import { milli, type Milli } from '../amounts/quantity';
import type { DayKey } from '../days/day';
import { CRUMB_MILLI } from './as-sold';

/** When something happened. */
export interface Moment {
  readonly day: DayKey;
  /** An ISO instant. It orders what happened on one day. */
  readonly recordedAt: string;
  readonly id: string;
}

export function byMoment(a: Moment, b: Moment): number {
  if (a.day !== b.day) return a.day < b.day ? -1 : 1;
  if (a.recordedAt !== b.recordedAt) return a.recordedAt < b.recordedAt ? -1 : 1;
  return a.id < b.id ? -1 : Number(a.id > b.id);
}

/** Something that changed how much of one product is at home. "left" says how much there is, whatever came before. */
export interface StockEvent extends Moment {
  readonly kind: 'bought' | 'used' | 'thrownAway' | 'left';
  /** As sold, in the product's unit. */
  readonly amountMilli: Milli;
}

function levelAfter(level: number, { kind, amountMilli }: StockEvent): number {
  if (kind === 'left') return amountMilli;
  if (kind === 'bought') return level + amountMilli;
  return level - amountMilli > CRUMB_MILLI ? level - amountMilli : 0;
}

/** Stock stops at zero after each event, so a meal from before a purchase does not eat it. */
export function stockAfter(events: readonly StockEvent[]): Milli {
  return milli([...events].sort(byMoment).reduce(levelAfter, 0));
}
