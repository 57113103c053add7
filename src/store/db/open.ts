import type { Currency } from '@/domain/money/money';
import { finishErase } from '../erase/erase';
import type { Clock, Device, Sql } from '../ports';
import { ensureSettings } from '../settings/settings';
import { DIARY, listCopies, saveCopy } from './copies';
import { loadMark } from './marks';
import { migrate, MIGRATIONS, versionOf, type Migration } from './migrations';
import { createStore, type Store } from './store';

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
  /** Damage deep in the file shows only when a statement reaches it, which can be long after opening. */
  readonly onDamaged?: (error: Error) => void;
  readonly migrations?: readonly Migration[];
}

function watchedForDamage(sql: Sql, onDamaged: OpeningOptions['onDamaged']): Sql {
  return {
    execute: (statement, parameters) =>
      sql.execute(statement, parameters).catch((error: Error) => {
        // SQLite's own words, which each driver passes on.
        if (error.message.includes('disk image is malformed')) onDamaged?.(error);
        throw error;
      }),
    close: () => sql.close(),
  };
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
  const store = createStore(watchedForDamage(sql, options.onDamaged), clock);
  const [settings, eraseBegun] = await store.read((db) =>
    Promise.all([db.selectFrom('settings').select('id').executeTakeFirst(), loadMark(db, 'eraseBegun')]),
  );
  if (settings === undefined) await store.write((tx) => ensureSettings(tx, currency()));
  // The mark stays where this fails, so the diary can open and the next start tries again.
  if (eraseBegun !== null) await Promise.allSettled([finishErase(store, device)]);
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
