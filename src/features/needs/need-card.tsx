import { sumBy } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { type ItemSources, itemSourcesQuery } from '@/data/content/item-sources';
import { useContent } from '@/data/content/use-content';
import { textSize } from '@/platform/text-size';
import type { Need } from '@/rules/needs';
import type { EntryRef } from '@/schema/entry-key';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { EntryRow, REMOVED_IN_UPDATE, RemovedRow } from '@/ui/entry-link';
import { formatCount, formatNumber } from '@/ui/format';
import { Card, Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { entryPageHref, mapHref } from '@/ui/routes';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { QuantityField } from './quantity-field';
import type { NeedActions } from './use-need-actions';

function describeSources({ drops, asItem }: ItemSources): string {
  const first = (kind: 'sells' | 'gives', lead: string): string | undefined => {
    const [flow, ...more] = asItem.filter((each) => each.kind === kind);
    return flow && `${lead} ${flow.name}${more.length > 0 ? ` and ${more.length} more` : ''}`;
  };
  const places = sumBy(drops, (drop) => drop.markerCount);
  const ways = [
    drops[0] && `${formatCount(places, 'place')}, best from ${drops[0].name}`,
    first('sells', 'Sold by'),
    first('gives', 'From'),
  ];
  return ways.filter(Boolean).slice(0, 2).join(' · ') || 'The game data names no source';
}

interface NeedCardProps {
  need: Need;
  /** Undefined when an update removed the item. */
  item: EntryRef | undefined;
  actions: NeedActions;
}

/** Any change makes every need anew, so they are compared by value. */
export const NeedCard = memo(function NeedCard({ need, item, actions }: NeedCardProps): ReactNode {
  const { key, byHand, forTalents, owned, left } = need;
  const sources = useContent(itemSourcesQuery, [key]);

  const name = item?.name ?? REMOVED_IN_UPDATE;
  const total = byHand + forTalents;
  const remove = byHand > 0 && (
    <IconButton label={`Remove ${name}`} icon={Trash} onPress={() => actions.remove(key, name)} />
  );
  if (!item) {
    return (
      <Card flush>
        <RemovedRow subtitle={`Need ${formatNumber(total)}, own ${formatNumber(owned)}`} actions={remove} />
      </Card>
    );
  }
  const onMap = sources?.drops[0] && (
    <IconButton label={`Show ${name} on the map`} icon={MapPin} href={mapHref({ item: key })} />
  );
  return (
    <Card flush testID={`need ${name}`}>
      <EntryRow
        entry={item}
        href={entryPageHref(key)}
        subtitle={sources ? describeSources(sources) : ' '}
        subtitleLines={2}
        actions={
          (onMap || remove) && (
            <>
              {onMap}
              {remove}
            </>
          )
        }
      />
      <Column gap="sm" style={styles.counts}>
        <ProgressBar label={`${name} owned`} value={owned} max={total} />
        {/* The list reuses a card for other items, and half-typed text must not follow. */}
        <Row key={key} wrap style={styles.fields}>
          <View aria-live="polite" style={byHand > 0 ? styles.statusLine : styles.status}>
            {left === 0 ? (
              <Badge kind="good" icon={CircleCheck} label="Enough" />
            ) : (
              <Text variant="heading" tone="accentText">{`${formatNumber(left)} left`}</Text>
            )}
            <Text variant="caption" tone="muted" style={styles.total}>
              {`Need ${formatNumber(total)}`}
              {forTalents > 0 && (byHand > 0 ? ` (${formatNumber(forTalents)} for talents)` : ' for talents')}
            </Text>
          </View>
          {byHand > 0 && (
            <QuantityField
              label={forTalents > 0 ? 'Extra need' : 'Need'}
              itemName={name}
              value={byHand}
              min={1}
              onChange={(quantity) => actions.setNeeded(key, quantity)}
            />
          )}
          <QuantityField
            label="Own"
            itemName={name}
            value={owned}
            min={0}
            onChange={(quantity) => actions.setOwned(key, quantity)}
          />
        </Row>
      </Column>
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  counts: { paddingHorizontal: space.lg, paddingBottom: space.md },
  status: { flexGrow: 1, flexShrink: 1, flexBasis: textSize(90), alignSelf: 'center', alignItems: 'flex-start' },
  statusLine: {
    width: '100%',
    minHeight: 26,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  total: { maxWidth: '100%' },
  fields: { alignItems: 'flex-start' },
});
