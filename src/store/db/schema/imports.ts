/** An import that can still be undone. Ids sort by age, so the rows it made lie between its two ids. */
export interface ImportRow {
  id: string;
  endId: string;
  fileName: string;
  importedAt: string;
  entries: number;
  products: number;
  prices: number;
}

export interface ImportTables {
  csvImport: ImportRow;
}

export const IMPORT_SCHEMA = [
  `CREATE TABLE csvImport (
    id TEXT PRIMARY KEY,
    endId TEXT NOT NULL,
    fileName TEXT NOT NULL,
    importedAt TEXT NOT NULL,
    entries INTEGER NOT NULL,
    products INTEGER NOT NULL,
    prices INTEGER NOT NULL
  ) STRICT`,
];
