import { expect, jest, test } from '@jest/globals';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { budgetOn } from '@/domain/budget/targets';
import { pickFile } from '@/platform/file-picker';
import { shareFile } from '@/platform/share';
import { openDiary } from '@/store/db/open';
import { loadTargets, setBudget } from '@/store/settings/targets';
import { csvSample } from '@test/support/csv';
import { installFreshDevice } from '@test/support/node-device';
import { renderApp, setAppState } from '@test/support/render-app';
import { testClock, USD } from '@test/support/test-store';

jest.mock('@/platform/file-picker', () => ({ pickFile: jest.fn() }));
jest.mock('@/platform/share', () => ({ shareFile: jest.fn() }));

test('on a phone a budget is saved with the field still focused, and past days keep theirs', async () => {
  const device = await installFreshDevice();
  await renderApp({
    seed: ({ store }) => store.write((tx) => setBudget({ ...tx, today: '2027-01-01' }, 'day', 700)),
  });
  const { store } = await openDiary({ device, clock: testClock(), currency: () => USD });
  const budget = async (day, period) => budgetOn(await store.read(loadTargets), day, period);
  const type = async (label, text) =>
    userEvent.type(await screen.findByLabelText(label), text, { skipBlur: true });

  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await type('Weekly budget', '60');
  await setAppState('background');
  expect(await budget('2027-01-06', 'week')).toBe(6000);
  await setAppState('active');
  expect(screen.getByRole('button', { name: 'Widgets' })).toBeOnTheScreen();

  await userEvent.clear(screen.getByLabelText('Daily budget'));
  await type('Daily budget', '8,5');
  await userEvent.press(screen.getByRole('tab', { name: 'Day' }));
  expect([await budget('2027-01-05'), await budget('2027-01-06')]).toEqual([700, 850]);
});

test('Data imports a chosen CSV file, and hands the export to the share sheet', async () => {
  const bytes = new TextEncoder().encode(csvSample('myfitnesspal.csv'));
  pickFile.mockResolvedValue({ name: 'meals.csv', sizeBytes: bytes.length, read: async () => bytes });
  const press = async (name) => userEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await renderApp({ link: 'foodcost://settings' });
  await press(/^Data/);
  await press('Choose file');
  expect(await screen.findByText('1,530 kcal')).toBeOnTheScreen();
  await press('Import');
  expect(await screen.findByTestId('import-result')).toHaveTextContent('Imported 3 entries');

  await press('Export CSV');
  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
  const [[shared]] = shareFile.mock.calls;
  expect(shared.name).toBe('food-entries-2027-01-06.csv');
  expect(new TextDecoder().decode(shared.bytes)).toContain('2026-10-16,snack,Late (MyFitnessPal)');
});
