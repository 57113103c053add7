import type { Store } from './store';

/** A store that can be handed out while the diary is still opening. Whatever is asked of it waits until then. */
export function pendingStore(opened: Promise<Store>): Store {
  return {
    read: async (query) => (await opened).read(query),
    write: async (command) => (await opened).write(command),
    alone: async (job) => (await opened).alone(job),
    subscribe(onChange) {
      const subscribed = opened.then((store) => store.subscribe(onChange));
      return () => void subscribed.then((unsubscribe) => unsubscribe());
    },
  };
}
