export type SqlValue = string | number | null | Uint8Array;

export interface SqlResult {
  readonly rows: Record<string, SqlValue>[];
  /** Rows that an INSERT, UPDATE or DELETE changed. */
  readonly changes: number;
}

/** One SQLite connection. Statements run in the order they were sent. */
export interface Sql {
  execute(statement: string, parameters?: readonly SqlValue[]): Promise<SqlResult>;
  close(): Promise<void>;
}

export interface Clock {
  now(): Date;
}

/** A flat folder of the app's own files, such as photos. */
export interface Files {
  list(): Promise<string[]>;
  /** Null where there is no such file. */
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing where there is no such file. */
  remove(name: string): Promise<void>;
}
