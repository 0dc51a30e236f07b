import { memo, type ReactNode, useDeferredValue } from 'react';
import { effectivenessOf } from '@/rules/matchups';
import { bestCounters, type Duel, duelOf } from '@/rules/team-counters';
import { type Fighter, superHits, teamLevel } from '@/rules/teams';
import type { TeamMember } from '@/schema/personal/battle';
import { Badge } from '@/ui/badge';
import { EFFECTIVENESS_WORDS } from '@/ui/effectiveness';
import { formatMultiplier } from '@/ui/format';
import { Gradually } from '@/ui/gradually';
import { Card, Column, Section } from '@/ui/layout';
import { ListSection } from '@/ui/list-section';
import { ShortList } from '@/ui/short-list';
import { Text } from '@/ui/text';
import { AddButton, describeHit, FighterRow } from './fighter-row';
import { OpponentChoice } from './opponent-choice';
import { NobodyToSuggest, OnlyCaughtFilter, useRoster } from './roster';
import type { AdviceProps } from './suggestions';

const COUNTER_COUNT = 20;

function describeDuel({ deals, takes }: Duel, superEffective: number): string {
  const verdict = deals && EFFECTIVENESS_WORDS[effectivenessOf(deals.multiplier, superEffective)];
  const lines = [
    deals ? `${verdict}: ${describeHit(deals)}` : 'Has no known attack',
    takes && `Takes ${formatMultiplier(takes.multiplier)} from ${takes.attack.skillName}`,
  ];
  return lines.filter(Boolean).join('\n');
}

const Results = memo(function Results(props: AdviceProps & { opponent: Fighter }): ReactNode {
  const { lineup, attacks, rules, onAdd, opponent } = props;
  const level = teamLevel(lineup.fighters) ?? opponent.level;
  const counters = bestCounters(opponent, useRoster(attacks, level), rules, COUNTER_COUNT);
  const covered = superHits(lineup.fighters, opponent.elements, rules).length > 0;
  const order = 'Most damage dealt, then least taken, then highest base total.';
  return (
    <Gradually>
      <ListSection
        title="Your team against it"
        action={<Badge label={covered ? 'Covered' : 'Not covered'} kind={covered ? 'good' : 'danger'} />}
        items={lineup.fighters}
      >
        {(fighter, index) => (
          <FighterRow
            key={index}
            fighter={fighter}
            subtitle={describeDuel(duelOf(fighter, opponent, rules), rules.superEffective)}
          />
        )}
      </ListSection>
      <Section
        title="Best counters"
        hint={level === null ? order : `${order} Skills count up to level ${level}.`}
        testID="counters"
      >
        <OnlyCaughtFilter />
        {counters.length === 0 ? (
          <NobodyToSuggest />
        ) : (
          <Card flush>
            <ShortList items={counters} limit={5}>
              {(duel) => (
                <FighterRow
                  key={duel.fighter.creature.id}
                  fighter={duel.fighter}
                  subtitle={describeDuel(duel, rules.superEffective)}
                  actions={
                    !lineup.fighters.some(({ creature }) => creature === duel.fighter.creature) && (
                      <AddButton fighter={duel.fighter} onAdd={onAdd} />
                    )
                  }
                />
              )}
            </ShortList>
          </Card>
        )}
      </Section>
    </Gradually>
  );
});

interface CountersProps extends AdviceProps {
  opponent: Fighter | null;
  onChooseOpponent: (opponent: TeamMember) => void;
}

export function Counters({ opponent, onChooseOpponent, ...advice }: CountersProps): ReactNode {
  const settled = useDeferredValue(opponent, null);
  return (
    <Column gap="xl">
      <OpponentChoice opponent={opponent} onChange={onChooseOpponent} />
      {opponent === null && (
        <Text tone="muted">Choose an opponent to see how your team fares, and who would do best.</Text>
      )}
      {settled && <Results {...advice} opponent={settled} />}
    </Column>
  );
}
