import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Heading, Text } from './text';
import { leaf, space } from './theme';

interface GroupProps extends ViewProps {
  gap?: keyof typeof space;
}

/** Children one above the other. */
export function Column({ gap = 'md', style, ...props }: GroupProps): ReactNode {
  return <View {...props} style={[{ gap: space[gap] }, style]} />;
}

/** Children side by side. `wrap` lets them flow onto more lines; `spread` pushes them apart. */
export function Row({
  gap = 'sm',
  wrap = false,
  spread = false,
  style,
  ...props
}: GroupProps & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <View {...props} style={[styles.row, { gap: space[gap] }, wrap && styles.wrap, spread && styles.spread, style]} />
  );
}

/** Takes the room that is left in a row or column, and lets its text wrap. */
export function Fill({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.fill, style]} />;
}

/** `flush` leaves out padding and gaps, for a card of list rows. */
export function Card({ flush = false, style, ...props }: ViewProps & { flush?: boolean }): ReactNode {
  return <View {...props} style={[styles.card, flush ? styles.flush : styles.padded, style]} />;
}

interface SectionProps {
  title: string;
  hint?: string;
  /** Sits at the end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function Section({ title, hint, action, children, testID }: SectionProps): ReactNode {
  return (
    <Column gap="sm" testID={testID}>
      <Row wrap spread>
        <Heading style={styles.title}>{title}</Heading>
        {action}
      </Row>
      {hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1, minWidth: 0 },
  card: { ...leaf, backgroundColor: colors.surface },
  padded: { padding: space.lg, gap: space.md },
  flush: { paddingVertical: space.xs, overflow: 'hidden' },
  title: { flexShrink: 1 },
}));
