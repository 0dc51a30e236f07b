import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { DragSurface } from '@/platform/drag-surface';
import { LongList, type LongListHandle } from '@/platform/long-list';
import { textScale } from '@/platform/text-size';
import { type Place, POOL } from '@/rules/tiers';
import type { TierRow } from '@/schema/personal/tiers';
import { contentWidth, space } from '@/ui/theme';
import { useWideWindow } from '@/ui/use-wide-window';
import { BoardDrag, type Drag } from './board-drag';
import { type BoardLine, boardLines, type BoardMetrics } from './board-lines';
import { RowTitle, Tiles } from './row-lines';
import { POOL_LABEL, tierColor } from './tier-look';
import { Ghost, TILE_HEIGHT } from './tile';

interface Editing {
  pool: readonly string[];
  poolTitle: ReactElement;
  onDrop: (creatureId: string, to: Place) => void;
  /** These two must keep their identity, or every tile is drawn again at each change. */
  onPressCreature: (creatureId: string) => void;
  onPressRow: (row: number) => void;
}

interface BoardProps {
  rows: readonly TierRow[];
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Without it, the board only shows the rows. */
  editing?: Editing;
}

function useMetrics(): BoardMetrics {
  const wide = useWideWindow();
  const scale = Math.max(1, textScale());
  return {
    margin: space.md,
    railWidth: Math.round((wide ? 48 : 20) + 24 * scale),
    minTileWidth: Math.round((wide ? 40 : 15) + 48 * scale),
  };
}

const keyOf = (line: BoardLine): string => line.key;
const typeOf = ({ type, row }: BoardLine): string => (row === POOL ? `pool ${type}` : type);

export function Board({ rows, header, editing }: BoardProps): ReactNode {
  const metrics = useMetrics();
  const estimate = Math.min(useWindowDimensions().width, contentWidth.wide);
  const [width, setWidth] = useState(estimate);
  const pool = editing?.pool ?? null;
  const lines = boardLines(rows, pool, width, metrics);
  const list = useRef<LongListHandle>(null);
  const [drag, setDrag] = useState<Drag | null>(null);
  const [dragging] = useState(() => new BoardDrag(setDrag));
  useLayoutEffect(() => {
    if (editing) dragging.follow({ list: list.current, lines, metrics, onDrop: editing.onDrop });
  });
  useLayoutEffect(() => () => dragging.cancel(), [dragging]);

  const renderLine = (line: BoardLine): ReactElement | null => {
    const row = rows[line.row];
    const facts = {
      row: line.row,
      label: row?.label ?? POOL_LABEL,
      count: row?.creatureIds.length ?? 0,
      color: tierColor(Math.max(0, line.row), rows.length),
      onPressRow: editing?.onPressRow,
    };
    if (line.type === 'title') return row ? <RowTitle {...facts} metrics={metrics} /> : (editing?.poolTitle ?? null);
    const target = drag?.target;
    return (
      <Tiles
        {...facts}
        line={line}
        metrics={metrics}
        liftedId={line.ids.find((id) => id === drag?.creatureId)}
        targeted={target?.row === line.row}
        gap={row && target?.lineKey === line.key ? target.index - line.start : undefined}
        onPressCreature={editing?.onPressCreature}
      />
    );
  };
  const board = (
    <LongList
      ref={list}
      items={lines}
      keyOf={keyOf}
      typeOf={typeOf}
      renderItem={renderLine}
      rowHeight={TILE_HEIGHT}
      header={header}
    />
  );
  return (
    // A screen that is covered measures as 0 on the web.
    <View
      testID="tier board"
      style={styles.board}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {editing ? (
        <DragSurface handlers={dragging} ghost={drag && <Ghost creatureId={drag.creatureId} />}>
          {board}
        </DragSurface>
      ) : (
        board
      )}
    </View>
  );
}

const styles = StyleSheet.create({ board: { flex: 1 } });
