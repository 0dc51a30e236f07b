import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { LongList, type LongListHandle } from '@/platform/long-list';
import { Button } from '@/ui/button';
import { Chip, ChipStrip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Heading, Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { HitRow } from './hit-row';
import { hitCount, type SearchLine, type SearchResults } from './search-lines';

interface ResultListProps {
  results: SearchResults;
  category: number | null;
  onChooseCategory: (index: number | null) => void;
  onOpen: () => void;
}

/** Each key brings other hits, which take over the rows that are there. */
const keyByPlace = (_: SearchLine, index: number): string => String(index);

/** In the pack's order, so that chips do not change places while the player types. */
function CategoryChips({ results, category, onChooseCategory }: ResultListProps): ReactNode {
  const { categories } = useCatalog();
  return (
    <View style={styles.chips}>
      <ChipStrip label="Categories">
        <Chip role="radio" label="All" selected={category === null} onPress={() => onChooseCategory(null)} />
        {categories.map(({ id, name }, index) => {
          const group = results.groups.find(({ categoryIndex }) => categoryIndex === index);
          return (
            (group || index === category) && (
              <CategoryChip
                key={id}
                name={name}
                index={index}
                selected={index === category}
                onChoose={onChooseCategory}
              />
            )
          );
        })}
      </ChipStrip>
    </View>
  );
}

interface CategoryChipProps {
  name: string;
  index: number;
  selected: boolean;
  onChoose: (index: number) => void;
}

const CategoryChip = memo(function CategoryChip({ name, index, selected, onChoose }: CategoryChipProps): ReactNode {
  return <Chip role="radio" label={name} selected={selected} onPress={() => onChoose(index)} />;
});

export const ResultList = memo(function ResultList(props: ResultListProps): ReactNode {
  const { results, category, onChooseCategory, onOpen } = props;
  const { categories } = useCatalog();
  const list = useRef<LongListHandle>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [results]);

  const renderLine = (line: SearchLine): ReactNode => {
    if (line.type === 'hit') return <HitRow hit={line.hit} onOpen={onOpen} />;
    const { group } = line;
    const name = categories[group.categoryIndex]?.name;
    if (line.type === 'heading') {
      return (
        <Heading variant="name" tone="accentText" style={styles.heading}>
          {`${name} · ${hitCount(group)}`}
        </Heading>
      );
    }
    return line.type === 'more' ? (
      <Button
        label={`Show all ${hitCount(group)} in ${name}`}
        kind="quiet"
        onPress={() => onChooseCategory(group.categoryIndex)}
      />
    ) : (
      <Text variant="caption" tone="muted" center style={styles.heading}>
        These are the best {group.ids.length}. Type more to narrow them down.
      </Text>
    );
  };

  const elsewhere = results.groups.length > 0;
  return (
    <>
      {(elsewhere || category !== null) && <CategoryChips {...props} />}
      <LongList
        ref={list}
        testID="search-results"
        items={results.lines}
        keyOf={keyByPlace}
        typeOf={(line) => line.type}
        renderItem={renderLine}
        empty={
          <EmptyState
            icon={SearchX}
            title="No results"
            message={
              elsewhere ? 'Other categories have matches.' : 'Check the spelling, or type only the start of a word.'
            }
          >
            {elsewhere && <Button label="Search everything" kind="primary" onPress={() => onChooseCategory(null)} />}
          </EmptyState>
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  chips: { paddingHorizontal: space.lg },
  heading: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
