import { memoize } from 'es-toolkit/function';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { MarkerType } from '@/schema/map';
import { mapColors } from '@/ui/theme';

interface Shape {
  /** SVG path data around the picture's middle. */
  path: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

/** A square drawing, `size` points wide. Equal pictures are the same object, so a painter can keep their pixels. */
export interface Picture {
  size: number;
  shapes: Shape[];
}

export type MarkerLook = MarkerType | 'pin';

const circle = (r: number, x = 0, y = 0): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

const GLYPHS: Record<MarkerLook, string> = {
  chest:
    'M-7-1v-2a3 3 0 0 1 3-3h8a3 3 0 0 1 3 3v2h-4.5v-1.5h-5v1.5zM-7 .5h4.5v2.5h5v-2.5h4.5v5.5h-14zM-1.2-1.3h2.4v3h-2.4z',
  gather: 'M6.5-6.5C7 2 3 6.5-3 5L2-1.5-4.2 4C-7-3-1-6.5 6.5-6.5zM-4.2 4l1.2 1-2.6 2.4-1.2-1.1z',
  alpha: 'M-7.5-4.5l4 3.5L0-7l3.5 6 4-3.5L5.5 5.5h-11z',
  npc: `${circle(3.2, 0, -3.8)}M-6 6a6 5.5 0 0 1 12 0z`,
  quest: `M-2.2-7.5h4.4l-.9 9.5h-2.6z${circle(1.9, 0, 5.5)}`,
  spawn: `${circle(1.8, -5.8, -1.2)}${circle(1.9, -2.3, -5)}${circle(1.9, 2.3, -5)}${circle(1.8, 5.8, -1.2)}M0-1C3-1 7 6.5 2.5 6.3Q0 5.5-2.5 6.3C-7 6.5-3-1 0-1z`,
  travel: 'M0-8.5l2.3 6.2L8.5 0 2.3 2.3 0 8.5-2.3 2.3-8.5 0-2.3-2.3z',
  pin: 'M-5-7h1.8v14H-5zM-2.2-7L7-3-2.2 1.5z',
};

const disc = (radius: number, fill: string): Shape => ({
  path: circle(radius),
  fill,
  stroke: mapColors.ink,
  strokeWidth: 1.5,
});

export const markerPicture: (look: MarkerLook) => Picture = memoize((look: MarkerLook) => ({
  size: 28,
  shapes: [disc(12.5, mapColors[look]), { path: GLYPHS[look], fill: mapColors.ink }],
}));

/** Lies around the chosen marker. */
export const HALO: Picture = {
  size: 46,
  shapes: [
    { path: circle(18), fill: mapColors.ink, stroke: mapColors.ink, strokeWidth: 8 },
    { path: circle(18), stroke: mapColors.paper, strokeWidth: 4 },
  ],
};

const CROSS = 'M-16 0h10M6 0h10M0-16v10M0 6v10';

/** Marks the middle of the view. */
export const CROSSHAIR: Picture = {
  size: 36,
  shapes: [
    { path: CROSS, stroke: mapColors.ink, strokeWidth: 5 },
    { path: CROSS, stroke: mapColors.paper, strokeWidth: 2 },
  ],
};

export const ROUTE_STOP: Picture = { size: 28, shapes: [disc(12.5, mapColors.route)] };

const RING_RADIUS = 15;

function arc(part: number, parts: number): string {
  if (parts === 1) return circle(RING_RADIUS);
  const at = (turns: number): string =>
    `${RING_RADIUS * Math.sin(turns * 2 * Math.PI)} ${-RING_RADIUS * Math.cos(turns * 2 * Math.PI)}`;
  return `M${at(part / parts)}A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${at((part + 1) / parts)}`;
}

/** A dark disc for the count, in a ring with the colour of each type in the cluster. */
export const clusterPicture: (types: readonly MarkerType[]) => Picture = memoize(
  (types: readonly MarkerType[]) => ({
    size: 36,
    shapes: [
      { path: circle(RING_RADIUS + 2), fill: mapColors.ink },
      ...types.map((type, part) => ({ path: arc(part, types.length), stroke: mapColors[type], strokeWidth: 2 })),
    ],
  }),
  { getCacheKey: (types) => types.join() },
);

/** Decoration only. */
export function PictureView({ picture, size }: { picture: Picture; size?: number }): ReactNode {
  const corner = -picture.size / 2;
  return (
    <Svg
      aria-hidden
      width={size ?? picture.size}
      height={size ?? picture.size}
      viewBox={`${corner} ${corner} ${picture.size} ${picture.size}`}
    >
      {picture.shapes.map(({ path, fill = 'none', ...stroke }, order) => (
        <Path key={order} d={path} fill={fill} {...stroke} />
      ))}
    </Svg>
  );
}

export function MarkerIcon({ look, size }: { look: MarkerLook; size?: number }): ReactNode {
  return <PictureView picture={markerPicture(look)} size={size} />;
}
