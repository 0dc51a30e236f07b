import { useSetMarkersDone } from '@/data/personal/use-done-markers';
import type { Marker } from '@/rules/marker-index';
import { offerUndo } from '@/ui/toast';

/** Marks one marker done or not done, and offers Undo. */
export function useTick(): (marker: Marker, done: boolean) => void {
  const setDone = useSetMarkersDone();
  return ({ id, name }, done) => offerUndo(`${name} marked ${done ? 'done' : 'not done'}`, setDone([id], done));
}
