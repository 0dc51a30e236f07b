import type { GestureResponderEvent } from 'react-native';

/** Whether the app should follow a pressed link itself. */
export function claimLinkPress(_event: GestureResponderEvent): boolean {
  return true;
}

/** Tells a screen reader that a link leads to where the player is. */
export const CURRENT_LINK_PROPS: object = { 'aria-selected': true };
