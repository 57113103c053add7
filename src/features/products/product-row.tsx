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
import { ListRow } from '@/ui/list-row';
import { Tag } from '@/ui/tag';
import { Tap } from '@/ui/tap';
import { space } from '@/ui/tokens';

const styles = StyleSheet.create({
  star: { alignItems: 'center', marginLeft: -space.sm, marginRight: -space.md },
});

export function ProductRow({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const act = useAct();
  const { id, food, brand, photoFile, isRegular } = product;
  const packLine = dotted(food.pack && format.quantity(food.pack), unitPriceText(food, format, t));
  return (
    <ListRow
      testID="product-row"
      leading={<Thumbnail photoFile={photoFile} name={food.name} />}
      title={food.name}
      note={[brand, packLine].filter(Boolean).join('\n')}
      value={food.priceMinor === null ? <Tag label={t('common.noPrice')} /> : format.money(food.priceMinor)}
      onPress={() => go.to('EditProduct', { id })}
      action={
        <Tap
          role="checkbox"
          aria-label={t('products.list.regular', { name: food.name })}
          aria-checked={isRegular}
          style={styles.star}
          onPress={() => act((tx) => setRegular(tx, id, !isRegular), { key: id })}
        >
          <Icon shape={Star} tone={isRegular ? 'accent' : 'quiet'} filled={isRegular} />
        </Tap>
      }
    />
  );
}
