import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { usePreferences } from '@/components/format/use-format';
import { useGo } from '@/components/navigation/use-go';
import { InSightContext } from '@/components/store/use-read';
import { CrashScreen } from '../crash-screen';

/** Around every screen: a way back when it throws, and no reads while it is out of sight. */
export function ScreenFrame({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const go = useGo();
  const client = useQueryClient();
  const { areGuessed } = usePreferences();
  // Day stays current beneath Add Entry, so that its totals are right the moment it is uncovered.
  const isInSight = useIsFocused() || name === 'Day';
  return (
    <ErrorBoundary
      onReset={() => client.removeQueries({ type: 'inactive' })}
      fallbackRender={({ resetErrorBoundary }) => (
        <CrashScreen
          onRetry={resetErrorBoundary}
          onToday={() => {
            go.toSection('Day');
            resetErrorBoundary();
          }}
        />
      )}
    >
      <InSightContext value={isInSight}>{(name === 'Day' || !areGuessed) && children}</InSightContext>
    </ErrorBoundary>
  );
}
