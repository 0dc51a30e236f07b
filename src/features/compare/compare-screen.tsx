import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import type { Growth } from '@/rules/stats';
import type { StatRules } from '@/schema/pack-rules';
import { Button } from '@/ui/button';
import { CreaturePicker } from '@/ui/creature-picker';
import { EmptyState } from '@/ui/empty-state';
import { Column, Fill, Row } from '@/ui/layout';
import { ScrollScreen } from '@/ui/screen';
import { Slider } from '@/ui/slider';
import { Text } from '@/ui/text';
import { useGrowth } from '@/ui/use-growth';
import { ColumnHeads } from './column-heads';
import { FigureRows } from './figure-rows';
import { MatchupRows } from './matchup-rows';
import { MAX_COMPARED, useCompared } from './use-compared';

function Comparison({ growth, sliders }: { growth: Growth | null; sliders?: ReactNode }): ReactNode {
  const [columns, setColumns] = useCompared();
  const [picking, setPicking] = useState(false);
  const settledLevel = useDeferredValue(growth?.level ?? null);
  const addButton = (
    <Button
      label="Add a creature"
      icon={Plus}
      kind={columns.length < 2 ? 'primary' : 'secondary'}
      onPress={() => setPicking(true)}
    />
  );
  return (
    <ScrollScreen title="Compare" parent="/tools" footer={columns.length > 0 && sliders}>
      {columns.length === 0 ? (
        <EmptyState
          icon={Scale}
          title="Nothing to compare yet"
          message={`Put up to ${MAX_COMPARED} creatures side by side.`}
        >
          {addButton}
        </EmptyState>
      ) : (
        <Column gap="sm">
          {columns.length < MAX_COMPARED && addButton}
          {growth === null && <Text tone="muted">These are base stats: this game data has no formula for levels.</Text>}

          <ColumnHeads columns={columns} onChange={setColumns} />
          <FigureRows columns={columns} growth={growth} />
          <MatchupRows columns={columns} level={settledLevel} />
        </Column>
      )}
      {picking && (
        <CreaturePicker
          onPick={(creature) => setColumns([...columns, { creature, form: null }])}
          onClose={() => setPicking(false)}
        />
      )}
    </ScrollScreen>
  );
}

function ComparisonAtALevel({ rules }: { rules: StatRules }): ReactNode {
  const [growth, change] = useGrowth(rules);
  const sliders = (
    <Row gap="lg" wrap style={styles.sliders}>
      <Fill style={styles.slider}>
        <Slider label="Level" {...rules.level} value={growth.level} onChange={(level) => change({ level })} />
      </Fill>
      <Fill style={styles.slider}>
        <Slider
          label="Potential"
          {...rules.potential}
          value={growth.potential}
          onChange={(potential) => change({ potential })}
        />
      </Fill>
    </Row>
  );
  return <Comparison growth={growth} sliders={sliders} />;
}

export function CompareScreen(): ReactNode {
  const { stats } = useCatalog().pack.rules;
  return stats ? <ComparisonAtALevel rules={stats} /> : <Comparison growth={null} />;
}

const styles = StyleSheet.create({
  sliders: { rowGap: 0 },
  slider: { minWidth: 260 },
});
