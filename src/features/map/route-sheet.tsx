import { type ReactNode, startTransition, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useNeeds } from '@/data/personal/use-needs';
import { usePreference } from '@/data/personal/use-records';
import { fastTravelOf } from '@/rules/route-plan';
import type { Point } from '@/schema/map-index';
import type { MapPin } from '@/schema/personal/map';
import { routePreference } from '@/schema/personal/route';
import { Row } from '@/ui/layout';
import { Picker, PickerButton } from '@/ui/picker';
import { Segmented } from '@/ui/segmented';
import { Sheet } from '@/ui/sheet';
import { offerUndo } from '@/ui/toast';
import type { FilterProps } from './filter-bar';
import { formatPoint } from './marker-text';
import { FilterPreview, NeedsPreview } from './route-preview';
import { useRouteFilters } from './use-route-filters';

const GOALS = [
  { value: 'needs', label: 'My needs' },
  { value: 'filter', label: 'Current filter' },
] as const;

export type RouteGoal = (typeof GOALS)[number]['value'];

type Start = Point & { id: string; name: string };

const START_LABEL = 'Start from';
const ON_THE_MAP = { id: 'map', name: 'Choose a spot on the map' };

interface RouteSheetProps {
  filter: FilterProps;
  pins: ReadonlyMap<string, MapPin>;
  /** By default the needs, if there are any. */
  goal: RouteGoal | undefined;
  /** The start that is offered first. */
  here: Point & { name: string };
  onChooseSpot: (goal: RouteGoal) => void;
  onChooseLayer: (layerId: string) => void;
  onStarted: (stops: number[]) => void;
  onClose: () => void;
}

export function RouteSheet({
  filter,
  pins,
  here,
  onChooseSpot,
  onChooseLayer,
  onStarted,
  onClose,
  ...props
}: RouteSheetProps): ReactNode {
  const { markers } = filter;
  const { index } = markers;
  const needs = useNeeds()?.remaining;
  const [earlier, setRoute] = usePreference(routePreference);
  const [chosenGoal, setGoal] = useState(props.goal);
  // Frozen, since a map that is still gliding would restart the planning.
  const [offered] = useState({ id: 'here', ...here });
  const [start, setStart] = useState(offered);
  const filters = useRouteFilters(filter);
  const [pickerTitle, setPickerTitle] = useState<string | null>(null);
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
  const closePicker = (): void => setPickerTitle(null);
  const openFilter = filters.find(({ label }) => label === pickerTitle);
  if (openFilter) {
    return (
      <Picker
        title={openFilter.label}
        items={openFilter.options}
        selectedId={openFilter.selectedId}
        describe={({ subtitle, leading }) => ({ subtitle, leading })}
        onPick={({ choose }) => choose()}
        onClose={closePicker}
      />
    );
  }
  if (pickerTitle === START_LABEL) {
    return (
      <Picker
        title={START_LABEL}
        items={starts}
        selectedId={start.id}
        describe={(place) => ({ subtitle: 'x' in place ? formatPoint(place) : 'Tap anywhere' })}
        onPick={(place) => ('x' in place ? setStart(place) : onChooseSpot(goal))}
        onClose={closePicker}
      />
    );
  }

  const onStart = (stops: number[]): void => {
    const markerIds = stops.map((at) => index.idAt(at));
    startTransition(() =>
      setRoute({ layerId: index.layer.id, start: { x: start.x, y: start.y }, markerIds, passed: 0 }),
    );
    if (earlier) offerUndo('Your earlier route was replaced', () => setRoute(earlier));
    // An earlier search would leave the map around the stops empty.
    if (goal === 'needs' && filter.settings.search) filter.change({ search: null });
    onClose();
    onStarted(stops);
  };
  const preview = { markers, start, travel, onStart };
  return (
    <Sheet title={`Route in ${index.layer.name}`} onClose={onClose}>
      <Segmented label="What to visit" options={GOALS} value={goal} onChange={setGoal} />
      {goal === 'filter' && (
        <Row wrap>
          {filters.map(({ label, value }) => (
            <View key={label} style={{ flexGrow: 1, maxWidth: '100%' }}>
              <PickerButton label={label} value={value} onPress={() => setPickerTitle(label)} />
            </View>
          ))}
        </Row>
      )}
      <PickerButton
        label={START_LABEL}
        value={`${start.name} (${formatPoint(start)})`}
        onPress={() => setPickerTitle(START_LABEL)}
      />
      {goal === 'needs' ? (
        <NeedsPreview {...preview} needs={needs} onChooseLayer={onChooseLayer} />
      ) : (
        <FilterPreview {...preview} />
      )}
    </Sheet>
  );
}
