import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferedCopy } from '@/store/backup/recover';
import { ListRow } from '@/ui/list-row';
import { dotted } from '../format/formatter';
import type { Preferences } from '../format/preferences';
import { momentOf } from './moment';

interface Props {
  readonly copies: readonly OfferedCopy[];
  /** Passed in, since these rows are also shown where the diary and its settings will not open. */
  readonly preferences: Preferences;
  readonly onChoose: (copy: OfferedCopy) => void;
}

export function CopyRows({ copies, preferences, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  return copies.map((copy) => (
    <ListRow
      key={copy.name}
      chevron
      title={t('storage.copies.name', momentOf(copy.madeAt, preferences))}
      note={dotted(t(`storage.copies.${copy.reason}`), t('common.entries', { count: copy.entries }))}
      onPress={() => onChoose(copy)}
    />
  ));
}
