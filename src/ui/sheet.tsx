import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { rescueFocus } from '@/platform/focus';
import { ShownContext } from './auto-focus';
import { IconButton } from './icon-button';
import { useKeyboardHeight } from './keyboard';
import { Column, Row } from './layout';
import { isMotionReduced } from './reduced-motion';
import { useIsShort } from './room';
import { Text } from './text';
import { makeStyles, TextLimit } from './theme';
import { COLUMN, radius, space } from './tokens';

interface Props {
  readonly title: string;
  readonly subtitle?: string;
  readonly onClose: () => void;
  /** Stays in view above the keyboard while the rest scrolls. */
  readonly footer?: ReactNode;
  /** For content that scrolls by itself, such as a long list. The sheet then takes its full height. */
  readonly tall?: boolean;
  readonly children?: ReactNode;
}

/** Hides a sheet from screen readers while another lies over it. */
const CoverContext = createContext<(isCovered: boolean) => void>(() => {});

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { flex: 1 },
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  title: { paddingTop: space.sm },
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm },
}));

/**
 * A short task at the bottom of the screen. It is open while it is mounted.
 * iOS presents one modal from another, so a sheet that leads to a second renders it among its children.
 */
export function Sheet({ title, subtitle, onClose, footer, tall, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isShort = useIsShort();
  const [shown, setShown] = useState(false);
  const [isCovered, setCovered] = useState(false);
  const coverSheetBelow = use(CoverContext);
  useEffect(() => {
    coverSheetBelow(true);
    return () => {
      coverSheetBelow(false);
      rescueFocus();
    };
  }, [coverSheetBelow]);
  const note = subtitle ? <Text variant="note">{subtitle}</Text> : null;
  const noteScrolls = isShort && !tall;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' || isMotionReduced() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      aria-hidden={isCovered}
      onShow={() => setShown(true)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'ios'}
        keyboardVerticalOffset={-Math.max(0, insets.bottom - space.lg)}
        style={styles.scrim}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            tall && styles.tall,
            {
              marginTop: insets.top + (isShort ? space.sm : space.xl),
              paddingBottom:
                Math.max(insets.bottom, space.lg) + (Platform.OS === 'android' ? keyboardHeight : 0),
            },
          ]}
        >
          <TextLimit on={isShort}>
            <Row top style={styles.header}>
              <Column grow gap="none" style={styles.title}>
                <Text
                  variant={isShort ? 'heading' : 'title'}
                  role="heading"
                  aria-level={2}
                  numberOfLines={isShort ? 2 : 3}
                >
                  {title}
                </Text>
                {!noteScrolls && note}
              </Column>
              <IconButton icon={X} tone="quiet" label={t('common.close')} onPress={onClose} />
            </Row>
          </TextLimit>
          <CoverContext value={setCovered}>
            <ShownContext value={shown}>
              <TextLimit on={false}>
                {tall ? (
                  <View style={[styles.content, styles.tall]}>{children}</View>
                ) : (
                  <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
                    {noteScrolls && note}
                    {children}
                  </ScrollView>
                )}
              </TextLimit>
              <TextLimit on={isShort}>
                {footer ? <Column style={styles.footer}>{footer}</Column> : null}
              </TextLimit>
            </ShownContext>
          </CoverContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
