import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { useRecords } from '@/data/personal/use-records';
import { textScale } from '@/platform/text-size';
import { NEW_TEAM_ID, teamDraftRecords, teamRecords, type TeamSlots } from '@/schema/personal/battle';
import { Button, IconButton } from '@/ui/button';
import { askForText } from '@/ui/dialogs';
import { REMOVED_IN_UPDATE } from '@/ui/entry-link';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Picker, PickerButton } from '@/ui/picker';
import { useShareLink } from '@/ui/share-link';
import { showToast } from '@/ui/toast';
import { creatureOf } from './members';
import type { OpenTeam } from './use-open-team';

const NEW_TEAM_NAME = 'New team';

function TeamPicker({ team, onClose }: { team: OpenTeam; onClose: () => void }): ReactNode {
  const catalog = useCatalog();
  const drafts = useRecords(teamDraftRecords);
  const saved = [...useRecords(teamRecords)]
    .map(([id, record]) => ({ id, ...record }))
    .sort((one, other) => other.updatedAt - one.updatedAt);
  const membersOf = (slots: TeamSlots): string =>
    slots.flatMap((slot) => (slot ? [creatureOf(slot, catalog)?.name ?? REMOVED_IN_UPDATE] : [])).join(', ');
  return (
    <Picker
      title="Your teams"
      items={[{ id: NEW_TEAM_ID, name: NEW_TEAM_NAME, slots: [] }, ...saved]}
      selectedId={team.id}
      describe={({ id, slots }) => {
        const draft = drafts.get(id);
        return {
          subtitle: draft ? `Unsaved: ${membersOf(draft) || 'no members'}` : membersOf(slots),
          leading: id === NEW_TEAM_ID && <Icon glyph={Plus} tone="accentText" />,
        };
      }}
      onPick={({ id }) => team.open(id)}
      onClose={onClose}
    />
  );
}

/** Which team is open, with what can be done to it as a whole. */
export function TeamBar({ team }: { team: OpenTeam }): ReactNode {
  const [picking, setPicking] = useState(false);
  const share = useShareLink('teams');
  const { name, slots } = team;
  const rename = async (initial: string): Promise<void> => {
    const typed = await askForText({ title: 'Rename team', label: 'Team name', initial, confirmLabel: 'Rename' });
    if (typed !== null) team.rename(typed);
  };
  return (
    <Row wrap gap="xs">
      <View style={styles.name}>
        <PickerButton
          label={name !== null && !team.hasChanges ? 'Saved team' : 'Unsaved team'}
          value={name ?? NEW_TEAM_NAME}
          onPress={() => setPicking(true)}
        />
      </View>
      <View style={styles.actions}>
        {name !== null && <IconButton label="Rename team" icon={Pencil} onPress={() => void rename(name)} />}
        <IconButton
          label="Share link"
          icon={Share2}
          disabled={slots.every((slot) => slot === null)}
          onPress={() => void share({ name: name ?? '', slots })}
        />
        {name !== null && <IconButton label="Delete team" icon={Trash} onPress={team.remove} />}
      </View>
      {picking && <TeamPicker team={team} onClose={() => setPicking(false)} />}
    </Row>
  );
}

export function SaveBar({ team }: { team: OpenTeam }): ReactNode {
  const initial = `Team ${useRecords(teamRecords).size + 1}`;
  const save = async (): Promise<void> => {
    const name = team.name ?? (await askForText({ title: 'Save team', label: 'Team name', initial }));
    if (name !== null && (await team.save(name))) showToast({ message: `Saved “${name}”` });
  };
  const isNew = team.name === null;
  return (
    <Row wrap>
      <Button label={isNew ? 'Clear' : 'Discard'} onPress={team.discardChanges} />
      <Button
        label={isNew ? 'Save team' : 'Save changes'}
        kind="primary"
        onPress={() => void save()}
        style={styles.save}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * textScale() },
  actions: { flexDirection: 'row' },
  save: { flexGrow: 1 },
});
