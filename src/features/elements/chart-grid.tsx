import { memo, type ReactNode } from 'react';
import { ScrollView, Text as NativeText, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { textScale, textSize } from '@/platform/text-size';
import { effectivenessOf, multiplierAgainst } from '@/rules/matchups';
import type { Element, MatchupChart } from '@/schema/catalog';
import { ElementMark } from '@/ui/element';
import { Card } from '@/ui/layout';
import { DISPLAY_FONT, radius, space, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { cellText, type Matchup, nameCell, type Side } from './explain-matchup';

export interface Cell {
  row: Element;
  column: Element;
}

/** Nine of these and the names fit across 320 dp. A larger chart scrolls sideways beneath its names. */
const MIN_CELL_WIDTH = 25;
const NAMES_WIDTH = 54;

export function matchupAt({ row, column }: Cell, side: Side, chart: MatchupChart): Matchup {
  const [attacker, defender] = side === 'attacking' ? [row, column] : [column, row];
  const multiplier = multiplierAgainst(chart, attacker.id, [defender.id]);
  return { attacker: attacker.name, defender: defender.name, multiplier };
}

interface GridProps {
  chart: MatchupChart;
  side: Side;
  onSelect: (cell: Cell) => void;
}

const GridCell = memo(function GridCell(props: GridProps & Cell & { selected: boolean }): ReactNode {
  const { chart, side, onSelect, row, column, selected } = props;
  const { superEffective } = useCatalog().pack.rules;
  const matchup = matchupAt({ row, column }, side, chart);
  const effectiveness = effectivenessOf(matchup.multiplier, superEffective);
  // Green is good news for the row's element, whichever side it is on.
  const good = matchup.multiplier > 1 === (side === 'attacking');
  const solid = effectiveness === 'super' || effectiveness === 'immune';
  const look =
    effectiveness === 'neutral' ? 'neutral' : (`${good ? 'good' : 'bad'}${solid ? 'Solid' : 'Soft'}` as const);
  return (
    <Touchable
      aria-label={nameCell(matchup, side)}
      aria-current={selected}
      onPress={() => onSelect({ row, column })}
      style={[styles.cell, styles[look], selected && styles.selected]}
    >
      <NativeText
        numberOfLines={1}
        style={[styles.figure, solid && styles.onSolid, look === 'neutral' && styles.quiet]}
      >
        {cellText(matchup.multiplier)}
      </NativeText>
    </Touchable>
  );
});

export const ChartGrid = memo(function ChartGrid({
  selected,
  ...props
}: GridProps & { selected: Cell | null }): ReactNode {
  const { elements } = useCatalog();
  return (
    <Card flush style={styles.grid}>
      <View aria-hidden style={styles.names}>
        {elements.map((element) => (
          <View key={element.id} style={styles.name}>
            <ElementMark element={element} />
            <NativeText numberOfLines={1} style={styles.nameText}>
              {element.name}
            </NativeText>
          </View>
        ))}
      </View>
      <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.scrolled}>
        <View style={styles.scrolled} testID="element-chart">
          <View aria-hidden style={styles.row}>
            {elements.map((element) => (
              <View key={element.id} style={styles.header}>
                <NativeText numberOfLines={1} style={[styles.nameText, styles.upright]}>
                  {element.name}
                </NativeText>
                <ElementMark element={element} />
              </View>
            ))}
          </View>
          {elements.map((row) => (
            <View key={row.id} style={styles.row}>
              {elements.map((column) => (
                <GridCell
                  key={column.id}
                  {...props}
                  row={row}
                  column={column}
                  selected={selected?.row === row && selected.column === column}
                />
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
});

const scale = Math.max(1, textScale());
const namesWidth = NAMES_WIDTH * scale;
const nameHeight = 14 * scale;
const headerHeight = namesWidth + 30;
const rowHeight = TOUCH_TARGET + 14 * (scale - 1);
const column = { flexGrow: 1, width: MIN_CELL_WIDTH * scale, alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create(({ colors }) => ({
  grid: { flexDirection: 'row', paddingRight: space.xs },
  names: { width: namesWidth, paddingTop: headerHeight },
  name: { height: rowHeight, alignItems: 'center', justifyContent: 'center' },
  nameText: { maxWidth: '100%', fontFamily: DISPLAY_FONT, fontSize: textSize(11), color: colors.text },
  scrolled: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  header: { ...column, height: headerHeight, justifyContent: 'flex-end', paddingBottom: space.xs },
  upright: {
    position: 'absolute',
    top: (namesWidth - nameHeight) / 2,
    width: namesWidth,
    maxWidth: namesWidth,
    height: nameHeight,
    transform: [{ rotate: '-90deg' }],
  },
  cell: { ...column, height: rowHeight, borderWidth: 1, borderColor: colors.surface, borderRadius: radius.sm },
  neutral: {},
  goodSolid: { backgroundColor: colors.good },
  badSolid: { backgroundColor: colors.danger },
  goodSoft: { backgroundColor: colors.goodSoft },
  badSoft: { backgroundColor: colors.dangerSoft },
  selected: { borderWidth: 2, borderColor: colors.text },
  figure: { fontFamily: DISPLAY_FONT, fontSize: textSize(14), color: colors.text },
  onSolid: { color: colors.surface },
  quiet: { color: colors.muted, fontSize: textSize(11) },
}));
