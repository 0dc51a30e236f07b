import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, startTransition, useOptimistic } from 'react';
import { View } from 'react-native';
import { RangeInput } from '@/platform/range-input';
import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';
import { TOUCH_TARGET } from './theme';
import { useColors } from './use-colors';

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  /** Shown straight after the value, such as `%`. */
  unit?: string;
  onChange: (value: number) => void;
}

/** A whole number in a range, with steppers for the last few steps. */
export function Slider({ label, min, max, unit = '', ...props }: SliderProps): ReactNode {
  // The thumb and its number follow the finger at once, and whatever depends on them in the background.
  const [value, show] = useOptimistic(props.value);
  const onChange = (next: number): void =>
    startTransition(() => {
      show(next);
      props.onChange(next);
    });
  const colors = useColors();
  return (
    <View>
      <Row spread wrap>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Text variant="name" testID={`${label} value`}>{`${value}${unit}`}</Text>
      </Row>
      <Row gap="xs">
        <IconButton label={`Lower ${label}`} icon={Minus} disabled={value <= min} onPress={() => onChange(value - 1)} />
        <RangeInput
          label={label}
          value={value}
          min={min}
          max={max}
          onChange={onChange}
          color={colors.accent}
          trackColor={colors.outline}
          height={TOUCH_TARGET}
        />
        <IconButton label={`Raise ${label}`} icon={Plus} disabled={value >= max} onPress={() => onChange(value + 1)} />
      </Row>
    </View>
  );
}
