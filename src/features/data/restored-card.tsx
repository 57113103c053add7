import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/components/navigation/use-go';
import { useServices } from '@/components/store/services';
import { failureText } from '@/components/store/use-write';
import { useLongWork } from '@/components/work/use-long-work';
import { WorkProgress } from '@/components/work/work-progress';
import { restoreCopy } from '@/store/backup/restore';
import type { Copy } from '@/store/db/copies';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

interface Props {
  readonly entries: number;
  readonly safetyCopy: Copy;
  readonly onUndone: () => void;
}

export function RestoredCard({ entries, safetyCopy, onUndone }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const go = useGo();
  const toast = useToast();
  const work = useLongWork();
  const [error, setError] = useState<string | null>(null);

  async function undo(): Promise<void> {
    setError(null);
    try {
      if (!(await work.run((onProgress) => restoreCopy(services, safetyCopy, onProgress)))) return;
      toast({ text: t('storage.restored.undone') });
      onUndone();
    } catch (failure) {
      setError(failureText(failure, t));
    }
  }

  return (
    <Card>
      <Row top gap="md">
        <Icon shape={CircleCheck} tone="accent" size={22} />
        <Column grow gap="xs" testID="import-result" role="alert">
          <Text variant="heading">{t('storage.restored.title', { count: entries })}</Text>
          <Text tone="quiet">{t('storage.restored.text')}</Text>
        </Column>
      </Row>
      <Notice tone="danger" text={error} />
      {work.done === null ? (
        <ButtonRow>
          <Button grow kind="tonal" label={t('storage.restored.open')} onPress={() => go.toSection('Day')} />
          <Button kind="plain" label={t('common.undo')} onPress={undo} />
        </ButtonRow>
      ) : (
        <WorkProgress label={t('storage.restored.undoing')} done={work.done} onCancel={work.cancel} />
      )}
    </Card>
  );
}
