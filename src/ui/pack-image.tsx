import type { ReactNode } from 'react';
import { useShownPack } from '@/data/content/use-catalog';
import { usePackImageUri } from '@/platform/pack-image';
import { Picture } from '@/platform/picture';

interface PackImageProps {
  path: string;
  size: number;
  /** Paints a one-colour glyph in this colour. */
  tintColor?: string;
}

/** A square picture from the installed pack. Decoration only: put its name beside it. */
export function PackImage({ path, size, tintColor }: PackImageProps): ReactNode {
  const uri = usePackImageUri(useShownPack().folder, path);
  return <Picture uri={uri} size={size} tintColor={tintColor} />;
}
