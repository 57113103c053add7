import { expect, test } from 'vitest';
import { addDays } from '@/domain/days/day';
import { seedDiary } from '@test/support/seeded-diary';
import { packs, purchaseOf } from '@test/support/shopping';
import { testClock, testStore } from '@test/support/test-store';
import { saveTrip } from '../shopping/trip-commands';
import { throwAway } from '../stock/stock-commands';
import { loadPaidAndEaten, loadWorthAtHome } from './paid-and-eaten';

const today = '2027-03-30';
const add = (values) => values.reduce((total, value) => total + (value ?? 0), 0);
// A hair is added, since a true half can fall just short of one in floats.
const rounded = (value) => Math.round(value + 1e-6);
const unitPriceOn = ({ prices }, day) => {
  const { priceMinor, pack } = prices.findLast((price) => price.day <= day);
  return priceMinor / Number(pack.count);
};

test('over five seeded years, paid, eaten, thrown away and at home equal a plain calculation', async () => {
  const { store } = await testStore({ clock: testClock(today) });
  const { entries, products, cookings } = await seedDiary(store, { seed: Number(process.env.SEED ?? 1) });
  const eaten = entries.filter(({ planned }) => !planned);

  // Every 25 days, before breakfast, one to three packs each of twenty products that no recipe uses.
  const bought = products
    .slice(40, 70)
    .filter(({ food }) => food.priceMinor !== null)
    .slice(0, 20);
  const purchases = [];
  await store.write(async (tx) => {
    for (let back = 1800; back > 0; back -= 25) {
      const day = addDays(today, -back);
      const trip = bought.map((product, at) => ({
        product,
        day,
        count: 1 + ((back + at) % 3),
        priceMinor: 100 + ((back * at) % 400),
      }));
      purchases.push(...trip);
      const lines = trip.map(({ product, count, priceMinor }) =>
        purchaseOf(product, { quantity: packs(count), priceMinor }),
      );
      await saveTrip(
        { ...tx, today: day, now: `${day}T05:00:00.000Z` },
        { day, shop: null, receiptMinor: null, purchases: lines },
      );
    }
  });
  for (const { product, day, priceMinor } of purchases)
    product.prices.push({ day, priceMinor, pack: product.food.pack });
  for (const { prices } of bought) prices.sort((a, b) => a.day.localeCompare(b.day));

  function worthOfStock(product) {
    const events = [
      ...purchases
        .filter((it) => it.product === product)
        .map(({ day, count }) => [day, count * Number(product.food.pack.count)]),
      ...eaten
        .filter(({ source }) => source?.id === product.id)
        .map(({ day, amountMilli }) => [day, -amountMilli / 1000]),
    ].sort(([a], [b]) => a.localeCompare(b));
    return rounded(
      events.reduce((level, [, change]) => Math.max(0, level + change), 0) * unitPriceOn(product, today),
    );
  }

  function worthOfRest({ day, recipe: { ingredients, portions }, batchId }) {
    const pot = add(
      ingredients.map(
        ({ origin, quantity }) =>
          Number(quantity.count) *
          unitPriceOn(
            products.find(({ id }) => id === origin.id),
            day,
          ),
      ),
    );
    return rounded(
      (pot * (portions - eaten.filter(({ source }) => source?.id === batchId).length)) / portions,
    );
  }

  const [spoiled, ...kept] = bought.filter((product) => worthOfStock(product) > 0);
  await store.write((tx) => throwAway({ ...tx, now: `${today}T23:00:00.000Z` }, spoiled.id));

  for (const [from, to] of [
    ['2022-01-01', today],
    ['2024-01-01', '2024-12-31'],
    ['2027-03-01', '2027-03-31'],
  ]) {
    const within = (day) => from <= day && day <= to;
    const costOf = (isOut) =>
      add(
        eaten
          .filter(({ day, eatingOut }) => within(day) && eatingOut === isOut)
          .map(({ costMinor }) => costMinor),
      );
    const thrown = add(cookings.filter(({ thrownAwayOn }) => within(thrownAwayOn)).map(worthOfRest));
    expect(await store.read((db) => loadPaidAndEaten(db, { from, to }))).toMatchObject({
      paid: {
        totalMinor: add(
          purchases.filter(({ day }) => within(day)).map(({ count, priceMinor }) => count * priceMinor),
        ),
      },
      eaten: { totalMinor: costOf(false) },
      eatenOutMinor: costOf(true),
      thrownAway: { totalMinor: thrown + (within(today) ? worthOfStock(spoiled) : 0) },
    });
  }
  const atHome =
    add(kept.map(worthOfStock)) + add(cookings.filter(({ thrownAwayOn }) => !thrownAwayOn).map(worthOfRest));
  expect(await store.read((db) => loadWorthAtHome(db, today))).toEqual({ totalMinor: atHome, unpriced: 0 });
});
