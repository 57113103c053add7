import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import init from '@sqlite.org/sqlite-wasm';
import { rowsOf } from '@test/support/device-diary';
import { open } from '@test/support/op-sqlite-stand-in';
import { seedDiary } from '@test/support/seeded-diary';
import { testStore } from '@test/support/test-store';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { openNodeSql } from '../../../tools/sqlite/node-sql';
import { opSql } from './op-sql';
import { wasmSql } from './wasm-sql';

const location = mkdtempSync(join(tmpdir(), 'drivers-'));
afterAll(() => rmSync(location, { recursive: true }));
const sqlite = await init();
let opened = 0;

const DRIVERS = {
  'better-sqlite3': () => openNodeSql(),
  'sqlite-wasm': () => wasmSql(sqlite, new sqlite.oo1.DB()),
  'op-sqlite, on a stand-in': () => opSql(open({ name: `${++opened}.sqlite`, location })),
};

describe.each(Object.keys(DRIVERS))('%s', (driver) => {
  let sql;
  const rows = async (statement, parameters) => (await sql.execute(statement, parameters)).rows;
  beforeEach(async () => {
    sql = DRIVERS[driver]();
    await sql.execute(
      'CREATE TABLE t (id INTEGER PRIMARY KEY, i INTEGER, r REAL, s TEXT UNIQUE, b BLOB) STRICT',
    );
    return () => sql.close();
  });

  test('gives back each kind of value as it went in', async () => {
    const values = {
      i: [0, -1, 2 ** 31 - 1, 2 ** 31, 9_999_999_999_999, Number.MAX_SAFE_INTEGER, null],
      r: [0.1 + 0.2, 350, 1e-300, 1e21],
      s: ['', "'; DROP TABLE t; --", 'Crème 🥐 寿司', 'a\0b', '\ufeffmark', '007', 'x'.repeat(100_000)],
    };
    for (const [column, list] of Object.entries(values)) {
      for (const value of list)
        expect(
          await rows(`INSERT INTO t (${column}) VALUES (?) RETURNING ${column} AS value`, [value]),
        ).toEqual([{ value }]);
    }
    for (const bytes of [new Uint8Array([9, 0, 255, 9]).subarray(1, 3), new Uint8Array()]) {
      const [{ b }] = await rows('INSERT INTO t (b) VALUES (?) RETURNING b', [bytes]);
      expect(b).toBeInstanceOf(Uint8Array);
      expect([...b]).toEqual([...bytes]);
    }
  });

  test('binds a whole number as an INTEGER, and stores a large one as one', async () => {
    expect(await rows('SELECT 7 / ? AS whole, 7 / ? AS part', [2, 2.5])).toEqual([{ whole: 3, part: 2.8 }]);
    expect(
      await rows('INSERT INTO t (id, i) VALUES (?, ?) RETURNING typeof(i) AS type', [2 ** 40, 2 ** 40]),
    ).toEqual([{ type: 'integer' }]);
    expect(await rows('SELECT i FROM t WHERE id = ?', [2 ** 40])).toEqual([{ i: 2 ** 40 }]);
    await expect(sql.execute('INSERT INTO t (i) VALUES (?)', [1.5])).rejects.toThrow(/cannot store REAL/);
  });

  test('gives rows for PRAGMA and WITH, and an empty list for none', async () => {
    for (const version of [7, 8, 7]) {
      await sql.execute(`PRAGMA user_version = ${version}`);
      expect(await rows('PRAGMA user_version')).toEqual([{ user_version: version }]);
    }
    expect(await rows('WITH one AS (SELECT 1 AS n) SELECT n FROM one')).toEqual([{ n: 1 }]);
    expect(await rows('SELECT * FROM t')).toEqual([]);
    expect(await rows('DELETE FROM t')).toEqual([]);
  });

  test('counts the rows that a statement changed', async () => {
    expect((await sql.execute('INSERT INTO t (i) VALUES (1), (2), (3)')).changes).toBe(3);
    expect((await sql.execute('UPDATE t SET i = 0 WHERE i > 9')).changes).toBe(0);
    expect((await sql.execute('DELETE FROM t WHERE i > 1 RETURNING id')).changes).toBe(2);
  });

  test('rejects with SQLite’s own words, and goes on working', async () => {
    const insert = (text) => sql.execute('INSERT INTO t (s) VALUES (?)', [text]);
    await insert('a');
    await expect(insert('a')).rejects.toThrow('UNIQUE constraint failed');
    await expect(sql.execute('SELECT * FROM missing')).rejects.toThrow('no such table');
    await insert('b');
    await sql.execute('PRAGMA max_page_count = 5');
    await expect(insert('x'.repeat(50_000))).rejects.toThrow('disk is full');
    expect(await rows('SELECT s FROM t ORDER BY s')).toEqual([{ s: 'a' }, { s: 'b' }]);
  });

  test('runs statements in the order they were sent, and closes after the last', async () => {
    const sent = [
      'BEGIN',
      'INSERT INTO t (i) VALUES (1)',
      'ROLLBACK',
      'INSERT INTO t (i) VALUES (2)',
      'SELECT i FROM t',
    ].map((statement) => rows(statement));
    await sql.close();
    expect((await Promise.all(sent)).pop()).toEqual([{ i: 2 }]);
    await expect(sql.execute('SELECT 1')).rejects.toThrow();
  });

  test('takes 32,766 parameters, any number of statements, and a change of schema', async () => {
    const many = Array.from({ length: 32_766 }, (_, index) => index);
    await sql.execute(`INSERT INTO t (i) VALUES ${many.map(() => '(?)').join()}`, many);
    for (const n of [...many.slice(0, 150), 0])
      expect(await rows(`SELECT i FROM t WHERE id = ${n + 1}`)).toEqual([{ i: n }]);
    await rows('SELECT * FROM t LIMIT 1');
    await sql.execute('ALTER TABLE t ADD COLUMN added TEXT');
    expect((await rows('SELECT * FROM t LIMIT 1'))[0]).toHaveProperty('added', null);
  });

  test('holds the same diary as the others', async () => {
    const figuresOn = async (connection) => {
      await seedDiary((await testStore({ sql: connection })).store, { days: 30, entries: 200, products: 15 });
      const { entry } = await rowsOf(connection);
      return entry.map(({ day, name, costMinor, kcal }) => [day, name, costMinor, kcal]);
    };
    expect(await figuresOn(sql)).toEqual(await figuresOn(openNodeSql()));
  });
});
