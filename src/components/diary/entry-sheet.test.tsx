import { expect, test } from '@jest/globals';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { recordTypedPrice } from '@/store/prices/price-commands';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { renderApp } from '@test/support/render-app';

// Jest's stand-in for a modal hides a second sheet along with the one that it covers.
const COVERED_TOO = { includeHiddenElements: true };
const press = async (name) =>
  userEvent.press((await screen.findAllByRole('button', { name, ...COVERED_TOO }))[0]);
const fill = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, COVERED_TOO), text);
const expectSpend = (text) => waitFor(() => expect(screen.getByTestId('day-spend')).toHaveTextContent(text));

test('an amount changed before Add price is kept, and a tiny package is queried', async () => {
  await renderApp({
    seed: async ({ store }) =>
      logProduct(store, await addProduct(store, { pack: null, priceMinor: null }), grams(100)),
  });
  await userEvent.press(await screen.findByTestId('entry'));
  await fill('Quantity', '250');
  await press('Add price');
  await fill('Price', '2');
  await fill('Package size', '1');
  await press('Save');
  expect(await screen.findByText(/^Only 1 g\?/, COVERED_TOO)).toBeOnTheScreen();
  await fill('Package size', '1000');
  await press('Save');
  await expectSpend('$0.50');
});

test('an entry logged at a mistyped price can take the corrected one', async () => {
  await renderApp({
    seed: async ({ store }) => {
      const product = await addProduct(store, { pack: grams(500), priceMinor: 15_000 });
      await logProduct(store, product, grams(100));
      await store.write((tx) => recordTypedPrice(tx, product.id, { priceMinor: 150, pack: grams(500) }));
    },
  });
  await userEvent.press(await screen.findByTestId('entry'));
  await userEvent.press(await screen.findByRole('switch', { name: 'Use today’s price' }));
  await press('Save');
  await expectSpend('$0.30');
});
