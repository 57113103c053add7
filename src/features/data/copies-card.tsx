import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyRows } from '@/components/backup/copy-rows';
import { usePreferences } from '@/components/format/use-format';
import { useServices } from '@/components/store/services';
import { copiesOnOffer, type OfferedCopy } from '@/store/backup/recover';
import type { Copy } from '@/store/db/copies';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

export function CopiesCard({ onChoose }: { onChoose: (copy: Copy) => void }): ReactNode {
  const { t } = useTranslation();
  const { store, device } = useServices();
  const preferences = usePreferences();
  const [copies, setCopies] = useState<OfferedCopy[]>([]);
  useEffect(() => {
    // In the store's queue, so that no copy is being written or removed meanwhile.
    const load = (): void =>
      void store.read(() => copiesOnOffer(device.databases)).then(setCopies, () => setCopies([]));
    load();
    return store.subscribe(load);
  }, [store, device]);

  if (copies.length === 0) return null;
  return (
    <Card rows title={t('storage.copies.title')}>
      <Text variant="note">{t('storage.copies.text')}</Text>
      <CopyRows copies={copies} preferences={preferences} onChoose={onChoose} />
    </Card>
  );
}
