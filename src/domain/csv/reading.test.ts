import { describe, expect, test } from 'vitest';
import { csvSample, readCsv } from '@test/support/csv';
import { totalsOf } from '../diary/totals';

const rows = (...lines) => `${lines.join('\n')}\n`;
const YEN = { currency: { code: 'JPY', decimals: 0, symbol: '¥' } };

/** The one row of a diary file with these cells, or its problem. */
async function rowOf(cells, answers, diary) {
  const row = { date: '2026-12-13', name: 'Soup', ...cells };
  const file = rows(Object.keys(row).join('\t'), Object.values(row).join('\t'));
  const { entries, problems } = await readCsv(file, answers, diary);
  return entries[0] ?? problems[0];
}

test.each([
  ['diary.csv', 'diary', 4, 1507, 1191],
  ['diary-excel-de.csv', 'diary', 4, 1507, 1191],
  ['cronometer.csv', 'cronometer', 3, 430, 0],
  ['myfitnesspal.csv', 'myFitnessPal', 3, 1530, 0],
  ['loseit.csv', 'loseIt', 2, 1310, 0],
])('%s is known by its header and read with no question', async (name, kind, entries, kcal, costMinor) => {
  const reading = await readCsv(csvSample(name));
  expect(reading).toMatchObject({ kind, problems: [], needsAnswer: false });
  expect(totalsOf(reading.entries)).toMatchObject({ entries, costMinor, nutrients: { kcal } });
});

test('blank figures stay unknown, and an unknown unit is a named portion', async () => {
  const [bread, water] = (await readCsv(csvSample('cronometer.csv'))).entries;
  expect(bread).toMatchObject({
    quantity: { count: '2', measure: 'named:slice' },
    nutrients: { carbs: 30.91 },
  });
  expect(water).toMatchObject({ costMinor: null, food: null, nutrients: { kcal: 0, protein: null } });
});

test('exercise and deleted rows of Lose It are not food, also where Meal is called Type', async () => {
  const reading = await readCsv(csvSample('loseit.csv').replace('Meal', 'Type'));
  expect(reading.notFood).toBe(2);
  expect(reading.entries.map(({ meal }) => meal)).toEqual(['dinner', 'snack']);
});

describe('dates', () => {
  test.each([
    '13/12/2026',
    '12/13/2026',
    '12/13/26',
    '13.12.2026',
    '13. 12. 2026',
    '2026/12/13',
    '20261213',
    '46369',
    '46369.75',
    '13 Dec 2026',
    '13-Dec-26',
    'Sunday, December 13th, 2026',
    '13. Dezember 2026',
    'dim. 13 déc. 2026',
    '13 de diciembre de 2026',
    '2026年12月13日',
    '2026-12-13T23:30:00-08:00',
    '12/13/2026 11:30 PM',
  ])('%s is 13 December', async (date) => {
    expect((await rowOf({ date })).day).toBe('2026-12-13');
  });

  test.each(['2026-02-30', '13/13/2026', '26-12-13', '13/12', '1900-01-01', '12345', 'yesterday'])(
    '%s is refused',
    async (date) => {
      expect(await rowOf({ date })).toEqual({ line: 2, reason: 'notADate', column: 'date', value: date });
    },
  );

  test('one date that shows the order settles the others', async () => {
    const reading = await readCsv(rows('date,name', '03/04/2026,Tea', '03/14/2026,Tea'));
    expect(reading).toMatchObject({
      needsAnswer: false,
      entries: [{ day: '2026-03-04' }, { day: '2026-03-14' }],
    });
  });

  test.each([[['04/04/2026']], [['14/03/2026', '03/14/2026']]])(
    'beside %j, the order of 03/04 is asked',
    async (others) => {
      const file = rows('date,name', '03/04/2026,Tea', ...others.map((date) => `${date},Tea`));
      const open = await readCsv(file);
      expect(open.needsAnswer).toBe(true);
      expect(open.notation.dateOrder.doubt).toEqual({
        line: 2,
        text: '03/04/2026',
        dayFirst: '2026-04-03',
        monthFirst: '2026-03-04',
      });
      const answered = await readCsv(file, { dateOrder: 'monthFirst' });
      expect([answered.needsAnswer, answered.entries[0].day]).toEqual([false, '2026-03-04']);
    },
  );

  test('a later day is planned whatever the file says, and one that cannot be browsed is refused', async () => {
    expect((await rowOf({ date: '2027-01-06' })).planned).toBe(false);
    expect((await rowOf({ date: '2027-01-05', planned: 'WAHR' })).planned).toBe(true);
    expect((await rowOf({ date: '2027-02-05', planned: 'no' })).planned).toBe(true);
    expect((await rowOf({ date: '2027-02-06' })).reason).toBe('tooFarAhead');
    expect((await rowOf({ planned: 'maybe' })).reason).toBe('notYesOrNo');
  });
});

describe('numbers', () => {
  test.each([
    ['1,51', 151],
    ['$1,234.50', 123_450],
    ['1.234,50 €', 123_450],
    ['1\u00a0234,5', 123_450],
    ["CHF 1'234.50", 123_450],
    ['.5', 50],
    ['2.1E-01', 21],
    ['０．２１', 21],
    ['12 kr', 1200],
    ['0', 0],
    ['n/a', null],
    ['-', null],
    ['0.215', 22],
  ])('a cost of %s is %s', async (cost, costMinor) => {
    expect((await rowOf({ cost })).costMinor).toBe(costMinor);
  });

  test.each([
    ['cost', 'about 2', 'notANumber'],
    ['cost', '50¢', 'notANumber'],
    ['cost', '1,2,3', 'notANumber'],
    ['cost', '#DIV/0!', 'notANumber'],
    ['cost', '-2.20', 'negative'],
    ['cost', '($2.20)', 'negative'],
    ['cost', '100000', 'tooLarge'],
    ['kcal', 'Infinity', 'notANumber'],
    ['kcal', '1E+99', 'notANumber'],
    ['kcal', '176 kJ', 'notANumber'],
    ['protein', '800 mg', 'notANumber'],
    ['quantity', '10001', 'tooLarge'],
    ['quantity', '2-3', 'notANumber'],
  ])('a %s of %s is refused as %s', async (column, value, reason) => {
    expect(await rowOf({ [column]: value })).toEqual({ line: 2, column, value, reason });
  });

  test('1.160 follows the rest of the file, and is asked where nothing shows its meaning', async () => {
    const kcal = async (fat, answers) => {
      const { entries, needsAnswer } = await readCsv(
        rows('date;name;kcal;fat', `2026-12-13;Pizza;1.160;${fat}`),
        answers,
      );
      return needsAnswer ? 'asked' : entries[0].nutrients.kcal;
    };
    expect([await kcal('4,2'), await kcal('4.2'), await kcal('4')]).toEqual([1160, 1.16, 'asked']);
    expect(await kcal('4', { decimalMark: ',' })).toBe(1160);
    expect((await rowOf({ cost: '¥1,200' }, {}, YEN)).costMinor).toBe(1200);
  });

  test('units are read from headings and from cells', async () => {
    expect((await rowOf({ 'Energy (kJ)': '176' })).nutrients.kcal).toBeCloseTo(42.07);
    expect((await rowOf({ kcal: '220 kcal', 'Protein（g）': '8g' })).nutrients).toMatchObject({
      kcal: 220,
      protein: 8,
    });
    expect((await rowOf({ quantity: '1½ cups' })).quantity).toEqual({ count: '1½', measure: 'cupUs' });
    expect((await rowOf({ quantity: '1', unit: 'cup' }, {}, { system: 'metric' })).quantity.measure).toBe(
      'cupMetric',
    );
  });

  test('a column in an unexpected unit is named as unused, and not misread', async () => {
    const reading = await readCsv(
      rows('date,name,Fat (%),kcal per 100 g,Mood', '2026-12-13,Tea,30,350,fine'),
    );
    expect(reading.unused).toEqual(['Fat (%)', 'kcal per 100 g', 'Mood']);
    expect(reading.entries[0].nutrients).toMatchObject({ fat: null, kcal: null });
  });
});

describe('another currency', () => {
  test('a currency column is asked about, and nothing is converted', async () => {
    const file = rows('date,name,cost,currency', '2026-12-13,Ramen,980,JPY', '2026-12-13,Tea,2.50,usd');
    const costs = async (foreignCosts) =>
      (await readCsv(file, { foreignCosts })).entries.map((entry) => entry.costMinor);
    expect(await readCsv(file)).toMatchObject({ needsAnswer: true, foreignSigns: ['JPY'] });
    expect([await costs('keep'), await costs('leaveOut')]).toEqual([
      [98_000, 250],
      [null, 250],
    ]);
  });

  test('a sign in a cell or a heading is pointed out', async () => {
    expect((await readCsv(csvSample('diary-excel-de.csv'))).foreignSigns).toEqual(['€']);
    expect((await readCsv(rows('date,name,Cost (GBP)', '2026-12-13,Tea,2'))).foreignSigns).toEqual(['GBP']);
    expect((await readCsv(csvSample('products.csv'))).foreignSigns).toEqual([]);
  });

  test('costs that had to be rounded are counted', async () => {
    expect((await readCsv(csvSample('diary.csv'), {}, YEN)).adjusted.costRounded).toBe(3);
  });
});

test('an unknown meal goes by its name, then by the time, and can be changed', async () => {
  const file = rows(
    'date,time,meal,name',
    ...['9:00,LUNCH.', ',Supper', ',supper', '7:40 AM,Other', '19:05,Other', ','].map(
      (cells) => `2026-12-13,${cells},Tea`,
    ),
  );
  const { entries, unknownMeals } = await readCsv(file);
  expect(entries.map(({ meal }) => meal)).toEqual([
    'lunch',
    'dinner',
    'dinner',
    'breakfast',
    'dinner',
    'snack',
  ]);
  expect(unknownMeals.map(({ name, rows, choice }) => [name, rows, choice])).toEqual([
    ['Supper', 2, 'dinner'],
    ['Other', 2, 'byTime'],
    ['', 1, 'snack'],
  ]);
  const changed = await readCsv(file, { meals: new Map([[unknownMeals[0].key, 'snack']]) });
  expect(changed.entries.slice(1, 3).map(({ meal }) => meal)).toEqual(['snack', 'snack']);
});

test('a name is needed, and a long one is shortened with a note', async () => {
  expect(await rowOf({ name: ' ', cost: '2' })).toMatchObject({ column: 'name', reason: 'required' });
  const { entries, adjusted } = await readCsv(rows('date,name', `2026-12-13,${'🍎'.repeat(81)}`));
  expect([entries[0].name, adjusted.nameShortened]).toEqual([`${'🍎'.repeat(79)}…`, 1]);
});

describe('products', () => {
  const products = csvSample('products.csv');
  const withOats = async (from, to) => {
    const reading = await readCsv(products.replace(from, to));
    return reading.problems[0] ?? reading.products[0].details;
  };

  test('a price list gives products with their packages and shops', async () => {
    expect((await readCsv(products)).products).toMatchObject([
      {
        shop: 'Valley Foods',
        details: {
          barcode: '00042100005264',
          food: { priceMinor: 349, pack: { count: '1', measure: 'kg' } },
        },
      },
      { details: { food: { unit: 'ml', pack: { count: '64', measure: 'flOzUs' } } } },
      { shop: 'Corner Market', details: { food: { unit: 'pc', nutrients: { kcal: 72 } } } },
    ]);
  });

  test.each([
    '0042100005264',
    "'042100005264",
    '"42,100,005,264"',
    '42.100.005.264',
    '42 100 005 264',
    '42100005264.0',
    '4252614',
  ])('the barcode %s is the same code', async (barcode) =>
    expect((await withOats('42100005264', barcode)).barcode).toBe('00042100005264'),
  );

  test.each([
    ['42100005264', '4.21E+10', 'Barcode', 'barcodeRounded'],
    ['42100005264', '123', 'Barcode', 'notABarcode'],
    [',kg,', ',bag,', 'Unit', 'notAUnit'],
    [',1,kg', ',0,kg', 'Package size', 'zero'],
    [',367,', ',3670,', 'kcal', 'tooLarge'],
    ['Rolled oats', 'Dairy\nRolled oats', 'Package size', 'required'],
    ['kcal', 'kcal/100g', 'Package size', 'needsPieceWeight'],
  ])('%s written as %j breaks a product rule', async (from, to, column, reason) => {
    expect(await withOats(from, to)).toMatchObject({ column, reason });
  });
});

test.each(['Name;Packungsgröße', 'Nom;Taille du paquet', 'Nombre;Tamaño del paquete'])(
  'a product list is known by the headings that its messages ask for: %s',
  async (header) => {
    const { products, problems } = await readCsv(rows(header, 'Rice;500 g'));
    expect(problems).toEqual([]);
    expect(products).toEqual((await readCsv(rows('name;package size', 'Rice;500 g'))).products);
    expect(products).toHaveLength(1);
  },
);
