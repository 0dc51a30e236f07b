import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Bars, type BarsProps } from '@/platform/bars';
import { radius } from './theme';

const SHAPE = { share: 0.66, maxWidth: 34, leftRadius: radius.md, rightRadius: radius.sm / 2 };

/** Bars in columns of equal width. Decoration only: print each column's name and number in a row below it. */
export function ColumnChart({ columns, max, height }: Omit<BarsProps, 'shape'>): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <Bars columns={columns} max={Math.max(max, 1)} height={height} shape={SHAPE} />
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  frame: { overflow: 'hidden', borderBottomWidth: 1, borderColor: colors.border },
}));
