import type * as contract from './panel-attention';

export const holdAttention: typeof contract.holdAttention = (panel, close) => {
  const element = panel as unknown as HTMLElement;
  const opener = document.activeElement as HTMLElement | null;
  const onKey = (event: KeyboardEvent): void => {
    if (event.key === 'Escape') close?.();
  };
  element.addEventListener('keydown', onKey);
  element.focus({ preventScroll: true });
  return () => {
    element.removeEventListener('keydown', onKey);
    if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
  };
};
