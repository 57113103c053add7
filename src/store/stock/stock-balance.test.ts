import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { addRecipe, cook, logDish, portions } from '@test/support/recipes';
import { atHome, buy, packs } from '@test/support/shopping';
import { testStore } from '@test/support/test-store';
import { quantityOf } from '@/domain/amounts/quantity';
import { addDays } from '@/domain/days/day';
import { helpingOf } from '@/domain/diary/entry';
import { productChoice } from '@/domain/food/product';
import { deleteEntries, logInSlot } from '../diary/entry-commands';
import { loadCurrentPrices } from '../prices/current-prices';
import { updateProduct } from '../products/product-commands';
import { deleteProduct } from '../products/delete-product';
import { deleteTrip, saveTrip } from '../shopping/trip-commands';
import { loadTrip } from '../shopping/trip-queries';
import { markUsedUp, setAmountLeft, throwAway } from './stock-commands';
import { keepStockLevels, storeStockLevels } from './stock-levels';
import { loadStock } from './stock-queries';

const NORMAL_PRICE = 400;

/** Rice in 500 g packs, logged at twice its dry weight. A pot of four portions takes 200 g of it dry. */
async function kitchen() {
  const { store, clock } = await testStore();
  clock.set('2026-12-01');
  const rice = await addProduct(store, { name: 'Rice', yieldMilli: 2000, priceMinor: NORMAL_PRICE });
  const salt = await addProduct(store, { name: 'Salt' });
  const pilaf = await addRecipe(
    store,
    [
      [rice, grams(400)],
      [salt, grams(5)],
    ],
    { portions: 4 },
  );
  clock.set('2027-01-06T06:00');
  return { store, clock, rice, salt, pilaf };
}

const ACTIONS =
  'buy buy offer eat eat eat eatOut plan cook leftovers recipe left usedUp throw forget redate sleep level level'.split(
    ' ',
  );
const step = fc.record({
  action: fc.constantFrom(...ACTIONS),
  size: fc.integer({ min: 1, max: 12 }),
  daysBack: fc.constantFrom(0, 0, 0, 1, 3),
});

/** Plays the steps on real SQLite, and keeps a plain ledger of dry grams beside it. */
async function play(steps) {
  const { store, clock, rice, pilaf } = await kitchen();
  const ledger = [];
  let today = '2027-01-06';
  let batch = null;
  for (const [index, { action, size, daysBack }] of steps.entries()) {
    clock.set(`${today}T07:${String(index).padStart(2, '0')}`);
    const day = addDays(today, -daysBack);
    const amount = size * 50;
    const note = (kind, dry, more) => ledger.push({ kind, dry, day: today, index, ...more });
    const noteEntry = (dry, { id }) => note('used', dry, { day, forget: (tx) => deleteEntries(tx, [id]) });
    const purchase = async (priceMinor) => {
      const count = (size % 3) + 1;
      const isOffer = priceMinor !== NORMAL_PRICE;
      const id = await buy(store, rice, { day, quantity: packs(count), priceMinor, isOffer });
      note('bought', count * 500, { day, priceMinor, tripId: id, forget: (tx) => deleteTrip(tx, id) });
    };
    await {
      buy: () => purchase(NORMAL_PRICE),
      offer: () => purchase(100 + index),
      eat: async () => noteEntry(amount, await logProduct(store, rice, grams(amount * 2), { day })),
      eatOut: () =>
        store.write((tx) =>
          logInSlot(tx, { day, meal: 'lunch' }, [
            { ...helpingOf(rice.food, grams(amount), productChoice(rice).origin), eatingOut: true },
          ]),
        ),
      plan: () => logDish(store, pilaf, portions(size), { day: addDays(today, 1) }),
      cook: async () => note('used', 200, { batch: (batch = await cook(store, pilaf)) }),
      leftovers: () => batch && logDish(store, batch, portions(1)),
      recipe: async () => noteEntry(amount, await logDish(store, pilaf, portions(size), { day })),
      left: () =>
        store.write((tx) => setAmountLeft(tx, rice.id, grams(amount))).then(() => note('left', amount)),
      usedUp: () => store.write((tx) => markUsedUp(tx, rice.id)).then(() => note('left', 0)),
      throw: async () => {
        note('used', Math.min(amount, books(ledger).level));
        await store.write((tx) => throwAway(tx, rice.id, grams(amount)));
      },
      forget: async () => {
        const last = ledger.findLastIndex(({ forget }) => forget);
        if (last >= 0) await store.write(ledger.splice(last, 1)[0].forget);
      },
      redate: async () => {
        const bought = ledger.findLast(({ tripId }) => tripId);
        if (!bought) return;
        bought.day = day;
        await store.write(async (tx) =>
          saveTrip(tx, { ...(await loadTrip(tx.db, bought.tripId)), day }, bought.tripId),
        );
      },
      level: () => store.write((tx) => storeStockLevels(tx, day)),
      sleep: () => (today = addDays(today, 1)),
    }[action]();
  }
  return { store, rice, ledger };
}

/** Walks the ledger in order. `offered` holds one price for every 50 g that is still on offer. */
function books(ledger) {
  const sums = { level: 0, cameIn: 0, wentOut: 0, offered: [] };
  for (const { kind, dry, priceMinor } of ledger.toSorted(
    (a, b) => a.day.localeCompare(b.day) || a.index - b.index,
  )) {
    const change = { bought: dry, used: -Math.min(dry, sums.level), left: dry - sums.level }[kind];
    sums[change > 0 ? 'cameIn' : 'wentOut'] += Math.abs(change);
    sums.level += change;
    if (kind === 'used') sums.offered.splice(Math.max(0, sums.offered.length - dry / 50));
    else if (kind === 'left') sums.offered.splice(dry / 50);
    else if (priceMinor === NORMAL_PRICE) sums.offered = [];
    else sums.offered.push(...Array(dry / 50).fill(priceMinor));
  }
  return sums;
}

test('stock always balances, whichever levels are stored, and an offer counts while some of it is left', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 40, size: 'max' }), async (steps) => {
      const { store, rice, ledger } = await play(steps);
      const { cameIn, wentOut, offered } = books(ledger);
      expect(await atHome(store, rice)).toBe(cameIn - wentOut);
      const prices = await store.read((db) => loadCurrentPrices(db));
      expect(prices.get(rice.id).priceMinor).toBe(offered.at(-1) ?? NORMAL_PRICE);
    }),
    { numRuns: 80 },
  );
}, 60_000);

test('meals from before a purchase do not eat it, and an empty cupboard blocks nothing', async () => {
  const { store, rice } = await kitchen();
  await logProduct(store, rice, grams(600));
  await buy(store, rice);
  await logProduct(store, rice, grams(600), { day: '2027-01-05' });
  expect(await atHome(store, rice)).toBe(500);
  expect((await logProduct(store, rice, grams(4000))).costMinor).toBe(1600);
  expect(await atHome(store, rice)).toBe(0);
});

test('a batch uses its ingredients once, even where one of them has been deleted', async () => {
  const { store, rice, salt, pilaf } = await kitchen();
  await buy(store, rice);
  await store.write((tx) => deleteProduct(tx, salt.id));
  await logDish(store, await cook(store, pilaf), portions(4));
  expect(await atHome(store, rice)).toBe(300);
});

test('a change of unit converts what was bought and eaten in the old one', async () => {
  const { store } = await testStore();
  const eggs = await addProduct(store, { name: 'Eggs', pack: grams(600) });
  await buy(store, eggs);
  await logProduct(store, eggs, grams(100));
  await store.write((tx) => storeStockLevels(tx, tx.today));
  const food = { ...eggs.food, unit: 'pc', pieceGramsMilli: 50_000, serving: quantityOf(1, 'pc') };
  await store.write((tx) => updateProduct(tx, eggs.id, { ...eggs, food }));
  expect(await atHome(store, eggs)).toBe(10);
});

test('a stored level is where counting starts, and is written once a day', async () => {
  const { store, rice } = await kitchen();
  await buy(store, rice, { day: '2026-12-10' });
  await logProduct(store, rice, grams(200), { day: '2026-12-20' });
  let writes = 0;
  store.subscribe(() => writes++);
  await keepStockLevels(store, '2027-01-06');
  await keepStockLevels(store, '2027-01-06');
  expect(writes).toBe(1);
  expect(await atHome(store, rice)).toBe(400);
  expect(await store.read((db) => loadStock(db, [rice.id], '2026-12-15'))).toEqual(
    new Map([[rice.id, 500_000]]),
  );
  await store.write(({ db }) => db.updateTable('stockLevel').set({ amountMilli: 70_000 }).execute());
  await logProduct(store, rice, grams(40));
  expect(await atHome(store, rice)).toBe(50);
});

test('a meal that is added or deleted behind a stored level still counts', async () => {
  const { store, rice } = await kitchen();
  await buy(store, rice, { day: '2026-12-10' });
  await keepStockLevels(store, '2027-01-06');
  const { id } = await logProduct(store, rice, grams(200), { day: '2026-12-30' });
  expect(await atHome(store, rice)).toBe(400);
  await keepStockLevels(store, '2027-01-06');
  await store.write((tx) => deleteEntries(tx, [id]));
  expect(await atHome(store, rice)).toBe(500);
});
