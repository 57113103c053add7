import { expect, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { budgetOn } from '@/domain/budget/targets';
import { openDiary } from '@/store/db/open';
import { loadTargets, setBudget } from '@/store/settings/targets';
import { installFreshDevice } from '@test/support/node-device';
import { renderApp, setAppState } from '@test/support/render-app';
import { testClock, USD } from '@test/support/test-store';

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
