import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { IconButton } from '@/ui/button';
import { CreatureIcon } from '@/ui/creature-icon';
import { ElementMarks } from '@/ui/element';
import { FormChips } from '@/ui/form-chips';
import { Icon } from '@/ui/icon';
import { Fill } from '@/ui/layout';
import { creatureHref } from '@/ui/routes';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { leaf, space, tint, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { Cell, Cells } from './table-parts';
import type { Compared } from './use-compared';

interface HeadProps {
  column: Compared;
  /** Null takes the column out. */
  onChange: (column: Compared | null) => void;
}

function Head({ column: { creature, form }, onChange }: HeadProps): ReactNode {
  const [choosingForm, setChoosingForm] = useState(false);
  const look = form ?? creature;
  const color = useCatalog().elementById.get(look.elements[0] ?? '')?.color;
  const formName = form?.name ?? 'Usual';
  return (
    <Cell>
      <Fill style={[styles.head, color !== undefined && { backgroundColor: tint(color) }]}>
        <IconButton label={`Remove ${creature.name}`} icon={X} onPress={() => onChange(null)} style={styles.remove} />
        <Touchable href={creatureHref(creature.id, { form: form?.id })} style={styles.link}>
          <CreatureIcon creature={{ ...look, name: creature.name }} size={56} />
          <Text variant="label" center style={styles.name}>
            {creature.name}
          </Text>
          <ElementMarks ids={look.elements} size={20} />
        </Touchable>
        {creature.forms.length > 0 && (
          <Touchable
            aria-label={`Form of ${creature.name}: ${formName}`}
            onPress={() => setChoosingForm(true)}
            style={styles.form}
          >
            <Text variant="caption" center style={styles.name}>
              {formName}
            </Text>
            <Icon glyph={ChevronDown} size={14} />
          </Touchable>
        )}
      </Fill>
      {choosingForm && (
        <Sheet title={`Form of ${creature.name}`} onClose={() => setChoosingForm(false)}>
          <FormChips
            creature={creature}
            formId={form?.id ?? null}
            onChange={(formId) => {
              setChoosingForm(false);
              onChange({ creature, form: creature.forms.find(({ id }) => id === formId) ?? null });
            }}
          />
        </Sheet>
      )}
    </Cell>
  );
}

interface ColumnHeadsProps {
  columns: readonly Compared[];
  onChange: (columns: readonly Compared[]) => void;
}

export function ColumnHeads({ columns, onChange }: ColumnHeadsProps): ReactNode {
  return (
    <Cells>
      {columns.map((column, index) => (
        <Head
          key={index}
          column={column}
          onChange={(next) => onChange(columns.flatMap((other, at) => (at === index ? (next ?? []) : other)))}
        />
      ))}
    </Cells>
  );
}

const styles = StyleSheet.create({
  head: { ...leaf, flexBasis: 'auto', paddingBottom: space.sm },
  remove: { alignSelf: 'flex-end', marginBottom: -space.md, zIndex: 1 },
  link: { alignItems: 'center', gap: space.xs },
  name: { maxWidth: '100%', flexShrink: 1 },
  form: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', padding: 2 },
});
