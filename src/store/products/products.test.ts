import { beforeEach, describe, expect, test } from 'vitest';
import { quantityOf } from '@/domain/amounts/quantity';
import { parseCode } from '@/domain/barcodes/code';
import { padToGtin } from '@/domain/barcodes/gtin';
import { addProduct, grams, logProduct } from '../../../test/support/foods';
import { addRecipe } from '../../../test/support/recipes';
import { testStore } from '../../../test/support/test-store';
import { undoEntryChange } from '../diary/entry-commands';
import { loadDayEntries } from '../diary/entry-queries';
import { loadRecipe } from '../recipes/recipe-queries';
import { confirmItemPart, matchCode } from './barcode-matches';
import { countProductUses, deleteProduct } from './delete-product';
import { loadMendOffers, mendEntries } from './past-entries';
import { updateProduct } from './product-commands';
import { loadProduct } from './product-queries';

let store, clock;
beforeEach(async () => {
  ({ store, clock } = await testStore());
});

const entries = () => store.read((db) => loadDayEntries(db, clock.today()));
const prices = () => store.read((db) => db.selectFrom('price').select('priceMinor').orderBy('id').execute());
const mendable = async ({ id }, mend) =>
  (await store.read((db) => loadMendOffers(db, id, [mend])))[0]?.count ?? 0;
async function edit(product, food, details) {
  await store.write((tx) =>
    updateProduct(tx, product.id, { ...product, ...details, food: { ...product.food, ...food } }),
  );
  return store.read((db) => loadProduct(db, product.id));
}

describe('editing', () => {
  test('a new price leaves past entries alone', async () => {
    const product = await addProduct(store);
    const entry = await logProduct(store, product, grams(150));
    expect((await edit(product, { priceMinor: 800 })).food.priceMinor).toBe(800);
    expect(await entries()).toEqual([{ ...entry, costMinor: 120 }]);
    expect(await mendable(product, 'price')).toBe(0);
  });

  test('only a changed price or package joins the prices', async () => {
    let product = await edit(await addProduct(store), { name: 'Penne' });
    expect(await prices()).toHaveLength(1);
    product = await edit(product, { pack: grams(450) });
    expect(product.food.pack).toEqual(grams(450));
    product = await edit(product, { priceMinor: null });
    product = await edit(product, { pack: grams(400) });
    expect(product.food).toMatchObject({ priceMinor: null, pack: grams(400) });
    expect((await prices()).map(({ priceMinor }) => priceMinor)).toEqual([400, 400, null]);
  });

  test('a first price can price the unpriced entries, each at the size it had', async () => {
    const product = await addProduct(store, { priceMinor: null, pack: null });
    await logProduct(store, product, quantityOf(1, 'serving'));
    await edit(product, {
      priceMinor: 300,
      pack: quantityOf(12, 'pc'),
      pieceGramsMilli: 50_000,
      serving: grams(5),
    });
    expect(await mendable(product, 'price')).toBe(1);
    expect(await entries()).toMatchObject([{ costMinor: null }]);
    await store.write((tx) => mendEntries(tx, product.id, 'price'));
    expect(await entries()).toMatchObject([{ costMinor: 50, nutrients: { kcal: 350 } }]);
  });

  test('3500 kcal corrected to 350 can be carried to past entries, at their old cost, and undone', async () => {
    const product = await addProduct(store, { nutrients: { kcal: 3500, protein: null, carbs: 70, fat: 2 } });
    const entry = await logProduct(store, product, grams(150));
    const corrected = await edit(product, {
      priceMinor: 800,
      nutrients: { kcal: 350, protein: 12, carbs: 70, fat: 2 },
    });
    await logProduct(store, corrected, grams(100));
    expect(await mendable(product, 'nutrients')).toBe(1);
    const change = await store.write((tx) => mendEntries(tx, product.id, 'nutrients'));
    expect((await entries())[0]).toMatchObject({ costMinor: 120, nutrients: { kcal: 525, protein: 18 } });
    await store.write((tx) => undoEntryChange(tx, change));
    expect((await entries())[0]).toEqual(entry);
  });

  test('entries in a unit that the product has left are not mended', async () => {
    const product = await addProduct(store, { priceMinor: null });
    await logProduct(store, product, grams(150));
    const pieces = quantityOf(6, 'pc');
    const nutrients = { kcal: 80, protein: 1, carbs: 1, fat: 1 };
    await edit(product, { unit: 'pc', pack: pieces, serving: pieces, priceMinor: 100, nutrients });
    expect([await mendable(product, 'price'), await mendable(product, 'nutrients')]).toEqual([0, 0]);
  });
});

test('a deleted product leaves its entries whole', async () => {
  const product = await addProduct(store);
  const logged = [await logProduct(store, product, grams(150)), await logProduct(store, product, grams(50))];
  expect(await store.read((db) => countProductUses(db, product.id))).toMatchObject({ entries: 2 });
  await store.write((tx) => deleteProduct(tx, product.id));
  expect(await entries()).toEqual(logged.map((entry) => ({ ...entry, source: null })));
});

test('a recipe keeps its cost when a portion it uses is taken off, and when the product is deleted', async () => {
  const bread = await addProduct(store, { portions: [{ name: 'slice', size: grams(50) }] });
  const { id } = await addRecipe(store, [[bread, quantityOf(2, 'named:slice')]]);
  const potCost = async () => {
    const { food } = await store.read((db) => loadRecipe(db, id));
    return food.priceMinor / food.priceDivisor;
  };
  await edit(await edit(bread, { priceMinor: 500 }), { portions: undefined });
  expect(await potCost()).toBe(100);
  expect(await store.read((db) => countProductUses(db, bread.id))).toEqual({ entries: 0, recipes: 1 });
  await store.write((tx) => deleteProduct(tx, bread.id));
  expect(await potCost()).toBe(100);
});

describe('matching a code', () => {
  const withCode = (digits) => addProduct(store, {}, { barcode: padToGtin(digits) });
  const match = (digits) => store.read((db) => matchCode(db, parseCode(digits).value));

  test('042563008123 and 0042563008123 are one product', async () => {
    const product = await withCode('042563008123');
    expect(await match('0042563008123')).toEqual({ kind: 'known', product });
    await expect(withCode('0042563008123')).rejects.toThrow(/UNIQUE/);
  });

  test('eight typed digits find a product under either reading', async () => {
    const product = await withCode('01234565');
    expect(await match('01234565')).toEqual({ kind: 'known', product });
  });

  test('the next weighed tray is the same product, once that is confirmed', async () => {
    const mince = await withCode('2406024003177');
    expect(await match('2406024004525')).toEqual({ kind: 'likely', products: [mince] });
    await store.write((tx) => confirmItemPart(tx, mince.id));
    expect(await match('2406024004525')).toEqual({ kind: 'known', product: mince });
    expect(await match('2406025004524')).toEqual({ kind: 'unknown' });
    await edit(mince, {}, { barcode: padToGtin('2406025003176') });
    expect((await match('2406025004524')).kind).toBe('likely');
  });

  test('an exact code comes first, and an item number that two products share is asked about', async () => {
    const mince = await withCode('2406024003177');
    await store.write((tx) => confirmItemPart(tx, mince.id));
    const cheese = await withCode('2406024004525');
    expect(await match('2406024004525')).toEqual({ kind: 'known', product: cheese });
    expect((await match('2406024009995')).products).toHaveLength(2);
  });
});
