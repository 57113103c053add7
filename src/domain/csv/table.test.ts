import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { csvSample, readCsv } from '@test/support/csv';
import { MAX_CSV_BYTES, MAX_CSV_ROWS, MAX_PRODUCT_ROWS } from './limits';
import { readTable } from './table';

const DIARY = csvSample('diary.csv');

const resaved =
  (change, config = {}) =>
  (text) => {
    const table = Papa.parse(text.trim(), { delimiter: ',' }).data;
    return Papa.unparse(change(table), { newline: '\n', ...config });
  };
const same = (table) => table;
const eachCell = (change) => (table) => table.map((row) => row.map(change));

const AS_PEOPLE_SAVE_IT = {
  'with Windows line ends and a byte-order mark': (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`,
  'with two kinds of line end': (text) => text.replace('\n', '\r\n').replace(/\n(?=.*\n$)/, '\r'),
  'with no last line end': (text) => text.trimEnd(),
  'with tabs': resaved(same, { delimiter: '\t' }),
  'with semicolons and decimal commas': resaved(
    eachCell((cell) => cell.replace(/^(\$?\d+)\.(\d+)$/, '$1,$2')),
    { delimiter: ';' },
  ),
  'with every cell quoted': resaved(same, { quotes: true }),
  'with spaces around cells': resaved(eachCell((cell) => ` ${cell} `)),
  'with capital headings': resaved(([header, ...rows]) => [
    header.map((cell) => cell.toUpperCase()),
    ...rows,
  ]),
  'with its columns reversed': resaved((table) => table.map((row) => row.reverse())),
  'with a separator after each row': resaved((table) => table.map((row) => [...row, ''])),
  'with a column of its own beside empty rows': resaved((table) =>
    [...table, table[0].map(() => '')].map((row) => [...row, 'checked']),
  ),
  'with empty rows': (text) => `${text.replace('\n', '\n\n,,,\n   \n')}\n\n`,
  'under a title': (text) => `sep=,\nMy food; by day, name and cost\n# Exported: 2026-12-20\n\n${text}`,
  'above a row of sums': (text) => `${text}Total,,,77\n`,
  'with accents as separate characters': (text) => text.normalize('NFD'),
};

describe.each(['diary.csv', 'cronometer.csv', 'myfitnesspal.csv', 'loseit.csv', 'products.csv'])(
  '%s',
  (name) => {
    test.each(Object.entries(AS_PEOPLE_SAVE_IT))('reads the same %s', async (_, save) => {
      const { kind, entries, products } = await readCsv(csvSample(name));
      expect(await readCsv(save(csvSample(name)))).toMatchObject({
        kind,
        entries,
        products,
        problems: [],
        needsAnswer: false,
      });
    });
  },
);

test.each([
  ['an empty file', ' \n', 'empty'],
  ['Windows-1252 text', Buffer.from(DIARY, 'latin1'), 'notUtf8'],
  ['UTF-16 text', Buffer.from(`\ufeff${DIARY}`, 'utf16le'), 'notUtf8'],
  ['a picture', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), 'notUtf8'],
  ['a letter', 'Dear diary,\nI ate well.', 'noHeader'],
  ['a diary with no names', 'date,meal,kcal\n2026-12-13,lunch,310', 'noNameColumn'],
  ['Lose It with no names', csvSample('loseit.csv').replace('Name', 'What'), 'noNameColumn'],
  ['a diary with no dates', DIARY.replace('date', 'when'), 'noDateColumn'],
  ['a file past the size limit', new Uint8Array(MAX_CSV_BYTES + 1), 'tooLarge'],
  ['too many rows', `date,name\n${'1,a\n'.repeat(MAX_CSV_ROWS + 1)}`, 'tooManyRows'],
  ['too many products', `name,price\n${'a,1\n'.repeat(MAX_PRODUCT_ROWS + 1)}`, 'tooManyProducts'],
  ['a quote that never ends', `date,name\n2026-12-13,"Tea\n${'2026-12-13,Tea\n'.repeat(9000)}`, 'rowTooLong'],
])('%s is refused with its cause', async (_, file, refused) => {
  expect(await readCsv(file)).toEqual({ refused });
});

test.each([
  ['cut off between cells', DIARY.slice(0, -12), 5, 'cutOff', 3],
  ['cut off inside quotes', DIARY.slice(0, DIARY.indexOf('lentil')), 3, 'cutOff', 1],
  ['with a comma outside quotes', DIARY.replace('0.21', '0,21'), 2, 'tooManyCells', 3],
  [
    'whose stray comma pushes off a blank cell',
    DIARY.replace('0.21', '0,21').replace('4.2', ''),
    2,
    'tooManyCells',
    3,
  ],
  ['with a stray quote', DIARY.replace('Döner', '"Döner"'), 4, 'brokenQuotes', 2],
])('a row %s is listed, and never half read', async (_, file, line, reason, entries) => {
  const reading = await readCsv(file);
  expect(reading.problems).toMatchObject([{ line, reason }]);
  expect(reading.entries).toHaveLength(entries);
});

test('lines are counted through titles, line breaks in cells and many chunks', async () => {
  const good = '2026-12-13,"Tea,\nhot"\n'.repeat(3000);
  const { entries, problems } = await readCsv(`Title\n\ndate,name\n${good}soon,Tea\n${good}`);
  expect(problems).toMatchObject([{ line: 6004, value: 'soon' }]);
  expect([entries.length, ...new Set(entries.map(({ name }) => name))]).toEqual([6000, 'Tea, hot']);
});

test('reading stops where it is cancelled', async () => {
  const shares = [];
  const onProgress = async (done) => {
    if (shares.push(done) === 3) throw new Error('cancelled');
  };
  await expect(
    readTable(Buffer.from(`date,name\n${'2026-12-13,Tea\n'.repeat(9000)}`), onProgress),
  ).rejects.toThrow('cancelled');
  expect(shares.map((share) => share.toFixed(2))).toEqual(['0.06', '0.12', '0.18']);
});
