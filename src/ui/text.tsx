import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { textSize } from '@/platform/text-size';
import { DISPLAY_FONT } from './theme';

type Variant = 'answer' | 'title' | 'heading' | 'name' | 'label' | 'body' | 'caption';
export type Tone = 'text' | 'muted' | 'accentText' | 'onAccent' | 'danger' | 'good' | 'onInverse';

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: Tone;
  center?: boolean;
}

export function Text({ variant = 'body', tone = 'text', center = false, style, ...props }: TextProps): ReactNode {
  return <NativeText {...props} style={[styles[variant], styles[tone], center && styles.center, style]} />;
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} variant={level === 1 ? 'title' : 'heading'} {...props} />;
}

const size = (font: number, line: number): { fontSize: number; lineHeight: number } => ({
  fontSize: textSize(font),
  lineHeight: textSize(line),
});

const styles = StyleSheet.create(({ colors }) => ({
  answer: { ...size(52, 58), fontFamily: DISPLAY_FONT, fontVariant: ['tabular-nums'] },
  title: { ...size(24, 30), fontFamily: DISPLAY_FONT },
  heading: { ...size(19, 25), fontFamily: DISPLAY_FONT },
  name: { ...size(16, 21), fontFamily: DISPLAY_FONT },
  label: { ...size(13, 17), fontFamily: DISPLAY_FONT },
  body: size(15, 22),
  caption: size(13, 18),
  center: { textAlign: 'center' },
  text: { color: colors.text },
  muted: { color: colors.muted },
  accentText: { color: colors.accentText },
  onAccent: { color: colors.onAccent },
  danger: { color: colors.danger },
  good: { color: colors.good },
  onInverse: { color: colors.onInverse },
}));
