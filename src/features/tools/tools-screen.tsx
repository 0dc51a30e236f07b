import Backpack from 'lucide-react-native/icons/backpack';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Egg from 'lucide-react-native/icons/egg';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Network from 'lucide-react-native/icons/network';
import Scale from 'lucide-react-native/icons/scale';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { type Glyph, Icon } from '@/ui/icon';
import { Card, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ScrollScreen } from '@/ui/screen';
import { leaf, space } from '@/ui/theme';

const TOOL_GROUPS: { title: string; tools: { name: string; purpose: string; path: string; glyph: Glyph }[] }[] = [
  {
    title: 'Battle',
    tools: [
      { name: 'Team Builder', purpose: 'See what a team cannot hit, and fill the gaps', path: '/teams', glyph: Swords },
      { name: 'Element Chart', purpose: 'What beats what, attacking and defending', path: '/elements', glyph: Grid3x3 },
      { name: 'Compare', purpose: 'Creatures side by side at one level', path: '/compare', glyph: Scale },
    ],
  },
  {
    title: 'Plan',
    tools: [
      { name: 'Talent Tree', purpose: 'A build, its cost and the title it takes', path: '/talents', glyph: Network },
      { name: 'Needs', purpose: 'What is left to gather, and a route to it', path: '/needs', glyph: Backpack },
      { name: 'Eggs', purpose: 'Hatch odds, and the pats still due today', path: '/eggs', glyph: Egg },
    ],
  },
  {
    title: 'Keep',
    tools: [
      { name: 'Tier List', purpose: 'Rank the creatures and share the link', path: '/tiers', glyph: ListOrdered },
      {
        name: 'Collection',
        purpose: 'Caught so far, by element and region',
        path: '/collection',
        glyph: CircleCheckBig,
      },
    ],
  },
];

export function ToolsScreen(): ReactNode {
  return (
    <ScrollScreen title="Tools">
      {TOOL_GROUPS.map(({ title, tools }) => (
        <Section key={title} title={title}>
          <Card flush>
            {tools.map(({ name, purpose, path, glyph }) => (
              <ListRow
                key={path}
                title={name}
                subtitle={purpose}
                href={path}
                leading={
                  <View style={styles.emblem}>
                    <Icon glyph={glyph} size={24} tone="accentText" />
                  </View>
                }
              />
            ))}
          </Card>
        </Section>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  emblem: { ...leaf, padding: space.md, backgroundColor: colors.accentSoft },
}));
