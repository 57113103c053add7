import type { Milli } from '../amounts/quantity';
import { CRUMB_MILLI } from '../stock/as-sold';
import type { StockEvent } from '../stock/stock';

export interface Offer {
  /** How much was bought at it, as sold. An offer that was only typed stands for one package. */
  readonly boughtMilli: Milli;
}

/**
 * The newest offer of which something is left. What is used comes out of the newest offer first, so exactly
 * as much food is costed at an offer as was bought at it, whatever else was at home. The history is oldest first.
 */
export function offerInForce<Kind extends Offer>(history: readonly (Kind | StockEvent)[]): Kind | null {
  const lots: { offer: Kind; leftMilli: number }[] = [];
  const take = (amountMilli: number): void => {
    const lot = lots.at(-1);
    if (!lot || amountMilli <= 0) return;
    lot.leftMilli -= amountMilli;
    if (lot.leftMilli > CRUMB_MILLI) return;
    lots.pop();
    take(-lot.leftMilli);
  };
  for (const step of history) {
    if ('boughtMilli' in step) lots.push({ offer: step, leftMilli: step.boughtMilli });
    else if (step.kind === 'left') take(lots.reduce((sum, lot) => sum + lot.leftMilli, 0) - step.amountMilli);
    else if (step.kind !== 'bought') take(step.amountMilli);
  }
  return lots.at(-1)?.offer ?? null;
}
