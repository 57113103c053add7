import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/components/format/use-format';
import { Thumbnail } from '@/components/photos/thumbnail';
import type { Helping } from '@/domain/diary/entry';
import { NUTRIENTS } from '@/domain/nutrition/nutrients';
import { partOf, WHOLE_POT } from '@/domain/recipes/part';
import type { Recipe } from '@/domain/recipes/recipe';
import { foodLacks } from '@/domain/trends/filling-in';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useTableStyles } from '@/ui/table-styles';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { Total } from '@/ui/total';
import { yieldText } from './recipe-text';

const useStyles = makeStyles((colors) => ({
  line: { paddingVertical: 6, borderTopWidth: 1, borderColor: colors.line },
  head: { paddingBottom: space.xs },
}));

/** A recipe's cost and nutrients, for a portion and for the pot. */
export function PotCard({
  recipe: { name, food, makes, photoFile, ingredients },
}: {
  recipe: Recipe;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const table = useTableStyles();
  const [portion, pot] = [partOf(food), partOf(food, WHOLE_POT)];
  const portionName = format.quantity(food.serving);
  const costOf = ({ costMinor }: Helping): string =>
    costMinor === null ? t('common.noPrice') : format.money(costMinor);
  const unpriced = ingredients.filter((ingredient) => foodLacks(ingredient.food, 'cost')).length;
  const lines = [
    { label: t('common.cost'), figureOf: costOf },
    ...NUTRIENTS.map((nutrient) => ({
      label: nutrient === 'kcal' ? format.nutrientLabel(nutrient) : t(`common.nutrientsShort.${nutrient}`),
      figureOf: ({ nutrients }: Helping) => format.nutrient(nutrient, nutrients[nutrient]),
    })),
  ];
  return (
    <Card>
      <Row>
        <Column grow gap="none">
          <Text variant="note">{t('recipes.costOf', { amount: portionName })}</Text>
          <Total tone={portion.costMinor === null ? 'quiet' : 'text'} testID="portion-cost">
            {costOf(portion)}
          </Total>
          <Text variant="note">{t('recipes.makes', { amount: yieldText(makes, format) })}</Text>
        </Column>
        {photoFile && <Thumbnail photoFile={photoFile} name={name} size={96} />}
      </Row>
      <Notice
        text={
          unpriced === 0
            ? null
            : food.priceMinor === null
              ? t('recipes.nonePriced')
              : t('recipes.unpriced', { count: unpriced })
        }
      />
      <View role="table" aria-label={name}>
        <Row wrap role="row" style={[table.line, styles.head]}>
          <View role="cell" style={table.name} />
          {[portionName, t('recipes.wholePot')].map((heading) => (
            <Text key={heading} role="columnheader" variant="note" style={table.figure}>
              {heading}
            </Text>
          ))}
        </Row>
        {lines.map(({ label, figureOf }) => (
          <Row key={label} wrap role="row" style={[table.line, styles.line]}>
            <Text role="rowheader" style={table.name}>
              {label}
            </Text>
            <Text role="cell" variant="strong" style={table.figure}>
              {figureOf(portion)}
            </Text>
            <Text role="cell" tone="quiet" style={table.figure}>
              {figureOf(pot)}
            </Text>
          </Row>
        ))}
      </View>
      {food.nutrientsArePartial && <Text variant="note">{t('recipes.partNutrients')}</Text>}
    </Card>
  );
}
