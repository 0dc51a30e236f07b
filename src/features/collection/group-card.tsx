import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { ElementMark } from '@/ui/element';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { leaf, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { Group } from './groups';
import { formatProgress } from './summary';

export function GroupCard({ group, onPress }: { group: Group; onPress: () => void }): ReactNode {
  const { subject, caught, total } = group;
  const element = 'color' in subject ? subject : undefined;
  return (
    <Touchable aria-label={`${subject.name}, ${formatProgress(group)} caught`} onPress={onPress} style={styles.card}>
      <Row wrap>
        {element ? <ElementMark element={element} size={28} /> : <Icon glyph={MapPin} tone="muted" />}
        <Text variant="name" style={styles.name}>
          {subject.name}
        </Text>
        {caught === total && <Icon glyph={CircleCheckBig} tone="good" />}
        <Text variant="label" tone="muted">
          {formatProgress(group)}
        </Text>
      </Row>
      <Column aria-hidden>
        <ProgressBar label={subject.name} value={caught} max={total} color={element?.color} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  card: { ...leaf, flexGrow: 1, gap: space.sm, margin: space.xs, padding: space.md, backgroundColor: colors.surface },
  name: { flexGrow: 1, flexShrink: 1 },
}));
