import CircleCheck from 'lucide-react-native/icons/circle-check';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { textSize } from '@/platform/text-size';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { EntryRow, RemovedRow } from '@/ui/entry-link';
import { formatCount } from '@/ui/format';
import { Card, Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { eggRef } from './egg-facts';
import type { TrackedEgg, TrackerActions } from './use-trackers';

interface TrackerCardProps {
  tracker: TrackedEgg;
  actions: TrackerActions;
  /** On the egg's own page, where its name would only repeat the title. */
  unnamed?: boolean;
}

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** "Jan 6, 09:05". The first use of `Intl` for a date would hold the screen up for longer than a frame. */
function formatStart(instant: number): string {
  const date = new Date(instant);
  return `${MONTHS[date.getMonth()]} ${date.getDate()}, ${date.toTimeString().slice(0, 5)}`;
}

function Pats({ tracker, actions, name }: TrackerCardProps & { name: string }): ReactNode {
  const { pats, limit } = tracker;
  const atLimit = pats === limit;
  return (
    <Column gap="sm" style={styles.pats}>
      {limit !== null && <ProgressBar label={`Pats given to ${name} today`} value={pats} max={limit} />}
      <Row wrap gap="xs">
        <Text variant="name" aria-live="polite" style={styles.count}>
          {`${limit === null ? formatCount(pats, 'pat') : `${pats} of ${formatCount(limit, 'pat')}`} today`}
        </Text>
        <IconButton
          label={`Undo a pat for ${name}`}
          icon={Undo2}
          disabled={pats === 0}
          onPress={() => actions.pat(tracker, -1)}
        />
        <Button
          label="Pat"
          aria-label={`Pat ${name}`}
          icon={HandHeart}
          disabled={atLimit}
          onPress={() => actions.pat(tracker, 1)}
        />
      </Row>
      <Row role="status">{atLimit && <Badge kind="good" icon={CircleCheck} label="Daily limit reached" />}</Row>
    </Column>
  );
}

export function TrackerCard({ tracker, actions, unnamed = false }: TrackerCardProps): ReactNode {
  const { egg, record, limit } = tracker;
  const started = `Started ${formatStart(record.startedAt)}`;
  const stop = (
    <IconButton label={`Stop tracking ${egg?.name ?? 'this egg'}`} icon={Trash} onPress={() => actions.stop(tracker)} />
  );
  return (
    <Card flush testID="hatch tracker">
      {!egg && <RemovedRow subtitle={started} actions={stop} />}
      {egg && unnamed && <ListRow title="Hatching" subtitle={started} actions={stop} />}
      {egg && !unnamed && <EntryRow entry={eggRef(egg)} subtitle={started} actions={stop} />}
      {egg && limit !== 0 && <Pats tracker={tracker} actions={actions} name={egg.name} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  pats: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  count: { flexGrow: 1, flexShrink: 1, flexBasis: textSize(100) },
});
