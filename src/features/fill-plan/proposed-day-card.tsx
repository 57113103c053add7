import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { DayFigures, DayHeading } from '@/components/planning/day-figures';
import { MealRow } from '@/components/planning/meal-row';
import { useToday } from '@/components/store/use-today';
import type { TargetHistory } from '@/domain/budget/targets';
import { MEALS, type Meal } from '@/domain/diary/meal';
import type { ProposedDay, ProposedMeal } from '@/domain/planning/proposal';
import type { Wishes } from '@/domain/planning/request';
import { keepDish, releaseDish, type Revision } from '@/domain/planning/revisions';
import { slotKey } from '@/domain/planning/sittings';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

interface Props {
  readonly proposed: ProposedDay;
  readonly targets: TargetHistory;
  readonly wishes: Wishes;
  readonly onRevise: (revision: Revision) => void;
  readonly onSwap: (meal: ProposedMeal) => void;
}

export function ProposedDayCard({ proposed, targets, wishes, onRevise, onSwap }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { day, meals, logged, totals, reservedKcal, kcalOff, proteinShort } = proposed;
  const title = format.nearDay(day, useToday());
  const misses = dotted(
    kcalOff !== 0 &&
      t(kcalOff < 0 ? 'plan.fill.dayShort' : 'plan.fill.dayOver', {
        amount: format.energy(Math.abs(kcalOff)),
      }),
    proteinShort > 0 && t('plan.fill.dayProteinShort', { amount: format.grams(proteinShort) }),
  );

  function row(meal: Meal): ReactNode {
    const name = t(`common.meals.${meal}`);
    const slot = meals.find((each) => each.meal === meal);
    if (!slot) {
      const helpings = logged.find((sitting) => sitting.meal === meal)?.parts ?? [];
      return <MealRow key={meal} quiet label={dotted(name, t('plan.fill.inDiary'))} helpings={helpings} />;
    }
    const { dish, isUsual, canBeFilled } = slot;
    const isKept = wishes.kept.has(slotKey(slot));
    if (!dish) {
      if (!isUsual && !canBeFilled) return null;
      const why = canBeFilled ? t('plan.fill.leftEmpty') : t('plan.fill.nothingKnown');
      return (
        <MealRow
          key={meal}
          label={name}
          helpings={[]}
          emptyText={why}
          onPress={canBeFilled ? () => onSwap(slot) : undefined}
        />
      );
    }
    const isLeftover = dish.parts.some(({ source }) => source?.kind === 'batch');
    return (
      <MealRow
        key={meal}
        withAmounts
        testID="proposed-meal"
        helpings={dish.parts}
        label={dotted(name, dish.name, isLeftover && t('plan.fill.leftovers'), isKept && t('plan.fill.kept'))}
        onPress={() => onSwap(slot)}
        action={
          <IconButton
            icon={Pin}
            role="checkbox"
            aria-checked={isKept}
            tonal={isKept}
            tone={isKept ? 'accent' : 'quiet'}
            label={t(`plan.fill.keep.${meal}`, { day: title })}
            onPress={() => onRevise(isKept ? releaseDish(wishes, slot) : keepDish(wishes, slot, dish))}
          />
        }
      />
    );
  }

  return (
    <Card testID={`proposed-day-${day}`}>
      <DayHeading day={day} totals={totals} targets={targets} />
      {totals.entries > 0 && <DayFigures day={day} totals={totals} targets={targets} />}
      {misses !== '' && (
        <Text variant="note" tone="warning">
          {misses}
        </Text>
      )}
      <Column gap="none">{MEALS.map(row)}</Column>
      {reservedKcal >= 1 && (
        <Text variant="note">{t('plan.fill.reserved', { energy: format.energy(reservedKcal) })}</Text>
      )}
    </Card>
  );
}
