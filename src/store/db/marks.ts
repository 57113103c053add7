import type { MarkName } from './schema/marks';
import type { Db, Tx } from './store';

/** An ISO instant, or null where it has never happened. */
export async function loadMark(db: Db, name: MarkName): Promise<string | null> {
  const row = await db.selectFrom('mark').select('markedAt').where('name', '=', name).executeTakeFirst();
  return row?.markedAt ?? null;
}

export async function setMark({ db, now }: Tx, name: MarkName, markedAt: string = now): Promise<void> {
  await db.replaceInto('mark').values({ name, markedAt }).execute();
}
