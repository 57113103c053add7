export interface PickedFile {
  readonly name: string;
  /** Known before the file is read, so that one past a limit is refused at once. */
  readonly sizeBytes: number;
  read(): Promise<Uint8Array>;
}
