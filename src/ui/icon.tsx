import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from './theme';
import { useColors } from './use-colors';

/** The default export of `lucide-react-native/icons/<name>`. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  tone?: ColorName;
}

/** Decoration only: whatever holds it carries the name. */
export function Icon({ glyph: Drawing, size = 20, tone = 'text' }: IconProps): ReactNode {
  return <Drawing aria-hidden size={size} color={useColors()[tone]} style={{ flexShrink: 0 }} />;
}
