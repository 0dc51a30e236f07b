import { useWindowDimensions } from 'react-native';
import { WIDE_WINDOW } from './theme';

export function useWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW;
}
