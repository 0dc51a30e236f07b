import type { ViewProps } from 'react-native';

// A phone's own focus search already moves through a grid by arrow keys, and it skips a view that has no tab stop.

/** Props for a grid of buttons, in which an arrow key presses the neighbour. */
export function gridProps(_columns: number): ViewProps {
  return {};
}

/** Props for one of its cells. Only one of them is a stop for the Tab key. */
export function gridCellProps(_isTabStop: boolean): Pick<ViewProps, 'tabIndex'> {
  return {};
}
