import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactNode, useCallback } from 'react';
import { itemYieldsQuery } from '@/data/content/item-yields';
import { useContent, useDocument } from '@/data/content/use-content';
import type { LayerMarkers } from '@/data/personal/use-filtered-markers';
import {
  type LayerTravel,
  legsOf,
  MAX_NEEDS_STOPS,
  MAX_ROUTE_STOPS,
  type RoutePlan,
  routeForNeeds,
  routeThrough,
} from '@/rules/route-plan';
import type { Work } from '@/rules/work';
import type { EntryKey } from '@/schema/entry-key';
import type { MapLayer } from '@/schema/map';
import type { Point } from '@/schema/map-index';
import { Notice } from '@/ui/badge';
import { Button } from '@/ui/button';
import { REMOVED_IN_UPDATE } from '@/ui/entry-link';
import { formatCount, formatNumber } from '@/ui/format';
import { Column } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { useWork } from '@/ui/use-work';

export interface PreviewProps {
  markers: LayerMarkers;
  start: Point;
  travel: LayerTravel;
  onStart: (stops: number[]) => void;
}

type Yields = Awaited<ReturnType<typeof itemYieldsQuery.run>>;
type Needs = ReadonlyMap<EntryKey, number>;

function Planned({
  plan,
  children,
  ...props
}: PreviewProps & { plan: () => Work<RoutePlan>; children?: (plan: RoutePlan) => ReactNode }): ReactNode {
  const outcome = useWork(plan);
  if (outcome.status !== 'done') {
    return (
      <Notice
        label={outcome.status === 'working' ? 'Planning…' : 'This route takes too long to plan. Try fewer stops.'}
      />
    );
  }
  const { stops } = outcome.result;
  const legs = legsOf(
    props.start,
    stops.map((at) => props.markers.index.pointAt(at)),
    props.travel,
  );
  const walked = formatNumber(Math.round(sumBy(legs, (leg) => leg.walked)));
  const jumps = formatCount(legs.filter(({ via }) => via !== null).length, 'fast travel');
  return (
    <>
      {stops.length > 0 && (
        <>
          <Column gap="xs" role="status">
            <Text variant="title" tone="accentText">
              {formatCount(stops.length, 'stop')}
            </Text>
            <Text>{`${walked} on foot, in the map's units, and ${jumps}.`}</Text>
            <Text variant="caption" tone="muted">
              Distances are straight lines, and yields are expectations: you may get more or fewer.
            </Text>
          </Column>
          <Button label="Start route" kind="primary" onPress={() => props.onStart(stops)} />
        </>
      )}
      {children?.(outcome.result)}
    </>
  );
}

export function FilterPreview(props: PreviewProps): ReactNode {
  const { markers, start, travel } = props;
  const { index, remaining } = markers;
  const plan = useCallback(() => routeThrough(index, remaining, start, travel), [index, remaining, start, travel]);
  if (remaining.length === 0) return <Notice label="The current filter has no marker that is not done." />;
  if (remaining.length <= MAX_ROUTE_STOPS) return <Planned {...props} plan={plan} />;
  const counts = `${formatNumber(remaining.length)} markers, and a route may have ${formatNumber(MAX_ROUTE_STOPS)}`;
  return <Notice kind="accent" label={`That is ${counts}. Choose fewer above.`} />;
}

interface NeedsProps extends PreviewProps {
  needs: Needs;
  onChooseLayer: (layerId: string) => void;
}

interface ShortfallProps extends Pick<NeedsProps, 'onChooseLayer'> {
  plan: RoutePlan;
  yields: Yields;
  layerId: string;
}

function Shortfall({ plan, yields, layerId, onChooseLayer }: ShortfallProps): ReactNode {
  const layers = useDocument('maps') ?? [];
  const shortfall = plan.shortfall as Needs;
  const layersWith = (key: EntryKey): MapLayer[] => layers.filter(({ id }) => yields.layerIds.get(key)?.has(id));
  const elsewhere = uniq([...shortfall.keys()].flatMap(layersWith)).filter(({ id }) => id !== layerId);
  const reasonFor = (key: EntryKey): string => {
    const having = layersWith(key);
    const others = having.flatMap(({ id, name }) => (id === layerId ? [] : name));
    if (having.length === 0) return 'No marker drops it.';
    if (others.length === having.length) return `It drops in ${others.join(' and ')}.`;
    const tooFew = `Too few markers are left here, or it takes over ${MAX_NEEDS_STOPS} stops.`;
    return others.length === 0 ? tooFew : `${tooFew} It also drops in ${others.join(' and ')}.`;
  };
  if (shortfall.size === 0) return <Notice kind="good" label="These stops are expected to cover all your needs." />;
  return (
    <Column gap="xs" testID="shortfall">
      <Heading level={3}>Not on this route</Heading>
      {Array.from(shortfall, ([key, missing]) => (
        <Text
          key={key}
        >{`${formatNumber(Math.ceil(missing))} × ${yields.items.get(key)?.name ?? REMOVED_IN_UPDATE}. ${reasonFor(key)}`}</Text>
      ))}
      {elsewhere.map(({ id, name }) => (
        <Button key={id} label={`Plan in ${name}`} icon={Layers} onPress={() => onChooseLayer(id)} />
      ))}
    </Column>
  );
}

function CoveringRoute({ needs, yields, onChooseLayer, ...props }: NeedsProps & { yields: Yields }): ReactNode {
  const { markers, start, travel } = props;
  const { index, done } = markers;
  const plan = useCallback(
    () => routeForNeeds(index, { needs, yields: yields.byTable, done }, start, travel),
    [index, needs, yields, done, start, travel],
  );
  return (
    <Planned {...props} plan={plan}>
      {(result) => <Shortfall plan={result} yields={yields} layerId={index.layer.id} onChooseLayer={onChooseLayer} />}
    </Planned>
  );
}

export function NeedsPreview({ needs, ...props }: NeedsProps): ReactNode {
  const yields = useContent(itemYieldsQuery, [[...needs.keys()]]);
  if (needs.size === 0)
    return <Notice label="Nothing is left to gather. Add an item or a talent plan under Tools → Needs." />;
  return yields && <CoveringRoute {...props} needs={needs} yields={yields} />;
}
