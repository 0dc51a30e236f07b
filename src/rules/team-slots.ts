import { dropRightWhile } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { TeamMember, TeamSlots } from '@/schema/personal/battle';

/** As many slots as the pack's teams have. Members beyond that, from other game data, are kept. */
export function fitSlots(slots: TeamSlots, teamSize: number): TeamSlots {
  const length = Math.max(teamSize, dropRightWhile(slots, (slot) => slot === null).length);
  return Array.from({ length }, (_, index) => slots[index] ?? null);
}

export function withNewcomers(slots: TeamSlots, newcomers: readonly TeamMember[]): TeamSlots {
  const waiting = [...newcomers];
  return slots.map((slot) => slot ?? waiting.shift() ?? null);
}

export function withSlot(slots: TeamSlots, index: number, member: TeamMember | null): TeamSlots {
  return slots.map((slot, at) => (at === index ? member : slot));
}

/**
 * Reverses the change from `before` to `after` in the slots as they are `now`. A slot that was changed again since
 * stays as it is, and the member that would have returned to it takes an empty one, or is left out.
 */
export function undoSlots(before: TeamSlots, after: TeamSlots, now: TeamSlots): { slots: TeamSlots; leftOut: number } {
  const displaced: TeamMember[] = [];
  const reverted = fitSlots(now, before.length).map((current, index) => {
    const [old, replacement] = [before[index] ?? null, after[index] ?? null];
    if (isEqual(current, replacement)) return old;
    if (old?.creatureId === replacement?.creatureId) return current;
    if (current?.creatureId === replacement?.creatureId) return old;
    if (old && !now.some((member) => member?.creatureId === old.creatureId)) displaced.push(old);
    return current;
  });
  const room = reverted.filter((slot) => slot === null).length;
  return { slots: withNewcomers(reverted, displaced), leftOut: Math.max(0, displaced.length - room) };
}
