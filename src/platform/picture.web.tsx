import type { ReactNode } from 'react';
import type { PictureProps } from './picture';

/** One element each, where expo-image needs several and an SVG filter: the Dex shows dozens at launch. */
export function Picture({ uri, size, tintColor }: PictureProps): ReactNode {
  const box = { width: size, height: size, flexShrink: 0 };
  if (uri === null) return <div style={box} />;
  if (tintColor === undefined) {
    const style = { ...box, objectFit: 'contain', pointerEvents: 'none' } as const;
    // Lazy, or every picture of a screen would start to load within the task that adds them.
    return <img loading="lazy" src={uri} alt="" draggable={false} style={style} />;
  }
  return <div style={{ ...box, backgroundColor: tintColor, mask: `url("${uri}") center / contain no-repeat` }} />;
}
