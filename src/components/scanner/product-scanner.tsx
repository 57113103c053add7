import { useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import type { Code } from '@/domain/barcodes/code';
import type { Product } from '@/domain/food/product';
import { confirmItemPart, matchCode } from '@/store/products/barcode-matches';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import type { StackParams } from '../navigation/routes';
import { useGo } from '../navigation/use-go';
import { useServices } from '../store/services';
import { useAct } from '../store/use-write';
import { Scanner } from './scanner';

interface Props {
  /** The screen that this is on. A product that had to be made first comes back to it as `savedProductId`. */
  readonly returnTo: keyof StackParams;
  readonly onProduct: (product: Product) => void;
  /** Reads nothing, as while a sheet covers it. */
  readonly paused?: boolean;
}

/** From a barcode to one of the user's products, by way of the product form where it is new. */
export function ProductScanner({ returnTo, onProduct, paused }: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const act = useAct();
  const { store } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [likely, setLikely] = useState<{ code: Code; products: readonly Product[] } | null>(null);

  function create({ digits }: Code): void {
    setLikely(null);
    go.to('NewProduct', { barcode: digits, scanned: '1', returnTo });
  }

  async function identify(code: Code): Promise<void> {
    const match = await store.read((db) => matchCode(db, code));
    if (match.kind === 'known') onProduct(match.product);
    else if (match.kind === 'likely') setLikely({ code, products: match.products });
    else create(code);
  }

  function confirm(product: Product): void {
    act((tx) => confirmItemPart(tx, product.id), {
      key: product.id,
      onDone() {
        setLikely(null);
        onProduct(product);
      },
    });
  }

  // Not a sheet, since the answer opens one, and iOS cannot present a modal while it dismisses another.
  const question = likely && (
    <Card title={t('scanner.weighed.title', { count: likely.products.length })}>
      <Text tone="quiet">{t('scanner.weighed.text')}</Text>
      {likely.products.map((product) => (
        <Button
          key={product.id}
          kind="tonal"
          label={t('scanner.weighed.yes', { name: product.food.name })}
          onPress={() => confirm(product)}
        />
      ))}
      <Button kind="plain" label={t('scanner.weighed.no')} onPress={() => create(likely.code)} />
      <Button kind="plain" label={t('common.cancel')} onPress={() => setLikely(null)} />
    </Card>
  );

  return (
    <Scanner
      paused={paused}
      question={question}
      onCode={(code) => identify(code).catch(showBoundary)}
      onEnterManually={() => go.to('NewProduct', { returnTo })}
    />
  );
}
