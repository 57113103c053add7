import Scaling from 'lucide-react-native/icons/scaling';
import TagShape from 'lucide-react-native/icons/tag';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/domain/food/product';
import type { NumberProblem } from '@/domain/numbers/decimal';
import { readPriceDraft, type PriceDraft } from '@/domain/prices/price-draft';
import type { Focusable } from '@/ui/auto-focus';
import { Chip } from '@/ui/chip';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import { dotted } from '../format/formatter';
import { useFormat } from '../format/use-format';
import { shelfUnitText, soldAmountText } from './price-text';
import { ShelfAmountField } from './shelf-amount-field';

export interface PriceProblems {
  readonly price: NumberProblem | null;
  readonly pack: NumberProblem | null;
}

interface Props {
  /** Null for something that is only text, and so has no package size. */
  readonly product: Product | null;
  readonly draft: PriceDraft;
  readonly onChange: (draft: PriceDraft) => void;
  readonly problems: PriceProblems;
  readonly onSubmit: () => void;
  readonly autoFocus: boolean;
  /** The price and the package size alone, for someone who has never met shops or offers. */
  readonly plain?: boolean;
  /** More chips, after "Offer". */
  readonly children?: ReactNode;
}

/** A price tag. The package size is asked for only where it is not known, or on request. */
export function PriceFields({
  product,
  draft,
  onChange,
  problems,
  onSubmit,
  autoFocus,
  plain,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const sizeField = useRef<Focusable>(null);
  const [size, setSize] = useState<'known' | 'unknown' | 'changing'>(draft.pack.count ? 'known' : 'unknown');
  const { price, pack } = readPriceDraft(draft, format);
  const forPack =
    product &&
    pack.ok &&
    dotted(
      t('shopping.price.forPack', { amount: soldAmountText(product.food, pack.value, format, t) }),
      price.ok &&
        !product.soldLoose &&
        shelfUnitText(product.food, { priceMinor: price.value, pack: pack.value }, format, t),
    );
  const sizeIsNext = product !== null && price.ok && draft.pack.count === '';
  return (
    <>
      <Field
        large
        selectTextOnFocus
        autoFocus={autoFocus}
        keypad="decimal"
        label={t('shopping.price.label')}
        suffix={format.currency.symbol}
        value={draft.price}
        hint={forPack || undefined}
        error={problems.price && format.problem(problems.price)}
        enterKeyHint={sizeIsNext ? 'next' : 'done'}
        onChangeText={(text) => onChange({ ...draft, price: text })}
        onSubmitEditing={sizeIsNext ? () => sizeField.current?.focus() : onSubmit}
      />
      {product && (plain || size !== 'known') && (
        <ShelfAmountField
          ref={sizeField}
          autoFocus={size === 'changing'}
          label={t(product.soldLoose ? 'shopping.price.looseSize' : 'shopping.price.packSize')}
          food={product.food}
          value={draft.pack}
          problem={problems.pack}
          onChange={(changed) => onChange({ ...draft, pack: changed })}
          onSubmitEditing={onSubmit}
        />
      )}
      {product && !plain && (
        <Row wrap>
          {size === 'known' && (
            <Chip icon={Scaling} label={t('shopping.price.changeSize')} onPress={() => setSize('changing')} />
          )}
          <Chip
            role="checkbox"
            icon={TagShape}
            label={t('shopping.price.offer')}
            selected={draft.isOffer}
            onPress={() => onChange({ ...draft, isOffer: !draft.isOffer })}
          />
          {children}
        </Row>
      )}
    </>
  );
}
