import { isPlaceholder } from '@/rules/share-references';
import { REMOVED_IN_UPDATE } from '@/ui/entry-link';

export const POOL_LABEL = 'Unranked';

/** A dusk sky, from the lantern's amber in the top row through rose to periwinkle. Dark ink reads on all of it. */
export function tierColor(row: number, rowCount: number): string {
  const depth = row / Math.max(1, rowCount - 1);
  const between = (top: number, bottom: number): number => Math.round(top + (bottom - top) * depth);
  return `hsl(${between(399, 230) % 360}, ${between(100, 62)}%, ${Math.round(61 + 19 * Math.sqrt(depth))}%)`;
}

/** What to call a creature that the pack lacks. */
export function missingName(creatureId: string): string {
  return isPlaceholder(creatureId) ? 'Unknown creature' : REMOVED_IN_UPDATE;
}
