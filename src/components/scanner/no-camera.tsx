import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openCameraSettings } from '@/platform/camera';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

interface Props {
  readonly reason: 'denied' | 'failed';
  readonly onRetry: () => void;
}

export function NoCamera({ reason, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const [isExplained, setExplained] = useState(false);
  return (
    <Card title={t(`scanner.${reason}.title`)}>
      <Text tone="quiet">{t(`scanner.${reason}.text`)}</Text>
      {isExplained && <Notice text={t('scanner.browserSettings')} />}
      {reason === 'denied' && !isExplained ? (
        <Button
          kind="tonal"
          label={t('scanner.openSettings')}
          onPress={async () => setExplained(!(await openCameraSettings()))}
        />
      ) : (
        <Button kind="tonal" label={t('common.tryAgain')} onPress={onRetry} />
      )}
    </Card>
  );
}
