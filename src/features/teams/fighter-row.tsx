import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { Fighter, Hit } from '@/rules/teams';
import { IconButton } from '@/ui/button';
import { CreatureIcon } from '@/ui/creature-icon';
import { ElementMarks } from '@/ui/element';
import { formatMultiplier } from '@/ui/format';
import { Column } from '@/ui/layout';
import { ListRow, type ListRowProps } from '@/ui/list-row';
import { creatureHref } from '@/ui/routes';
import { nameOf } from './members';

export function FighterIcon({
  fighter: { creature, form },
  size = 44,
}: {
  fighter: Fighter;
  size?: number;
}): ReactNode {
  return <CreatureIcon creature={{ ...(form ?? creature), name: creature.name }} size={size} />;
}

export function fighterHref({ creature, form, level }: Fighter): string {
  return creatureHref(creature.id, { form: form?.id, level });
}

export function describeHit({ attack, multiplier }: Hit): string {
  return `${formatMultiplier(multiplier)} with ${attack.skillName}`;
}

/** A row that opens the creature's page. */
export function FighterRow({ fighter, ...props }: { fighter: Fighter } & Partial<ListRowProps>): ReactNode {
  return (
    <ListRow
      title={nameOf(fighter)}
      leading={
        <Column gap="xs" style={{ alignItems: 'center' }}>
          <FighterIcon fighter={fighter} />
          <ElementMarks ids={fighter.elements} size={18} />
        </Column>
      }
      href={fighterHref(fighter)}
      {...props}
    />
  );
}

export function AddButton({ fighter, onAdd }: { fighter: Fighter; onAdd: (newcomers: Fighter[]) => void }): ReactNode {
  return <IconButton label={`Add ${nameOf(fighter)}`} kind="secondary" icon={Plus} onPress={() => onAdd([fighter])} />;
}
