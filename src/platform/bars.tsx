import { type ReactNode, startTransition, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
// The package's index would bundle every kind of chart.
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';

export interface BarsProps {
  columns: { value: number; color: string }[];
  /** Fixed, so that bars grow and shrink instead of the scale. */
  max: number;
  height: number;
  /** A bar takes this share of its column, up to `maxWidth`. */
  shape: { share: number; maxWidth: number; leftRadius: number; rightRadius: number };
}

function Chart({ columns, max, height, shape, width }: BarsProps & { width: number }): ReactNode {
  const slot = width / columns.length;
  const barWidth = Math.min(shape.maxWidth, slot * shape.share);
  const gap = slot - barWidth;
  return (
    <View style={{ position: 'absolute', left: gap / 2, pointerEvents: 'none' }}>
      <BarChart
        data={columns.map(({ value, color }) => ({ value, frontColor: color }))}
        maxValue={max}
        width={width}
        height={height}
        barWidth={barWidth}
        spacing={gap}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={shape.leftRadius}
        barBorderTopRightRadius={shape.rightRadius}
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
  );
}

export function Bars({ columns, max, height, shape }: BarsProps): ReactNode {
  const [width, setWidth] = useState(0);
  // The chart is slow to draw, so it follows the numbers instead of holding them up.
  const drawn = useDeferredValue(columns);
  return (
    <View style={{ height }} onLayout={({ nativeEvent: { layout } }) => startTransition(() => setWidth(layout.width))}>
      {width > 0 && <Chart columns={drawn} max={max} height={height} shape={shape} width={width} />}
    </View>
  );
}
