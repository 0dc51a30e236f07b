import CircleOff from 'lucide-react-native/icons/circle-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { textScale } from '@/platform/text-size';
import { ElementMarks } from '@/ui/element';
import { REMOVED_IN_UPDATE } from '@/ui/entry-link';
import { Icon } from '@/ui/icon';
import { Fill, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { leaf, space, tint } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { fighterHref, FighterIcon } from './fighter-row';
import type { Occupant } from './members';

interface SlotProps {
  occupant: Occupant | null;
  number: number;
  /** Without it the slot is read-only, and a member links to its page. */
  onPress: (() => void) | undefined;
}

function Slot({ occupant, number, onPress }: SlotProps): ReactNode {
  const { elementById } = useCatalog();
  if (occupant === null && !onPress) {
    return (
      <View style={[styles.slot, styles.empty]}>
        <Text variant="label" tone="muted">
          Empty
        </Text>
      </View>
    );
  }
  if (occupant === null) {
    return (
      <Touchable aria-label={`Slot ${number}: Add creature`} onPress={onPress} style={[styles.slot, styles.empty]}>
        <Icon glyph={Plus} tone="accentText" />
        <Text variant="label" tone="accentText" style={styles.shrink}>
          Add creature
        </Text>
      </Touchable>
    );
  }

  const { member, creature, fighter } = occupant;
  const name = creature?.name ?? REMOVED_IN_UPDATE;
  const form = creature && !fighter ? `Form: ${REMOVED_IN_UPDATE}` : fighter?.form?.name;
  const level = member.level === null ? undefined : `Lv ${member.level}`;
  const color = elementById.get(fighter?.elements[0] ?? '')?.color;
  const content = (
    <>
      {fighter ? <FighterIcon fighter={fighter} size={48} /> : <Icon glyph={CircleOff} size={28} tone="muted" />}
      <Fill style={styles.details}>
        <Text variant="name">{name}</Text>
        {form !== undefined && <Text variant="caption">{form}</Text>}
        <Row wrap gap="xs">
          {fighter && <ElementMarks ids={fighter.elements} size={18} />}
          {level !== undefined && <Text variant="label">{level}</Text>}
        </Row>
      </Fill>
    </>
  );
  const style = [styles.slot, color === undefined ? styles.removed : { backgroundColor: tint(color) }];
  const press = onPress ? { onPress } : fighter && { href: fighterHref(fighter) };
  if (!press) return <View style={style}>{content}</View>;
  return (
    <Touchable
      aria-label={`Slot ${number}: ${[name, form, level].filter(Boolean).join(', ')}`}
      {...press}
      style={style}
    >
      {content}
    </Touchable>
  );
}

interface SlotGridProps {
  occupants: readonly (Occupant | null)[];
  onPress?: (index: number) => void;
}

export function SlotGrid({ occupants, onPress }: SlotGridProps): ReactNode {
  return (
    <Row wrap role="group" aria-label="Team slots" style={styles.grid}>
      {occupants.map((occupant, index) => (
        <Slot key={index} occupant={occupant} number={index + 1} onPress={onPress && (() => onPress(index))} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  grid: { alignItems: 'stretch' },
  slot: {
    ...leaf,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '40%',
    minWidth: Math.min(160 * textScale(), 280),
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  empty: { justifyContent: 'center', borderStyle: 'dashed', borderColor: colors.outline },
  removed: { backgroundColor: colors.raised },
  details: { gap: 2 },
  shrink: { flexShrink: 1 },
}));
