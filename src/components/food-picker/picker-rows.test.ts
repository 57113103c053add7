import { expect, test } from 'vitest';
import { seedDiary } from '@test/support/seeded-diary';
import { testStore } from '@test/support/test-store';
import { loadOwnFoods } from '@/store/foods/own-foods';
import { orderKeeper, savedRows } from './picker-rows';

test('the rows that show first stay as they are when the other products arrive', async () => {
  const { store } = await testStore();
  await seedDiary(store, { days: 20, products: 120 });
  const rowsWith = async (mostProducts) =>
    savedRows(orderKeeper()(await store.read((db) => loadOwnFoods(db, mostProducts))), []);
  const [first, all] = [await rowsWith(30), await rowsWith()];
  const ofKind = (rows, kind) => rows.filter(({ choice }) => choice.origin.kind === kind);
  expect(ofKind(first, 'product')).toHaveLength(30);
  expect(first.slice(0, 30)).toEqual(all.slice(0, 30));
  // A recipe is at today's prices, whether or not its ingredients are among the first.
  expect(ofKind(first, 'recipe')).not.toEqual([]);
  expect(ofKind(first, 'recipe')).toEqual(ofKind(all, 'recipe'));
});
