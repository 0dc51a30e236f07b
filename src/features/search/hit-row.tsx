import type { ReactNode } from 'react';
import type { Hit } from '@/data/content/search';
import { useCatalog } from '@/data/content/use-catalog';
import { splitEntryKey } from '@/schema/entry-key';
import { CreatureIcon } from '@/ui/creature-icon';
import { ElementMarks } from '@/ui/element';
import { EntryRow } from '@/ui/entry-link';
import { formatDexNumber } from '@/ui/format';

export function HitRow({ hit, onOpen }: { hit: Hit; onOpen?: () => void }): ReactNode {
  const { creatureById } = useCatalog();
  const { category, id } = splitEntryKey(hit.key);
  const creature = category === 'creatures' ? creatureById.get(id) : undefined;
  return (
    <EntryRow
      testID="hit"
      entry={hit}
      subtitle={hit.description}
      subtitleLines={1}
      onPress={onOpen}
      {...(creature && {
        subtitle: [formatDexNumber(creature.number), hit.description].filter(Boolean).join(' · '),
        leading: <CreatureIcon creature={creature} size={36} />,
        trailing: <ElementMarks ids={creature.elements} />,
      })}
    />
  );
}
