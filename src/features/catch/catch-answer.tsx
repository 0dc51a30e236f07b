import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { textScale } from '@/platform/text-size';
import { type CatchResult, catchResult, TARGET_CHANCE } from '@/rules/catch';
import { REMOVED_IN_UPDATE } from '@/ui/entry-link';
import { formatChance, formatNumber } from '@/ui/format';
import { Card, Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { ChanceCurve } from './chance-curve';
import { type Encounter, throwIn } from './encounter';
import { formatCatchChance } from './wording';

function describeLimit({ limit, chance }: CatchResult): string {
  if (limit === null) return 'Chance against HP';
  if (limit.kind === 'guaranteed') return 'This pod always catches.';
  const raw = `${Number((limit.rawChance * 100).toPrecision(4))}%`;
  return `${limit.kind === 'cap' ? 'Capped at' : 'Raised to'} ${formatChance(chance)} from a raw ${raw}.`;
}

function describeMissing({ removed, creature, typedRate }: Encounter): [title: string, message: string] {
  if (removed !== null) return [REMOVED_IN_UPDATE, `The ${removed} that you chose is gone. Choose another below.`];
  if (typedRate.trim() !== '') return ['Check the base rate', 'The chance appears once it is a rate from 0 to 1.'];
  return [
    'Type a base rate',
    `This game data has no catch rate for ${creature?.name}. Type one below to see the chance.`,
  ];
}

export function CatchAnswer({ encounter }: { encounter: Encounter }): ReactNode {
  const rules = useCatalog().pack.rules.catch;
  const attempt = throwIn(encounter);
  if (attempt === null) {
    const [title, message] = describeMissing(encounter);
    return (
      <Card style={[styles.card, styles.waiting]}>
        <Heading center>{title}</Heading>
        <Text tone="muted" center>
          {message}
        </Text>
      </Card>
    );
  }
  const result = catchResult(attempt, rules);
  const size = textScale() > 1.6 ? 'title' : 'answer';
  return (
    <Card style={styles.card}>
      <Row spread wrap aria-live="polite" style={styles.figures}>
        <View>
          <Text variant="label" tone="muted">
            Catch chance
          </Text>
          <Text variant={size} tone="accentText" testID="catch-chance">
            {formatCatchChance(result.chance)}
          </Text>
        </View>
        <View>
          <Text variant="label" tone="muted">{`Throws for ${formatChance(TARGET_CHANCE)}`}</Text>
          <Text variant={size} testID="catch-throws">
            {result.throws === null ? '∞' : formatNumber(result.throws)}
          </Text>
        </View>
      </Row>
      <Text variant="caption" tone={result.limit ? 'text' : 'muted'}>
        {describeLimit(result)}
      </Text>
      <ChanceCurve attempt={attempt} rules={rules} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // One height with and without an answer, so that the inputs below never move under a finger.
  card: { minHeight: 220, gap: 2 },
  waiting: { justifyContent: 'center' },
  figures: { alignItems: 'flex-start' },
});
