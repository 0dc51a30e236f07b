import { type ReactNode, useState } from 'react';
import type { AttackBook } from '@/rules/team-roster';
import { withSlot } from '@/rules/team-slots';
import { teamLevel } from '@/rules/teams';
import { CreaturePicker } from '@/ui/creature-picker';
import { MemberSheet } from './member-sheet';
import type { Lineup } from './members';
import { SlotGrid } from './slot-grid';
import type { OpenTeam } from './use-open-team';

interface SlotEditorProps {
  team: OpenTeam;
  lineup: Lineup;
  attacks: AttackBook;
}

export function SlotEditor({ team, lineup: { occupants, fighters }, attacks }: SlotEditorProps): ReactNode {
  const [open, setOpen] = useState<{ index: number; picking: boolean } | null>(null);
  const occupant = open && occupants[open.index];
  const level = teamLevel(fighters);
  const close = (): void => setOpen(null);
  return (
    <>
      <SlotGrid occupants={occupants} onPress={(index) => setOpen({ index, picking: occupants[index] === null })} />
      {open?.picking && (
        <CreaturePicker
          selectedId={occupant?.creature?.id}
          onClose={close}
          onPick={({ id }) => {
            const member = { creatureId: id, formId: null, level: occupant ? occupant.member.level : level };
            team.edit((slots) => withSlot(slots, open.index, member));
          }}
        />
      )}
      {occupant && !open.picking && (
        <MemberSheet
          occupant={occupant}
          learnable={attacks.get(occupant.creature?.id ?? '') ?? []}
          teamLevel={level}
          onChange={(member) => team.edit((slots) => withSlot(slots, open.index, member))}
          onReplace={() => setOpen({ ...open, picking: true })}
          onRemove={() => {
            close();
            const message = `${occupant.creature?.name ?? 'The creature'} left the team`;
            team.editWithUndo(message, (slots) => withSlot(slots, open.index, null));
          }}
          onClose={close}
        />
      )}
    </>
  );
}
