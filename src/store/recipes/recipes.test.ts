import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { quantityOf } from '@/domain/amounts/quantity';
import { helpingOf } from '@/domain/diary/entry';
import { potOf } from '@/domain/recipes/pot';
import { addProduct, grams, testFood } from '@test/support/foods';
import { addRecipe, cook, logDish, portions } from '@test/support/recipes';
import { testStore } from '@test/support/test-store';
import { copyEntries, deleteEntries, markEaten } from '../diary/entry-commands';
import { loadEntries } from '../diary/entry-queries';
import { loadLeftovers, loadOwnFoods } from '../foods/own-foods';
import { recordTypedPrice } from '../prices/price-commands';
import { endBatch, reopenBatch, uncookBatch } from './batch-commands';
import { loadOpenBatches, loadThrownAwayBatches } from './batch-queries';
import { countRecipesUsing, keepRecipeCopies } from './ingredient-copies';
import { deleteRecipe, saveRecipe } from './recipe-commands';
import { loadRecipe } from './recipe-queries';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

/** 500 g of beef (5.00) and 800 g of beans (2.20) make six portions at 1.20 and 350 kcal. */
async function kitchen(options) {
  const { store, clock } = await testStore();
  const beef = await addProduct(store, {
    name: 'Beef',
    priceMinor: 500,
    nutrients: { kcal: 260, protein: 18, carbs: 0, fat: 20 },
  });
  const beans = await addProduct(store, {
    name: 'Beans',
    pack: grams(400),
    priceMinor: 110,
    nutrients: { kcal: 100, protein: 7.5, carbs: 15, fat: 0.5 },
  });
  const chili = await addRecipe(
    store,
    [
      [beef, grams(500)],
      [beans, grams(800)],
    ],
    options,
  );
  return {
    store,
    clock,
    beef,
    beans,
    chili,
    reprice: ({ id, food }, priceMinor) =>
      store.write((tx) => recordTypedPrice(tx, id, { priceMinor, pack: food.pack })),
    portionOf: async ({ id }) => helpingOf((await store.read((db) => loadRecipe(db, id))).food, portions(1)),
    left: async () => (await store.read(loadLeftovers)).map(({ servingsLeft }) => servingsLeft),
    entries: () => store.read((db) => loadEntries(db, JANUARY)),
  };
}

describe('a recipe', () => {
  it('is logged by portion or by cooked weight, with no batch', async () => {
    const { store, chili } = await kitchen({ weight: quantityOf(1.8, 'kg') });
    expect(await logDish(store, chili)).toMatchObject({
      costMinor: 120,
      nutrients: { kcal: 350, protein: 25 },
    });
    expect(await logDish(store, chili, grams(450))).toMatchObject({
      costMinor: 180,
      nutrients: { kcal: 525 },
    });
    const own = await store.read(loadOwnFoods);
    expect(own.find(({ origin }) => origin.kind === 'recipe').lastUsedAt).not.toBeNull();
  });

  it('can have only a weight', async () => {
    const { store, chili } = await kitchen({ portions: null, weight: grams(1500) });
    expect(await logDish(store, chili, grams(250))).toMatchObject({
      costMinor: 120,
      nutrients: { kcal: 350 },
    });
  });

  it('rounds once, on the portion', () => {
    const upTo = (max) => fc.integer({ min: 1, max });
    const part = fc.record({
      price: upTo(2000),
      pack: fc.constantFrom(3, 6, 12, 30, 250, 400),
      used: upTo(900),
    });
    fc.assert(
      fc.property(fc.array(part, { minLength: 1, maxLength: 9 }), upTo(12), (parts, count) => {
        const ingredients = parts.map(({ price, pack, used }) => ({
          source: null,
          food: testFood({ priceMinor: price, pack: grams(pack) }),
          quantity: grams(used),
        }));
        const pot = potOf('Stew', { portions: String(count), weight: null }, ingredients);
        // Every package size divides 6,000.
        const sixThousandths = parts.reduce(
          (sum, { price, pack, used }) => sum + price * used * (6000 / pack),
          0,
        );
        expect(helpingOf(pot, portions(1)).costMinor).toBe(
          Math.floor((sixThousandths + 3000 * count) / (6000 * count)),
        );
      }),
      { numRuns: 1000 },
    );
  });

  it('stays storable at the largest price and quantity', async () => {
    const { store } = await testStore();
    const saffron = await addProduct(store, { pack: grams(1), priceMinor: 9_999_999 });
    const pot = await addRecipe(store, [[saffron, quantityOf(10_000, 'kg')]], { portions: 1 });
    expect((await logDish(store, await cook(store, pot))).costMinor).toBe(9_999_999 * 10_000_000);
  });

  it('says when an ingredient lacks a price or a nutrient, and is not free when all do', async () => {
    const { store, beef, portionOf } = await kitchen();
    const herbs = await addProduct(store, {
      priceMinor: null,
      nutrients: { kcal: 20, protein: null, carbs: 3, fat: 0 },
    });
    const stew = await addRecipe(store, [
      [beef, grams(600)],
      [herbs, grams(30)],
    ]);
    const pie = await addRecipe(store, [[stew, portions(6)]]);
    const partial = { costMinor: 100, food: { priceIsPartial: true, nutrientsArePartial: true } };
    expect(await portionOf(stew)).toMatchObject(partial);
    expect(await portionOf(pie)).toMatchObject(partial);
    expect(await portionOf(await addRecipe(store, [[herbs, grams(30)]]))).toMatchObject({
      costMinor: null,
      nutrients: { kcal: 1, protein: null },
    });
  });

  it('follows the recipes and prices inside it, and flattens to products', async () => {
    const { store, chili, beef, beans, reprice, portionOf } = await kitchen();
    const bake = await addRecipe(
      store,
      [
        [chili, portions(3)],
        [beans, grams(200)],
      ],
      { portions: 1 },
    );
    expect(bake.food.ingredients).toEqual([
      { productId: beef.id, amountMilli: 250_000 },
      { productId: beans.id, amountMilli: 600_000 },
    ]);
    await reprice(beef, 800);
    expect((await portionOf(bake)).costMinor).toBe(400 + 110 + 55);
  });

  it('refuses a cycle of any length', async () => {
    const { store, chili, portionOf } = await kitchen();
    const bake = await addRecipe(store, [[chili, portions(1)]]);
    const feast = await addRecipe(store, [[bake, portions(1)]]);
    for (const part of [chili, bake, feast])
      await expect(addRecipe(store, [[part, portions(1)]], { id: chili.id })).rejects.toThrow(
        'contain itself',
      );
    expect((await portionOf(chili)).costMinor).toBe(120);
  });

  it('makes a product of a built-in food', async () => {
    const { store } = await testStore();
    const rice = { origin: { kind: 'builtIn', id: 'rice' }, food: testFood(), quantity: grams(50) };
    const details = { name: 'Pilaf', makes: { portions: '2', weight: null }, photoFile: null, notes: '' };
    await store.write((tx) => saveRecipe(tx, { ...details, ingredients: [rice, rice] }));
    const [product, recipe] = await store.read(loadOwnFoods);
    expect(recipe.food.ingredients).toEqual([{ productId: product.origin.id, amountMilli: 100_000 }]);
  });

  it('changes no past entry when it is edited or deleted', async () => {
    const { store, chili, beans, entries } = await kitchen();
    await logDish(store, chili);
    const [before] = await entries();
    await addRecipe(store, [[beans, grams(100)]], { id: chili.id, name: 'Beans on their own' });
    expect(await entries()).toEqual([before]);
    await store.write((tx) => deleteRecipe(tx, chili.id));
    expect(await entries()).toEqual([{ ...before, source: null }]);
  });

  it.each([
    ['deleted', (db, id) => db.deleteFrom('product').where('id', '=', id)],
    ['measured differently', (db, id) => db.updateTable('product').set({ unit: 'ml' }).where('id', '=', id)],
  ])('keeps the last price of a product that is %s', async (_, change) => {
    const { store, chili, beef, beans, reprice, portionOf } = await kitchen();
    await reprice(beef, 800);
    expect(await store.read((db) => countRecipesUsing(db, beef.id))).toBe(1);
    await store.write(async (tx) => {
      await keepRecipeCopies(tx, beef.id);
      await change(tx.db, beef.id).execute();
    });
    expect(await portionOf(chili)).toMatchObject({
      costMinor: 170,
      nutrients: { kcal: 350 },
      food: { ingredients: [{ productId: beans.id }] },
    });
  });

  it('keeps a copy of a deleted recipe inside it', async () => {
    const { store, chili, beef, reprice, portionOf } = await kitchen();
    const bake = await addRecipe(store, [[chili, portions(2)]], { portions: 1 });
    await reprice(beef, 800);
    await store.write((tx) => deleteRecipe(tx, chili.id));
    await reprice(beef, 100);
    expect((await portionOf(bake)).costMinor).toBe(340);
  });
});

describe('a batch', () => {
  it('keeps its cost through new prices, copies, plans and the end of its recipe', async () => {
    const { store, clock, chili, beef, reprice, left, entries } = await kitchen();
    const batch = await cook(store, chili);
    await reprice(beef, 800);
    await store.write((tx) => deleteRecipe(tx, chili.id));
    const entry = await logDish(store, batch);
    const { after } = await store.write((tx) => copyEntries(tx, [entry.id], [{ day: '2027-01-07' }]));
    expect(await left()).toEqual([4]);
    clock.set('2027-01-07');
    await store.write((tx) => markEaten(tx, [after[0].id]));
    expect((await entries()).map(({ costMinor }) => costMinor)).toEqual([120, 120]);
  });

  it('takes its ingredients once', async () => {
    const { store, chili } = await kitchen();
    const batch = await cook(store, chili);
    expect((await logDish(store, batch)).food.ingredients).toBeUndefined();
    const taken = () => store.read((db) => db.selectFrom('ingredientUse').selectAll().execute());
    expect(await taken()).toMatchObject(chili.food.ingredients);
    await store.write((tx) => uncookBatch(tx, batch.id));
    expect(await taken()).toEqual([]);
  });

  it('takes over the planned meals of its recipe, and Undo gives them back', async () => {
    const { store, chili, left, entries } = await kitchen();
    await logDish(store, chili, portions(2), { day: '2027-01-08' });
    const planned = await entries();
    const batch = await cook(store, chili);
    expect([await left(), (await entries())[0].source]).toEqual([[4], batch]);
    await store.write((tx) => uncookBatch(tx, batch.id));
    expect(await entries()).toEqual(planned);
  });

  it('is gone after three thirds, and back when one is deleted', async () => {
    const { store, chili, left } = await kitchen({ portions: 1 });
    const batch = await cook(store, chili);
    const third = () => logDish(store, batch, { count: '1/3', measure: 'serving' });
    const [{ id }] = [await third(), await third(), await third()];
    expect(await store.read(loadOpenBatches)).toEqual([]);
    await store.write((tx) => deleteEntries(tx, [id]));
    expect(await left()).toEqual([0.334]);
  });

  it('is thrown away with its later plans, and Undo brings both back', async () => {
    const { store, chili, left, entries } = await kitchen();
    const batch = await cook(store, chili);
    await logDish(store, batch, portions(2));
    await logDish(store, batch, portions(1), { day: '2027-01-08' });
    const wasted = () => store.read((db) => loadThrownAwayBatches(db, JANUARY));
    const unplanned = await store.write((tx) => endBatch(tx, batch.id, 'thrownAway'));
    expect([await left(), (await entries()).length]).toEqual([[], 1]);
    expect(await wasted()).toEqual([{ costMinor: 480, lacksPrice: false }]);
    await store.write((tx) => reopenBatch(tx, batch.id, unplanned));
    expect([await left(), (await entries()).length]).toEqual([[3], 2]);
    await store.write((tx) => endBatch(tx, batch.id, 'finished'));
    expect([await left(), await wasted()]).toEqual([[], []]);
  });
});
