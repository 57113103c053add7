import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { Presets, SingleBar } from 'cli-progress';

const MEGABYTE = 1e6;

/** Throws where the answer is an error or is cut short. */
export async function download(url: string, path: string): Promise<void> {
  // Asked for as it is, since fetch would unpack an encoded answer and its length would no longer fit.
  const response = await fetch(url, { headers: { 'Accept-Encoding': 'identity' } });
  if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);
  const length = Number(response.headers.get('content-length'));
  const format = length ? '{bar} {percentage}%  {value} of {total} MB, {eta_formatted} left' : '{value} MB';
  const bar = new SingleBar(
    { format, noTTYOutput: true, notTTYSchedule: 10_000, etaBuffer: 2000 },
    Presets.shades_classic,
  );
  bar.start(Math.ceil(length / MEGABYTE), 0);
  let received = 0;
  async function* counted(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
    for await (const chunk of chunks) {
      received += chunk.length;
      bar.update(Math.ceil(received / MEGABYTE));
      yield chunk;
    }
  }
  try {
    await pipeline(counted(response.body as unknown as AsyncIterable<Uint8Array>), createWriteStream(path));
  } finally {
    bar.stop();
  }
}
