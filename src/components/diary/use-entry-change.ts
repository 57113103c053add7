import { useCallback } from 'react';
import type { Tx } from '@/store/db/store';
import { undoEntryChange, type EntryChange } from '@/store/diary/entry-commands';
import { useAct, useUndoToast } from '../store/use-write';

/** Says what happened to the diary, and offers to take it back. */
export function useEntryToast(): (text: string, change: EntryChange) => void {
  const undoToast = useUndoToast();
  return useCallback((text, change) => undoToast(text, (tx) => undoEntryChange(tx, change)), [undoToast]);
}

/** A one-tap change to the diary, with Undo. `key` names the thing tapped, so that a double tap acts once. */
export function useEntryAct(): (
  key: string,
  text: string,
  command: (tx: Tx) => Promise<EntryChange>,
) => void {
  const act = useAct();
  const entryToast = useEntryToast();
  return useCallback(
    (key, text, command) => act(command, { key, onDone: (change) => entryToast(text, change) }),
    [act, entryToast],
  );
}
