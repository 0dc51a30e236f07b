import { type ReactNode, useLayoutEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';
import { usePersonalStore } from '@/data/personal/open-personal';
import { usePreference } from '@/data/personal/use-records';
import { themePreference } from '@/schema/personal/settings';

export function ChosenTheme(): ReactNode {
  const [theme] = usePreference(themePreference);
  useLayoutEffect(() => {
    if (theme === 'system') return undefined;
    UnistylesRuntime.setAdaptiveThemes(false);
    UnistylesRuntime.setTheme(theme);
    return () => UnistylesRuntime.setAdaptiveThemes(true);
  }, [theme]);
  return null;
}

/** Invisible. It lets a test wait for a write to land before it kills the app. */
export function SavingMarker(): ReactNode {
  const store = usePersonalStore();
  return useSyncExternalStore(store.subscribe, store.isSaving) && <View testID="saving" />;
}
