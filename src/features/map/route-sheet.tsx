import { type ReactNode, startTransition, useMemo, useState } from 'react';
import type { LayerMarkers } from '@/data/personal/use-filtered-markers';
import { useNeeds } from '@/data/personal/use-needs';
import { usePreference } from '@/data/personal/use-records';
import { fastTravelOf } from '@/rules/route-plan';
import type { Point } from '@/schema/map-index';
import type { MapPin } from '@/schema/personal/map';
import { routePreference } from '@/schema/personal/route';
import { Picker, PickerButton } from '@/ui/picker';
import { Segmented } from '@/ui/segmented';
import { Sheet } from '@/ui/sheet';
import { offerUndo } from '@/ui/toast';
import { formatPoint } from './marker-text';
import { FilterPreview, NeedsPreview } from './route-preview';

const GOALS = [
  { value: 'needs', label: 'My needs' },
  { value: 'filter', label: 'Current filter' },
] as const;

export type RouteGoal = (typeof GOALS)[number]['value'];

type Start = Point & { id: string; name: string };

const ON_THE_MAP = { id: 'map', name: 'Choose a spot on the map' };

interface RouteSheetProps {
  markers: LayerMarkers;
  pins: ReadonlyMap<string, MapPin>;
  /** By default the needs, if there are any. */
  goal: RouteGoal | undefined;
  /** The start that is offered first. */
  here: Point & { name: string };
  onChooseSpot: (goal: RouteGoal) => void;
  onStarted: (stops: number[]) => void;
  onClose: () => void;
}

export function RouteSheet({
  markers,
  pins,
  here,
  onChooseSpot,
  onStarted,
  onClose,
  ...props
}: RouteSheetProps): ReactNode {
  const { index } = markers;
  const needs = useNeeds()?.remaining;
  const [earlier, setRoute] = usePreference(routePreference);
  const [chosenGoal, setGoal] = useState(props.goal);
  // Frozen, since a map that is still gliding would restart the planning.
  const [offered] = useState({ id: 'here', ...here });
  const [start, setStart] = useState(offered);
  const [picking, setPicking] = useState(false);
  const travel = useMemo(() => fastTravelOf(index), [index]);
  const starts = useMemo(
    (): (Start | typeof ON_THE_MAP)[] => [
      offered,
      ON_THE_MAP,
      ...Array.from(pins, ([id, { x, y, note }]) => ({ id: `pin/${id}`, name: note || 'Your pin', x, y })),
      ...travel.positions.map((at) => ({ id: `travel/${at}`, name: index.factAt('name', at), ...index.pointAt(at) })),
    ],
    [offered, pins, travel, index],
  );
  if (!needs) return null;
  const goal = chosenGoal ?? (needs.size > 0 ? 'needs' : 'filter');
  if (picking) {
    return (
      <Picker
        title="Start from"
        items={starts}
        selectedId={start.id}
        describe={(place) => ({ subtitle: 'x' in place ? formatPoint(place) : 'Tap anywhere' })}
        onPick={(place) => ('x' in place ? setStart(place) : onChooseSpot(goal))}
        onClose={() => setPicking(false)}
      />
    );
  }

  const onStart = (stops: number[]): void => {
    const markerIds = stops.map((at) => index.idAt(at));
    startTransition(() =>
      setRoute({ layerId: index.layer.id, start: { x: start.x, y: start.y }, markerIds, passed: 0 }),
    );
    if (earlier) offerUndo('Your earlier route was replaced', () => setRoute(earlier));
    onClose();
    onStarted(stops);
  };
  const preview = { markers, start, travel, onStart };
  return (
    <Sheet title={`Route in ${index.layer.name}`} onClose={onClose}>
      <Segmented label="What to visit" options={GOALS} value={goal} onChange={setGoal} />
      <PickerButton
        label="Start from"
        value={`${start.name} (${formatPoint(start)})`}
        onPress={() => setPicking(true)}
      />
      {goal === 'needs' ? <NeedsPreview {...preview} needs={needs} /> : <FilterPreview {...preview} />}
    </Sheet>
  );
}
