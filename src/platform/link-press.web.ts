import type { GestureResponderEvent } from 'react-native';

/** A click with a modifier key is left to the browser, which opens a tab or window. */
export function claimLinkPress(event: GestureResponderEvent): boolean {
  const { metaKey, ctrlKey, shiftKey, altKey } = event as unknown as MouseEvent;
  if (metaKey || ctrlKey || shiftKey || altKey) return false;
  event.preventDefault();
  return true;
}

/** ARIA does not allow a link to be selected. */
export const CURRENT_LINK_PROPS: object = { 'aria-current': 'page' };
