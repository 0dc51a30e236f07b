import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { UnistylesRuntime } from 'react-native-unistyles';
import { usePreference } from '@/data/personal/use-records';
import { launchNote } from '@/platform/launch-note';
import { themePreference } from '@/schema/personal/settings';

type Choice = typeof themePreference.fallback;

const themeNote = launchNote<Choice>('theme');

function useTheme(theme: Choice): void {
  useLayoutEffect(() => {
    if (theme === 'system') return undefined;
    UnistylesRuntime.setAdaptiveThemes(false);
    UnistylesRuntime.setTheme(theme);
    return () => UnistylesRuntime.setAdaptiveThemes(true);
  }, [theme]);
}

export function ChosenTheme(): ReactNode {
  const [theme] = usePreference(themePreference);
  useTheme(theme);
  useEffect(() => themeNote.keep(theme === 'system' ? null : theme), [theme]);
  return null;
}

/** Stands in until the player's records are open. */
export function LastTheme(): ReactNode {
  useTheme(themeNote.last ?? 'system');
  return null;
}
