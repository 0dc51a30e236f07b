import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { type DropGroup, dropTableQuery } from '@/data/content/map';
import { useContent } from '@/data/content/use-content';
import { EntryRow } from '@/ui/entry-link';
import { formatChance, formatNumber } from '@/ui/format';
import { Heading, Text } from '@/ui/text';
import { space } from '@/ui/theme';

function formatQuantity({ minQuantity, maxQuantity }: DropGroup['drops'][number]): string {
  return `×${formatNumber(minQuantity)}${maxQuantity > minQuantity ? `–${formatNumber(maxQuantity)}` : ''}`;
}

export function DropTable({ tableId }: { tableId: string }): ReactNode {
  return useContent(dropTableQuery, [tableId])?.map(({ kind, drops }, order) => {
    const label = kind === 'guaranteed' ? 'Guaranteed' : `One of ${drops.length}`;
    return (
      <View key={order} role="group" aria-label={label}>
        <Heading level={3} variant="label" tone={kind === 'guaranteed' ? 'good' : 'accentText'}>
          {label}
        </Heading>
        <View style={styles.rows}>
          {drops.map((drop, place) => (
            <EntryRow
              key={place}
              entry={drop.item}
              subtitle={formatQuantity(drop)}
              trailing={<Text variant="name">{formatChance(drop.chance)}</Text>}
            />
          ))}
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
