import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { useSetMarkersDone } from '@/data/personal/use-done-markers';
import { LongList } from '@/platform/long-list';
import type { Box } from '@/rules/map-camera';
import { boxAroundMarkers, type Progress } from '@/rules/marker-filter';
import { MARKER_TYPES } from '@/schema/map';
import { Button } from '@/ui/button';
import { Chip, ChipGroup } from '@/ui/chip';
import { formatCount } from '@/ui/format';
import { Column, Fill, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Sheet } from '@/ui/sheet';
import { Heading, Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { offerUndo } from '@/ui/toast';
import { Touchable } from '@/ui/touchable';
import type { FilterProps } from './filter-bar';
import { formatProgress, TYPE_NAMES } from './marker-text';
import { MarkerIcon } from './pictures';

function Meter({ name, progress, chosen }: { name: string; progress: Progress; chosen?: boolean }): ReactNode {
  return (
    <Fill>
      <Row wrap spread>
        <Text variant="name" tone={chosen ? 'accentText' : 'text'} style={styles.name}>
          {chosen ? `${name} (shown)` : name}
        </Text>
        <Text variant="label" tone="muted" testID={`${name} progress`}>
          {formatProgress(progress)}
        </Text>
      </Row>
      <View aria-hidden style={styles.bar}>
        <ProgressBar label={name} value={progress.done} max={progress.total} />
      </View>
    </Fill>
  );
}

interface ProgressSheetProps extends FilterProps {
  onFrame: (box: Box) => void;
  onClose: () => void;
}

export function ProgressSheet({ markers, settings, change, onFrame, onClose }: ProgressSheetProps): ReactNode {
  const { index, matching, remaining, done, byType, byRegion } = markers;
  const { hideDone, hideCaught } = settings;
  const setDone = useSetMarkersDone();
  const regions = useCatalog().regions.flatMap((region) => {
    const progress = byRegion.get(region.id);
    return progress ? { ...region, progress } : [];
  });
  const doneCount = matching.length - remaining.length;

  const reset = (): void => {
    const ids = Array.from(
      matching.filter((at) => done[at] === 1),
      (at) => index.idAt(at),
    );
    offerUndo(`${formatCount(ids.length, 'marker')} reset`, setDone(ids, false));
    onClose();
  };
  const toggleRegion = (regionId: string): void => {
    const chosen = settings.regionId !== regionId;
    change({ regionId: chosen ? regionId : null });
    const everything = Uint32Array.from(index.codes.keys());
    const box = boxAroundMarkers(
      index,
      everything.filter((at) => index.factAt('regionId', at) === regionId),
    );
    if (chosen && box) onFrame(box);
    onClose();
  };
  const header = (
    <Column style={styles.header}>
      <Row wrap spread>
        <Text variant="title" tone="accentText" style={styles.name}>
          {`${formatProgress({ done: doneCount, total: matching.length })} done`}
        </Text>
        <Button label="Reset these" icon={RotateCcw} kind="danger" disabled={doneCount === 0} onPress={reset} />
      </Row>
      <Text variant="caption" tone="muted">
        Of the markers in the current filter. A reset leaves all others as they are.
      </Text>
      <ChipGroup label="Hide">
        <Chip label="Hide done" selected={hideDone} onPress={() => change({ hideDone: !hideDone })} />
        {index.facts.type.values.includes('spawn') && (
          <Chip label="Hide caught spawns" selected={hideCaught} onPress={() => change({ hideCaught: !hideCaught })} />
        )}
      </ChipGroup>
      {byType.size > 0 && <Heading level={3}>By type</Heading>}
      {MARKER_TYPES.map((type) => {
        const progress = byType.get(type);
        return (
          progress && (
            <Row key={type} gap="md">
              <MarkerIcon look={type} />
              <Meter name={TYPE_NAMES[type].many} progress={progress} />
            </Row>
          )
        );
      })}
      {regions.length > 0 && (
        <Column gap="xs" style={styles.regions}>
          <Heading level={3}>By region</Heading>
          <Text variant="caption" tone="muted">
            Choose a region to show only its markers.
          </Text>
        </Column>
      )}
    </Column>
  );
  return (
    <Sheet title="Progress" onClose={onClose} tall>
      <LongList
        items={regions}
        keyOf={({ id }) => id}
        header={header}
        renderItem={({ id, name, progress }) => (
          <Touchable
            role="checkbox"
            aria-checked={id === settings.regionId}
            onPress={() => toggleRegion(id)}
            style={styles.region}
          >
            <Meter name={name} progress={progress} chosen={id === settings.regionId} />
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg },
  name: { flexShrink: 1 },
  bar: { paddingTop: space.xs },
  regions: { paddingTop: space.md },
  region: { flexDirection: 'row', minHeight: 48, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
