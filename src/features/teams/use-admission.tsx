import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { withNewcomers, withSlot } from '@/rules/team-slots';
import type { TeamMember } from '@/schema/personal/battle';
import { REMOVED_IN_UPDATE } from '@/ui/entry-link';
import { Picker } from '@/ui/picker';
import { useRouteParams } from '@/ui/route-params';
import { showToast } from '@/ui/toast';
import { FighterIcon } from './fighter-row';
import { creatureOf, type Lineup, linkedMember } from './members';
import type { OpenTeam } from './use-open-team';

interface Admission {
  admit: (newcomers: readonly TeamMember[]) => void;
  /** Asks who gives way, while a newcomer waits for a slot in a full team. */
  question: ReactNode;
}

/** Takes creatures into the open team: from suggestions, from counters, and from the route's `add`. */
export function useAdmission(team: OpenTeam, { occupants, emptySlots }: Lineup): Admission {
  const catalog = useCatalog();
  const navigation = useNavigation<{ setParams: (params: Record<string, undefined>) => void }>();
  const params = useRouteParams<'add' | 'form' | 'level'>();
  const [waiting, setWaiting] = useState<TeamMember>();
  const namesOf = (members: readonly TeamMember[]): string =>
    members.map((member) => creatureOf(member, catalog)?.name).join(', ');
  const admit: Admission['admit'] = (newcomers) => {
    if (emptySlots === 0) setWaiting(newcomers[0]);
    else team.editWithUndo(`Added ${namesOf(newcomers)}`, (slots) => withNewcomers(slots, newcomers));
  };

  const admitLinked = useEffectEvent((creatureId: string) => {
    // Out of the route at once, or a reload would add it again.
    navigation.setParams({ add: undefined, form: undefined, level: undefined });
    const member = linkedMember(creatureId, params, catalog);
    if (member) admit([member]);
    else showToast({ message: 'This game data has no such creature to add.' });
  });
  useEffect(() => {
    // oxlint-disable-next-line react/set-state-in-effect -- The route is the outside system, and this consumes its request.
    if (params.add) admitLinked(params.add);
  }, [params.add]);

  const question = waiting && (
    <Picker
      title={`The team is full. Who makes room for ${namesOf([waiting])}?`}
      items={occupants.map((occupant, index) => ({
        id: String(index),
        name: occupant?.creature?.name ?? REMOVED_IN_UPDATE,
        index,
        fighter: occupant?.fighter,
      }))}
      describe={({ fighter }) => ({ leading: fighter && <FighterIcon fighter={fighter} /> })}
      onPick={({ index, name }) =>
        team.editWithUndo(`${namesOf([waiting])} replaced ${name}`, (slots) => withSlot(slots, index, waiting))
      }
      onClose={() => setWaiting(undefined)}
    />
  );
  return { admit, question };
}
