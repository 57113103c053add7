import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Colors } from './tokens';

type Scheme = keyof typeof palettes;

const SchemeContext = createContext<Scheme>('light');

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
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
