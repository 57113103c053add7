import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { createFormatter } from '@/components/format/formatter';
import { widgetTimeline } from '@/components/widgets/widget-face';
import { totalsOf } from '@/domain/diary/totals';
import { i18n } from '@/locales/i18n';
import { publishWidgets } from '@/platform/widgets';
import { androidHomeScreen } from '@test/support/android-widget';
import { appGroup } from '@test/support/expo-widgets-module';
import { EXPO_WIDGETS, modifierOf, nodesOf, renderIosLayout, textsOf } from '@test/support/ios-widget';
import { USD } from '@test/support/test-store';

const NOON = new Date('2027-01-06T12:00');
const MIDNIGHT = new Date('2027-01-07T00:00');
const LINK = 'foodcost://day/today';
const MEAL = { kcal: 1525, protein: 62, carbs: 180, fat: 8.5 };
const MACROS = ['Protein', '62 g', 'Carbs', '180 g', 'Fat', '8.5 g'];
const CARDS = { light: '#FFFFFF', dark: '#1B211D' };
const GREEN = { light: '#1B7546', dark: '#6FD19A' };
const AMBER = { light: '#8F5A00', dark: '#F0B750' };
const RED = { light: '#B3261E', dark: '#FF9288' };
const RUPIAH = { code: 'IDR', decimals: 2, symbol: 'Rp' };

const STATES = [
  {
    name: 'no budget',
    spent: 850,
    budget: null,
    lines: ['$8.50', 'No budget set'],
    ring: ['$8.50', 'spent'],
  },
  {
    name: 'green',
    spent: 559,
    budget: 700,
    lines: ['$5.59', 'of $7.00', '$1.41 left'],
    ring: ['$1.41', 'left'],
    bar: GREEN,
  },
  {
    name: 'amber',
    spent: 560,
    budget: 700,
    lines: ['$5.60', 'of $7.00', 'Only $1.40 left'],
    ring: ['$1.40', 'left'],
    bar: AMBER,
  },
  {
    name: 'all spent',
    spent: 700,
    budget: 700,
    lines: ['$7.00', 'of $7.00', 'Only $0.00 left'],
    ring: ['$0.00', 'left'],
    bar: AMBER,
  },
  {
    name: 'over',
    spent: 1050,
    budget: 1000,
    lines: ['$10.50', 'of $10.00', 'Over by $0.50'],
    ring: ['$0.50', 'over'],
    bar: RED,
  },
  {
    name: 'long amounts',
    spent: 9_999_999_999,
    budget: 15_000_000,
    currency: RUPIAH,
    lines: ['Rp\u00a099,999,999.99', 'of Rp\u00a0150,000.00', 'Over by Rp\u00a099,849,999.99'],
    ring: ['Rp\u00a099,849,999.99', 'over'],
    bar: RED,
  },
];
const CASES = STATES.flatMap((state) => ['light', 'dark'].map((scheme) => ({ ...state, scheme })));

function timelineOf({ spent, budget, currency = USD, nutrients = MEAL, more = [] }) {
  const t = i18n.getFixedT('en');
  const format = createFormatter({ locale: 'en-US', dateLocale: 'en-US', currency, energyUnit: 'kcal', t });
  const eaten = totalsOf([{ costMinor: spent, nutrients }, ...more]);
  return widgetTimeline({ day: '2027-01-06', eaten, budgetMinor: budget }, format, t, 'en-US');
}

const progressOf = ({ spent, budget }) => (budget ? Math.min(1, spent / budget) : 0);

describe('iOS', () => {
  const FAMILIES = ['systemSmall', 'systemMedium', 'accessoryCircular'];
  const render = (widgetFamily, { entry = 0, ...environment } = {}) =>
    renderIosLayout(appGroup.layout, appGroup.timeline[entry].props, {
      widgetFamily,
      nowMs: NOON.getTime(),
      timestamp: appGroup.timeline[entry].timestamp,
      ...environment,
    });
  const namesIn = (pattern, ...files) =>
    files.flatMap((file) => [...readFileSync(file, 'utf8').matchAll(pattern)].map((match) => match[1]));
  // Anything else is drawn as nothing, with no error.
  const views = namesIn(/case "(\w+View)"/g, `${EXPO_WIDGETS}/ios/Widgets/ViewRenderer.swift`);
  const modifiers = namesIn(
    /register\("(\w+)"\)/g,
    `${EXPO_WIDGETS}/ios/Widgets/WidgetModifiers.swift`,
    'node_modules/@expo/ui/ios/Modifiers/ViewModifierRegistry.swift',
  );

  function expectSupportedAndLinked(tree) {
    expect(modifierOf(tree, 'widgetURL').url).toBe(LINK);
    expect(modifierOf(tree, 'containerBackground').container).toBe('widget');
    for (const { type, props } of nodesOf(tree)) {
      expect(views).toContain(type);
      for (const { $type } of props.modifiers ?? []) expect(modifiers).toContain($type);
    }
  }

  test.each(CASES)('$name, $scheme', async (state) => {
    await publishWidgets(timelineOf(state), NOON);
    const [small, medium, ring] = FAMILIES.map((family) => render(family, { colorScheme: state.scheme }));

    expect(textsOf(small)).toEqual(['Today', ...state.lines, '1,525 kcal']);
    expect(textsOf(medium)).toEqual(['Today', ...state.lines, '1,525 kcal', ...MACROS]);
    expect(textsOf(ring)).toEqual(state.ring);
    expect(nodesOf(ring).find(({ type }) => type === 'GaugeView').props.value).toBe(progressOf(state));
    expect(textsOf(nodesOf(ring).find((node) => modifierOf(node, 'privacySensitive')?.sensitive))).toEqual(
      state.ring,
    );
    for (const tree of [small, medium]) {
      const bar = nodesOf(tree).find(({ type }) => type === 'ProgressView');
      expect(bar && [bar.props.value, modifierOf(bar, 'tint').tint.color]).toEqual(
        state.bar && [progressOf(state), state.bar[state.scheme]],
      );
      expect(modifierOf(tree, 'containerBackground').style.color).toBe(CARDS[state.scheme]);
    }
    for (const tree of [small, medium, ring]) {
      expectSupportedAndLinked(tree);
      const texts = nodesOf(tree).filter(({ type }) => type === 'TextView');
      expect(texts.filter((text) => !modifierOf(text, 'minimumScaleFactor'))).toEqual([]);
    }
  });

  test.each(FAMILIES)('%s asks for the app to be opened until it has figures', async (widgetFamily) => {
    await import('./ios-widget');
    const tree = renderIosLayout(appGroup.layout, appGroup.initialProps, { widgetFamily });
    expect(textsOf(tree)).toEqual(['Open the app to start']);
    expectSupportedAndLinked(tree);
  });

  test('shows the new day from midnight, with the app closed', async () => {
    await publishWidgets(timelineOf({ spent: 850, budget: 1000 }), NOON);
    const newDay = ['Today', '$0.00', 'of $10.00', '$10.00 left', '0 kcal'];

    expect(appGroup.timeline.map(({ timestamp }) => timestamp)).toEqual([NOON.getTime(), MIDNIGHT.getTime()]);
    expect(textsOf(render('systemSmall', { entry: 1 }))).toEqual(newDay);
    expect(textsOf(render('accessoryCircular', { entry: 1 }))).toEqual(['$10.00', 'left']);
    // The gallery asks for the first entry at any time.
    expect(textsOf(render('systemSmall', { nowMs: MIDNIGHT.getTime() - 1 }))).toContain('$8.50');
    expect(textsOf(render('systemSmall', { nowMs: MIDNIGHT.getTime() }))).toEqual(newDay);
  });

  test('shows a dash, not 0, for a nutrient that no entry has', async () => {
    const nutrients = { kcal: 300, protein: null, carbs: null, fat: 0 };
    await publishWidgets(timelineOf({ spent: 850, budget: null, nutrients }), NOON);
    expect(textsOf(render('systemMedium')).slice(3)).toEqual([
      '300 kcal',
      'Protein',
      '–',
      'Carbs',
      '–',
      'Fat',
      '0 g',
    ]);
  });

  test('says what its totals lack', async () => {
    const more = [{ costMinor: null, nutrients: { kcal: null, protein: 0, carbs: 0, fat: null } }];
    await publishWidgets(timelineOf({ spent: 850, budget: null, more }), NOON);
    expect(textsOf(render('systemMedium')).slice(3)).toEqual([
      '1,525+ kcal',
      '1 entry has no price',
      'Protein',
      '62 g',
      'Carbs',
      '180 g',
      'Fat',
      '8.5+ g',
    ]);
  });
});

describe('Android', () => {
  const home = androidHomeScreen();
  const saved = new File(Paths.document, 'widgets.json');

  beforeEach(() => {
    if (saved.exists) saved.delete();
  });

  async function updateAt(now) {
    jest.useFakeTimers({ now, advanceTimers: true });
    await home.update();
    return textsOf(home.drawn.small.light);
  }

  function expectSupportedAndLinked(tree) {
    expect(tree.props).toMatchObject({ clickAction: 'OPEN_URI', clickActionData: { uri: LINK } });
    for (const { type, props } of nodesOf(tree)) {
      expect(['LinearLayoutWidget', 'TextWidget']).toContain(type);
      expect(Number.isInteger(props.weight ?? 0)).toBe(true);
    }
  }

  test.each(CASES)('$name, $scheme', async (state) => {
    await home.publish(timelineOf(state), NOON);
    const [small, medium] = [home.drawn.small[state.scheme], home.drawn.medium[state.scheme]];

    expect(textsOf(small)).toEqual(['Wed, Jan 6', ...state.lines, '1,525 kcal']);
    expect(textsOf(medium)).toEqual(['Wed, Jan 6', ...state.lines, '1,525 kcal', ...MACROS]);
    for (const tree of [small, medium]) {
      const bar = nodesOf(tree).find(({ props }) => props.weight && props.backgroundColor);
      expect(bar && [bar.props.weight, bar.props.backgroundColor]).toEqual(
        state.bar && [Math.round(progressOf(state) * 1000), state.bar[state.scheme]],
      );
      expect(tree.props.backgroundColor).toBe(CARDS[state.scheme]);
      expect(tree.props.accessibilityLabel).toContain(state.lines.join(', '));
      expect(nodesOf(tree).filter(({ props }) => props.text && !props.adjustsFontSizeToFit)).toEqual([]);
      expectSupportedAndLinked(tree);
    }
  });

  test('asks for the app to be opened while its file is missing or cut short', async () => {
    expect(await updateAt(NOON)).toEqual(['Open the app to start']);
    await saved.write('{"day":"2027');
    expect(await updateAt(NOON)).toEqual(['Open the app to start']);
    expect(textsOf(home.drawn.medium.dark)).toEqual(['Open the app to start']);
    expectSupportedAndLinked(home.drawn.medium.dark);
  });

  test('starts the new day at the first update after midnight, and always names the day it shows', async () => {
    await home.publish(timelineOf({ spent: 850, budget: 1000 }), NOON);
    expect((await updateAt(new Date('2027-01-06T23:59'))).slice(0, 2)).toEqual(['Wed, Jan 6', '$8.50']);
    expect(await updateAt(MIDNIGHT)).toEqual(['Thu, Jan 7', '$0.00', 'of $10.00', '$10.00 left', '0 kcal']);
    expect((await updateAt(new Date('2027-02-01T08:00'))).slice(0, 2)).toEqual(['Mon, Feb 1', '$0.00']);
    // After flying west.
    expect((await updateAt(new Date('2027-01-05T22:00'))).slice(0, 2)).toEqual(['Wed, Jan 6', '$8.50']);
  });
});
