import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { baseTotal } from '@/rules/stats';
import { undoMove } from '@/rules/tier-undo';
import { moveCreature, placeOf, POOL } from '@/rules/tiers';
import { Button, IconButton } from '@/ui/button';
import { ElementBadge } from '@/ui/element';
import { formatDexNumber, formatNumber } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Column, Fill, Row } from '@/ui/layout';
import { creatureHref } from '@/ui/routes';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { leaf, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { missingName, POOL_LABEL, tierColor } from './tier-look';
import { Face } from './tile';
import type { TierLists } from './use-tier-lists';

interface MoveSheetProps {
  creatureId: string;
  lists: TierLists;
  /** While going through the pool: the sheet stays open after a move, and a creature can be skipped. */
  inTurn?: { left: number; skip: () => void };
  onClose: () => void;
}

/** Tap-to-move: all that a drag can do, for a thumb, a keyboard or a screen reader. */
export function MoveSheet({ creatureId, lists, inTurn, onClose }: MoveSheetProps): ReactNode {
  const { rows } = lists.list;
  const creature = useCatalog().creatureById.get(creatureId);
  const name = creature?.name ?? missingName(creatureId);
  const place = placeOf(rows, creatureId);
  const home = rows[place.row];
  const putAt = (row: number, index: number): void =>
    lists.editRows((current) => moveCreature(current, creatureId, { row, index }));
  const moveTo = (row: number): void => {
    if (!inTurn) onClose();
    if (row === place.row) return;
    lists.editWithUndo(
      `Moved ${name} to ${rows[row]?.label ?? POOL_LABEL}`,
      (current) => moveCreature(current, creatureId, { row, index: Infinity }),
      (now, change) => undoMove(now, change, creatureId),
    );
  };
  return (
    <Sheet title={name} onClose={onClose}>
      <Row gap="md">
        <Face creatureId={creatureId} size={64} />
        <Fill>
          {creature ? (
            <Column gap="xs">
              <Row wrap gap="xs">
                {creature.elements.map((id) => (
                  <ElementBadge key={id} id={id} />
                ))}
              </Row>
              <Text tone="muted">{`${formatDexNumber(creature.number)} · Base total ${formatNumber(baseTotal(creature.stats))}`}</Text>
            </Column>
          ) : (
            <Text tone="muted">
              The installed game data lacks this creature. It keeps its place in case an update brings it.
            </Text>
          )}
        </Fill>
        {creature && !inTurn && (
          <IconButton label={`About ${name}`} icon={Info} href={creatureHref(creatureId)} onPress={onClose} />
        )}
      </Row>
      <Row wrap role="group" aria-label="Rows">
        {rows.map(({ label }, row) => (
          <Touchable
            key={row}
            aria-label={`Move to ${label}`}
            onPress={() => moveTo(row)}
            style={[styles.choice, { backgroundColor: tierColor(row, rows.length) }]}
          >
            {row === place.row && <Icon glyph={Check} size={16} tone="onAccent" />}
            <Text variant="heading" tone="onAccent" center style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
      {home && (
        <Row spread>
          <IconButton
            label="Move earlier"
            kind="secondary"
            icon={ChevronLeft}
            disabled={place.index === 0}
            onPress={() => putAt(place.row, place.index - 1)}
          />
          <Text
            role="status"
            center
            style={styles.label}
          >{`${place.index + 1} of ${home.creatureIds.length} in ${home.label}`}</Text>
          <IconButton
            label="Move later"
            kind="secondary"
            icon={ChevronRight}
            disabled={place.index === home.creatureIds.length - 1}
            onPress={() => putAt(place.row, place.index + 2)}
          />
        </Row>
      )}
      <Row wrap spread>
        {inTurn && (
          <Text
            role="status"
            tone="muted"
            style={styles.label}
          >{`${name} is next. ${formatNumber(inTurn.left)} to go.`}</Text>
        )}
        {inTurn && <Button label="Skip" onPress={inTurn.skip} />}
        {home && (
          <Button
            label={creature ? `Move to ${POOL_LABEL}` : 'Take off the list'}
            onPress={() => moveTo(POOL)}
            style={styles.wide}
          />
        )}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: {
    ...leaf,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 50,
    maxWidth: '100%',
    minHeight: 60,
    padding: space.sm,
  },
  label: { flexShrink: 1 },
  wide: { flexGrow: 1 },
});
