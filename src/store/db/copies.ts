import type { Databases, Sql } from '../ports';
import { newId } from './columns';

export const DIARY = 'diary.sqlite';

/** A name for the database in which a restore is checked before it replaces the diary. */
export function incomingName(): string {
  return `incoming-${newId()}.sqlite`;
}

export function isIncoming(name: string): boolean {
  return name.startsWith('incoming-');
}

/** How many copies of each kind are kept. */
const KEPT = { daily: 3, upgrade: 1, restore: 3 };

/** Made once a day, before an upgrade of the format, or before a restore. */
export type CopyReason = keyof typeof KEPT;

/** A copy of the diary that the app keeps beside it. */
export interface Copy {
  readonly name: string;
  readonly reason: CopyReason;
  readonly madeAt: Date;
}

/** The newest first. Its name holds all that is known of a copy, so that no index can be lost. */
export async function listCopies(databases: Databases): Promise<Copy[]> {
  return (await databases.list())
    .flatMap((name) => {
      const [, reason, time] = /^copy-(daily|upgrade|restore)-(\d+)\.sqlite$/.exec(name) ?? [];
      return time ? [{ name, reason: reason as CopyReason, madeAt: new Date(Number(time)) }] : [];
    })
    .sort((a, b) => b.madeAt.getTime() - a.madeAt.getTime());
}

/** Writes a connection's database to another name, replacing what is there. */
export async function copyDatabase(sql: Sql, databases: Databases, name: string): Promise<void> {
  await databases.remove(name);
  try {
    await sql.execute('VACUUM INTO ?', [await databases.pathOf(name)]);
  } catch (error) {
    await databases.remove(name);
    throw error;
  }
}

/** Older copies of the same kind go only once the new one is whole. */
export async function saveCopy(sql: Sql, databases: Databases, reason: CopyReason, now: Date): Promise<Copy> {
  const older = (await listCopies(databases)).filter((copy) => copy.reason === reason);
  const isTaken = (time: number): boolean => older.some(({ madeAt }) => madeAt.getTime() === time);
  let time = now.getTime();
  while (isTaken(time)) time++;
  const name = `copy-${reason}-${time}.sqlite`;
  await copyDatabase(sql, databases, name);
  for (const copy of older.slice(KEPT[reason] - 1)) await databases.remove(copy.name);
  return { name, reason, madeAt: new Date(time) };
}

/** Opens a database for one job. */
export async function withDatabase<Result>(
  databases: Databases,
  name: string,
  job: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  const sql = await databases.open(name);
  try {
    return await job(sql);
  } finally {
    await sql.close();
  }
}
