import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { rescueFocus } from '@/platform/focus';
import { afterReadingTime } from '@/platform/reading-time';
import { useIsShort } from './room';
import { Tap } from './tap';
import { LARGE_TEXT_MAX_SCALE, Text } from './text';
import { makeStyles } from './theme';
import { COLUMN, radius, space } from './tokens';

export interface Toast {
  readonly text: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

const TOAST_MS = 5000;

const ToastContext = createContext<Toast | null>(null);
const ShowContext = createContext<(toast: Toast | null) => void>(() => {});

/** Holds the one toast, so that it outlives the screen that raised it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (toast === null) return undefined;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.text);
    return afterReadingTime(TOAST_MS, () => setToast(null));
  }, [toast]);
  return (
    <ShowContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowContext>
  );
}

export function useToast(): (toast: Toast | null) => void {
  return use(ShowContext);
}

const useStyles = makeStyles((colors) => ({
  outlet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: space.xs,
    alignItems: 'center',
    paddingHorizontal: space.xl,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: 46,
    paddingLeft: space.lg,
    borderRadius: radius.field,
    backgroundColor: colors.bar,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  text: {
    flexShrink: 1,
    maxWidth: COLUMN - 160,
    paddingVertical: space.sm,
    paddingRight: space.lg,
    fontWeight: '400',
  },
  action: { paddingRight: space.lg, paddingLeft: space.sm },
}));

/** Where the toast shows. The screen in front has one. */
export function ToastOutlet(): ReactNode {
  const styles = useStyles();
  const toast = use(ToastContext);
  const show = useToast();
  const action = toast?.action;
  const isShort = useIsShort();
  return (
    <View role="status" aria-live="polite" style={styles.outlet}>
      {toast && (
        <View style={styles.toast}>
          <Text
            variant="label"
            tone="onBar"
            numberOfLines={isShort && action ? 2 : undefined}
            maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
            style={styles.text}
          >
            {toast.text}
          </Text>
          {action && (
            <Tap
              style={styles.action}
              onPress={() => {
                show(null);
                action.onPress();
                rescueFocus();
              }}
            >
              <Text variant="label" tone="barAccent" maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
                {action.label}
              </Text>
            </Tap>
          )}
        </View>
      )}
    </View>
  );
}
