import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { LIST_END } from './screen';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface Props<Item> {
  readonly items: readonly Item[];
  readonly keyOf: (item: Item) => string;
  readonly renderItem: (item: Item) => ReactNode;
  /** Scrolls with the rows. */
  readonly header?: ReactElement;
  readonly footer?: ReactElement;
  /** For a list in a sheet, which is a card already. */
  readonly bare?: boolean;
  /** For rows that cannot be pressed, so that a keyboard can still scroll them. */
  readonly textOnly?: boolean;
  /** The list goes back to its top when this changes, as a search's text does. */
  readonly resetKey?: string;
  readonly onEndReached?: () => void;
}

const useStyles = makeStyles((colors) => ({
  list: { flex: 1 },
  content: { paddingBottom: LIST_END },
  header: { gap: space.md, paddingBottom: space.md },
  footer: { gap: space.md, paddingTop: space.md },
  row: { backgroundColor: colors.card, paddingHorizontal: space.lg },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card, paddingTop: space.sm },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    paddingBottom: space.sm,
  },
}));

/** Rows of any number, drawn as one card. Only those near the screen are mounted, and each is reused for other items, so a row keeps no state. */
export function LongList<Item>({
  items,
  keyOf,
  renderItem,
  header,
  footer,
  bare,
  textOnly,
  resetKey,
  onEndReached,
}: Props<Item>): ReactNode {
  const styles = useStyles();
  // The rows are drawn again when any of these changes.
  const extraData = useMemo(() => [renderItem, styles, items.length], [renderItem, styles, items.length]);
  const list = useRef<LegendListRef>(null);
  useEffect(() => {
    if (resetKey !== undefined) void list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return (
    <LegendList
      ref={list}
      data={items}
      extraData={extraData}
      tabIndex={textOnly ? 0 : undefined}
      keyExtractor={keyOf}
      estimatedItemSize={52}
      // The rows of a search are drawn anew with each keystroke, and seldom scrolled far.
      drawDistance={resetKey ? 60 : 250}
      recycleItems
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListFooterComponent={footer && <View style={styles.footer}>{footer}</View>}
      renderItem={({ item, index }) => (
        <View
          style={
            !bare && [styles.row, index === 0 && styles.first, index === items.length - 1 && styles.last]
          }
        >
          {renderItem(item)}
        </View>
      )}
    />
  );
}
