import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { radius, space, TOUCH_TARGET } from './theme';
import { Touchable, type TouchableProps } from './touchable';
import { useWideWindow } from './use-wide-window';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  /** Given, it makes the chip a checkbox; add `role="radio"` for one choice of several. */
  selected?: boolean;
  icon?: Glyph;
  /** In place of `icon`: a picture or an element's mark. */
  leading?: ReactNode;
}

/** A small pill to press: a filter, a choice or a link. */
export function Chip({ label, selected, icon, leading, ...props }: ChipProps): ReactNode {
  const ink = selected ? 'onAccent' : 'text';
  // A tick shows the choice without colour.
  const glyph = selected ? Check : icon;
  return (
    <Touchable
      {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
      {...props}
      style={styles.target}
    >
      <View style={[styles.pill, selected ? styles.selected : styles.resting]}>
        {leading}
        {glyph && <Icon glyph={glyph} size={16} tone={ink} />}
        <Text variant="label" tone={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the screen's edges. A mouse cannot, so a wide window wraps them. */
export function ChipStrip({ label, children }: { label: string; children: ReactNode }): ReactNode {
  if (useWideWindow()) return <ChipGroup label={label}>{children}</ChipGroup>;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that flow onto as many lines as they need. */
export function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
  resting: { backgroundColor: colors.raised },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  stripContent: { gap: space.sm, paddingHorizontal: space.lg, alignItems: 'center' },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
}));
