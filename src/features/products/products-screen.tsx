import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Star from 'lucide-react-native/icons/star';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/navigation/tab-page';
import { useGo } from '@/components/navigation/use-go';
import { useRead } from '@/components/store/use-read';
import type { Product } from '@/domain/food/product';
import { matchingProducts } from '@/domain/products/catalogue';
import { inNameOrder } from '@/domain/text/name-order';
import { loadProducts } from '@/store/products/product-queries';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import { LongList } from '@/ui/long-list';
import { ProductRow } from './product-row';

const EMPTY_ICONS = { empty: ShoppingBasket, noRegulars: Star, noMatch: SearchX };

const keyOf = ({ id }: Product): string => id;
const renderProduct = (product: Product): ReactNode => <ProductRow product={product} />;

export function ProductsScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const products = useRead(loadProducts);
  const [search, setSearch] = useState('');
  const [regularOnly, setRegularOnly] = useState(false);
  const query = useDeferredValue(search);
  const sorted = useMemo(() => inNameOrder(products ?? [], ({ food }) => food.name), [products]);
  const shown = useMemo(() => matchingProducts(sorted, query, regularOnly), [sorted, query, regularOnly]);
  const why = sorted.length === 0 ? 'empty' : regularOnly ? 'noRegulars' : 'noMatch';
  const isEmpty = products !== undefined && shown.length === 0;
  const add = (): void =>
    go.to('NewProduct', isEmpty && why === 'noMatch' ? { name: search.trim() } : undefined);
  return (
    <TabPage scroll={false} footer={<Button icon={Plus} label={t('products.add')} onPress={add} />}>
      {sorted.length > 0 && (
        <Row>
          <Field
            grow
            hideLabel
            label={t('products.list.search')}
            placeholder={t('products.list.search')}
            keypad="search"
            value={search}
            onChangeText={setSearch}
          />
          <Chip
            role="checkbox"
            icon={Star}
            label={t('products.list.regularOnly')}
            selected={regularOnly}
            onPress={() => setRegularOnly(!regularOnly)}
          />
        </Row>
      )}
      <LongList
        items={shown}
        keyOf={keyOf}
        renderItem={renderProduct}
        footer={
          isEmpty ? (
            <EmptyState
              icon={EMPTY_ICONS[why]}
              title={t(`products.list.${why}Title`)}
              text={t(`products.list.${why}Text`)}
            />
          ) : undefined
        }
      />
    </TabPage>
  );
}
