import List from 'lucide-react-native/icons/list';
import MapGlyph from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { markerIndexQuery } from '@/data/content/map';
import { useContent } from '@/data/content/use-content';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen, ScrollScreen } from '@/ui/screen';
import { LayerView } from './layer-view';
import { useCramped } from './use-cramped';
import { useMapState } from './use-map-state';
import { useOpenSheet } from './use-open-sheet';

export function MapScreen(): ReactNode {
  const state = useMapState();
  const index = useContent(markerIndexQuery, [state.settings.layerId], { keepPrevious: true });
  const [sheet, setSheet] = useOpenSheet();
  const cramped = useCramped();
  if (index === null) {
    return (
      <ScrollScreen title="Map">
        <EmptyState
          icon={MapGlyph}
          title="No maps"
          message="This game data has no maps. If an update adds them, they will appear here."
        >
          <Button label="Open the Dex" href="/" />
        </EmptyState>
      </ScrollScreen>
    );
  }
  const { asList } = state.settings;
  const { change } = state.actions;
  const tools = (
    <>
      <IconButton label="Plan a route" icon={Route} onPress={() => setSheet({ kind: 'route' })} />
      <IconButton label="Find on this map" icon={Search} onPress={() => setSheet({ kind: 'find' })} />
      <IconButton
        label={asList ? 'Show as map' : 'Show as list'}
        icon={asList ? MapGlyph : List}
        onPress={() => change({ asList: !asList })}
      />
    </>
  );
  return (
    <Screen title="Map" width="full" actions={!cramped && tools}>
      {index && state.ready && (
        <LayerView index={index} state={state} sheet={sheet} setSheet={setSheet} tools={cramped && tools} />
      )}
    </Screen>
  );
}
