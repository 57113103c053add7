import type { TFunction } from 'i18next';
import { useCallback, useRef, useState } from 'react';
import type { Tx } from '@/store/db/store';
import { useToast } from '@/ui/toast';
import { usePreferences } from '../format/use-format';
import { useServices } from './services';

type Command<Result> = (tx: Tx) => Promise<Result>;

/** The second tap of a double tap comes within this time. */
const DOUBLE_TAP_MS = 450;

export function failureText(error: unknown, t: TFunction): string {
  return /disk is full|SQLITE_FULL|quota|no space/i.test(String(error))
    ? t('common.diskFull')
    : t('common.saveFailed');
}

export interface Saving {
  /** Why the last save failed. Show it in the form, which stays as it was. */
  readonly error: string | null;
  save<Result>(command: Command<Result>, onSaved: (result: Result) => unknown): void;
}

/** For a form that closes once it is saved. A double tap saves once. */
export function useSave(): Saving {
  const { t } = usePreferences();
  const { store } = useServices();
  const [error, setError] = useState<string | null>(null);
  const busyUntil = useRef(0);
  return {
    error,
    save(command, onSaved) {
      if (performance.now() < busyUntil.current) return;
      busyUntil.current = Infinity;
      setError(null);
      store.write(command).then(
        async (result) => {
          await onSaved(result);
          busyUntil.current = performance.now() + DOUBLE_TAP_MS;
        },
        (failure: unknown) => {
          busyUntil.current = 0;
          setError(failureText(failure, t));
        },
      );
    },
  };
}

/** Says what was done, with an Undo button for five seconds. */
export function useUndoToast(): (text: string, undo: Command<unknown>) => void {
  const { t } = usePreferences();
  const { store } = useServices();
  const toast = useToast();
  return useCallback(
    (text, undo) => {
      const onPress = (): void => {
        store.write(undo).catch((failure: unknown) => toast({ text: failureText(failure, t), action }));
      };
      const action = { label: t('common.undo'), onPress };
      toast({ text, action });
    },
    [store, toast, t],
  );
}

export interface ActOptions<Result> {
  /** Names the thing tapped, so that a double tap on it acts once. */
  readonly key?: string;
  readonly onDone?: (result: Result) => void;
}

/** For a one-tap action with no form. A failure is shown in a toast. */
export function useAct(): <Result>(command: Command<Result>, options?: ActOptions<Result>) => void {
  const { t } = usePreferences();
  const { store } = useServices();
  const toast = useToast();
  const last = useRef({ key: '', at: 0 });
  return useCallback(
    (command, { key, onDone } = {}) => {
      const at = performance.now();
      if (key === last.current.key && at - last.current.at < DOUBLE_TAP_MS) return;
      last.current = { key: key ?? '', at };
      store.write(command).then(onDone, (failure: unknown) => toast({ text: failureText(failure, t) }));
    },
    [store, toast, t],
  );
}
