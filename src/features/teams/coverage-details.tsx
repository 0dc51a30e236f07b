import { chunk } from 'es-toolkit/array';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { type BattleRules, type ElementReport, type Fighter, teamReport } from '@/rules/teams';
import { ColumnChart } from '@/ui/column-chart';
import { ElementMark } from '@/ui/element';
import { formatMultiplier } from '@/ui/format';
import { Gradually } from '@/ui/gradually';
import { Card, Column, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ListSection } from '@/ui/list-section';
import { href } from '@/ui/routes';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { describeHit } from './fighter-row';
import { nameOf } from './members';

/** As many element marks as fit across the smallest phone. */
const MAX_BARS_IN_A_ROW = 10;

function Bars({ reports, teamSize }: { reports: ElementReport[]; teamSize: number }): ReactNode {
  const { elementById } = useCatalog();
  const bars = reports.flatMap(({ elementId, hits }) => {
    const element = elementById.get(elementId);
    return element ? [{ element, value: hits.length, color: element.color }] : [];
  });
  return (
    <View>
      <ColumnChart columns={bars} max={teamSize} height={64} />
      <View style={styles.labels}>
        {bars.map(({ element, value }) => (
          <View key={element.id} accessible role="img" aria-label={`${element.name}: ${value}`} style={styles.label}>
            <ElementMark element={element} />
            <Text variant="label" tone={value === 0 ? 'danger' : 'text'}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const ElementRow = memo(function ElementRow({ elementId, detail }: { elementId: string; detail: string }): ReactNode {
  const element = useCatalog().elementById.get(elementId);
  if (!element) return null;
  return (
    <ListRow
      title={element.name}
      subtitle={detail}
      leading={<ElementMark element={element} size={32} />}
      href={href('/elements', { defender: elementId })}
    />
  );
});

export function CoverageDetails({ fighters, rules }: { fighters: readonly Fighter[]; rules: BattleRules }): ReactNode {
  const { elements, sharedWeaknesses } = teamReport(fighters, rules);
  const rowCount = Math.ceil(elements.length / MAX_BARS_IN_A_ROW);
  const levelsUnknown = fighters.some(
    ({ level, attacks }) => level !== null && attacks.some((it) => it.level === null),
  );
  return (
    <Column gap="xl">
      <Gradually wait={1}>
        <Section
          title="Coverage"
          hint={`Members that hit each element for ${formatMultiplier(rules.superEffective)} or more.`}
        >
          <Card>
            {chunk(elements, Math.ceil(elements.length / rowCount)).map((reports, row) => (
              <Bars key={row} reports={reports} teamSize={fighters.length} />
            ))}
          </Card>
        </Section>
        <ListSection
          title="Shared weaknesses"
          items={sharedWeaknesses}
          empty="None: no element is super-effective against two members."
        >
          {({ elementId, weakMembers }) => (
            <ElementRow
              key={elementId}
              elementId={elementId}
              detail={weakMembers
                .map(({ member, multiplier }) => `${nameOf(member)} takes ${formatMultiplier(multiplier)}`)
                .join('\n')}
            />
          )}
        </ListSection>
        <ListSection
          title="Who hits what"
          hint={levelsUnknown ? 'A skill whose level the game data does not give counts at any level.' : undefined}
          items={elements.filter(({ hits }) => hits.length > 0)}
          limit={9}
        >
          {({ elementId, hits }) => (
            <ElementRow
              key={elementId}
              elementId={elementId}
              detail={hits.map((hit) => `${nameOf(hit.attacker)}: ${describeHit(hit)}`).join('\n')}
            />
          )}
        </ListSection>
      </Gradually>
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', paddingTop: space.xs },
  label: { flex: 1, alignItems: 'center', gap: 2 },
});
