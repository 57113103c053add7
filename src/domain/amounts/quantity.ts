import type { Brand } from '../numbers/brand';
import { ratio, roundHalfUp, times, type Ratio } from '../numbers/ratio';
import { countOf, type Count } from './count';
import type { Measure } from './measures';

/** Thousandths of a gram, a millilitre or a piece, or of a plain factor. */
export type Milli = Brand<number, 'Milli'>;

export function milli(wholeNumber: number): Milli {
  return wholeNumber as Milli;
}

export function roundToMilli(exact: Ratio): Milli {
  return milli(roundHalfUp(times(exact, ratio(1000))));
}

export function milliRatio(value: Milli): Ratio {
  return ratio(value, 1000);
}

/** An amount as a person gave it. It is stored that way, so it never drifts. */
export interface Quantity<Kind extends Measure = Measure> {
  readonly count: Count;
  readonly measure: Kind;
}

export function quantityOf<Kind extends Measure>(value: number, measure: Kind): Quantity<Kind> {
  return { count: countOf(value), measure };
}
