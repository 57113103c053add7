import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { daysCovered, type Reading } from '@/domain/csv/reading';
import { totalsOf } from '@/domain/diary/totals';
import { NUTRIENTS } from '@/domain/nutrition/nutrients';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { Total } from '@/ui/total';
import { CostLabel } from '../diary/cost-label';
import { dotted, UNKNOWN } from '../format/formatter';
import { useFormat } from '../format/use-format';
import type { Preview } from './use-csv-preview';

const EXAMPLE_ROWS = 3;
const COLUMNS_NAMED = 8;

function EntryTotals({ entries }: Pick<Reading, 'entries'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const days = daysCovered(entries);
  if (days === null) return null;
  const { costMinor, priced, unpriced, nutrients, unknown } = totalsOf(entries);
  const count = t('common.entries', { count: entries.length });
  return (
    <Column gap="md">
      <Column gap="none">
        <Total>{priced > 0 ? format.money(costMinor) : count}</Total>
        <Text>{dotted(priced > 0 && count, format.dayRange(days))}</Text>
        {unpriced > 0 && (
          <Text variant="note">
            {priced > 0 ? t('common.unpriced', { count: unpriced }) : t('csv.noCosts')}
          </Text>
        )}
      </Column>
      <Row wrap spread gap="lg">
        {NUTRIENTS.map((nutrient) => (
          <Column key={nutrient} gap="none">
            <Text variant="strong">
              {unknown[nutrient] < entries.length ? format.nutrient(nutrient, nutrients[nutrient]) : UNKNOWN}
            </Text>
            <Text variant="note">
              {nutrient === 'kcal' ? format.nutrientLabel(nutrient) : t(`common.nutrientsShort.${nutrient}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

/** The count, days and totals of the rows that can be read, and what will happen to some of them. */
export const ImportSummary = memo(function ImportSummary({ preview }: { preview: Preview }): ReactNode {
  const { t } = useTranslation();
  const { entries, products, notFood, adjusted } = preview.reading;
  const { kind, unused } = preview.table;
  const counts = {
    knownEntries: entries.length - preview.fresh.entries,
    knownProducts: products.length - preview.fresh.products,
    planned: entries.filter(({ planned }) => planned).length,
    lacking: entries.filter(({ nutrients }) => Object.values(nutrients).includes(null)).length,
    notFood,
    ...adjusted,
  };
  const notes = (Object.keys(counts) as (keyof typeof counts)[]).filter((note) => counts[note] > 0);
  // Other apps export dozens of nutrients that nobody expects here, but a person's own column may be a surprise.
  const namesUnused = (kind === 'diary' || kind === 'products') && unused.length > 0;
  const columns = [...unused.slice(0, COLUMNS_NAMED), ...(unused.length > COLUMNS_NAMED ? ['…'] : [])].join(
    ', ',
  );
  return (
    <>
      <EntryTotals entries={entries} />
      {products.length > 0 && <Total>{t('csv.products', { count: products.length })}</Total>}
      {entries.length + products.length === 0 && <Text>{t('csv.noRows')}</Text>}
      {notes.map((note) => (
        <Text key={note} tone="quiet">
          {t(`csv.notes.${note}`, { count: counts[note] })}
        </Text>
      ))}
      {namesUnused && <Text tone="quiet">{t('csv.notes.unusedColumns', { columns })}</Text>}
    </>
  );
});

/** The first rows as they were understood, which shows a misread column at a glance. */
export function ExampleRows({ reading: { entries, products } }: { reading: Reading }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (entries.length + products.length === 0) return null;
  return (
    <Column gap="none">
      <Text variant="label" tone="quiet">
        {t('csv.firstRows')}
      </Text>
      {entries.slice(0, EXAMPLE_ROWS).map((entry, index) => (
        <ListRow
          key={index}
          title={entry.name || t('common.unnamed')}
          note={dotted(
            format.day(entry.day, 'dayMonth'),
            t(`common.meals.${entry.meal}`),
            entry.quantity && format.quantity(entry.quantity),
            entry.nutrients.kcal !== null && format.energy(entry.nutrients.kcal),
          )}
          value={<CostLabel helping={entry} />}
        />
      ))}
      {products.slice(0, EXAMPLE_ROWS).map(({ details: { food, brand }, shop }, index) => (
        <ListRow
          key={index}
          title={food.name}
          note={dotted(brand, food.pack && format.quantity(food.pack), shop)}
          value={<CostLabel helping={{ costMinor: food.priceMinor, food }} />}
        />
      ))}
    </Column>
  );
}
