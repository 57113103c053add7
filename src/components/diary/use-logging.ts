import type { DayKey } from '@/domain/days/day';
import type { Tx } from '@/store/db/store';
import type { EntryChange } from '@/store/diary/entry-commands';
import { loadDay } from '@/store/diary/entry-queries';
import { useReadAhead } from '../store/use-read';
import { useSave } from '../store/use-write';
import { useEntryToast } from './use-entry-change';

interface Logging {
  readonly error: string | null;
  log(doneText: string, command: (tx: Tx) => Promise<EntryChange>): void;
}

/** For a sheet that logs on a day and then closes. The toast, the closing and the day's new totals share one frame. */
export function useLogging(day: DayKey, onLogged: () => void): Logging {
  const { save, error } = useSave();
  const entryToast = useEntryToast();
  const readAhead = useReadAhead();
  return {
    error,
    log: (doneText, command) =>
      save(command, async (change) => {
        await readAhead(loadDay, day);
        entryToast(doneText, change);
        onLogged();
      }),
  };
}
