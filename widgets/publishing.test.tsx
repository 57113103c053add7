import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as filePicker from '@/platform/file-picker';
import { setBudget } from '@/store/settings/targets';
import { androidHomeScreen } from '@test/support/android-widget';
import { backupOf, deviceDiary } from '@test/support/device-diary';
import { appGroup } from '@test/support/expo-widgets-module';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { renderIosLayout, textsOf } from '@test/support/ios-widget';
import { openLink, renderApp, setAppState, setPhoneTime } from '@test/support/render-app';
import { TODAY_LINK } from './identity';

const android = androidHomeScreen();

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

const iosTexts = () =>
  textsOf(renderIosLayout(appGroup.layout, appGroup.timeline[0].props, { widgetFamily: 'systemSmall' }));

/** Both phones are handed the same timeline, so the one that iOS got is drawn for Android too. */
async function expectWidgets(...lines) {
  await waitFor(() => expect(iosTexts().slice(1)).toEqual(lines));
  await android.publish(appGroup.timeline[0].props.timeline, new Date());
  expect(textsOf(android.drawn.small.light).slice(1)).toEqual(lines);
}

async function seed({ store }) {
  await store.write((tx) => setBudget(tx, 'day', 1000));
  return addProduct(store);
}

const seedEaten = async ({ store }) => logProduct(store, await seed({ store }), grams(150));

const NOTHING_EATEN = ['$0.00', 'of $10.00', '$10.00 left', '0 kcal'];
const PASTA_EATEN = ['$1.20', 'of $10.00', '$8.80 left', '525 kcal'];

async function logPasta() {
  await press('Add to lunch');
  await fireEvent.press((await screen.findAllByTestId('food-row'))[0]);
  await fireEvent.changeText(await screen.findByLabelText('Quantity'), '150');
  await press('Add');
  await screen.findByTestId('entry');
}

test('12. Widget: logging an entry shows the new spend, and Undo takes it back', async () => {
  await renderApp({ seed });
  await expectWidgets(...NOTHING_EATEN);
  await logPasta();
  await expectWidgets(...PASTA_EATEN);
  await press('Undo');
  await expectWidgets(...NOTHING_EATEN);
});

test('9. Future entries: the widget is unchanged, and a tap on it opens today', async () => {
  await renderApp({ seed });
  await expectWidgets(...NOTHING_EATEN);
  const updates = appGroup.updates;
  await press('Next day');
  await logPasta();
  await press('Add to dinner');
  await screen.findAllByTestId('food-row');
  expect(appGroup.updates).toBe(updates);
  await expectWidgets(...NOTHING_EATEN);

  await openLink(TODAY_LINK);
  await waitFor(() =>
    expect(screen.queryAllByTestId('food-row', { includeHiddenElements: true })).toEqual([]),
  );
  await waitFor(() => expect(screen.queryAllByTestId('entry')).toEqual([]));
  expect(screen.getByTestId('day-spend')).toHaveTextContent('$0.00');
});

test('follows the budget, the currency and erasing, and Settings shows a live preview', async () => {
  await renderApp({ seed: seedEaten, link: 'foodcost://settings' });
  await expectWidgets(...PASTA_EATEN);
  const budget = await screen.findByLabelText('Daily budget');
  await fireEvent.changeText(budget, '1');
  await fireEvent(budget, 'blur');
  await expectWidgets('$1.20', 'of $1.00', 'Over by $0.20', '525 kcal');

  await press(/^Widgets/);
  expect(within(await screen.findByTestId('widget-medium')).getByText('Over by $0.20')).toBeOnTheScreen();
  expect(screen.getByText('Add one to your Lock Screen')).toBeOnTheScreen();
  await press('Back');

  const symbol = await screen.findByLabelText('Currency symbol');
  await fireEvent.changeText(symbol, '£');
  await fireEvent(symbol, 'blur');
  await expectWidgets('£1.20', 'of £1.00', 'Over by £0.20', '525 kcal');

  await press(/^Erase all data/);
  await fireEvent.changeText(await screen.findByLabelText('Type ERASE to confirm'), 'ERASE');
  await press('Erase everything');
  await expectWidgets('$0.00', 'No budget set', '0 kcal');
  expect(JSON.stringify(appGroup.timeline)).not.toMatch(/1\.20|525/);
});

test('is published after a restore', async () => {
  const other = await deviceDiary();
  await seedEaten(other);
  const bytes = await backupOf(other);
  await other.device.dispose();
  jest
    .spyOn(filePicker, 'pickFile')
    .mockResolvedValue({ name: 'diary.zip', sizeBytes: bytes.length, read: async () => bytes });
  await renderApp({ link: 'foodcost://settings/data' });
  await expectWidgets('$0.00', 'No budget set', '0 kcal');
  await press('Choose file');
  await press('Restore');
  await expectWidgets(...PASTA_EATEN);
});

test('is published again on return to the foreground, for the day that it then is', async () => {
  await renderApp({ seed: seedEaten });
  await expectWidgets(...PASTA_EATEN);
  const updates = appGroup.updates;
  await setAppState('active');
  await waitFor(() => expect(appGroup.updates).toBe(updates + 1));

  await setAppState('background');
  setPhoneTime('2027-01-07T08:00');
  await setAppState('active');
  await waitFor(() => expect(appGroup.timeline[1].timestamp).toBe(new Date('2027-01-08T00:00').getTime()));
  await expectWidgets(...NOTHING_EATEN);
});

test('a widget failure does not fail a save, and the widget catches up', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  appGroup.isBroken = true;
  await renderApp({ seed });
  await logPasta();
  expect(screen.getByTestId('day-spend')).toHaveTextContent('$1.20');
  expect(warn).toHaveBeenCalledWith('Widgets were not updated.', expect.any(Error));
  warn.mockRestore();

  appGroup.isBroken = false;
  await setAppState('active');
  await expectWidgets(...PASTA_EATEN);
});
