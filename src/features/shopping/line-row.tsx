import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { paidFor } from '@/domain/shopping/purchase';
import type { ListLine } from '@/domain/shopping/shopping-list';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { boughtText, namesText, paidText, piecesText } from './purchase-text';
import { useTick } from './use-tick';

const useStyles = makeStyles((colors) => ({
  box: {
    width: 26,
    height: 26,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.edge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
  price: {
    minWidth: 64,
    paddingHorizontal: space.sm + 2,
    paddingVertical: 6,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));

interface Props {
  readonly line: ListLine;
  readonly onEdit: (line: ListLine) => void;
}

/** The row ticks, and its price is a button of its own. A ticked row stays where it is, under the thumb. */
export function LineRow({ line, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const [ticked, toggle] = useTick(line);
  const { name, dishes, wasMinor } = line;
  const price = paidText(line, format, t);
  const isPriced = paidFor(line) !== null;
  return (
    <ListRow
      testID="list-line"
      role="checkbox"
      aria-checked={ticked}
      title={name}
      tone={ticked ? 'quiet' : 'text'}
      note={dotted(
        boughtText(line, line.product?.food, format, t),
        piecesText(line, line.product?.food, format, t),
        line.isOffer && t('shopping.price.offerTag'),
        wasMinor !== null && t('shopping.list.was', { price: format.money(wasMinor) }),
        dishes.length > 0 && t('shopping.list.forDishes', { names: namesText(dishes, t) }),
        line.priceIsGuess && t('shopping.list.guess'),
      )}
      leading={
        <View style={[styles.box, ticked && styles.ticked]}>
          {ticked && <Icon shape={Check} tone="onAccent" size={18} />}
        </View>
      }
      onPress={toggle}
      action={
        <Tap aria-label={t('shopping.list.editLine', { name, price })} onPress={() => onEdit(line)}>
          <View style={styles.price}>
            <Text center variant={isPriced ? 'strong' : 'note'}>
              {price}
            </Text>
          </View>
        </Tap>
      }
    />
  );
}
