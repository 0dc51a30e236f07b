import { PixelRatio } from 'react-native';

/** A font size or line height that follows the player's text size setting. Phones scale plain numbers themselves. */
export function textSize(points: number): number {
  return points;
}

/** 1 at the default text size, 2 at 200%. */
export function textScale(): number {
  return PixelRatio.getFontScale();
}
