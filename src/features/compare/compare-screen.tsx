import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import type { Growth } from '@/rules/stats';
import type { StatRules } from '@/schema/pack-rules';
import { Button } from '@/ui/button';
import { CreaturePicker } from '@/ui/creature-picker';
import { EmptyState } from '@/ui/empty-state';
import { Column, Fill } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Slider } from '@/ui/slider';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useGrowth } from '@/ui/use-growth';
import { ColumnHeads } from './column-heads';
import { FigureRows } from './figure-rows';
import { MatchupRows } from './matchup-rows';
import { NamesRow, TableEnd } from './table-parts';
import { MAX_COMPARED, useCompared } from './use-compared';

function Comparison({ growth, sliders }: { growth: Growth | null; sliders?: ReactNode }): ReactNode {
  const [columns, setColumns] = useCompared();
  const [picking, setPicking] = useState(false);
  // The sliders answer at once, and the table follows in the background.
  const shownGrowth = useDeferredValue(growth);
  const addButton = (
    <Button
      label="Add a creature"
      icon={Plus}
      kind={columns.length < 2 ? 'primary' : 'secondary'}
      onPress={() => setPicking(true)}
    />
  );
  return (
    <Screen title="Compare" parent="/tools" footer={columns.length > 0 && sliders}>
      {columns.length === 0 ? (
        <EmptyState
          icon={Scale}
          title="Nothing to compare yet"
          message={`Put up to ${MAX_COMPARED} creatures side by side.`}
        >
          {addButton}
        </EmptyState>
      ) : (
        <ScrollView tabIndex={0} stickyHeaderIndices={[1]} contentContainerStyle={styles.table}>
          <Column gap="sm" style={styles.heads}>
            {columns.length < MAX_COMPARED && addButton}
            {growth === null && (
              <Text tone="muted">These are base stats: this game data has no formula for levels.</Text>
            )}
            <ColumnHeads columns={columns} onChange={setColumns} />
          </Column>
          <View>
            <NamesRow columns={columns} />
          </View>
          <FigureRows columns={columns} growth={shownGrowth} />
          <MatchupRows columns={columns} level={shownGrowth?.level ?? null} />
          <TableEnd />
        </ScrollView>
      )}
      {picking && (
        <CreaturePicker
          onPick={(creature) => setColumns([...columns, { creature, form: null }])}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

function ComparisonAtALevel({ rules }: { rules: StatRules }): ReactNode {
  const [growth, change] = useGrowth(rules);
  const sliders = (
    <View style={styles.sliders}>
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
    </View>
  );
  return <Comparison growth={growth} sliders={sliders} />;
}

export function CompareScreen(): ReactNode {
  const { stats } = useCatalog().pack.rules;
  return stats ? <ComparisonAtALevel rules={stats} /> : <Comparison growth={null} />;
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  heads: { paddingVertical: space.xs, paddingBottom: space.sm },
  sliders: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
  slider: { minWidth: 260 },
});
