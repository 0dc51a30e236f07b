import { useRoute } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { TabsPushed } from '@/ui/screen';
import { useColors } from '@/ui/use-colors';
import { ScreenBoundary } from './failure';

const noTabBar = (): ReactNode => null;
const guard = ({ children }: { children: ReactNode }): ReactElement => <ScreenBoundary>{children}</ScreenBoundary>;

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
        screenLayout={guard}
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
