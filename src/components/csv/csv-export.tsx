import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shareFile } from '@/platform/share';
import { exportCsv, type ExportKind } from '@/store/csv/export-files';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useFormat } from '../format/use-format';
import { useServices } from '../store/services';
import { useToday } from '../store/use-today';
import { useLongWork } from '../work/use-long-work';
import { WorkProgress } from '../work/work-progress';

const FILE_NAMES = { entries: 'food-entries', products: 'food-products', days: 'food-daily-totals' };

export function CsvExport(): ReactNode {
  const { t } = useTranslation();
  const { store } = useServices();
  const { marks } = useFormat();
  const today = useToday();
  const work = useLongWork();
  const [hasFailed, setFailed] = useState(false);

  async function share(kind: ExportKind): Promise<void> {
    setFailed(false);
    try {
      const bytes = await work.run((onProgress) =>
        store.read((db) => exportCsv(db, kind, marks, onProgress)),
      );
      if (bytes) await shareFile({ name: `${FILE_NAMES[kind]}-${today}.csv`, bytes, mimeType: 'text/csv' });
    } catch {
      setFailed(true);
    }
  }

  return (
    <Card title={t('csv.export.title')}>
      <Text tone="quiet">{t('csv.export.text')}</Text>
      <Notice tone="danger" text={hasFailed ? t('csv.export.failed') : null} />
      <Button
        kind="tonal"
        icon={FileSpreadsheet}
        label={t('csv.export.entries')}
        onPress={() => share('entries')}
      />
      {work.done ? (
        <WorkProgress label={t('csv.export.working')} done={work.done} onCancel={work.cancel} />
      ) : (
        <Row wrap gap="none">
          <Button grow kind="plain" label={t('csv.export.products')} onPress={() => share('products')} />
          <Button grow kind="plain" label={t('csv.export.days')} onPress={() => share('days')} />
        </Row>
      )}
    </Card>
  );
}
