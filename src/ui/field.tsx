import { useId, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useAutoFocus, type Focusable } from './auto-focus';
import { Column, Row } from './layout';
import { PAPER_THEMES } from './paper-theme';
import { LARGE_TEXT_MAX_SCALE, Text } from './text';
import { useTheme } from './theme';
import { CHARACTER_WIDTH, space, type } from './tokens';

type InputProps = Pick<
  TextInputProps,
  | 'placeholder'
  | 'onSubmitEditing'
  | 'onBlur'
  | 'onFocus'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'enterKeyHint'
  | 'multiline'
  | 'selectTextOnFocus'
  | 'testID'
>;

export interface FieldProps extends InputProps {
  /** Shown above the field, and its accessible name. */
  readonly label: string;
  /** For a field whose placeholder or surroundings name it already. */
  readonly hideLabel?: boolean;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  /** An amount may be a fraction, so its keypad has a slash. */
  readonly keypad?: keyof typeof KEYPADS;
  /** A unit or a currency symbol, inside the field at its end. */
  readonly suffix?: string;
  readonly error?: string | null;
  readonly hint?: string;
  /** The one figure that a sheet asks for. */
  readonly large?: boolean;
  readonly grow?: boolean;
  readonly ref?: Ref<Focusable>;
}

interface Selectable {
  select(): void;
}

const KEYPADS = {
  text: {},
  search: { inputMode: 'search', autoCorrect: false, autoCapitalize: 'none' },
  decimal: { inputMode: 'decimal' },
  digits: { inputMode: 'numeric' },
  // iOS has no keypad of digits and a slash; Android's phone keypad is one.
  amount: Platform.select({
    ios: { keyboardType: 'numbers-and-punctuation', autoCorrect: false } as const,
    android: { keyboardType: 'phone-pad' } as const,
    default: { inputMode: 'decimal' } as const,
  }),
} as const satisfies Record<string, object>;

const SIZES = {
  usual: { fontSize: 16, maxScale: 2 },
  large: { fontSize: 28, maxScale: LARGE_TEXT_MAX_SCALE },
};
const HEIGHT_AROUND_TEXT = 32;
/** A suffix must leave room for what is typed, so one that is longer than "kcal" grows less. */
const SUFFIX = { shortLength: 4, longMaxScale: 1.3, maxWidth: 140 };

const styles = StyleSheet.create({
  large: { fontWeight: '700' },
  content: { minWidth: 0, fontVariant: ['tabular-nums'] },
  suffix: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: space.md,
    maxWidth: SUFFIX.maxWidth,
    pointerEvents: 'none',
  },
});

export function Field({
  label,
  hideLabel,
  keypad = 'text',
  suffix,
  error,
  hint,
  large,
  grow,
  autoFocus,
  selectTextOnFocus,
  onFocus,
  ref,
  ...input
}: FieldProps): ReactNode {
  const field = useRef<Focusable | null>(null);
  const noteId = useId();
  useImperativeHandle(ref, () => ({ focus: () => field.current?.focus() }), []);
  useAutoFocus(field, autoFocus);
  const { scheme, fontScale, textZoom } = useTheme();
  const { fontSize, maxScale } = SIZES[large ? 'large' : 'usual'];
  const suffixLength = suffix?.length ?? 0;
  const suffixMaxScale = suffixLength > SUFFIX.shortLength ? SUFFIX.longMaxScale : SIZES.usual.maxScale;
  const suffixWidth =
    suffixLength * type.body.fontSize * CHARACTER_WIDTH * Math.min(fontScale, suffixMaxScale);
  const note = error || hint;
  return (
    <Column gap="xs" grow={grow}>
      {!hideLabel && (
        <Text variant="label" tone="quiet" aria-hidden>
          {label}
        </Text>
      )}
      <View>
        <TextInput
          ref={(instance: unknown) => {
            // Paper's types predate React Native's, and name no methods.
            field.current = instance as Focusable | null;
          }}
          mode="outlined"
          theme={PAPER_THEMES[scheme]}
          dense
          autoComplete="off"
          enterKeyHint={input.multiline ? undefined : 'done'}
          // Enter may find a mistake, and then the keyboard should still be up to mend it.
          blurOnSubmit={false}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          error={Boolean(error)}
          {...KEYPADS[keypad]}
          {...input}
          selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'web'}
          onFocus={(event) => {
            // React Native Web selects from a timer, which on a busy page fires after the first key and eats it.
            if (selectTextOnFocus && Platform.OS === 'web') (event.target as unknown as Selectable).select();
            onFocus?.(event);
          }}
          maxFontSizeMultiplier={maxScale}
          style={[
            large && styles.large,
            {
              fontSize: fontSize * Math.min(textZoom, maxScale),
              minHeight: HEIGHT_AROUND_TEXT + fontSize * Math.min(Math.max(fontScale, 1), maxScale),
            },
          ]}
          contentStyle={[
            styles.content,
            suffix !== undefined && { paddingRight: space.lg + Math.min(suffixWidth, SUFFIX.maxWidth) },
          ]}
        />
        {suffix !== undefined && (
          <Row style={styles.suffix}>
            <Text tone="quiet" aria-hidden numberOfLines={1} maxFontSizeMultiplier={suffixMaxScale}>
              {suffix}
            </Text>
          </Row>
        )}
      </View>
      {note ? (
        <Text id={noteId} variant="note" tone={error ? 'danger' : 'quiet'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
