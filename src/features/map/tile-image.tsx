import { Image } from 'expo-image';
import type { ReactNode } from 'react';

export interface TileImageProps {
  uri: string;
  place: { left: number; top: number; width: number; height: number };
  onLoad: () => void;
}

export function TileImage({ uri, place, onLoad }: TileImageProps): ReactNode {
  return (
    <Image
      testID="map tile"
      source={{ uri }}
      contentFit="fill"
      cachePolicy="memory"
      allowDownscaling={false}
      accessibilityLabel=""
      onLoad={onLoad}
      style={{ position: 'absolute', ...place }}
    />
  );
}
