import MapGlyph from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { markerIndexQuery } from '@/data/content/map';
import { useContent } from '@/data/content/use-content';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen, ScrollScreen } from '@/ui/screen';
import { LayerScreen } from './layer-screen';
import { useMapState } from './use-map-state';

export function MapScreen(): ReactNode {
  const state = useMapState();
  const index = useContent(markerIndexQuery, [state.settings.layerId], { keepPrevious: true });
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
  if (index === undefined || !state.ready) {
    return (
      <Screen title="Map" width="full">
        {null}
      </Screen>
    );
  }
  return <LayerScreen index={index} state={state} />;
}
