import { groupBy } from 'es-toolkit/array';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { bestFills, type Fill as TeamFill, type Newcomer } from '@/rules/team-fills';
import type { AttackBook } from '@/rules/team-roster';
import { MAX_SEARCH_ELEMENTS } from '@/rules/team-search';
import { type BattleRules, type Fighter, teamLevel } from '@/rules/teams';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { formatCount, formatNumber } from '@/ui/format';
import { Gradually } from '@/ui/gradually';
import { Card, Row, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useWork } from '@/ui/use-work';
import { AddButton, FighterRow } from './fighter-row';
import type { Lineup } from './members';
import { NobodyToSuggest, OnlyCaughtFilter, useRoster } from './roster';

const FILL_COUNT = 3;

export interface AdviceProps {
  lineup: Lineup;
  attacks: AttackBook;
  rules: BattleRules;
  onAdd: (newcomers: readonly Fighter[]) => void;
}

function FillCard({ fill, rank, onAdd }: { fill: TeamFill; rank: number; onAdd: AdviceProps['onAdd'] }): ReactNode {
  const { elementById } = useCatalog();
  const { elements, missing, sharedWeaknesses } = fill.report;
  const namesOf = (items: readonly { elementId: string }[]): string =>
    items.map(({ elementId }) => elementById.get(elementId)?.name).join(', ');
  const reasonFor = ({ adds, total }: Newcomer): string => {
    const skills = Object.values(groupBy(adds, ({ hit }) => `skill:${hit.attack.skillId}`));
    const lines = skills.map((hits) => `Adds ${namesOf(hits)} with ${hits[0]?.hit.attack.skillName}`);
    return [...lines, `${lines.length > 0 ? 'Base' : 'Adds strength: base'} total ${formatNumber(total)}`].join('\n');
  };
  return (
    <Card flush testID={`fill-${rank}`}>
      <View style={styles.summary}>
        <Row wrap spread>
          <Text variant="name">{`Hits ${elements.length - missing.length} of ${elements.length}`}</Text>
          {rank === 1 && <Badge label="Best" kind="accent" />}
        </Row>
        <Text variant="caption" tone="muted">
          {missing.length > 0 && `Still misses ${namesOf(missing)}. `}
          {sharedWeaknesses.length === 0
            ? 'No shared weakness.'
            : `${formatCount(sharedWeaknesses.length, 'shared weakness', 'shared weaknesses')}: ${namesOf(sharedWeaknesses)}.`}
        </Text>
      </View>
      {fill.picks.map((pick) => (
        <FighterRow
          key={pick.fighter.creature.id}
          fighter={pick.fighter}
          subtitle={reasonFor(pick)}
          actions={<AddButton fighter={pick.fighter} onAdd={onAdd} />}
        />
      ))}
      {fill.picks.length > 1 && (
        <Button
          label={fill.picks.length === 2 ? 'Add both' : `Add all ${fill.picks.length}`}
          onPress={() => onAdd(fill.picks.map(({ fighter }) => fighter))}
          style={styles.addAll}
        />
      )}
    </Card>
  );
}

function Fills({ lineup: { fighters, emptySlots }, attacks, rules, onAdd }: AdviceProps): ReactNode {
  const roster = useRoster(attacks, teamLevel(fighters));
  const search = useWork(
    useCallback(
      () => bestFills(fighters, roster, emptySlots, rules, FILL_COUNT),
      [fighters, roster, emptySlots, rules],
    ),
  );
  if (search.status !== 'done') {
    return (
      <Text tone="muted" style={styles.waiting}>
        {search.status === 'working'
          ? 'Searching…'
          : 'There are too many combinations to be sure of the best. Add a member yourself, and the search starts again.'}
      </Text>
    );
  }
  if (search.result.length === 0) return <NobodyToSuggest />;
  return (
    <Gradually>
      {search.result.map((fill, index) => (
        <FillCard key={index} fill={fill} rank={index + 1} onAdd={onAdd} />
      ))}
    </Gradually>
  );
}

function obstacleOf({ lineup, rules }: AdviceProps): string | null {
  if (lineup.emptySlots === 0) return 'The team is full. Remove a member to see who would fit best.';
  if (rules.elementIds.length <= MAX_SEARCH_ELEMENTS) return null;
  return `Suggestions work with up to ${MAX_SEARCH_ELEMENTS} elements, and this game data has ${rules.elementIds.length}.`;
}

export function Suggestions(props: AdviceProps): ReactNode {
  const obstacle = obstacleOf(props);
  const level = teamLevel(props.lineup.fighters);
  const order = 'Most elements hit, then fewest shared weaknesses, then highest base total.';
  return (
    <Section title="Complete my team" hint={level === null ? order : `${order} Skills count up to level ${level}.`}>
      {obstacle === null ? (
        <>
          <OnlyCaughtFilter />
          <Fills {...props} />
        </>
      ) : (
        <Text>{obstacle}</Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  addAll: { marginHorizontal: space.lg, marginVertical: space.sm },
  // Keeps the page from jumping up while the next result is on its way.
  waiting: { minHeight: 400 },
});
