import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/components/format/use-format';
import { useToday } from '@/components/store/use-today';
import { budgetOn, goalsOn, type BudgetPeriod, type TargetHistory } from '@/domain/budget/targets';
import { moneyField, parseMoney } from '@/domain/money/money';
import { aboveZero, numberField, orBlank, parseNumber, type NumberProblem } from '@/domain/numbers/decimal';
import { accept, refuse, type Parsed } from '@/domain/numbers/parsed';
import { fromKcal, toKcal, type Nutrient } from '@/domain/nutrition/nutrients';
import { setBudget, setGoal } from '@/store/settings/targets';
import { Card } from '@/ui/card';
import { FieldRow } from '@/ui/field-row';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { SavingField } from './saving-field';

interface Props {
  readonly targets: TargetHistory;
}

const PAIR = [120, 120];
const MAX_GOAL_KCAL = 20_000;
const MAX_GOAL_GRAMS = 2000;

const styles = StyleSheet.create({ endsInNote: { paddingBottom: space.sm } });

/** A target is above 0, and blank means none. */
function useTargetReader(): <Value extends number>(
  parsed: Parsed<Value, NumberProblem>,
  max?: string,
) => Parsed<Value | null, string> {
  const { t } = useTranslation();
  const format = useFormat();
  return (parsed, max) => {
    const target = orBlank(aboveZero(parsed));
    if (target.ok) return target;
    return refuse(target.problem === 'zero' ? t('settings.zero') : format.problem(target.problem, max));
  };
}

function BudgetField({ targets, period }: Props & { period: BudgetPeriod }): ReactNode {
  const { t } = useTranslation();
  const { marks, currency } = useFormat();
  const readTarget = useTargetReader();
  return (
    <SavingField
      label={t(`settings.budget.${period}`)}
      placeholder={t('settings.none')}
      keypad="decimal"
      suffix={currency.symbol}
      large={period === 'day'}
      stored={budgetOn(targets, useToday(), period)}
      show={(amount) => moneyField(amount, marks, currency)}
      read={(text) => readTarget(parseMoney(text, marks, currency))}
      save={(tx, amount) => setBudget(tx, period, amount)}
    />
  );
}

export function BudgetCard({ targets }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('settings.budget.title')}>
      <Column gap="xs">
        <BudgetField targets={targets} period="day" />
        <FieldRow widths={PAIR}>
          <BudgetField targets={targets} period="week" />
          <BudgetField targets={targets} period="month" />
        </FieldRow>
        <Text variant="note">{t('settings.budget.note')}</Text>
      </Column>
    </Card>
  );
}

function GoalField({ targets, nutrient }: Props & { nutrient: Nutrient }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const readTarget = useTargetReader();
  const isEnergy = nutrient === 'kcal';
  const unit = isEnergy ? format.energyUnit : 'kcal';
  const max = isEnergy ? MAX_GOAL_KCAL : MAX_GOAL_GRAMS;
  return (
    <SavingField
      label={t(`settings.goals.${nutrient}`)}
      placeholder={t('settings.none')}
      keypad="decimal"
      suffix={isEnergy ? unit : t('measures.g')}
      stored={goalsOn(targets, useToday())[nutrient]}
      // A goal typed in the other energy unit would otherwise show as 2079.35.
      show={(goal) =>
        numberField(goal && (isEnergy ? Math.round(fromKcal(goal, unit)) || 1 : goal), format.marks)
      }
      read={(text) => {
        const goal = readTarget(
          parseNumber(text, format.marks, fromKcal(max, unit)),
          format.nutrient(nutrient, max),
        );
        return goal.ok ? accept(goal.value && toKcal(goal.value, unit)) : goal;
      }}
      save={(tx, goal) => setGoal(tx, nutrient, goal)}
    />
  );
}

export function GoalsCard({ targets }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('settings.goals.title')} style={styles.endsInNote}>
      <Column gap="xs">
        <FieldRow widths={PAIR}>
          <GoalField targets={targets} nutrient="kcal" />
          <GoalField targets={targets} nutrient="protein" />
        </FieldRow>
        <FieldRow widths={PAIR}>
          <GoalField targets={targets} nutrient="carbs" />
          <GoalField targets={targets} nutrient="fat" />
        </FieldRow>
      </Column>
    </Card>
  );
}
