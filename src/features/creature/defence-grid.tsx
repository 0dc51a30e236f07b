import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { textScale } from '@/platform/text-size';
import { multiplierAgainst } from '@/rules/matchups';
import { Button } from '@/ui/button';
import { ElementMark } from '@/ui/element';
import { formatMultiplier } from '@/ui/format';
import { Fill, Row, Section } from '@/ui/layout';
import { href } from '@/ui/routes';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';

export function DefenceGrid({ elementIds }: { elementIds: string[] }): ReactNode {
  const { chart, elements } = useCatalog();
  if (chart === null) {
    return (
      <Section title="Damage taken">
        <Text tone="muted">This game data has no element matchups.</Text>
      </Section>
    );
  }
  const matchups = elements
    .map((element) => ({ element, multiplier: multiplierAgainst(chart, element.id, elementIds) }))
    .sort((a, b) => b.multiplier - a.multiplier);
  return (
    <Section
      title="Damage taken"
      testID="defence"
      action={
        <Button label="Element Chart" kind="quiet" href={href('/elements', { defender: elementIds.join(',') })} />
      }
    >
      <Row wrap gap="xs" style={styles.grid}>
        {matchups.map(({ element, multiplier }) => {
          const tone = multiplier > 1 ? 'danger' : multiplier < 1 ? 'good' : 'muted';
          return (
            <View
              key={element.id}
              accessible
              testID={`defence-${element.id}`}
              style={[styles.cell, styles[tone], { flexBasis: 104 * textScale() }]}
            >
              <ElementMark element={element} size={26} />
              <Fill>
                <Text variant="caption">{element.name}</Text>
                <Text variant="name" tone={tone}>
                  {multiplier === 0 ? 'Immune' : formatMultiplier(multiplier)}
                </Text>
              </Fill>
            </View>
          );
        })}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  grid: { alignItems: 'stretch' },
  cell: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 6, padding: space.sm, borderRadius: radius.md },
  danger: { backgroundColor: colors.dangerSoft },
  good: { backgroundColor: colors.goodSoft },
  muted: { backgroundColor: colors.surface },
}));
