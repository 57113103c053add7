import type { ReactNode } from 'react';
import { LongList } from '@/ui/long-list';
import { Sheet } from '@/ui/sheet';

export interface ListProps<Item> {
  readonly title: string;
  readonly subtitle?: string;
  readonly items: readonly Item[];
  readonly keyOf: (item: Item) => string;
  /** A row that leads to another screen calls `close` first. */
  readonly renderItem: (item: Item, close: () => void) => ReactNode;
}

export function ListSheet<Item>({
  title,
  subtitle,
  items,
  keyOf,
  renderItem,
  onClose,
}: ListProps<Item> & { onClose: () => void }): ReactNode {
  return (
    <Sheet tall title={title} subtitle={subtitle} onClose={onClose}>
      <LongList bare textOnly items={items} keyOf={keyOf} renderItem={(item) => renderItem(item, onClose)} />
    </Sheet>
  );
}
