import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { sumBy } from 'es-toolkit/math';
import type { IndexedCatalog } from '@/data/content/use-catalog';
import type { Drawing, Shape } from '@/platform/drawing';
import type { SharedTierList } from '@/rules/share-payloads';
import type { TierRow } from '@/schema/personal/tiers';
import { APP_NAME } from '@/ui/about';
import { DISPLAY_FONT, inkOn, themes } from '@/ui/theme';
import { fitsRail } from './board-lines';
import { missingName, tierColor } from './tier-look';

const { colors } = themes.dark;

const MARGIN = 40;
const HEADER = 150;
const FOOTER = 70;
const RAIL = 120;
const BAND = 64;
const GAP = 12;
const TILE = { width: 132, height: 148, icon: 104, name: 30 };
const MIN_COLUMNS = 10;
/** Below what a phone's browser allows a canvas. A larger list is drawn smaller. */
const MAX_PIXELS = 12_000_000;

type Pack = Pick<IndexedCatalog, 'pack' | 'creatureById' | 'elementById'>;

function tileShapes(id: string, x: number, y: number, { creatureById, elementById }: Pack): Shape[] {
  const creature = creatureById.get(id);
  const face = { x: x + (TILE.width - TILE.icon) / 2, y: y + 8, width: TILE.icon, height: TILE.icon };
  const name: Shape = {
    type: 'text',
    x: x + 4,
    y: face.y + face.height,
    width: TILE.width - 8,
    height: TILE.name,
    text: creature?.name ?? missingName(id),
    color: colors.text,
    size: 19,
    align: 'center',
  };
  if (creature?.icon) return [{ type: 'image', ...face, path: creature.icon }, name];
  const color = elementById.get(creature?.elements[0] ?? '')?.color ?? colors.raised;
  const letter = Array.from(creature?.name ?? '?')[0] ?? '';
  return [
    { type: 'box', ...face, color, radius: TILE.icon / 2 },
    { type: 'text', ...face, text: letter, color: inkOn(color), size: 50, align: 'center' },
    name,
  ];
}

function scaled(shape: Shape, scale: number): Shape {
  const box = { x: shape.x * scale, y: shape.y * scale, width: shape.width * scale, height: shape.height * scale };
  if (shape.type === 'box') return { ...shape, ...box, radius: shape.radius * scale };
  return shape.type === 'text' ? { ...shape, ...box, size: shape.size * scale } : { ...shape, ...box };
}

/** The ranked rows as a poster, in the dark theme wherever it is made. */
export function tierPoster({ name, rows }: SharedTierList, catalog: Pack): Drawing {
  const { pack } = catalog;
  const columns = Math.max(MIN_COLUMNS, Math.ceil(Math.sqrt(sumBy(rows, (row) => row.creatureIds.length))));
  const across = { x: MARGIN, width: RAIL + GAP + columns * TILE.width };
  const line = (text: string, y: number, size: number, color: string): Shape => ({
    type: 'text',
    ...across,
    y,
    height: size * 1.5,
    text,
    color,
    size,
    align: 'left',
  });

  let top = HEADER;
  const rowShapes = ({ label, creatureIds }: TierRow, row: number): Shape[] => {
    const y = top;
    const short = fitsRail(label);
    const tilesTop = y + (short ? 0 : BAND);
    const height = tilesTop - y + Math.max(1, Math.ceil(creatureIds.length / columns)) * TILE.height;
    top += height + GAP;
    const color = tierColor(row, rows.length);
    const rail = { x: MARGIN, y, width: RAIL, height };
    const band = { ...across, y, height: BAND };
    const ink = { type: 'text', text: label, color: colors.onAccent } as const;
    const labelShapes: Shape[] = short
      ? [{ ...ink, ...rail, size: 56, align: 'center' }]
      : [
          { type: 'box', ...band, color, radius: 20 },
          { ...ink, ...band, x: band.x + 24, width: band.width - 48, size: 36, align: 'left' },
        ];
    return [
      { type: 'box', ...across, y, height, color: colors.surface, radius: 20 },
      { type: 'box', ...rail, color, radius: 20 },
      ...labelShapes,
      ...creatureIds.flatMap((id, index) =>
        tileShapes(
          id,
          MARGIN + RAIL + GAP / 2 + (index % columns) * TILE.width,
          tilesTop + Math.floor(index / columns) * TILE.height,
          catalog,
        ),
      ),
    ];
  };
  const body = rows.flatMap(rowShapes);

  const size = { width: across.width + 2 * MARGIN, height: top + FOOTER };
  const scale = Math.min(1, Math.sqrt(MAX_PIXELS / (size.width * size.height)));
  const source = [pack.name, pack.version, ...(pack.sample ? ['Sample data'] : [])].join(' · ');
  const shapes: Shape[] = [
    { type: 'box', x: 0, y: 0, ...size, color: colors.background, radius: 0 },
    line(name, 24, 52, colors.text),
    line(source, 96, 24, colors.accentText),
    ...body,
    line(`${APP_NAME} · Unofficial and fan-made`, top + 12, 22, colors.muted),
  ];
  return {
    width: Math.floor(size.width * scale),
    height: Math.floor(size.height * scale),
    fontFamily: DISPLAY_FONT,
    fontFile: Outfit_600SemiBold,
    shapes: scale === 1 ? shapes : shapes.map((shape) => scaled(shape, scale)),
  };
}
