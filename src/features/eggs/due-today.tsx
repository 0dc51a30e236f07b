import { sumBy } from 'es-toolkit/math';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Button, IconButton } from '@/ui/button';
import { formatCount, formatNumber } from '@/ui/format';
import { Card, Column, Row } from '@/ui/layout';
import { NextReset } from '@/ui/next-reset';
import { Text } from '@/ui/text';
import type { TrackedEgg, TrackerActions } from './use-trackers';

const CHANGE_RESET = { label: 'Change reset time', icon: Clock, kind: 'secondary', href: '/settings' } as const;

export function DueToday({ trackers, actions }: { trackers: TrackedEgg[]; actions: TrackerActions }): ReactNode {
  const waiting = trackers.filter(({ due }) => due > 0);
  const due = sumBy(waiting, (tracker) => tracker.due);
  return (
    <Card testID="due today">
      <Row wrap gap="lg">
        <Text variant="answer" tone={due > 0 ? 'accentText' : 'good'}>
          {formatNumber(due)}
        </Text>
        <Column gap="xs" style={styles.words}>
          <Text variant="name">
            {`${due === 1 ? 'pat' : 'pats'} due today${due > 0 ? `, for ${formatCount(waiting.length, 'egg')}` : ''}`}
          </Text>
          <NextReset />
        </Column>
      </Row>
      <Row>
        {due > 0 && (
          <Button label="Give all pats" kind="primary" style={styles.action} onPress={() => actions.patAll(waiting)} />
        )}
        {due > 0 ? <IconButton {...CHANGE_RESET} /> : <Button {...CHANGE_RESET} style={styles.action} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 }, action: { flex: 1 } });
