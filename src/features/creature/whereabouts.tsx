import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { useDocument } from '@/data/content/use-content';
import { hatchOdds } from '@/rules/hatch';
import type { Creature } from '@/schema/catalog';
import { entryKey } from '@/schema/entry-key';
import { Badge } from '@/ui/badge';
import { EntryRow } from '@/ui/entry-link';
import { formatChance } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { ListSection } from '@/ui/list-section';
import { entryHref, mapHref } from '@/ui/routes';

export function Regions({ creature }: { creature: Creature }): ReactNode {
  const { regionById } = useCatalog();
  const maps = useDocument('maps');
  const hasMaps = maps !== undefined && maps.length > 0;
  return (
    <ListSection title="Regions" items={maps && creature.regionIds} empty="No regions are listed.">
      {(id) => (
        <ListRow
          key={id}
          title={regionById.get(id)?.name ?? id}
          subtitle={hasMaps ? 'Show on map' : null}
          leading={<Icon glyph={MapPin} size={24} tone="accentText" />}
          href={hasMaps ? mapHref({ creature: creature.id, region: id }) : entryHref(entryKey('regions', id))}
        />
      )}
    </ListSection>
  );
}

export function HatchesFrom({ creatureId }: { creatureId: string }): ReactNode {
  const eggs = useDocument('eggs')
    ?.flatMap((egg) =>
      hatchOdds(egg).flatMap((odds) => (odds.creatureId === creatureId ? { egg, chance: odds.chance } : [])),
    )
    .sort((a, b) => b.chance - a.chance);
  return (
    <ListSection title="Hatches from" items={eggs}>
      {({ egg, chance }) => (
        <EntryRow
          key={egg.id}
          entry={{ ...egg, key: entryKey('eggs', egg.id) }}
          trailing={<Badge label={formatChance(chance)} />}
        />
      )}
    </ListSection>
  );
}
