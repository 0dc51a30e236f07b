import { memo, type ReactNode, useCallback, useEffect, useState } from 'react';
import { useOpenPack } from '@/data/content/use-catalog';
import { usePackImageUri } from '@/platform/pack-image';
import { cellsOf, type CellWindow } from '@/rules/map-camera';
import { type MapLayer, tilePath } from '@/schema/map';
import { cellSide } from '@/schema/map-index';
import { CameraPlane } from '@/ui/camera-plane';
import type { LiveCamera } from '@/ui/live-camera';
import { TileImage } from './tile-image';

/** Laid out at half its pixels, so that a screen of twice the density draws a tile one to one. */
const TILE_POINTS = 256;
const OVERVIEW: CellWindow = { level: 0, left: 0, top: 0, right: 0, bottom: 0 };

interface TileProps {
  path: string;
  column: number;
  row: number;
  onShown: (path: string, shown: boolean) => void;
}

const Tile = memo(function Tile({ path, column, row, onShown }: TileProps): ReactNode {
  const uri = usePackImageUri(useOpenPack().folder, path);
  useEffect(() => () => onShown(path, false), [onShown, path]);
  if (uri === null) return null;
  const place = { left: column * TILE_POINTS, top: row * TILE_POINTS, width: TILE_POINTS, height: TILE_POINTS };
  return <TileImage uri={uri} place={place} onLoad={() => onShown(path, true)} />;
});

interface ZoomProps extends Pick<TileProps, 'onShown'> {
  layer: MapLayer;
  tiles: CellWindow;
  live: LiveCamera;
}

const Zoom = memo(function Zoom({ layer, tiles, live, onShown }: ZoomProps): ReactNode {
  return (
    <CameraPlane live={live} pixelsPerPoint={cellSide(layer.maxZoom, tiles.level) / TILE_POINTS}>
      {cellsOf(tiles).map((cell) => {
        const path = tilePath(layer, tiles.level, cell.column, cell.row);
        return <Tile key={path} path={path} {...cell} onShown={onShown} />;
      })}
    </CameraPlane>
  );
});

/**
 * The map's image. So that nothing is ever blank, the last zoom that was whole stays until the wanted one is, and
 * the overview lies beneath both.
 */
export const TileLayer = memo(function TileLayer({ layer, tiles, live }: Omit<ZoomProps, 'onShown'>): ReactNode {
  const [shown, setShown] = useState<ReadonlySet<string>>(new Set());
  const onShown = useCallback<TileProps['onShown']>((path, isShown) => {
    setShown((paths) => new Set(isShown ? [...paths, path] : [...paths].filter((other) => other !== path)));
  }, []);
  const [lastWhole, setLastWhole] = useState(OVERVIEW);
  const whole = cellsOf(tiles).every(({ column, row }) => shown.has(tilePath(layer, tiles.level, column, row)));
  if (whole && lastWhole !== tiles) setLastWhole(tiles);

  const byZoom = new Map([OVERVIEW, lastWhole, tiles].map((window) => [window.level, window]));
  return [...byZoom.values()]
    .sort((one, other) => one.level - other.level)
    .map((window) => <Zoom key={window.level} layer={layer} tiles={window} live={live} onShown={onShown} />);
});
