import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLastBackupText } from '@/components/backup/use-last-backup';
import { useServices } from '@/components/store/services';
import { useToday } from '@/components/store/use-today';
import { useLongWork } from '@/components/work/use-long-work';
import { WorkProgress } from '@/components/work/work-progress';
import { shareFile } from '@/platform/share';
import { BackupError, MAX_BACKUP_BYTES } from '@/store/backup/format';
import { writeBackup } from '@/store/backup/write-backup';
import { setMark } from '@/store/db/marks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

export function BackupCard(): ReactNode {
  const { t } = useTranslation();
  const { store, photos, clock } = useServices();
  const today = useToday();
  const lastBackup = useLastBackupText();
  const work = useLongWork();
  const [outcome, setOutcome] = useState<{ text: string; tone: 'quiet' | 'danger' } | null>(null);

  async function backUp(): Promise<void> {
    const name = `food-cost-backup-${today}.zip`;
    setOutcome(null);
    try {
      await work.run(async (onProgress) => {
        const { bytes, madeAt } = await writeBackup(store, photos, clock, onProgress);
        await shareFile({ name, bytes, mimeType: 'application/zip' });
        // A full disk is a reason to back up, so failing to note the time does not fail the backup.
        await Promise.allSettled([store.write((tx) => setMark(tx, 'backedUp', madeAt))]);
        setOutcome({ text: t('storage.backup.made', { name }), tone: 'quiet' });
      });
    } catch (error) {
      const text =
        error instanceof BackupError
          ? t('storage.backup.tooLarge', { megabytes: MAX_BACKUP_BYTES / 1e6 })
          : t('storage.backup.failed');
      setOutcome({ text, tone: 'danger' });
    }
  }

  return (
    <Card title={t('storage.backup.title')}>
      <Text tone="quiet">{t('storage.backup.text')}</Text>
      {work.done === null ? (
        <Button icon={Archive} label={t('storage.backup.button')} onPress={backUp} />
      ) : (
        <WorkProgress label={t('storage.backup.working')} done={work.done} onCancel={work.cancel} />
      )}
      <Text variant="note" center>
        {lastBackup ?? ' '}
      </Text>
      <Notice text={outcome?.text} tone={outcome?.tone} />
    </Card>
  );
}
