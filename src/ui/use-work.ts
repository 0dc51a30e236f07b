import { startTransition, useEffect, useState } from 'react';
import { SLICE_MILLISECONDS, type Work } from '@/rules/work';

/** Five seconds of work. An ordinary search takes a few slices; a big team in a big pack may never end. */
const MAX_SLICES = 625;

export type Outcome<Result> = { status: 'working' | 'too-long' } | { status: 'done'; result: Result };

/** Runs the work in slices, so that the screen answers meanwhile. A new `start` abandons the last. */
export function useWork<Result>(start: () => Work<Result>): Outcome<Result> {
  const [ended, setEnded] = useState<{ start: typeof start; outcome: Outcome<Result> }>();
  useEffect(() => {
    const work = start();
    const end = (outcome: Outcome<Result>): void => startTransition(() => setEnded({ start, outcome }));
    const runSlice = (slicesLeft: number): void => {
      const sliceEnd = performance.now() + SLICE_MILLISECONDS;
      let step = work.next();
      while (!step.done && performance.now() < sliceEnd) step = work.next();
      if (step.done) end({ status: 'done', result: step.value });
      else if (slicesLeft === 1) end({ status: 'too-long' });
      else timer = setTimeout(runSlice, 0, slicesLeft - 1);
    };
    let timer = setTimeout(runSlice, 0, MAX_SLICES);
    return () => clearTimeout(timer);
  }, [start]);
  return ended?.start === start ? ended.outcome : { status: 'working' };
}
