import type { KeyboardEvent } from 'react';
import type { ViewProps } from 'react-native';
import type * as contract from './grid-keys';

export const gridProps: typeof contract.gridProps = (columns) => {
  const onKeyDown = (event: KeyboardEvent<HTMLElement>): void => {
    const cells = [...event.currentTarget.querySelectorAll<HTMLElement>('[role="button"]')];
    const at = cells.indexOf(event.target as HTMLElement);
    const step = {
      ArrowUp: -columns,
      ArrowDown: columns,
      ArrowLeft: at % columns > 0 ? -1 : 0,
      ArrowRight: at % columns < columns - 1 ? 1 : 0,
    }[event.key];
    if (step === undefined || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    cells[at + step]?.focus();
    cells[at + step]?.click();
  };
  return { onKeyDown } as unknown as ViewProps;
};

export const gridCellProps: typeof contract.gridCellProps = (isTabStop) => ({ tabIndex: isTabStop ? 0 : -1 });
