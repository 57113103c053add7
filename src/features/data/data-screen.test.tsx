import { expect, jest, test } from '@jest/globals';
import { claimDevice } from '@test/support/node-device';
import { renderApp } from '@test/support/render-app';
import { seedDiary } from '@test/support/seeded-diary';
import { screen, userEvent } from '@testing-library/react-native';
import { pickFile } from '@/platform/file-picker';
import { shareFile } from '@/platform/share';

jest.mock('@/platform/share', () => ({ shareFile: jest.fn() }));
jest.mock('@/platform/file-picker', () => ({ pickFile: jest.fn() }));

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const choose = (bytes, sizeBytes = bytes.length) => {
  pickFile.mockResolvedValueOnce({ name: 'file', sizeBytes, read: async () => bytes });
  return press('Choose file');
};

test('the reminder leads to a backup, which brings an erased diary back', async () => {
  await renderApp({ seed: ({ store }) => seedDiary(store, { days: 45, entries: 90, products: 20 }) });
  await press('Make a backup');
  shareFile.mockRejectedValueOnce(new Error('No space left on device'));
  await press('Back up');
  await screen.findByText(/The backup could not be made/);
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  await press('Back up');
  await screen.findByText('Last backup: Today');
  const [{ name, bytes }] = shareFile.mock.lastCall;
  expect(name).toBe('food-cost-backup-2027-01-06.zip');

  await press('Back');
  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await press('Erase all data');
  await userEvent.type(screen.getByLabelText('Type ERASE to confirm'), 'ERASE');
  await press('Erase everything');
  await screen.findByText('Everything was erased');

  await press(/No backup yet/);
  await choose(bytes, 500_000_001);
  await screen.findByText(/This file is too large/);
  await choose(bytes);
  await screen.findByLabelText('Entries: 0 now, 90 after restoring');
  await press('Restore');
  await screen.findByText('Restored 90 entries');
  const { databases } = await new Promise((onGranted) => claimDevice({ onGranted }));
  await screen.findByText(/Safety copy/);
  expect(await databases.list()).toEqual([expect.stringMatching(/^copy-restore/), 'diary.sqlite']);
});
