import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { textScale } from '@/platform/text-size';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

/** Four of these fit across 390 dp. Beyond that the table scrolls sideways. */
const MIN_COLUMN_WIDTH = 80;

/** On a line of its own, which leaves the whole width to the columns. */
export function RowLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="label" tone="muted" style={styles.label}>
      {children}
    </Text>
  );
}

export function Cells({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.cells}>{children}</View>;
}

export function Cell({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.cell, style]} />;
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: space.md },
  cells: { flexDirection: 'row', gap: space.xs },
  cell: { flexGrow: 1, flexBasis: 0, minWidth: MIN_COLUMN_WIDTH * textScale(), width: MIN_COLUMN_WIDTH * textScale() },
});
