import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAct } from '@/components/store/use-write';
import { setBudget } from '@/store/settings/targets';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

/** Shown until a budget is set or declined. Declining is recorded as a budget of none. */
export function BudgetPrompt({ onSetBudget }: { onSetBudget: () => void }): ReactNode {
  const { t } = useTranslation();
  const act = useAct();
  return (
    <Card title={t('diary.budgetPrompt.title')}>
      <Text tone="quiet">{t('diary.budgetPrompt.text')}</Text>
      <Row wrap>
        <Button kind="tonal" label={t('diary.budgetPrompt.start')} onPress={onSetBudget} />
        <Button
          kind="plain"
          label={t('diary.budgetPrompt.later')}
          onPress={() => act((tx) => setBudget(tx, 'day', null))}
        />
      </Row>
    </Card>
  );
}
