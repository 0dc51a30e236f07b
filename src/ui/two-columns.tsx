import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { space } from './theme';
import { useWideWindow } from './use-wide-window';

/** Two children: side by side in a wide window, otherwise one above the other. */
export function TwoColumns({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  const wide = useWideWindow();
  return (
    <View style={[styles.columns, wide && styles.sideBySide]}>
      <View style={wide && [styles.half, styles.staying]}>{first}</View>
      <View style={wide && styles.half}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: space.xl },
  sideBySide: { flexDirection: 'row' },
  // In a browser the first stays in view beside a longer second. The height leaves out the screen's header.
  staying: {
    _web: {
      position: 'sticky',
      top: 0,
      alignSelf: 'flex-start',
      maxHeight: 'calc(100vh - 92px)',
      overflowX: 'hidden',
      overflowY: 'auto',
      scrollbarWidth: 'thin',
    },
  },
  half: { flex: 1, minWidth: 0 },
});
