import { memo, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { gridCellProps } from '@/platform/grid-keys';
import { textScale, textSize } from '@/platform/text-size';
import { effectivenessOf } from '@/rules/matchups';
import type { MatchupChart } from '@/schema/catalog';
import { DISPLAY_FONT, radius, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { type Cell, cellText, matchupAt, nameCell, type Side } from './explain-matchup';

const scale = Math.max(1, textScale());

/** Nine columns and the names fit across 320 dp. A larger chart scrolls sideways beneath its names. */
export const COLUMN = { flexGrow: 1, width: 28 * scale, alignItems: 'center', justifyContent: 'center' } as const;
export const ROW_HEIGHT = TOUCH_TARGET + 14 * (scale - 1);

interface ChartCellProps extends Cell {
  chart: MatchupChart;
  side: Side;
  selected: boolean;
  /** The chart is one stop for the Tab key; the arrows move within it. */
  tabStop: boolean;

  onSelect: (cell: Cell) => void;
}

export const ChartCell = memo(function ChartCell(props: ChartCellProps): ReactNode {
  const { chart, side, row, column, selected, tabStop, onSelect } = props;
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
      {...gridCellProps(tabStop)}
      onPress={() => onSelect({ row, column })}
      style={[styles.cell, styles[look], selected && styles.selected]}
    >
      <NativeText style={[styles.figure, solid && styles.onSolid, look === 'neutral' && styles.quiet]}>
        {cellText(matchup.multiplier)}
      </NativeText>
    </Touchable>
  );
});

const styles = StyleSheet.create(({ colors }) => ({
  cell: { ...COLUMN, height: ROW_HEIGHT, borderWidth: 1, borderColor: colors.surface, borderRadius: radius.sm },
  neutral: {},
  goodSolid: { backgroundColor: colors.good },
  badSolid: { backgroundColor: colors.danger },
  goodSoft: { backgroundColor: colors.goodSoft },
  badSoft: { backgroundColor: colors.dangerSoft },
  selected: { borderWidth: 3, borderColor: colors.accentText },
  figure: { fontFamily: DISPLAY_FONT, fontSize: textSize(14), color: colors.text },
  onSolid: { color: colors.surface },
  quiet: { color: colors.muted, fontSize: textSize(11) },
}));
