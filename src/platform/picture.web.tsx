import type { ReactNode } from 'react';
import type { PictureProps } from './picture';

/** One element each, where expo-image needs several and an SVG filter: the Dex shows dozens at launch. */
export function Picture({ uri, size, tintColor }: PictureProps): ReactNode {
  const box = { width: size, height: size, flexShrink: 0 };
  if (uri === null) return <div style={box} />;
  if (tintColor === undefined) {
    return <img src={uri} alt="" draggable={false} style={{ ...box, objectFit: 'contain', pointerEvents: 'none' }} />;
  }
  return <div style={{ ...box, backgroundColor: tintColor, mask: `url("${uri}") center / contain no-repeat` }} />;
}
