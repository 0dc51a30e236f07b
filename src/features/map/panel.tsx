import { useFocusEffect } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, View, type ViewInstance } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Box, Size } from '@/rules/map-camera';
import { IconButton } from '@/ui/button';
import { Fill, Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { FLOATING_SHADOW, leaf, radius, space } from '@/ui/theme';
import { useLatest } from '@/ui/use-latest';
import { useWideWindow } from '@/ui/use-wide-window';
import { holdAttention } from './panel-attention';
import { MarkerIcon, type MarkerLook } from './pictures';
import { useCramped } from './use-cramped';
import { useSwipeDown } from './use-swipe-down';

/** Of the map's height: the most that a panel takes, and about what a route's does. */
export const PANEL_SHARE = { most: 0.58, route: 0.36 } as const;
export const SIDE_WIDTH = 380;
const CLEARANCE = 40;

/** The part of the map that an open panel leaves in view, in points from the map's middle. */
export function areaClearOfPanel({ width, height }: Size, wide: boolean, share: number): Box {
  return {
    left: -width / 2 + CLEARANCE + (wide ? SIDE_WIDTH : 0),
    right: width / 2 - CLEARANCE,
    top: -height / 2 + CLEARANCE * 2,
    bottom: height / 2 - CLEARANCE - (wide ? 0 : height * share),
  };
}

interface PanelProps {
  title: string;
  subtitle: string;
  look: MarkerLook;
  /** For a panel whose closing means more than that. A swipe then does not close it. */
  closeLabel?: string;
  /** Closing it throws something away, so Back and Escape leave it open. */
  lasting?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** The bottom sheet, or a card at the side of a wide window. The map stays live, so the next marker is one tap away. */
export function Panel({ title, subtitle, look, closeLabel, lasting, onClose, children }: PanelProps): ReactNode {
  const wide = useWideWindow();
  const panel = useRef<ViewInstance>(null);
  const latest = useLatest(onClose);
  const close = useCallback(() => latest.current(), [latest]);
  useFocusEffect(useCallback(() => holdAttention(panel.current, lasting ? null : close), [lasting, close]));
  const [pulled, handle] = useSwipeDown(close);
  const swipes = !wide && closeLabel === undefined;
  // A header in large text can fill the panel, and must then scroll away.
  const cramped = useCramped();
  const header = (
    <Row gap="md" style={styles.header}>
      {!cramped && <MarkerIcon look={look} size={40} />}
      <Fill>
        <Heading>{title}</Heading>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      </Fill>
      <IconButton label={closeLabel ?? 'Close'} icon={X} onPress={onClose} style={styles.close} />
    </Row>
  );
  return (
    <View
      ref={panel}
      role="dialog"
      aria-label={title}
      tabIndex={-1}
      style={[styles.panel, wide ? styles.side : styles.bottom, { transform: [{ translateY: pulled }] }]}
    >
      <View testID="panel handle" {...(swipes && handle)} style={swipes ? styles.handle : styles.top}>
        {swipes && <View style={styles.grip} />}
        {!cramped && header}
      </View>
      {(cramped || children) && (
        <ScrollView tabIndex={0}>
          {cramped && header}
          <View style={styles.content}>{children}</View>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  panel: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW, _web: { outlineStyle: 'none' } },
  bottom: { maxHeight: `${PANEL_SHARE.most * 100}%`, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  side: { ...leaf, position: 'absolute', left: space.md, bottom: space.md, width: SIDE_WIDTH, maxHeight: '80%' },
  top: { paddingTop: space.md },
  handle: { _web: { touchAction: 'none', userSelect: 'none', cursor: 'grab' } },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  header: { paddingHorizontal: space.lg, paddingBottom: space.md },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  close: { alignSelf: 'flex-start', marginRight: -space.sm },
}));
