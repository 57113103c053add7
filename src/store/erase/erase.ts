import type { Currency } from '@/domain/money/money';
import { emptyTables, statementsOn } from '../db/catalog';
import { DIARY } from '../db/copies';
import { setMark } from '../db/marks';
import type { Store, Tx } from '../db/store';
import type { Device } from '../ports';
import { removePhotosNotIn } from '../products/unused-photos';
import { ensureSettings } from '../settings/settings';

/** Empties the diary and leaves a mark, by which the next start knows that files may remain. */
export async function beginErase(tx: Tx, currency: Currency): Promise<void> {
  await emptyTables(statementsOn(tx.db));
  await ensureSettings(tx, currency);
  await setMark(tx, 'eraseBegun');
}

/** Removes everything outside the diary's rows. It can be run again after being cut off at any point. */
export async function finishErase(store: Store, device: Device): Promise<void> {
  const { databases, photos, damaged } = device;
  await store.alone(async (sql) => {
    for (const name of await databases.list()) if (name !== DIARY) await databases.remove(name);
    await sql.execute('VACUUM');
    for (const name of await damaged.list()) await damaged.remove(name);
    await removePhotosNotIn(sql, photos, await photos.list());
    await device.clearTemporaryFiles();
  });
  await store.write(({ db }) => db.deleteFrom('mark').where('name', '=', 'eraseBegun').execute());
}
