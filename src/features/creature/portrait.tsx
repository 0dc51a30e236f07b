import Circle from 'lucide-react-native/icons/circle';
import { type ReactNode, startTransition, useOptimistic } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCollection, useMark } from '@/data/personal/use-collection';
import { textScale } from '@/platform/text-size';
import type { Creature, Form } from '@/schema/catalog';
import { Chip, ChipStrip } from '@/ui/chip';
import { CreatureIcon } from '@/ui/creature-icon';
import { ElementBadge } from '@/ui/element';
import { formatDexNumber } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { leaf, space, tint } from '@/ui/theme';

interface PortraitProps {
  creature: Creature;
  form: Form | undefined;
  color: string;
  onChooseForm: (id: string | null) => void;
}

export function Portrait({ creature, form, color, onChooseForm }: PortraitProps): ReactNode {
  const collection = useCollection();
  const mark = useMark();
  const formId = form?.id ?? null;
  // The chip answers at once, and the screens beneath that show the collection follow in the background.
  const [caught, showCaught] = useOptimistic(collection.has(creature.id, formId));
  const toggle = (): void =>
    startTransition(() => {
      showCaught(!caught);
      mark(creature.id, formId, !caught);
    });
  const shown = { ...(form ?? creature), name: creature.name };
  return (
    <Column gap="xs">
      <View style={[styles.plate, { backgroundColor: tint(color) }]}>
        <CreatureIcon creature={shown} size={shown.icon === null ? 88 : 128} />
        <Column gap="xs" style={[styles.facts, { flexBasis: 110 * textScale() }]}>
          <Text variant="title" tone="muted">
            {formatDexNumber(creature.number)}
          </Text>
          <Row wrap gap="xs" testID="creature-elements">
            {shown.elements.map((id) => (
              <ElementBadge key={id} id={id} />
            ))}
          </Row>
          <Row>
            <Chip label="Caught" icon={Circle} selected={caught} onPress={toggle} />
          </Row>
        </Column>
      </View>
      {creature.forms.length > 0 && (
        <ChipStrip label="Forms">
          {[{ id: null, name: 'Usual form' }, ...creature.forms].map(({ id, name }) => (
            <Chip key={id ?? ''} role="radio" label={name} selected={id === formId} onPress={() => onChooseForm(id)} />
          ))}
        </ChipStrip>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  plate: {
    ...leaf,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  facts: { flexGrow: 1, flexShrink: 1 },
});
