import type { ReactNode } from 'react';
import type { BarsProps } from './bars';

/** One element a bar. The phones' chart library would add 300 KB to the page, and a hundred elements to each chart. */
export function Bars({ columns, max, height, shape }: BarsProps): ReactNode {
  const bar = {
    width: `${(100 * shape.share) / columns.length}%`,
    maxWidth: shape.maxWidth,
    borderRadius: `${shape.leftRadius}px ${shape.rightRadius}px 0 0`,
  };
  return (
    <div style={{ height, display: 'flex', alignItems: 'flex-end', justifyContent: 'space-around', contain: 'strict' }}>
      {columns.map(({ value, color }, index) => (
        <div key={index} style={{ ...bar, height: (height * value) / max, backgroundColor: color }} />
      ))}
    </div>
  );
}
