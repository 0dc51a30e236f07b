import { attempt } from 'es-toolkit/util';
import type { LaunchNote } from './launch-note';

/** SQLite takes longer to start in a browser than all the rest of a launch. Without a note, the launch waits for it. */
export function launchNote<Value>(name: string): LaunchNote<Value> {
  const [, last] = attempt(() => JSON.parse(localStorage.getItem(name) ?? 'null') as Value | null);
  return {
    last,
    keep: (value) =>
      void attempt(() => {
        // First, so that a note that does not fit leaves no older one behind.
        localStorage.removeItem(name);
        if (value !== null) localStorage.setItem(name, JSON.stringify(value));
      }),
  };
}
