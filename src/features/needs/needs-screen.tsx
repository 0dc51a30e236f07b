import { partition } from 'es-toolkit/array';
import { useNavigation } from 'expo-router';
import Backpack from 'lucide-react-native/icons/backpack';
import Network from 'lucide-react-native/icons/network';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { entryRefsQuery } from '@/data/content/entries';
import { defineQuery, useContent, useDocument } from '@/data/content/use-content';
import { type Needs, useNeeds } from '@/data/personal/use-needs';
import { useTalentPlans } from '@/data/personal/use-talent-plans';
import { LongList } from '@/platform/long-list';
import type { EntryKey } from '@/schema/entry-key';
import type { TalentTree } from '@/schema/planners';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { formatCount, formatNumber } from '@/ui/format';
import { Card, Column, Row } from '@/ui/layout';
import { useRouteParams } from '@/ui/route-params';
import { href } from '@/ui/routes';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { ItemPicker } from './item-picker';
import { LinkedPlans, PlanPicker } from './linked-plans';
import { NeedCard } from './need-card';
import { type NeedActions, useNeedActions } from './use-need-actions';

/** Null for an item that the pack lacks, which tells it from one that is still being read. */
const neededItemsQuery = defineQuery('neededItems', async (database, keys: EntryKey[]) => {
  const found = await entryRefsQuery.run(database, keys);
  return new Map(keys.map((key) => [key, found.get(key) ?? null]));
});

/** Follows `?add=<entry key>` once, so that a reload does not bring back an item that was removed. */
function useAddFromLink(add: NeedActions['add']): void {
  const navigation = useNavigation<{ setParams: (params: { add: undefined }) => void }>();
  const key = useRouteParams<'add'>().add as EntryKey | undefined;
  const found = useContent(entryRefsQuery, [key ? [key] : []]);
  useEffect(() => {
    if (!key || !found) return;
    if (found.has(key)) add(key);
    else showToast({ message: 'The game data has no such item.' });
    navigation.setParams({ add: undefined });
  }, [key, found, add, navigation]);
}

function Summary({ left, total }: { left: number; total: number }): ReactNode {
  const hasMaps = Boolean(useDocument('maps')?.length);
  return (
    <Card testID="needs summary">
      <Row wrap gap="lg">
        <Text variant="answer" tone={left > 0 ? 'accentText' : 'good'}>
          {formatNumber(left)}
        </Text>
        <Text variant="name" style={styles.shrink}>
          {left > 0 ? `of ${formatCount(total, 'item')} still to gather` : 'left to gather: you have it all'}
        </Text>
      </Row>
      {left > 0 && hasMaps && (
        <Button label="Plan a route" kind="primary" icon={Route} href={href('/map', { route: 'needs' })} />
      )}
    </Card>
  );
}

function NeedList({ needs, trees }: { needs: Needs; trees: TalentTree[] }): ReactNode {
  const actions = useNeedActions();
  useAddFromLink(actions.add);
  const [linked, unlinked] = partition(useTalentPlans(trees), (plan) => plan.inNeeds);
  const [picking, setPicking] = useState<'item' | 'plan' | null>(null);
  const items = useContent(neededItemsQuery, [needs.all.map(({ key }) => key)], { keepPrevious: true });
  if (!items) return null;

  const shown = needs.all.filter(({ key }) => items.has(key));
  const present = shown.filter(({ key }) => items.get(key));
  const empty = needs.all.length === 0;
  const close = (): void => setPicking(null);
  const addButtons = (
    <Row wrap style={empty && styles.centred}>
      <Button
        label="Add an item"
        kind={empty ? 'primary' : 'secondary'}
        icon={Plus}
        onPress={() => setPicking('item')}
      />
      {unlinked.length > 0 && <Button label="Add a plan" icon={Network} onPress={() => setPicking('plan')} />}
      {trees.length > 0 && linked.length + unlinked.length === 0 && (
        <Button label="Plan talents" icon={Network} href="/talents" />
      )}
    </Row>
  );
  return (
    <>
      <LongList
        items={shown}
        keyOf={({ key }) => key}
        rowHeight={160}
        renderItem={(need) => (
          <View style={styles.line}>
            <NeedCard need={need} item={items.get(need.key) ?? undefined} actions={actions} />
          </View>
        )}
        header={
          <Column gap="sm" style={styles.line}>
            {present.length > 0 && (
              <Summary left={present.filter(({ left }) => left > 0).length} total={present.length} />
            )}
            {linked.length > 0 && <LinkedPlans trees={trees} plans={linked} />}
            {empty ? (
              <EmptyState
                icon={Backpack}
                title="Nothing to gather"
                message="Add an item or a talent plan, enter what you own, and get a route to the rest."
              >
                {addButtons}
              </EmptyState>
            ) : (
              addButtons
            )}
          </Column>
        }
      />
      {picking === 'item' && <ItemPicker onPick={actions.add} onClose={close} />}
      {picking === 'plan' && <PlanPicker trees={trees} plans={unlinked} onClose={close} />}
    </>
  );
}

export function NeedsScreen(): ReactNode {
  const needs = useNeeds();
  const trees = useDocument('talents');
  return (
    <Screen title="Needs" parent="/tools">
      {needs && trees && <NeedList needs={needs} trees={trees} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  shrink: { flexShrink: 1 },
  centred: { justifyContent: 'center' },
});
