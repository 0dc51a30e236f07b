import type { GestureResponderEvent } from 'react-native';

/** Whether the app should follow a pressed link itself. */
export function claimLinkPress(_event: GestureResponderEvent): boolean {
  return true;
}
