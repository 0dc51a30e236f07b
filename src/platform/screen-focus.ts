import type { ViewInstance } from 'react-native';

/** Gives the focus to the screen with this header, now in front, and returns the clean-up. Phones do it themselves. */
export function takeFocus(_header: ViewInstance | null): (() => void) | undefined {
  return undefined;
}
