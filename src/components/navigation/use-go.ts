import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Navigation, SectionParams } from './routes';
import type { Section } from './tabs';

export interface Go {
  /** Opens a screen above the tabs. */
  readonly to: Navigation['navigate'];
  /** Shows a section of a tab, closing whatever is open above the tabs. */
  toSection<Name extends Section>(screen: Name, params?: SectionParams[Name]): void;
  back(): void;
}

export function useGo(): Go {
  const navigation = useNavigation<Navigation>();
  return useMemo(
    () => ({
      to: navigation.navigate,
      toSection: (screen, params) => navigation.navigate('Tabs', { screen, params } as never, { pop: true }),
      back: () => navigation.goBack(),
    }),
    [navigation],
  );
}
