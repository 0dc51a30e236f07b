import type { RefObject } from 'react';
import type { ViewInstance } from 'react-native';
import type { Point } from '@/schema/map-index';

/** Points are from the middle of the view. */
export interface DesktopCommands {
  /** At once, since a wheel sends a stream of small steps. */
  wheel: (factor: number, focus: Point) => void;
  zoom: (factor: number) => void;
  pan: (by: Point) => void;
  /** Acts as a tap in the middle. */
  choose?: () => void;
  cancel?: () => void;
}

/** The wheel and the keyboard, which a phone does without. `commands` must keep its identity. */
export function useDesktopInput(_view: RefObject<ViewInstance | null>, _commands: DesktopCommands): void {}
