import { localDayOf } from '@/domain/days/day';
import { writeBackup } from '@/store/backup/write-backup';
import { MIGRATIONS } from '@/store/db/migrations';
import { seedDiary } from './seeded-diary';
import { testClock, testStore } from './test-store';

/** A seeded diary as a backup file, which is how a large one gets into a browser. */
export async function seededBackup({ today = localDayOf(new Date()), ...size }) {
  const { store, clock, sql } = await testStore({ clock: testClock(today) });
  await sql.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  await seedDiary(store, size);
  const { bytes } = await writeBackup(store, { read: async () => null }, clock, async () => {});
  return bytes;
}
