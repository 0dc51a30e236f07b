import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { EntryPage } from '@/data/content/entry-page';
import { useCatalog } from '@/data/content/use-catalog';
import { ChipGroup } from './chip';
import { EntryChip, EntryRow } from './entry-link';
import { Card, Section } from './layout';
import { ShortList } from './short-list';
import { Text } from './text';
import { space } from './theme';

export function EntryFields({ fields }: Pick<EntryPage, 'fields'>): ReactNode {
  if (fields.length === 0) return null;
  return (
    <Section title="Details">
      <Card flush>
        {fields.map((field, index) => (
          <View key={index} testID="field" style={[styles.field, index > 0 && styles.divided]}>
            <Text tone="muted" style={styles.label}>
              {field.label}
            </Text>
            {'text' in field ? (
              <Text selectable style={styles.value}>
                {field.text}
              </Text>
            ) : (
              <View style={styles.value}>
                <ChipGroup label={field.label}>
                  {field.links.map((link) => (
                    <EntryChip key={link.key} entry={link} />
                  ))}
                </ChipGroup>
              </View>
            )}
          </View>
        ))}
      </Card>
    </Section>
  );
}

export function RelatedEntries({ related }: Pick<EntryPage, 'related'>): ReactNode {
  const { categoryById } = useCatalog();
  if (related.length === 0) return null;
  return (
    <Section title="Related">
      <Card flush>
        <ShortList items={related}>
          {(entry) => <EntryRow key={entry.key} entry={entry} subtitle={categoryById.get(entry.category)?.name} />}
        </ShortList>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
    minHeight: 46,
    marginHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  label: { maxWidth: '100%' },
  value: { flexShrink: 1, maxWidth: '100%' },
}));
