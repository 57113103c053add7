import { expect, test } from '@jest/globals';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addProduct } from '@test/support/foods';
import { renderApp } from '@test/support/render-app';

const rows = () => screen.getAllByTestId('food-row');
const search = async (text) => fireEvent.changeText(await screen.findByLabelText('Search foods'), text);

/** The first two products are the oldest, and so are not among those that the list opens with. */
async function openWithManyProducts() {
  await renderApp({
    link: 'foodcost://add?meal=lunch',
    async seed({ store }) {
      await addProduct(store, { name: '7 Grain bread' });
      await addProduct(store, { name: 'Quinoa', priceMinor: 1000 });
      for (let number = 10; number < 60; number++) await addProduct(store, { name: `Food ${number}` });
    },
  });
  await waitFor(() => expect(rows()[0]).toHaveTextContent(/Food 59/));
}

test('Enter straight after typing logs a product that the list had not read', async () => {
  await openWithManyProducts();
  await search('quinoa 50g');
  await fireEvent(screen.getByLabelText('Search foods'), 'submitEditing');
  await screen.findByText('Added Quinoa, 50 g');
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  await waitFor(() => expect(screen.getByTestId('subtotal-lunch')).toHaveTextContent('$1.00'));

  await userEvent.press(screen.getByRole('button', { name: 'Add to lunch' }));
  await waitFor(() => expect(rows()[0]).toHaveTextContent(/Quinoa/));
});

test('a number that starts the name of such a product is no amount', async () => {
  await openWithManyProducts();
  await search('7 grain');
  await waitFor(() => expect(rows()[0]).toHaveTextContent(/7 Grain bread100 g/));
});
