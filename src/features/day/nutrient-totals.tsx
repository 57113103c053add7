import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NUTRIENT_FILLS } from '@/components/diary/colors';
import { useFormat } from '@/components/format/use-format';
import type { Totals } from '@/domain/diary/totals';
import { NUTRIENTS, type Nutrients } from '@/domain/nutrition/nutrients';
import { Meter } from '@/ui/meter';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';

const useStyles = makeStyles((_, fontScale) => ({
  all: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  one: { flexGrow: 1, flexBasis: 0, minWidth: 52 * fontScale },
  goal: { gap: 2, paddingTop: space.xs },
}));

export function NutrientTotals({ totals, goals }: { totals: Totals; goals: Nutrients }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  return (
    <View style={styles.all}>
      {NUTRIENTS.map((nutrient) => {
        const isEnergy = nutrient === 'kcal';
        const textOf = isEnergy ? format.energyValue : format.grams;
        const total = totals.nutrients[nutrient];
        const goal = goals[nutrient];
        return (
          <View key={nutrient} style={styles.one}>
            <Text variant="strong" testID={`day-${nutrient}`}>
              {textOf(total)}
            </Text>
            <Text variant="note">
              {isEnergy ? format.energyUnit : t(`common.nutrientsShort.${nutrient}`)}
            </Text>
            {goal !== null && (
              <View style={styles.goal}>
                <Meter thin fraction={total / goal} color={NUTRIENT_FILLS[nutrient]} />
                <Text variant="note">{t('diary.ofGoal', { amount: textOf(goal) })}</Text>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
