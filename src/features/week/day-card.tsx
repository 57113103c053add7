import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { DayFigures, DayHeading } from '@/components/planning/day-figures';
import { MealRow } from '@/components/planning/meal-row';
import { useToday } from '@/components/store/use-today';
import type { TargetHistory } from '@/domain/budget/targets';
import type { DayKey } from '@/domain/days/day';
import type { Entry } from '@/domain/diary/entry';
import { MEALS } from '@/domain/diary/meal';
import { totalsOf } from '@/domain/diary/totals';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { space } from '@/ui/tokens';
import { EmptySlots } from './empty-slots';
import type { PlanPlace } from './plan-sheet';

interface Props {
  readonly day: DayKey;
  readonly entries: readonly Entry[];
  readonly targets: TargetHistory;
  readonly onOpen: (place: PlanPlace) => void;
}

const styles = StyleSheet.create({ figures: { paddingBottom: space.sm } });

export function DayCard({ day, entries, targets, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const title = format.nearDay(day, useToday());
  const meals = MEALS.map((meal) => ({ meal, helpings: entries.filter((entry) => entry.meal === meal) }));
  const totals = totalsOf(entries);
  const empty = meals.filter(({ helpings }) => helpings.length === 0);
  return (
    <Card rows testID={`plan-day-${day}`}>
      <Row>
        <DayHeading day={day} totals={totals} targets={targets} />
        <IconButton
          icon={Ellipsis}
          tone="quiet"
          label={t('plan.day.more', { day: title })}
          onPress={() => onOpen({ day })}
        />
      </Row>
      {entries.length > 0 && (
        <View style={styles.figures}>
          <DayFigures day={day} totals={totals} targets={targets} />
        </View>
      )}
      {meals.map(
        ({ meal, helpings }) =>
          helpings.length > 0 && (
            <MealRow
              key={meal}
              testID="plan-meal"
              helpings={helpings}
              label={dotted(
                t(`common.meals.${meal}`),
                helpings.every(({ planned }) => !planned) && t('plan.day.eaten'),
              )}
              onPress={() => onOpen({ day, meal })}
            />
          ),
      )}
      <EmptySlots day={day} dayName={title} meals={empty.map(({ meal }) => meal)} />
    </Card>
  );
}
