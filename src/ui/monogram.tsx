import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { drawnText } from '@/platform/drawn-text';
import { DISPLAY_FONT, inkOn } from './theme';

interface MonogramProps {
  name: string;
  size: number;
  /** A solid `#rrggbb` ground; by default a quiet one from the theme. */
  color?: string;
  /** By default, the name's first. */
  letters?: string;
}

/** Stands in for a picture that the pack lacks. */
export function Monogram({ name, size, color, letters }: MonogramProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size }, color !== undefined && { backgroundColor: color }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.letters, { fontSize: Math.round(size * 0.48) }, color !== undefined && { color: inkOn(color) }]}
        {...drawnText(letters ?? Array.from(name)[0] ?? '')}
      />
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: 999, backgroundColor: colors.raised },
  letters: { fontFamily: DISPLAY_FONT, color: colors.muted },
}));
