import type { BudgetStatus } from '@/domain/budget/budget-status';
import type { DayKey } from '@/domain/days/day';
import { palettes, type Colors } from '../src/ui/tokens';

/**
 * What every widget shows for one day, ready to draw. Widgets run without the app's code, so it is all
 * finished text. iOS stores it in a property list, which cannot hold null: what is absent is ''.
 */
export interface WidgetFace {
  readonly title: string;
  readonly spent: string;
  /** "of $10.00", or that there is no budget. */
  readonly budget: string;
  readonly status: BudgetStatus | 'noBudget';
  /** From 0 to 1. */
  readonly progress: number;
  /** "$1.50 left" or "Over by $0.50". */
  readonly balance: string;
  readonly energy: string;
  readonly unpriced: string;
  readonly macros: readonly { readonly label: string; readonly amount: string }[];
  readonly ringAmount: string;
  readonly ringCaption: string;
  /** For screen readers. */
  readonly spoken: string;
}

export interface WidgetTimeline {
  readonly day: DayKey;
  /** The local midnight that ends the day. */
  readonly endsAtMs: number;
  readonly today: WidgetFace;
  /** Any later day on which the app has not been opened. */
  readonly later: WidgetFace;
  readonly dateLocale: string;
}

export type WidgetColors = Readonly<
  Record<'card' | 'well' | 'text' | 'quiet' | WidgetFace['status'], `#${string}`>
>;

function colorsFrom({ card, well, text, quiet, accent, warning, danger }: Colors): WidgetColors {
  return {
    card,
    well,
    text,
    quiet,
    noBudget: quiet,
    within: accent,
    close: warning,
    over: danger,
  } as WidgetColors;
}

export const WIDGET_COLORS: Readonly<Record<'light' | 'dark', WidgetColors>> = {
  light: colorsFrom(palettes.light),
  dark: colorsFrom(palettes.dark),
};
