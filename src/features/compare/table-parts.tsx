import { memo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { textScale } from '@/platform/text-size';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

/** Four of these fit across 320 dp. With larger text, the cells of every row wrap alike. */
const MIN_COLUMN_WIDTH = 68;

/** On a line of its own, which leaves the whole width to the columns. */
export const RowLabel = memo(function RowLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="label" tone="muted" center style={styles.label}>
      {children}
    </Text>
  );
});

export function Cells({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.cells}>{children}</View>;
}

export function Cell({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.cell, style]} />;
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: space.md },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH * textScale() },
});
