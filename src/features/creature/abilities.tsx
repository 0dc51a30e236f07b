import type { ReactNode } from 'react';
import { learnsetQuery, traitsQuery } from '@/data/content/creature-skills';
import { useCatalog } from '@/data/content/use-catalog';
import { useContent } from '@/data/content/use-content';
import { entryKey } from '@/schema/entry-key';
import { Badge } from '@/ui/badge';
import { ElementMark } from '@/ui/element';
import { EntryRow } from '@/ui/entry-link';
import { ListRow } from '@/ui/list-row';
import { ListSection } from '@/ui/list-section';
import { Monogram } from '@/ui/monogram';
import { entryHref } from '@/ui/routes';

export function Traits({ creatureId }: { creatureId: string }): ReactNode {
  return (
    <ListSection title="Traits" items={useContent(traitsQuery, [creatureId])} empty="No traits are listed.">
      {(trait) => <EntryRow key={trait.key} entry={trait} subtitle={trait.description} />}
    </ListSection>
  );
}

export function Skills({ creatureId }: { creatureId: string }): ReactNode {
  const { elementById } = useCatalog();
  const skills = useContent(learnsetQuery, [creatureId]);
  return (
    <ListSection
      title="Skills"
      items={skills}
      limit={12}
      empty="No skills are listed."
      hint={
        skills?.length && skills.every(({ level }) => level === null)
          ? 'This game data has no learn levels.'
          : undefined
      }
    >
      {({ id, name, elementId, power, level }, index) => {
        const element = elementById.get(elementId ?? '');
        return (
          <ListRow
            key={index}
            title={name}
            subtitle={[element?.name, power ? `Power ${power}` : null].filter(Boolean).join(' · ')}
            leading={element ? <ElementMark element={element} size={30} /> : <Monogram name={name} size={30} />}
            trailing={level === null ? undefined : <Badge label={`Lv ${level}`} />}
            href={entryHref(entryKey('skills', id))}
          />
        );
      }}
    </ListSection>
  );
}
