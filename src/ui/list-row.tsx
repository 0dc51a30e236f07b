import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { textScale } from '@/platform/text-size';
import { Icon } from './icon';
import { Fill } from './layout';
import { Text } from './text';
import { space } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const MAX_ONE_LINE_SCALE = 1.3;
const MIN_TEXT_WIDTH = 90;

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string | null;
  /** Cuts a long subtitle short; by default all of it shows. */
  subtitleLines?: number;
  leading?: ReactNode;
  /** Inside the pressed area, so nothing that can be pressed itself. A link shows a chevron by default. */
  trailing?: ReactNode;
  /** Buttons beside the row. */
  actions?: ReactNode;
}

/** A line of a list. It can be pressed when it has `href` or `onPress`. */
export function ListRow({
  title,
  subtitle,
  subtitleLines,
  leading,
  trailing,
  actions,
  ...props
}: ListRowProps): ReactNode {
  // With large text the parts wrap onto more lines, instead of squeezing the title.
  const roomy = textScale() <= MAX_ONE_LINE_SCALE;
  const content = (
    <>
      {leading}
      <View style={[styles.texts, { flexBasis: roomy ? 0 : MIN_TEXT_WIDTH * textScale() }]}>
        <Text variant="name">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={subtitleLines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ??
        (props.href !== undefined && !actions && roomy && <Icon glyph={ChevronRight} size={18} tone="muted" />)}
    </>
  );
  const row =
    props.href !== undefined || props.onPress ? (
      <Touchable {...props} style={[styles.row, !roomy && styles.wrapping]}>
        {content}
      </Touchable>
    ) : (
      <View testID={props.testID} style={[styles.row, !roomy && styles.wrapping]}>
        {content}
      </View>
    );
  if (!actions) return row;
  return (
    <View style={styles.withActions}>
      <Fill>{row}</Fill>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  wrapping: { flexWrap: 'wrap', rowGap: space.xs },
  texts: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  withActions: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
});
