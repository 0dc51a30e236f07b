import { type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { textScale, textSize } from '@/platform/text-size';
import { STAT_KEYS, type Stats } from '@/schema/stats';
import { ColumnChart } from '@/ui/column-chart';
import { Text } from '@/ui/text';
import { space, tint } from '@/ui/theme';

const HEIGHT = 72;
/** Above this text size, six labels do not fit side by side. */
const MAX_COLUMN_SCALE = 1.2;
/** In a narrower window they fit only in smaller letters. */
const MIN_ROOMY_WIDTH = 360;

interface BarsProps {
  stats: Stats;
  max: number;
  color: string;
}

function Bars({ stats, max, color }: BarsProps): ReactNode {
  return <ColumnChart columns={STAT_KEYS.map((key) => ({ value: stats[key], color }))} max={max} height={HEIGHT} />;
}

/** The six stats as bars and as numbers. `ceiling` is drawn faintly behind them. */
export function StatChart({ stats, ceiling, max, color }: BarsProps & { ceiling?: Stats }): ReactNode {
  const { statLabels } = useCatalog().pack;
  const cell = textScale() > MAX_COLUMN_SCALE ? styles.wideCell : styles.cell;
  const tight = useWindowDimensions().width < MIN_ROOMY_WIDTH && textScale() <= MAX_COLUMN_SCALE;
  return (
    <View>
      {ceiling && (
        <View style={styles.behind}>
          <Bars stats={ceiling} max={max} color={tint(color, 0.22)} />
        </View>
      )}
      <View testID="stat-bars">
        <Bars stats={stats} max={max} color={color} />
      </View>
      <View style={styles.figures}>
        {STAT_KEYS.map((key) => (
          <View key={key} accessible style={cell}>
            <Text variant="name" center testID={`stat-${key}`}>
              {stats[key]}
            </Text>
            <Text variant="label" tone="muted" center style={tight && styles.tightLabel}>
              {statLabels[key]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: { position: 'absolute', top: 0, left: 0, right: 0 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: space.xs },
  cell: { flex: 1 },
  tightLabel: { fontSize: textSize(11) },
  wideCell: { width: '50%' },
});
