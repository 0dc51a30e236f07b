import Backpack from 'lucide-react-native/icons/backpack';
import Egg from 'lucide-react-native/icons/egg';
import MapPin from 'lucide-react-native/icons/map-pin';
import Network from 'lucide-react-native/icons/network';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import type { ItemSources } from '@/data/content/item-sources';
import { type EntryKey, splitEntryKey } from '@/schema/entry-key';
import type { MapLayer } from '@/schema/map';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { entryHref, href, mapHref } from '@/ui/routes';

interface EntryActionsProps {
  entryKey: EntryKey;
  sources: ItemSources;
  maps: MapLayer[];
}

function mapLink({ entryKey, sources: { drops, places }, maps }: EntryActionsProps): string | null {
  const { category, id } = splitEntryKey(entryKey);
  if (category === 'regions') {
    const layer = maps.find(({ labels }) => labels.some(({ regionId }) => regionId === id));
    if (layer) return mapHref({ layer: layer.id, region: id });
  }
  const [place] = places;
  if (drops.length === 0 && places.length === 1 && place?.count === 1) {
    return mapHref({ layer: place.layerId, marker: place.markerId });
  }
  return drops.length + places.length > 0 ? mapHref({ item: entryKey }) : null;
}

export function EntryActions(props: EntryActionsProps): ReactNode {
  const { entryKey, sources } = props;
  const { category, id } = splitEntryKey(entryKey);
  const onMap = mapLink(props);
  const buttons = [
    onMap !== null && { label: 'Show on map', icon: MapPin, href: onMap },
    category === 'talents' && { label: 'Open in Talent Tree', icon: Network, href: href('/talents', { node: id }) },
    category === 'eggs' && { label: 'Hatch odds', icon: Egg, href: entryHref(entryKey) },
    category === 'pods' && { label: 'Catch chance', icon: Target, href: href('/catch', { pod: id }) },
    sources.drops.length + sources.asItem.length > 0 && {
      label: 'Add to needs',
      icon: Backpack,
      href: href('/needs', { add: entryKey }),
    },
  ].filter((button) => button !== false);
  if (buttons.length === 0) return null;
  return (
    <Row wrap>
      {buttons.map((button, index) => (
        <Button key={button.label} {...button} kind={index === 0 ? 'primary' : 'secondary'} />
      ))}
    </Row>
  );
}
