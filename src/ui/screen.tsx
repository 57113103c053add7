import { useLayoutEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShort } from './room';
import { makeStyles, TextLimit } from './theme';
import { COLUMN, space } from './tokens';

export interface ScreenProps {
  readonly id?: string;
  readonly header?: ReactNode;
  /** Stays under the thumb, and above the keyboard. */
  readonly footer?: ReactNode;
  /** False for content that scrolls by itself, such as a long list. */
  readonly scroll?: boolean;
  /** For content with no control in it, so that a keyboard can still scroll it. */
  readonly textOnly?: boolean;
  /** The content goes back to its top when this changes, as a day's does. */
  readonly resetKey?: string;
  /** The content has moved from its top. */
  readonly onScrolled?: () => void;
  /** The tab bar keeps clear of the home bar, so the screen above it need not. */
  readonly aboveTabBar?: boolean;
  /** Floats over the bottom of the content. */
  readonly overlay?: ReactNode;
  readonly children?: ReactNode;
}

/** Room at the end of a list, so that its last row can be scrolled clear of a toast. */
export const LIST_END = 72;

const useStyles = makeStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.ground },
  grow: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN, alignSelf: 'center', paddingHorizontal: space.md },
  header: { paddingTop: space.sm, paddingBottom: space.xs },
  content: { gap: space.md, paddingTop: space.xs },
  scrolled: { paddingBottom: LIST_END },
  footer: { gap: space.sm, paddingVertical: space.sm },
}));

/** A page: clear of the system's bars and the keyboard, and a centred column on a wide window. */
export function Screen({
  id,
  header,
  footer,
  scroll = true,
  textOnly,
  resetKey,
  onScrolled,
  aboveTabBar,
  overlay,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isShort = useIsShort();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const isScrolled = useRef(false);
  useLayoutEffect(() => {
    // Scrolling makes a browser lay the page out at once, so it is left out where it would change nothing.
    if (isScrolled.current) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={aboveTabBar ? 0 : -bottom}
      style={styles.ground}
    >
      <View
        id={id}
        role="main"
        style={[
          styles.grow,
          {
            paddingTop: top,
            paddingBottom: aboveTabBar ? 0 : bottom,
            paddingLeft: left,
            paddingRight: right,
          },
        ]}
      >
        <TextLimit on={isShort}>
          {header ? <View style={[styles.column, styles.header]}>{header}</View> : null}
        </TextLimit>
        <View style={styles.grow}>
          {scroll ? (
            <ScrollView
              ref={scroller}
              scrollEventThrottle={100}
              onScroll={({ nativeEvent }) => {
                isScrolled.current = nativeEvent.contentOffset.y > 0;
                if (isScrolled.current) onScrolled?.();
              }}
              tabIndex={textOnly ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.column, styles.content, styles.scrolled]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.column, styles.content, styles.grow]}>{children}</View>
          )}
          {overlay}
        </View>
        <TextLimit on={isShort}>
          {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
        </TextLimit>
      </View>
    </KeyboardAvoidingView>
  );
}
