/** An exact fraction, never negative. Costs stay ratios until their one rounding. */
export interface Ratio {
  readonly top: bigint;
  readonly bottom: bigint;
}

export function ratio(top: number | bigint, bottom: number | bigint = 1n): Ratio {
  return { top: BigInt(top), bottom: BigInt(bottom) };
}

/** Reads plain decimal text, such as "28.349523125", with no loss. */
export function decimalRatio(text: string): Ratio {
  const [whole = '', fraction = ''] = text.split('.');
  return { top: BigInt(whole + fraction), bottom: BigInt(`1${'0'.repeat(fraction.length)}`) };
}

export function times(a: Ratio, b: Ratio): Ratio {
  return { top: a.top * b.top, bottom: a.bottom * b.bottom };
}

export function over(a: Ratio, b: Ratio): Ratio {
  return { top: a.top * b.bottom, bottom: a.bottom * b.top };
}

function greatestDivisor(a: bigint, b: bigint): bigint {
  return b === 0n ? a : greatestDivisor(b, a % b);
}

/** Reduces the sum, so that a long run of additions stays small. */
export function plus(a: Ratio, b: Ratio): Ratio {
  const top = a.top * b.bottom + b.top * a.bottom;
  const bottom = a.bottom * b.bottom;
  const divisor = greatestDivisor(top, bottom);
  return { top: top / divisor, bottom: bottom / divisor };
}

export function exceeds(a: Ratio, b: Ratio): boolean {
  return a.top * b.bottom > b.top * a.bottom;
}

export function roundHalfUp({ top, bottom }: Ratio): number {
  return Number((2n * top + bottom) / (2n * bottom));
}

export function roundUp({ top, bottom }: Ratio): number {
  return Number((top + bottom - 1n) / bottom);
}

export function approximate({ top, bottom }: Ratio): number {
  return Number(top) / Number(bottom);
}
