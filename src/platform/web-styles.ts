// On the web, Metro resolves react-native-unistyles to this file: the part of its API that the app uses, on
// react-native-web's own style sheets. The library's web runtime hashes every style on every render, and rewrites the
// page's whole style sheet whenever one comes or goes.
import { mapValues } from 'es-toolkit/object';
import { useSyncExternalStore } from 'react';
// oxlint-disable-next-line no-restricted-imports
import { StyleSheet as WebStyleSheet, type ViewStyle } from 'react-native';

interface Theme {
  colors: Record<string, string>;
}

type ThemeName = 'light' | 'dark';
type Styles = Record<string, ViewStyle & { _web?: ViewStyle }>;

/** The browser keeps the page clear of notches and bars. */
const RUNTIME = { insets: { top: 0, right: 0, bottom: 0, left: 0 } };

const systemIsDark = matchMedia('(prefers-color-scheme: dark)');
// Chromium sends no change event if `matches` is read first, as a render during the change would.
let isDark = systemIsDark.matches;
const listeners = new Set<() => void>();
let themes: Record<ThemeName, Theme>;
let chosen: ThemeName | null = null;

const themeName = (): ThemeName => chosen ?? (isDark ? 'dark' : 'light');

/** Style sheets name colours as CSS variables, so a change of theme only sets those. */
function applyTheme(): void {
  const { style } = document.documentElement;
  for (const [name, color] of Object.entries(themes[themeName()].colors)) style.setProperty(`--${name}`, color);
  style.colorScheme = themeName();
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const StyleSheet = {
  configure(config: { themes: typeof themes }): void {
    ({ themes } = config);
    systemIsDark.addEventListener('change', ({ matches }) => {
      isDark = matches;
      applyTheme();
    });
    applyTheme();
  },

  create(styles: Styles | ((theme: Theme, runtime: typeof RUNTIME) => Styles)): unknown {
    const colors = mapValues(themes.light.colors, (_, name) => `var(--${name})`);
    const all = typeof styles === 'function' ? styles({ colors }, RUNTIME) : styles;
    return WebStyleSheet.create(mapValues(all, ({ _web, ...style }) => ({ ...style, ..._web })));
  },
};

export const UnistylesRuntime = {
  setAdaptiveThemes(adaptive: boolean): void {
    chosen = adaptive ? null : themeName();
    applyTheme();
  },

  setTheme(name: ThemeName): void {
    chosen = name;
    applyTheme();
  },
};

export function useUnistyles(): { theme: Theme } {
  return { theme: themes[useSyncExternalStore(subscribe, themeName)] };
}
