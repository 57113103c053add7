import { expect, test } from 'vitest';
import { budgetOn } from '@/domain/budget/targets';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { testStore, USD } from '@test/support/test-store';
import { loadDayEntries } from '../diary/entry-queries';
import { loadProducts } from '../products/product-queries';
import { changeCurrency, wouldLoseDecimals } from './currency-change';
import { loadSettings } from './settings';
import { loadTargets, setBudget } from './targets';

const JPY = { code: 'JPY', decimals: 0, symbol: '¥' };
const KWD = { code: 'KWD', decimals: 3, symbol: 'KD' };

async function diary({ price, eaten, budget }) {
  const { store, clock, sql } = await testStore();
  await logProduct(store, await addProduct(store, { priceMinor: price }), grams(eaten));
  await store.write((tx) => setBudget(tx, 'day', budget));
  const amounts = () =>
    store.read(async (db) => {
      const [entry] = await loadDayEntries(db, clock.today());
      return {
        cost: entry.costMinor,
        loggedPrice: entry.food.priceMinor,
        price: (await loadProducts(db))[0].food.priceMinor,
        budget: budgetOn(await loadTargets(db), clock.today()),
      };
    });
  const change = (currency) => store.write((tx) => changeCurrency(tx, currency));
  const asksFirst = (currency) => store.read((db) => wouldLoseDecimals(db, currency));
  return { store, sql, amounts, change, asksFirst };
}

test('a change of currency keeps every figure, there and back', async () => {
  const { store, amounts, change, asksFirst } = await diary({ price: 400, eaten: 150, budget: 1000 });
  await change(KWD);
  expect(await amounts()).toEqual({ cost: 1200, loggedPrice: 4000, price: 4000, budget: 10_000 });
  expect((await store.read(loadSettings)).currency).toEqual(KWD);
  expect(await asksFirst(USD)).toBe(false);
  await change(USD);
  expect(await amounts()).toEqual({ cost: 120, loggedPrice: 400, price: 400, budget: 1000 });
});

test('whole amounts lose nothing in yen, so there is nothing to ask', async () => {
  const { amounts, change, asksFirst } = await diary({ price: 400, eaten: 250, budget: 1000 });
  expect(await asksFirst(JPY)).toBe(false);
  await change(JPY);
  expect(await amounts()).toEqual({ cost: 2, loggedPrice: 4, price: 4, budget: 10 });
});

test('lost decimals are asked about first, round half up, and leave a budget above 0', async () => {
  const { amounts, change, asksFirst } = await diary({ price: 250, eaten: 98, budget: 30 });
  expect(await asksFirst(JPY)).toBe(true);
  await change(JPY);
  expect(await amounts()).toEqual({ cost: 0, loggedPrice: 3, price: 3, budget: 1 });
});

test('a table added later is rescaled too, and an unknown amount stays unknown', async () => {
  const { sql, change } = await diary({ price: 400, eaten: 150, budget: 1000 });
  await sql.execute('CREATE TABLE tip (givenMinor INTEGER, people INTEGER) STRICT');
  await sql.execute('INSERT INTO tip VALUES (1250, 200), (NULL, 200), (0, 200), (-150, 200)');
  await change(JPY);
  const { rows } = await sql.execute('SELECT * FROM tip');
  expect(rows).toEqual([13, null, 0, -2].map((givenMinor) => ({ givenMinor, people: 200 })));
});
