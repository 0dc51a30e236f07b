import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactNode } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { evolutionLine } from '@/rules/evolution';
import type { Creature } from '@/schema/catalog';
import { Badge } from '@/ui/badge';
import { CreatureIcon } from '@/ui/creature-icon';
import { Icon } from '@/ui/icon';
import { Card, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { creatureHref } from '@/ui/routes';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

const MAX_INDENTS = 3;

export function EvolutionLine({ creature }: { creature: Creature }): ReactNode {
  const line = evolutionLine(creature, useCatalog().creatures);
  return (
    <Section title="Evolution" testID="evolution">
      {line.length === 1 ? (
        <Text tone="muted">No evolution is listed.</Text>
      ) : (
        <Card flush>
          {line.map(({ member, parent, stage }) => (
            <ListRow
              key={member.id}
              title={member.name}
              subtitle={parent && [`From ${parent.name}`, member.evolutionCondition].filter(Boolean).join(' · ')}
              leading={
                <Row gap="xs" style={{ paddingLeft: Math.min(Math.max(stage - 1, 0), MAX_INDENTS) * space.xl }}>
                  {stage > 0 && <Icon glyph={CornerDownRight} tone="muted" />}
                  <CreatureIcon creature={member} size={48} />
                </Row>
              }
              {...(member === creature
                ? { trailing: <Badge label="Shown" kind="accent" /> }
                : { href: creatureHref(member.id) })}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
