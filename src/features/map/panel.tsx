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

const HEIGHT_SHARE = 0.58;
const SIDE_WIDTH = 380;
const CLEARANCE = 40;

/** The part of the map that an open panel leaves in view, in points from the map's middle. */
export function areaClearOfPanel({ width, height }: Size, wide: boolean): Box {
  return {
    left: -width / 2 + CLEARANCE + (wide ? SIDE_WIDTH : 0),
    right: width / 2 - CLEARANCE,
    top: -height / 2 + CLEARANCE * 2,
    bottom: height / 2 - CLEARANCE - (wide ? 0 : height * HEIGHT_SHARE),
  };
}

interface PanelProps {
  title: string;
  subtitle: string;
  look: MarkerLook;
  closeLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** The bottom sheet, or a card at the side of a wide window. The map stays live, so the next marker is one tap away. */
export function Panel({ title, subtitle, look, closeLabel = 'Close', onClose, children }: PanelProps): ReactNode {
  const wide = useWideWindow();
  const panel = useRef<ViewInstance>(null);
  const close = useLatest(onClose);
  useFocusEffect(useCallback(() => holdAttention(panel.current, () => close.current()), [close]));
  return (
    <View
      ref={panel}
      role="dialog"
      aria-label={title}
      tabIndex={-1}
      style={[styles.panel, wide ? styles.side : styles.bottom]}
    >
      <ScrollView tabIndex={0}>
        <View style={styles.content}>
          <Row gap="md">
            <MarkerIcon look={look} size={40} />
            <Fill>
              <Heading>{title}</Heading>
              <Text variant="caption" tone="muted">
                {subtitle}
              </Text>
            </Fill>
            <IconButton label={closeLabel} icon={X} onPress={onClose} style={styles.close} />
          </Row>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  panel: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW, _web: { outlineStyle: 'none' } },
  bottom: { maxHeight: `${HEIGHT_SHARE * 100}%`, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  side: { ...leaf, position: 'absolute', left: space.md, bottom: space.md, width: SIDE_WIDTH, maxHeight: '80%' },
  content: { gap: space.md, padding: space.lg, paddingTop: space.md },
  close: { alignSelf: 'flex-start', marginRight: -space.sm },
}));
