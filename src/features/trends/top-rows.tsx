import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { FootLink } from './foot-link';
import { ListSheet, type ListProps } from './list-sheet';

/** The head of a ranking, with the rest in a sheet. */
export function TopRows<Item>({ shown, ...list }: ListProps<Item> & { shown: number }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const { items, keyOf, renderItem } = list;
  return (
    <Column gap="none">
      {items.slice(0, shown).map((item) => (
        <Fragment key={keyOf(item)}>{renderItem(item, close)}</Fragment>
      ))}
      {items.length > shown && (
        <Button
          kind="plain"
          label={t('trends.showAll', { count: items.length })}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && <ListSheet {...list} onClose={close} />}
    </Column>
  );
}

/** Says how many foods a card leaves out, and lists them. */
export function LeftOutLink<Item>(list: ListProps<Item>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  if (list.items.length === 0) return null;
  return (
    <>
      <FootLink text={list.title} onPress={() => setOpen(true)} />
      {isOpen && <ListSheet {...list} onClose={() => setOpen(false)} />}
    </>
  );
}
