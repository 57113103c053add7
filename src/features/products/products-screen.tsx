import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Star from 'lucide-react-native/icons/star';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/navigation/tab-page';
import { useGo } from '@/components/navigation/use-go';
import { useRead } from '@/components/store/use-read';
import type { Product } from '@/domain/food/product';
import { matchingProducts } from '@/domain/products/catalogue';
import { inNameOrder } from '@/domain/text/name-order';
import { loadProductNames } from '@/store/products/product-names';
import { loadListedProducts } from '@/store/products/product-queries';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import { LongList } from '@/ui/long-list';
import { ProductRow } from './product-row';

const EMPTY_ICONS = { empty: ShoppingBasket, noRegulars: Star, noMatch: SearchX };

const FIRST_PAGE = 40;

const keyOf = ({ id }: { id: string }): string => id;
const renderProduct = (product: Product): ReactNode => <ProductRow product={product} />;

export function ProductsScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const names = useRead(loadProductNames);
  const [search, setSearch] = useState('');
  const [regularOnly, setRegularOnly] = useState(false);
  const [limit, setLimit] = useState(FIRST_PAGE);
  const sorted = useMemo(() => inNameOrder(names ?? [], ({ food }) => food.name), [names]);
  const matches = useMemo(() => matchingProducts(sorted, search, regularOnly), [sorted, search, regularOnly]);
  const products = useRead(names ? loadListedProducts : null, matches.slice(0, limit).map(keyOf));
  const why = sorted.length === 0 ? 'empty' : regularOnly ? 'noRegulars' : 'noMatch';
  const isEmpty = names !== undefined && matches.length === 0;
  function searchFor(text: string): void {
    setSearch(text);
    setLimit(FIRST_PAGE);
  }
  const add = (): void =>
    go.to('NewProduct', isEmpty && why === 'noMatch' ? { name: search.trim() } : undefined);
  return (
    <TabPage scroll={false} footer={<Button icon={Plus} label={t('products.add')} onPress={add} />}>
      {products && sorted.length > 0 && (
        <Row>
          <Field
            grow
            hideLabel
            label={t('products.list.search')}
            placeholder={t('products.list.search')}
            keypad="search"
            value={search}
            onChangeText={searchFor}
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
      {products && (
        <LongList
          items={isEmpty ? [] : products}
          resetKey={search}
          onEndReached={() => products.length === limit && setLimit(limit * 3)}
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
      )}
    </TabPage>
  );
}
