import Check from 'lucide-react-native/icons/check';
import List from 'lucide-react-native/icons/list';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Swords from 'lucide-react-native/icons/swords';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { entryRefsQuery } from '@/data/content/entries';
import { useCatalog } from '@/data/content/use-catalog';
import { useContent } from '@/data/content/use-content';
import { useGameClock } from '@/data/personal/use-done-markers';
import { useDayReset } from '@/data/personal/use-game-day';
import { useRecords } from '@/data/personal/use-records';
import { MINUTE_MS, nextResetAfter } from '@/rules/game-day';
import type { Marker } from '@/rules/marker-index';
import { timerEnd } from '@/rules/respawn';
import { type EntryKey, entryKey, splitEntryKey } from '@/schema/entry-key';
import { markerDoneRecords } from '@/schema/personal/map';
import { Button } from '@/ui/button';
import { Chip, ChipGroup } from '@/ui/chip';
import { EntryChip } from '@/ui/entry-link';
import { Column, Row } from '@/ui/layout';
import { href } from '@/ui/routes';
import { Text } from '@/ui/text';
import { DropTable } from './drop-table';
import { describeMarker, formatDuration, formatPoint } from './marker-text';
import { Panel } from './panel';
import { useTick } from './use-tick';

function useRespawnText(marker: Marker, done: boolean): string {
  const tick = useRecords(markerDoneRecords).get(marker.id);
  const { now } = useGameClock();
  const reset = useDayReset();
  if (marker.respawn === 'never') return done ? 'Done' : 'One time';
  if (done && tick) {
    const back = marker.respawn === 'daily' ? nextResetAfter(now, reset) : timerEnd(marker, tick);
    return `Done · back in ${formatDuration(back - now)}`;
  }
  if (marker.respawn === 'daily') return `Respawns daily at ${reset.time}`;
  return `Respawns after ${formatDuration((marker.respawnMinutes ?? 0) * MINUTE_MS)}`;
}

function Links({ marker, onFindAll }: Pick<MarkerPanelProps, 'marker' | 'onFindAll'>): ReactNode {
  const { name, level, regionId } = marker;
  const keys = [marker.entryKey, regionId === null ? null : entryKey('regions', regionId)].filter(
    (key): key is EntryKey => key !== null,
  );
  const refs = useContent(entryRefsQuery, [keys]);
  const linked = marker.entryKey === null ? null : splitEntryKey(marker.entryKey);
  const creature = linked?.category === 'creatures' ? linked.id : null;
  return (
    <ChipGroup label="Links">
      {[...new Set(keys)]
        .flatMap((key) => refs?.get(key) ?? [])
        .map((entry) => (
          <EntryChip key={entry.key} entry={entry} />
        ))}
      {creature !== null && (
        <>
          <Chip label="Plan a team" icon={Swords} href={href('/teams', { opponent: creature, level })} />
          <Chip label="Catch chance" icon={Target} href={href('/catch', { creature, level })} />
        </>
      )}
      <Chip label="Show all like this" icon={List} onPress={() => onFindAll(name)} />
    </ChipGroup>
  );
}

interface MarkerPanelProps {
  marker: Marker;
  done: boolean;
  onFindAll: (name: string) => void;
  onClose: () => void;
}

export function MarkerPanel({ marker, done, onFindAll, onClose }: MarkerPanelProps): ReactNode {
  const subtitle = describeMarker(marker, useCatalog().regionById);
  const tick = useTick();
  const respawn = useRespawnText(marker, done);
  // A chest is opened for its drops, and a creature for the way to beat or catch it.
  const isCreature = marker.type === 'alpha' || marker.type === 'spawn';
  const links = <Links marker={marker} onFindAll={onFindAll} />;
  return (
    <Panel title={marker.name} subtitle={subtitle} look={marker.type} onClose={onClose}>
      <Row wrap spread>
        <Column gap="xs" style={{ flexShrink: 1 }}>
          <Text variant="name" selectable>
            {formatPoint(marker)}
          </Text>
          <Text variant="caption" tone={done ? 'good' : 'muted'}>
            {respawn}
          </Text>
        </Column>
        <Button
          label={done ? 'Mark not done' : 'Mark done'}
          icon={done ? RotateCcw : Check}
          kind={done ? 'secondary' : 'primary'}
          onPress={() => tick(marker, !done)}
        />
      </Row>
      {isCreature && links}
      {marker.dropTableId !== null && <DropTable tableId={marker.dropTableId} />}
      {marker.dropTableId === null && marker.type === 'chest' && (
        <Text tone="muted">This game data does not say what is in this chest.</Text>
      )}
      {!isCreature && links}
    </Panel>
  );
}
