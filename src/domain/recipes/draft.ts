import { countField, parseCount, type Count } from '../amounts/count';
import type { MeasureSystem } from '../amounts/measures';
import type { Quantity } from '../amounts/quantity';
import type { Food, FoodChoice } from '../food/food';
import { orBlank, type NumberMarks, type NumberProblem } from '../numbers/decimal';
import { parseName, type NameProblem } from '../text/name';
import { potOf } from './pot';
import type { Recipe, RecipeYield, StoredRecipe, WeightMeasure } from './recipe';

export const MAX_PORTIONS = 1000;
export const MAX_COOKED_WEIGHT = 100_000;
export const MAX_INGREDIENTS = 100;
export const MAX_NOTES_LENGTH = 10_000;

export interface IngredientChoice {
  /** Null for the copy of a deleted food. */
  readonly origin: FoodChoice['origin'] | null;
  readonly food: Food;
  readonly quantity: Quantity;
}

/** What a person says about a recipe. */
export interface RecipeDetails extends Pick<StoredRecipe, 'name' | 'makes' | 'photoFile' | 'notes'> {
  readonly ingredients: readonly IngredientChoice[];
}

/** The recipe form, as it was typed. */
export interface RecipeDraft extends Omit<RecipeDetails, 'makes' | 'photoFile'> {
  readonly portions: string;
  readonly weight: string;
  readonly weightMeasure: WeightMeasure;
}

export interface DraftProblems {
  readonly name?: NameProblem;
  /** `required` where the weight is blank too. */
  readonly portions?: NumberProblem;
  readonly weight?: NumberProblem;
  readonly ingredients?: 'none' | 'tooMany';
  readonly notes?: 'tooLong';
}

export function draftOf(recipe: Recipe | null, marks: NumberMarks, system: MeasureSystem): RecipeDraft {
  const field = (count: Count | null | undefined): string => (count ? countField(count, marks) : '');
  return {
    name: recipe?.name ?? '',
    portions: recipe ? field(recipe.makes.portions) : '4',
    weight: field(recipe?.makes.weight?.count),
    weightMeasure: recipe?.makes.weight?.measure ?? (system === 'us' ? 'oz' : 'g'),
    notes: recipe?.notes ?? '',
    ingredients:
      recipe?.ingredients.map(({ source, food, quantity }) => ({ origin: source, food, quantity })) ?? [],
  };
}

function readYield(
  draft: RecipeDraft,
  marks: NumberMarks,
): { makes: RecipeYield | null; problems: DraftProblems } {
  const portions = orBlank(parseCount(draft.portions, marks, MAX_PORTIONS));
  const weighed = orBlank(parseCount(draft.weight, marks, MAX_COOKED_WEIGHT));
  if (!portions.ok || !weighed.ok) {
    return {
      makes: null,
      problems: {
        ...(!portions.ok && { portions: portions.problem }),
        ...(!weighed.ok && { weight: weighed.problem }),
      },
    };
  }
  const weight = weighed.value && { count: weighed.value, measure: draft.weightMeasure };
  if (portions.value !== null) return { makes: { portions: portions.value, weight }, problems: {} };
  return weight
    ? { makes: { portions: null, weight }, problems: {} }
    : { makes: null, problems: { portions: 'required' } };
}

/** The details, or null with a problem for each field that has one. */
export function readDraft(
  draft: RecipeDraft,
  marks: NumberMarks,
): { details: Omit<RecipeDetails, 'photoFile'> | null; problems: DraftProblems } {
  const { ingredients } = draft;
  const name = parseName(draft.name);
  const notes = draft.notes.trim();
  const { makes, problems: yieldProblems } = readYield(draft, marks);
  const problems: DraftProblems = {
    ...(!name.ok && { name: name.problem }),
    ...yieldProblems,
    ...(ingredients.length === 0 && { ingredients: 'none' }),
    ...(ingredients.length > MAX_INGREDIENTS && { ingredients: 'tooMany' }),
    ...(Array.from(notes).length > MAX_NOTES_LENGTH && { notes: 'tooLong' }),
  };
  const isValid = name.ok && makes !== null && Object.keys(problems).length === 0;
  return { details: isValid ? { name: name.value, makes, notes, ingredients } : null, problems };
}

/** The pot as it stands, for the running figures. Null until it has a yield and an ingredient. */
export function potOfDraft(draft: RecipeDraft, marks: NumberMarks): Food | null {
  const { makes } = readYield(draft, marks);
  const ingredients = draft.ingredients.map(({ food, quantity }) => ({
    source: null,
    isCopy: true,
    food,
    quantity,
  }));
  return makes && ingredients.length > 0 ? potOf(draft.name, makes, ingredients) : null;
}
