import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { type ReactNode, startTransition, useDeferredValue, useState } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import type { MatchupChart } from '@/schema/catalog';
import { IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column, Fill, Row } from '@/ui/layout';
import { useRouteParams } from '@/ui/route-params';
import { ScrollScreen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { TOUCH_TARGET } from '@/ui/theme';
import { TwoColumns } from '@/ui/two-columns';
import { useWideWindow } from '@/ui/use-wide-window';
import { COLUMN } from './chart-cell';
import { ChartGrid } from './chart-grid';
import { DefenderLookup } from './defender-lookup';
import { type Cell, explainMultiplier, matchupAt, type Side, stateMatchup } from './explain-matchup';

const FRAME = { title: 'Element Chart', parent: '/tools', width: 'wide' } as const;

const SIDES = [
  { value: 'attacking', label: 'Attacking' },
  { value: 'defending', label: 'Defending' },
] as const;

const STEPS = [
  { by: -1, label: 'Previous column', icon: ChevronLeft },
  { by: 1, label: 'Next column', icon: ChevronRight },
];

const HINTS: Record<Side, string> = {
  attacking: 'Each row attacks each column',
  defending: 'Each row is hit by each column',
};

/** A phone's cells are narrower than a thumb, so a tap that lands next door is put right with these. */
function ColumnSteps({ cell, onSelect }: { cell: Cell; onSelect: (cell: Cell) => void }): ReactNode {
  const { elements } = useCatalog();
  return STEPS.map(({ by, ...button }) => {
    const column = elements[elements.indexOf(cell.column) + by];
    return (
      <IconButton
        key={by}
        {...button}
        kind="secondary"
        disabled={!column}
        onPress={() => column && onSelect({ ...cell, column })}
      />
    );
  });
}

function Chart({ chart }: { chart: MatchupChart }): ReactNode {
  const { pack } = useCatalog();
  const [side, setSide] = useState<Side>('attacking');
  const [cell, setCell] = useState<Cell | null>(null);
  const select = (next: Cell): void => startTransition(() => setCell(next));
  const narrowCells = !useWideWindow() && COLUMN.width < TOUCH_TARGET;
  // A link that names a defender came for that answer. The order then holds, so that nothing jumps.
  const [lookupFirst] = useState(useRouteParams<'defender'>().defender !== undefined);
  // Hundreds of cells are drawn in slices, after the rest of the screen has answered.
  const drawnSide = useDeferredValue<Side | null>(side, null);

  const grid = (
    <Column gap="sm">
      <Segmented label="Side" options={SIDES} value={side} onChange={setSide} />
      {drawnSide && <ChartGrid chart={chart} side={drawnSide} selected={cell} onSelect={select} />}
    </Column>
  );
  const lookup = <DefenderLookup chart={chart} />;
  const matchup = cell && matchupAt(cell, side, chart);
  // Always there, or it would appear on top of a cell that was tapped at the bottom of the screen.
  const explanation = (
    <Row gap="xs">
      <Fill role="status" aria-live="polite" testID="explanation">
        <Text variant="name" tone={matchup ? 'accentText' : 'text'}>
          {matchup ? stateMatchup(matchup, side) : HINTS[side]}
        </Text>
        <Text variant="caption" tone="muted">
          {matchup
            ? explainMultiplier(matchup.multiplier, pack.rules.superEffective)
            : 'Tap a cell to have it explained.'}
        </Text>
      </Fill>
      {cell && narrowCells && <ColumnSteps cell={cell} onSelect={setCell} />}
    </Row>
  );
  return (
    <ScrollScreen {...FRAME} footer={explanation}>
      <TwoColumns>
        {lookupFirst ? lookup : grid}
        {lookupFirst ? grid : lookup}
      </TwoColumns>
    </ScrollScreen>
  );
}

export function ElementsScreen(): ReactNode {
  const { chart } = useCatalog();
  if (chart) return <Chart chart={chart} />;
  return (
    <ScrollScreen {...FRAME}>
      <EmptyState
        icon={Grid3x3}
        title="No matchups in this game data"
        message="The chart appears once the game data says what each element does to the others."
      />
    </ScrollScreen>
  );
}
