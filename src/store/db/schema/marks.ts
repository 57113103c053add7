export type MarkName = 'backedUp' | 'reminderDismissed' | 'eraseBegun';

export interface MarkTables {
  /** When something was last done to the diary as a whole, as an ISO instant. */
  mark: { name: MarkName; markedAt: string };
}

export const MARK_SCHEMA = [`CREATE TABLE mark (name TEXT PRIMARY KEY, markedAt TEXT NOT NULL) STRICT`];
