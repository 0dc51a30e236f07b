import type { PressableProps, ViewProps } from 'react-native';

const PRESSED = { opacity: 0.65 };

/** The props that give a `Pressable` this style, and dim it while it is pressed. */
export function withPressFeedback(style: ViewProps['style']): Pick<PressableProps, 'style'> {
  return { style: ({ pressed }) => [style, pressed && PRESSED] };
}
