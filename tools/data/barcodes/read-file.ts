import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { open as openZip } from 'yauzl';
import { readJsonRows } from './json-rows';
import { isOpenFoodFactsHeader, readOpenFoodFacts } from './open-food-facts';
import type { OnRow } from './source-row';
import { readUsda, USDA_START } from './usda';

const MAX_LINE_LENGTH = 16_000_000;

function jsonInZip(path: string): Promise<Readable> {
  return new Promise((resolve, reject) => {
    openZip(path, { lazyEntries: true }, (error, zip) => {
      if (error) return reject(error);
      zip.on('error', reject).on('end', () => reject(new Error('it holds no JSON file')));
      zip.on('entry', (entry) => {
        if (!entry.fileName.endsWith('.json')) return zip.readEntry();
        zip.openReadStream(entry, (failure, stream) => (failure ? reject(failure) : resolve(stream)));
        // The file stays open until the stream has ended.
        zip.close();
      });
      zip.readEntry();
    });
  });
}

async function bytesOf(path: string): Promise<Readable> {
  if (path.endsWith('.zip')) return jsonInZip(path);
  const file = createReadStream(path);
  // A failure reaches the reader through the last stream, which the pipeline destroys with it.
  return path.endsWith('.gz') ? pipeline(file, createGunzip(), () => {}) : file;
}

async function* textOfFile(path: string): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  for await (const bytes of await bytesOf(path)) yield decoder.decode(bytes as Uint8Array, { stream: true });
}

/** Only a line feed ends a row. readline would also break at a stray carriage return inside a name. */
async function* linesOf(text: AsyncIterable<string>): AsyncGenerator<string> {
  let rest = '';
  for await (const chunk of text) {
    const lines = chunk.split('\n');
    lines[0] = rest + lines[0];
    rest = lines.pop() ?? '';
    if (rest.length > MAX_LINE_LENGTH) throw new Error('it does not have a record a line');
    for (const line of lines) if (line.trim() !== '') yield line;
  }
  if (rest.trim() !== '') yield rest;
}

async function startOf(path: string): Promise<string> {
  for await (const chunk of textOfFile(path)) return chunk.trimStart();
  return '';
}

/** Streams a file's rows. False where it is in none of the three formats. */
export async function readSourceFile(path: string, onRow: OnRow): Promise<boolean> {
  const start = await startOf(path);
  if (USDA_START.test(start)) await readUsda(linesOf(textOfFile(path)), onRow);
  else if (/^[[{]/.test(start)) await readJsonRows(textOfFile(path), start.startsWith('['), onRow);
  else if (isOpenFoodFactsHeader(start)) await readOpenFoodFacts(linesOf(textOfFile(path)), onRow);
  else return false;
  return true;
}
