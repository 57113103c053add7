export type SqlValue = string | number | null | Uint8Array;

export interface SqlResult {
  readonly rows: Record<string, SqlValue>[];
  /** Rows that an INSERT, UPDATE or DELETE changed. It means nothing after any other statement. */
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

/** A flat folder of SQLite databases. */
export interface Databases {
  list(): Promise<string[]>;
  /** Creates the database where there is none. */
  open(name: string): Promise<Sql>;
  /** What ATTACH and VACUUM INTO call it. */
  pathOf(name: string): Promise<string>;
  /** The file as it is, even where SQLite cannot read it. */
  bytesOf(name: string): Promise<Uint8Array>;
  /** Takes its journal with it. Does nothing where there is no such database. */
  remove(name: string): Promise<void>;
}

/** Every place where the app keeps something of the user's. */
export interface Device {
  readonly databases: Databases;
  readonly photos: Files;
  /** Diaries that would not open and were replaced. */
  readonly damaged: Files;
  /** Removes what the camera, the pickers and the share sheet left behind. */
  clearTemporaryFiles(): Promise<void>;
}

/** Only one window at a time can have the device's files. */
export interface DeviceClaim {
  takeOver(): void;
  release(): void;
}

export interface ClaimListener {
  onGranted(device: Device): void;
  /** Another window has the files. The claim stands, and is granted when that window lets go. */
  onElsewhere(wasTaken: boolean): void;
  onFailed(error: unknown): void;
}
