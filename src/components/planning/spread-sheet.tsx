import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, daysOf, type DayKey } from '@/domain/days/day';
import type { Meal } from '@/domain/diary/meal';
import { mealsLeftIn, spreadBatch } from '@/domain/planning/spread-batch';
import { servedQuantity, type Batch } from '@/domain/recipes/batch';
import { loadEntries } from '@/store/diary/entry-queries';
import { planHelpings } from '@/store/planning/plan-commands';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { MealChoices } from '../diary/meal-choices';
import { useEntryToast } from '../diary/use-entry-change';
import { useFormat } from '../format/use-format';
import { useRead } from '../store/use-read';
import { useToday } from '../store/use-today';
import { useSave } from '../store/use-write';

const DAYS_OFFERED = 14;
/** The days ticked at first for a pot that was only weighed. */
const WEIGHED_MEALS = 3;

interface Props {
  readonly batch: Batch;
  readonly onClose: () => void;
}

/** Plans what is left of a batch, a helping a day. The first free days are ticked already. */
export function SpreadSheet({ batch, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const entryToast = useEntryToast();
  const { save, error } = useSave();
  const range = { from: today, to: addDays(today, DAYS_OFFERED - 1) };
  const entries = useRead(loadEntries, range);
  const [meal, setMeal] = useState<Meal>('dinner');
  const [ticked, setTicked] = useState<readonly DayKey[] | null>(null);
  if (!entries) return null;

  const mealsLeft = mealsLeftIn(batch);
  const free = daysOf(range).filter(
    (day) => !entries.some((entry) => entry.day === day && entry.meal === meal),
  );
  const days = ticked ?? free.slice(0, mealsLeft ?? WEIGHED_MEALS);
  const helpings = spreadBatch(
    batch,
    days.map((day) => ({ day, meal })),
  );
  const quantity = helpings[0]?.quantity;
  const toggle = (day: DayKey): void =>
    setTicked(days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort());
  const confirm = (): void =>
    save(
      (tx) => planHelpings(tx, helpings),
      (change) => {
        entryToast(t('plan.planned', { count: helpings.length }), change);
        onClose();
      },
    );

  return (
    <Sheet
      title={t('plan.spread.title', { name: batch.food.name })}
      subtitle={t('common.left', { amount: format.quantity(servedQuantity(batch.food, batch.leftMilli)) })}
      onClose={onClose}
      footer={
        <>
          <Notice tone="danger" text={error} />
          <Button
            label={t('plan.spread.confirm', { count: helpings.length })}
            disabled={helpings.length === 0}
            onPress={confirm}
          />
        </>
      }
    >
      <MealChoices value={meal} onChange={setMeal} />
      <Column gap="xs">
        <Text variant="label" tone="quiet">
          {quantity
            ? t('plan.spread.each', { amount: format.quantity(quantity) })
            : t('plan.spread.pickDays')}
        </Text>
        <Row wrap role="group" aria-label={t('plan.spread.days')}>
          {daysOf(range).map((day) => (
            <Chip
              key={day}
              role="checkbox"
              label={format.nearDay(day, today)}
              selected={days.includes(day)}
              disabled={days.length === mealsLeft && !days.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </Row>
        {days.length === mealsLeft && <Text variant="note">{t('plan.spread.allPlaced')}</Text>}
      </Column>
    </Sheet>
  );
}
