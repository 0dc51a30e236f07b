import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius } from '@/ui/theme';

export const MARKS = {
  taken: { label: 'Taken', glyph: Check, tone: 'onAccent' },
  available: { label: 'Available', glyph: Plus, tone: 'surface' },
  locked: { label: 'Locked', glyph: Lock, tone: 'muted' },
  unlocked: { label: 'Unlocked in game', glyph: Star, tone: 'surface' },
} as const;

type Mark = keyof typeof MARKS;

/** Tells a node's state by shape as well as colour. Decoration only. */
export function StateMark({ mark, style }: { mark: Mark } & Pick<ViewProps, 'style'>): ReactNode {
  return (
    <View style={[styles.mark, styles[mark], style]}>
      <Icon glyph={MARKS[mark].glyph} size={14} tone={MARKS[mark].tone} />
    </View>
  );
}

export function Legend(): ReactNode {
  return (
    <Row wrap>
      {(Object.keys(MARKS) as Mark[]).map((mark) => (
        <Row key={mark} gap="xs" style={styles.entry}>
          <StateMark mark={mark} />
          <Text variant="caption" style={styles.entry}>
            {mark === 'unlocked' ? 'In game' : MARKS[mark].label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  mark: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  taken: { backgroundColor: colors.accent },
  available: { backgroundColor: colors.text },
  locked: { backgroundColor: colors.raised },
  unlocked: { backgroundColor: colors.good },
  entry: { flexShrink: 1 },
}));
