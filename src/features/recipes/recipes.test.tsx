import { expect, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { addProduct, grams } from '@test/support/foods';
import { addRecipe } from '@test/support/recipes';
import { openLink, renderApp } from '@test/support/render-app';

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

test('on a phone, a recipe is cooked and eaten, and Trends shows its cost', async () => {
  await renderApp({
    day: '2027-01-06',
    link: 'foodcost://recipes',
    seed: async ({ store }) => addRecipe(store, [[await addProduct(store), grams(900)]]),
  });
  await userEvent.press(await screen.findByTestId('recipe-row'));
  expect(await screen.findByTestId('portion-cost')).toHaveTextContent('$1.20');
  await press('Cook');
  await press('Log 1 portion of Chili');
  expect(await screen.findByText('5 portions left · Today')).toBeOnTheScreen();

  await openLink('foodcost://trends');
  expect(await screen.findByTestId('trend-total')).toHaveTextContent('$1.20');
  expect(screen.getByRole('button', { name: 'Month' })).toBeSelected();
  expect(await screen.findByText('100% · 1 entry')).toBeOnTheScreen();
  expect(await screen.findByText('1-day streak')).toBeOnTheScreen();
});
