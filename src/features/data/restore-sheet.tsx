import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { momentOf } from '@/components/backup/moment';
import { usePreferences } from '@/components/format/use-format';
import { useServices } from '@/components/store/services';
import { failureText } from '@/components/store/use-write';
import { useLongWork } from '@/components/work/use-long-work';
import { WorkProgress } from '@/components/work/work-progress';
import { restore, type RestorePreview } from '@/store/backup/restore';
import type { Copy } from '@/store/db/copies';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';
import { Comparison } from './comparison';

interface Props {
  readonly preview: RestorePreview;
  readonly onRestored: (safetyCopy: Copy) => void;
  readonly onClose: () => void;
}

export function RestoreSheet({ preview, onRestored, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const preferences = usePreferences();
  const toast = useToast();
  const work = useLongWork();
  const [error, setError] = useState<string | null>(null);
  const { incoming, current, entriesLost } = preview;
  const { entries, products, lastDay } = incoming.summary;

  async function confirm(): Promise<void> {
    setError(null);
    // An Undo that is still showing belongs to the diary that is about to go.
    toast(null);
    try {
      const safetyCopy = await work.run((onProgress) => restore(services, incoming, onProgress));
      if (safetyCopy) onRestored(safetyCopy);
    } catch (failure) {
      setError(failureText(failure, t));
    }
  }

  const isEmpty = entries + products === 0;
  const isOlder = current.lastDay !== null && lastDay !== null && lastDay < current.lastDay;
  const [warning, moreWarning] = [
    isEmpty && t('storage.preview.empty'),
    isOlder && t('storage.preview.older', { day: preferences.format.day(current.lastDay, 'date') }),
    entriesLost > 0 && t('storage.preview.lost', { count: entriesLost }),
  ].filter((text) => text !== false);

  return (
    <Sheet
      title={t('storage.preview.title')}
      subtitle={t('storage.preview.madeAt', momentOf(incoming.madeAt, preferences))}
      onClose={work.done === null ? onClose : work.cancel}
      footer={
        work.done === null ? (
          <>
            <Notice tone="danger" text={error} />
            <Button label={t('storage.preview.button')} onPress={confirm} />
          </>
        ) : (
          <WorkProgress label={t('storage.preview.working')} done={work.done} onCancel={work.cancel} />
        )
      }
    >
      <Notice tone="warning" text={warning}>
        {moreWarning && (
          <Text variant="label" tone="warning">
            {moreWarning}
          </Text>
        )}
      </Notice>
      <Comparison before={current} after={incoming.summary} />
      <Text variant="note">{t('storage.preview.safety')}</Text>
    </Sheet>
  );
}
