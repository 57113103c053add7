import { expect, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { renderApp } from '@test/support/render-app';
import { setBudget } from '@/store/settings/targets';

test('on a phone, the rest of the week is filled, and counts toward the weekly budget only once eaten', async () => {
  await renderApp({
    day: '2027-01-06',
    link: 'foodcost://plan',
    seed: async ({ store }) => {
      await logProduct(store, await addProduct(store), grams(100), { day: '2027-01-05' });
      await store.write((tx) => setBudget(tx, 'week', 2000));
    },
  });
  const press = async (name, role = 'button') => userEvent.press(await screen.findByRole(role, { name }));

  await press('Fill my plan');
  await press('Add 4 meals to my plan');
  expect(await screen.findByText('Within budget · $0.80 eaten · $3.20 planned')).toBeOnTheScreen();

  await press('Day', 'tab');
  expect(await screen.findByText('This week $0.80 of $20.00 · $4.80 a day for 4 days')).toBeOnTheScreen();
});
