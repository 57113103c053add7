import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/components/format/use-format';
import { ShelfAmountField } from '@/components/prices/shelf-amount-field';
import { countRatio } from '@/domain/amounts/count';
import { unitOf } from '@/domain/amounts/measures';
import type { Product } from '@/domain/food/product';
import type { NumberProblem } from '@/domain/numbers/decimal';
import { approximate } from '@/domain/numbers/ratio';
import { readAmount, type AmountDraft } from '@/domain/prices/price-draft';
import { MAX_PACK_COUNT } from '@/domain/products/draft-sizes';
import type { BoughtMeasure, Purchase } from '@/domain/shopping/purchase';
import { Field } from '@/ui/field';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';

interface Props {
  readonly product: Product | null;
  readonly pack: Purchase['pack'];
  readonly value: AmountDraft<BoughtMeasure>;
  readonly onChange: (value: AmountDraft<BoughtMeasure>) => void;
  readonly problem: NumberProblem | null;
  readonly autoFocus: boolean;
  readonly onSubmit: () => void;
}

/** Level with the field, below its label. */
const styles = StyleSheet.create({ step: { marginTop: 25 } });

/** How much is bought: a number of packages, or the weight of something loose. */
export function BoughtField({
  product,
  pack,
  value,
  onChange,
  problem,
  autoFocus,
  onSubmit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { count, measure } = value;
  if (product && measure !== 'package') {
    return (
      <ShelfAmountField
        label={t('shopping.item.amount')}
        autoFocus={autoFocus}
        food={product.food}
        value={{ count, measure }}
        allows={(other) => pack === null || unitOf(other) === unitOf(pack.measure)}
        problem={problem}
        onChange={onChange}
        onSubmitEditing={onSubmit}
      />
    );
  }
  const read = readAmount(value, format.marks);
  const packs = read.ok ? approximate(countRatio(read.value.count)) : 0;
  const stepTo = (whole: number): void => onChange({ measure, count: String(whole) });
  return (
    <Row top>
      <Field
        grow
        selectTextOnFocus
        keypad="amount"
        label={t(measure === 'package' ? 'shopping.item.packages' : 'shopping.item.amount')}
        suffix={measure === 'package' ? undefined : format.measure(measure)}
        value={count}
        error={problem && format.problem(problem, format.number(MAX_PACK_COUNT))}
        onChangeText={(text) => onChange({ measure, count: text })}
        onSubmitEditing={onSubmit}
      />
      <IconButton
        tonal
        icon={Minus}
        label={t('shopping.item.fewer')}
        style={styles.step}
        disabled={packs <= 1}
        onPress={() => stepTo(Math.ceil(packs) - 1)}
      />
      <IconButton
        tonal
        icon={Plus}
        label={t('shopping.item.more')}
        style={styles.step}
        onPress={() => stepTo(Math.floor(packs) + 1)}
      />
    </Row>
  );
}
