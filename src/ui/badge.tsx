import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { radius, space } from './theme';

const INK = { neutral: 'muted', accent: 'accentText', danger: 'danger', good: 'good' } as const;

interface BadgeProps {
  label: string;
  kind?: keyof typeof INK;
  icon?: Glyph;
}

/** A short status that cannot be pressed. */
export function Badge({ label, kind = 'neutral', icon }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, styles[kind]]}>
      {icon && <Icon glyph={icon} size={14} tone={INK[kind]} />}
      <Text variant="label" tone={INK[kind]} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A sentence or two that must be noticed: a gap in the pack, a limit, an error. */
export function Notice({ label, kind = 'neutral', icon }: BadgeProps): ReactNode {
  return (
    <View role={kind === 'danger' ? 'alert' : undefined} style={[styles.notice, styles[kind]]}>
      {icon && <Icon glyph={icon} tone={INK[kind]} />}
      <Text style={styles.label}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  notice: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, borderRadius: radius.md },
  label: { flexShrink: 1 },
  neutral: { backgroundColor: colors.raised },
  accent: { backgroundColor: colors.accentSoft },
  danger: { backgroundColor: colors.dangerSoft },
  good: { backgroundColor: colors.goodSoft },
}));
