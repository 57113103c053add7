import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isBackupDue } from '@/store/backup/reminder';
import { setMark } from '@/store/db/marks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useGo } from '../navigation/use-go';
import { useRead } from '../store/use-read';
import { useAct } from '../store/use-write';

/** Shows nothing until a month of entries is in no backup. */
export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const act = useAct();
  if (!useRead(isBackupDue)) return null;
  return (
    <Card>
      <Text tone="quiet">{t('storage.reminder.text')}</Text>
      <Row wrap>
        <Button kind="tonal" label={t('storage.reminder.open')} onPress={() => go.to('Data')} />
        <Button
          kind="plain"
          label={t('storage.reminder.dismiss')}
          onPress={() => act((tx) => setMark(tx, 'reminderDismissed'))}
        />
      </Row>
    </Card>
  );
}
