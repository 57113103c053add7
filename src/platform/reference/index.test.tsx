import { expect, jest, test } from '@jest/globals';
import { open } from '@op-engineering/op-sqlite';
import { Paths } from 'expo-file-system';

jest.mock('./list-assets', () => ({ LIST_ASSETS: { generic: 1, barcodes: 2 } }));
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn(() => ({})) }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (id) => ({
      hash: `new${id}`,
      downloadAsync: async () => ({ localUri: `file:///data/my%20app/cache/ExponentAsset-new${id}.db` }),
    }),
  },
}));
jest.mock('expo-file-system', () => {
  const names = ['ExponentAsset-old2.db', 'ExponentAsset-new1.db', 'ExponentAsset-old.png', 'backup.db'];
  const entries = names.map((name) => ({ name, delete: jest.fn() }));
  return { Paths: { cache: { list: () => entries } } };
});

test('a phone opens each list once and read-only, and removes the copy of an earlier version', async () => {
  const { openList } = jest.requireActual('./index');
  expect(await openList('barcodes')).toBe(await openList('barcodes'));
  expect(open.mock.calls).toEqual([
    [{ name: 'ExponentAsset-new2.db', location: '/data/my app/cache', readOnly: true }],
  ]);
  const removed = Paths.cache.list().filter((entry) => entry.delete.mock.calls.length > 0);
  expect(removed.map(({ name }) => name)).toEqual(['ExponentAsset-old2.db']);
});
