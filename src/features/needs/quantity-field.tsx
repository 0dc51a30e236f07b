import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { textSize } from '@/platform/text-size';
import { MAX_QUANTITY } from '@/schema/personal/planners';
import { IconButton } from '@/ui/button';
import { formatNumber } from '@/ui/format';
import { Text } from '@/ui/text';
import { DISPLAY_FONT, radius, space, TOUCH_TARGET } from '@/ui/theme';

interface QuantityFieldProps {
  label: string;
  /** What is counted, for screen readers. */
  itemName: string;
  value: number;
  min: number;
  onChange: (value: number) => void;
}

/** A whole number to type or step. Each valid keystroke is saved. */
export function QuantityField({ label, itemName, value, min, onChange }: QuantityFieldProps): ReactNode {
  // Holds only text that cannot be saved, so that any change to the record shows.
  const [unsaved, setUnsaved] = useState<string | null>(null);
  const type = (text: string): void => {
    const valid = /^\s*\d+\s*$/.test(text) && Number(text) >= min && Number(text) <= MAX_QUANTITY;
    setUnsaved(valid ? null : text);
    if (valid) onChange(Number(text));
  };
  const step = (by: number): void => type(`${value + by}`);
  const refused = unsaved !== null && unsaved !== '';
  const name = `${label}: ${itemName}`;
  return (
    <View style={styles.field}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <View style={styles.stepper}>
        <IconButton label={`Lower ${name}`} icon={Minus} disabled={value <= min} onPress={() => step(-1)} />
        <TextInput
          aria-label={name}
          aria-invalid={refused}
          value={unsaved ?? `${value}`}
          onChangeText={type}
          onBlur={() => (unsaved === '' && min === 0 ? type('0') : setUnsaved(null))}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          style={styles.input}
        />
        <IconButton label={`Raise ${name}`} icon={Plus} disabled={value >= MAX_QUANTITY} onPress={() => step(1)} />
      </View>
      {refused && (
        <Text role="alert" variant="caption" tone="danger">
          {`Enter a whole number from ${min} to ${formatNumber(MAX_QUANTITY)}.`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  field: { flexGrow: 1, flexShrink: 1, flexBasis: textSize(150), gap: space.xs },
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.pill, backgroundColor: colors.raised },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    borderRadius: radius.md,
    textAlign: 'center',
    fontFamily: DISPLAY_FONT,
    fontSize: textSize(17),
    color: colors.text,
  },
}));
