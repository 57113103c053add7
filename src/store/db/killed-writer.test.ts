import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { deviceDiary } from '@test/support/device-diary';
import { nodeDevice } from '@test/support/node-device';
import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { DIARY } from './copies';

const KILLS = Number(process.env.KILLS ?? 10);

test(
  `a writer killed at ${KILLS} random moments loses no save that it reported`,
  { timeout: 60_000 + KILLS * 3000 },
  async ({ annotate }) => {
    const device = nodeDevice();
    onTestFinished(() => device.dispose());
    const outfile = join(device.root, 'writer.js');
    buildSync({
      entryPoints: ['test/support/endless-writer.ts'],
      outfile,
      bundle: true,
      platform: 'node',
      external: ['better-sqlite3'],
    });
    const reported = [];
    let cutOffSaves = 0;

    for (const delayMs of fc.sample(fc.noBias(fc.nat(25)), KILLS)) {
      const writer = spawn(process.execPath, [outfile, device.root], {
        env: { ...process.env, NODE_PATH: resolve('node_modules') },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const closed = once(writer, 'close');
      let output = '';
      writer.stdout.on('data', (text) => (output += text));
      await Promise.race([once(writer.stdout, 'data'), closed]);
      await wait(delayMs);
      writer.kill('SIGKILL');
      expect(await closed).toEqual([null, 'SIGKILL']);
      reported.push(...output.trim().split('\n'));
      if (statSync(await device.databases.pathOf(`${DIARY}-journal`)).size > 0) cutOffSaves++;

      const { store, close } = await deviceDiary({ device });
      const rows = (statement) => store.alone(async (sql) => (await sql.execute(statement)).rows);
      expect(await rows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
      const ids = new Set((await rows(`SELECT id FROM entry WHERE meal = 'lunch'`)).map(({ id }) => id));
      expect(reported.filter((id) => !ids.has(id))).toEqual([]);
      expect(ids.size % 40).toBe(0);
      await close();
    }
    await annotate(`${reported.length} saves were reported, and ${cutOffSaves} kills left a journal behind`);
  },
);
