import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useElements } from '@/data/content/use-catalog';
import { baseTotal } from '@/rules/stats';
import type { Creature } from '@/schema/catalog';
import { CreatureIcon } from '@/ui/creature-icon';
import { ElementMark } from '@/ui/element';
import { formatDexNumber } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { creatureHref } from '@/ui/routes';
import { Text } from '@/ui/text';
import { leaf, radius, space, tint } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface CreatureCardProps {
  creature: Creature;
  caught: boolean;
  showTotal: boolean;
}

export const CreatureCard = memo(function CreatureCard({ creature, caught, showTotal }: CreatureCardProps): ReactNode {
  const elements = useElements(creature.elements);
  const number = formatDexNumber(creature.number);
  const total = showTotal ? `Total ${baseTotal(creature.stats)}` : null;
  // The words on the card come first and in their order, so that voice control finds it by what it shows.
  const facts = [number, creature.name, total, ...elements.map(({ name }) => name), caught && 'caught'];
  return (
    <Touchable
      testID="creature-card"
      href={creatureHref(creature.id)}
      aria-label={facts.filter(Boolean).join(', ')}
      style={[styles.card, elements[0] && { backgroundColor: tint(elements[0].color) }]}
    >
      <View style={styles.top}>
        <Text variant="label" tone="muted" style={styles.number}>
          {number}
        </Text>
        {elements.map((element) => (
          <ElementMark key={element.id} element={element} size={20} />
        ))}
      </View>
      <CreatureIcon creature={creature} size={creature.icon === null ? 56 : 84} />
      <Text variant="name" center style={styles.name}>
        {creature.name}
      </Text>
      {total !== null && (
        <Text variant="caption" tone="muted">
          {total}
        </Text>
      )}
      {caught && (
        <View style={styles.caught}>
          <Icon glyph={Check} size={14} tone="surface" />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create(({ colors }) => ({
  card: { ...leaf, flexGrow: 1, alignItems: 'center', gap: 2, margin: space.xs, paddingVertical: space.sm },
  top: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: 10, paddingRight: 6 },
  number: { flex: 1 },
  name: { maxWidth: '100%', paddingHorizontal: 2 },
  caught: {
    position: 'absolute',
    top: 32,
    left: space.sm,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.good,
  },
}));
