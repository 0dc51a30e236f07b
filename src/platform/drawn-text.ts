import type { TextProps } from 'react-native';

/** The props of a Text whose letters are a picture, and no part of the words around it. */
export function drawnText(letters: string): TextProps {
  return { children: letters };
}
