import AppWindow from 'lucide-react-native/icons/app-window';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { applyPreferences, type Preferences } from '@/components/format/preferences';
import { deviceCurrency } from '@/platform/locale';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { BrokenDiary } from './broken-diary';
import type { Startup } from './start-diary';

interface Props {
  readonly startup: Exclude<Startup, { state: 'opening' | 'open' }>;
}

const ICONS = { elsewhere: AppWindow, taken: AppWindow, newer: CircleArrowUp, noStorage: HardDrive };

function Explanation({ startup }: { startup: Exclude<Props['startup'], { state: 'broken' }> }): ReactNode {
  const { t } = useTranslation();
  const kind = startup.state === 'elsewhere' && startup.wasTaken ? 'taken' : startup.state;
  return (
    <EmptyState
      icon={ICONS[kind]}
      title={t(`storage.startup.${kind}.title`)}
      text={t(`storage.startup.${kind}.text`)}
    >
      {startup.state === 'elsewhere' && (
        <Button label={t('storage.startup.takeOver')} onPress={startup.takeOver} />
      )}
      {startup.state === 'noStorage' && (
        <Text variant="note" center selectable>
          {startup.cause}
        </Text>
      )}
    </EmptyState>
  );
}

/** Why the diary is not open, and what can be done about it. */
export function StartupNotice({ startup }: Props): ReactNode {
  const { t } = useTranslation();
  const [preferences, setPreferences] = useState<Preferences | null>(null);
  useEffect(() => {
    // The diary's own settings are out of reach, so these follow the device.
    void applyPreferences({ currency: deviceCurrency(), energyUnit: 'kcal', language: null }).then(
      setPreferences,
    );
  }, []);

  if (preferences === null) return null;
  const header = (
    <Text variant="label" tone="quiet" role="heading" aria-level={1} center>
      {t('common.appName')}
    </Text>
  );
  return (
    <Screen header={header}>
      {startup.state === 'broken' ? (
        <BrokenDiary {...startup} preferences={preferences} />
      ) : (
        <Explanation startup={startup} />
      )}
    </Screen>
  );
}
