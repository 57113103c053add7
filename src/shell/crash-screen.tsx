import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

interface Props {
  readonly onRetry: () => void;
  readonly onToday?: () => void;
}

export function CrashScreen({ onRetry, onToday }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon={CircleAlert} title={t('common.crash.title')} text={t('common.crash.text')}>
        {onToday && <Button label={t('common.crash.toToday')} onPress={onToday} />}
        <Button kind="tonal" label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
