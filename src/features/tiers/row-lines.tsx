import { range } from 'es-toolkit/math';
import { memo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { POOL } from '@/rules/tiers';
import { formatCount, formatNumber } from '@/ui/format';
import { Text } from '@/ui/text';
import { leaf, radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { BoardMetrics, TileLine } from './board-lines';
import { NoTile, Tile } from './tile';

export interface RowFacts {
  row: number;
  label: string;
  count: number;
  color: string;
  onPressRow?: (row: number) => void;
}

/** The coloured part of a row that bears its label, and opens its menu where the board can be edited. */
function RowLabel({ row, label, count, color, onPressRow, style }: RowFacts & Pick<ViewProps, 'style'>): ReactNode {
  const props = {
    'aria-label': `Row ${label}, ${formatCount(count, 'creature')}`,
    style: [style, { backgroundColor: color }],
    children: (
      <>
        <Text variant="heading" tone="onAccent" style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" tone="onAccent">
          {formatNumber(count)}
        </Text>
      </>
    ),
  };
  return onPressRow ? (
    <Touchable {...props} onPress={() => onPressRow(row)} />
  ) : (
    <View {...props} accessible role="img" />
  );
}

export const RowTitle = memo(function RowTitle({ metrics, ...facts }: RowFacts & { metrics: BoardMetrics }): ReactNode {
  return <RowLabel {...facts} style={[styles.title, styles.opens, { marginHorizontal: metrics.margin }]} />;
});

interface TilesProps extends RowFacts {
  line: TileLine;
  metrics: BoardMetrics;
  liftedId?: string;
  /** Whether a drop would land in this row, and in which of this line's gaps. */
  targeted: boolean;
  gap?: number;
  onPressCreature?: (creatureId: string) => void;
}

function emptyHint({ row, onPressRow }: RowFacts): string {
  if (row === POOL) return 'Every creature is ranked.';
  return onPressRow ? 'Drag a creature here' : 'Empty';
}

export const Tiles = memo(function Tiles(props: TilesProps): ReactNode {
  const { line, metrics, liftedId, targeted, gap, onPressCreature, ...facts } = props;
  const { ids, columns, opens, closes } = line;
  const rail = { width: metrics.railWidth };
  return (
    <View
      style={[
        styles.line,
        { marginHorizontal: metrics.margin },
        opens && styles.opens,
        closes && styles.closes,
        targeted && styles.targeted,
      ]}
    >
      {line.row !== POOL &&
        (opens ? (
          <RowLabel {...facts} style={[styles.rail, rail]} />
        ) : (
          <View style={[rail, { backgroundColor: facts.color }]} />
        ))}
      <View style={styles.tiles}>
        {ids.length === 0 ? (
          <Text variant="caption" tone="muted" style={styles.hint}>
            {emptyHint(facts)}
          </Text>
        ) : (
          range(columns).map((column) => {
            const id = ids[column];
            if (id === undefined) return <NoTile key={column} />;
            return (
              <Tile
                key={column}
                creatureId={id}
                rowLabel={facts.label}
                lifted={id === liftedId}
                onPress={onPressCreature}
              />
            );
          })
        )}
        {gap !== undefined && (
          <View style={styles.gaps}>
            {range(columns + 1).map((at) => (
              <View key={at} style={[styles.gap, at === gap && styles.caret]} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create(({ colors }) => ({
  line: { flexDirection: 'row', overflow: 'hidden', backgroundColor: colors.surface },
  opens: { borderTopLeftRadius: leaf.borderTopLeftRadius, borderTopRightRadius: leaf.borderTopRightRadius },
  closes: {
    marginBottom: 6,
    borderBottomLeftRadius: leaf.borderBottomLeftRadius,
    borderBottomRightRadius: leaf.borderBottomRightRadius,
  },
  targeted: { backgroundColor: colors.accentSoft },
  rail: { alignItems: 'center', justifyContent: 'center', outlineOffset: -4 },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: 44,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1 },
  tiles: { flex: 1, flexDirection: 'row', minHeight: 52 },
  hint: { flex: 1, alignSelf: 'center', paddingHorizontal: space.md, paddingVertical: space.xs },
  gaps: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: space.xs,
    pointerEvents: 'none',
  },
  gap: { width: 4, borderRadius: radius.pill },
  caret: { backgroundColor: colors.accentText },
}));
