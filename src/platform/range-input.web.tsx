import type { CSSProperties, ReactNode } from 'react';
import type { RangeInputProps } from './range-input';
import './range-input.css';

/** The browser's own slider: the community one has no keyboard support on the web. */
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
  const filled = max > min ? (value - min) / (max - min) : 1;
  return (
    <input
      type="range"
      className="range-input"
      aria-label={label}
      value={value}
      min={min}
      max={max}
      onChange={(event) => onChange(event.currentTarget.valueAsNumber)}
      style={{ height, '--fill': color, '--track': trackColor, '--filled': filled } as CSSProperties}
    />
  );
}
