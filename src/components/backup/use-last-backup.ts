import { useTranslation } from 'react-i18next';
import { localDayOf } from '@/domain/days/day';
import { loadMark } from '@/store/db/marks';
import { useFormat } from '../format/use-format';
import { useRead } from '../store/use-read';
import { useToday } from '../store/use-today';

/** "Last backup: Yesterday" or "No backup yet". Undefined until it is known. */
export function useLastBackupText(): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const madeAt = useRead(loadMark, 'backedUp');
  if (madeAt === undefined) return undefined;
  return madeAt === null
    ? t('storage.backup.never')
    : t('storage.backup.last', { day: format.nearDay(localDayOf(new Date(madeAt)), today) });
}
