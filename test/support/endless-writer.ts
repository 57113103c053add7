import { writeSync } from 'node:fs';
import { copyEntries } from '@/store/diary/entry-commands';
import { deviceDiary } from './device-diary';
import { addProduct, grams, logProduct } from './foods';
import { nodeDevice } from './node-device';

/** Saves 40 entries at a time until it is killed, and prints the last id of each save once that is done. */
async function writeUntilKilled(root) {
  const { store, clock } = await deviceDiary({ device: nodeDevice(root) });
  const { id } = await logProduct(store, await addProduct(store), grams(150), { meal: 'snack' });
  const lunches = Array(40).fill({ day: clock.today(), meal: 'lunch' });
  for (;;) {
    const { after } = await store.write((tx) => copyEntries(tx, [id], lunches));
    writeSync(1, `${after.at(-1).id}\n`);
  }
}

void writeUntilKilled(process.argv[2]);
