import { quantityOf } from '@/domain/amounts/quantity';
import { addDays, daysOf } from '@/domain/days/day';
import { freeHelping, helpingOf } from '@/domain/diary/entry';
import { UNKNOWN_NUTRIENTS } from '@/domain/nutrition/nutrients';
import { newId } from '@/store/db/columns';
import { changeEntries } from '@/store/diary/entry-commands';
import { loadCurrentFoods } from '@/store/foods/current-foods';
import { recordTypedPrice } from '@/store/prices/price-commands';
import { createProduct } from '@/store/products/product-commands';
import { cookBatch, endBatch } from '@/store/recipes/batch-commands';
import { saveRecipe } from '@/store/recipes/recipe-commands';
import { setBudget, setGoal } from '@/store/settings/targets';
import { DISHES, MEALS_OUT, seededProduct } from './seeded-foods';

const PLANNED_DAYS = 3;
const MEAL_ORDER = [
  'dinner',
  'lunch',
  'breakfast',
  'snack',
  'dinner',
  'lunch',
  'breakfast',
  'dinner',
  'lunch',
  'breakfast',
];
const MEAL_HOURS = { breakfast: '08', lunch: '12', snack: '15', dinner: '19' };

/** Park and Miller's generator: the same numbers in [0, 1) for the same seed. */
function seededRandom(seed) {
  let state = ((seed * 7919 + 104_729) % 2_147_483_646) + 1;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Misses a day now and then, and a holiday of ten days each year. The last week is whole. */
function loggedDays(allDays, random) {
  return allDays.filter((_, index) => {
    if (index === 0 || index >= allDays.length - 7 - PLANNED_DAYS) return true;
    return random() > 0.04 && (index % 365 < 200 || index % 365 >= 210);
  });
}

async function stockKitchen(tx, count, random) {
  const products = [];
  for (let index = 0; index < count; index++) {
    const { meals, details } = seededProduct(index, random);
    const { food } = details;
    const prices =
      food.priceMinor === null ? [] : [{ day: tx.today, priceMinor: food.priceMinor, pack: food.pack }];
    products.push({ id: await createProduct(tx, details), meals, food, prices });
  }
  const recipes = [];
  for (const [name, portions, amounts] of DISHES) {
    const parts = products.filter(({ food }) => food.name in amounts);
    if (parts.length === 0) continue;
    const ingredients = parts.map(({ id, food }) => ({
      origin: { kind: 'product', id },
      food,
      quantity: quantityOf(amounts[food.name], food.unit),
    }));
    const makes = { portions: String(portions), weight: null };
    const id = await saveRecipe(tx, { name, makes, photoFile: null, notes: '', ingredients });
    recipes.push({ id, name, portions, ingredients });
  }
  return { products, recipes };
}

/** Each product changes about twice a year, mostly upward, and now and then its pack shrinks. */
async function changePrices(tx, products, random) {
  for (let changes = Math.floor(products.length / 180 + random()); changes > 0; changes--) {
    const product = products[Math.floor(random() * products.length)];
    const { priceMinor, pack, unit } = product.food;
    if (priceMinor === null) continue;
    const price =
      unit === 'g' && random() < 0.04
        ? { priceMinor, pack: quantityOf(Math.round(Number(pack.count) * 0.9), unit) }
        : { priceMinor: Math.round(priceMinor * (0.96 + 0.12 * random())), pack };
    await recordTypedPrice(tx, product.id, price);
    product.food = { ...product.food, ...price };
    product.prices.push({ day: tx.today, ...price });
  }
}

/** The first weeks have no budget. It then changes about once a year, and so do the goals. */
async function changeTargets(tx, diary, { index, days, scale }) {
  const start = Math.min(20, Math.floor(days / 10));
  if (index < start || (index - start) % 347 !== 0) return;
  const step = diary.budgets.length;
  const amountMinor = Math.round((800 + 70 * step - 120 * (step % 2)) * scale);
  const goals = { kcal: (2300 - 100 * (step % 3)) * scale, protein: (100 + 5 * (step % 4)) * scale };
  await setBudget(tx, 'day', amountMinor);
  for (const [nutrient, amount] of Object.entries(goals)) await setGoal(tx, nutrient, amount);
  diary.budgets.push({ fromDay: tx.today, amountMinor });
  diary.goals.push({ fromDay: tx.today, ...goals });
}

function mealOut(random) {
  return freeHelping({
    name: MEALS_OUT[Math.floor(random() * MEALS_OUT.length)],
    costMinor: random() < 0.05 ? null : 450 + 25 * Math.floor(random() * 40),
    nutrients: { ...UNKNOWN_NUTRIENTS, kcal: random() < 0.3 ? null : 500 + 50 * Math.floor(random() * 10) },
    eatingOut: true,
  });
}

/** A few favourites make up most of what is eaten. */
function productHelping(products, random) {
  const { id, food } = products[Math.floor(products.length * random() ** 4)];
  const factor = food.unit === 'pc' ? 1 : [0.75, 1, 1, 1, 1.5][Math.floor(random() * 5)];
  return helpingOf(food, quantityOf(Number(food.serving.count) * factor, food.unit), { kind: 'product', id });
}

async function dishHelping({ db }, source) {
  const food = (await loadCurrentFoods(db, [source]))(source);
  return helpingOf(food, food.serving, source);
}

/**
 * Fills an empty store with a believable diary that ends on the store's today, with three days planned ahead.
 * It has price and budget changes, gaps, eating out, batches, and entries that lack a price or a nutrient.
 * The defaults are five years. What it wrote comes back as plain data, to check queries against.
 */
export function seedDiary(
  store,
  { days = 1826, entries = days * 10, products: productCount = 500, seed = 1 } = {},
) {
  return store.write(async (tx) => {
    const random = seededRandom(seed);
    const on = (day, hour = '07') => ({ ...tx, today: day, now: `${day}T${hour}:00:00.000Z` });
    const allDays = daysOf({ from: addDays(tx.today, 1 - days), to: addDays(tx.today, PLANNED_DAYS) });
    const logged = new Map(loggedDays(allDays, random).map((day, rank) => [day, rank]));
    const { products, recipes } = await stockKitchen(on(allDays[0]), productCount, random);
    const diary = { products, recipes, entries: [], budgets: [], goals: [], cookings: [] };
    const eatenAt = (meal) => products.filter(({ meals }) => meals.includes(meal[0]));
    const menus = Object.fromEntries(Object.keys(MEAL_HOURS).map((meal) => [meal, eatenAt(meal)]));
    let pot = null;

    async function dinner(day) {
      if (day > tx.today || recipes.length === 0) return null;
      // The first recipe is always cooked yesterday, so that there are leftovers today.
      const isYesterday = day === addDays(tx.today, -1);
      const recipe = recipes[isYesterday ? 0 : Math.floor(random() * recipes.length)];
      if (isYesterday || (pot === null && random() < 0.12)) {
        const source = { kind: 'batch', id: await cookBatch(on(day, '18'), recipe.id) };
        pot = { left: recipe.portions, helping: await dishHelping(tx, source) };
        diary.cookings.push({ day, recipe, batchId: source.id });
      }
      if (pot === null) return random() < 0.05 ? dishHelping(tx, { kind: 'recipe', id: recipe.id }) : null;
      const { helping } = pot;
      pot.left -= 1;
      const spoils = pot.left === 1 && random() < 0.2;
      if (spoils) {
        await endBatch(on(day, '21'), helping.source.id, 'thrownAway');
        diary.cookings.at(-1).thrownAwayOn = day;
      }
      if (spoils || pot.left === 0) pot = null;
      return helping;
    }

    for (const [index, day] of allDays.entries()) {
      const planned = day > tx.today;
      if (!planned) {
        await changePrices(on(day), products, random);
        await changeTargets(on(day), diary, { index, days, scale: entries / days / 10 });
      }
      if (!logged.has(day)) continue;
      const dueByTonight = Math.round((entries * (logged.get(day) + 1)) / logged.size);
      for (let slot = 0; diary.entries.length < dueByTonight; slot++) {
        const meal = MEAL_ORDER[slot % MEAL_ORDER.length];
        const special =
          slot === 0 ? await dinner(day) : slot === 1 && random() < 0.14 ? mealOut(random) : null;
        const helping = special ?? productHelping(menus[meal].length > 0 ? menus[meal] : products, random);
        const loggedAt = planned ? tx.now : on(day, MEAL_HOURS[meal]).now;
        // Now and then a plan was never marked as eaten.
        const forgotten = special === null && day < tx.today && random() < 0.003;
        diary.entries.push({ ...helping, id: newId(), day, meal, planned: planned || forgotten, loggedAt });
      }
    }
    await changeEntries(tx, { before: [], after: diary.entries });
    await tx.db
      .updateTable('product')
      .set((eb) => ({
        lastUsedAt: eb
          .selectFrom('entry')
          .select(eb.fn.max('loggedAt').as('last'))
          .whereRef('productId', '=', 'product.id'),
      }))
      .execute();
    return diary;
  });
}
