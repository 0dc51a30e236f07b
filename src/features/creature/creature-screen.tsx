import { type ReactNode, useState } from 'react';
import { entryPageQuery } from '@/data/content/entry-page';
import { useCatalog, useElements } from '@/data/content/use-catalog';
import { useContent } from '@/data/content/use-content';
import type { Creature } from '@/schema/catalog';
import { entryKey } from '@/schema/entry-key';
import { EntryFields, RelatedEntries } from '@/ui/entry-facts';
import { Gradually } from '@/ui/gradually';
import { Column } from '@/ui/layout';
import { NotFoundScreen } from '@/ui/not-found';
import { useMirrorToRoute, useRouteParams } from '@/ui/route-params';
import { ScrollScreen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TwoColumns } from '@/ui/two-columns';
import { useColors } from '@/ui/use-colors';
import { useWideWindow } from '@/ui/use-wide-window';
import { Skills, Traits } from './abilities';
import { CreatureActions } from './creature-actions';
import { DefenceGrid } from './defence-grid';
import { EvolutionLine } from './evolution-line';
import { Portrait } from './portrait';
import { StatPanel } from './stat-panel';
import { HatchesFrom, Regions } from './whereabouts';

function Reference({ creature, elementIds }: { creature: Creature; elementIds: string[] }): ReactNode {
  const page = useContent(entryPageQuery, [entryKey('creatures', creature.id)]);
  if (!page) return null;
  return (
    <Column gap="xl">
      <Gradually wait={3}>
        {page.description !== null && <Text selectable>{page.description}</Text>}
        <EvolutionLine creature={creature} />
        <DefenceGrid elementIds={elementIds} />
        <Traits creatureId={creature.id} />
        <Skills creatureId={creature.id} />
        <Regions creature={creature} />
        <HatchesFrom creatureId={creature.id} />
        <EntryFields fields={page.fields} />
        <RelatedEntries related={page.related} />
      </Gradually>
    </Column>
  );
}

function CreaturePage({ creature }: { creature: Creature }): ReactNode {
  const [formId, setFormId] = useState(useRouteParams<'form'>().form ?? null);
  const form = creature.forms.find(({ id }) => id === formId);
  useMirrorToRoute({ form: form?.id });
  const { elements, stats } = form ?? creature;
  const { accent } = useColors();
  const color = useElements(elements)[0]?.color ?? accent;
  return (
    <ScrollScreen title={creature.name} parent="/" width={useWideWindow() ? 'wide' : 'text'}>
      <TwoColumns>
        <Column>
          <Gradually>
            <Portrait creature={creature} form={form} color={color} onChooseForm={setFormId} />
            <StatPanel creature={creature} base={stats} color={color} />
            <CreatureActions id={creature.id} formId={form?.id} />
          </Gradually>
        </Column>
        <Reference creature={creature} elementIds={elements} />
      </TwoColumns>
    </ScrollScreen>
  );
}

export function CreatureScreen(): ReactNode {
  const { id = '' } = useRouteParams<'id'>();
  const creature = useCatalog().creatureById.get(id);
  return creature ? <CreaturePage key={id} creature={creature} /> : <NotFoundScreen what="creature" id={id} />;
}
