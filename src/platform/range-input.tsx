import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';

export interface RangeInputProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  color: string;
  trackColor: string;
  height: number;
}

export function RangeInput({
  label,
  value,
  min,
  max,
  onChange,
  color,
  trackColor,
  height,
}: RangeInputProps): ReactNode {
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ min, max, now: value }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={color}
      thumbTintColor={color}
      maximumTrackTintColor={trackColor}
      style={{ flex: 1, height }}
    />
  );
}
