import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import { palettes, radius, type Colors } from './tokens';

type Scheme = keyof typeof palettes;

const SchemeContext = createContext<Scheme>('light');

function paperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...base,
    roundness: radius.field,
    fonts: { ...base.fonts, bodyLarge: { ...base.fonts.bodyLarge, fontFamily: 'System', letterSpacing: 0 } },
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.card,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.quiet,
      outline: colors.edge,
      error: colors.danger,
    },
  };
}

const paperThemes = {
  light: paperTheme(MD3LightTheme, palettes.light),
  dark: paperTheme(MD3DarkTheme, palettes.dark),
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={scheme}>
      <PaperThemeProvider theme={paperThemes[scheme]}>{children}</PaperThemeProvider>
    </SchemeContext>
  );
}

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Gives a hook for styles that depend on the theme. Each theme's sheet is made once, when first used. */
export function makeStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  stylesOf: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const sheets: Partial<Record<Scheme, Readonly<Styles>>> = {};
  const sheetOf = (scheme: Scheme): Readonly<Styles> =>
    (sheets[scheme] ??= StyleSheet.create(stylesOf(palettes[scheme])));
  return function useStyles() {
    return sheetOf(useScheme());
  };
}
