import { useCallback, useRef } from 'react';
import type { Camera } from '@/rules/map-camera';
import type * as contract from './camera-plane';
import { useCameraWatch } from './live-camera';

const PLANE = { position: 'absolute', left: '50%', top: '50%', transformOrigin: '0 0' } as const;

export const CameraPlane: typeof contract.CameraPlane = ({ live, pixelsPerPoint, size, children }) => {
  const plane = useRef<HTMLDivElement>(null);
  useCameraWatch(
    live,
    useCallback(
      ({ x, y, scale }: Camera) => `translate(${x}px, ${y}px) scale(${scale * (pixelsPerPoint ?? 1)})`,
      [pixelsPerPoint],
    ),
    useCallback((transform: string) => plane.current?.style.setProperty('transform', transform), []),
  );
  // The browser then moves the plane without drawing it again. That suits pictures, but a zoom would blur text.
  const willChange = pixelsPerPoint === undefined ? undefined : 'transform';
  return (
    <div ref={plane} style={{ ...PLANE, ...size, willChange }}>
      {children}
    </div>
  );
};
