import type { ReactNode } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import type { Creature } from '@/schema/catalog';
import { Monogram } from './monogram';
import { PackImage } from './pack-image';

interface CreatureIconProps {
  /** For a form, pass `{ ...form, name: creature.name }`. */
  creature: Pick<Creature, 'name' | 'elements' | 'icon'>;
  size: number;
}

export function CreatureIcon({ creature, size }: CreatureIconProps): ReactNode {
  const { elementById } = useCatalog();
  if (creature.icon !== null) return <PackImage path={creature.icon} size={size} />;
  return <Monogram name={creature.name} size={size} color={elementById.get(creature.elements[0] ?? '')?.color} />;
}
