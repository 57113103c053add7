import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type Database from 'better-sqlite3';
import type { GenericListInfo } from '@/domain/reference/list-info';
import { replaceFile } from '../files';
import { startList, type ListDraft } from '../list-database';
import { everydayFoodOf } from './everyday-food';
import { EVERYDAY_FOLDER, readEverydayList, readTranslations, TRANSLATED_LANGUAGES } from './everyday-list';
import { readSr28, SR28_FILES, type Sr28Food } from './sr28';
import { measuresOf, nameOf, obscurityOf } from './sr28-rows';

// In the order of the index, an obscure food stands where a name this many letters longer would.
const LETTERS_PER_OBSCURITY = 100;

/** A fingerprint of the data and of the code that shapes it. */
export function genericListVersion(): number {
  const hash = createHash('sha256');
  const files = [EVERYDAY_FOLDER, __dirname]
    .flatMap((folder) => readdirSync(folder).map((name) => join(folder, name)))
    .filter((path) => /(?<!\.test)\.(?:ts|txt)$/.test(path));
  const shared = ['../list-database.ts', '../readable-text.ts', '../../../src/domain/search/words.ts'];
  for (const path of [
    ...files.sort(),
    ...shared.map((name) => join(__dirname, name)),
    ...Object.values(SR28_FILES),
  ]) {
    hash.update(readFileSync(path));
  }
  return hash.digest().readInt32BE();
}

function writeSr28({ db, index }: ListDraft, sr28: ReadonlyMap<string, Sr28Food>): void {
  db.exec(`CREATE TABLE genericFood (
    rank INTEGER PRIMARY KEY, sr28Id TEXT, name TEXT, obscurity REAL,
    kcal REAL, protein REAL, carbs REAL, fat REAL, measures TEXT
  )`);
  const insert = db.prepare(
    'INSERT INTO genericFood VALUES (@rank, @id, @name, @obscurity, @kcal, @protein, @carbs, @fat, @measures)',
  );
  [...sr28.values()]
    .map((food) => ({ food, name: nameOf(food), obscurity: obscurityOf(food) }))
    .sort((a, b) => a.name.length - b.name.length + (a.obscurity - b.obscurity) * LETTERS_PER_OBSCURITY)
    .forEach(({ food, name, obscurity }, rank) => {
      insert.run({
        rank,
        id: food.id,
        name,
        obscurity,
        ...food.nutrients,
        measures: JSON.stringify(measuresOf(food)),
      });
      index(rank, name);
    });
}

function writeEveryday(db: Database.Database, sr28: ReadonlyMap<string, Sr28Food>): number {
  db.exec(`
    CREATE TABLE everydayFood (rank INTEGER PRIMARY KEY, sr28Id TEXT UNIQUE, isStaple INTEGER, us TEXT, metric TEXT);
    CREATE TABLE everydayName (language TEXT, sr28Id TEXT, name TEXT, otherNames TEXT, PRIMARY KEY (language, sr28Id)) WITHOUT ROWID;
    CREATE TABLE portionName (language TEXT, english TEXT, name TEXT);
  `);
  const insertFood = db.prepare('INSERT INTO everydayFood VALUES (?, ?, ?, ?, ?)');
  const insertName = db.prepare('INSERT INTO everydayName VALUES (?, ?, ?, ?)');
  const insertPortion = db.prepare('INSERT INTO portionName VALUES (?, ?, ?)');
  const foods = readEverydayList();
  foods.forEach((listed, rank) => {
    const [us, metric] = [everydayFoodOf(listed, sr28, 'us'), everydayFoodOf(listed, sr28, 'metric')];
    insertFood.run(rank, listed.sr28Id, Number(listed.isStaple), JSON.stringify(us), JSON.stringify(metric));
    insertName.run('en', listed.sr28Id, listed.name, JSON.stringify(listed.otherNames));
  });
  const idOf = new Map(foods.map(({ name, sr28Id }) => [name, sr28Id]));
  for (const language of TRANSLATED_LANGUAGES) {
    for (const [english, { name, otherNames }] of readTranslations(language)) {
      const sr28Id = idOf.get(english);
      if (sr28Id) insertName.run(language, sr28Id, name, JSON.stringify(otherNames));
      else insertPortion.run(language, english, name);
    }
  }
  return foods.length;
}

export function buildGeneric(path: string): Promise<GenericListInfo> {
  return replaceFile(path, (draft) => {
    const sr28 = readSr28();
    const list = startList(draft, genericListVersion());
    writeSr28(list, sr28);
    const info: GenericListInfo = { foods: sr28.size, everydayFoods: writeEveryday(list.db, sr28) };
    list.finish(info, 1);
    return info;
  });
}
