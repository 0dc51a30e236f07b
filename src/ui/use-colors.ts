import { useUnistyles } from 'react-native-unistyles';
import type { Theme } from './theme';

/** The theme's colours as plain values, for props that are no style: SVG, icons, native controls. */
export function useColors(): Theme['colors'] {
  return useUnistyles().theme.colors;
}
