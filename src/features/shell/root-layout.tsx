import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { openPackAtom } from '@/data/content/open-pack';
import { noteForNextLaunch, shownPackAtom } from '@/data/content/shown-pack';
import { PatResets } from '@/data/personal/pat-resets';
import { DialogHost } from '@/ui/dialogs';
import { NavigationTurns } from '@/ui/navigation-turns';
import { themes } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { useWideWindow } from '@/ui/use-wide-window';
import { ChosenTheme, LastTheme } from './chosen-theme';
import { Failure } from './failure';
import { guardScreen, StageContext } from './screen-guard';
import { TabBar } from './tab-bar';
import { useLaunch } from './use-launch';

/** `firstLoad` stands in for every route until a pack is installed; the route, and a link in it, wait beneath. */
export function RootLayout({ firstLoad }: { firstLoad: ReactNode }): ReactNode {
  const launch = useLaunch();
  const pack = useAtomValue(openPackAtom);
  const hasShownPack = useAtomValue(shownPackAtom) !== null;
  const { colors } = useUnistyles().theme;
  const wide = useWideWindow();
  const { fontScale } = useWindowDimensions();
  const opened = launch.status === 'ready';
  const stage = opened && pack ? 'open' : launch.status === 'opening' && hasShownPack ? 'early' : 'closed';
  useEffect(() => {
    if (opened) noteForNextLaunch(pack);
  }, [opened, pack]);

  return (
    <View style={[styles.app, wide && styles.wideApp]}>
      <StatusBar style={colors.text === themes.dark.colors.text ? 'light' : 'dark'} />
      {/* First for the keyboard, also where it is drawn last: a list may hold thousands of links. */}
      {stage !== 'closed' && <TabBar key={fontScale} rail={wide} />}
      <View role="main" aria-busy={launch.status === 'opening'} style={styles.main}>
        <StageContext value={stage}>
          <Stack
            screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
            screenLayout={guardScreen}
          />
        </StageContext>
        {stage === 'closed' && (
          <View style={styles.cover}>
            {opened && firstLoad}
            {launch.status === 'failed' && <Failure title="The app could not start" {...launch} />}
          </View>
        )}
        <ToastHost />
      </View>
      {opened ? <ChosenTheme /> : <LastTheme />}
      {opened && pack && <PatResets key={pack.catalog.pack.id} />}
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
