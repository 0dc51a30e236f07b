import { range } from 'es-toolkit/math';
import { type Heist, PLAN, type Room } from '../maps/heists';
import type { Random } from '../random';
import { flat, oval, place, puff, stroke } from './paths';
import { darker, lighter, mix, svg, toJpeg } from './svg';

// Drawn in floor tiles, seen from above.

type Colors = Heist['colors'];

const WOOD = '#8a5f40';
const WALL = 0.6;
const DOOR = 2;

const box = (x: number, y: number, width: number, height: number): string => `M${x} ${y}h${width}v${height}h${-width}Z`;
const outlineOf = ({ x, y, width, height }: Room, inset = 0): string =>
  box(x + inset, y + inset, width - inset * 2, height - inset * 2);
const solid = (path: string, color: string): string =>
  place({ x: 0.08, y: 0.12 }, flat(path, '#000000', 0.22)) + flat(path, color) + stroke(path, darker(color, 0.5), 0.06);

const crate = (): string =>
  solid(box(-0.5, -0.5, 1, 1), lighter(WOOD, 0.15)) + stroke('M-.5-.5L.5 .5M.5-.5L-.5 .5', darker(WOOD, 0.3), 0.06);
const cog = (color: string): string =>
  `<g stroke-dasharray=".24 .23" stroke-linecap="butt">${stroke(oval(0, 0, 0.6), darker(color, 0.3), 0.36)}</g>${solid(oval(0, 0, 0.56), color)}${flat(oval(0, 0, 0.18), darker(color, 0.55))}`;

/** By a room's use: the tint of its floor, and what stands along its walls. */
const FURNISHINGS: Record<string, { tint: string; piece: (colors: Colors, random: Random) => string }> = {
  hall: {
    tint: '#ffffff',
    piece: ({ trim }) => solid(oval(0, 0, 0.48), '#ece6da') + stroke(oval(0, 0, 0.28), trim, 0.08),
  },
  office: {
    tint: WOOD,
    piece: () =>
      solid(oval(0, 0.6, 0.28), '#7a3a44') +
      solid(box(-0.8, -0.45, 1.6, 0.85), WOOD) +
      flat(box(-0.4, -0.28, 0.4, 0.5), '#fbf3dc'),
  },
  library: {
    tint: WOOD,
    piece: (_, random) =>
      solid(box(-0.95, -0.4, 1.9, 0.8), darker(WOOD)) +
      range(7)
        .map((book) =>
          flat(box(-0.84 + book * 0.245, -0.28, 0.2, 0.56), random.pick(['#b8504c', '#4c7fa8', '#d9b45c', '#5c9470'])),
        )
        .join(''),
  },
  store: {
    tint: '#6f7590',
    piece: (_, random) =>
      random.chance(0.6)
        ? place({ turn: random.int(-12, 12) }, crate())
        : solid(oval(0, 0, 0.48), WOOD) + stroke(oval(0, 0, 0.3), darker(WOOD), 0.06),
  },
  works: {
    tint: '#4a5068',
    piece: ({ trim }, random) => place({ size: random.between(0.8, 1.2) }, cog(random.pick([trim, '#a9b0c2']))),
  },
  garden: {
    tint: '#5fa86a',
    piece: (_, random) =>
      solid(puff(0, 0, 0.6, 0.6, 7), '#4c9a5c') +
      flat(oval(-0.2, -0.1, 0.13) + oval(0.22, 0.18, 0.13), random.pick(['#ffb3cf', '#ffe071'])),
  },
  treasure: {
    tint: '#f0c24a',
    piece: (_, random) =>
      range(7)
        .map(() => solid(oval(random.int(-4, 4) / 10, random.int(-4, 4) / 10, 0.22), '#ffd45c'))
        .join(''),
  },
};

/** The middle of each wall that two rooms share. */
function doorways(rooms: Room[]): { x: number; y: number; turn: number }[] {
  return rooms.flatMap((a, index) =>
    rooms.slice(index + 1).flatMap((b) => {
      const [left, right] = [Math.max(a.x, b.x), Math.min(a.x + a.width, b.x + b.width)];
      const [top, bottom] = [Math.max(a.y, b.y), Math.min(a.y + a.height, b.y + b.height)];
      const [across, down] = [right - left, bottom - top];
      if (Math.min(across, down) !== 0 || Math.max(across, down) <= DOOR) return [];
      return [{ x: (left + right) / 2, y: (top + bottom) / 2, turn: across === 0 ? 90 : 0 }];
    }),
  );
}

function drawRoom(room: Room, { colors, rooms }: Heist, random: Random): string {
  const furnishing = FURNISHINGS[room.use];
  if (!furnishing) throw new Error(`No room has the use "${room.use}".`);
  const { x, y, width, height } = room;
  const floor = mix(colors.floor, furnishing.tint, 0.35);
  const darkTiles = range(width * height)
    .map((tile) => [tile % width, Math.floor(tile / width)] as const)
    .filter(([column, row]) => (column + row) % 2 === 0)
    .map(([column, row]) => box(x + column, y + row, 1, 1));
  const hasCarpet = ['hall', 'office', 'library', 'treasure'].includes(room.use) && Math.min(width, height) > 5;
  const centre = { x: x + width / 2, y: y + height / 2 };

  const spread = (start: number, length: number): number[] => {
    const gaps = Math.max(1, Math.floor((length - 2.8) / 2.1));
    return range(gaps + 1).map((step) => start + 1.4 + ((length - 2.8) * step) / gaps);
  };
  const doors = doorways(rooms);
  const spots = [
    ...spread(x, width).flatMap((along) => [
      { x: along, y: y + 1.15, turn: 0 },
      { x: along, y: y + height - 1.15, turn: 180 },
    ]),
    ...spread(y, height)
      .slice(1, -1)
      .flatMap((along) => [
        { x: x + 1.15, y: along, turn: 270 },
        { x: x + width - 1.15, y: along, turn: 90 },
      ]),
  ].filter((spot) => doors.every((door) => Math.hypot(door.x - spot.x, door.y - spot.y) > 2));

  return [
    flat(outlineOf(room), floor),
    flat(darkTiles.join(''), darker(floor, 0.08)),
    hasCarpet ? flat(outlineOf(room, 2.3), colors.carpet) + stroke(outlineOf(room, 2.6), colors.trim, 0.1) : '',
    room.use === 'works'
      ? `<g opacity=".3">${place({ ...centre, size: Math.min(width, height) / 3.4 }, cog(colors.trim))}</g>`
      : '',
    room.use === 'garden' ? place(centre, solid(oval(0, 0, 1.9), '#ddd6cc'), flat(oval(0, 0, 1.55), '#6cc0d0')) : '',
    stroke(outlineOf(room, 0.4), '#000000', 0.4, 0.16),
    ...spots.map((spot) => place(spot, furnishing.piece(colors, random))),
  ].join('');
}

export function drawFloorPlan(heist: Heist, random: Random): Promise<Buffer> {
  const { colors, rooms } = heist;
  const { columns, rows, tilePixels } = PLAN;
  const walls = rooms.map((room) => outlineOf(room)).join('');
  const grid = [
    ...range(2, columns, 2).map((x) => `M${x} 0V${rows}`),
    ...range(2, rows, 2).map((y) => `M0 ${y}H${columns}`),
  ];
  const door =
    flat(box(-DOOR / 2, -0.36, DOOR, 0.72), colors.floor) +
    [-1, 1].map((side) => flat(box(side - 0.15, -0.42, 0.3, 0.84), colors.trim)).join('');
  const wayIn = rooms.slice(0, 1).map(({ x, y, width, height }) => ({ x: x + width / 2, y: y + height }));
  const layers = [
    flat(box(0, 0, columns, rows), colors.outside),
    stroke(grid.join(''), lighter(colors.outside, 0.06), 0.05),
    stroke(walls, lighter(colors.outside, 0.1), 2.2),
    ...rooms.map((room) => drawRoom(room, heist, random)),
    stroke(walls, darker(colors.trim, 0.3), WALL + 0.1),
    stroke(walls, colors.wall, WALL - 0.06),
    ...[...doorways(rooms), ...wayIn].map((spot) => place(spot, door)),
  ];
  return toJpeg(
    svg(
      columns * tilePixels,
      rows * tilePixels,
      `<g stroke-linejoin="round">${layers.join('')}</g>`,
      `0 0 ${columns} ${rows}`,
    ),
  );
}
