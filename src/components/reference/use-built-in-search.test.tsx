import { expect, jest, test } from '@jest/globals';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { searchBranded } from '@/store/reference/branded-search';
import { useBuiltInSearch } from './use-built-in-search';

jest.mock('../format/use-format', () => ({
  usePreferences: () => ({ language: 'de', measureSystem: 'metric' }),
}));
jest.mock('@/store/reference/branded-search');

test('rows stay while the next search runs, texts typed over are skipped, and a failure finds nothing', async () => {
  const asked = new Map();
  searchBranded.mockImplementation(
    (_, query) => new Promise((resolve, reject) => asked.set(query, { resolve, reject })),
  );
  const { result, rerender } = await renderHook(useBuiltInSearch, { initialProps: 'Käse' });
  await waitFor(() => expect(result.current.genericLoading).toBe(false), { timeout: 30_000 });
  expect(result.current.generic[0].food.name).toBe('Cheddar-Käse');
  expect(result.current).toMatchObject({ branded: [], loading: true });

  await act(async () => asked.get('Käse').resolve(['cheeses']));
  for (const text of ['B', 'Br', 'Brot']) await rerender(text);
  await act(async () => asked.get('B').resolve(['too late']));
  expect(result.current).toMatchObject({ branded: ['cheeses'], loading: true });
  expect([...asked.keys()]).toEqual(['Käse', 'B', 'Brot']);

  await act(async () => asked.get('Brot').reject(new Error('The list did not load.')));
  await waitFor(() => expect(result.current).toMatchObject({ branded: [], loading: false }), {
    timeout: 30_000,
  });
  expect(result.current.generic[0].food.name).toBe('Weißbrot');
});
