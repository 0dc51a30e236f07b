import { useNavigation } from 'expo-router';
import { useState } from 'react';
import type { Positions } from '@/rules/marker-index';
import type { Point } from '@/schema/map-index';
import { useRouteParams } from '@/ui/route-params';
import type { PinDraft } from './pin-form';
import type { RouteGoal } from './route-sheet';

export type OpenSheet =
  | { kind: 'layers' | 'find' | 'progress' }
  | { kind: 'stack'; members: Positions }
  /** Without a draft, a new pin in the middle of the view. */
  | { kind: 'pin'; draft?: PinDraft }
  | { kind: 'route'; goal?: RouteGoal; spot?: Point }
  /** The route's sheet has stepped aside, so that the player can tap the start. */
  | { kind: 'routeStart'; goal: RouteGoal };

export type SetSheet = (sheet: OpenSheet | null) => void;

const LINKED_SHEET: OpenSheet = { kind: 'route' };

/** The sheet that the player opened, or that `/map?route=needs` asks for. */
export function useOpenSheet(): [OpenSheet | null, SetSheet] {
  const navigation = useNavigation<{ setParams: (params: { route: undefined }) => void }>();
  const linked = useRouteParams<'route'>().route === 'needs';
  const [chosen, setChosen] = useState<OpenSheet | null>(null);
  const setSheet: SetSheet = (sheet) => {
    setChosen(sheet);
    if (linked) navigation.setParams({ route: undefined });
  };
  return [linked ? LINKED_SHEET : chosen, setSheet];
}
