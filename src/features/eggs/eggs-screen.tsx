import { FlashList } from '@shopify/flash-list';
import EggOff from 'lucide-react-native/icons/egg-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactNode, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { useDocument } from '@/data/content/use-content';
import { foldWords } from '@/schema/fold';
import type { Egg } from '@/schema/planners';
import { EmptyState } from '@/ui/empty-state';
import { EntryIcon, EntryRow } from '@/ui/entry-link';
import { formatChance, formatCount } from '@/ui/format';
import { Card } from '@/ui/layout';
import { useMirrorToRoute, useRouteParams } from '@/ui/route-params';
import { Screen } from '@/ui/screen';
import { Heading } from '@/ui/text';
import { SearchField } from '@/ui/text-field';
import { space } from '@/ui/theme';
import { useNameFilter } from '@/ui/use-name-filter';
import { DueToday } from './due-today';
import { describePats, eggRef, hatchesOf } from './egg-facts';
import { TrackerCard } from './tracker-card';
import { type TrackedEgg, useTrackerActions, useTrackers } from './use-trackers';

type Line =
  | { kind: 'due' | 'heading'; id: string }
  | { kind: 'tracker'; id: string; tracker: TrackedEgg }
  | { kind: 'egg'; id: string; egg: Egg };

const EggRow = memo(function EggRow({ egg, typed }: { egg: Egg; typed: string }): ReactNode {
  const hatches = hatchesOf(egg, useCatalog());
  const typedWords = foldWords(typed);
  // The creature that was searched for comes first, so that its odds are never cut off.
  const sought = hatches.filter(({ creature }) =>
    typedWords.some((start) => foldWords(creature.name).some((word) => word.startsWith(start))),
  );
  const odds = [...new Set([...sought, ...hatches])]
    .map(({ creature, chance }) => `${creature.name} ${formatChance(chance)}`)
    .join(', ');
  return (
    <Card flush>
      <EntryRow
        entry={eggRef(egg)}
        leading={<EntryIcon entry={egg} size={48} />}
        subtitle={`${describePats(egg)}${odds && ` · ${odds}`}`}
        subtitleLines={2}
      />
    </Card>
  );
});

function EggList({ eggs }: { eggs: Egg[] }): ReactNode {
  const { creatureById } = useCatalog();
  const { q = '' } = useRouteParams<'q'>();
  const [typed, setTyped] = useState(q);
  useMirrorToRoute({ q: typed });
  const trackers = useTrackers(eggs);
  const actions = useTrackerActions();
  const textOf = useCallback(
    (egg: Egg) =>
      [
        egg.name,
        ...egg.hatches.map(({ creatureId, weight }) => (weight > 0 ? creatureById.get(creatureId)?.name : '')),
      ].join(' '),
    [creatureById],
  );
  const matches = useNameFilter(eggs, typed, textOf);
  const searching = matches !== eggs;

  const lines = useMemo(() => {
    const shown = searching ? [] : trackers;
    const all: Line[][] = [
      shown.some(({ limit }) => limit !== null) ? [{ kind: 'due', id: '' }] : [],
      shown.map((tracker) => ({ kind: 'tracker', id: tracker.id, tracker })),
      matches.length > 0 ? [{ kind: 'heading', id: '' }] : [],
      matches.map((egg) => ({ kind: 'egg', id: egg.id, egg })),
    ];
    return all.flat();
  }, [searching, trackers, matches]);

  const contentOf = (line: Line): ReactNode => {
    switch (line.kind) {
      case 'due':
        return <DueToday trackers={trackers} actions={actions} />;
      case 'tracker':
        return <TrackerCard tracker={line.tracker} actions={actions} />;
      case 'heading':
        return <Heading style={styles.heading}>{formatCount(matches.length, 'egg')}</Heading>;
      case 'egg':
        return <EggRow egg={line.egg} typed={typed} />;
    }
  };

  if (eggs.length === 0 && trackers.length === 0) {
    return <EmptyState icon={EggOff} title="No eggs" message="The installed game data has no eggs." />;
  }
  return (
    <>
      <View style={styles.line}>
        <SearchField label="Find an egg, or what it hatches" value={typed} onChangeText={setTyped} />
      </View>
      <FlashList
        data={lines}
        keyExtractor={({ kind, id }) => `${kind}:${id}`}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <View style={styles.line}>{contentOf(item)}</View>}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title="No results" message="Try the name of an egg or of a creature." />
        }
      />
    </>
  );
}

export function EggsScreen(): ReactNode {
  const eggs = useDocument('eggs');
  return (
    <Screen title="Eggs" parent="/tools">
      {eggs && <EggList eggs={eggs} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  heading: { paddingTop: space.sm },
});
