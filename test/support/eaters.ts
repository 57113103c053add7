import { quantityOf } from '@/domain/amounts/quantity';
import { addDays } from '@/domain/days/day';
import { helpingOf } from '@/domain/diary/entry';

// Made-up people for judging plans. Their foods have plausible figures, which are not reference data.

export const TODAY = '2027-01-06';
export const NEXT_WEEK = { from: '2027-01-10', to: '2027-01-16' };

/** Mulberry32, so that a seed always gives the same diary. */
function randomFrom(seed) {
  return () => {
    seed = (seed + 0x6d2b79f5) | 0;
    let mixed = Math.imul(seed ^ (seed >>> 15), 1 | seed);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** name: [unit, package, price, kcal, protein]. Nutrients are per 100 g or ml, or per piece. */
const FOODS = {
  Oats: ['g', 1000, 219, 375, 13],
  Milk: ['ml', 2000, 229, 61, 3.3],
  'Soy milk': ['ml', 1000, 189, 43, 3.3],
  Banana: ['pc', 6, 168, 105, 1.3],
  Apple: ['pc', 6, 299, 95, 0.5],
  Blueberries: ['g', 500, 429, 57, 0.7],
  Bread: ['pc', 20, 249, 95, 4],
  Butter: ['g', 250, 289, 717, 0.9],
  Jam: ['g', 340, 239, 250, 0.4],
  'Peanut butter': ['g', 450, 279, 590, 25],
  Eggs: ['pc', 12, 299, 72, 6.3],
  Cornflakes: ['g', 500, 249, 360, 7],
  Muesli: ['g', 750, 349, 370, 10],
  Coffee: ['pc', 40, null, 2, 0.3],
  Cheddar: ['g', 400, 449, 403, 25],
  Feta: ['g', 200, 229, 264, 14],
  Ham: ['g', 200, 279, 115, 18],
  Tuna: ['g', 120, 119, 116, 26],
  Mayonnaise: ['g', 400, 259, 680, 1],
  Pasta: ['g', 500, 109, 360, 13],
  'Tomato sauce': ['g', 500, 169, 55, 1.6],
  Pesto: ['g', 190, 229, 450, 5],
  Rice: ['g', 1000, 189, 360, 7],
  Noodles: ['pc', 5, 225, 380, 9],
  'Frozen peas': ['g', 900, 199, 78, 5],
  'Baked beans': ['g', 410, 89, 85, 5],
  Pizza: ['pc', 1, 349, 850, 36],
  Biscuits: ['pc', 24, 129, 70, 1],
  Chocolate: ['g', 100, 139, 540, 7],
  Chicken: ['g', 1000, 849, 120, 23],
  Beef: ['g', 500, 599, 176, 20],
  Salmon: ['g', 360, 749, 208, 20],
  Potatoes: ['g', 2500, 329, 77, 2],
  Broccoli: ['g', 500, 189, 34, 2.8],
  Salad: ['g', 250, 179, 18, 1.3],
  Tomatoes: ['g', 500, 199, 18, 0.9],
  'Olive oil': ['ml', 750, 799, 810, 0],
  'Greek yogurt': ['g', 1000, 449, 73, 10],
  'Cottage cheese': ['g', 500, 279, 98, 11],
  Whey: ['g', 1000, 2499, 390, 78],
  Almonds: ['g', 400, 549, 579, 21],
  Wraps: ['pc', 8, 239, 180, 5],
  Hummus: ['g', 300, 229, 240, 7],
  Carrots: ['g', 1000, 119, 41, 0.9],
  Tofu: ['g', 400, 249, 144, 15],
  Chickpeas: ['g', 240, 79, 120, 7],
  Avocado: ['pc', 1, 119, 240, 3],
  Halloumi: ['g', 225, null, 320, 22],
  Couscous: ['g', 500, 159, 376, 13],
};

const RECIPES = {
  Chili: ['pc', 6, 1140, 520, 34],
  'Lentil dal': ['pc', 4, 380, 340, 18],
  Minestrone: ['pc', 6, 690, 260, 10],
  'Vegetable lasagne': ['pc', 6, 1380, 560, 24],
  'Chicken curry': ['pc', 4, 1060, 450, 42],
};

export function ownFood(kind, name, [unit, pack, priceMinor, kcal, protein]) {
  const serving = quantityOf(unit === 'pc' ? 1 : 100, unit);
  const nutrients = { kcal, protein, carbs: null, fat: null };
  return {
    origin: { kind, id: name },
    food: { name, unit, pack: quantityOf(pack, unit), priceMinor, serving, nutrients },
  };
}

export const PANTRY = [
  ...Object.entries(FOODS).map(([name, figures]) => ownFood('product', name, figures)),
  ...Object.entries(RECIPES).map(([name, figures]) => ownFood('recipe', name, figures)),
];

/** Each meal lists how often a plate is chosen, and the plate. "?" marks a food that is there half the time. */
export const EATERS = {
  student: {
    goals: { kcal: 2300, protein: 85 },
    budget: 700,
    recipes: ['Chili', 'Lentil dal'],
    batches: { Chili: 3 },
    breakfast: [
      [4, 'Oats 80, Milk 300, Banana 1, Coffee 1'],
      [2, 'Bread 3, Peanut butter 40, Coffee 1'],
      [1, 'Cornflakes 70, Milk 300, ?Banana 1'],
    ],
    lunch: [
      [3, 'Bread 4, Cheddar 50, Butter 10, ?Apple 1'],
      [2, 'Bread 4, Tuna 120, Mayonnaise 20'],
      [1, 'Noodles 1, Eggs 2, Frozen peas 80'],
      [1, 'Baked beans 410, Bread 2, Cheddar 30'],
      [1, 'out'],
    ],
    dinner: [
      [3, 'Chili 1, Rice 80'],
      [2, 'Pasta 150, Tomato sauce 170, Cheddar 30'],
      [1, 'Pasta 130, Pesto 50, Frozen peas 80'],
      [1, 'Rice 110, Eggs 3, Frozen peas 100, Olive oil 10'],
      [1, 'Pizza 1'],
      [1, 'out'],
    ],
    snack: [
      [2, 'Biscuits 3, ?Milk 250'],
      [2, 'Apple 1, Peanut butter 30'],
      [1, 'Chocolate 50'],
      [1, 'Banana 1'],
      [1, ''],
    ],
  },
  lifter: {
    goals: { kcal: 2900, protein: 190 },
    budget: 1200,
    recipes: ['Chicken curry'],
    breakfast: [
      [3, 'Oats 100, Milk 300, Whey 30, Banana 1'],
      [3, 'Eggs 4, Bread 3, Butter 10, ?Tomatoes 100'],
      [1, 'Greek yogurt 350, Muesli 80, Blueberries 100'],
    ],
    lunch: [
      [3, 'Chicken 220, Rice 120, Broccoli 150, Olive oil 10'],
      [2, 'Wraps 2, Chicken 180, Salad 50, Mayonnaise 20'],
      [1, 'Pasta 130, Tuna 240, Tomato sauce 150'],
      [1, 'Chicken curry 1, Rice 100'],
    ],
    dinner: [
      [2, 'Beef 250, Pasta 120, Tomato sauce 200'],
      [2, 'Salmon 180, Potatoes 450, Broccoli 200, Butter 10'],
      [2, 'Chicken 250, Potatoes 500, Salad 80, Olive oil 15'],
      [1, 'Beef 220, Wraps 2, Cheddar 30, Tomatoes 100'],
      [1, 'out'],
    ],
    snack: [
      [3, 'Whey 30, Milk 400, Banana 1'],
      [2, 'Cottage cheese 250, Almonds 30'],
      [2, 'Greek yogurt 250, Peanut butter 30, Apple 1'],
    ],
  },
  vegetarian: {
    goals: { kcal: 1600, protein: 60 },
    budget: 600,
    recipes: ['Minestrone', 'Lentil dal', 'Vegetable lasagne'],
    batches: { Minestrone: 2, 'Lentil dal': 1 },
    breakfast: [[1, '']],
    lunch: [
      [2, 'Minestrone 1, Bread 2, Cheddar 30'],
      [2, 'Wraps 2, Hummus 70, Carrots 80, Salad 40'],
      [2, 'Couscous 70, Chickpeas 120, Feta 50, Tomatoes 120'],
      [1, 'Bread 2, Avocado 1, Eggs 2'],
    ],
    dinner: [
      [2, 'Lentil dal 1, Rice 70, Greek yogurt 60'],
      [2, 'Tofu 200, Rice 70, Broccoli 150, Olive oil 10'],
      [1, 'Vegetable lasagne 1, Salad 80'],
      [1, 'Pasta 100, Pesto 40, Tomatoes 120, Feta 30'],
      [1, 'Halloumi 110, Couscous 70, Tomatoes 150'],
      [1, 'Eggs 3, Potatoes 300, Salad 60, Olive oil 10'],
    ],
    snack: [
      [3, 'Greek yogurt 170, Muesli 40, Blueberries 60'],
      [2, 'Apple 1, Almonds 30'],
      [1, 'Hummus 60, Carrots 120'],
      [1, 'Chocolate 25, Soy milk 250'],
    ],
  },
};

/** The entries of one plate, such as "Oats 80, Milk 300". */
export function plateEntries(plate, { day, meal }, foods = PANTRY, random = () => 0) {
  const entry = (helping) => ({ ...helping, day, meal, id: '', planned: day > TODAY, loggedAt: '' });
  if (plate === 'out') {
    const nutrients = { kcal: null, protein: null, carbs: null, fat: null };
    const none = { source: null, food: null, quantity: null, amountMilli: null };
    return [entry({ ...none, name: 'Eating out', costMinor: 1150, nutrients, eatingOut: true })];
  }
  return plate
    .split(', ')
    .filter((part) => part !== '' && (!part.startsWith('?') || random() < 0.5))
    .map((part) => {
      const [, name, amount] = /^\??(.+) ([\d.]+)$/.exec(part);
      const { origin, food } = foods.find((choice) => choice.food.name === name);
      return entry(helpingOf(food, quantityOf(Number(amount), food.unit), origin));
    });
}

/** What the planner is given for someone who has logged for some days, up to yesterday. */
export function planInput(eater, { days = 42, seed = 1, range = NEXT_WEEK, foods = PANTRY, more = [] } = {}) {
  const random = randomFrom(seed);
  const pick = (plates) => {
    let rest = random() * plates.reduce((sum, [times]) => sum + times, 0);
    return plates.find(([times]) => (rest -= times) < 0)[1];
  };
  const entries = Array.from({ length: days }, (_, index) => addDays(TODAY, index - days)).flatMap((day) =>
    ['breakfast', 'lunch', 'dinner', 'snack'].flatMap((meal) =>
      plateEntries(pick(eater[meal] ?? [[1, '']]), { day, meal }, foods, random),
    ),
  );
  const batches = Object.entries(eater.batches ?? {}).map(([name, left]) => ({
    id: `pot of ${name}`,
    recipeId: name,
    food: foods.find(({ food }) => food.name === name).food,
    leftMilli: left * 1000,
  }));
  const fromDay = '2026-01-01';
  return {
    range,
    foods: foods.filter(({ origin }) => origin.kind === 'product' || eater.recipes?.includes(origin.id)),
    savedMeals: [],
    batches,
    batchRecipes: new Map(batches.map(({ id, recipeId }) => [id, recipeId])),
    entries: [...entries, ...more],
    targets: {
      goals: Object.entries(eater.goals ?? {}).map(([nutrient, amount]) => ({ nutrient, fromDay, amount })),
      budgets: eater.budget ? [{ period: eater.period ?? 'day', fromDay, amountMinor: eater.budget }] : [],
    },
    firstWeekday: 0,
  };
}

/** Someone with 200 foods who seldom eats the same plate twice in eight weeks. */
export function largeInput(seed, range = NEXT_WEEK) {
  const random = randomFrom(seed);
  const between = (low, high) => Math.round(low + random() * (high - low));
  const kinds = {
    staple: () => ['g', 1000, between(120, 700), between(330, 390), between(7, 14)],
    protein: () => ['g', 500, between(200, 1100), between(110, 260), between(12, 26)],
    side: () => ['g', 500, between(80, 450), between(20, 110), between(1, 5)],
    treat: () => ['pc', 6, between(120, 600), between(80, 260), between(1, 12)],
  };
  const foods = Object.entries(kinds).flatMap(([kind, figures]) =>
    Array.from({ length: 50 }, (_, index) => ownFood('product', `${kind}-${index}`, figures())),
  );
  const some = (kind, low, high) =>
    `${kind}-${between(0, 49)} ${kind === 'treat' ? 1 : 5 * between(low / 5, high / 5)}`;
  const plates = (make) => Array.from({ length: 150 }, () => [1, make().join(', ')]);
  const main = () => [some('staple', 70, 120), some('protein', 90, 200), some('side', 80, 200)];
  const eater = {
    goals: { kcal: 50 * between(36, 50), protein: 5 * between(14, 26) },
    breakfast: plates(() => [some('staple', 50, 90), some('side', 100, 250), some('treat')]),
    lunch: plates(main),
    dinner: plates(main),
    snack: plates(() => [some('treat'), some('side', 50, 150)]),
  };
  return planInput(eater, { days: 56, seed, range, foods });
}
