import HandHeart from 'lucide-react-native/icons/hand-heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { useDocument } from '@/data/content/use-content';
import { textSize } from '@/platform/text-size';
import type { Egg } from '@/schema/planners';
import { Badge, Notice } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { CreatureIcon } from '@/ui/creature-icon';
import { ElementMarks } from '@/ui/element';
import { EntryIcon } from '@/ui/entry-link';
import { formatChance } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Card, Column, Fill, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { NextReset } from '@/ui/next-reset';
import { NotFoundScreen } from '@/ui/not-found';
import { ProgressBar } from '@/ui/progress-bar';
import { useRouteParams } from '@/ui/route-params';
import { creatureHref, entryPageHref } from '@/ui/routes';
import { ScrollScreen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { describePats, eggRef, type Hatch, hatchesOf } from './egg-facts';
import { TrackerCard } from './tracker-card';
import { useTrackerActions, useTrackers } from './use-trackers';

function HatchRow({ creature, chance }: Hatch): ReactNode {
  const color = useCatalog().elementById.get(creature.elements[0] ?? '')?.color;
  return (
    <Touchable href={creatureHref(creature.id)} style={styles.hatch}>
      <CreatureIcon creature={creature} size={48} />
      <Fill>
        <Row wrap spread>
          <Row wrap style={styles.shrink}>
            <Text variant="name" style={styles.shrink}>
              {creature.name}
            </Text>
            <ElementMarks ids={creature.elements} size={18} />
          </Row>
          <Text variant="heading" tone="accentText">
            {formatChance(chance)}
          </Text>
        </Row>
        <View aria-hidden style={styles.bar}>
          <ProgressBar label={creature.name} value={chance} max={1} color={color} />
        </View>
      </Fill>
    </Touchable>
  );
}

function EggPage({ egg, eggs }: { egg: Egg; eggs: Egg[] }): ReactNode {
  const hatches = hatchesOf(egg, useCatalog());
  const trackers = useTrackers(eggs).filter((tracker) => tracker.egg === egg);
  const actions = useTrackerActions();
  const tracking = trackers.length > 0;
  return (
    <ScrollScreen title={egg.name} parent="/eggs">
      <Column>
        <Card>
          <Row wrap gap="lg">
            <EntryIcon entry={egg} size={80} />
            <Column gap="sm" style={styles.about}>
              <Badge kind="accent" icon={HandHeart} label={describePats(egg)} />
              {egg.description !== null && <Text tone="muted">{egg.description}</Text>}
            </Column>
          </Row>
        </Card>
        {trackers.map((tracker) => (
          <TrackerCard key={tracker.id} tracker={tracker} actions={actions} unnamed />
        ))}
        {tracking ? (
          <Row wrap spread>
            <NextReset />
            <Chip label="Track another" icon={Plus} onPress={() => actions.start(egg)} />
          </Row>
        ) : (
          <Button label="Start hatch tracker" kind="primary" icon={Plus} onPress={() => actions.start(egg)} />
        )}
      </Column>
      <Section title="Can hatch">
        {hatches.length === 0 ? (
          <Notice label="The game data does not say what this egg hatches." />
        ) : (
          <Card flush>
            {hatches.map((hatch) => (
              <HatchRow key={hatch.creature.id} {...hatch} />
            ))}
          </Card>
        )}
      </Section>
      <Section title="Pod effects">
        <Card>
          <Text tone={egg.podEffects === null ? 'muted' : 'text'}>
            {egg.podEffects ?? 'The game data does not say what pods do for this egg.'}
          </Text>
        </Card>
      </Section>
      <Card flush>
        <ListRow
          title="Where to get it"
          subtitle="Sources and related entries"
          leading={<Icon glyph={MapPin} size={24} tone="accentText" />}
          href={entryPageHref(eggRef(egg).key)}
        />
      </Card>
    </ScrollScreen>
  );
}

export function EggScreen(): ReactNode {
  const { id } = useRouteParams<'id'>();
  const eggs = useDocument('eggs');
  if (eggs === undefined) return null;
  const egg = eggs.find((each) => each.id === id);
  return egg ? <EggPage egg={egg} eggs={eggs} /> : <NotFoundScreen what="egg" id={id} />;
}

const styles = StyleSheet.create({
  about: { flexGrow: 1, flexShrink: 1, flexBasis: textSize(140), alignItems: 'flex-start' },
  hatch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  shrink: { flexShrink: 1 },
  bar: { paddingTop: space.xs },
});
