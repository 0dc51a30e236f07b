import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { entryPageQuery } from '@/data/content/entry-page';
import { itemSourcesQuery } from '@/data/content/item-sources';
import { useCatalog } from '@/data/content/use-catalog';
import { useContent, useDocument } from '@/data/content/use-content';
import { entryKey } from '@/schema/entry-key';
import { EntryFields, RelatedEntries } from '@/ui/entry-facts';
import { EntryIcon } from '@/ui/entry-link';
import { Card, Fill, Row } from '@/ui/layout';
import { NotFoundScreen } from '@/ui/not-found';
import { useRouteParams } from '@/ui/route-params';
import { creatureHref } from '@/ui/routes';
import { ScrollScreen } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { RegionDwellers, SkillLearners, TraitHolders } from './creature-lists';
import { EntryActions } from './entry-actions';
import { ItemSources } from './item-sources';

export function EntryScreen(): ReactNode {
  const { category = '', id = '' } = useRouteParams<'category' | 'id'>();
  const key = entryKey(category, id);
  const categoryName = useCatalog().categoryById.get(category)?.name;
  const page = useContent(entryPageQuery, [key]);
  const sources = useContent(itemSourcesQuery, [key]);
  const maps = useDocument('maps');
  if (page === null || categoryName === undefined) return <NotFoundScreen what="entry" id={id} />;
  if (category === 'creatures') return <Redirect href={creatureHref(id)} />;
  return (
    <ScrollScreen title={page?.name ?? categoryName} parent="/search">
      {page && sources && maps && (
        <>
          <Card>
            <Row gap="lg">
              <EntryIcon entry={page} size={64} />
              <Fill>
                <Text variant="label" tone="accentText">
                  {categoryName}
                </Text>
                <Heading variant="title">{page.name}</Heading>
              </Fill>
            </Row>
            {page.description !== null && <Text selectable>{page.description}</Text>}
            <EntryActions entryKey={key} sources={sources} maps={maps} />
          </Card>
          <EntryFields fields={page.fields} />
          <ItemSources sources={sources} maps={maps} />
          {category === 'skills' && <SkillLearners id={id} />}
          {category === 'traits' && <TraitHolders id={id} />}
          {category === 'regions' && <RegionDwellers id={id} />}
          <RelatedEntries related={page.related} />
        </>
      )}
    </ScrollScreen>
  );
}
