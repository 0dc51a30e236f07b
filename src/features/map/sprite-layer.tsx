import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import type { Size } from '@/rules/map-camera';
import type { LiveCamera } from '@/ui/live-camera';
import { DISPLAY_FONT, mapColors } from '@/ui/theme';
import { PictureView } from './pictures';
import type { Sprite } from './sprites';

/** Room for the longest label. A sprite is centred in a box of this size. */
const BOX = { width: 240, height: 48 };

export interface SpriteLayerProps {
  sprites: readonly Sprite[];
  live: LiveCamera;
  view: Size;
}

function SpriteView({ sprite, scale }: { sprite: Sprite; scale: SharedValue<number> }): ReactNode {
  const { picture, text, opacity } = sprite;
  const { x, y } = sprite.pixel;
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: x * scale.get() }, { translateY: y * scale.get() }],
  }));
  return (
    <Animated.View testID={sprite.key} style={[styles.sprite, { opacity }, place]}>
      {picture && <PictureView picture={picture} />}
      {text && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.text, text.outlined && styles.outlined, { fontSize: text.size, color: text.color }]}
        >
          {text.value}
        </Text>
      )}
    </Animated.View>
  );
}

const looksTheSame = (one: Sprite, other: Sprite): boolean =>
  one.picture === other.picture &&
  one.opacity === other.opacity &&
  one.text?.value === other.text?.value &&
  one.pixel.x === other.pixel.x &&
  one.pixel.y === other.pixel.y;

const SteadySprite = memo(SpriteView, (before, after) => looksTheSame(before.sprite, after.sprite));

/** Views that the UI thread moves: a drag shifts one parent, and a zoom spreads its children. */
export function SpriteLayer({ sprites, live }: SpriteLayerProps): ReactNode {
  const follow = useAnimatedStyle(() => ({ transform: [{ translateX: live.x.get() }, { translateY: live.y.get() }] }));
  return (
    <Animated.View style={[styles.origin, follow]}>
      {sprites.map((sprite) => (
        <SteadySprite key={sprite.key} sprite={sprite} scale={live.scale} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: '50%', top: '50%' },
  sprite: {
    ...BOX,
    position: 'absolute',
    left: -BOX.width / 2,
    top: -BOX.height / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { position: 'absolute', fontFamily: DISPLAY_FONT },
  outlined: { textShadowColor: mapColors.ink, textShadowRadius: 4, textShadowOffset: { width: 0, height: 1 } },
});
