import { clamp } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useColors } from './use-colors';

const HEIGHT = 8;

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  color?: string;
}

/** Print the numbers beside it. It is SVG because on the web each new style value rewrites the style sheet. */
export function ProgressBar({ label, value, max, color }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = max > 0 ? clamp((value / max) * 100, 0, 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.raised} />
        <Rect width={`${percent}%`} height={HEIGHT} rx={HEIGHT / 2} fill={color ?? colors.accent} />
      </Svg>
    </View>
  );
}
