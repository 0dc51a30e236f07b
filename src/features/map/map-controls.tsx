import { useIsFocused } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { entryRefsQuery } from '@/data/content/entries';
import { useCatalog } from '@/data/content/use-catalog';
import { useContent } from '@/data/content/use-content';
import type { LayerMarkers } from '@/data/personal/use-filtered-markers';
import type { MapTarget } from '@/schema/personal/map';
import { Button, IconButton } from '@/ui/button';
import { REMOVED_IN_UPDATE } from '@/ui/entry-link';
import { Text } from '@/ui/text';
import { FLOATING_SHADOW, radius, space } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { useWideWindow } from '@/ui/use-wide-window';
import type { FilterProps } from './filter-bar';
import { formatPoint, formatProgress } from './marker-text';
import { SIDE_WIDTH } from './panel';
import { useCramped } from './use-cramped';
import type { SetSheet } from './use-open-sheet';
import { useViewMiddle } from './use-view-middle';

function ActiveFilter({ name, onClear }: { name: string; onClear: () => void }): ReactNode {
  return <Button label={name} aria-label={`Clear filter: ${name}`} icon={X} onPress={onClear} style={styles.active} />;
}

function SearchFilter({ target, onClear }: { target: MapTarget; onClear: () => void }): ReactNode {
  const refs = useContent(entryRefsQuery, ['entryKey' in target ? [target.entryKey] : []]);
  if ('text' in target) return <ActiveFilter name={`“${target.text}”`} onClear={onClear} />;
  const name = 'name' in target ? target.name : refs && (refs.get(target.entryKey)?.name ?? REMOVED_IN_UPDATE);
  return name !== undefined && <ActiveFilter name={name} onClear={onClear} />;
}

interface MapChoicesProps extends FilterProps {
  setSheet: SetSheet;
  /** Over the map's picture. */
  floating: boolean;
}

/** The layer, the progress and the filters in force. */
export function MapChoices({ markers, settings, change, setSheet, floating }: MapChoicesProps): ReactNode {
  const { search, regionId, asList } = settings;
  const { regionById } = useCatalog();
  const { layer } = markers.index;
  const total = markers.matching.length;
  const look = floating ? styles.floating : null;
  const progress = formatProgress({ done: total - markers.remaining.length, total });
  return (
    <>
      <Button
        label={layer.name}
        aria-label={`Map: ${layer.name}`}
        icon={Layers}
        onPress={() => setSheet({ kind: 'layers' })}
        style={look}
      />
      <Button
        label={progress}
        aria-label={`Progress: ${progress} done`}
        icon={ListChecks}
        onPress={() => setSheet({ kind: 'progress' })}
        style={look}
      />
      {asList && <IconButton label="Add pin" icon={Flag} kind="secondary" onPress={() => setSheet({ kind: 'pin' })} />}
      {search && <SearchFilter target={search.target} onClear={() => change({ search: null })} />}
      {regionId !== null && (
        <ActiveFilter
          name={regionById.get(regionId)?.name ?? REMOVED_IN_UPDATE}
          onClear={() => change({ regionId: null })}
        />
      )}
    </>
  );
}

const isEmpty = ({ complete, shown }: LayerMarkers): boolean => complete && shown.length === 0;

function Position({ markers }: { markers: LayerMarkers }): ReactNode {
  const middle = useViewMiddle(markers.index.layer);
  return (
    <Text variant="label" testID="map position" style={styles.position}>
      {isEmpty(markers) ? 'No markers to show' : formatPoint(middle)}
    </Text>
  );
}

interface MapButtonsProps {
  markers: LayerMarkers;
  /** Null beside a panel, which leaves no room for the button. */
  onAddPin: (() => void) | null;
  onZoom: (factor: number) => void;
}

/** Along the bottom of the map. */
export function MapButtons({ markers, onAddPin, onZoom }: MapButtonsProps): ReactNode {
  const cramped = useCramped();
  return (
    <View style={[styles.bottom, styles.seeThrough]}>
      {(!cramped || isEmpty(markers)) && <Position markers={markers} />}
      <View style={[styles.buttons, cramped && styles.inLine, styles.seeThrough]}>
        {onAddPin && <IconButton label="Add pin" icon={Flag} onPress={onAddPin} style={styles.floating} />}
        <IconButton label="Zoom in" icon={Plus} onPress={() => onZoom(2)} style={styles.floating} />
        <IconButton label="Zoom out" icon={Minus} onPress={() => onZoom(0.5)} style={styles.floating} />
      </View>
    </View>
  );
}

/** The toast would lie over the zoom buttons or the panel, so it gets a place between them. */
export function MapToast(): ReactNode {
  const focused = useIsFocused();
  const wide = useWideWindow();
  const cramped = useCramped();
  return (
    focused &&
    !cramped && (
      <View style={[styles.toast, wide && styles.besidePanel, styles.seeThrough]}>
        <ToastHost inSheet />
      </View>
    )
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  seeThrough: { pointerEvents: 'box-none' },
  bottom: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    minHeight: 0,
    padding: space.md,
    paddingTop: 0,
  },
  buttons: { gap: space.sm, marginLeft: 'auto' },
  toast: { alignItems: 'center' },
  besidePanel: { alignItems: 'flex-end', paddingLeft: space.md + SIDE_WIDTH },
  inLine: { flexDirection: 'row' },
  floating: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
  active: { backgroundColor: colors.accentSoft },
  position: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
