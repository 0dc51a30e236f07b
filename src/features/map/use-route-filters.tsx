import { xor } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import type { Progress } from '@/rules/marker-filter';
import { MARKER_TYPES } from '@/schema/map';
import { formatNumber } from '@/ui/format';
import { type FilterProps, hidingTypes } from './filter-bar';
import { TYPE_NAMES } from './marker-text';
import { MarkerIcon } from './pictures';

interface Option {
  id: string;
  name: string;
  subtitle: string;
  leading?: ReactNode;
  choose: () => void;
}

interface RouteFilter {
  label: string;
  value: string;
  selectedId: string | null;
  options: Option[];
}

const ALL_TYPES = { id: '', name: 'All types' };
const ALL_REGIONS = { id: '', name: 'All regions' };

const describeLeft = (parts: Iterable<Progress>): string =>
  `${formatNumber(sumBy([...parts], ({ done, total }) => total - done))} not done`;

function typeFilter({ markers: { byType }, settings, change }: FilterProps): RouteFilter {
  const { hiddenTypes } = settings.search ?? settings;
  const types = MARKER_TYPES.flatMap((id) => {
    const progress = byType.get(id);
    if (!progress) return [];
    const choose = (): void => change(hidingTypes(() => xor(MARKER_TYPES, [id])));
    return {
      id,
      name: TYPE_NAMES[id].many,
      subtitle: describeLeft([progress]),
      leading: <MarkerIcon look={id} />,
      choose,
    };
  });
  const shown = types.filter(({ id }) => !hiddenTypes.includes(id));
  const named = shown.length === types.length ? ALL_TYPES : shown.length === 1 ? shown[0] : undefined;
  const all = { ...ALL_TYPES, subtitle: describeLeft(byType.values()), choose: () => change(hidingTypes(() => [])) };
  return {
    label: 'Markers',
    value: named?.name ?? `${shown.length} types`,
    selectedId: named?.id ?? null,
    options: [all, ...types],
  };
}

/** The map's own filters, as choices that a route's sheet can offer. A layer without regions has only the first. */
export function useRouteFilters(filter: FilterProps): RouteFilter[] {
  const { markers, settings, change } = filter;
  const { regions } = useCatalog();
  const options = regions.flatMap(({ id, name }) => {
    const progress = markers.byRegion.get(id);
    if (!progress && id !== settings.regionId) return [];
    return { id, name, subtitle: describeLeft(progress ? [progress] : []), choose: () => change({ regionId: id }) };
  });
  if (options.length === 0) return [typeFilter(filter)];
  const all = {
    ...ALL_REGIONS,
    subtitle: describeLeft(markers.byRegion.values()),
    choose: () => change({ regionId: null }),
  };
  const chosen = options.find(({ id }) => id === settings.regionId) ?? all;
  return [
    typeFilter(filter),
    { label: 'Region', value: chosen.name, selectedId: chosen.id, options: [all, ...options] },
  ];
}
