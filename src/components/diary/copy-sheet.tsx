import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayKey } from '@/domain/days/day';
import type { Entry } from '@/domain/diary/entry';
import type { Meal } from '@/domain/diary/meal';
import { copyEntries, moveEntries } from '@/store/diary/entry-commands';
import { Button } from '@/ui/button';
import { Choices } from '@/ui/choices';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Calendar } from '../calendar/calendar';
import { useFormat } from '../format/use-format';
import { useToday } from '../store/use-today';
import { useSave } from '../store/use-write';
import { MealChoices } from './meal-choices';
import { useBrowsableDays } from './use-browsable-days';
import { useEntryToast } from './use-entry-change';

interface Props {
  readonly title: string;
  /** An entry, a meal or a day. */
  readonly entries: readonly Entry[];
  readonly onClose: () => void;
  /** Called in place of `onClose` once the entries are copied or moved. */
  readonly onDone?: () => void;
}

const WAYS = ['copy', 'move'] as const;

export function CopySheet({ title, entries, onClose, onDone = onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const range = useBrowsableDays();
  const entryToast = useEntryToast();
  const { save, error } = useSave();
  const [way, setWay] = useState<(typeof WAYS)[number]>('copy');
  const [picked, setPicked] = useState<DayKey[]>([]);
  // Entries of several meals each keep their own.
  const [meal, setMeal] = useState<Meal | undefined>(
    entries.every((entry) => entry.meal === entries[0]?.meal) ? entries[0]?.meal : undefined,
  );
  const days = way === 'move' ? picked.slice(-1) : picked;
  const [firstDay] = days;

  function confirm(day: DayKey): void {
    const ids = entries.map(({ id }) => id);
    save(
      (tx) =>
        way === 'move'
          ? moveEntries(tx, ids, { day, meal })
          : copyEntries(
              tx,
              ids,
              days.map((each) => ({ day: each, meal })),
            ),
      (change) => {
        entryToast(
          t(way === 'move' ? 'diary.copy.moved' : 'diary.copy.copied', { count: change.after.length }),
          change,
        );
        onDone();
      },
    );
  }

  const target = firstDay && { day: format.day(firstDay), count: days.length };
  const label = target
    ? t(way === 'move' ? 'diary.copy.moveTo' : 'diary.copy.copyTo', target)
    : t('diary.copy.pickADay');
  return (
    <Sheet
      title={title}
      subtitle={t(`diary.copy.${way}Hint`)}
      onClose={onClose}
      footer={
        <>
          <Notice tone="danger" text={error} />
          <Button label={label} disabled={!firstDay} onPress={() => firstDay && confirm(firstDay)} />
        </>
      }
    >
      <Choices
        label={t('diary.copy.open')}
        options={WAYS}
        labelOf={(option) => t(`diary.copy.${option}`)}
        value={way}
        onChange={setWay}
      />
      <Calendar
        start={entries[0] && entries[0].day > today ? entries[0].day : today}
        selected={days}
        range={range}
        onPress={(day) =>
          setPicked(days.includes(day) ? days.filter((other) => other !== day) : [...days, day])
        }
      />
      {meal && <MealChoices value={meal} onChange={setMeal} />}
    </Sheet>
  );
}
