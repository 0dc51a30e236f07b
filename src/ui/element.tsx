import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog, useElements } from '@/data/content/use-catalog';
import { distinctInitials } from '@/rules/initials';
import type { Element } from '@/schema/catalog';
import { Row } from './layout';
import { Monogram } from './monogram';
import { PackImage } from './pack-image';
import { Text } from './text';
import { inkOn, radius, space, tint } from './theme';

function ElementInitials({ element, size }: { element: Element; size: number }): ReactNode {
  const { elements } = useCatalog();
  const letters = distinctInitials(elements.map(({ name }) => name))[elements.findIndex(({ id }) => id === element.id)];
  return <Monogram name={element.name} size={size} color={element.color} letters={letters} />;
}

/** An element's colour with its glyph, or with its first letters. Decoration only. */
export function ElementMark({ element, size = 22 }: { element: Element; size?: number }): ReactNode {
  if (element.icon === null) return <ElementInitials element={element} size={size} />;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: element.color }]}>
      <PackImage path={element.icon} size={Math.round(size * 0.68)} tintColor={inkOn(element.color)} />
    </View>
  );
}

/** The marks of a creature's elements, named for screen readers. */
export function ElementMarks({ ids, size }: { ids: readonly string[]; size?: number }): ReactNode {
  const elements = useElements(ids);
  return (
    <Row gap="xs" accessible role="img" aria-label={elements.map((element) => element.name).join(' and ')}>
      {elements.map((element) => (
        <ElementMark key={element.id} element={element} size={size} />
      ))}
    </Row>
  );
}

/** An element's mark and name on its tint, with an optional figure such as `2×`. */
export function ElementBadge({ id, suffix }: { id: string; suffix?: string }): ReactNode {
  const element = useCatalog().elementById.get(id);
  if (!element) return null;
  return (
    <View style={[styles.badge, { backgroundColor: tint(element.color) }]}>
      <ElementMark element={element} />
      <Text variant="label" style={styles.name}>
        {suffix === undefined ? element.name : `${element.name} ${suffix}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    padding: 3,
    paddingRight: space.md,
    borderRadius: radius.lg,
  },
  name: { flexShrink: 1 },
});
