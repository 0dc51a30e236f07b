import { clamp } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { radius } from './theme';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  color?: string;
}

/** Print the numbers beside it. */
export function ProgressBar({ label, value, max, color }: ProgressBarProps): ReactNode {
  const percent = max > 0 ? clamp((value / max) * 100, 0, 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={[styles.filled, { width: `${percent}%` }, color !== undefined && { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  track: { alignSelf: 'stretch', height: 8, borderRadius: radius.pill, backgroundColor: colors.raised },
  filled: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
