import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import type { AttackBook } from '@/rules/team-roster';
import { type BattleRules, type Fighter, teamReport } from '@/rules/teams';
import { Badge } from '@/ui/badge';
import { ChipGroup } from '@/ui/chip';
import { ElementMark } from '@/ui/element';
import { Card, Row } from '@/ui/layout';
import { href } from '@/ui/routes';
import { Heading, Text } from '@/ui/text';
import { radius, space, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** A red chip. It opens what does hit that element. */
const MissingChip = memo(function MissingChip({ elementId }: { elementId: string }): ReactNode {
  const element = useCatalog().elementById.get(elementId);
  if (!element) return null;
  return (
    <Touchable
      aria-label={`Cannot hit ${element.name}`}
      href={href('/elements', { defender: element.id })}
      style={styles.target}
    >
      <View style={styles.chip}>
        <ElementMark element={element} />
        <Text variant="label" tone="danger" style={styles.shrink}>
          {element.name}
        </Text>
      </View>
    </Touchable>
  );
});

function Message({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Card style={styles.card}>
      <Heading variant="title" tone="accentText">
        {title}
      </Heading>
      <Text tone="muted">{message}</Text>
    </Card>
  );
}

interface CoverageSummaryProps {
  fighters: readonly Fighter[];
  attacks: AttackBook;
  rules: BattleRules | null;
}

/** The answer: which elements the team cannot hit. */
export function CoverageSummary({ fighters, attacks, rules }: CoverageSummaryProps): ReactNode {
  if (rules === null || attacks.size === 0) {
    const lacking = rules === null ? 'element matchups' : 'attacking skills';
    return <Message title="Coverage unknown" message={`This game data has no ${lacking}. Teams can still be saved.`} />;
  }
  if (fighters.length === 0) {
    return <Message title="Add a creature" message="Then you will see which elements the team cannot hit." />;
  }
  const { elements, missing } = teamReport(fighters, rules);
  return (
    <Card style={styles.card}>
      <Heading variant="title" tone="accentText" aria-live="polite">
        {`Hits ${elements.length - missing.length} of ${elements.length} elements`}
      </Heading>
      {missing.length === 0 ? (
        <Row>
          <Badge label="Super-effective against every element" kind="good" icon={ShieldCheck} />
        </Row>
      ) : (
        <>
          <Text variant="label" tone="muted">
            Cannot hit super-effectively
          </Text>
          <ChipGroup label="Missing elements">
            {missing.map(({ elementId }) => (
              <MissingChip key={elementId} elementId={elementId} />
            ))}
          </ChipGroup>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  card: { gap: space.xs },

  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: space.xs,
    padding: space.xs,
    paddingRight: space.md,
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: colors.danger,
    backgroundColor: colors.dangerSoft,
  },
  shrink: { flexShrink: 1 },
}));
