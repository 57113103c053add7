import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { looksMistyped } from '@/domain/barcodes/code';
import { FieldWithButton } from '@/ui/field-with-button';
import { IconButton } from '@/ui/icon-button';
import { lazyPart } from '@/ui/lazy-part';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import type { ProductFormState } from './use-product-form';

const Scanner = lazyPart(async () => (await import('@/components/scanner/scanner')).Scanner);

interface Props {
  readonly form: ProductFormState;
  readonly onScanned: (digits: string) => void;
}

export function BarcodeField({ form, onScanned }: Props): ReactNode {
  const { t } = useTranslation();
  const [isScanning, setScanning] = useState(false);
  const close = (): void => setScanning(false);
  return (
    <>
      <FieldWithButton
        {...form.field('barcode')}
        label={t('products.form.barcode')}
        placeholder={t('products.form.optional')}
        keypad="digits"
        beside={
          <IconButton
            tonal
            icon={ScanBarcode}
            label={t('products.form.scanCode')}
            onPress={() => setScanning(true)}
          />
        }
      />
      {form.code && looksMistyped(form.code) && <Notice tone="warning" text={t('products.form.mistyped')} />}
      {isScanning && (
        <Sheet title={t('products.form.scanCode')} onClose={close}>
          <Scanner
            onEnterManually={close}
            onCode={({ digits }) => {
              close();
              onScanned(digits);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
