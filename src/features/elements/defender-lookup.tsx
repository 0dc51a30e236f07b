import { groupBy, uniq } from 'es-toolkit/array';
import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { type Effectiveness, effectivenessOf, multiplierAgainst } from '@/rules/matchups';
import type { Element, MatchupChart } from '@/schema/catalog';
import { Chip, ChipGroup } from '@/ui/chip';
import { ElementBadge, ElementMark } from '@/ui/element';
import { formatMultiplier } from '@/ui/format';
import { Card, Column, Row, Section } from '@/ui/layout';
import { listParam, useRouteParams } from '@/ui/route-params';
import { Heading, Text } from '@/ui/text';

const MAX_DEFENDERS = 2;

const GROUPS: [Effectiveness, string][] = [
  ['super', 'Weak to'],
  ['effective', 'Takes a little more from'],
  ['resisted', 'Resists'],
  ['immune', 'Immune to'],
  ['neutral', 'Neutral'],
];

function Defences({ defenders, chart }: { defenders: Element[]; chart: MatchupChart }): ReactNode {
  const { elements, pack } = useCatalog();
  const defenderIds = defenders.map(({ id }) => id);
  const attacks = elements
    .map(({ id }) => ({ id, multiplier: multiplierAgainst(chart, id, defenderIds) }))
    .sort((one, other) => other.multiplier - one.multiplier);
  const groups: Partial<Record<Effectiveness, typeof attacks>> = groupBy(attacks, ({ multiplier }) =>
    effectivenessOf(multiplier, pack.rules.superEffective),
  );
  return (
    <Card>
      <Heading level={3} tone="accentText">
        {defenders.map(({ name }) => name).join(' + ')}
      </Heading>
      {!groups.super && <Text>Nothing is super-effective against it.</Text>}
      {GROUPS.map(([effectiveness, title]) => {
        const members = groups[effectiveness];
        if (!members) return null;
        return (
          <Column key={effectiveness} gap="xs" testID={title}>
            <Text variant="label" tone="muted">
              {title}
            </Text>
            <Row wrap>
              {members.map(({ id, multiplier }) => (
                <ElementBadge key={id} id={id} suffix={formatMultiplier(multiplier)} />
              ))}
            </Row>
          </Column>
        );
      })}
    </Card>
  );
}

export function DefenderLookup({ chart }: { chart: MatchupChart }): ReactNode {
  const { elements, elementById } = useCatalog();
  const navigation = useNavigation<{ setParams: (params: { defender: string | undefined }) => void }>();
  const defenders = uniq(listParam(useRouteParams<'defender'>().defender, elementById, MAX_DEFENDERS));
  const toggle = (element: Element): void => {
    const next = defenders.includes(element)
      ? defenders.filter((defender) => defender !== element)
      : [...defenders, element].slice(-MAX_DEFENDERS);
    navigation.setParams({ defender: next.map(({ id }) => id).join(',') || undefined });
  };
  return (
    <Section
      title="What hurts it?"
      hint="Pick a defender’s one or two elements. Against two, the multipliers multiply."
    >
      <ChipGroup label="Defending elements">
        {elements.map((element) => (
          <Chip
            key={element.id}
            label={element.name}
            leading={!defenders.includes(element) && <ElementMark element={element} size={16} />}
            selected={defenders.includes(element)}
            onPress={() => toggle(element)}
          />
        ))}
      </ChipGroup>
      {defenders.length > 0 && <Defences defenders={defenders} chart={chart} />}
    </Section>
  );
}
