import { useWindowDimensions } from 'react-native';
import { textScale } from '@/platform/text-size';
import { contentWidth, space, WIDE_WINDOW } from './theme';

const RAIL_WIDTH = 80;

/** How many cells of this width fit across a `wide` screen. Larger text makes for fewer, wider cells. */
export function useColumnCount(minCellWidth: number): number {
  const { width } = useWindowDimensions();
  const room = Math.min(width >= WIDE_WINDOW ? width - RAIL_WIDTH : width, contentWidth.wide) - 2 * space.md;
  return Math.max(1, Math.floor(room / (minCellWidth * Math.max(1, textScale()))));
}
