import type { ReactNode } from 'react';
import { learnersQuery, traitHoldersQuery } from '@/data/content/creature-skills';
import { useCatalog } from '@/data/content/use-catalog';
import { useContent } from '@/data/content/use-content';
import { CreatureIcon } from '@/ui/creature-icon';
import { ElementMarks } from '@/ui/element';
import { ListRow } from '@/ui/list-row';
import { ListSection } from '@/ui/list-section';
import { creatureHref } from '@/ui/routes';

interface CreatureListProps {
  title: string;
  rows: readonly { creatureId: string; level?: number | null }[] | undefined;
}

function CreatureList({ title, rows }: CreatureListProps): ReactNode {
  const { creatures } = useCatalog();
  const levels = new Map(rows?.map(({ creatureId, level }) => [creatureId, level ?? null]));
  return (
    <ListSection title={title} items={creatures.filter(({ id }) => levels.has(id))}>
      {(creature) => (
        <ListRow
          key={creature.id}
          title={creature.name}
          subtitle={levels.get(creature.id) === null ? null : `Level ${levels.get(creature.id)}`}
          leading={<CreatureIcon creature={creature} size={44} />}
          trailing={<ElementMarks ids={creature.elements} />}
          href={creatureHref(creature.id)}
        />
      )}
    </ListSection>
  );
}

export function SkillLearners({ id }: { id: string }): ReactNode {
  return <CreatureList title="Learnt by" rows={useContent(learnersQuery, [id])} />;
}

export function TraitHolders({ id }: { id: string }): ReactNode {
  return <CreatureList title="Creatures with this trait" rows={useContent(traitHoldersQuery, [id])} />;
}

export function RegionDwellers({ id }: { id: string }): ReactNode {
  const dwellers = useCatalog().creatures.filter(({ regionIds }) => regionIds.includes(id));
  return <CreatureList title="Creatures found here" rows={dwellers.map((creature) => ({ creatureId: creature.id }))} />;
}
