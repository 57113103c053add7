import { beforeEach, describe, expect, test } from 'vitest';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { buy, packs } from '@test/support/shopping';
import { testStore } from '@test/support/test-store';
import { quantityOf } from '@/domain/amounts/quantity';
import { undoEntryChange } from '../diary/entry-commands';
import { loadEntriesById } from '../diary/entry-queries';
import { loadProduct } from '../products/product-queries';
import { loadShops } from '../shopping/shops';
import { loadTrips } from '../shopping/trip-queries';
import { markUsedUp, setAmountLeft, throwAway } from '../stock/stock-commands';
import { addPrice, undoAddPrice } from './add-price';
import { loadCurrentPrices } from './current-prices';
import { recordPrices, recordTypedPrice } from './price-commands';
import { correctPrice, deletePrice, restorePrice } from './price-corrections';
import { loadPriceHistory } from './price-queries';

let store, clock, pasta;
beforeEach(async () => {
  ({ store, clock } = await testStore());
  pasta = await addProduct(store);
});

const record = (price) =>
  store.write((tx) => recordPrices(tx, [{ productId: pasta.id, pack: grams(500), ...price }]));
const eat = async (amount, product = pasta) => (await logProduct(store, product, grams(amount))).costMinor;
const priceOn = async (day) =>
  (await store.read((db) => loadCurrentPrices(db, [pasta.id], day))).get(pasta.id)?.priceMinor;
const history = () => store.read((db) => loadPriceHistory(db, pasta.id));

describe('the price in force', () => {
  test('is the last one paid or typed, with its package size', async () => {
    await buy(store, pasta, { priceMinor: 450, pack: grams(450), shop: 'Valley' });
    expect(await eat(100)).toBe(100);
    await store.write((tx) => recordTypedPrice(tx, pasta.id, { priceMinor: 300, pack: grams(1000) }));
    expect(await eat(100)).toBe(30);
  });

  test('ignores a price only seen, and one dated before it', async () => {
    await record({ priceMinor: 100, kind: 'seen', shop: 'Corner' });
    await buy(store, pasta, { priceMinor: 200, day: '2026-12-01' });
    expect(await eat(100)).toBe(80);
    expect([await priceOn('2026-11-30'), await priceOn('2026-12-01')]).toEqual([undefined, 200]);
  });

  test('is unknown where the package cannot be converted', async () => {
    await record({ priceMinor: 100, pack: quantityOf(1, 'l') });
    expect((await store.read((db) => loadProduct(db, pasta.id))).food.priceMinor).toBeNull();
    expect(await eat(100)).toBeNull();
  });

  test('is not held back by a price dated in the future', async () => {
    await record({ priceMinor: 100, day: '2030-01-01' });
    await record({ priceMinor: 200 });
    expect(await priceOn()).toBe(200);
  });
});

describe('an offer', () => {
  const offer = (count, priceMinor = 200) =>
    buy(store, pasta, { quantity: packs(count), priceMinor, isOffer: true });

  test('counts for exactly what was bought at it, whatever else is at home', async () => {
    await buy(store, pasta);
    await eat(100);
    await offer(2);
    expect([await eat(500), await eat(499), await eat(1), await eat(500)]).toEqual([200, 200, 0, 400]);
  });

  test('stays used up years later, and is still found on its own day', async () => {
    await offer(1);
    for (const day of ['2027-01-08', '2028-01-08', '2029-01-08']) {
      clock.set(day);
      await eat(300);
    }
    expect([await priceOn('2027-12-31'), await priceOn('2028-01-08'), await priceOn()]).toEqual([
      200, 400, 400,
    ]);
  });

  test('comes back when the entry that used it up is undone', async () => {
    await offer(1);
    const entry = await logProduct(store, pasta, grams(500));
    await store.write((tx) => undoEntryChange(tx, { before: [], after: [entry] }));
    expect(await priceOn()).toBe(200);
  });

  test.each([
    ['used up', (tx) => markUsedUp(tx, pasta.id)],
    ['thrown away', (tx) => throwAway(tx, pasta.id)],
  ])('ends when the food is %s', async (_, correction) => {
    await offer(2);
    await store.write(correction);
    expect(await priceOn()).toBe(400);
  });

  test('holds no more than is left', async () => {
    await offer(2);
    await store.write((tx) => setAmountLeft(tx, pasta.id, grams(100)));
    expect([await eat(100), await eat(100)]).toEqual([40, 80]);
  });

  test('gives way to an earlier offer that is not used up', async () => {
    await offer(1, 300);
    await offer(1, 200);
    expect([await eat(500), await eat(500), await eat(500)]).toEqual([200, 300, 400]);
  });

  test('that was only typed lasts for one package', async () => {
    await record({ priceMinor: 200, isOffer: true });
    expect([await eat(500), await eat(500)]).toEqual([200, 400]);
  });

  test('stays where no other price is known', async () => {
    const rice = await addProduct(store, { priceMinor: null });
    await buy(store, rice, { priceMinor: 200, isOffer: true });
    expect([await eat(500, rice), await eat(500, rice)]).toEqual([200, 200]);
  });

  test('on dry rice lasts for its cooked weight', async () => {
    const rice = await addProduct(store, { yieldMilli: 2800 });
    await buy(store, rice, { priceMinor: 200, isOffer: true });
    clock.set('2027-01-07');
    expect([await eat(700, rice), await eat(700, rice), await eat(700, rice)]).toEqual([100, 100, 200]);
  });
});

describe('a recorded price', () => {
  test('prices the entry that it was typed for and no other, until it is undone', async () => {
    const kale = await addProduct(store, { priceMinor: null });
    const ids = [
      (await logProduct(store, kale, grams(100))).id,
      (await logProduct(store, kale, grams(50))).id,
    ];
    const costs = async () =>
      (await store.read((db) => loadEntriesById(db, ids))).map(({ costMinor }) => costMinor);
    const added = await store.write((tx) =>
      addPrice(tx, { productId: kale.id, priceMinor: 300, pack: grams(200) }, ids[0]),
    );
    expect(await costs()).toEqual([150, null]);
    await store.write((tx) => undoAddPrice(tx, added));
    expect([await costs(), await eat(100, kale)]).toEqual([[null, null], null]);
  });

  test('is corrected together with the trip it was paid on', async () => {
    await buy(store, pasta, { quantity: packs(2), priceMinor: 4200, shop: 'Valley' });
    const paid = (await history()).at(-1);
    await store.write((tx) => correctPrice(tx, { ...paid, priceMinor: 420 }));
    expect(await priceOn()).toBe(420);
    expect(await store.read((db) => loadTrips(db))).toMatchObject([{ shop: 'Valley', paidMinor: 840 }]);
  });

  test('can be deleted and brought back, and a mistyped shop goes with it', async () => {
    await record({ priceMinor: 300, shop: 'Café' });
    await record({ priceMinor: 310, shop: ' cafe ' });
    const [id] = await record({ priceMinor: 999, shop: 'Cfae' });
    const row = await store.write((tx) => deletePrice(tx, id));
    expect([await priceOn(), await store.read(loadShops)]).toEqual([310, ['Café']]);
    await store.write((tx) => restorePrice(tx, row));
    expect(await priceOn()).toBe(999);
  });
});
