import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useElements } from '@/data/content/use-catalog';
import { textScale } from '@/platform/text-size';
import type { Collectable } from '@/rules/collection';
import { IconButton } from '@/ui/button';
import { CreatureIcon } from '@/ui/creature-icon';
import { formatDexNumber } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { creatureHref } from '@/ui/routes';
import { Text } from '@/ui/text';
import { leaf, space, tint } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

export function nameOf({ creature, form }: Collectable): string {
  return form ? `${creature.name}, ${form.name}` : creature.name;
}

interface ChecklistCardProps {
  item: Collectable;
  caught: boolean;
  onMark: (item: Collectable, caught: boolean) => void;
}

export const ChecklistCard = memo(function ChecklistCard({ item, caught, onMark }: ChecklistCardProps): ReactNode {
  const { creature, form } = item;
  const elements = useElements((form ?? creature).elements);
  const facts = [form?.name ?? formatDexNumber(creature.number), ...elements.map(({ name }) => name)];
  return (
    <View style={[styles.card, caught && elements[0] && { backgroundColor: tint(elements[0].color) }]}>
      <Touchable
        role="checkbox"
        aria-checked={caught}
        aria-label={[creature.name, ...facts].join(', ')}
        onPress={() => onMark(item, !caught)}
        style={styles.toggle}
      >
        <Icon glyph={caught ? CircleCheckBig : Circle} size={24} tone={caught ? 'good' : 'outline'} />
        <View style={!caught && styles.missing}>
          <CreatureIcon creature={form ? { ...form, name: creature.name } : creature} size={44} />
        </View>
        <View style={styles.names}>
          <Text variant="name">{creature.name}</Text>
          <Text variant="caption" tone="muted">
            {facts.join(' · ')}
          </Text>
        </View>
      </Touchable>
      <IconButton
        label={`Open ${nameOf(item)}`}
        icon={ChevronRight}
        href={creatureHref(creature.id, { form: form?.id })}
      />
    </View>
  );
});

const styles = StyleSheet.create(({ colors }) => ({
  card: {
    ...leaf,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    margin: space.xs,
    backgroundColor: colors.surface,
  },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.sm,
  },
  // Large text takes a line of its own below the picture.
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 110 * textScale() },
  missing: { opacity: 0.45 },
}));
