import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { textScale } from '@/platform/text-size';
import type { CatchResult, FactorName } from '@/rules/catch';
import { Badge } from '@/ui/badge';
import { Card, Row, Section } from '@/ui/layout';
import { Text, type Tone } from '@/ui/text';
import { space } from '@/ui/theme';
import type { Encounter } from './encounter';
import { describeGap, FACTOR_LABELS, formatEffect, formatFactor } from './wording';

interface FactorRowProps {
  id: string;
  label: string;
  detail: string;
  multiplier: string;
  /** The base rate is where the chance starts, so it has none. */
  effect?: number;
  worst?: boolean;
}

function FactorRow({ id, label, detail, multiplier, effect, worst = false }: FactorRowProps): ReactNode {
  const tone: Tone = !effect ? 'muted' : effect > 0 ? 'good' : 'danger';
  return (
    <Row wrap accessible testID={`factor-${id}`} style={[styles.row, worst && styles.worst]}>
      <View style={styles.name}>
        <Row wrap gap="xs">
          <Text variant="name">{label}</Text>
          {worst && <Badge label="Worst" kind="danger" icon={TrendingDown} />}
        </Row>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
      <Text variant="name">{multiplier}</Text>
      <Text variant="name" tone={tone} style={styles.effect}>
        {effect === undefined ? '' : `${formatEffect(effect)} pts`}
      </Text>
    </Row>
  );
}

export function FactorTable({ encounter, result }: { encounter: Encounter; result: CatchResult }): ReactNode {
  const details: Record<FactorName, string | undefined> = {
    hp: `${encounter.hpPercent}% left`,
    gap: describeGap(encounter.playerLevel - encounter.creatureLevel),
    pod: encounter.pod?.name,
    activity: encounter.activity?.name,
  };
  const absent = [!encounter.pod && 'pods', !encounter.activity && 'activities'].filter(Boolean).join(' or ');
  return (
    <Section title="Factors" hint="Each effect is the percentage points that a factor adds or costs, against 1×.">
      <Card flush>
        <FactorRow
          id="rate"
          label="Base rate"
          detail={encounter.typedRate.trim() === '' ? 'From the game data' : 'As you typed it'}
          multiplier={String(encounter.rate)}
        />
        {result.factors.map(({ name, multiplier, effect }) => {
          const detail = details[name];
          if (detail === undefined) return null;
          return (
            <FactorRow
              key={name}
              id={name}
              label={FACTOR_LABELS[name]}
              detail={detail}
              multiplier={formatFactor(multiplier)}
              effect={effect}
              worst={name === result.worst}
            />
          );
        })}
      </Card>
      {absent !== '' && <Text tone="muted">{`This game data lists no ${absent}, so the chance leaves them out.`}</Text>}
    </Section>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm, rowGap: 0 },
  worst: { backgroundColor: colors.dangerSoft },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 100 * textScale() },
  effect: { minWidth: 76, textAlign: 'right' },
}));
