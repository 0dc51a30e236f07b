import zoneNames from '@vvo/tzdb/time-zones-names.json';
import { type ReactNode, useState } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { useDayReset } from '@/data/personal/use-game-day';
import { usePreference } from '@/data/personal/use-records';
import { parseResetTime } from '@/rules/game-day';
import { dayResetPreference } from '@/schema/personal/settings';
import { Notice } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card, Section } from '@/ui/layout';
import { NextReset } from '@/ui/next-reset';
import { Picker, PickerButton } from '@/ui/picker';
import { TextField } from '@/ui/text-field';

const DEVICE_ZONE = { id: '', name: 'Wherever this device is' };

const zoneName = (zone: string | null): string => zone?.replaceAll('_', ' ') ?? DEVICE_ZONE.name;

const ZONES = [DEVICE_ZONE, ...[...new Set(['UTC', ...zoneNames])].map((id) => ({ id, name: zoneName(id) }))];

function TimeField({ time, onChange }: { time: string; onChange: (time: string) => void }): ReactNode {
  const [draft, setDraft] = useState<string | null>(null);
  const [refused, setRefused] = useState(false);
  // Not on each key: a half-typed time could start a new day and clear today's pats.
  const commit = (): void => {
    if (draft === null) return;
    const parsed = parseResetTime(draft);
    setRefused(parsed === null);
    if (parsed === null) return;
    setDraft(null);
    if (parsed !== time) onChange(parsed);
  };
  return (
    <TextField
      label="Reset time"
      hint="24-hour time, such as 04:00."
      error={refused ? 'Enter a time from 00:00 to 23:59.' : null}
      value={draft ?? time}
      onChangeText={setDraft}
      onSubmitEditing={commit}
      onBlur={commit}
      keyboardType="numbers-and-punctuation"
      enterKeyHint="done"
      selectTextOnFocus
    />
  );
}

export function DayResetSection(): ReactNode {
  const packReset = useCatalog().pack.rules.dayReset;
  const [chosen, setChosen] = usePreference(dayResetPreference);
  const effectiveZone = useDayReset().zone;
  const [pickingZone, setPickingZone] = useState(false);
  const { time, zone } = chosen ?? packReset;
  return (
    <Section title="Daily reset" hint="When the game starts a new day. Pats and daily markers reset then.">
      <Card>
        <TimeField
          key={time}
          time={time}
          onChange={(next) => setChosen((current) => ({ ...(current ?? packReset), time: next }))}
        />
        <PickerButton label="Time zone" value={zoneName(zone)} onPress={() => setPickingZone(true)} />
        {zone !== effectiveZone && (
          <Notice kind="danger" label={`This device does not know ${zoneName(zone)}, so its own time zone is used.`} />
        )}
        <NextReset />
        {chosen !== null && (
          <Button
            label={`Follow the game data (${packReset.time} ${packReset.zone === null ? 'local time' : zoneName(packReset.zone)})`}
            onPress={() => setChosen(null)}
          />
        )}
      </Card>
      {pickingZone && (
        <Picker
          title="Time zone"
          items={ZONES}
          selectedId={zone ?? DEVICE_ZONE.id}
          onPick={({ id }) => setChosen((current) => ({ ...(current ?? packReset), zone: id || null }))}
          onClose={() => setPickingZone(false)}
        />
      )}
    </Section>
  );
}
