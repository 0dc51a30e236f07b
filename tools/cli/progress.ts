import type { ProgressListener } from '../compiler/bundle/stage-bundle';

const TERMINAL_INTERVAL_MS = 200;
const LOG_INTERVAL_MS = 5000;

/**
 * Runs a task under one line that rewrites itself on a terminal. In a log it adds a line now and then, so a short task
 * adds none. The seconds keep counting while one large map is cut.
 */
export async function withProgress<T>(
  stream: NodeJS.WriteStream,
  task: (show: ProgressListener) => Promise<T>,
): Promise<T> {
  const started = Date.now();
  const erase = stream.isTTY ? '\r\x1b[K' : '';
  let current = { step: '', done: 0, total: 1 };
  const draw = (): void => {
    const { step, done, total } = current;
    const seconds = Math.floor((Date.now() - started) / 1000);
    stream.write(
      `${erase}${step}${total > 1 ? `: ${done} of ${total}` : ''} (${seconds} s)${stream.isTTY ? '' : '\n'}`,
    );
  };
  const timer = setInterval(draw, stream.isTTY ? TERMINAL_INTERVAL_MS : LOG_INTERVAL_MS);
  try {
    return await task((progress) => {
      const isNewStep = progress.step !== current.step;
      current = progress;
      if (isNewStep && stream.isTTY) draw();
    });
  } finally {
    clearInterval(timer);
    stream.write(erase);
  }
}
