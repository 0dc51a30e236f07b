import BookOpen from 'lucide-react-native/icons/book-open';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { Fighter } from '@/rules/teams';
import type { Attack } from '@/schema/battle';
import type { TeamMember } from '@/schema/personal/battle';
import { Button } from '@/ui/button';
import { ElementBadge } from '@/ui/element';
import { REMOVED_IN_UPDATE } from '@/ui/entry-link';
import { FormChips } from '@/ui/form-chips';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { fighterHref } from './fighter-row';
import { LevelChoice } from './level-choice';
import type { Occupant } from './members';

const ACTION = { flexGrow: 1 };

/** Lists every attack at any level, so that the sheet keeps its height while the slider moves. */
function Attacks({ fighter, learnable }: { fighter: Fighter; learnable: readonly Attack[] }): ReactNode {
  if (learnable.length === 0) return <Text tone="muted">The game data lists no attacking skill for it.</Text>;
  return (
    <Column gap="xs">
      <Text variant="label" tone="muted">
        Its first attack of each element
      </Text>
      {learnable.map((attack) => {
        const known = fighter.attacks.includes(attack);
        const when = attack.level === null ? 'level unknown' : `${known ? 'from' : 'not until'} Lv ${attack.level}`;
        return (
          <Row key={attack.elementId} wrap testID="attack">
            <ElementBadge id={attack.elementId} />
            <Text
              variant="caption"
              tone={known ? 'text' : 'danger'}
              style={{ flexShrink: 1 }}
            >{`${attack.skillName}, ${when}`}</Text>
          </Row>
        );
      })}
    </Column>
  );
}

interface MemberSheetProps {
  occupant: Occupant;
  learnable: readonly Attack[];
  teamLevel: number | null;
  onChange: (member: TeamMember) => void;
  onReplace: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function MemberSheet({ occupant, learnable, teamLevel, onChange, ...actions }: MemberSheetProps): ReactNode {
  const { member, creature, fighter } = occupant;
  return (
    <Sheet title={creature?.name ?? REMOVED_IN_UPDATE} onClose={actions.onClose}>
      {fighter ? (
        <Attacks fighter={fighter} learnable={learnable} />
      ) : (
        <Text>
          {`The game data lacks this ${creature ? 'form' : 'creature'}, so it counts for nothing. It keeps its slot in case an update brings it back.`}
        </Text>
      )}
      {creature && (
        <>
          <FormChips
            creature={creature}
            formId={member.formId}
            onChange={(formId) => onChange({ ...member, formId })}
          />
          <LevelChoice
            level={member.level}
            suggested={teamLevel}
            onChange={(level) => onChange({ ...member, level })}
          />
        </>
      )}
      <Row wrap>
        {fighter && (
          <Button
            label="Details"
            icon={BookOpen}
            href={fighterHref(fighter)}
            onPress={actions.onClose}
            style={ACTION}
          />
        )}
        <Button label="Replace" icon={Replace} onPress={actions.onReplace} style={ACTION} />
        <Button label="Remove" kind="danger" icon={Trash} onPress={actions.onRemove} style={ACTION} />
      </Row>
    </Sheet>
  );
}
