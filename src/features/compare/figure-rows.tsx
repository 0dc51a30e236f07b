import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { baseTotal, combatPower, type Growth, statsAt } from '@/rules/stats';
import { STAT_KEYS } from '@/schema/stats';
import { formatNumber } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Cell, TableRow } from './table-parts';
import type { Compared } from './use-compared';

interface FigureRowProps {
  label: string;
  columns: readonly Compared[];
  values: number[];
  large?: boolean;
}

function FigureRow({ label, columns, values, large = false }: FigureRowProps): ReactNode {
  const highest = Math.max(...values);
  const differ = values.some((value) => value !== highest);
  return (
    <TableRow label={label} testID={`compare-${label}`}>
      {values.map((value, index) => {
        const leads = differ && value === highest;
        const name = columns[index]?.creature.name;
        return (
          <Cell
            key={index}
            accessible
            role="img"
            style={styles.figure}
            aria-label={`${name}: ${label} ${value}${leads ? ', highest' : ''}`}
          >
            {leads && <Icon glyph={Crown} size={14} tone="accentText" />}
            <Text variant={large ? 'title' : 'name'} tone={leads ? 'accentText' : 'text'}>
              {formatNumber(value)}
            </Text>
          </Cell>
        );
      })}
    </TableRow>
  );
}

/** Base stats when there is no growth, as in a pack whose formula is unknown. */
export function FigureRows({ columns, growth }: { columns: readonly Compared[]; growth: Growth | null }): ReactNode {
  const { rules, statLabels } = useCatalog().pack;
  const formula = rules.stats;
  const bases = columns.map(({ creature, form }) => (form ?? creature).stats);
  const stats = formula && growth ? bases.map((base) => statsAt(base, growth, formula)) : bases;
  return (
    <View>
      {formula && (
        <FigureRow label="Combat Power" columns={columns} values={stats.map((it) => combatPower(it, formula))} large />
      )}
      {STAT_KEYS.map((key) => (
        <FigureRow key={key} label={statLabels[key]} columns={columns} values={stats.map((it) => it[key])} />
      ))}
      <FigureRow label="Base total" columns={columns} values={bases.map(baseTotal)} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
