import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { textScale } from '@/platform/text-size';
import { Text } from '@/ui/text';
import { leaf, radius, space } from '@/ui/theme';
import type { Compared } from './use-compared';

/** Four of these fit across 320 dp. With larger text, the cells of every row wrap alike. */
const MIN_COLUMN_WIDTH = 68;

export function Cells({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.cells, style]} />;
}

export function Cell({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.cell, style]} />;
}

/** The label has a line of its own, which leaves the whole width to the columns. */
export function TableRow({
  label,
  testID,
  children,
}: {
  label: string;
  testID: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View testID={testID} style={styles.row}>
      <Text variant="label" tone="muted" center style={styles.label}>
        {label}
      </Text>
      <Cells>{children}</Cells>
    </View>
  );
}

/** Stays in view while the rows scroll. A screen reader hears the name in each cell instead. */
export function NamesRow({ columns }: { columns: readonly Compared[] }): ReactNode {
  return (
    <Cells aria-hidden style={styles.names}>
      {columns.map(({ creature }, index) => (
        <Cell key={index}>
          <Text variant="label" center numberOfLines={1}>
            {creature.name}
          </Text>
        </Cell>
      ))}
    </Cells>
  );
}

/** The rows are the scroll view's own children, so that the names can stick. This rounds them off as a card. */
export function TableEnd(): ReactNode {
  return <View style={styles.end} />;
}

const styles = StyleSheet.create(({ colors }) => ({
  row: { gap: 2, paddingVertical: 6, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  label: { paddingHorizontal: space.md },
  end: { ...leaf, height: radius.lg, borderTopLeftRadius: 0, borderTopRightRadius: 0, backgroundColor: colors.surface },
  names: {
    ...leaf,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    paddingVertical: space.sm,
    backgroundColor: colors.raised,
  },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH * textScale(), minWidth: 0 },
}));
