import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { useTextZoom } from '@/platform/text-size';
import { palettes, type Colors } from './tokens';

type Scheme = keyof typeof palettes;

interface Theme {
  readonly scheme: Scheme;
  /** The user's text size, where 1 is the usual. */
  readonly fontScale: number;
  /** The part of it that the platform leaves to the kit to apply. */
  readonly textZoom: number;
  /** Set where text must stay smaller than the user asks. */
  readonly maxFontScale?: number;
}

const LIMITED_FONT_SCALE = 1.3;
const USUAL: Theme = { scheme: 'light', fontScale: 1, textZoom: 1 };

const ThemeContext = createContext(USUAL);
const ChoiceContext = createContext({ full: USUAL, limited: USUAL });

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const textZoom = useTextZoom();
  const fontScale = useWindowDimensions().fontScale * textZoom;
  const choice = useMemo(() => {
    const full: Theme = { scheme, fontScale, textZoom };
    const limited: Theme = { ...full, fontScale: LIMITED_FONT_SCALE, maxFontScale: LIMITED_FONT_SCALE };
    return { full, limited: fontScale > LIMITED_FONT_SCALE ? limited : full };
  }, [scheme, fontScale, textZoom]);
  return (
    <ChoiceContext value={choice}>
      <ThemeContext value={choice.full}>{children}</ThemeContext>
    </ChoiceContext>
  );
}

/** Holds back large text in the fixed bars of a short screen, which would otherwise leave its content no room. */
export function TextLimit({ on, children }: { on: boolean; children: ReactNode }): ReactNode {
  const { full, limited } = use(ChoiceContext);
  return <ThemeContext value={on ? limited : full}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useScheme(): Scheme {
  return useTheme().scheme;
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Gives a hook for styles that depend on the theme. Each theme's sheet is made once, when first used. */
export function makeStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  stylesOf: (colors: Colors, fontScale: number) => Styles,
): () => Readonly<Styles> {
  const sheets = new WeakMap<Theme, Readonly<Styles>>();
  function sheetOf(theme: Theme): Readonly<Styles> {
    const sheet = sheets.get(theme) ?? StyleSheet.create(stylesOf(palettes[theme.scheme], theme.fontScale));
    sheets.set(theme, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetOf(useTheme());
  };
}
