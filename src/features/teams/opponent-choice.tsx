import Crown from 'lucide-react-native/icons/crown';
import { type ReactNode, useState } from 'react';
import { alphasQuery } from '@/data/content/battle';
import { useCatalog } from '@/data/content/use-catalog';
import { useContent } from '@/data/content/use-content';
import type { Fighter } from '@/rules/teams';
import { splitEntryKey } from '@/schema/entry-key';
import type { TeamMember } from '@/schema/personal/battle';
import { Button } from '@/ui/button';
import { CreatureIcon } from '@/ui/creature-icon';
import { CreaturePicker } from '@/ui/creature-picker';
import { ElementBadge } from '@/ui/element';
import { FormChips } from '@/ui/form-chips';
import { Card, Row } from '@/ui/layout';
import { Picker, PickerButton } from '@/ui/picker';
import { FighterIcon } from './fighter-row';
import { LevelChoice } from './level-choice';
import { memberOf } from './members';

interface OpponentChoiceProps {
  opponent: Fighter | null;
  onChange: (opponent: TeamMember) => void;
}

export function OpponentChoice({ opponent, onChange }: OpponentChoiceProps): ReactNode {
  const { creatureById } = useCatalog();
  const alphas = useContent(alphasQuery, []) ?? [];
  const [picking, setPicking] = useState<'creature' | 'alpha' | null>(null);
  const close = (): void => setPicking(null);
  return (
    <Card>
      <PickerButton
        label="Opponent"
        value={opponent?.creature.name ?? 'Choose a creature'}
        leading={opponent && <FighterIcon fighter={opponent} />}
        onPress={() => setPicking('creature')}
      />
      <Row wrap spread>
        <Row wrap gap="xs">
          {opponent?.elements.map((id) => (
            <ElementBadge key={id} id={id} />
          ))}
        </Row>
        {alphas.length > 0 && (
          <Button label="Pick an alpha" kind="quiet" icon={Crown} onPress={() => setPicking('alpha')} />
        )}
      </Row>
      {opponent && (
        <>
          <FormChips
            creature={opponent.creature}
            formId={opponent.form?.id ?? null}
            onChange={(formId) => onChange({ ...memberOf(opponent), formId })}
          />
          <LevelChoice level={opponent.level} onChange={(level) => onChange({ ...memberOf(opponent), level })} />
        </>
      )}
      {picking === 'creature' && (
        <CreaturePicker
          title="Choose an opponent"
          selectedId={opponent?.creature.id}
          onPick={({ id }) => onChange({ creatureId: id, formId: null, level: opponent?.level ?? null })}
          onClose={close}
        />
      )}
      {picking === 'alpha' && (
        <Picker
          title="Alphas on the map"
          items={alphas}
          describe={({ entryKey, level }) => {
            const creature = creatureById.get(splitEntryKey(entryKey).id);
            return {
              subtitle: level === null ? creature?.name : `${creature?.name}, level ${level}`,
              leading: creature && <CreatureIcon creature={creature} size={44} />,
            };
          }}
          onPick={({ entryKey, level }) => onChange({ creatureId: splitEntryKey(entryKey).id, formId: null, level })}
          onClose={close}
        />
      )}
    </Card>
  );
}
