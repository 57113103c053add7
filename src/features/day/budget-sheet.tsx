import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import { useSave } from '@/components/store/use-write';
import { parseMoney } from '@/domain/money/money';
import { aboveZero } from '@/domain/numbers/decimal';
import { setBudget } from '@/store/settings/targets';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';

export function BudgetSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { save, error } = useSave();
  const [text, setText] = useState('');
  const [wasSubmitted, setSubmitted] = useState(false);
  const budget = aboveZero(parseMoney(text, format.marks, format.currency));

  function submit(): void {
    setSubmitted(true);
    if (budget.ok) save((tx) => setBudget(tx, 'day', budget.value), onClose);
  }

  return (
    <Sheet
      title={t('diary.budgetPrompt.title')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <Field
        large
        autoFocus
        keypad="decimal"
        label={t('diary.budgetPrompt.field')}
        hint={t('diary.budgetPrompt.holds')}
        suffix={format.currency.symbol}
        value={text}
        error={wasSubmitted && !budget.ok ? format.problem(budget.problem) : error}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
