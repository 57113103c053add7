import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { helpingOf } from '@/domain/diary/entry';
import { totalsOf } from '@/domain/diary/totals';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { CostLabel } from '../diary/cost-label';
import { amountAndEnergy, briefCost, leftText, totalsNote } from '../diary/helping-text';
import { dotted } from '../format/formatter';
import { usePreferences } from '../format/use-format';
import { Thumbnail } from '../photos/thumbnail';
import { hasSameData } from '../store/same-data';
import type { PickerRow } from './picker-rows';

interface Props {
  readonly row: PickerRow;
  /** Shows names alone, for a list where servings mean nothing. */
  readonly hideFigures?: boolean;
  readonly quickLabel?: (name: string) => string;
  readonly onOpen: (row: PickerRow) => void;
  readonly onQuickPick?: (row: PickerRow) => void;
}

const styles = StyleSheet.create({ heading: { paddingTop: space.sm } });

function RowView({ row, hideFigures, quickLabel, onOpen, onQuickPick }: Props): ReactNode {
  const { t, format } = usePreferences();
  const name = row.kind === 'meal' ? row.meal.name : row.choice.food.name;

  function details(): { note: string; value?: ReactNode; leading?: ReactNode } {
    if (row.kind === 'meal') {
      const totals = totalsOf(row.meal.helpings);
      return {
        note: dotted(t('diary.savedMeals.foods', { count: totals.entries }), totalsNote(totals, format, t)),
        value: briefCost(totals, format, t),
      };
    }
    const { choice, typed } = row;
    const { food, origin } = choice;
    const own = 'isRegular' in choice ? choice : null;
    const helping = hideFigures ? null : ((typed && helpingOf(food, typed)) ?? helpingOf(food, food.serving));
    const kind =
      origin.kind === 'builtIn'
        ? origin.brand
        : origin.kind === 'recipe'
          ? t('diary.picker.recipe')
          : own?.brand;
    return {
      note: dotted(
        kind,
        own && origin.kind === 'batch' && leftText(own, format, t),
        helping && amountAndEnergy(helping, format),
      ),
      // No built-in food has a price, so a tag on each would say nothing.
      value: helping && own && <CostLabel helping={helping} />,
      leading: own?.photoFile && <Thumbnail photoFile={own.photoFile} name={name} size={36} />,
    };
  }

  const label = quickLabel?.(name) ?? t('diary.picker.log', { name });
  return (
    <>
      {row.heading && (
        <Text variant="label" tone="quiet" role="heading" aria-level={2} style={styles.heading}>
          {t(`diary.picker.${row.heading}`)}
        </Text>
      )}
      <ListRow
        testID="food-row"
        title={name}
        {...details()}
        action={
          onQuickPick && <IconButton tonal icon={Plus} label={label} onPress={() => onQuickPick(row)} />
        }
        onPress={() => onOpen(row)}
      />
    </>
  );
}

// Each read and each keystroke makes its rows anew, and most of them say what they said before.
export const PickerRowView = memo(RowView, hasSameData);
