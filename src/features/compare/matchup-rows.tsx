import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useAttackBook, useBattleRules } from '@/data/content/battle';
import { useElements } from '@/data/content/use-catalog';
import { type ElementReport, fighterOf, teamReport } from '@/rules/teams';
import { ElementMark } from '@/ui/element';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Cell, TableRow } from './table-parts';
import type { Compared } from './use-compared';

const ROWS: { label: string; holds: (report: ElementReport) => boolean; needsAttacks: boolean }[] = [
  { label: 'Hits super-effectively', holds: ({ hits }) => hits.length > 0, needsAttacks: true },
  { label: 'Weak to', holds: ({ weakMembers }) => weakMembers.length > 0, needsAttacks: false },
];

function ElementsCell({ lead, ids }: { lead: string; ids: string[] }): ReactNode {
  const elements = useElements(ids);
  const names = elements.map(({ name }) => name).join(', ');
  return (
    <Cell accessible role="img" aria-label={`${lead} ${names || 'nothing'}`} style={styles.cell}>
      <View style={styles.list}>
        {elements.map((element) => (
          <Row key={element.id} gap="xs">
            <ElementMark element={element} size={16} />
            <Text variant="caption" style={styles.name}>
              {element.name}
            </Text>
          </Row>
        ))}
        {elements.length === 0 && (
          <Text variant="caption" tone="muted">
            Nothing
          </Text>
        )}
      </View>
    </Cell>
  );
}

interface MatchupRowsProps {
  columns: readonly Compared[];
  level: number | null;
}

export function MatchupRows({ columns, level }: MatchupRowsProps): ReactNode {
  const rules = useBattleRules();
  const attacks = useAttackBook();
  if (!rules || !attacks) return null;
  const reports = columns.map(({ creature, form }) =>
    teamReport([fighterOf(creature, form, level, attacks.get(creature.id) ?? [])], rules),
  );
  return ROWS.filter(({ needsAttacks }) => !needsAttacks || attacks.size > 0).map(({ label, holds, needsAttacks }) => (
    <TableRow
      key={label}
      label={needsAttacks && level !== null ? `${label} by level ${level}` : label}
      testID={`compare-${label}`}
    >
      {reports.map(({ elements }, index) => (
        <ElementsCell
          key={index}
          lead={`${columns[index]?.creature.name}: ${label}`}
          ids={elements.filter(holds).map(({ elementId }) => elementId)}
        />
      ))}
    </TableRow>
  ));
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', justifyContent: 'center' },
  list: { flexShrink: 1, gap: space.xs },
  name: { flexShrink: 1 },
});
