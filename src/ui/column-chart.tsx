import { memo, type ReactNode, startTransition, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
// The package's index would bundle every kind of chart.
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { StyleSheet } from 'react-native-unistyles';
import { radius } from './theme';

const MAX_BAR_WIDTH = 34;

interface ColumnChartProps {
  columns: { value: number; color: string }[];
  /** Fixed, so that bars grow and shrink instead of the scale. */
  max: number;
  height: number;
}

const Bars = memo(function Bars({ columns, max, height }: ColumnChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const slot = width / columns.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slot * 0.66);
  const gap = slot - barWidth;
  return (
    <View
      aria-hidden
      style={[styles.frame, { height }]}
      onLayout={({ nativeEvent }) => startTransition(() => setWidth(nativeEvent.layout.width))}
    >
      {width > 0 && (
        <View style={[styles.chart, { left: gap / 2 }]}>
          <BarChart
            data={columns.map(({ value, color }) => ({ value, frontColor: color }))}
            maxValue={Math.max(max, 1)}
            width={width}
            height={height}
            barWidth={barWidth}
            spacing={gap}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={radius.md}
            barBorderTopRightRadius={radius.sm / 2}
            yAxisExtraHeight={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            xAxisLabelsHeight={0}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        </View>
      )}
    </View>
  );
});

/** Bars in columns of equal width. Decoration only: print each column's name and number in a row below it. */
export function ColumnChart({ columns, ...size }: ColumnChartProps): ReactNode {
  // The chart is slow to draw, so it follows the numbers instead of holding them up.
  return <Bars {...size} columns={useDeferredValue(columns)} />;
}

const styles = StyleSheet.create(({ colors }) => ({
  frame: { overflow: 'hidden', borderBottomWidth: 1, borderColor: colors.border },
  chart: { position: 'absolute', pointerEvents: 'none' },
}));
