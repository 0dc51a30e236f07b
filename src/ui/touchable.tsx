import type { ReactNode } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { claimLinkPress } from '@/platform/link-press';
import { withPressFeedback } from '@/platform/press-feedback';
import { pushOnce } from './navigation-turns';
import { useLatest } from './use-latest';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Makes it a link: a real one on the web. `onPress` still runs first. */
  href?: string;
  /** How to follow `href`; by default it is pushed, so Back returns here. */
  follow?: (href: string) => void;
  onPress?: () => void;
  style?: ViewProps['style'];
  children?: ReactNode;
}

/** The base of everything that can be pressed: it has a role and shows the press. */
export function Touchable({ href, follow, onPress, style, disabled, ...props }: TouchableProps): ReactNode {
  const press = (event: GestureResponderEvent): void => {
    onPress?.();
    if (href !== undefined && claimLinkPress(event)) (follow ?? pushOnce)(href);
  };
  // On the web, `Pressable` takes up a new handler only after the paint. A press just then would act on the last screen.
  const latestPress = useLatest(press);
  return (
    <Pressable
      role={href === undefined ? 'button' : 'link'}
      {...props}
      {...(href !== undefined && { href })}
      disabled={disabled}
      onPress={(event) => latestPress.current(event)}
      {...withPressFeedback([style, disabled === true && styles.disabled])}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
});
