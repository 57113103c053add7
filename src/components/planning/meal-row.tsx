import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Helping } from '@/domain/diary/entry';
import { totalsOf } from '@/domain/diary/totals';
import { ListRow } from '@/ui/list-row';
import { Tag } from '@/ui/tag';
import { useFormat } from '../format/use-format';

interface Props {
  readonly helpings: readonly Helping[];
  /** Which meal it is, and whatever else there is to say. */
  readonly note: string;
  readonly withAmounts?: boolean;
  readonly onPress?: () => void;
  readonly action?: ReactNode;
  readonly testID?: string;
}

/** A whole meal on one row: its foods and what they cost together. */
export function MealRow({ helpings, withAmounts, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { costMinor, priced } = totalsOf(helpings);
  const foods = helpings.map(({ name, quantity }) =>
    withAmounts && quantity
      ? t('plan.figures.foodAmount', { name, amount: format.quantity(quantity).replace(/ /g, '\u00a0') })
      : name || t('common.unnamed'),
  );
  return (
    <ListRow
      {...row}
      title={foods.join(withAmounts ? '\n' : ', ')}
      value={priced > 0 ? format.money(costMinor) : <Tag label={t('common.noPrice')} />}
    />
  );
}
