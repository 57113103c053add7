import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { usePreferences } from '@/components/format/use-format';
import { useAct } from '@/components/store/use-write';
import { currencyOf } from '@/domain/money/currency';
import { accept, refuse, type Parsed } from '@/domain/numbers/parsed';
import type { EnergyUnit } from '@/domain/nutrition/nutrients';
import { isLanguage, LANGUAGES, type Language } from '@/locales/languages';
import { updateSettings } from '@/store/settings/settings';
import { Card } from '@/ui/card';
import { Choices } from '@/ui/choices';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { currencyName } from './currency-names';
import { CurrencySheet } from './currency-sheet';
import { SavingField } from './saving-field';

const MAX_SYMBOL_LENGTH = 6;
const ENERGY_UNITS: readonly EnergyUnit[] = ['kcal', 'kJ'];
const LANGUAGE_CHOICES: readonly (Language | 'device')[] = [
  'device',
  ...(Object.keys(LANGUAGES) as Language[]),
];

function NamedChoices<Value extends string>(choices: ComponentProps<typeof Choices<Value>>): ReactNode {
  return (
    <Column gap="none">
      <Text variant="label" tone="quiet" aria-hidden>
        {choices.label}
      </Text>
      <Choices {...choices} />
    </Column>
  );
}

function SymbolField(): ReactNode {
  const { t } = useTranslation();
  const { format, locale } = usePreferences();
  const { code, symbol, decimals } = format.currency;

  function read(text: string): Parsed<string, string> {
    const typed = text.trim();
    // A digit would change how every amount reads, and so would a mark at the front of one.
    if (/\d|^[.,+\-−]+$/.test(typed)) return refuse(t('settings.currency.notASymbol'));
    if (Array.from(typed).length > MAX_SYMBOL_LENGTH)
      return refuse(format.problem('tooLong', String(MAX_SYMBOL_LENGTH)));
    return accept(typed || currencyOf(code, locale).symbol);
  }

  return (
    <SavingField
      label={t('settings.currency.symbol')}
      autoCapitalize="none"
      hint={t('settings.currency.example', { amount: format.money(12.5 * 10 ** decimals) })}
      stored={symbol}
      show={(text) => text}
      read={read}
      save={(tx, currencySymbol) => updateSettings(tx, { currencySymbol })}
    />
  );
}

export function DisplayCard(): ReactNode {
  const { t } = useTranslation();
  const { settings, language } = usePreferences();
  const act = useAct();
  const [isChoosingCurrency, setChoosingCurrency] = useState(false);
  const { code } = settings.currency;
  // Dismissing the keyboard saves a half-typed field in the unit that it was typed in.
  return (
    <Card title={t('settings.display')}>
      <ListRow
        chevron
        title={t('settings.currency.title')}
        note={currencyName(code, language)}
        value={code}
        onPress={() => {
          Keyboard.dismiss();
          setChoosingCurrency(true);
        }}
      />
      <SymbolField />
      <NamedChoices
        label={t('settings.energyUnit')}
        options={ENERGY_UNITS}
        labelOf={(unit) => unit}
        value={settings.energyUnit}
        onChange={(energyUnit) => {
          Keyboard.dismiss();
          act((tx) => updateSettings(tx, { energyUnit }));
        }}
      />
      <NamedChoices
        label={t('settings.language')}
        options={LANGUAGE_CHOICES}
        labelOf={(choice) => (choice === 'device' ? t('settings.deviceLanguage') : LANGUAGES[choice].name)}
        value={isLanguage(settings.language) ? settings.language : 'device'}
        onChange={(choice) =>
          act((tx) => updateSettings(tx, { language: choice === 'device' ? null : choice }))
        }
      />
      {isChoosingCurrency && <CurrencySheet onClose={() => setChoosingCurrency(false)} />}
    </Card>
  );
}
