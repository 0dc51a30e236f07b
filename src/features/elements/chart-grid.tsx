import { memo, type ReactNode } from 'react';
import { ScrollView, Text as NativeText, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { gridProps } from '@/platform/grid-keys';
import { textScale, textSize } from '@/platform/text-size';
import { useRamp } from '@/platform/use-ramp';
import type { Element, MatchupChart } from '@/schema/catalog';
import { ElementMark } from '@/ui/element';
import { Card } from '@/ui/layout';
import { DISPLAY_FONT, radius, space } from '@/ui/theme';
import { useWideWindow } from '@/ui/use-wide-window';
import { ChartCell, COLUMN, ROW_HEIGHT } from './chart-cell';
import type { Cell, Side } from './explain-matchup';

const CELLS_A_FRAME = 27;

interface ChartGridProps {
  chart: MatchupChart;
  side: Side;
  selected: Cell | null;
  onSelect: (cell: Cell) => void;
}

const RowName = memo(function RowName({ element, lit }: { element: Element; lit: boolean }): ReactNode {
  return (
    <View style={[styles.name, lit && styles.lit]}>
      <ElementMark element={element} />
      <NativeText numberOfLines={1} style={styles.nameText}>
        {element.name}
      </NativeText>
    </View>
  );
});

const ColumnName = memo(function ColumnName({ element, lit }: { element: Element; lit: boolean }): ReactNode {
  return (
    <View style={[styles.header, lit && styles.lit]}>
      <NativeText numberOfLines={1} style={[styles.nameText, styles.upright]}>
        {element.name}
      </NativeText>
      <ElementMark element={element} />
    </View>
  );
});

export function ChartGrid({ chart, side, selected, onSelect }: ChartGridProps): ReactNode {
  const { elements } = useCatalog();
  const wide = useWideWindow();
  const rows = elements.slice(0, useRamp(elements.length, Math.ceil(CELLS_A_FRAME / elements.length)));
  const tabStop = selected ?? { row: elements[0], column: elements[0] };
  return (
    <Card flush style={[styles.grid, !wide && styles.edgeToEdge]}>
      <View aria-hidden style={[styles.names, { height: headerHeight + elements.length * ROW_HEIGHT }]}>
        {rows.map((element) => (
          <RowName key={element.id} element={element} lit={element === selected?.row} />
        ))}
      </View>
      <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.scrolled}>
        <View
          role="group"
          aria-label="Matchups"
          testID="element-chart"
          style={styles.scrolled}
          {...gridProps(elements.length)}
        >
          <View aria-hidden style={styles.row}>
            {elements.map((element) => (
              <ColumnName key={element.id} element={element} lit={element === selected?.column} />
            ))}
          </View>
          {rows.map((row) => (
            <View key={row.id} style={styles.row}>
              {elements.map((column) => {
                const current = tabStop.row === row && tabStop.column === column;
                return (
                  <ChartCell
                    key={column.id}
                    {...{ chart, side, row, column, onSelect }}
                    selected={current && selected !== null}
                    tabStop={current}
                  />
                );
              })}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const scale = Math.max(1, textScale());
const namesWidth = 52 * scale;
const nameHeight = 14 * scale;
const headerHeight = namesWidth + 30;

const styles = StyleSheet.create(({ colors }) => ({
  grid: { flexDirection: 'row', paddingRight: space.xs },
  edgeToEdge: { marginHorizontal: -space.md },
  names: { width: namesWidth, paddingTop: headerHeight },
  name: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  lit: { borderRadius: radius.sm, backgroundColor: colors.accentSoft },
  nameText: { maxWidth: '100%', fontFamily: DISPLAY_FONT, fontSize: textSize(11), color: colors.text },
  scrolled: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  header: { ...COLUMN, height: headerHeight, justifyContent: 'flex-end', paddingBottom: space.xs },
  upright: {
    position: 'absolute',
    top: (namesWidth - nameHeight) / 2,
    width: namesWidth,
    maxWidth: namesWidth,
    height: nameHeight,
    transform: [{ rotate: '-90deg' }],
  },
}));
