import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGo } from '@/components/navigation/use-go';
import type { DayKey } from '@/domain/days/day';
import type { Meal } from '@/domain/diary/meal';
import { Icon } from '@/ui/icon';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

interface Props {
  readonly day: DayKey;
  /** The day as it is spoken. */
  readonly dayName: string;
  readonly meals: readonly Meal[];
}

const useStyles = makeStyles((colors) => ({
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingBottom: space.sm },
  // Four slots that do not fit one line wrap two by two.
  pair: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  slot: {
    flexGrow: 1,
    alignItems: 'center',
    padding: 6,
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.line,
  },
  wide: { flexDirection: 'row', gap: space.xs },
}));

/** The meals of a day that have nothing yet. Each leads to Add Entry. */
export function EmptySlots({ day, dayName, meals }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const go = useGo();
  if (meals.length === 0) return null;
  const pairs = meals.length === 4 ? [meals.slice(0, 2), meals.slice(2)] : [meals];
  return (
    <View style={styles.slots}>
      {pairs.map((pair) => (
        <View key={pair[0]} style={styles.pair}>
          {pair.map((meal) => (
            <Tap
              key={meal}
              aria-label={t(`plan.day.add.${meal}`, { day: dayName })}
              style={[styles.slot, meals.length <= 2 && styles.wide]}
              onPress={() => go.to('AddEntry', { day, meal })}
            >
              <Icon shape={Plus} tone="accent" size={16} />
              <Text variant="note" tone="text">
                {t(`common.meals.${meal}`)}
              </Text>
            </Tap>
          ))}
        </View>
      ))}
    </View>
  );
}
