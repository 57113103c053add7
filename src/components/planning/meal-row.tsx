import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Helping } from '@/domain/diary/entry';
import { totalsOf } from '@/domain/diary/totals';
import { ListRow } from '@/ui/list-row';
import { Tag } from '@/ui/tag';
import { briefCost, nameOf } from '../diary/helping-text';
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
  const totals = totalsOf(helpings);
  const foods = helpings.map(({ name, quantity }) =>
    withAmounts && quantity
      ? t('plan.figures.foodAmount', { name, amount: format.quantity(quantity).replace(/ /g, '\u00a0') })
      : nameOf({ name }, t),
  );
  return (
    <ListRow
      {...row}
      title={foods.join(withAmounts ? '\n' : ', ')}
      value={totals.priced > 0 ? briefCost(totals, format, t) : <Tag label={t('common.noPrice')} />}
    />
  );
}
