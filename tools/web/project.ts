import { spawnSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const ROOT: string = resolve(__dirname, '../..');
export const DIST: string = join(ROOT, 'dist');

/** Every file at or under a path, in a fixed order. None where the path does not exist. */
export function filesUnder(path: string): string[] {
  const found = statSync(path, { throwIfNoEntry: false });
  if (!found) return [];
  if (!found.isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

export const OFFLINE_ENVIRONMENT: NodeJS.ProcessEnv = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Runs Expo's command line with no network, and throws if it fails. */
export function runExpo(...parameters: string[]): void {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...parameters], {
    cwd: ROOT,
    env: OFFLINE_ENVIRONMENT,
    stdio: 'inherit',
  });
  if (status !== 0) throw new Error(`expo ${parameters.join(' ')} failed.`);
}
