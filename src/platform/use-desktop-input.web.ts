import { useEffect } from 'react';
import type * as contract from './use-desktop-input';

const KEY_STEP_POINTS = 120;
const WHEEL_PIXELS_PER_DOUBLING = 240;
/** A trackpad's pinch arrives as a wheel with Ctrl held, in far smaller steps. */
const PINCH_PIXELS_PER_DOUBLING = 70;
const PIXELS_PER_LINE = 33;

export const useDesktopInput: typeof contract.useDesktopInput = (view, commands) => {
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const keys: Record<string, (() => void) | undefined> = {
      ArrowLeft: () => commands.pan({ x: KEY_STEP_POINTS, y: 0 }),
      ArrowRight: () => commands.pan({ x: -KEY_STEP_POINTS, y: 0 }),
      ArrowUp: () => commands.pan({ x: 0, y: KEY_STEP_POINTS }),
      ArrowDown: () => commands.pan({ x: 0, y: -KEY_STEP_POINTS }),
      '+': () => commands.zoom(2),
      '=': () => commands.zoom(2),
      '-': () => commands.zoom(0.5),
      Enter: commands.choose,
      Escape: commands.cancel,
    };
    const onKey = (event: KeyboardEvent): void => {
      const command = keys[event.key];
      if (!command || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      command();
    };
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top, width, height } = element.getBoundingClientRect();
      const pixels = event.deltaMode === event.DOM_DELTA_PIXEL ? event.deltaY : event.deltaY * PIXELS_PER_LINE;
      const doublings = -pixels / (event.ctrlKey ? PINCH_PIXELS_PER_DOUBLING : WHEEL_PIXELS_PER_DOUBLING);
      commands.wheel(2 ** doublings, { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 });
    };
    const listening = new AbortController();
    element.addEventListener('keydown', onKey, { signal: listening.signal });
    element.addEventListener('wheel', onWheel, { passive: false, signal: listening.signal });
    return () => listening.abort();
  }, [view, commands]);
};
