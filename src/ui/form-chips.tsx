import type { ReactNode } from 'react';
import type { Creature } from '@/schema/catalog';
import { Chip, ChipGroup } from './chip';

interface FormChipsProps {
  creature: Creature;
  /** Null for the usual form. */
  formId: string | null;
  onChange: (formId: string | null) => void;
}

/** A choice among a creature's forms. Nothing for a creature that has only one. */
export function FormChips({ creature, formId, onChange }: FormChipsProps): ReactNode {
  if (creature.forms.length === 0 && formId === null) return null;
  return (
    <ChipGroup label={`Form of ${creature.name}`}>
      {[{ id: null, name: 'Usual form' }, ...creature.forms].map(({ id, name }) => (
        <Chip key={id ?? ''} role="radio" label={name} selected={id === formId} onPress={() => onChange(id)} />
      ))}
    </ChipGroup>
  );
}
