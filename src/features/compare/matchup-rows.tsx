import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useAttackBook, useBattleRules } from '@/data/content/battle';
import { useCatalog } from '@/data/content/use-catalog';
import { type ElementReport, fighterOf, teamReport } from '@/rules/teams';
import { Card, Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Cell, Cells, RowLabel } from './table-parts';
import type { Compared } from './use-compared';

const ROWS: { label: string; holds: (report: ElementReport) => boolean; needsAttacks: boolean }[] = [
  { label: 'Hits super-effectively', holds: ({ hits }) => hits.length > 0, needsAttacks: true },
  { label: 'Weak to', holds: ({ weakMembers }) => weakMembers.length > 0, needsAttacks: false },
];

interface MatchupRowsProps {
  columns: readonly Compared[];
  level: number | null;
}

export const MatchupRows = memo(function MatchupRows({ columns, level }: MatchupRowsProps): ReactNode {
  const { elementById } = useCatalog();
  const rules = useBattleRules();
  const attacks = useAttackBook();
  if (!rules || !attacks) return null;
  const reports = columns.map(({ creature, form }) =>
    teamReport([fighterOf(creature, form, level, attacks.get(creature.id) ?? [])], rules),
  );
  return (
    <Card flush>
      {ROWS.filter(({ needsAttacks }) => !needsAttacks || attacks.size > 0).map(({ label, holds, needsAttacks }) => (
        <Column key={label} gap="xs" style={styles.row} testID={`compare-${label}`}>
          <RowLabel>{needsAttacks && level !== null ? `${label} by level ${level}` : label}</RowLabel>
          <Cells>
            {reports.map(({ elements }, index) => {
              const names = elements.filter(holds).map(({ elementId }) => elementById.get(elementId)?.name);
              const spoken = `${columns[index]?.creature.name}: ${label} ${names.join(', ') || 'nothing'}`;
              return (
                <Cell key={index} accessible role="img" aria-label={spoken}>
                  <Text variant="caption" center>
                    {names.join('\n') || 'Nothing'}
                  </Text>
                </Cell>
              );
            })}
          </Cells>
        </Column>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
