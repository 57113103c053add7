import type { TFunction } from 'i18next';
import { failureText } from '@/components/store/use-write';
import { BackupError, MAX_BACKUP_BYTES, MAX_UNPACKED_BYTES } from '@/store/backup/format';

export interface Refusal {
  readonly text: string;
  readonly detail?: string;
}

/** Why a file or a copy cannot be restored. */
export function refusalOf(error: unknown, t: TFunction): Refusal {
  if (!(error instanceof BackupError)) {
    const text = failureText(error, t);
    return { text: text === t('common.diskFull') ? text : t('storage.refused.unreadable') };
  }
  const limits = { packed: MAX_BACKUP_BYTES / 1e6, unpacked: MAX_UNPACKED_BYTES / 1e6 };
  return {
    text: t(`storage.refused.${error.problem}`, limits),
    detail: error.detail && t('storage.refused.where', { part: error.detail.slice(0, 80) }),
  };
}
