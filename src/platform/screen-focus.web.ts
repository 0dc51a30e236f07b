import type * as contract from './screen-focus';

const lastFocused = new WeakMap<Element, HTMLElement>();
let isFirstScreen = true;

/** Back returns to the link that was followed. A field is left alone, since it would bring up a phone's keyboard. */
function focusWithin(screen: HTMLElement): void {
  const { activeElement } = document;
  if (screen.contains(activeElement) || activeElement?.closest('[aria-modal]')) return;
  const last = lastFocused.get(screen);
  const target = last?.isConnected && !last.matches('input') ? last : screen.querySelector('h1');
  if (target?.matches('h1')) target.tabIndex = -1;
  target?.focus({ preventScroll: true });
}

export const takeFocus: typeof contract.takeFocus = (header) => {
  const screen = (header as unknown as HTMLElement | null)?.parentElement;
  if (!screen) return undefined;
  const remember = ({ target }: FocusEvent): void => void lastFocused.set(screen, target as HTMLElement);
  screen.addEventListener('focusin', remember);

  // After the frame, since moving the focus would lay the new screen out ahead of it.
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = isFirstScreen ? 0 : requestAnimationFrame(() => (timer = setTimeout(focusWithin, 0, screen)));
  isFirstScreen = false;
  return () => {
    screen.removeEventListener('focusin', remember);
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
};
