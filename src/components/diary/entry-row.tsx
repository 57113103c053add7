import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import type { Entry } from '@/domain/diary/entry';
import { deleteEntries, markEaten } from '@/store/diary/entry-commands';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { SwipeAway } from '@/ui/swipe-away';
import { dotted } from '../format/formatter';
import { usePreferences } from '../format/use-format';
import { useToday } from '../store/use-today';
import { CostLabel } from './cost-label';
import { amountAndEnergy, nameOf } from './helping-text';
import { useEntryAct } from './use-entry-change';

interface Props {
  readonly entry: Entry;
  readonly onOpen: (entry: Entry) => void;
}

/** Tap to edit, swipe to delete. A planned entry whose day has come waits for its tick. */
export const EntryRow = memo(function EntryRow({ entry, onOpen }: Props): ReactNode {
  const { t, format } = usePreferences();
  const act = useEntryAct();
  const isWaiting = useToday() >= entry.day && entry.planned;
  const name = nameOf(entry, t);
  const remove = (): void =>
    act(`delete ${entry.id}`, t('diary.deleted', { name }), (tx) => deleteEntries(tx, [entry.id]));
  const eat = (): void =>
    act(`eat ${entry.id}`, t('diary.markedEaten', { count: 1 }), (tx) => markEaten(tx, [entry.id]));
  return (
    <SwipeAway onSwiped={remove} onPress={() => onOpen(entry)}>
      {(onPress) => (
        <ListRow
          testID="entry"
          title={name}
          tone={isWaiting ? 'quiet' : 'text'}
          note={dotted(
            isWaiting && t('diary.planned'),
            amountAndEnergy(entry, format),
            entry.eatingOut && t('diary.eatingOut'),
          )}
          value={<CostLabel helping={entry} />}
          action={
            isWaiting ? (
              <IconButton tonal icon={Check} label={t('diary.markOneEaten', { name })} onPress={eat} />
            ) : undefined
          }
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={remove}
          onPress={onPress}
        />
      )}
    </SwipeAway>
  );
});
