import BookOpen from 'lucide-react-native/icons/book-open';
import Compass from 'lucide-react-native/icons/compass';
import MapGlyph from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CURRENT_LINK_PROPS } from '@/platform/link-press';
import { textScale } from '@/platform/text-size';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { leaf, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useTabNavigation } from './use-tab-navigation';

const TABS = [
  { path: '/', label: 'Dex', glyph: BookOpen },
  { path: '/map', label: 'Map', glyph: MapGlyph },
  { path: '/catch', label: 'Catch', glyph: Target },
  { path: '/tools', label: 'Tools', glyph: Compass },
  { path: '/search', label: 'Search', glyph: Search },
] as const;

/** Five labels larger than this do not fit a small phone, so the icons stand alone. */
const MAX_LABEL_SCALE = 1.4;

/** Sits outside the navigators, so that a tab is one tap away however deep the player has followed links. */
export function TabBar({ rail }: { rail: boolean }): ReactNode {
  const { current, open } = useTabNavigation();
  const labelled = rail || textScale() <= MAX_LABEL_SCALE;
  return (
    <View role="navigation" aria-label="Tabs" style={rail ? styles.rail : styles.bar}>
      {TABS.map((tab) => {
        const active = tab.path === current;
        return (
          <Touchable
            key={tab.path}
            href={tab.path}
            follow={open}
            aria-label={tab.label}
            {...(active && CURRENT_LINK_PROPS)}
            style={[styles.tab, !rail && styles.barTab]}
          >
            <View style={[styles.lantern, active && styles.lit]}>
              <Icon glyph={tab.glyph} size={22} tone={active ? 'onAccent' : 'muted'} />
            </View>
            {labelled && (
              <Text variant="label" tone={active ? 'text' : 'muted'}>
                {tab.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create(({ colors }, runtime) => ({
  bar: {
    flexDirection: 'row',
    paddingBottom: runtime.insets.bottom,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rail: {
    gap: space.sm,
    paddingTop: runtime.insets.top + space.sm,
    paddingHorizontal: space.md,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: 6 },
  barTab: { flex: 1 },
  lantern: { ...leaf, width: 54, height: 30, alignItems: 'center', justifyContent: 'center' },
  lit: { backgroundColor: colors.accent },
}));
