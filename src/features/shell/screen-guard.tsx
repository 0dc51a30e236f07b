import { useAtomValue } from 'jotai';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { shownPackAtom } from '@/data/content/shown-pack';
import { ScreenBoundary } from './failure';

/** `early` is while the databases open and the last launch's catalog is at hand. */
type Stage = 'closed' | 'early' | 'open';

export const StageContext = createContext<Stage>('closed');

/** The Dex and the tabs around it, which query nothing and write nothing. */
const EARLY_ROUTES = new Set(['(tabs)', 'index']);

interface ScreenGuardProps {
  route: { name: string };
  children: ReactNode;
}

function ScreenGuard({ route, children }: ScreenGuardProps): ReactNode {
  const stage = use(StageContext);
  const packId = useAtomValue(shownPackAtom)?.catalog.pack.id;
  const { fontScale } = useWindowDimensions();
  if (stage === 'closed' || (stage === 'early' && !EARLY_ROUTES.has(route.name))) return <View />;
  // Another pack has other ids, and another text size other layouts, so the screen starts afresh.
  return <ScreenBoundary key={`${packId} ${fontScale}`}>{children}</ScreenBoundary>;
}

/** A navigator's `screenLayout`: it shows a screen once its data is open, and keeps its errors within it. */
export function guardScreen({ route, children }: ScreenGuardProps): ReactElement {
  return <ScreenGuard route={route}>{children}</ScreenGuard>;
}
