import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from './text';
import { space, TOUCH_TARGET } from './theme';
import { Touchable } from './touchable';

interface SegmentedProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice of two to four, all in view. */
export function Segmented<Value extends string>({ label, options, value, onChange }: SegmentedProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="name" tone={chosen ? 'onAccent' : 'muted'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: TOUCH_TARGET / 2, backgroundColor: colors.raised },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: TOUCH_TARGET / 2,
  },
  chosen: { backgroundColor: colors.accent },
}));
