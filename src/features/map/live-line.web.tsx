import { useCallback, useRef } from 'react';
import { useCameraWatch } from '@/ui/live-camera';
import type * as contract from './live-line';

export const LiveLine: typeof contract.LiveLine = ({ live, trace, ...look }) => {
  const path = useRef<SVGPathElement>(null);
  useCameraWatch(
    live,
    trace,
    useCallback((line: string) => path.current?.setAttribute('d', line), []),
  );
  return <path ref={path} fill="none" {...look} />;
};
