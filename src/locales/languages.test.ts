import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { measureOfWord } from '@/domain/amounts/measure-words';
import { mealOfWord } from '@/domain/csv/meal-words';
import { parseFoodQuery } from '@/domain/diary/food-query';
import { marksOfLocale } from '@/domain/numbers/decimal';
import { en } from './en';
import { i18n, languageFor, switchLanguage } from './i18n';
import { LANGUAGES } from './languages';
import { SYSTEM_TEXTS } from './system-texts';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const flat = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flat(value, `${prefix}${key}.`),
  );
const placeholdersOf = (text) => (text.match(/{{.*?}}/g) ?? []).sort();
const english = new Map(flat(en));

describe.each(Object.keys(LANGUAGES))('%s', async (language) => {
  const strings = await LANGUAGES[language].load();
  const texts = new Map(flat(strings));

  test('has every key in each of its plural forms, and no other', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = new Set(
      [...english.keys()].flatMap((key) =>
        PLURAL_FORM.test(key) ? forms.map((form) => key.replace(PLURAL_FORM, `_${form}`)) : key,
      ),
    );
    expect({
      missing: [...wanted].filter((key) => !texts.get(key)),
      extra: [...texts.keys()].filter((key) => !wanted.has(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test('has the placeholders of the English', () => {
    const differing = [...texts].filter(([key, text]) => {
      const source = english.get(key) ?? english.get(key.replace(PLURAL_FORM, '_other')) ?? text;
      return placeholdersOf(text).join() !== placeholdersOf(source).join();
    });
    expect(differing).toEqual([]);
  });

  test('counts a million in its own words', async () => {
    await switchLanguage(language);
    expect(i18n.t('measures.package', { count: 1_000_000 })).toBe(strings.measures.package_other);
  });

  test('shows only measures that can be typed in a search', () => {
    for (const [key, word] of Object.entries(strings.measures)) {
      const inEnglish = en.measures[key.replace(PLURAL_FORM, '_other')];
      expect(measureOfWord(word, 'metric'), word).toBe(measureOfWord(inEnglish, 'metric'));
    }
  });

  test('gives search examples that hold an amount', () => {
    for (const hint of [strings.diary.picker.placeholder, strings.recipes.form.pickHint]) {
      const [, example] = /["“„«](.+)["”“»]/.exec(hint);
      expect(parseFoodQuery(example, marksOfLocale(language), 'metric').amount?.measure, hint).toBe('g');
    }
  });

  test('names meals as a CSV import knows them', () => {
    for (const [meal, name] of Object.entries(strings.common.meals)) expect(mealOfWord(name)).toBe(meal);
  });

  test('has the texts that the phone shows by itself', () => {
    expect(Object.keys(SYSTEM_TEXTS)).toContain(language);
  });
});

test('the choice in Settings wins, then the first device language that the app has, then English', () => {
  expect(languageFor('en', ['de'])).toBe('en');
  expect(languageFor(null, ['it', 'de', 'en'])).toBe('de');
  expect(languageFor('constructor', ['ja'])).toBe('en');
});

test('every English key is used', () => {
  const sources = ['src', 'widgets'].flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => /(?<!\.test)\.tsx?$/.test(file) && !file.startsWith('locales'))
      .map((file) => readFileSync(`${folder}/${file}`, 'utf8')),
  );
  const words = new Set(sources.flatMap((source) => source.match(/\w+/g)));
  const written = sources.flatMap((source) => {
    const prefix = /keyPrefix: '(.+?)'/.exec(source)?.[1];
    const texts = source.replace(/\$\{[^}]*\}/g, '*').match(/(?<=['"`])[\w.*]+(?=['"`])/g) ?? [];
    return prefix ? texts.flatMap((text) => [text, `${prefix}.${text}`]) : texts;
  });
  // In a key such as `diary.addTo.${meal}`, the gap can be any word that the source has.
  const patterns = [...new Set(written)]
    .filter((text) => /^\w+\./.test(text))
    .map((text) => new RegExp(`^${text.replaceAll('.', '\\.').replaceAll('*', '(\\w+)')}$`));
  // A word may be given an ending first, as in `${ending}WithPlans`.
  const endings = ['', ...written.filter((text) => /^\*\w+$/.test(text)).map((text) => text.slice(1))];
  const isWord = (gap) => endings.some((ending) => words.has(gap.replace(new RegExp(`${ending}$`), '')));
  const isUsed = (key) => patterns.some((pattern) => pattern.exec(key)?.slice(1).every(isWord));

  const keys = new Set([...english.keys()].map((key) => key.replace(PLURAL_FORM, '')));
  expect([...keys].filter((key) => !isUsed(key))).toEqual([]);
});
