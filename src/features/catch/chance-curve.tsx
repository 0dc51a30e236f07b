import { type ReactNode, startTransition, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { chanceByHp, HP_PERCENT, type Throw } from '@/rules/catch';
import type { CatchRules } from '@/schema/pack-rules';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/use-colors';
import { formatCatchChance } from './wording';

const HEIGHT = 72;
/** Room for the marker at the edges. */
const INSET = 8;

/** Chance against HP, running the same way as the HP slider, with the current point marked. */
export function ChanceCurve({ attempt, rules }: { attempt: Throw; rules: CatchRules }): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const points = chanceByHp(attempt, rules);
  const chanceAt = (hpPercent: number): number => points[hpPercent - HP_PERCENT.min]?.chance ?? 0;
  const describe = (hpPercent: number): string => `${formatCatchChance(chanceAt(hpPercent))} at ${hpPercent}% HP`;
  const peak = Math.max(...points.map(({ chance }) => chance)) || 1;
  const x = (hpPercent: number): number =>
    INSET + ((hpPercent - HP_PERCENT.min) / (HP_PERCENT.max - HP_PERCENT.min)) * (width - 2 * INSET);
  const y = (chance: number): number => HEIGHT - (chance / peak) * (HEIGHT - INSET);
  const line = `M${points.map(({ hpPercent, chance }) => `${x(hpPercent).toFixed(1)} ${y(chance).toFixed(1)}`).join('L')}`;
  const now = { x: x(attempt.hpPercent), y: y(chanceAt(attempt.hpPercent)) };
  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={`Chance against HP, now ${describe(attempt.hpPercent)}`}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent: { layout } }) => startTransition(() => setWidth(layout.width))}
      >
        {width > 0 && (
          <Svg width="100%" height={HEIGHT}>
            <Path d={`${line}V${HEIGHT}H${INSET}Z`} fill={colors.accent} fillOpacity={0.2} />
            <Path d={line} fill="none" stroke={colors.accentText} strokeWidth={2} strokeLinejoin="round" />
            <Line x1={now.x} x2={now.x} y1={now.y} y2={HEIGHT} stroke={colors.accentText} strokeDasharray="3 3" />
            <Circle cx={now.x} cy={now.y} r={6} fill={colors.accent} stroke={colors.text} strokeWidth={2} />
          </Svg>
        )}
      </View>
      <Row spread wrap>
        {[HP_PERCENT.min, HP_PERCENT.max].map((hpPercent) => (
          <Text key={hpPercent} variant="caption" tone="muted">
            {describe(hpPercent)}
          </Text>
        ))}
      </Row>
    </View>
  );
}
