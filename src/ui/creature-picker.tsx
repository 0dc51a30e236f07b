import type { ReactNode } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import type { Creature } from '@/schema/catalog';
import { CreatureIcon } from './creature-icon';
import { ElementMarks } from './element';
import { formatDexNumber } from './format';
import { Picker, type PickerProps } from './picker';

type CreaturePickerProps = Omit<PickerProps<Creature>, 'items' | 'describe' | 'title'> & {
  title?: string;
  /** By default, all of the pack's. */
  creatures?: readonly Creature[];
};

export function CreaturePicker({ title = 'Choose a creature', creatures, ...props }: CreaturePickerProps): ReactNode {
  const catalog = useCatalog();
  return (
    <Picker
      {...props}
      title={title}
      items={creatures ?? catalog.creatures}
      describe={(creature) => ({
        subtitle: formatDexNumber(creature.number),
        leading: <CreatureIcon creature={creature} size={44} />,
        trailing: <ElementMarks ids={creature.elements} />,
      })}
    />
  );
}
