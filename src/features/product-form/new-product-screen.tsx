import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import type { Navigation, ScreenProps } from '@/components/navigation/routes';
import { StackPage } from '@/components/navigation/stack-page';
import { productLookup } from '@/components/reference/product-lookup';
import { looksMistyped, parseCode } from '@/domain/barcodes/code';
import { blankDraft } from '@/domain/products/draft';
import { draftOfLookup, firstMissingField } from '@/domain/products/scanned-draft';
import type { LookupResult } from '@/domain/reference/lookup-result';
import { Notice } from '@/ui/notice';
import { Spinner } from '@/ui/spinner';
import { Text } from '@/ui/text';
import { ProductForm } from './product-form';
import { useLeaveForm } from './use-leave-form';

/** Undefined while it is looked up. A lookup that fails is a miss. */
function useLookup(digits: string | null): LookupResult | null | undefined {
  const [answer, setAnswer] = useState<{ digits: string; found: LookupResult | null } | null>(null);
  useEffect(() => {
    if (digits === null) return;
    void productLookup
      .find(digits)
      .catch(() => null)
      .then((found) => setAnswer({ digits, found }));
  }, [digits]);
  if (digits === null) return null;
  return answer?.digits === digits ? answer.found : undefined;
}

export function NewProductScreen({ route: { params = {} } }: ScreenProps<'NewProduct'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation<Navigation>();
  const leave = useLeaveForm(params.returnTo);
  // A link that repeats a parameter gives a list.
  const name = String(params.name ?? '');
  const barcode = String(params.barcode ?? '');
  const isScanned = params.scanned !== undefined && barcode !== '';
  const found = useLookup(isScanned ? barcode : null);
  const initial = useMemo(
    () =>
      found
        ? draftOfLookup(found, format.energyUnit, format)
        : { ...blankDraft(format.energyUnit), name, barcode },
    [found, format, name, barcode],
  );

  if (found === undefined) {
    return (
      <StackPage title={t('products.form.newTitle')}>
        <Spinner label={t('products.form.lookingUp')} />
      </StackPage>
    );
  }
  const code = parseCode(barcode);
  const notice = found ? (
    <Notice text={t(initial.packCount === '' ? 'products.form.foundWithoutSize' : 'products.form.found')} />
  ) : (
    <Notice text={t('products.form.offline')}>
      <Text variant="note">{t('products.form.notListed', { digits: barcode })}</Text>
      {code.ok && looksMistyped(code.value) && (
        <Text variant="note" tone="warning">
          {t('products.form.scanMistyped')}
        </Text>
      )}
    </Notice>
  );
  return (
    <ProductForm
      id={null}
      initial={initial}
      focusFirst={firstMissingField(initial)}
      notice={isScanned && notice}
      isPicking={params.returnTo !== undefined}
      onLookUp={(digits) => navigation.setParams({ barcode: digits, scanned: '1' })}
      onDone={leave}
    />
  );
}
