import { loadMark } from '../db/marks';
import type { Db } from '../db/store';

const MONTH_DAYS = 30;
/** New rows are written last, so looking this far back is enough, and costs the same in a diary of any size. */
const ROWS_LOOKED_AT = 2000;

/** Whether 30 days have eaten entries that came after both the last backup and the last "Not now". */
export async function isBackupDue(db: Db): Promise<boolean> {
  const marks = await Promise.all([loadMark(db, 'backedUp'), loadMark(db, 'reminderDismissed')]);
  const since = marks.map((mark) => mark ?? '').sort()[1] ?? '';
  const newest = db
    .selectFrom('entry')
    .select(['day', 'planned', 'loggedAt'])
    .orderBy(db.dynamic.ref('rowid'), 'desc')
    .limit(ROWS_LOOKED_AT);
  const { days } = await db
    .selectFrom(newest.as('newest'))
    .select(({ fn }) => fn.count<number>('day').distinct().as('days'))
    .where('planned', '=', 0)
    .where('loggedAt', '>', since)
    .executeTakeFirstOrThrow();
  return days >= MONTH_DAYS;
}
