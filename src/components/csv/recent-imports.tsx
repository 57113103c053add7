import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { localDayOf } from '@/domain/days/day';
import { loadImports } from '@/store/csv/import-commands';
import type { ImportRow } from '@/store/db/schema/imports';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { ListRow } from '@/ui/list-row';
import { dotted } from '../format/formatter';
import { useFormat } from '../format/use-format';
import { useRead } from '../store/use-read';
import { useToday } from '../store/use-today';
import { mainCountOf } from './import-result';
import { useUndoImport } from './use-undo-import';

const COUNT_KEYS = { entries: 'common.entries', products: 'csv.products', prices: 'csv.prices' } as const;

/** Lets an import be undone on a later day. It asks first, since its entries may have been worked on. */
export function RecentImports(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const imports = useRead(loadImports);
  const [asked, setAsked] = useState<ImportRow | null>(null);
  const { error, undo } = useUndoImport(() => setAsked(null));
  if (!imports?.length) return null;
  return (
    <Card rows title={t('csv.undo.recent')}>
      {imports.map((record) => (
        <ListRow
          key={record.id}
          title={record.fileName}
          note={dotted(
            t(COUNT_KEYS[mainCountOf(record)], { count: record[mainCountOf(record)] }),
            format.nearDay(localDayOf(new Date(record.importedAt)), today),
          )}
          action={
            <Button
              kind="plain"
              label={t('common.undo')}
              aria-label={t('csv.undo.label', { name: record.fileName })}
              onPress={() => setAsked(record)}
            />
          }
        />
      ))}
      {asked && (
        <ConfirmSheet
          destructive
          title={t('csv.undo.title')}
          text={t('csv.undo.text', { name: asked.fileName })}
          confirmLabel={t('csv.undo.confirm')}
          error={error}
          onCancel={() => setAsked(null)}
          onConfirm={() => undo(asked)}
        />
      )}
    </Card>
  );
}
