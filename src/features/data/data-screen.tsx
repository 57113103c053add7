import FolderOpen from 'lucide-react-native/icons/folder-open';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CsvExport } from '@/components/csv/csv-export';
import { CsvImport } from '@/components/csv/csv-import';
import { RecentImports } from '@/components/csv/recent-imports';
import { StackPage } from '@/components/navigation/stack-page';
import { WorkProgress } from '@/components/work/work-progress';
import { MAX_CSV_BYTES } from '@/domain/csv/limits';
import { MAX_BACKUP_BYTES } from '@/store/backup/format';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { BackupCard } from './backup-card';
import { CopiesCard } from './copies-card';
import { RestoreSheet } from './restore-sheet';
import { RestoredCard } from './restored-card';
import { useChosenFile, type ChosenFile } from './use-chosen-file';

function ChooseCard({ chooseFile }: Pick<ChosenFile, 'chooseFile'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('storage.choose.title')}>
      <Text tone="quiet">{t('storage.choose.text')}</Text>
      <Button kind="tonal" icon={FolderOpen} label={t('storage.choose.button')} onPress={chooseFile} />
      <Text variant="note" center>
        {t('storage.choose.limits', { backup: MAX_BACKUP_BYTES / 1e6, csv: MAX_CSV_BYTES / 1e6 })}
      </Text>
    </Card>
  );
}

/** Checking, and a refusal, show at the foot of the screen, in view wherever the file or copy was chosen. */
function Status({ chosen, checking, setChosen }: ChosenFile): ReactNode {
  const { t } = useTranslation();
  if (checking.done !== null)
    return (
      <WorkProgress label={t('storage.choose.checking')} done={checking.done} onCancel={checking.cancel} />
    );
  if (chosen?.kind !== 'refused') return null;
  return (
    <Row top gap="none">
      <Column grow>
        <Notice tone="danger" text={chosen.text}>
          {chosen.detail ? <Text variant="note">{chosen.detail}</Text> : null}
        </Notice>
      </Column>
      <IconButton icon={X} tone="quiet" label={t('common.close')} onPress={() => setChosen(null)} />
    </Row>
  );
}

export function DataScreen(): ReactNode {
  const { t } = useTranslation();
  const file = useChosenFile();
  const { chosen, setChosen } = file;
  const clear = (): void => setChosen(null);
  return (
    <StackPage title={t('storage.title')} footer={<Status {...file} />}>
      <BackupCard />
      {chosen?.kind === 'preview' && (
        <RestoreSheet
          preview={chosen.preview}
          onClose={clear}
          onRestored={(safetyCopy) =>
            setChosen({ kind: 'restored', entries: chosen.preview.incoming.summary.entries, safetyCopy })
          }
        />
      )}
      {chosen?.kind === 'restored' && <RestoredCard {...chosen} onUndone={clear} />}
      {chosen?.kind === 'csv' && (
        <CsvImport key={chosen.pickNumber} name={chosen.name} bytes={chosen.bytes} onClose={clear} />
      )}
      <ChooseCard chooseFile={file.chooseFile} />
      <CopiesCard onChoose={file.chooseCopy} />
      <CsvExport />
      {chosen?.kind !== 'csv' && chosen?.kind !== 'restored' && <RecentImports />}
    </StackPage>
  );
}
