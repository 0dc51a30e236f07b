import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { radius, space, TOUCH_TARGET } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const INK = { primary: 'onAccent', secondary: 'text', quiet: 'accentText', danger: 'danger' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Glyph;
  kind?: keyof typeof INK;
}

export function Button({ label, icon, kind = 'secondary', style, ...props }: ButtonProps): ReactNode {
  return (
    <Touchable {...props} style={[styles.button, styles[kind], style]}>
      {icon && <Icon glyph={icon} size={18} tone={INK[kind]} />}
      <Text variant="name" tone={INK[kind]} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A button that shows only its icon; `label` is what a screen reader says. */
export function IconButton({ label, icon, kind = 'quiet', style, ...props }: ButtonProps & { icon: Glyph }): ReactNode {
  return (
    <Touchable aria-label={label} {...props} style={[styles.iconButton, styles[kind], style]}>
      <Icon glyph={icon} size={22} tone={kind === 'quiet' ? 'text' : INK[kind]} />
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill } as const;

const styles = StyleSheet.create(({ colors }) => ({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  iconButton: { ...centred, width: TOUCH_TARGET, height: TOUCH_TARGET },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.raised },
  quiet: {},
  danger: { backgroundColor: colors.dangerSoft },
}));
