import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { MeasureSystem } from '@/domain/amounts/measures';
import type { FoodNames } from '@/domain/reference/everyday-food';

export const EVERYDAY_FOLDER: string = resolve(__dirname, '../everyday');
export const TRANSLATED_LANGUAGES = ['de', 'es', 'fr'];

/** "2 slice=58" is 2 slices that weigh 58 g together, and "30g" has no name. */
export interface ListedPortion {
  readonly count: number;
  readonly name: string | null;
  readonly amount: Record<MeasureSystem, number>;
  readonly unit: 'g' | 'ml';
}

export interface ListedFood extends FoodNames {
  readonly sr28Id: string;
  readonly isStaple: boolean;
  readonly portions: readonly ListedPortion[];
  readonly unit: 'g' | 'ml';
  /** The SR28 id of the raw or dry food that it is cooked from. */
  readonly cookedFrom: string | null;
  /** Where SR28 cannot tell: what is left of a can after draining, or what a gram of coffee brews. */
  readonly statedYield: number | null;
}

function rowsOf(file: string): string[][] {
  return readFileSync(resolve(EVERYDAY_FOLDER, file), 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '' && !line.startsWith('#'))
    .map((line) => line.split('|').map((cell) => cell.trim()));
}

const itemsOf = (cell: string): string[] => (cell === '' ? [] : cell.split(', '));

function portionOf(text: string): ListedPortion {
  const match = /^(?:(?:([\d.]+) )?([a-z]+)=)?([\d.]+)(g|ml)?(?:\/([\d.]+)ml)?$/.exec(text);
  if (!match) throw new Error(`"${text}" in the everyday list is not a portion.`);
  const [, count = '1', name = null, metric, unit, us = metric] = match;
  const amount = { metric: Number(metric), us: Number(us) };
  return { count: Number(count), name, amount, unit: unit === 'ml' ? 'ml' : 'g' };
}

export function readEverydayList(): ListedFood[] {
  return rowsOf('foods.txt').map(([id = '', name = '', otherNames = '', portions = '', note = '']) => {
    const notes = new Map(itemsOf(note).map((item) => item.split(' ') as [string, string | undefined]));
    return {
      sr28Id: id.replace('*', ''),
      isStaple: id.endsWith('*'),
      name,
      otherNames: itemsOf(otherNames),
      portions: itemsOf(portions).map(portionOf),
      unit: notes.has('ml') ? 'ml' : 'g',
      cookedFrom: notes.get('from') ?? null,
      statedYield: notes.has('yield') ? Number(notes.get('yield')) : null,
    };
  });
}

/** By English name. Foods begin with a capital, and portions do not. */
export function readTranslations(language: string): Map<string, FoodNames> {
  return new Map(
    rowsOf(`${language}.txt`).map(([english = '', name = '', others = '']) => [
      english,
      { name, otherNames: itemsOf(others) },
    ]),
  );
}
