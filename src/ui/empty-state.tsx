import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { type Glyph, Icon } from './icon';
import { Heading, Text } from './text';
import { leaf, space } from './theme';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  message: string;
  /** The button that does it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.lantern}>
        <Icon glyph={icon} size={30} tone="accentText" />
      </View>
      <Heading center style={styles.text}>
        {title}
      </Heading>
      <Text tone="muted" center style={styles.text}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  state: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  lantern: { ...leaf, padding: space.lg, backgroundColor: colors.accentSoft },
  text: { maxWidth: '100%' },
}));
