import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { LayerMarkers } from '@/data/personal/use-filtered-markers';
import { MARKER_TYPES, type MarkerType } from '@/schema/map';
import type { MapSettings } from '@/schema/personal/map';
import { Chip, ChipStrip } from '@/ui/chip';
import { formatNumber } from '@/ui/format';
import { space } from '@/ui/theme';
import { TYPE_NAMES } from './marker-text';
import { MarkerIcon } from './pictures';
import type { MapActions } from './use-map-state';

export interface FilterProps {
  markers: LayerMarkers;
  settings: MapSettings;
  change: MapActions['change'];
}

type NextTypes = (hidden: MarkerType[]) => MarkerType[];

/** For `change`. A search has hidden types of its own. */
export function hidingTypes(next: NextTypes): (current: MapSettings) => Partial<MapSettings> {
  return ({ search, hiddenTypes }) =>
    search ? { search: { ...search, hiddenTypes: next(search.hiddenTypes) } } : { hiddenTypes: next(hiddenTypes) };
}

/** A toggle for each type that the layer has, with how many of its markers there are to show. `children` go first. */
export function FilterBar({ markers, settings, change, children }: FilterProps & { children: ReactNode }): ReactNode {
  const { search, hideDone } = settings;
  const { hiddenTypes } = search ?? settings;
  const types = MARKER_TYPES.filter((type) => markers.byType.has(type));
  const allShown = !types.some((type) => hiddenTypes.includes(type));
  const hide = (next: NextTypes): void => change(hidingTypes(next));
  return (
    <View style={styles.bar}>
      <ChipStrip label="Marker types">
        {children}
        <Chip
          label={allShown ? 'Hide all' : 'Show all'}
          onPress={() => hide(() => (allShown ? [...MARKER_TYPES] : []))}
        />
        {types.map((type) => {
          const { done = 0, total = 0 } = markers.byType.get(type) ?? {};
          return (
            <Chip
              key={type}
              label={`${TYPE_NAMES[type].many} ${formatNumber(hideDone ? total - done : total)}`}
              leading={<MarkerIcon look={type} size={24} />}
              selected={!hiddenTypes.includes(type)}
              onPress={() => hide((hidden) => xor(hidden, [type]))}
              onLongPress={() => hide(() => xor(MARKER_TYPES, [type]))}
            />
          );
        })}
      </ChipStrip>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: space.lg, paddingBottom: space.xs } });
