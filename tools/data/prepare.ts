import { createInterface } from 'node:readline/promises';
import { buildBarcodes } from './barcodes/build-barcodes';
import { barcodeListInfo, buildReference, ensureGenericList, publishersFiles } from './build-reference';
import { listPath, REFERENCE_FOLDER } from './files';

const HOW_TO_GET_IT =
  'Run `npm run data` to download one, or `npm run data -- --from PATH` to build it from files that you have.';

/** Makes sure that both lists are there, since the app cannot be bundled without. It never downloads. */
export async function ensureReference(folder: string = REFERENCE_FOLDER): Promise<void> {
  await ensureGenericList(folder);
  if (barcodeListInfo(folder)) return;
  await buildBarcodes(listPath(folder, 'barcodes'), {
    sources: [],
    countries: [],
    maxBytes: 1e6,
    say: () => {},
  });
}

function hasBarcodeList(folder: string): boolean {
  return (barcodeListInfo(folder)?.sources.length ?? 0) > 0;
}

/** For release builds, in which a scanner that knows no product would look broken. */
export function requireBarcodeList(folder: string = REFERENCE_FOLDER): void {
  if (!hasBarcodeList(folder)) throw new Error(`A release build needs a barcode list. ${HOW_TO_GET_IT}`);
}

export interface Offer {
  readonly folder: string;
  readonly sources: readonly string[];
  /** Null where there is no terminal, and so nobody to ask. */
  readonly ask: ((question: string) => Promise<string>) | null;
  readonly say: (line: string) => void;
}

async function askInTerminal(question: string): Promise<string> {
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  terminal.on('SIGINT', () => process.exit(130));
  // Ctrl-D ends the input, which is no yes.
  const closed = new Promise<string>((resolve) => terminal.on('close', () => resolve('')));
  const answer = await Promise.race([terminal.question(question).catch(() => ''), closed]);
  terminal.close();
  return answer;
}

function terminalOffer(): Offer {
  const isAttended = process.stdin.isTTY && process.stdout.isTTY && !process.env.CI;
  const ask = isAttended ? askInTerminal : null;
  return { folder: REFERENCE_FOLDER, sources: publishersFiles([]), ask, say: console.log };
}

/** With no barcode list, offers the download. The app starts whatever the answer, and also if it fails. */
export async function offerBarcodeList(
  { folder, sources, ask, say }: Offer = terminalOffer(),
): Promise<void> {
  if (hasBarcodeList(folder)) return;
  const answer = await ask?.(
    'There is no barcode list yet. Download it now from Open Food Facts and USDA (over 1 GB)? [y/N] ',
  );
  if (/^y(?:es)?$/i.test(answer?.trim() ?? '')) {
    try {
      return await buildReference(folder, { sources, countries: [], say });
    } catch (error) {
      say((error as Error).message);
    }
  }
  say(`Going on with no barcode list: search finds generic foods, and a scan only your own products.`);
  say(HOW_TO_GET_IT);
}
