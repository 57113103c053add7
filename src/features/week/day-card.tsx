import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { useGo } from '@/components/navigation/use-go';
import { DayFigures } from '@/components/planning/day-figures';
import { MealRow } from '@/components/planning/meal-row';
import { useToday } from '@/components/store/use-today';
import type { TargetHistory } from '@/domain/budget/targets';
import type { DayKey } from '@/domain/days/day';
import type { Entry } from '@/domain/diary/entry';
import { MEALS } from '@/domain/diary/meal';
import { totalsOf } from '@/domain/diary/totals';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { space } from '@/ui/tokens';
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
  const go = useGo();
  const title = format.nearDay(day, useToday());
  const meals = MEALS.map((meal) => ({ meal, helpings: entries.filter((entry) => entry.meal === meal) }));
  const empty = meals.filter(({ helpings }) => helpings.length === 0);
  return (
    <Card
      rows
      title={title}
      testID={`plan-day-${day}`}
      aside={
        <IconButton
          icon={Ellipsis}
          tone="quiet"
          label={t('plan.day.more', { day: title })}
          onPress={() => onOpen({ day })}
        />
      }
    >
      {entries.length > 0 && (
        <View style={styles.figures}>
          <DayFigures day={day} totals={totalsOf(entries)} targets={targets} />
        </View>
      )}
      {meals.map(
        ({ meal, helpings }) =>
          helpings.length > 0 && (
            <MealRow
              key={meal}
              testID="plan-meal"
              helpings={helpings}
              note={dotted(
                t(`common.meals.${meal}`),
                helpings.every(({ planned }) => !planned) && t('plan.day.eaten'),
              )}
              onPress={() => onOpen({ day, meal })}
            />
          ),
      )}
      {empty.length > 0 && (
        <Row wrap>
          {empty.map(({ meal }) => (
            <Chip
              key={meal}
              icon={Plus}
              label={t(`common.meals.${meal}`)}
              aria-label={t(`plan.day.add.${meal}`, { day: title })}
              onPress={() => go.to('AddEntry', { day, meal })}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
