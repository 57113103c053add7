import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayKey } from '@/domain/days/day';
import type { ImportRow } from '@/store/db/schema/imports';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useGo } from '../navigation/use-go';
import { PriceOffer } from './price-offer';
import { useUndoImport } from './use-undo-import';

export interface Imported {
  /** Null where nothing was new. */
  readonly record: ImportRow | null;
  readonly unreadRows: number;
  /** Null for a product list. */
  readonly lastDay: DayKey | null;
}

/** What an import is counted in: its entries, or else its new products, or else its new prices. */
export function mainCountOf(record: ImportRow): 'entries' | 'products' | 'prices' {
  return record.entries > 0 ? 'entries' : record.products > 0 ? 'products' : 'prices';
}

export function ImportResult({
  record,
  unreadRows,
  lastDay,
  onClose,
}: Imported & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { error, undo } = useUndoImport(onClose);
  return (
    <Card>
      <Row top gap="md">
        <Icon shape={CircleCheck} tone="accent" size={22} />
        <Column grow gap="xs" testID="import-result" role="alert">
          <Text variant="heading">
            {record
              ? t(`csv.result.${mainCountOf(record)}`, { count: record[mainCountOf(record)] })
              : t('csv.result.nothing')}
          </Text>
          {unreadRows > 0 && <Text tone="quiet">{t('csv.result.skipped', { count: unreadRows })}</Text>}
        </Column>
      </Row>
      {record && <PriceOffer record={record} />}
      <Notice tone="danger" text={error} />
      <ButtonRow>
        <Button
          grow
          kind="tonal"
          label={t('csv.result.open')}
          onPress={() => (lastDay ? go.toSection('Day', { day: lastDay }) : go.toSection('Products'))}
        />
        {record && <Button kind="plain" label={t('common.undo')} onPress={() => undo(record)} />}
      </ButtonRow>
    </Card>
  );
}
