import type { TFunction } from 'i18next';
import { countField, countRatio } from '@/domain/amounts/count';
import {
  isNamed,
  namedMeasure,
  portionName,
  type Measure,
  type NamedMeasure,
} from '@/domain/amounts/measures';
import type { Quantity } from '@/domain/amounts/quantity';
import { addDays, utcDateOf, type DayKey, type DayRange } from '@/domain/days/day';
import { currencyOf } from '@/domain/money/currency';
import { maxPrice, type Currency } from '@/domain/money/money';
import { marksOfLocale, numberField, type NumberMarks, type NumberProblem } from '@/domain/numbers/decimal';
import { approximate } from '@/domain/numbers/ratio';
import { fromKcal, type EnergyUnit, type Nutrient } from '@/domain/nutrition/nutrients';
import { MAX_NAME_LENGTH, type NameProblem } from '@/domain/text/name';

const DAY_STYLES = {
  /** Wed, Jan 6 */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Wednesday, January 6, 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Jan 6, 2027 */
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Jan 6 */
  dayMonth: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Jan */
  monthShort: { month: 'short' },
  /** Jan 2027 */
  monthYear: { month: 'short', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const MEASURE_KEYS = {
  g: 'g',
  kg: 'kg',
  oz: 'oz',
  lb: 'lb',
  ml: 'ml',
  l: 'l',
  flOzUs: 'flOz',
  flOzUk: 'flOz',
  cupUs: 'cup',
  cupMetric: 'cup',
  tbspUs: 'tbsp',
  tbspMetric: 'tbsp',
  tspUs: 'tsp',
  tspMetric: 'tsp',
  pc: 'pc',
  portion: 'serving',
  serving: 'serving',
  package: 'package',
} as const satisfies Record<Exclude<Measure, NamedMeasure>, string>;

/** Stands for a figure that is not known. */
export const UNKNOWN = '–';

export interface FormatterOptions {
  /** Decides how numbers are written. */
  readonly locale: string;
  /** Differs from `locale` when the app is set to another language than the device. */
  readonly dateLocale: string;
  readonly currency: Currency;
  readonly energyUnit: EnergyUnit;
  readonly t: TFunction;
}

export interface Formatter {
  readonly marks: NumberMarks;
  readonly currency: Currency;
  readonly energyUnit: EnergyUnit;
  /** Takes minor units. A derived figure, such as an average, is rounded here. */
  money(amountMinor: number): string;
  /** Leaves the decimals out, for a chart's axis. */
  wholeMoney(amountMinor: number): string;
  number(value: number, maxDecimals?: number): string;
  percent(fraction: number): string;
  /** In the chosen energy unit, without naming it. */
  energyValue(kcal: number | null): string;
  energy(kcal: number | null): string;
  grams(grams: number | null): string;
  nutrient(nutrient: Nutrient, value: number | null): string;
  /** Its name as a field's label. */
  nutrientLabel(nutrient: Nutrient): string;
  measure(measure: Measure, count?: number): string;
  quantity(quantity: Quantity): string;
  day(day: DayKey, style?: keyof typeof DAY_STYLES): string;
  /** "Today", "Yesterday", "Tomorrow" or the date, with its year where that is not this one. */
  nearDay(day: DayKey, today: DayKey): string;
  dayRange(range: DayRange): string;
  /** The message for a field. `max` is the limit that "tooLarge" names, by default the highest price. */
  problem(problem: NumberProblem | NameProblem, max?: string): string;
}

/** Intl's formats are slow to make, so each is made once and only when needed. */
function once<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

/** Joins the parts of a line that are there. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function createFormatter({
  locale,
  dateLocale,
  currency,
  energyUnit,
  t,
}: FormatterOptions): Formatter {
  const marks = marksOfLocale(locale);
  const numbers = (options: Intl.NumberFormatOptions): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, { numberingSystem: 'latn', ...options });
  const plain = once((maximumFractionDigits: number) => numbers({ maximumFractionDigits }));
  const percents = once((maximumFractionDigits: number) =>
    numbers({ style: 'percent', maximumFractionDigits }),
  );
  const moneys = once((digits: number) =>
    numbers({
      style: 'currency',
      currency: currency.code,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    }),
  );
  const dates = once(
    (style: keyof typeof DAY_STYLES) =>
      new Intl.DateTimeFormat(dateLocale, { ...DAY_STYLES[style], calendar: 'gregory', timeZone: 'UTC' }),
  );

  const usualSymbol = currencyOf(currency.code, locale).symbol;

  // Hermes has no formatToParts on iOS, so the user's own symbol takes the place of the usual one.
  function moneyWith(amountMinor: number, digits: number): string {
    const text = moneys(digits).format(Math.round(amountMinor) / 10 ** currency.decimals);
    if (currency.symbol === usualSymbol) return text;
    const [before = '', after = ''] = text.split(usualSymbol);
    const gap = /[A-Za-z.]$/.test(currency.symbol) ? '\u00a0' : '';
    return before + currency.symbol + after.replace(/^\s?(?=\d)/, gap);
  }

  const format: Formatter = {
    marks,
    currency,
    energyUnit,
    money: (amountMinor) => moneyWith(amountMinor, currency.decimals),
    wholeMoney: (amountMinor) => moneyWith(amountMinor, 0),
    number: (value, maxDecimals = 0) => plain(maxDecimals).format(value),
    percent: (fraction) => percents(0).format(fraction),
    energyValue: (kcal) => (kcal === null ? UNKNOWN : format.number(fromKcal(kcal, energyUnit))),
    energy: (kcal) => `${format.energyValue(kcal)} ${energyUnit}`,
    grams: (grams) =>
      grams === null ? UNKNOWN : `${format.number(grams, grams < 10 ? 1 : 0)} ${t('measures.g')}`,
    nutrient: (nutrient, value) => (nutrient === 'kcal' ? format.energy(value) : format.grams(value)),
    nutrientLabel: (nutrient) =>
      nutrient === 'kcal' && energyUnit === 'kJ' ? t('common.energy') : t(`common.nutrients.${nutrient}`),
    measure: (measure, count = 2) =>
      isNamed(measure) ? portionName(measure) : t(`measures.${MEASURE_KEYS[measure]}`, { count }),
    quantity({ count, measure }) {
      // An imported amount may have no unit.
      if (measure === namedMeasure('')) return countField(count, marks);
      const value = approximate(countRatio(count));
      // A portion's name is the user's own word, whose plural is not known.
      const times = isNamed(measure) && value > 1 ? ' ×' : '';
      return `${countField(count, marks)}${times} ${format.measure(measure, Math.max(1, value))}`;
    },
    day: (day, style = 'short') => dates(style).format(utcDateOf(day)),
    nearDay(day, today) {
      if (day === today) return t('common.today');
      if (day === addDays(today, -1)) return t('common.yesterday');
      if (day === addDays(today, 1)) return t('common.tomorrow');
      return format.day(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'date');
    },
    dayRange: ({ from, to }) =>
      from === to
        ? format.day(from, 'date')
        : `${format.day(from, from.slice(0, 4) === to.slice(0, 4) ? 'dayMonth' : 'date')} – ${format.day(to, 'date')}`,
    problem: (
      problem,
      max = problem === 'tooLong' ? String(MAX_NAME_LENGTH) : format.money(maxPrice(currency)),
    ) => t(`problems.${problem}`, { max, example: numberField(2.5, marks) }),
  };
  return format;
}
