import { palettes, radius, type Colors } from './tokens';

interface PaperTheme {
  readonly dark: boolean;
  readonly roundness: number;
  readonly animation: { readonly scale: number };
  readonly fonts: { readonly bodyLarge: { fontFamily: string; letterSpacing: number } };
  readonly colors: Record<string, string>;
}

function themeOf(colors: Colors, dark: boolean): PaperTheme {
  return {
    dark,
    roundness: radius.field,
    // Paper animates only a label inside the field, and the kit's labels stand above it.
    animation: { scale: 0 },
    fonts: { bodyLarge: { fontFamily: 'System', letterSpacing: 0 } },
    colors: {
      primary: colors.accent,
      background: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.quiet,
      outline: colors.edge,
      error: colors.danger,
    },
  };
}

/** Given to each Paper part, since a provider at the root would put Paper into the first screen's download. */
export const PAPER_THEMES = { light: themeOf(palettes.light, false), dark: themeOf(palettes.dark, true) };
