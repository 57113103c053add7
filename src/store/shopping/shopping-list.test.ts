import { beforeEach, describe, expect, test } from 'vitest';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { addRecipe, cook, logDish } from '@test/support/recipes';
import { atHome, buy, packs, purchaseOf } from '@test/support/shopping';
import { testStore } from '@test/support/test-store';
import { quantityOf } from '@/domain/amounts/quantity';
import { paidFor } from '@/domain/shopping/purchase';
import { loadDayTotals } from '../diary/day-totals';
import { deleteEntries } from '../diary/entry-commands';
import { recordPrices } from '../prices/price-commands';
import { loadPriceHistory } from '../prices/price-queries';
import { setAmountLeft, throwAway } from '../stock/stock-commands';
import { finishShopping, undoFinishShopping } from './finish-shopping';
import { loadFirstPrices } from './first-prices';
import {
  addProductToList,
  addTextToList,
  chooseForList,
  coverAtHome,
  editLine,
  putInBasket,
  tickLine,
} from './list-commands';
import { loadShoppingList } from './list-queries';
import { loadWorthAtHome } from '../trends/paid-and-eaten';
import { loadShopMoney } from './shop-money';
import { deleteTrip, restoreTrip, saveTrip } from './trip-commands';
import { loadTrip, loadTrips } from './trip-queries';

const TOMORROW = { day: '2027-01-07' };
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

let store, clock, rice;
beforeEach(async () => {
  ({ store, clock } = await testStore());
  rice = await addProduct(store, { name: 'Rice', priceMinor: 120 });
});

const list = () => store.read((db) => loadShoppingList(db, clock.today()));
const lineOf = async (name) => (await list()).lines.find((line) => line.name === name);
const summary = async () =>
  (await list()).lines.map(
    (line) => `${line.name} ${line.quantity.count} ${line.quantity.measure} ${paidFor(line)}`,
  );
const plan = (product, quantity, slot = TOMORROW) => logProduct(store, product, quantity, slot);
const tick = async (name, ticked = true) => {
  const line = await lineOf(name);
  await store.write((tx) => tickLine(tx, line, ticked));
};
const edit = async (name, changes) => {
  const line = await lineOf(name);
  await store.write((tx) => editLine(tx, line, { ...line, ...changes }));
};
const see = (product, shop, priceMinor, more) =>
  store.write((tx) =>
    recordPrices(tx, [{ productId: product.id, kind: 'seen', shop, priceMinor, pack: grams(500), ...more }]),
  );

describe('the list', () => {
  test('is 2 packs and 2.40 for 1,300 g planned with 400 g at home', async () => {
    await plan(rice, grams(1300));
    await store.write((tx) => setAmountLeft(tx, rice.id, grams(400)));
    expect(await summary()).toEqual(['Rice 2 package 240']);
  });

  test('expands recipes, but not leftovers', async () => {
    const beans = await addProduct(store, { name: 'Beans', pack: grams(400), priceMinor: 90 });
    const chili = await addRecipe(
      store,
      [
        [beans, grams(800)],
        [rice, grams(300)],
      ],
      { portions: 4 },
    );
    await logDish(store, await cook(store, chili), quantityOf(4, 'serving'), TOMORROW);
    expect(await summary()).toEqual([]);
    await logDish(store, chili, quantityOf(3, 'serving'), TOMORROW);
    expect(await summary()).toEqual(['Beans 2 package 180', 'Rice 1 package 120']);
    expect(await lineOf('Beans')).toMatchObject({ plannedMilli: 600_000, dishes: [chili.food.name] });
  });

  test('weighs loose goods, buys cooked rice dry, and takes sixteen ounces for a pound', async () => {
    const loose = { soldLoose: true };
    await plan(
      await addProduct(store, { name: 'Cheese', pack: quantityOf(1, 'kg'), priceMinor: 820 }, loose),
      grams(186),
    );
    await plan(await addProduct(store, { name: 'Dry', yieldMilli: 2800 }), grams(1400));
    const beef = await addProduct(store, { name: 'Beef', pack: quantityOf(1, 'lb'), priceMinor: 499 });
    for (let ounce = 0; ounce < 16; ounce++) await plan(beef, quantityOf(1, 'oz'));
    expect(await summary()).toEqual(['Beef 1 package 499', 'Cheese 186 g 153', 'Dry 1 package 400']);
  });

  test('adds what is added by hand, and says what has no price', async () => {
    await plan(rice, grams(100));
    await plan(await addProduct(store, { name: 'Kale', pack: null, priceMinor: null }), grams(80));
    await store.write((tx) => addProductToList(tx, rice.id));
    await store.write((tx) => addTextToList(tx, 'Foil'));
    expect(await summary()).toEqual(['Foil 1 package null', 'Kale 80 g null', 'Rice 2 package 240']);
    expect(await list()).toMatchObject({ totalMinor: 240, unpriced: ['Foil', 'Kale'] });
  });

  test('leaves out plans that have passed or lie beyond the days chosen', async () => {
    for (const day of ['2027-01-07', '2027-01-08', '2027-01-20']) await plan(rice, grams(500), { day });
    clock.set('2027-01-08');
    expect(await summary()).toEqual(['Rice 2 package 240']);
    await store.write((tx) => chooseForList(tx, { daysAhead: 7 }));
    expect(await summary()).toEqual(['Rice 1 package 120']);
  });

  test('is totalled at each shop in that shop’s packages, and a gap is no saving', async () => {
    const oats = await addProduct(store, { name: 'Oats', priceMinor: 200 });
    await plan(rice, grams(900));
    await plan(oats, grams(100));
    await see(rice, 'Valley', 210, { pack: grams(1000) });
    await see(oats, 'Valley', 190);
    await see(rice, 'Corner', 130);
    const totals = [
      { shop: 'Valley', totalMinor: 400, guessed: [] },
      { shop: 'Corner', totalMinor: 460, guessed: ['Oats'] },
    ];
    expect(await list()).toMatchObject({ totalMinor: 440, shops: totals });
    await tick('Rice');
    expect((await list()).shops).toMatchObject(totals);
  });

  test('expects an offer for a week', async () => {
    await store.write((tx) => addProductToList(tx, rice.id));
    await buy(store, rice, { priceMinor: 80, isOffer: true });
    clock.set('2027-01-12');
    expect(await summary()).toEqual(['Rice 1 package 80']);
    clock.set('2027-01-13');
    expect(await summary()).toEqual(['Rice 1 package 120']);
  });
});

describe('in the shop', () => {
  test('a tick keeps its quantity when the plan changes, until it is taken back', async () => {
    const entry = await plan(rice, grams(900));
    await tick('Rice');
    await store.write((tx) => deleteEntries(tx, [entry.id]));
    expect((await list()).basket.totalMinor).toBe(240);
    await tick('Rice', false);
    expect(await summary()).toEqual([]);
  });

  test('having enough at home takes a line off the list', async () => {
    await plan(rice, grams(900));
    const line = await lineOf('Rice');
    await store.write((tx) => coverAtHome(tx, line));
    expect([await summary(), await atHome(store, rice)]).toEqual([[], 900]);
  });

  test('a first price paid can price earlier entries, and Undo unprices them', async () => {
    const kale = await addProduct(store, { name: 'Kale', pack: null, priceMinor: null });
    await logProduct(store, kale, grams(100));
    await store.write((tx) => putInBasket(tx, kale.id));
    await edit('Kale', { priceMinor: 300, pack: grams(200) });
    const first = await store.read((db) => loadFirstPrices(db, [kale.id, rice.id]));
    expect(first).toEqual({ productIds: [kale.id], entries: 1 });
    const finished = await store.write((tx) =>
      finishShopping(tx, { shop: null, receiptMinor: null }, first.productIds),
    );
    expect(await store.read((db) => loadDayTotals(db, JANUARY))).toMatchObject([
      { costMinor: 150, unpriced: 0 },
    ]);
    expect(await atHome(store, kale)).toBe(200);
    await store.write((tx) => undoFinishShopping(tx, finished));
    expect(await store.read((db) => loadDayTotals(db, JANUARY))).toMatchObject([
      { costMinor: 0, unpriced: 1 },
    ]);
  });

  test('a correction keeps a tick that was made after its line was read', async () => {
    await plan(rice, grams(900));
    const line = await lineOf('Rice');
    await tick('Rice');
    await store.write((tx) => editLine(tx, line, { ...line, priceMinor: 100 }));
    expect((await list()).basket.totalMinor).toBe(200);
  });

  test('a scan adds and ticks a product once', async () => {
    await store.write((tx) => putInBasket(tx, rice.id));
    await store.write((tx) => putInBasket(tx, rice.id));
    expect((await list()).basket.totalMinor).toBe(120);
  });

  test('finishing records the purchase, the prices and the stock, and Undo takes all of it back', async () => {
    const oats = await addProduct(store, { name: 'Oats', priceMinor: 200 });
    await plan(rice, grams(900));
    await plan(oats, grams(100));
    await edit('Rice', { priceMinor: 135 });
    await tick('Rice');
    await edit('Oats', { priceMinor: 260 });
    const state = async () => ({
      list: await list(),
      trips: await store.read((db) => loadTrips(db)),
      rice: (await store.read((db) => loadPriceHistory(db, rice.id))).at(-1),
      oats: (await store.read((db) => loadPriceHistory(db, oats.id))).at(-1),
      stock: await atHome(store, rice),
    });
    const before = await state();
    const finish = () => store.write((tx) => finishShopping(tx, { shop: 'Valley', receiptMinor: null }));
    const [finished, doubleTap] = await Promise.all([finish(), finish()]);
    expect(doubleTap).toBeNull();
    expect(await state()).toMatchObject({
      list: { lines: [{ name: 'Oats', correction: null }] },
      trips: [{ shop: 'Valley', items: 1, paidMinor: 270 }],
      rice: { kind: 'paid', priceMinor: 135, shop: 'Valley' },
      oats: { kind: 'seen', priceMinor: 260, shop: 'Valley' },
      stock: 1000,
    });
    await store.write((tx) => undoFinishShopping(tx, finished));
    expect(await state()).toEqual(before);
  });
});

describe('trips', () => {
  const trip = (changes) => ({
    day: '2027-01-06',
    shop: null,
    purchases: [],
    receiptMinor: null,
    ...changes,
  });

  test('money paid is never added to the cost of what was eaten', async () => {
    expect(await store.read((db) => loadShopMoney(db, JANUARY))).toBeNull();
    await buy(store, rice, { quantity: packs(2) });
    await store.write((tx) => saveTrip(tx, trip({ receiptMinor: 3000 })));
    await logProduct(store, rice, grams(250));
    await store.write((tx) => throwAway(tx, rice.id, grams(125)));
    expect(await store.read((db) => loadDayTotals(db, JANUARY))).toMatchObject([{ costMinor: 60 }]);
    expect(await store.read((db) => loadShopMoney(db, JANUARY))).toEqual({
      trips: 2,
      paid: { totalMinor: 3240, unpriced: 0 },
      thrownAway: { totalMinor: 30, unpriced: 0 },
    });
    expect(await store.read((db) => loadWorthAtHome(db, JANUARY.to))).toEqual({
      totalMinor: 150,
      unpriced: 0,
    });
  });

  test('a corrected trip keeps its place before the meals that followed it', async () => {
    const id = await buy(store, rice);
    clock.set('2027-01-06T13:00');
    await logProduct(store, rice, grams(100));
    clock.set('2027-01-06T14:00');
    await store.write((tx) =>
      saveTrip(tx, trip({ purchases: [purchaseOf(rice, { quantity: packs(3) })] }), id),
    );
    expect(await atHome(store, rice)).toBe(1400);
  });

  test('a deleted trip takes its prices and stock along, and can be brought back', async () => {
    const id = await buy(store, rice, { priceMinor: 150, shop: 'Valley' });
    const state = async () => [
      await store.read((db) => loadTrip(db, id)),
      (await store.read((db) => loadPriceHistory(db, rice.id))).length,
      await atHome(store, rice),
    ];
    const before = await state();
    const deleted = await store.write((tx) => deleteTrip(tx, id));
    expect(await state()).toEqual([null, 1, 0]);
    await store.write((tx) => restoreTrip(tx, deleted));
    expect(await state()).toEqual(before);
  });
});
