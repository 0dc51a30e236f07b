// gesture-handler's web layer reads styles and boxes for each handler on each event, which costs most of a frame.
import { meanBy } from 'es-toolkit/math';
import { useEffect, useRef } from 'react';
import {
  afterDoubleTap,
  afterFling,
  DOUBLE_TAP_MILLISECONDS,
  DOUBLE_TAP_POINTS,
  DRAG_POINTS,
  FLING_MILLISECONDS,
  LONG_PRESS_MILLISECONDS,
  panBy,
} from '@/rules/camera-moves';
import { zoomAbout } from '@/rules/map-camera';
import type { Point } from '@/schema/map-index';
import type * as contract from './camera-surface';
import { glideCamera, jumpCamera, readCamera } from './live-camera';
import { useLatest } from './use-latest';

/** A fling has the speed of this last stretch of the drag. */
const VELOCITY_MILLISECONDS = 100;

const minus = (one: Point, other: Point): Point => ({ x: one.x - other.x, y: one.y - other.y });
const apart = (one: Point, other: Point): number => Math.hypot(one.x - other.x, one.y - other.y);

function gripOf(fingers: Map<number, Point>): Point & { spread: number } {
  const points = [...fingers.values()];
  const middle = { x: meanBy(points, ({ x }) => x), y: meanBy(points, ({ y }) => y) };
  return { ...middle, spread: meanBy(points, (point) => apart(point, middle)) };
}

function followPointers(element: HTMLElement, props: () => contract.CameraSurfaceProps): () => void {
  const fingers = new Map<number, Point>();
  let middle: Point;
  let touch: 'tap' | 'drag' | 'hold' = 'tap';
  let trail: (Point & { time: number })[] = [];
  let waitingTap: Point | null = null;
  /** For the long press while a finger is down, and for the second tap after that. */
  let timer: ReturnType<typeof setTimeout>;

  const pointOf = (event: PointerEvent): Point => minus({ x: event.clientX, y: event.clientY }, middle);
  const become = (next: typeof touch): void => {
    clearTimeout(timer);
    waitingTap = null;
    touch = next;
    if (next === 'drag') props().listener?.onGrab();
  };

  const onDown = (event: PointerEvent): void => {
    if (event.button !== 0) return;
    const { live, listener } = props();
    const { x, y, width, height } = element.getBoundingClientRect();
    middle = { x: x + width / 2, y: y + height / 2 };
    if (event.isPrimary) fingers.clear();
    fingers.set(event.pointerId, pointOf(event));
    trail = [];
    jumpCamera(live, readCamera(live));
    if (fingers.size > 1) return become('drag');
    touch = 'tap';
    clearTimeout(timer);
    if (!listener) return;
    timer = setTimeout(() => {
      become('hold');
      listener.onLongPress(pointOf(event));
    }, LONG_PRESS_MILLISECONDS);
  };

  const onMove = (event: PointerEvent): void => {
    const last = fingers.get(event.pointerId);
    if (!last) return;
    if (touch === 'tap' && apart(last, pointOf(event)) >= DRAG_POINTS) become('drag');
    if (touch !== 'drag') return;
    // React would look for handlers on each of these.
    event.stopPropagation();
    const { stage, live } = props();
    const before = gripOf(fingers);
    const after = gripOf(fingers.set(event.pointerId, pointOf(event)));
    const factor = before.spread > 0 && after.spread > 0 ? after.spread / before.spread : 1;
    jumpCamera(live, zoomAbout(stage, panBy(stage, readCamera(live), minus(after, before)), factor, after));
    trail.push({ ...after, time: event.timeStamp });
  };

  const fling = (now: number): void => {
    const { stage, live } = props();
    const [first, last] = [trail.find(({ time }) => now - time < VELOCITY_MILLISECONDS), trail.at(-1)];
    if (!first || !last || first.time >= now || matchMedia('(prefers-reduced-motion: reduce)').matches) return;
    const { x, y } = minus(last, first);
    const seconds = (now - first.time) / 1000;
    const rest = afterFling(stage, readCamera(live), { x: x / seconds, y: y / seconds });
    if (rest) glideCamera(live, rest, FLING_MILLISECONDS);
  };

  const tap = (point: Point): void => {
    const { stage, live, listener } = props();
    if (!listener) return;
    const isSecond = waitingTap !== null && apart(waitingTap, point) < DOUBLE_TAP_POINTS;
    waitingTap = isSecond ? null : point;
    if (isSecond) {
      listener.onGrab();
      return glideCamera(live, afterDoubleTap(stage, readCamera(live), point));
    }
    timer = setTimeout(() => {
      waitingTap = null;
      listener.onTap(point);
    }, DOUBLE_TAP_MILLISECONDS);
  };

  const onUp = (event: PointerEvent): void => {
    if (!fingers.delete(event.pointerId)) return;
    clearTimeout(timer);
    if (fingers.size === 0 && event.type === 'pointerup') {
      if (touch === 'drag') fling(event.timeStamp);
      if (touch === 'tap') tap(pointOf(event));
    }
    trail = [];
  };

  // A mouse drag ends in a click on whatever it began on. A click from the keyboard has no `detail`.
  const onClick = (event: MouseEvent): void => {
    if (touch === 'drag' && event.detail > 0) event.stopPropagation();
  };

  const listening = new AbortController();
  const { signal } = listening;
  element.addEventListener('pointerdown', onDown, { signal });
  element.addEventListener('click', onClick, { signal, capture: true });
  element.addEventListener('contextmenu', (event) => fingers.size > 0 && event.preventDefault(), { signal });
  // Children that can be pressed need these to call off a long press. A map has none, and is spared their cost.
  window.addEventListener('touchmove', (event) => fingers.size > 0 && props().listener && event.stopPropagation(), {
    signal,
    capture: true,
  });
  window.addEventListener('pointermove', onMove, { signal, capture: true });
  window.addEventListener('pointerup', onUp, { signal });
  window.addEventListener('pointercancel', onUp, { signal });
  return () => {
    listening.abort();
    clearTimeout(timer);
  };
}

const GLASS = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  // A browser scrolls a box with hidden overflow to whatever has the focus, but not one that is clipped.
  overflow: 'clip',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
  cursor: 'grab',
} as const;

export const CameraSurface: typeof contract.CameraSurface = (props) => {
  const glass = useRef<HTMLDivElement>(null);
  const latest = useLatest(props);
  useEffect(() => followPointers(glass.current!, () => latest.current), [latest]);
  return (
    <div ref={glass} style={GLASS}>
      {props.children}
    </div>
  );
};
