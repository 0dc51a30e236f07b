import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { openPackAtom } from '@/data/content/open-pack';
import { PatResets } from '@/data/personal/pat-resets';
import { DialogHost } from '@/ui/dialogs';
import { NavigationTurns } from '@/ui/navigation-turns';
import { themes } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { useWideWindow } from '@/ui/use-wide-window';
import { Failure, ScreenBoundary } from './failure';
import { ChosenTheme, SavingMarker } from './personal-effects';
import { TabBar } from './tab-bar';
import { useLaunch } from './use-launch';

/** `firstLoad` stands in for every route until a pack is installed; the route, and a link in it, wait beneath. */
export function RootLayout({ firstLoad }: { firstLoad: ReactNode }): ReactNode {
  const launch = useLaunch();
  const packId = useAtomValue(openPackAtom)?.catalog.pack.id;
  const { colors } = useUnistyles().theme;
  const wide = useWideWindow();
  const { fontScale } = useWindowDimensions();
  const opened = launch.status === 'ready';
  const usable = opened && packId !== undefined;

  // Another pack has other ids, and another text size other layouts, so the screens start afresh.
  const guard = ({ children }: { children: ReactNode }): ReactElement =>
    usable ? <ScreenBoundary key={`${packId} ${fontScale}`}>{children}</ScreenBoundary> : <View />;

  return (
    <View style={[styles.app, wide && styles.wideApp]}>
      <StatusBar style={colors.text === themes.dark.colors.text ? 'light' : 'dark'} />
      {/* First for the keyboard, also where it is drawn last: a list may hold thousands of links. */}
      {usable && <TabBar key={fontScale} rail={wide} />}
      <View role="main" style={styles.main}>
        <Stack
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
          screenLayout={guard}
        />
        {!usable && (
          <View style={styles.cover}>
            {opened && firstLoad}
            {launch.status === 'failed' && <Failure title="The app could not start" {...launch} />}
          </View>
        )}
        <ToastHost />
      </View>
      {opened && <ChosenTheme />}
      {opened && <SavingMarker />}
      {usable && <PatResets key={`${packId} ${fontScale}`} />}
      <NavigationTurns />
      <DialogHost />
    </View>
  );
}

const styles = StyleSheet.create(({ colors }, runtime) => ({
  app: {
    flex: 1,
    flexDirection: 'column-reverse',
    paddingLeft: runtime.insets.left,
    paddingRight: runtime.insets.right,
    backgroundColor: colors.background,
  },
  wideApp: { flexDirection: 'row' },
  main: { flex: 1 },
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.background },
}));
