import { useRoute } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { TabsPushed } from '@/ui/screen';
import { useColors } from '@/ui/use-colors';
import { guardScreen } from './screen-guard';

const noTabBar = (): ReactNode => null;

/** Keeps each tab's screen alive. The bar itself is in the root layout. */
export function TabsLayout(): ReactNode {
  const { background } = useColors();
  const { key } = useRoute();
  const pushed = useNavigationState((stack) => stack.routes[0]?.key !== key);
  return (
    <TabsPushed value={pushed}>
      <Tabs
        tabBar={noTabBar}
        backBehavior="history"
        screenLayout={guardScreen}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: background } }}
      >
        <Tabs.Screen name="index" />
        <Tabs.Screen name="map" />
        <Tabs.Screen name="catch" />
        <Tabs.Screen name="tools" />
        <Tabs.Screen name="search" />
      </Tabs>
    </TabsPushed>
  );
}
