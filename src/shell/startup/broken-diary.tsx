import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyRows } from '@/components/backup/copy-rows';
import { momentOf } from '@/components/backup/moment';
import type { Preferences } from '@/components/format/preferences';
import { failureText } from '@/components/store/use-write';
import { useLongWork } from '@/components/work/use-long-work';
import { systemClock } from '@/platform/clock';
import { shareFile } from '@/platform/share';
import { copiesOnOffer, recoverFromCopy, startAfresh, type OfferedCopy } from '@/store/backup/recover';
import { DIARY, type Copy } from '@/store/db/copies';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Spinner } from '@/ui/spinner';
import { Text } from '@/ui/text';
import type { Startup } from './start-diary';

type Props = Extract<Startup, { state: 'broken' }> & { readonly preferences: Preferences };

/** Asks before the diary's file is replaced by a copy or, with none, by an empty diary. */
function ReplaceSheet(props: Props & { copy: Copy | null; onCancel: () => void }): ReactNode {
  const { copy, device, preferences, reopen, onCancel } = props;
  const { t } = useTranslation();
  const work = useLongWork();
  const [error, setError] = useState<string | null>(null);
  const kind = copy ? 'useCopy' : 'afresh';

  const replace = (): Promise<void> =>
    work
      .run(async () => {
        await (copy ? recoverFromCopy(device, systemClock, copy) : startAfresh(device, systemClock));
        reopen();
      })
      .catch((failure: unknown) =>
        setError(copy ? t('storage.startup.useCopy.failed') : failureText(failure, t)),
      );

  return (
    <ConfirmSheet
      title={t(`storage.startup.${kind}.title`)}
      text={
        copy
          ? t('storage.startup.useCopy.text', momentOf(copy.madeAt, preferences))
          : t('storage.startup.afresh.text')
      }
      confirmLabel={t(`storage.startup.${kind}.confirm`)}
      error={error}
      onConfirm={replace}
      onCancel={work.done === null ? onCancel : () => {}}
    >
      {work.done !== null && <Spinner label={t('storage.preview.working')} />}
    </ConfirmSheet>
  );
}

export function BrokenDiary(props: Props): ReactNode {
  const { cause, device, preferences, reopen } = props;
  const { t } = useTranslation();
  const [copies, setCopies] = useState<OfferedCopy[] | null>(null);
  const [replacement, setReplacement] = useState<{ copy: Copy | null } | null>(null);
  const [saveHasFailed, setSaveFailed] = useState(false);
  useEffect(() => void copiesOnOffer(device.databases).then(setCopies, () => setCopies([])), [device]);

  const saveFile = (): Promise<void> =>
    device.databases
      .bytesOf(DIARY)
      .then((bytes) => shareFile({ name: DIARY, bytes, mimeType: 'application/vnd.sqlite3' }))
      .catch(() => setSaveFailed(true));

  if (copies === null) return null;
  const kind = cause === null ? 'missing' : 'broken';
  return (
    <>
      <EmptyState
        icon={CircleAlert}
        title={t(`storage.startup.${kind}.title`)}
        text={t(`storage.startup.${kind}.text`)}
      >
        {cause !== null && <Button label={t('common.tryAgain')} onPress={reopen} />}
      </EmptyState>
      {copies.length > 0 && (
        <Card rows title={t('storage.startup.copies')}>
          <CopyRows copies={copies} preferences={preferences} onChoose={(copy) => setReplacement({ copy })} />
        </Card>
      )}
      <Button
        kind="plain"
        label={t('storage.startup.afresh.button')}
        onPress={() => setReplacement({ copy: null })}
      />
      {cause !== null && (
        <>
          <Button kind="plain" label={t('storage.startup.saveFile')} onPress={saveFile} />
          <Notice tone="danger" text={saveHasFailed ? t('storage.startup.saveFailed') : null} />
          <Text variant="note" center selectable>
            {cause}
          </Text>
        </>
      )}
      {replacement && <ReplaceSheet {...props} {...replacement} onCancel={() => setReplacement(null)} />}
    </>
  );
}
