import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CopySheet } from '@/components/diary/copy-sheet';
import { EntryRow } from '@/components/diary/entry-row';
import { EntrySheet } from '@/components/diary/entry-sheet';
import { useEntryAct } from '@/components/diary/use-entry-change';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { useGo } from '@/components/navigation/use-go';
import { useToday } from '@/components/store/use-today';
import type { Entry } from '@/domain/diary/entry';
import { MEALS } from '@/domain/diary/meal';
import { mealCount } from '@/domain/planning/sittings';
import { deleteEntries, type Destination } from '@/store/diary/entry-commands';
import { Icon, type IconShape } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

/** A day, or one of its meals. */
export type PlanPlace = Destination;

interface Props {
  readonly place: PlanPlace;
  readonly weekEntries: readonly Entry[];
  readonly onClose: () => void;
}

/** What can be done with a day or a meal of the plan. */
export function PlanSheet({ place: { day, meal }, weekEntries, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const entryAct = useEntryAct();
  const title = dotted(meal && t(`common.meals.${meal}`), format.nearDay(day, useToday()));
  const [next, setNext] = useState<'copy' | Entry | null>(null);
  const entries = weekEntries.filter((entry) => entry.day === day && (!meal || entry.meal === meal));
  const planned = entries.filter((entry) => entry.planned);

  const action = (icon: IconShape, label: string, onPress: () => void, tone?: 'danger'): ReactNode => (
    <ListRow
      title={label}
      tone={tone}
      leading={<Icon shape={icon} tone={tone ?? 'accent'} />}
      onPress={onPress}
    />
  );
  const closing = (run: () => void) => (): void => {
    onClose();
    run();
  };
  const remove = (): void =>
    entryAct(title, t('plan.day.removed', { count: mealCount(planned) }), (tx) =>
      deleteEntries(
        tx,
        planned.map(({ id }) => id),
      ),
    );

  return (
    <Sheet title={title} onClose={onClose}>
      {meal && (
        <Column gap="none">
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} onOpen={setNext} />
          ))}
        </Column>
      )}
      <Column gap="none">
        {meal &&
          action(
            Plus,
            t('plan.day.addFood'),
            closing(() => go.to('AddEntry', { day, meal })),
          )}
        {!meal &&
          mealCount(entries) < MEALS.length &&
          action(
            Sparkles,
            t('plan.day.fill'),
            closing(() => go.to('FillPlan', { from: day, to: day })),
          )}
        {entries.length > 0 && action(Copy, t('plan.day.copy'), () => setNext('copy'))}
        {!meal &&
          action(
            CalendarDays,
            t('plan.day.open'),
            closing(() => go.toSection('Day', { day })),
          )}
        {planned.length > 0 && action(Trash, t('plan.day.remove'), closing(remove), 'danger')}
      </Column>
      {next === 'copy' && (
        <CopySheet entries={entries} title={title} onClose={() => setNext(null)} onDone={onClose} />
      )}
      {next && next !== 'copy' && <EntrySheet entry={next} onClose={onClose} />}
    </Sheet>
  );
}
