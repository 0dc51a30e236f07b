import type { ReactNode } from 'react';
import { Card, Section } from './layout';
import { ShortList } from './short-list';
import { Text } from './text';

interface ListSectionProps<Item> {
  title: string;
  hint?: string;
  action?: ReactNode;
  /** Undefined while they load. */
  items: readonly Item[] | undefined;
  limit?: number;
  /** Said when there are no items. Without it, the whole section is left out. */
  empty?: string;
  children: (item: Item, index: number) => ReactNode;
}

/** A titled card of list rows. */
export function ListSection<Item>({ items, limit, empty, children, ...section }: ListSectionProps<Item>): ReactNode {
  if (items === undefined || (items.length === 0 && empty === undefined)) return null;
  return (
    <Section {...section} testID={section.title}>
      {items.length === 0 ? (
        <Text tone="muted">{empty}</Text>
      ) : (
        <Card flush>
          <ShortList items={items} limit={limit}>
            {children}
          </ShortList>
        </Card>
      )}
    </Section>
  );
}
