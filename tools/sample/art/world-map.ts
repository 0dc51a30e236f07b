import { contours } from 'd3-contour';
import { range } from 'es-toolkit/math';
import { cellsNear, type Geography, TOWN_RADIUS, wonderOf } from '../maps/geography';
import { cellAt, GRID, type Point, pointOf } from '../maps/terrain';
import { nth, type Random } from '../random';
import { flat, oval, place, stroke } from './paths';
import { compassRose, house, PEAKS, TOWER, TREES, tuft, wave, WONDERS } from './scenery';
import { darker, lighter, mix, svg, toJpeg } from './svg';

/** Every world is drawn on a square of this side, whatever the size of its image. */
const SIDE = 4096;
const ROOFS = ['#d0604c', '#d98a4a', '#5a7fb8'];

interface Stamp extends Point {
  symbol: string;
  size: number;
}

const at = ({ u, v }: Point): string => `${(u * SIDE).toFixed(1)} ${(v * SIDE).toFixed(1)}`;

/** A curve from the first point to the last that rounds off the corners between. */
function curve(points: Point[]): string {
  const bends = points.slice(1, -1).map((point, index) => {
    const next = nth(points, index + 2);
    return `Q${at(point)} ${at({ u: (point.u + next.u) / 2, v: (point.v + next.v) / 2 })}`;
  });
  return `M${at(nth(points, 0))}${bends.join('')}L${at(nth(points, points.length - 1))}`;
}

/** The outline of where a field reaches a level. A longer stride gives a smoother, smaller path. */
function contour(field: ArrayLike<number>, level: number, stride: number): string {
  // d3 only indexes its values, so a typed array serves.
  const { coordinates } = contours()
    .size([GRID, GRID])
    .contour(field as number[], level);
  return coordinates
    .flat()
    .filter((ring) => ring.length > stride * 5)
    .map((ring) => {
      const kept = ring.filter((_, index) => index % stride === 0);
      return `${curve(kept.map(([x = 0, y = 0]) => ({ u: x / GRID, v: y / GRID })))}Z`;
    })
    .join('');
}

function drawSea({ terrain: { shore, world } }: Geography): string {
  const { deep, shallow } = world.colors;
  const depths = [-0.42, -0.26, -0.14, -0.06].map((depth, index) =>
    flat(contour(shore, depth, 5), mix(deep, shallow, 0.12 + index * 0.24)),
  );
  return flat(`M0 0H${SIDE}V${SIDE}H0Z`, deep) + depths.join('');
}

function drawLand({ terrain, provinces, rivers, roads }: Geography): string {
  const { beach, ink, shallow, road } = terrain.world.colors;
  const coast = contour(terrain.shore, 0, 2);
  const regions = provinces.map(({ site }, index) => ({
    color: site.ground,
    outline: contour(
      terrain.site.map((owner) => Number(owner === index)),
      0.5,
      7,
    ),
  }));
  const terraces = [0.1, 0.22, 0.4, 0.62, 0.85].map((height) => {
    const outline = contour(terrain.relief, height, 4);
    return stroke(outline, ink, 2, 0.13) + flat(outline, '#fffbe8', 0.075);
  });
  const streams = (color: string, extra: number): string[] =>
    rivers.flatMap((river) =>
      range(3).map((reach) =>
        stroke(curve(river.slice(Math.floor((river.length * reach) / 3))), color, 6 + reach * 4 + extra),
      ),
    );
  const lanes = roads.map(curve).join('');
  return [
    `<clipPath id="inland"><path d="${contour(terrain.shore, 0.028, 3)}"/></clipPath><clipPath id="land"><path d="${coast}"/></clipPath>`,
    stroke(coast, lighter(shallow, 0.5), 16),
    flat(coast, beach),
    '<g clip-path="url(#inland)">',
    ...regions.map(({ color, outline }) => flat(outline, color) + stroke(outline, color, 14)),
    flat(contour(terrain.growth, 0.16, 5), ink, 0.07),
    ...terraces,
    ...regions.map(({ color, outline }) => stroke(outline, darker(color, 0.4), 4)),
    '</g>',
    stroke(coast, mix(ink, beach, 0.35), 3),
    '<g clip-path="url(#land)">',
    ...streams(darker(shallow, 0.3), 4),
    ...streams(shallow, 0),
    stroke(lanes, darker(road, 0.4), 12),
    stroke(lanes, road, 8),
    '</g>',
    // Over water, only this dotted line shows: a ferry.
    `<g stroke-dasharray="2 16">${stroke(lanes, road, 6)}</g>`,
    ...provinces.flatMap(({ towns, site }) =>
      towns.map(({ u, v }) => flat(oval(u * SIDE, v * SIDE, 66, 56), mix(site.ground, road, 0.65))),
    ),
  ].join('');
}

/** Trees, peaks, houses and waves, from north to south so that nearer ones overlap farther ones. */
function scatter({ terrain, provinces, roads }: Geography, random: Random): Stamp[] {
  const places = provinces.flatMap(({ towns, landmarks }) => [...towns, ...landmarks]);
  const wonders = provinces.filter(({ site }) => site.wonder).map(({ site }) => wonderOf(site));
  const kept = new Set([...cellsNear(roads.flat(), 3), ...cellsNear(places, 10), ...cellsNear(wonders, 24)]);
  const stamps: Stamp[] = [];
  const sow = (cells: number[], symbol: string, cellsEach: number, spacing: number, size: number): void => {
    for (let tries = cells.length / cellsEach; tries > 0; tries--) {
      const cell = random.pick(cells);
      if (kept.has(cell)) continue;
      const { u, v } = pointOf(cell);
      stamps.push({ symbol, u: u + random.between(-0.5, 0.5) / GRID, v, size: size * random.between(0.8, 1.2) });
      for (const near of cellsNear([{ u, v }], spacing)) kept.add(near);
    }
  };
  provinces.forEach(({ habitats, site, towns, landmarks }, index) => {
    sow(
      habitats.hills,
      `peak${index}`,
      site.relief > 0.5 ? 14 : 60,
      site.relief > 0.5 ? 7 : 8,
      0.9 + site.relief * 0.35,
    );
    sow(habitats.woods, `tree${index}`, 2.5, 2, 1.1);
    sow(habitats.meadow, `tree${index}`, 170, 2, 1);
    sow(habitats.meadow, `tuft${index}`, 50, 2, 1);
    if (site.wonder) stamps.push({ ...wonderOf(site), symbol: `wonder${index}`, size: 3.2 });
    for (const landmark of landmarks) stamps.push({ ...landmark, symbol: 'tower', size: 1.3 });
    for (const town of towns) {
      for (const lot of range(11)) {
        const [angle, reach] = [lot * 2.4, Math.sqrt((lot + 1) / 11) * TOWN_RADIUS];
        const spot = { u: town.u + Math.cos(angle) * reach, v: town.v + Math.sin(angle) * reach * 0.85 + 0.002 };
        if ((terrain.shore[cellAt(spot)] ?? 0) > 0)
          stamps.push({ ...spot, symbol: `house${lot % ROOFS.length}`, size: 1.1 });
      }
    }
  });
  const openSea = range(0, GRID * GRID, 7).filter((cell) => (terrain.shore[cell] ?? 0) < -0.3);
  sow(openSea, 'wave', 45, 12, 1.2);
  return stamps.sort((a, b) => a.v - b.v);
}

export function drawWorld(geography: Geography, random: Random): Promise<Buffer> {
  const { colors, pixels } = geography.terrain.world;
  const symbols = {
    tower: TOWER,
    wave: wave(mix(colors.deep, colors.shallow, 0.4)),
    ...Object.fromEntries(ROOFS.map((roof, index) => [`house${index}`, house(roof)])),
    ...Object.fromEntries(
      geography.provinces.flatMap(({ site }, index) => [
        [`tree${index}`, TREES[site.tree](site.treeColor)],
        [`peak${index}`, PEAKS[site.peak](site.ground)],
        [`wonder${index}`, site.wonder ? WONDERS[site.wonder](site.ground) : ''],
        [`tuft${index}`, tuft(site.ground)],
      ]),
    ),
  };
  const layers = [
    `<defs>${Object.entries(symbols)
      .map(([id, drawing]) => `<g id="${id}">${drawing}</g>`)
      .join('')}</defs>`,
    drawSea(geography),
    drawLand(geography),
    ...scatter(geography, random).map(
      (stamp) => `<use href="#${stamp.symbol}" transform="translate(${at(stamp)}) scale(${stamp.size.toFixed(2)})"/>`,
    ),
    place({ x: SIDE - 300, y: SIDE - 300, size: 1.3 }, compassRose(lighter(colors.shallow, 0.4))),
  ];
  const body = `<g stroke-linejoin="round" stroke-linecap="round" fill-rule="evenodd" clip-rule="evenodd">${layers.join('')}</g>`;
  return toJpeg(svg(pixels, pixels, body, `0 0 ${SIDE} ${SIDE}`));
}
