import CircleOff from 'lucide-react-native/icons/circle-off';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { textSize } from '@/platform/text-size';
import { CreatureIcon } from '@/ui/creature-icon';
import { Icon } from '@/ui/icon';
import { creatureHref } from '@/ui/routes';
import { Text } from '@/ui/text';
import { FLOATING_SHADOW, leaf, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { missingName } from './tier-look';

const TILE_ICON = 46;
export const TILE_HEIGHT = TILE_ICON + 22;
const GHOST_ICON = 64;

export function Face({ creatureId, size }: { creatureId: string; size: number }): ReactNode {
  const creature = useCatalog().creatureById.get(creatureId);
  if (creature) return <CreatureIcon creature={creature} size={size} />;
  return <Icon glyph={CircleOff} size={size * 0.6} tone="muted" />;
}

interface TileProps {
  creatureId: string;
  rowLabel: string;
  lifted: boolean;
  /** Without it, the tile is a link to its creature. */
  onPress?: (creatureId: string) => void;
}

export const Tile = memo(function Tile({ creatureId, rowLabel, lifted, onPress }: TileProps): ReactNode {
  const creature = useCatalog().creatureById.get(creatureId);
  const name = creature?.name ?? missingName(creatureId);
  const content = (
    <>
      <Face creatureId={creatureId} size={TILE_ICON} />
      <Text tone="muted" center numberOfLines={creature ? 1 : undefined} style={styles.name}>
        {name}
      </Text>
    </>
  );
  if (!onPress && !creature) return <View style={styles.tile}>{content}</View>;
  return (
    <Touchable
      aria-label={`${name}, ${rowLabel}`}
      {...(onPress ? { onPress: () => onPress(creatureId) } : { href: creatureHref(creatureId) })}
      style={[styles.tile, lifted && styles.lifted]}
    >
      {content}
    </Touchable>
  );
});

/** Keeps a short line's tiles in their columns. */
export function NoTile(): ReactNode {
  return <View style={styles.tile} />;
}

/** What follows the pointer: a little above it, where a finger does not hide it. */
export function Ghost({ creatureId }: { creatureId: string }): ReactNode {
  return (
    <View aria-hidden testID="dragged creature" style={styles.ghost}>
      <Face creatureId={creatureId} size={GHOST_ICON} />
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  tile: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center', paddingVertical: space.xs },
  name: { alignSelf: 'stretch', paddingHorizontal: 1, fontSize: textSize(11), lineHeight: textSize(14) },
  lifted: { ...leaf, opacity: 0.3, backgroundColor: colors.raised },
  ghost: {
    ...leaf,
    top: -GHOST_ICON - space.lg,
    left: -GHOST_ICON / 2 - space.xs,
    padding: space.xs,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
}));
