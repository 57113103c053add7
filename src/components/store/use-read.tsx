import {
  keepPreviousData,
  notifyManager,
  QueryClient,
  QueryClientProvider,
  skipToken,
  useQuery,
  useQueryClient,
  type QueryFilters,
} from '@tanstack/react-query';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import type { Db, Store } from '@/store/db/store';
import { useServices } from './services';

type Query<Args extends unknown[], Result> = (db: Db, ...args: Args) => Promise<Result>;

// The default waits for a timer, which is longer than most reads take.
notifyManager.setScheduler(queueMicrotask);

/** Long enough for a save to be painted. */
const UNHURRIED_MS = 80;

const unhurriedQueries = new WeakSet<object>();

/** The same query, which after a write lets the others go first. For offers and suggestions, never for totals. */
export function unhurried<Args extends unknown[], Result>(query: Query<Args, Result>): Query<Args, Result> {
  const marked: Query<Args, Result> = (db, ...args) => query(db, ...args);
  unhurriedQueries.add(marked);
  return marked;
}

const HURRIED: QueryFilters = { predicate: ({ meta }) => !meta?.isUnhurried };
const UNHURRIED: QueryFilters = { predicate: (read) => !HURRIED.predicate?.(read) };

/** False under a screen that is out of sight. Its reads then wait until it is shown again. */
export const InSightContext = createContext(true);

export function ReadProvider({ children }: { children: ReactNode }): ReactNode {
  const { store } = useServices();
  const [client] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity } },
      }),
  );
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(() => {
      // Dropping what nobody watches means that a screen never opens on old figures.
      client.removeQueries({ type: 'inactive' });
      void client.invalidateQueries(HURRIED);
      clearTimeout(timer);
      timer = setTimeout(() => {
        client.removeQueries({ ...UNHURRIED, type: 'inactive' });
        void client.invalidateQueries(UNHURRIED);
      }, UNHURRIED_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      client.clear();
    };
  }, [store, client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

const queryIds = new Map<unknown, number>();

interface CachedRead<Result> {
  readonly queryKey: unknown[];
  readonly queryFn: (() => Promise<{ result: Result }>) | typeof skipToken;
  readonly meta?: { isUnhurried: boolean };
}

/** A read's place in the cache, and how to fill it. */
function cachedRead<Args extends unknown[], Result>(
  store: Store,
  query: Query<Args, Result> | null,
  args: Args,
): CachedRead<Result> {
  if (query === null) return { queryKey: [], queryFn: skipToken };
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  return {
    queryKey: [queryIds.get(query), ...args],
    // The cache takes undefined for a mistake.
    queryFn: async () => ({ result: await store.read((db) => query(db, ...args)) }),
    meta: { isUnhurried: unhurriedQueries.has(query) },
  };
}

/**
 * The result of a store query, read again after every write. It is undefined at first, and after a change of
 * arguments it is the last result until the new one is there. A failure goes to the screen's error boundary.
 * The query is a function of a module, or null while it should wait, and its arguments are plain data.
 */
export function useRead<Args extends unknown[], Result>(
  query: Query<Args, Result> | null,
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

/** Reads ahead, so that a later `useRead` has its result in its first render. It never fails. */
export function useReadAhead(): <Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
) => Promise<void> {
  const { store } = useServices();
  const client = useQueryClient();
  return useCallback(
    (query, ...args) => client.prefetchQuery(cachedRead(store, query, args)),
    [store, client],
  );
}
