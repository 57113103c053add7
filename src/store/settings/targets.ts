import type { BudgetPeriod, TargetHistory } from '@/domain/budget/targets';
import type { Minor } from '@/domain/money/money';
import type { Nutrient } from '@/domain/nutrition/nutrients';
import type { Db, Tx } from '../db/store';

export async function loadTargets(db: Db): Promise<TargetHistory> {
  const [budgets, goals] = await Promise.all([
    db.selectFrom('budget').selectAll().orderBy('fromDay').execute(),
    db.selectFrom('goal').selectAll().orderBy('fromDay').execute(),
  ]);
  return { budgets, goals };
}

// After flying west, the last change can be dated tomorrow. It must not outrank this one, so it goes.

export async function setBudget(
  { db, today }: Tx,
  period: BudgetPeriod,
  amountMinor: Minor | null,
): Promise<void> {
  await db.deleteFrom('budget').where('period', '=', period).where('fromDay', '>=', today).execute();
  await db.insertInto('budget').values({ period, fromDay: today, amountMinor }).execute();
}

export async function setGoal({ db, today }: Tx, nutrient: Nutrient, amount: number | null): Promise<void> {
  await db.deleteFrom('goal').where('nutrient', '=', nutrient).where('fromDay', '>=', today).execute();
  await db.insertInto('goal').values({ nutrient, fromDay: today, amount }).execute();
}
