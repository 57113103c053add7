import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MealChoices } from '@/components/diary/meal-choices';
import { useFormat } from '@/components/format/use-format';
import { useToday } from '@/components/store/use-today';
import type { Meal, Slot } from '@/domain/diary/meal';
import { Button } from '@/ui/button';
import { Choices } from '@/ui/choices';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

export const WAYS = ['saved', 'search', 'scan'] as const;

export type Way = (typeof WAYS)[number];

interface Props {
  readonly slot: Slot;
  readonly way: Way;
  readonly onMeal: (meal: Meal) => void;
  readonly onWay: (way: Way) => void;
  readonly onDone: () => void;
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, paddingLeft: space.xs },
  shrink: { flexShrink: 1 },
});

export function AddEntryHeader({ slot, way, onMeal, onWay, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [isChoosingMeal, setChoosingMeal] = useState(false);
  return (
    <Column gap="none">
      <Row spread>
        <Tap
          aria-label={t('diary.addEntry.changeMeal', { meal: t(`common.meals.${slot.meal}`) })}
          aria-expanded={isChoosingMeal}
          style={styles.title}
          onPress={() => setChoosingMeal(!isChoosingMeal)}
        >
          <Row gap="xs">
            <Text variant="title" style={styles.shrink}>
              {t(`diary.addTo.${slot.meal}`)}
            </Text>
            <Icon shape={ChevronDown} />
          </Row>
          {slot.day !== today && <Text variant="note">{format.nearDay(slot.day, today)}</Text>}
        </Tap>
        <Button kind="plain" label={t('common.done')} onPress={onDone} />
      </Row>
      {isChoosingMeal && (
        <MealChoices
          value={slot.meal}
          onChange={(meal) => {
            onMeal(meal);
            setChoosingMeal(false);
          }}
        />
      )}
      <Choices
        role="tab"
        label={t('diary.addEntry.ways')}
        options={WAYS}
        labelOf={(option) => t(`diary.addEntry.${option}`)}
        value={way}
        onChange={onWay}
      />
    </Column>
  );
}
