import { useWindowDimensions } from 'react-native';
import { textScale } from '@/platform/text-size';

/** In points of ordinary text. Any narrower, and the map's name and its count no longer share a line. */
const CRAMPED_WIDTH = 260;

/** Whether large text on a small screen would leave no map to see between the controls. */
export function useCramped(): boolean {
  return useWindowDimensions().width / textScale() < CRAMPED_WIDTH;
}
