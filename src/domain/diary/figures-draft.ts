import { moneyField, parseMoney, type Currency } from '../money/money';
import { numberField, orBlank, parseNumber, type NumberMarks, type NumberProblem } from '../numbers/decimal';
import { accept, type Parsed } from '../numbers/parsed';
import {
  editableEnergy,
  fromKcal,
  NUTRIENTS,
  perNutrient,
  toKcal,
  UNKNOWN_NUTRIENTS,
  type EnergyUnit,
  type Nutrient,
} from '../nutrition/nutrients';
import { parseName, type NameProblem } from '../text/name';
import type { Helping } from './entry';

/** What a quick add is made of. Any of it may be left out. */
export type Figures = Pick<Helping, 'name' | 'costMinor' | 'nutrients'>;

export type FigureField = 'name' | 'cost' | Nutrient;
export type FigureTexts = Readonly<Record<FigureField, string>>;
export type FigureProblems = Partial<Record<FigureField, NumberProblem | NameProblem>>;

export const NO_FIGURES: Figures = { name: '', costMinor: null, nutrients: UNKNOWN_NUTRIENTS };

interface Notation {
  readonly marks: NumberMarks;
  readonly currency: Currency;
  readonly energyUnit: EnergyUnit;
}

/** The most that a field takes, in the unit it is typed in. */
export function mostOf(nutrient: Nutrient, energyUnit: EnergyUnit): number {
  return nutrient === 'kcal' ? fromKcal(25_000, energyUnit) : 5000;
}

export function figureTexts(
  { name, costMinor, nutrients }: Figures,
  { marks, currency, energyUnit }: Notation,
): FigureTexts {
  const kcal = nutrients.kcal === null ? null : editableEnergy(nutrients.kcal, energyUnit);
  return {
    name,
    cost: moneyField(costMinor, marks, currency),
    ...perNutrient((nutrient) => numberField(nutrient === 'kcal' ? kcal : nutrients[nutrient], marks)),
  };
}

/** A field that still holds its first text keeps its first value, so that reopening and saving never drifts. */
export function readFigures(
  texts: FigureTexts,
  first: Figures,
  notation: Notation,
): { figures: Figures; problems: FigureProblems } {
  const { marks, currency, energyUnit } = notation;
  const firstTexts = figureTexts(first, notation);
  const problems: FigureProblems = {};
  function read<Value>(
    field: FigureField,
    kept: Value,
    parsed: Parsed<Value, NumberProblem | NameProblem>,
  ): Value {
    if (texts[field] === firstTexts[field]) return kept;
    if (parsed.ok) return parsed.value;
    problems[field] = parsed.problem;
    return kept;
  }
  const nutrients = perNutrient((nutrient) => {
    const parsed = parseNumber(texts[nutrient], marks, mostOf(nutrient, energyUnit));
    const stored = parsed.ok && nutrient === 'kcal' ? accept(toKcal(parsed.value, energyUnit)) : parsed;
    return read(nutrient, first.nutrients[nutrient], orBlank(stored));
  });
  const name = read('name', first.name, texts.name.trim() === '' ? accept('') : parseName(texts.name));
  const costMinor = read('cost', first.costMinor, orBlank(parseMoney(texts.cost, marks, currency)));
  return { figures: { name, costMinor, nutrients }, problems };
}

export function saysNothing({ name, costMinor, nutrients }: Figures): boolean {
  return name === '' && costMinor === null && NUTRIENTS.every((nutrient) => nutrients[nutrient] === null);
}
