import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** CHROMIUM_PATH, or the one on PATH. With neither, Playwright uses the browser that it installed itself. */
export function chromiumPath(): string | undefined {
  const folders: string[] = process.env.PATH?.split(delimiter) ?? [];
  return process.env.CHROMIUM_PATH ?? folders.map((folder) => join(folder, 'chromium')).find(existsSync);
}
