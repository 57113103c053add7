import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { budgetStatus } from '@/domain/budget/budget-status';
import { addDays } from '@/domain/days/day';
import { totalsOf } from '@/domain/diary/totals';
import type { Nutrient } from '@/domain/nutrition/nutrients';
import type { WidgetSnapshot } from '@/store/widgets/snapshot';
import type { WidgetFace, WidgetTimeline } from '../../../widgets/face';
import type { Formatter } from '../format/formatter';

type BudgetPart = Pick<
  WidgetFace,
  'budget' | 'status' | 'progress' | 'balance' | 'ringAmount' | 'ringCaption'
>;

function budgetPart({ eaten, budgetMinor }: WidgetSnapshot, format: Formatter, t: TFunction): BudgetPart {
  if (budgetMinor === null) {
    return {
      budget: t('phone.widget.noBudget'),
      status: 'noBudget',
      progress: 0,
      balance: '',
      ringAmount: format.money(eaten.costMinor),
      ringCaption: t('phone.widget.ring.spent'),
    };
  }
  const status = budgetStatus(eaten.costMinor, budgetMinor);
  const amount = format.money(Math.abs(budgetMinor - eaten.costMinor));
  const balances = { within: 'common.left', close: 'phone.widget.onlyLeft', over: 'common.overBy' } as const;
  return {
    budget: t('phone.widget.ofBudget', { budget: format.money(budgetMinor) }),
    status,
    progress: Math.min(1, eaten.costMinor / budgetMinor),
    balance: t(balances[status], { amount }),
    ringAmount: amount,
    ringCaption: t(status === 'over' ? 'phone.widget.ring.over' : 'phone.widget.ring.left'),
  };
}

/** The one place that decides what widgets say. */
export function widgetFace(snapshot: WidgetSnapshot, format: Formatter, t: TFunction): WidgetFace {
  const { entries, costMinor, nutrients, unknown, unpriced } = snapshot.eaten;
  const amountOf = (nutrient: Nutrient): string => {
    const isAllUnknown = entries > 0 && unknown[nutrient] === entries && nutrients[nutrient] === 0;
    if (isAllUnknown) return format.nutrient(nutrient, null);
    const amount = format.nutrient(nutrient, nutrients[nutrient]);
    if (unknown[nutrient] === 0) return amount;
    return amount.replace(/^.*\d/, (figure) => t('diary.atLeast', { amount: figure }));
  };
  const face = {
    ...budgetPart(snapshot, format, t),
    title: t('common.today'),
    spent: format.money(costMinor),
    energy: amountOf('kcal'),
    unpriced: unpriced > 0 ? t('common.unpriced', { count: unpriced }) : '',
    macros: (['protein', 'carbs', 'fat'] as const).map((nutrient) => ({
      label: t(`common.nutrientsShort.${nutrient}`),
      amount: amountOf(nutrient),
    })),
  };
  const spoken = [face.spent, face.budget, face.balance, face.energy, face.unpriced]
    .filter(Boolean)
    .join(', ');
  return { ...face, spoken };
}

export function widgetTimeline(
  snapshot: WidgetSnapshot,
  format: Formatter,
  t: TFunction,
  dateLocale: string,
): WidgetTimeline {
  return {
    day: snapshot.day,
    endsAtMs: dayjs(addDays(snapshot.day, 1)).valueOf(),
    today: widgetFace(snapshot, format, t),
    // Planned entries wait for a tap in the app, so a new day always starts empty.
    later: widgetFace({ ...snapshot, eaten: totalsOf([]) }, format, t),
    dateLocale,
  };
}
