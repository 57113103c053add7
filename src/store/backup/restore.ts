import { between, type OnProgress } from '@/domain/work/progress';
import { columnList, emptyTables, numberOf, statementsOn, tablesOf, type Statements } from '../db/catalog';
import { saveCopy, type Copy } from '../db/copies';
import type { Store } from '../db/store';
import type { Clock, Device, Sql } from '../ports';
import { incomingCopy, type Incoming } from './incoming';
import { summaryOf, type Summary } from './summary';

const ATTACH = 'ATTACH ? AS incoming';

/** Never fails, so that it can be run without knowing how far earlier work got. */
async function detach(sql: Sql): Promise<void> {
  const attached = `SELECT count(*) FROM pragma_database_list WHERE name = 'incoming'`;
  if (await numberOf(sql, attached).catch(() => 1))
    await Promise.allSettled([sql.execute('DETACH incoming')]);
}

export interface RestorePreview {
  readonly incoming: Incoming;
  readonly current: Summary;
  /** Entries of the diary that the restore would take away. */
  readonly entriesLost: number;
}

export function previewRestore(
  store: Store,
  { databases }: Device,
  incoming: Incoming,
): Promise<RestorePreview> {
  return store.alone(async (sql) => {
    const current = await summaryOf(sql);
    try {
      await sql.execute(ATTACH, [await databases.pathOf(incoming.name)]);
      const lost = 'SELECT count(*) FROM main.entry WHERE id NOT IN (SELECT id FROM incoming.entry)';
      return { incoming, current, entriesLost: await numberOf(sql, lost) };
    } finally {
      await detach(sql);
    }
  });
}

async function swapRows(sql: Statements, path: string, onProgress: OnProgress): Promise<void> {
  // Attached after the transaction has begun, so that only the diary is in it.
  await sql.execute(ATTACH, [path]);
  await emptyTables(sql);
  const tables = await tablesOf(sql);
  for (const [index, table] of tables.entries()) {
    await onProgress(index / tables.length);
    const columns = columnList(table);
    await sql.execute(
      `INSERT INTO main."${table.name}" (${columns}) SELECT ${columns} FROM incoming."${table.name}" ORDER BY rowid`,
    );
  }
}

interface Target {
  readonly store: Store;
  readonly device: Device;
  readonly clock: Clock;
}

/** Replaces every row in one transaction. Gives the copy of what was there, which restores like any other. */
export async function restore(
  { store, device, clock }: Target,
  incoming: Incoming,
  onProgress: OnProgress,
): Promise<Copy> {
  const { databases } = device;
  const path = await databases.pathOf(incoming.name);
  // Queued together, so that no save or sweep can come between the photos, the copy and the swap.
  const saving = store.alone(async (sql) => {
    await incoming.addPhotos(between(0, 0.4, onProgress));
    await detach(sql);
    return saveCopy(sql, databases, 'restore', clock.now());
  });
  const swapping = store.write(async ({ db }) => {
    await saving;
    await swapRows(statementsOn(db), path, between(0.5, 1, onProgress));
  });
  const [safetyCopy] = await Promise.all([saving, swapping, store.alone(detach)]);
  return safetyCopy;
}

export async function restoreCopy(target: Target, copy: Copy, onProgress: OnProgress): Promise<Copy> {
  const { store, device } = target;
  const incoming = await incomingCopy(device.databases, copy);
  try {
    return await restore(target, incoming, onProgress);
  } finally {
    // The next start sweeps it where this fails.
    await Promise.allSettled([store.alone(() => device.databases.remove(incoming.name))]);
  }
}
