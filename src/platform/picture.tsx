import { Image } from 'expo-image';
import type { ReactNode } from 'react';

export interface PictureProps {
  /** Null keeps the space while the picture is on its way. */
  uri: string | null;
  size: number;
  tintColor?: string;
}

export function Picture({ uri, size, tintColor }: PictureProps): ReactNode {
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      contentFit="contain"
      cachePolicy="memory"
      tintColor={tintColor}
      style={{ width: size, height: size }}
    />
  );
}
