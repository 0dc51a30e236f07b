import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import type { MatchupChart } from '@/schema/catalog';
import { IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column, Fill, Row } from '@/ui/layout';
import { useRouteParams } from '@/ui/route-params';
import { ScrollScreen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { TwoColumns } from '@/ui/two-columns';
import { type Cell, ChartGrid, matchupAt } from './chart-grid';
import { DefenderLookup } from './defender-lookup';
import { explainMultiplier, type Side, stateMatchup } from './explain-matchup';

const FRAME = { title: 'Element Chart', parent: '/tools', width: 'wide' } as const;

const SIDES = [
  { value: 'attacking', label: 'Attacking' },
  { value: 'defending', label: 'Defending' },
] as const;

const HINTS: Record<Side, string> = {
  attacking: 'Each row attacks each column. Tap a cell for more.',
  defending: 'Each row is hit by each column. Tap a cell for more.',
};

function Chart({ chart }: { chart: MatchupChart }): ReactNode {
  const { superEffective } = useCatalog().pack.rules;
  const [side, setSide] = useState<Side>('attacking');
  const [cell, setCell] = useState<Cell | null>(null);
  // A link that names a defender came for that answer. The order then holds, so that nothing jumps.
  const [lookupFirst] = useState(useRouteParams<'defender'>().defender !== undefined);
  // Hundreds of cells are drawn in slices, after the rest of the screen has answered.
  const drawnSide = useDeferredValue<Side | null>(side, null);

  const grid = (
    <Column gap="sm">
      <Segmented label="Side" options={SIDES} value={side} onChange={setSide} />
      <Text variant="caption" tone="muted">
        {HINTS[side]}
      </Text>
      {drawnSide && <ChartGrid chart={chart} side={drawnSide} selected={cell} onSelect={setCell} />}
    </Column>
  );
  const lookup = <DefenderLookup chart={chart} />;
  const matchup = cell && matchupAt(cell, side, chart);
  const explanation = matchup && (
    <Row>
      <Fill role="status" aria-live="polite" testID="explanation">
        <Text variant="name" tone="accentText">
          {stateMatchup(matchup, side)}
        </Text>
        <Text variant="caption" tone="muted">
          {explainMultiplier(matchup.multiplier, superEffective)}
        </Text>
      </Fill>
      <IconButton label="Close the explanation" icon={X} onPress={() => setCell(null)} />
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
