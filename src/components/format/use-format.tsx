import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { loadSettings } from '@/store/settings/settings';
import { useRead } from '../store/use-read';
import type { Formatter } from './formatter';
import { applyPreferences, type Preferences } from './preferences';

const PreferencesContext = createContext<Preferences | null>(null);

export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const settings = useRead(loadSettings);
  const [preferences, setPreferences] = useState<Preferences | null>(null);
  const applying = useRef(Promise.resolve());
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    // One after another, so that a language that loads slowly never overtakes a later choice.
    applying.current = applying.current
      .then(() => applyPreferences(settings))
      .then(setPreferences, showBoundary);
  }, [settings, showBoundary]);
  return preferences && <PreferencesContext value={preferences}>{children}</PreferencesContext>;
}

export function usePreferences(): Preferences {
  const preferences = use(PreferencesContext);
  if (preferences === null) throw new Error('usePreferences needs a PreferencesProvider above it.');
  return preferences;
}

export function useFormat(): Formatter {
  return usePreferences().format;
}
