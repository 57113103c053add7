import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { parseShopName } from '@/domain/shopping/shop-name';
import { loadShops } from '@/store/shopping/shops';
import { Chip } from '@/ui/chip';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import { useFormat } from '../format/use-format';
import { useRead } from '../store/use-read';

const MAX_CHIPS = 6;

interface Props {
  /** The shop's name, or blank for none. */
  readonly value: string;
  readonly onChange: (name: string) => void;
  readonly onSubmit?: () => void;
  /** A chip to put first in the line. */
  readonly children?: ReactNode;
}

/** An optional shop: one of those used lately, or a name. */
export function ShopChoice({ value, onChange, onSubmit, children }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const known = useRead(loadShops) ?? [];
  const [initial] = useState(value);
  const [typing, setTyping] = useState(false);
  const shops = [...new Set([...known.slice(0, MAX_CHIPS), initial])].filter(Boolean);
  const name = parseShopName(value);
  const choose = (shop: string, byTyping: boolean): void => {
    setTyping(byTyping);
    onChange(shop);
  };
  return (
    <>
      <Row wrap>
        {children}
        {shops.map((shop) => (
          <Chip
            key={shop}
            role="checkbox"
            icon={Store}
            label={shop}
            selected={shop === value}
            onPress={() => choose(shop === value ? '' : shop, false)}
          />
        ))}
        {!typing && (
          <Chip
            icon={Plus}
            label={t(shops.length > 0 ? 'shopping.shop.another' : 'shopping.shop.first')}
            onPress={() => choose('', true)}
          />
        )}
      </Row>
      {typing && (
        <Field
          autoFocus
          autoCapitalize="words"
          label={t('shopping.shop.label')}
          value={value}
          error={name.ok ? null : format.problem(name.problem)}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
}
