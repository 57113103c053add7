import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/components/format/use-format';
import { useSave } from '@/components/store/use-write';
import { currencyOf } from '@/domain/money/currency';
import { minor, moneyField, type Currency } from '@/domain/money/money';
import { changeCurrency, wouldLoseDecimals } from '@/store/settings/currency-change';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';
import { allCurrencies, searchCurrencies } from './currency-names';

/** An amount with every decimal in use, to show what rounding does. */
const EXAMPLE = 4.678;

export function CurrencySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { format, language, locale } = usePreferences();
  const current = format.currency.code;
  const toast = useToast();
  const [choosing, rounding] = [useSave(), useSave()];
  const [typed, setTyped] = useState('');
  const [lossy, setLossy] = useState<Currency | null>(null);
  const currencies = useMemo(() => allCurrencies([current], language), [current, language]);
  const found = searchCurrencies(currencies, typed);

  function finish({ code }: Currency): void {
    onClose();
    toast({ text: t('settings.currency.changed', { code }) });
  }

  function choose(code: string): void {
    if (code === current) return onClose();
    const currency = currencyOf(code, locale);
    choosing.save(
      async (tx) => {
        const mustAsk = await wouldLoseDecimals(tx.db, currency);
        if (!mustAsk) await changeCurrency(tx, currency);
        return mustAsk;
      },
      (mustAsk) => (mustAsk ? setLossy(currency) : finish(currency)),
    );
  }

  const exampleIn = (currency: Currency): string =>
    `${moneyField(minor(Math.round(EXAMPLE * 10 ** currency.decimals)), format.marks, currency)} ${currency.code}`;

  return (
    <Sheet
      tall
      title={t('settings.currency.title')}
      subtitle={t('settings.currency.neverConverted')}
      onClose={onClose}
    >
      <Field
        hideLabel
        autoFocus
        label={t('settings.currency.search')}
        placeholder={t('settings.currency.search')}
        keypad="search"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => found[0] && choose(found[0].code)}
      />
      <Notice tone="danger" text={choosing.error} />
      {found.length === 0 && <Text tone="quiet">{t('settings.currency.noMatch')}</Text>}
      <LongList
        bare
        items={found}
        keyOf={({ code }) => code}
        renderItem={({ code, name }) => (
          <ListRow
            title={name}
            note={code}
            tone={code === current ? 'accent' : 'text'}
            aria-current={code === current}
            value={code === current && <Icon shape={Check} tone="accent" />}
            onPress={() => choose(code)}
          />
        )}
      />
      {lossy && (
        <ConfirmSheet
          destructive
          title={t('settings.currency.roundTitle', { code: lossy.code })}
          text={t('settings.currency.roundText', {
            code: lossy.code,
            before: exampleIn(format.currency),
            after: exampleIn(lossy),
          })}
          confirmLabel={t('settings.currency.roundConfirm')}
          error={rounding.error}
          onCancel={() => setLossy(null)}
          onConfirm={() =>
            rounding.save(
              (tx) => changeCurrency(tx, lossy),
              () => finish(lossy),
            )
          }
        />
      )}
    </Sheet>
  );
}
