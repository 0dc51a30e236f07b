import EggOff from 'lucide-react-native/icons/egg-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { useDocument } from '@/data/content/use-content';
import { LongList } from '@/platform/long-list';
import type { Egg } from '@/schema/planners';
import { EmptyState } from '@/ui/empty-state';
import { formatCount } from '@/ui/format';
import { useMirrorToRoute, useRouteParams } from '@/ui/route-params';
import { Screen } from '@/ui/screen';
import { Heading } from '@/ui/text';
import { SearchField } from '@/ui/text-field';
import { space } from '@/ui/theme';
import { useNameFilter } from '@/ui/use-name-filter';
import { DueToday } from './due-today';
import { EggRow } from './egg-row';
import { TrackerCard } from './tracker-card';
import { type TrackedEgg, useTrackerActions, useTrackers } from './use-trackers';

type Line =
  | { kind: 'due' | 'heading'; id: string }
  | { kind: 'tracker'; id: string; tracker: TrackedEgg }
  | { kind: 'egg'; id: string; egg: Egg };

interface EggLinesProps {
  eggs: Egg[];
  trackers: TrackedEgg[];
  typed: string;
}

/** The trackers and all eggs, or while something is typed, the eggs that match. */
function EggLines({ eggs, trackers, typed }: EggLinesProps): ReactNode {
  const { creatureById } = useCatalog();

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

  const shown = searching ? [] : trackers;
  const groups: Line[][] = [
    shown.some(({ limit }) => limit !== null) ? [{ kind: 'due', id: '' }] : [],
    shown.map((tracker) => ({ kind: 'tracker', id: tracker.id, tracker })),
    matches.length > 0 ? [{ kind: 'heading', id: '' }] : [],
    matches.map((egg) => ({ kind: 'egg', id: egg.id, egg })),
  ];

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

  return (
    <LongList
      items={groups.flat()}
      keyOf={({ kind, id }) => `${kind}:${id}`}
      typeOf={({ kind }) => kind}
      renderItem={(line) => <View style={styles.line}>{contentOf(line)}</View>}
      rowHeight={88}
      empty={<EmptyState icon={SearchX} title="No results" message="Try the name of an egg or of a creature." />}
    />
  );
}

function EggList({ eggs }: { eggs: Egg[] }): ReactNode {
  const { q = '' } = useRouteParams<'q'>();
  const [typed, setTyped] = useState(q);
  useMirrorToRoute({ q: typed });
  const sought = useDeferredValue(typed);
  const trackers = useTrackers(eggs);
  if (eggs.length === 0 && trackers.length === 0) {
    return (
      <EmptyState
        icon={EggOff}
        title="No eggs in this game data"
        message="Hatch odds and trackers appear here once the game data has eggs."
      />
    );
  }
  return (
    <>
      <View style={styles.line}>
        <SearchField label="Find an egg or creature" value={typed} onChangeText={setTyped} />
      </View>
      <EggLines eggs={eggs} trackers={trackers} typed={sought} />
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
