import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { setBudget } from '@/store/settings/targets';
import * as entryCommands from '@/store/diary/entry-commands';
import * as dayTotals from '@/store/diary/day-totals';
import { palettes } from '@/ui/tokens';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { openLink, renderApp, setAppState, setPhoneTime } from '@test/support/render-app';

const press = async (name, role = 'button') => userEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const shows = (testID, text) => waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

async function logPasta(amount) {
  await press('Add to lunch');
  await userEvent.press(await screen.findByTestId('food-row'));
  await type('Quantity', amount);
  await press('Add');
}

const withPasta = (...logs) => ({
  async seed({ store }) {
    const pasta = await addProduct(store);
    for (const [amount, day] of logs) await logProduct(store, pasta, grams(amount), { day });
  },
});

test('1. Empty start', async () => {
  await renderApp();
  await shows('day-title', 'Wed, Jan 6');
  await shows('streak', '0-day streak');
  expect(screen.getAllByText('Nothing logged — tap + to add')).toHaveLength(4);
  expect(screen.getByText('Set a daily food budget')).toBeOnTheScreen();
});

test('2. Cost calculation', async () => {
  await renderApp(withPasta());
  await logPasta('150');
  await shows('entry', /525 kcal\$1.20/);
  await shows('subtotal-lunch', '$1.20');
  await shows('day-spend', '$1.20');
});

test('3. Budget progress', async () => {
  await renderApp({
    async seed({ store }) {
      await store.write((tx) => setBudget(tx, 'day', 1000));
      await logProduct(store, await addProduct(store), grams(1062.5));
    },
  });
  await shows('day-spend', '$8.50');
  await logPasta('250');
  await shows('budget-status', /Over by \$0.50/);
  expect(screen.getByTestId('budget-bar')).toHaveStyle({ backgroundColor: palettes.light.danger });
});

test('7. Price history kept', async () => {
  await renderApp({ ...withPasta([150, '2027-01-05']), link: 'foodcost://products' });
  await userEvent.press(await screen.findByTestId('product-row'));
  await type('Package price', '8.00');
  await press('Save');
  await shows('product-row', /\$8.00/);
  await openLink('foodcost://day/2027-01-05');
  await shows('entry', /\$1.20/);
});

test('8. Streak', async () => {
  await renderApp(withPasta([100, '2027-01-03'], [100, '2027-01-04'], [100, '2027-01-05']));
  await press('History', 'tab');
  await shows('current-streak', '3 days');
  await press('Day', 'tab');
  await logPasta('100');
  await press('History', 'tab');
  await shows('current-streak', '4 days');
});

test('9. Future entries', async () => {
  await renderApp(withPasta());
  await press('Next day');
  await screen.findByText('Planned spend');
  await logPasta('150');
  await shows('day-spend', '$1.20');
  await shows('streak', '0-day streak');
  expect(screen.getByText('Planned')).toBeOnTheScreen();
});

test('10. Regular products', async () => {
  await renderApp({
    async seed({ store }) {
      await addProduct(store, { name: 'Yogurt' }, { isRegular: true });
      await logProduct(store, await addProduct(store, { name: 'Apples' }), grams(100));
    },
  });
  await press('Add to dinner');
  const [first, second] = await screen.findAllByTestId('food-row');
  expect(first).toHaveTextContent(/Yogurt/);
  expect(second).toHaveTextContent(/Apples/);
});

test('11. Product delete', async () => {
  await renderApp({ ...withPasta([150], [50]), link: 'foodcost://products' });
  await userEvent.press(await screen.findByTestId('product-row'));
  await press(/Delete/);
  expect(await screen.findByText(/2 entries/)).toBeOnTheScreen();
  await userEvent.press(screen.getAllByRole('button', { name: /Delete/ }).at(-1));
  await press('Day', 'tab');
  await waitFor(() => expect(within(screen.getByTestId('meal-lunch')).getAllByText('Pasta')).toHaveLength(2));
});

test('a failed save says so and keeps the form', async () => {
  await renderApp(withPasta());
  const failure = jest.spyOn(entryCommands, 'logFood').mockRejectedValueOnce(new Error('disk I/O error'));
  await logPasta('150');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('150');
  failure.mockRestore();
  await press('Add');
  await shows('day-spend', '$1.20');
});

test('a screen that throws shows a way back', async () => {
  await renderApp();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const failure = jest.spyOn(dayTotals, 'loadLatestDayTotals').mockRejectedValue(new Error('disk I/O error'));
  await press('History', 'tab');
  await screen.findByText('This screen ran into a problem');
  failure.mockRestore();
  await press('Back to today');
  await shows('day-title', 'Wed, Jan 6');
  await press('History', 'tab');
  await shows('current-streak', '0 days');
  logged.mockRestore();
});

test('today rolls over on return to the foreground', async () => {
  await renderApp(withPasta([150]));
  await shows('day-spend', '$1.20');
  await setAppState('background');
  setPhoneTime('2027-01-07T08:00');
  await setAppState('active');
  await shows('day-title', 'Thu, Jan 7');
  await shows('day-spend', '$0.00');
});
