import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '@/domain/days/day';
import { MEALS } from '@/domain/diary/meal';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { testClock, testStore } from '@test/support/test-store';
import { recordTypedPrice } from '../prices/price-commands';
import { deleteProduct } from '../products/delete-product';
import { loadDayTotals, loadLatestDayTotals } from './day-totals';
import { loadEatenFoods } from './eaten-foods';
import {
  copyEntries,
  deleteEntries,
  logInSlot,
  markEaten,
  moveEntries,
  undoEntryChange,
} from './entry-commands';
import { loadDayEntries, loadEntries } from './entry-queries';
import { deleteSavedMeal, loadSavedMeals, saveMeal } from './saved-meals';
import { loadBestStreak, loadStreak } from './streaks';

const TODAY = '2027-01-06';
const ALL = { from: '2000-01-01', to: '2099-01-01' };
const reprice = (store, { id }, priceMinor) =>
  store.write((tx) => recordTypedPrice(tx, id, { priceMinor, pack: grams(500) }));

test('a planned entry counts for nothing until it is eaten, at the price of that moment', async () => {
  const { store, clock } = await testStore();
  const pasta = await addProduct(store);
  const { id } = await logProduct(store, pasta, grams(150), { day: '2027-01-07' });
  expect((await store.write((tx) => markEaten(tx, [id]))).after).toEqual([]);
  clock.set('2027-01-07');
  expect(await store.read((db) => loadDayTotals(db, ALL))).toEqual([]);
  await reprice(store, pasta, 800);
  await store.write((tx) => markEaten(tx, [id]));
  expect(await store.read((db) => loadDayTotals(db, ALL))).toMatchObject([
    { day: '2027-01-07', costMinor: 240 },
  ]);
});

test('Undo brings an entry back even after its product was deleted', async () => {
  const { store } = await testStore();
  const pasta = await addProduct(store);
  const { id } = await logProduct(store, pasta, grams(150));
  const change = await store.write((tx) => deleteEntries(tx, [id]));
  await store.write((tx) => deleteProduct(tx, pasta.id));
  await store.write((tx) => undoEntryChange(tx, change));
  expect(await store.read((db) => loadDayEntries(db, TODAY))).toMatchObject([
    { id, name: 'Pasta', source: null, costMinor: 120 },
  ]);
});

test('a saved meal is logged in one go at today’s prices', async () => {
  const { store } = await testStore();
  const pasta = await addProduct(store);
  const entries = [
    await logProduct(store, pasta, grams(150)),
    await logProduct(store, await addProduct(store, { name: 'Pesto' }), grams(50)),
  ];
  const id = await store.write((tx) => saveMeal(tx, 'Pasta night', entries));
  await reprice(store, pasta, 800);
  const [meal] = await store.read(loadSavedMeals);
  const { after } = await store.write((tx) => logInSlot(tx, { day: TODAY, meal: 'dinner' }, meal.helpings));
  expect(after.map(({ name, meal, costMinor }) => [name, meal, costMinor])).toEqual([
    ['Pasta', 'dinner', 240],
    ['Pesto', 'dinner', 40],
  ]);
  await store.write((tx) => deleteSavedMeal(tx, id));
  expect(await store.read(loadSavedMeals)).toEqual([]);
});

test('history knows when a food was last eaten and what it cost then', async () => {
  const { store } = await testStore();
  const pasta = await addProduct(store);
  for (const [day, amount] of [
    ['2027-01-04', 50],
    ['2027-01-01', 100],
    ['2027-01-09', 200],
  ])
    await logProduct(store, pasta, grams(amount), { day });
  expect(await store.read(loadEatenFoods)).toEqual([
    { name: 'Pasta', times: 2, lastDay: '2027-01-04', lastCostMinor: 40 },
  ]);
});

const offset = fc.integer({ min: -5, max: 2 });
const step = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('log'),
      offset,
      meal: fc.constantFrom(...MEALS),
      amount: fc.integer({ min: 1, max: 900 }),
    }),
  },
  fc.record({ kind: fc.constantFrom('move', 'copy'), offset, pick: fc.nat() }),
  fc.record({ kind: fc.constantFrom('delete', 'eat'), pick: fc.nat() }),
  fc.record({ kind: fc.constant('price'), price: fc.option(fc.integer({ min: 0, max: 2000 })) }),
  fc.record({ kind: fc.constantFrom('undo', 'midnight') }),
);

function runsOf(days) {
  const runEndingOn = (day) => (days.has(day) ? 1 + runEndingOn(addDays(day, -1)) : 0);
  return { runEndingOn, best: Math.max(0, ...[...days].map(runEndingOn)) };
}

test('random commands leave the diary as a simple model says', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40 }), async (steps) => {
      const clock = testClock(TODAY);
      const { store } = await testStore({ clock });
      const pasta = await addProduct(store);
      let price = 400;
      let model = [];
      let last = null;
      const cost = (amount) => (price === null ? null : Math.floor((2 * price * amount + 500) / 1000));
      const apply = async (command, next) => {
        const change = await store.write(command);
        last = { change, model };
        model = next(change.after[0]?.id);
      };

      for (const { kind, ...it } of steps) {
        const today = clock.today();
        const day = addDays(today, it.offset ?? 0);
        const one = model[it.pick % model.length];
        const changed = (fields) => () => model.map((each) => (each === one ? { ...each, ...fields } : each));
        if (kind === 'midnight') clock.set(addDays(today, 1));
        else if (kind === 'price') await reprice(store, pasta, (price = it.price));
        else if (kind === 'log') {
          const { id } = await logProduct(store, pasta, grams(it.amount), { day, meal: it.meal });
          model = [
            ...model,
            { id, day, meal: it.meal, amount: it.amount, costMinor: cost(it.amount), planned: day > today },
          ];
          last = null;
        } else if (kind === 'undo' && last) {
          await store.write((tx) => undoEntryChange(tx, last.change));
          [model, last] = [last.model, null];
        } else if (!one) continue;
        else if (kind === 'delete')
          await apply(
            (tx) => deleteEntries(tx, [one.id]),
            () => model.filter((each) => each !== one),
          );
        else if (kind === 'move')
          await apply(
            (tx) => moveEntries(tx, [one.id], { day }),
            changed({ day, planned: one.planned || day > today }),
          );
        else if (kind === 'eat')
          await apply(
            (tx) => markEaten(tx, [one.id]),
            changed(one.planned && one.day <= today ? { planned: false, costMinor: cost(one.amount) } : {}),
          );
        else
          await apply(
            (tx) => copyEntries(tx, [one.id], [{ day }]),
            (id) => [...model, { ...one, id, day, costMinor: cost(one.amount), planned: day > today }],
          );
      }

      const today = clock.today();
      const byId = (a, b) => (a.id < b.id ? -1 : 1);
      const stored = await store.read((db) => loadEntries(db, ALL));
      expect(
        stored
          .map(({ id, day, meal, amountMilli, costMinor, planned }) => ({
            id,
            day,
            meal,
            amount: amountMilli / 1000,
            costMinor,
            planned,
          }))
          .sort(byId),
      ).toEqual([...model].sort(byId));

      const eaten = model.filter(({ planned }) => !planned);
      const days = new Set(eaten.map(({ day }) => day).sort());
      const totals = [...days].map((day) => {
        const ofDay = eaten.filter((each) => each.day === day);
        return {
          day,
          entries: ofDay.length,
          costMinor: ofDay.reduce((sum, each) => sum + each.costMinor, 0),
          unpriced: ofDay.filter((each) => each.costMinor === null).length,
        };
      });
      expect(await store.read((db) => loadDayTotals(db, ALL))).toMatchObject(totals);
      expect(await store.read((db) => loadLatestDayTotals(db, 3))).toMatchObject(
        totals.reverse().slice(0, 3),
      );

      const { runEndingOn, best } = runsOf(days);
      expect(await store.read((db) => loadStreak(db, today))).toBe(
        runEndingOn(today) || runEndingOn(addDays(today, -1)),
      );
      expect(await store.read((db) => loadBestStreak(db, today))).toBe(best);
    }),
    { numRuns: 60 },
  );
});
