import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { isAddress } from './barcodes/build-barcodes';
import { countryTag } from './barcodes/countries';
import { buildReference, publishersFiles } from './build-reference';
import { REFERENCE_FOLDER } from './files';
import { ensureReference, requireBarcodeList } from './prepare';

const USAGE = `Builds the built-in food lists. With no option, it downloads from Open Food Facts and USDA.

  npm run data -- [options]

  --from PATH...    Read these files, folders or addresses instead
  --country LIST    Keep only what is sold there, such as us or de,at,ch
  --ensure          Only build what is missing or stale, and download nothing
  --require         Fail if there is no barcode list`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      from: { type: 'string', multiple: true },
      country: { type: 'string', multiple: true },
      ensure: { type: 'boolean' },
      require: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length > 0 && !values.from) throw new Error(`Unexpected "${positionals[0]}".\n\n${USAGE}`);
  if (values.from?.includes('')) throw new Error('--from needs a file, a folder or an address.');
  if (values.ensure || values.require) {
    await ensureReference();
    return values.require ? requireBarcodeList() : undefined;
  }

  const countries = (values.country ?? []).flatMap((list) => list.split(',')).map(countryTag);
  // npm runs scripts in the project's root, but a path is meant from where the command was typed.
  const located = (source: string): string =>
    isAddress(source) ? source : resolve(process.env.INIT_CWD ?? '', source);
  const sources = values.from ? [...values.from, ...positionals].map(located) : publishersFiles(countries);
  await ensureReference();
  await buildReference(REFERENCE_FOLDER, { sources, countries, say: console.log }).catch((error: Error) => {
    throw new Error(
      `${error.message}\nThe barcode list was left as it was. See docs/food-data.md for other sources.`,
    );
  });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
