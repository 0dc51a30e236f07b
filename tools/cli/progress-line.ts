import type { ProgressListener } from '../compiler/bundle/stage-bundle';

const TERMINAL_INTERVAL_MS = 100;
const LOG_INTERVAL_MS = 2000;

/** One line that rewrites itself on a terminal. In a log it adds a line now and then, so a short build adds none. */
export function progressLine(stream: NodeJS.WriteStream): { show: ProgressListener; clear: () => void } {
  let last = { step: '', time: Date.now() };
  const clear = (): void => {
    if (stream.isTTY) stream.write('\r\x1b[K');
  };
  const show: ProgressListener = ({ step, done, total }) => {
    const elapsed = Date.now() - last.time;
    const isDue = stream.isTTY ? step !== last.step || elapsed >= TERMINAL_INTERVAL_MS : elapsed >= LOG_INTERVAL_MS;
    if (!isDue) return;
    last = { step, time: Date.now() };
    clear();
    stream.write(`${step}${total > 1 ? `: ${done} of ${total}` : '…'}${stream.isTTY ? '' : '\n'}`);
  };
  return { show, clear };
}
