import { ELEMENTS } from '../lore/elements';
import type { Species } from '../lore/roster';
import { nth } from '../random';
import { drawBadge } from './glyphs';

export function drawCreature(species: Species, form?: string): string {
  return drawBadge(form ? 'sparkles' : 'paw-print', ELEMENTS[nth(species.elements, 0)].color);
}
