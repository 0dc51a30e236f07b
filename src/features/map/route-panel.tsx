import { union, without } from 'es-toolkit/array';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, startTransition, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { dropTableQuery } from '@/data/content/map';
import { useContent } from '@/data/content/use-content';
import { useSetMarkersDone } from '@/data/personal/use-done-markers';
import { useNeeds } from '@/data/personal/use-needs';
import { usePreference } from '@/data/personal/use-records';
import type { MarkerIndex } from '@/rules/marker-index';
import type { Leg } from '@/rules/route-plan';
import type { Point } from '@/schema/map-index';
import { routePreference } from '@/schema/personal/route';
import { Button, IconButton } from '@/ui/button';
import { EntryRow, REMOVED_IN_UPDATE } from '@/ui/entry-link';
import { formatCount, formatNumber } from '@/ui/format';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { offerUndo } from '@/ui/toast';
import { formatPoint } from './marker-text';
import { Panel } from './panel';
import type { ActiveRoute } from './use-route';

/** Drops vary, so the player counts what they really got. */
function NeededDrops({ tableId }: { tableId: string }): ReactNode {
  const needs = useNeeds();
  const drops = useContent(dropTableQuery, [tableId])?.flatMap((group) => group.drops);
  const items = new Map(drops?.map(({ item }) => [item.key, item]));
  return (
    <View style={{ marginHorizontal: -space.lg }}>
      {needs?.all.map(({ key, left }) => {
        const item = items.get(key);
        return (
          item && (
            <EntryRow
              key={key}
              entry={item}
              subtitle={`${formatNumber(left)} left to gather`}
              actions={
                <IconButton
                  label={`Got one ${item.name}`}
                  icon={Plus}
                  kind="secondary"
                  onPress={() => needs.addOwned(key, 1)}
                />
              }
            />
          )
        );
      })}
    </View>
  );
}

function describeLeg(index: MarkerIndex, { via, to, walked }: Leg): string {
  const walk = `a distance of ${formatNumber(Math.round(walked))}\nto ${formatPoint(to)}`;
  return via === null ? `Walk ${walk}` : `Fast travel to ${index.factAt('name', via)}, then walk ${walk}`;
}

interface RoutePanelProps {
  index: MarkerIndex;
  route: ActiveRoute;
  /** Hears where the next stop is, whenever that changes. */
  onStep: (point: Point) => void;
}

export function RoutePanel({ index, route: { saved, stops, current, previous }, onStep }: RoutePanelProps): ReactNode {
  const [, setRoute] = usePreference(routePreference);
  const setDone = useSetMarkersDone();
  const stop = stops[current];
  const marker = stop && index.markerAt(stop.position);

  const shownStop = useRef(current);
  const showStop = useEffectEvent(() => stop && onStep(stop.leg.to));
  useEffect(() => {
    if (shownStop.current !== current) showStop();
    shownStop.current = current;
  }, [current]);

  // A stop that was ticked from its own sheet is behind the player too, also once it has respawned.
  useEffect(() => {
    if (current > saved.passed) setRoute((latest) => latest && { ...latest, passed: current });
  }, [current, saved.passed, setRoute]);

  const skip = (): void => setRoute((latest) => latest && { ...latest, passed: current + 1 });
  // In one transition with the tick, so that no render sees the one without the other.
  const tick = (id: string): void =>
    startTransition(() => {
      setDone([id], true);
      setRoute(
        (latest) => latest && { ...latest, passed: current + 1, tickedIds: union(latest.tickedIds ?? [], [id]) },
      );
    });
  const stepBack = (): void =>
    startTransition(() => {
      if (previous === null) return;
      const id = saved.markerIds[previous]!;
      if (saved.tickedIds?.includes(id)) setDone([id], false);
      setRoute((latest) => latest && { ...latest, passed: previous, tickedIds: without(latest.tickedIds ?? [], id) });
    });
  const end = (): void => {
    setRoute(null);
    offerUndo('Route ended', () => setRoute(saved));
  };

  const finished = current === stops.length;
  return (
    <Panel
      title={finished ? 'Route finished' : (marker?.name ?? REMOVED_IN_UPDATE)}
      subtitle={finished ? formatCount(stops.length, 'stop') : `Stop ${current + 1} of ${stops.length}`}
      look={marker?.type ?? 'pin'}
      closeLabel="End route"
      lasting
      onClose={end}
    >
      {stop && <Text>{describeLeg(index, stop.leg)}</Text>}
      <Row wrap>
        <IconButton
          label="Undo last stop"
          icon={Undo2}
          kind="secondary"
          disabled={previous === null}
          onPress={stepBack}
        />
        {!finished && <Button label="Skip" icon={SkipForward} onPress={skip} />}
        {marker && (
          <Button
            label="Done, next"
            kind="primary"
            icon={Check}
            onPress={() => tick(marker.id)}
            style={{ flexGrow: 1 }}
          />
        )}
        {finished && <Button label="Show needs" href="/needs" />}
      </Row>
      {marker?.dropTableId && <NeededDrops tableId={marker.dropTableId} />}
    </Panel>
  );
}
