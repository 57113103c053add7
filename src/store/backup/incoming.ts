import type { OnProgress } from '@/domain/work/progress';
import { copyDatabase, incomingName, withDatabase, type Copy } from '../db/copies';
import { migrate, MIGRATIONS, versionOf } from '../db/migrations';
import type { Databases, Sql } from '../ports';
import { BackupError } from './format';
import { summaryOf, type Summary } from './summary';

/** A diary that has been checked and brought up to date beside the real one, ready to replace it. */
export interface Incoming {
  readonly name: string;
  readonly madeAt: Date;
  readonly summary: Summary;
  /** Adds the photos that came with it to the device's. */
  addPhotos(onProgress: OnProgress): Promise<void>;
}

/** Builds an incoming database, and removes it again where that fails. */
export async function buildIncoming(
  databases: Databases,
  name: string,
  fill: (sql: Sql) => Promise<void>,
): Promise<Summary> {
  try {
    return await withDatabase(databases, name, async (sql) => {
      // Nothing is lost with it, so it need not survive a crash.
      await sql.execute('PRAGMA journal_mode = MEMORY');
      await sql.execute('PRAGMA synchronous = OFF');
      await sql.execute('PRAGMA temp_store = MEMORY');
      await fill(sql);
      return summaryOf(sql);
    });
  } catch (error) {
    await databases.remove(name);
    throw error;
  }
}

/** Works on a duplicate, since the copy may need migrations. Duplicating reads every page, and so finds damage. */
export async function incomingCopy(databases: Databases, copy: Copy): Promise<Incoming> {
  const name = incomingName();
  await withDatabase(databases, copy.name, async (sql) => {
    const version = await versionOf(sql);
    if (version === 0) throw new BackupError('cutOff');
    if (version > MIGRATIONS.length) throw new BackupError('newer');
    await copyDatabase(sql, databases, name);
  });
  const summary = await buildIncoming(databases, name, migrate);
  // The device keeps the photos of its own copies.
  return { name, madeAt: copy.madeAt, summary, addPhotos: async () => {} };
}
