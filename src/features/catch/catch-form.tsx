import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { textScale } from '@/platform/text-size';
import { HP_PERCENT } from '@/rules/catch';
import type { Documents } from '@/schema/content-tables';
import type { CatchInputs } from '@/schema/personal/battle';
import { IconButton } from '@/ui/button';
import { CreatureIcon } from '@/ui/creature-icon';
import { CreaturePicker } from '@/ui/creature-picker';
import { EntryIcon, REMOVED_IN_UPDATE } from '@/ui/entry-link';
import { FormChips } from '@/ui/form-chips';
import { Card, Row } from '@/ui/layout';
import { Picker, PickerButton } from '@/ui/picker';
import { creatureHref } from '@/ui/routes';
import { Slider } from '@/ui/slider';
import { TextField } from '@/ui/text-field';
import { space } from '@/ui/theme';
import { type Encounter, strengthIn } from './encounter';
import { formatFactor } from './wording';

const MAX_RATE_LENGTH = 12;

interface CatchFormProps {
  encounter: Encounter;
  catching: Documents['catching'];
  onChange: (change: CatchInputs) => void;
}

function RateField({ encounter, onChange }: Omit<CatchFormProps, 'catching'>): ReactNode {
  const { creature, typedRate, rate } = encounter;
  const packRate = creature?.catchRate ?? null;
  return (
    <TextField
      label="Base rate"
      value={typedRate}
      onChangeText={(text) => onChange({ creatureId: creature?.id, rate: text })}
      placeholder={packRate === null ? 'From 0 to 1' : String(packRate)}
      hint={packRate === null ? undefined : `Leave it empty to use the usual ${packRate}.`}
      error={rate === null && typedRate.trim() !== '' ? 'Type a number from 0 to 1, such as 0.25.' : null}
      inputMode="decimal"
      maxLength={MAX_RATE_LENGTH}
    />
  );
}

export function CatchForm({ encounter, catching: { pods, activities }, onChange }: CatchFormProps): ReactNode {
  const levels = useCatalog().pack.rules.catch.level;
  const [picking, setPicking] = useState<'creature' | 'pod' | 'activity' | null>(null);
  const { creature, form, pod, activity } = encounter;
  const close = (): void => setPicking(null);
  // A form changes the chance only through a pod's bonus against an element.
  const formMatters = creature?.forms.some(({ elements }) => elements.join() !== creature.elements.join());
  const rateField = creature && <RateField encounter={encounter} onChange={onChange} />;
  return (
    <Card style={styles.card}>
      <Row wrap>
        <View style={styles.half}>
          <PickerButton
            label="Creature"
            value={creature?.name ?? REMOVED_IN_UPDATE}
            leading={
              creature &&
              textScale() < 1.6 && <CreatureIcon creature={{ ...(form ?? creature), name: creature.name }} size={44} />
            }
            onPress={() => setPicking('creature')}
          />
        </View>
        {creature && (
          <IconButton
            label={`Open ${creature.name}`}
            icon={BookOpen}
            href={creatureHref(creature.id, { form: form?.id })}
          />
        )}
      </Row>
      {creature && formMatters && (
        <FormChips
          creature={creature}
          formId={form?.id ?? null}
          onChange={(formId) => onChange({ creatureId: creature.id, formId })}
        />
      )}
      {creature?.catchRate === null && rateField}
      <Slider
        label="HP remaining"
        unit="%"
        {...HP_PERCENT}
        value={encounter.hpPercent}
        onChange={(hpPercent) => onChange({ hpPercent })}
      />
      <Row wrap style={styles.pair}>
        {pods.length > 0 && (
          <View style={styles.half}>
            <PickerButton label="Pod" value={pod?.name ?? REMOVED_IN_UPDATE} onPress={() => setPicking('pod')} />
          </View>
        )}
        {activities.length > 0 && (
          <View style={styles.half}>
            <PickerButton
              label="Activity"
              value={activity?.name ?? REMOVED_IN_UPDATE}
              onPress={() => setPicking('activity')}
            />
          </View>
        )}
      </Row>
      <Slider
        label="Creature level"
        {...levels}
        value={encounter.creatureLevel}
        onChange={(creatureLevel) => onChange({ creatureLevel })}
      />
      <Slider
        label="Player level"
        {...levels}
        value={encounter.playerLevel}
        onChange={(playerLevel) => onChange({ playerLevel })}
      />
      {creature?.catchRate !== null && rateField}

      {picking === 'creature' && (
        <CreaturePicker selectedId={creature?.id} onPick={({ id }) => onChange({ creatureId: id })} onClose={close} />
      )}
      {picking === 'pod' && (
        <Picker
          title="Choose a pod"
          items={pods}
          selectedId={pod?.id}
          describe={(item) => ({
            subtitle: formatFactor(strengthIn(encounter, item).factor),
            leading: <EntryIcon entry={item} />,
          })}
          onPick={({ id }) => onChange({ podId: id })}
          onClose={close}
        />
      )}
      {picking === 'activity' && (
        <Picker
          title="What is it doing?"
          items={activities}
          selectedId={activity?.id}
          describe={({ multiplier }) => ({ subtitle: formatFactor(multiplier) })}
          onPick={({ id }) => onChange({ activityId: id })}
          onClose={close}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  pair: { alignItems: 'stretch' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 140 * textScale() },
});
