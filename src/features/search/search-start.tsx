import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useCatalog } from '@/data/content/use-catalog';
import { Button } from '@/ui/button';
import { Chip, ChipGroup } from '@/ui/chip';
import { formatNumber } from '@/ui/format';
import { Column, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useRecentSearches } from './use-recent-searches';

/** What Search shows before anything is typed. */
export function SearchStart({ onSearch }: { onSearch: (typed: string) => void }): ReactNode {
  const { categories } = useCatalog();
  const { recent, clear } = useRecentSearches();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Column gap="xl" style={{ padding: space.lg }}>
        <Section
          title="Recent searches"
          action={recent.length > 0 && <Button label="Clear" kind="quiet" onPress={clear} />}
        >
          {recent.length === 0 ? (
            <Text tone="muted">None yet. Type the start of any name.</Text>
          ) : (
            <ChipGroup label="Recent searches">
              {recent.map((typed) => (
                <Chip key={typed} label={typed} icon={History} onPress={() => onSearch(typed)} />
              ))}
            </ChipGroup>
          )}
        </Section>
        <Section title="Browse">
          <ChipGroup label="Categories">
            {categories.map(({ id, name, count }) => (
              <Chip key={id} label={`${name} · ${formatNumber(count)}`} href={`/entry/${encodeURIComponent(id)}`} />
            ))}
          </ChipGroup>
        </Section>
      </Column>
    </ScrollView>
  );
}
