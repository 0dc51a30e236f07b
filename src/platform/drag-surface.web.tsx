import { type CSSProperties, type ReactNode, useEffect, useRef } from 'react';
import { type DragHandlers, type DragSurfaceProps, HOLD_MILLISECONDS, type Point, SLOP } from './drag-contract';

// Gesture Handler's web version needs touch scrolling switched off before a touch begins. Here the browser scrolls
// as usual, unless the finger first holds still.

/** Follows one press until it ends or `ended` is aborted. */
function followPress(
  press: PointerEvent,
  surface: HTMLElement,
  ghost: HTMLElement,
  handlers: DragHandlers,
): AbortController {
  const ended = new AbortController();
  const options = { signal: ended.signal, passive: false, capture: true };
  const { left, top } = surface.getBoundingClientRect();
  const pointOf = (event: PointerEvent): Point => ({ x: event.clientX - left, y: event.clientY - top });
  const start = pointOf(press);
  let lifted = false;

  const move = (point: Point): void => {
    ghost.style.transform = `translate(${point.x}px, ${point.y}px)`;
    handlers.move(point);
  };
  const lift = (): void => {
    lifted = handlers.lift(start);
    if (!lifted) return ended.abort();
    // The release then goes to the surface, and so is no click on what was pressed.
    surface.setPointerCapture(press.pointerId);
    return move(start);
  };
  const hold = press.pointerType === 'mouse' ? undefined : setTimeout(lift, HOLD_MILLISECONDS);
  ended.signal.addEventListener('abort', () => {
    clearTimeout(hold);
    handlers.cancel();
  });

  const onMove = (event: PointerEvent): void => {
    if (event.pointerId !== press.pointerId) return;
    const point = pointOf(event);
    if (!lifted && Math.hypot(point.x - start.x, point.y - start.y) > SLOP) {
      if (hold === undefined) lift();
      else ended.abort();
    }
    if (lifted) move(point);
  };
  const onUp = (): void => {
    handlers.drop();
    ended.abort();
  };
  const onCancel = (): void => {
    lifted = false;
    ended.abort();
  };
  const keepFromBrowser = (event: Event): void => {
    if (lifted && event.cancelable) event.preventDefault();
  };
  addEventListener('pointermove', onMove, options);
  addEventListener('pointerup', onUp, options);
  addEventListener('pointercancel', onCancel, options);
  addEventListener('keydown', ({ key }) => key === 'Escape' && ended.abort(), options);
  addEventListener('contextmenu', keepFromBrowser, options);
  // On the element itself: a touch's events stop bubbling once the list has taken that out of the page.
  press.target?.addEventListener('touchmove', keepFromBrowser, options);
  // It comes after the release, and would otherwise make a click.
  if (hold !== undefined) {
    press.target?.addEventListener('touchend', keepFromBrowser, { once: true });
  }
  return ended;
}

export function DragSurface({ handlers, ghost, children }: DragSurfaceProps): ReactNode {
  const surfaceRef = useRef<HTMLDivElement>(null);
  const ghostRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const [surface, follower] = [surfaceRef.current, ghostRef.current];
    if (!surface || !follower) return undefined;
    const unmounted = new AbortController();
    const options = { signal: unmounted.signal, passive: false };
    let current: AbortController | undefined;
    const onDown = (press: PointerEvent): void => {
      current?.abort();
      if (press.isPrimary && press.button === 0) current = followPress(press, surface, follower, handlers);
    };
    surface.addEventListener('pointerdown', onDown, options);
    surface.addEventListener('dragstart', (event) => event.preventDefault(), options);
    // A browser lets a touch's moves be cancelled only if a listener was there when it began.
    surface.addEventListener('touchmove', () => {}, options);
    return () => {
      current?.abort();
      unmounted.abort();
    };
  }, [handlers]);
  return (
    <div ref={surfaceRef} style={SURFACE}>
      {children}
      <div ref={ghostRef} style={GHOST}>
        {ghost}
      </div>
    </div>
  );
}

const SURFACE: CSSProperties = {
  position: 'relative',
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  overflow: 'hidden',
  userSelect: 'none',
  WebkitUserSelect: 'none',
  WebkitTouchCallout: 'none',
};

const GHOST: CSSProperties = { position: 'absolute', top: 0, left: 0, pointerEvents: 'none', willChange: 'transform' };
