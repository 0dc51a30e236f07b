import type { ReactNode } from 'react';
import Svg, { Circle, ClipPath, Defs, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useColors } from '@/ui/use-colors';

const GLASS = {
  path: 'M98 78h44q5 0 7 5c9 20 9 42 0 62q-2 5-7 5H98q-5 0-7-5c-9-20-9-42 0-62q2-5 7-5z',
  top: 78,
  height: 72,
};
const STARS = [
  [28, 58, 2],
  [52, 24, 1.5],
  [14, 118, 1.5],
  [196, 30, 2],
  [222, 76, 1.5],
  [212, 132, 2],
] as const;
const TOES = [
  [104, 112, 4, 5.5],
  [114, 102, 4.5, 6.5],
  [126, 102, 4.5, 6.5],
  [136, 112, 4, 5.5],
] as const;

function Paw({ color }: { color: string }): ReactNode {
  return (
    <G fill={color}>
      <Path d="M120 113c7 0 9 6 13 10 5 6 1 13-6 11q-7-2-14 0c-7 2-11-5-6-11 4-4 6-10 13-10z" />
      {TOES.map(([x, y, width, height]) => (
        <Ellipse key={x} cx={x} cy={y} rx={width} ry={height} />
      ))}
    </G>
  );
}

/** The app's lantern, which fills with light as the game data arrives. */
export function LanternScene({ percent }: { percent: number }): ReactNode {
  const colors = useColors();
  const share = percent / 100;
  const light = { x: 80, y: GLASS.top + GLASS.height * (1 - share), width: 80, height: GLASS.height };
  return (
    <Svg aria-hidden width={240} height={200} viewBox="0 0 240 200">
      <Defs>
        <ClipPath id="light">
          <Rect {...light} />
        </ClipPath>
      </Defs>
      {[94, 72].map((radius) => (
        <Circle key={radius} cx={120} cy={102} r={radius} fill={colors.accent} opacity={0.07 + share * 0.11} />
      ))}
      {STARS.map(([x, y, radius]) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill={colors.muted} />
      ))}
      <Path d={GLASS.path} fill={colors.surface} />
      <Paw color={colors.accentText} />
      <G clipPath="url(#light)">
        <Path d={GLASS.path} fill={colors.accent} />
        <Paw color={colors.onAccent} />
      </G>
      <Path fill={colors.accentText} d="M110 56h20l22 14q3 4-2 4H90q-5 0-2-4zM96 154h48l6 9q1 3-2 3H92q-3 0-2-3z" />
      <G fill="none" stroke={colors.accentText}>
        <Circle cx={120} cy={46} r={10} strokeWidth={4} />
        <Path d={GLASS.path} strokeWidth={3} />
      </G>
    </Svg>
  );
}
