import {
  keepPreviousData,
  notifyManager,
  QueryClient,
  QueryClientProvider,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import type { Db, Store } from '@/store/db/store';
import { useServices } from './services';

type Query<Args extends unknown[], Result> = (db: Db, ...args: Args) => Promise<Result>;

// The default waits for a timer, which is longer than most reads take.
notifyManager.setScheduler(queueMicrotask);

/** False under a screen that is out of sight. Its reads then wait until it is shown again. */
export const InSightContext = createContext(true);

export function ReadProvider({ children }: { children: ReactNode }): ReactNode {
  const { store } = useServices();
  const [client] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 60_000 },
        },
      }),
  );
  useEffect(() => {
    const unsubscribe = store.subscribe(() => {
      // Dropping what nobody watches means that a screen never opens on old figures.
      client.removeQueries({ type: 'inactive' });
      void client.invalidateQueries();
    });
    return () => {
      unsubscribe();
      client.clear();
    };
  }, [store, client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

const queryIds = new Map<unknown, number>();

/** A read's place in the cache, and how to fill it. */
function cachedRead<Args extends unknown[], Result>(
  store: Store,
  query: Query<Args, Result>,
  args: Args,
): { queryKey: unknown[]; queryFn: () => Promise<{ result: Result }> } {
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  return {
    queryKey: [queryIds.get(query), ...args],
    // The cache takes undefined for a mistake.
    queryFn: async () => ({ result: await store.read((db) => query(db, ...args)) }),
  };
}

/**
 * The result of a store query, read again after every write. It is undefined at first, and after a change of
 * arguments it is the last result until the new one is there. A failure goes to the screen's error boundary.
 * The query is a function of a module, and its arguments are plain data.
 */
export function useRead<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  const { store } = useServices();
  return useQuery({
    ...cachedRead(store, query, args),
    placeholderData: keepPreviousData,
    subscribed: use(InSightContext),
    throwOnError: true,
  }).data?.result;
}

/** Reads ahead, so that a later `useRead` has its result in its first render. */
export function useReadAhead(): <Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
) => void {
  const { store } = useServices();
  const client = useQueryClient();
  return useCallback(
    (query, ...args) => {
      void client.prefetchQuery(cachedRead(store, query, args));
    },
    [store, client],
  );
}
