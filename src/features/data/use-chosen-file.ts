import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/components/store/services';
import { useLongWork, type LongWork } from '@/components/work/use-long-work';
import type { OnProgress } from '@/domain/work/progress';
import { pickFile } from '@/platform/file-picker';
import { BackupError, isArchive, MAX_BACKUP_BYTES } from '@/store/backup/format';
import { incomingCopy, type Incoming } from '@/store/backup/incoming';
import { readBackup } from '@/store/backup/read-backup';
import { previewRestore, type RestorePreview } from '@/store/backup/restore';
import type { Copy } from '@/store/db/copies';
import { refusalOf, type Refusal } from './refusal-text';

/** What has become of the file or copy that was chosen last. */
export type Chosen =
  | { readonly kind: 'csv'; readonly name: string; readonly bytes: Uint8Array; readonly pickNumber: number }
  | { readonly kind: 'preview'; readonly preview: RestorePreview }
  | { readonly kind: 'restored'; readonly entries: number; readonly safetyCopy: Copy }
  | ({ readonly kind: 'refused' } & Refusal);

export interface ChosenFile {
  readonly chosen: Chosen | null;
  readonly checking: LongWork;
  setChosen(chosen: Chosen | null): void;
  chooseFile(): Promise<void>;
  chooseCopy(copy: Copy): Promise<void>;
}

export function useChosenFile(): ChosenFile {
  const { t } = useTranslation();
  const { store, device } = useServices();
  const checking = useLongWork();
  const [chosen, setChosen] = useState<Chosen | null>(null);
  const picks = useRef(0);

  // The checked database goes with its preview. It waits its turn, since a restore may still be reading it.
  const incomingName = chosen?.kind === 'preview' ? chosen.preview.incoming.name : null;
  useEffect(
    () => () => {
      if (incomingName) void Promise.allSettled([store.alone(() => device.databases.remove(incomingName))]);
    },
    [incomingName, store, device],
  );

  const refuse = (error: unknown): void => setChosen({ kind: 'refused', ...refusalOf(error, t) });

  async function check(prepare: (onProgress: OnProgress) => Promise<Incoming>): Promise<void> {
    await checking.run(async (onProgress) => {
      setChosen(null);
      await onProgress(0);
      const incoming = await prepare(onProgress);
      try {
        const preview = await previewRestore(store, device, incoming);
        await onProgress(1);
        setChosen({ kind: 'preview', preview });
      } catch (error) {
        await store.alone(() => device.databases.remove(incoming.name));
        throw error;
      }
    });
  }

  async function chooseFile(): Promise<void> {
    const file = await pickFile();
    if (file === null) return;
    if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
    const bytes = await file.read();
    if (isArchive(bytes)) await check((onProgress) => readBackup(bytes, device, onProgress));
    else setChosen({ kind: 'csv', name: file.name, bytes, pickNumber: ++picks.current });
  }

  return {
    chosen,
    checking,
    setChosen,
    chooseFile: () => chooseFile().catch(refuse),
    chooseCopy: (copy) => check(() => incomingCopy(device.databases, copy)).catch(refuse),
  };
}
