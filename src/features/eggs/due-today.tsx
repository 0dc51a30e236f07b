import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { formatCount, formatNumber } from '@/ui/format';
import { Card, Column, Row } from '@/ui/layout';
import { NextReset } from '@/ui/next-reset';
import { Text } from '@/ui/text';
import type { TrackedEgg, TrackerActions } from './use-trackers';

export function DueToday({ trackers, actions }: { trackers: TrackedEgg[]; actions: TrackerActions }): ReactNode {
  const waiting = trackers.filter(({ due }) => due > 0);
  const due = sumBy(waiting, (tracker) => tracker.due);
  return (
    <Card testID="due today">
      <Row wrap gap="lg">
        <Text variant="answer" tone={due > 0 ? 'accentText' : 'good'}>
          {formatNumber(due)}
        </Text>
        <Column gap="xs" style={{ flexShrink: 1 }}>
          <Text variant="name">
            {`${due === 1 ? 'pat' : 'pats'} due today${due > 0 ? `, for ${formatCount(waiting.length, 'egg')}` : ''}`}
          </Text>
          <NextReset />
        </Column>
      </Row>
      <Row wrap>
        {due > 0 && <Button label="Give all pats" kind="primary" onPress={() => actions.patAll(waiting)} />}
        <Button label="Reset time" kind={due > 0 ? 'quiet' : 'secondary'} href="/settings" />
      </Row>
    </Card>
  );
}
