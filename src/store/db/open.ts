import type { Currency } from '@/domain/money/money';
import type { Clock, Device, Sql } from '../ports';
import { ensureSettings } from '../settings/settings';
import { listCopies, saveCopy } from './copies';
import { migrate, MIGRATIONS, versionOf, type Migration } from './migrations';
import { createStore, type Store } from './store';

export const DIARY = 'diary.sqlite';

const CONNECTION_SETTINGS = [
  'PRAGMA foreign_keys = ON',
  // With a rollback journal the diary is one whole file between saves, which is what a phone's backup copies.
  'PRAGMA journal_mode = TRUNCATE',
  'PRAGMA synchronous = FULL',
  // On iOS a plain fsync leaves the data in the drive's cache.
  'PRAGMA fullfsync = ON',
  'PRAGMA secure_delete = ON',
  'PRAGMA temp_store = MEMORY',
];

export type Opening =
  | { readonly outcome: 'open'; readonly store: Store; close(): Promise<void> }
  | { readonly outcome: 'newer' }
  /** There is no diary, but there are copies of one. */
  | { readonly outcome: 'missing' };

export interface OpeningOptions {
  readonly device: Device;
  readonly clock: Clock;
  /** For a new diary. */
  readonly currency: () => Currency;
  readonly migrations?: readonly Migration[];
}

async function prepare(sql: Sql, options: OpeningOptions): Promise<Opening> {
  const { device, clock, currency, migrations = MIGRATIONS } = options;
  // Sent together, so that they cost one round trip.
  const [version] = await Promise.all([
    versionOf(sql),
    ...CONNECTION_SETTINGS.map((setting) => sql.execute(setting)),
  ]);
  if (version > migrations.length) return { outcome: 'newer' };
  if (version === 0 && (await listCopies(device.databases)).length > 0) return { outcome: 'missing' };
  if (version < migrations.length) {
    if (version > 0) await saveCopy(sql, device.databases, 'upgrade', clock.now());
    await migrate(sql, migrations);
  }
  const store = createStore(sql, clock);
  const settings = await store.read((db) => db.selectFrom('settings').select('id').executeTakeFirst());
  if (settings === undefined) await store.write((tx) => ensureSettings(tx, currency()));
  return { outcome: 'open', store, close: () => store.alone(() => sql.close()) };
}

/** Opens the diary and brings it up to date. Where that fails it throws, and has removed nothing. */
export async function openDiary(options: OpeningOptions): Promise<Opening> {
  const sql = await options.device.databases.open(DIARY);
  let opening: Opening | undefined;
  try {
    opening = await prepare(sql, options);
    return opening;
  } finally {
    if (opening?.outcome !== 'open') await Promise.allSettled([sql.close()]);
  }
}
