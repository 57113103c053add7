import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, AppState, Keyboard, Platform } from 'react-native';
import { useServices } from '@/components/store/services';
import { failureText } from '@/components/store/use-write';
import type { Parsed } from '@/domain/numbers/parsed';
import type { Tx } from '@/store/db/store';
import { Field, type FieldProps } from '@/ui/field';

interface Props<Value> extends Omit<FieldProps, 'value' | 'onChangeText' | 'error'> {
  readonly stored: Value;
  readonly show: (value: Value) => string;
  /** Its problem is the message to show. */
  readonly read: (text: string) => Parsed<Value, string>;
  readonly save: (tx: Tx, value: Value) => Promise<void>;
}

/** Keeps room for "Saved", which would otherwise move the screen under the very tap that left the field. */
const BLANK_LINE = '\u00a0';

/** A setting with no Save button. It is saved on Enter, and on leaving the field, the tab or the app. */
export function SavingField<Value>({
  stored,
  show,
  read,
  save,
  hint = BLANK_LINE,
  ...field
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const { store } = useServices();
  const storedText = show(stored);
  const [text, setText] = useState(storedText);
  const [status, setStatus] = useState<{ savedText?: string; error?: string }>({});
  // Enter and the blur after it can arrive before the next render, and must save once.
  const unsaved = useRef<string | null>(null);
  useEffect(() => {
    if (unsaved.current === null) setText(storedText);
  }, [storedText]);

  async function commit(): Promise<boolean> {
    const typed = unsaved.current;
    if (typed === null) return true;
    const parsed = read(typed);
    if (!parsed.ok) {
      setStatus({ error: parsed.problem });
      return false;
    }
    unsaved.current = null;
    try {
      await store.write((tx) => save(tx, parsed.value));
    } catch (failure) {
      unsaved.current ??= typed;
      setStatus({ error: failureText(failure, t) });
      return false;
    }
    if (unsaved.current !== null) return false;
    setText(show(parsed.value));
    setStatus({ savedText: show(parsed.value) });
    AccessibilityInfo.announceForAccessibility(t('settings.saved'));
    return true;
  }

  // A phone keeps a field focused when its tab is left or the app is closed, so there is no blur to go by.
  const latestCommit = useRef(commit);
  useEffect(() => {
    latestCommit.current = commit;
  });
  useFocusEffect(
    useCallback(() => {
      const leave = (): void => void latestCommit.current();
      const leavingApp = AppState.addEventListener('change', leave);
      return () => {
        leavingApp.remove();
        leave();
        setStatus(({ error }) => ({ error }));
      };
    }, []),
  );

  return (
    <Field
      {...field}
      value={text}
      error={status.error}
      hint={status.savedText === text ? `✓ ${t('settings.saved')}` : hint}
      onChangeText={(typed) => {
        unsaved.current = typed;
        setText(typed);
        setStatus({});
      }}
      onBlur={() => void commit()}
      onSubmitEditing={async () => {
        if ((await commit()) && Platform.OS !== 'web') Keyboard.dismiss();
      }}
    />
  );
}
