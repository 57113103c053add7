// Freezes a database and a backup of the newest format. Run it once, when that format is final.
// Usage: npx tsx test/formats/freeze.ts
import { mkdirSync, writeFileSync } from 'node:fs';
import { DIARY } from '@/store/db/copies';
import { MIGRATIONS } from '@/store/db/migrations';
import { backupOf, deviceDiary } from '../support/device-diary';
import { runEveryCommand } from '../support/every-command';
import { seedDiary } from '../support/seeded-diary';
import { figuresOf } from './figures';

async function main() {
  const diary = await deviceDiary();
  await seedDiary(diary.store, { days: 14, entries: 60, products: 20 });
  await runEveryCommand(diary);
  await diary.device.photos.write('pasta.jpg', new TextEncoder().encode('stands for a photo'));
  const folder = `test/formats/${MIGRATIONS.length}`;
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${folder}/backup.zip`, await backupOf(diary));
  writeFileSync(`${folder}/${DIARY}`, await diary.device.databases.bytesOf(DIARY));
  writeFileSync(`${folder}/figures.json`, `${JSON.stringify(await figuresOf(diary), null, 2)}\n`);
  await diary.device.dispose();
}

void main();
