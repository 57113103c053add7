import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import { ShopChoice } from '@/components/prices/shop-choice';
import { useAct, useSave, useUndoToast } from '@/components/store/use-write';
import { parseMoney } from '@/domain/money/money';
import { orBlank } from '@/domain/numbers/decimal';
import { parseShopName } from '@/domain/shopping/shop-name';
import { finishShopping, undoFinishShopping } from '@/store/shopping/finish-shopping';
import { tickAll } from '@/store/shopping/list-commands';
import type { StoredList } from '@/store/shopping/list-queries';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { Total } from '@/ui/total';
import { namesText } from './purchase-text';
import { useFirstPrices } from './use-first-prices';

interface Props {
  readonly list: StoredList;
  readonly onClose: () => void;
}

export function FinishSheet({ list, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const act = useAct();
  const { save, error } = useSave();
  const undoToast = useUndoToast();
  const [shopName, setShopName] = useState(list.shop ?? '');
  const [receiptText, setReceiptText] = useState('');
  const [tried, setTried] = useState(false);
  const bought = list.lines.filter(({ ticked }) => ticked);
  const firstPrices = useFirstPrices(bought);
  const staying = list.lines.length - bought.length;
  const receipt = orBlank(parseMoney(receiptText, format.marks, format.currency));
  const { totalMinor, unpriced } = list.basket;

  function submit(): void {
    setTried(true);
    const shop = parseShopName(shopName);
    if (!receipt.ok || !shop.ok) return;
    save(
      (tx) => finishShopping(tx, { shop: shop.value, receiptMinor: receipt.value }, firstPrices.productIds),
      (finished) => {
        onClose();
        if (!finished) return;
        undoToast(t('shopping.finish.done', { total: format.money(finished.paidMinor) }), (tx) =>
          undoFinishShopping(tx, finished),
        );
      },
    );
  }

  const footer = (
    <>
      <Notice tone="danger" text={error} />
      {bought.length > 0 ? (
        <Button label={t('shopping.finish.confirm')} onPress={submit} />
      ) : (
        <Button label={t('shopping.finish.tickAll')} onPress={() => act((tx) => tickAll(tx, list.lines))} />
      )}
    </>
  );
  return (
    <Sheet title={t('shopping.list.finish')} onClose={onClose} footer={footer}>
      {bought.length === 0 ? (
        <Text>{t('shopping.finish.nothingTicked')}</Text>
      ) : (
        <>
          <Column gap="xs">
            <Total>{format.money(receipt.ok ? (receipt.value ?? totalMinor) : totalMinor)}</Total>
            <Text variant="note">{t('shopping.finish.items', { count: bought.length })}</Text>
            {unpriced.length > 0 && (
              <Text variant="note">{t('shopping.noPriceFor', { names: namesText(unpriced, t) })}</Text>
            )}
            {staying > 0 && <Text variant="note">{t('shopping.finish.staying', { count: staying })}</Text>}
          </Column>
          <ShopChoice value={shopName} onChange={setShopName} onSubmit={submit} />
          <Field
            keypad="decimal"
            label={t('shopping.trip.receipt')}
            hint={t('shopping.trip.receiptOptional')}
            suffix={format.currency.symbol}
            value={receiptText}
            error={tried && !receipt.ok ? format.problem(receipt.problem) : null}
            onChangeText={setReceiptText}
            onSubmitEditing={submit}
          />
          {firstPrices.question}
        </>
      )}
    </Sheet>
  );
}
