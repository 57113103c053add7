import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { unitPriceText } from '@/components/format/food-text';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { useGo } from '@/components/navigation/use-go';
import { Thumbnail } from '@/components/photos/thumbnail';
import { useAct } from '@/components/store/use-write';
import type { Product } from '@/domain/food/product';
import { setRegular } from '@/store/products/product-commands';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Tag } from '@/ui/tag';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { space } from '@/ui/tokens';

const styles = StyleSheet.create({
  product: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  // Where the name would be squeezed, the price moves under it.
  name: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  star: { alignItems: 'center', marginRight: -space.md },
});

export function ProductRow({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const act = useAct();
  const { fontScale } = useTheme();
  const { id, food, brand, photoFile, isRegular } = product;
  const note = dotted(brand, food.pack && format.quantity(food.pack), unitPriceText(food, format, t));
  return (
    <Row gap="none">
      <Tap testID="product-row" style={styles.product} onPress={() => go.to('EditProduct', { id })}>
        <Thumbnail photoFile={photoFile} name={food.name} />
        <Column grow gap="none">
          <Row wrap>
            <Text style={[styles.name, { flexBasis: 100 * fontScale }]}>{food.name}</Text>
            {food.priceMinor === null ? (
              <Tag label={t('common.noPrice')} />
            ) : (
              <Text variant="strong">{format.money(food.priceMinor)}</Text>
            )}
          </Row>
          {note !== '' && <Text variant="note">{note}</Text>}
        </Column>
      </Tap>
      <Tap
        role="checkbox"
        aria-label={t('products.list.regular', { name: food.name })}
        aria-checked={isRegular}
        style={styles.star}
        onPress={() => act((tx) => setRegular(tx, id, !isRegular), { key: id })}
      >
        <Icon shape={Star} tone={isRegular ? 'accent' : 'quiet'} filled={isRegular} />
      </Tap>
    </Row>
  );
}
