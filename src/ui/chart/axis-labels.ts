export interface AxisLabel {
  /** From 0 at the plot's left edge to 1 at its right. */
  readonly at: number;
  readonly text: string;
}

export interface PlacedLabel {
  readonly text: string;
  readonly left: number;
  readonly width: number;
}

const GAP = 4;

/** Centres each label on its place and keeps it inside the chart. Where they would collide, only every nth is kept. */
export function placeLabels(
  labels: readonly AxisLabel[],
  x: (at: number) => number,
  widthOf: (text: string) => number,
  chartWidth: number,
): PlacedLabel[] {
  const placed = labels.map(({ at, text }) => {
    const width = widthOf(text);
    return { text, width, left: Math.max(0, Math.min(chartWidth - width, x(at) - width / 2)) };
  });
  for (let every = 1; ; every++) {
    const kept = placed.filter((_, index) => index % every === 0);
    const fits = kept.every(
      ({ left, width }, index) => left + width + GAP <= (kept[index + 1]?.left ?? Infinity),
    );
    if (fits) return kept;
  }
}
