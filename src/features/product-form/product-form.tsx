import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { StackPage } from '@/components/navigation/stack-page';
import { useDiscardGuard } from '@/components/navigation/use-discard-guard';
import { useGo } from '@/components/navigation/use-go';
import { PhotoField } from '@/components/photos/photo-field';
import { MendOffers } from '@/components/products/mend-offers';
import { useServices } from '@/components/store/services';
import { useRead } from '@/components/store/use-read';
import { useSave } from '@/components/store/use-write';
import type { ProductDraft } from '@/domain/products/draft';
import type { DraftField } from '@/domain/products/draft-problems';
import { findDuplicate } from '@/store/products/barcode-matches';
import { saveProduct, type SavedProduct } from '@/store/products/save-product';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { SwitchRow } from '@/ui/switch-row';
import { BarcodeField } from './barcode-field';
import { DeleteProduct } from './delete-product';
import { LabelCard } from './label-card';
import { MoreOptions } from './more-options';
import { PackageCard } from './package-card';
import { useProductForm } from './use-product-form';

interface Props {
  /** Null for a new product. */
  readonly id: string | null;
  readonly initial: ProductDraft;
  readonly focusFirst?: DraftField;
  /** Above the fields. */
  readonly notice?: ReactNode;
  /** Under the price. */
  readonly prices?: ReactNode;
  /** The screen that opened the form waits for a product, so an existing one will do. */
  readonly isPicking?: boolean;
  /** Fills a form in which nothing is typed yet from a scanned code. */
  readonly onLookUp?: (digits: string) => void;
  readonly onDone: (productId: string) => void;
}

export function ProductForm({
  id,
  initial,
  focusFirst,
  notice,
  prices,
  isPicking,
  onLookUp,
  onDone,
}: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { store } = useServices();
  const { save, error } = useSave();
  const [saved, setSaved] = useState<SavedProduct | null>(null);
  const form = useProductForm({
    initial,
    focusFirst,
    async onSubmit({ details, code, focus }) {
      if (saved) return;
      // Should this read fail, the barcode's unique index still refuses the save.
      if (await store.read((db) => findDuplicate(db, code, id)).catch(() => null)) return focus('barcode');
      save(
        (tx) => saveProduct(tx, id, details),
        (result) => {
          Keyboard.dismiss();
          setSaved(result);
        },
      );
    },
  });
  const guard = useDiscardGuard(form.isChanged);
  const duplicate = useRead(findDuplicate, saved ? null : form.code, id);

  function finish(productId: string): void {
    guard.release();
    onDone(productId);
  }

  const footer = (
    <>
      <Notice tone="danger" text={error} />
      {duplicate && !saved && (
        <Notice tone="danger" text={t('products.form.duplicate', { name: duplicate.food.name })}>
          <Button
            kind="plain"
            label={t(isPicking ? 'products.form.useExisting' : 'products.form.openExisting')}
            onPress={() => (isPicking ? finish(duplicate.id) : go.to('EditProduct', { id: duplicate.id }))}
          />
        </Notice>
      )}
      <Button label={t('common.save')} onPress={form.submit} />
    </>
  );

  return (
    <StackPage
      title={t(id === null ? 'products.form.newTitle' : 'products.form.editTitle')}
      actions={id !== null && <DeleteProduct id={id} name={initial.name} onDeleted={() => finish(id)} />}
      footer={footer}
    >
      {notice}
      <Card>
        <Field {...form.field('name')} label={t('common.name')} />
        <Row gap="md" top>
          <Field
            {...form.field('brand')}
            grow
            label={t('products.form.brand')}
            placeholder={t('products.form.optional')}
          />
          <PhotoField
            photoFile={form.draft.photoFile}
            name={form.draft.name}
            onChange={(photoFile) => form.edit({ photoFile })}
          />
        </Row>
      </Card>
      <PackageCard form={form}>{prices}</PackageCard>
      <LabelCard form={form} />
      <Card>
        <BarcodeField
          form={form}
          onScanned={(barcode) => (onLookUp && !form.isChanged ? onLookUp(barcode) : form.edit({ barcode }))}
        />
        <SwitchRow
          label={t('products.form.regular')}
          note={t('products.form.regularNote')}
          value={form.draft.isRegular}
          onChange={(isRegular) => form.edit({ isRegular })}
        />
      </Card>
      <MoreOptions form={form} />
      {guard.question}
      {saved && <MendOffers productId={saved.id} mends={saved.mends} onDone={() => finish(saved.id)} />}
    </StackPage>
  );
}
