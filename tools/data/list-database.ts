import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { wordsOf } from '@/domain/search/words';

/** What both lists share: a row of facts, and an index of names. */
export interface ListDraft {
  readonly db: Database.Database;
  index(rowid: number, text: string): void;
  /** Words with fewer than `minUses` are still found, but are not offered as corrections. */
  finish(info: object, minUses: number): void;
}

/** `version` says what made the list, so that a stale one can be told. */
export function startList(path: string, version: number): ListDraft {
  const db = new Database(path);
  // The words are folded before they are indexed, and the index keeps neither them nor their places.
  db.exec(`
    PRAGMA journal_mode = MEMORY;
    PRAGMA synchronous = OFF;
    PRAGMA user_version = ${version};
    BEGIN;
    CREATE TABLE info (json TEXT NOT NULL);
    CREATE TABLE word (text TEXT PRIMARY KEY, uses INTEGER NOT NULL) WITHOUT ROWID;
    CREATE VIRTUAL TABLE nameIndex USING fts5(words, content = '', detail = none, columnsize = 0, tokenize = ascii);
    CREATE VIRTUAL TABLE temp.vocabulary USING fts5vocab(main, nameIndex, row);
  `);
  const insert = db.prepare('INSERT INTO nameIndex (rowid, words) VALUES (?, ?)');
  return {
    db,
    index: (rowid, text) => void insert.run(BigInt(rowid), wordsOf(text).join(' ')),
    finish(info, minUses) {
      db.prepare('INSERT INTO info VALUES (?)').run(JSON.stringify(info));
      db.exec(`
        INSERT INTO nameIndex (nameIndex) VALUES ('optimize');
        INSERT INTO word SELECT term, doc FROM vocabulary WHERE doc >= ${minUses};
        COMMIT;
        PRAGMA synchronous = FULL;
        VACUUM;
      `);
      db.close();
    },
  };
}

/** A list's facts, or null where it is missing, damaged or of another version. */
export function infoOfList<Info>(path: string, version: number): Info | null {
  if (!existsSync(path)) return null;
  const db = new Database(path, { readonly: true });
  try {
    if (db.pragma('user_version', { simple: true }) !== version) return null;
    return JSON.parse(db.prepare('SELECT json FROM info').pluck().get() as string) as Info;
  } catch {
    return null;
  } finally {
    db.close();
  }
}
