import type * as contract from './tile-image';

export const TileImage: typeof contract.TileImage = ({ uri, place, onLoad }) => (
  <img data-testid="map tile" src={uri} alt="" onLoad={onLoad} style={{ position: 'absolute', ...place }} />
);
