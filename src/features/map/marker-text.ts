import { MINUTE_MS } from '@/rules/game-day';
import type { Progress } from '@/rules/marker-filter';
import type { Marker } from '@/rules/marker-index';
import type { Region } from '@/schema/catalog';
import type { MarkerType } from '@/schema/map';
import type { LayerGeometry, Point } from '@/schema/map-index';
import { formatNumber } from '@/ui/format';

export const TYPE_NAMES: Record<MarkerType, { one: string; many: string }> = {
  chest: { one: 'Chest', many: 'Chests' },
  gather: { one: 'Gathering spot', many: 'Gathering' },
  alpha: { one: 'Alpha', many: 'Alphas' },
  npc: { one: 'NPC', many: 'NPCs' },
  quest: { one: 'Quest', many: 'Quests' },
  spawn: { one: 'Spawn', many: 'Spawns' },
  travel: { one: 'Fast travel', many: 'Fast travel' },
};

/** Without separators, as games print them. */
export function formatPoint({ x, y }: Point): string {
  return `X ${x}, Y ${y}`;
}

/** A point that was picked by eye, with no more decimals than a pixel of the image can tell. */
export function roundPoint({ bounds, width }: LayerGeometry, { x, y }: Point): Point {
  const decimals = Math.max(0, Math.round(Math.log10(width / Math.abs(bounds.right - bounds.left))));
  const round = (value: number): number => Number(value.toFixed(Math.min(decimals, 12))) + 0;
  return { x: round(x), y: round(y) };
}

export function formatProgress({ done, total }: Progress): string {
  return `${formatNumber(done)}/${formatNumber(total)}`;
}

/** "15 min", "2 h", "1 h 30 min", "3 d 2 h". */
export function formatDuration(milliseconds: number): string {
  const minutes = Math.max(1, Math.floor(milliseconds / MINUTE_MS));
  const parts = { d: Math.floor(minutes / 1440), h: Math.floor(minutes / 60) % 24, min: minutes % 60 };
  return Object.entries(parts)
    .flatMap(([unit, amount]) => (amount > 0 ? `${amount} ${unit}` : []))
    .join(' ');
}

/** "Alpha · Level 30 · Mirror Lakes". */
export function describeMarker({ type, level, regionId }: Marker, regionById: ReadonlyMap<string, Region>): string {
  const region = regionId !== null && regionById.get(regionId)?.name;
  return [TYPE_NAMES[type].one, level !== null && `Level ${level}`, region].filter(Boolean).join(' · ');
}
