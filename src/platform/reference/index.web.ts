import type { OpenList } from '@/store/reference/tables';
import { callsTo } from '../sql/worker-calls.web';
import { LIST_ASSETS } from './list-assets';
import type { ListWorker } from './list-worker.web';
import { openOnce } from './open-once';

const addressOf = (asset: string | number): string => new URL(String(asset), window.location.href).href;

/** Each list has a worker of its own, so that neither the diary nor the small list waits for the large one. */
export const openList: OpenList = openOnce(async (list) => {
  const { call, stop } = callsTo<ListWorker>(new Worker(new URL('./list-worker.web', window.location.href)));
  try {
    await call('open', addressOf(LIST_ASSETS[list]), Object.values(LIST_ASSETS).map(addressOf));
  } catch (error) {
    stop('The list did not load.');
    throw error;
  }
  return {
    execute: (statement, parameters) => call('execute', statement, parameters),
    close: async () => stop('The list was closed.'),
  };
});
