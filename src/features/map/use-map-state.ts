import { useNavigation } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useContent } from '@/data/content/use-content';
import { usePreference } from '@/data/personal/use-records';
import { type MapSettings, mapSettingsPreference } from '@/schema/personal/map';
import { useRouteParams } from '@/ui/route-params';
import { showToast } from '@/ui/toast';
import { useLatest } from '@/ui/use-latest';
import { type Destination, LINK_PARAMS, type MapLink, mapLinkQuery } from './map-link';
import type { CameraRequest } from './map-view';
import type { Selection } from './sprites';

export interface MapActions {
  change: (patch: Partial<MapSettings>) => void;
  /** Opens a panel, or closes it. */
  select: (selection: Selection | null) => void;
  /** Moves the camera, as soon as that layer is on screen. */
  steer: (layerId: string, request: CameraRequest) => void;
  withdrawRequest: () => void;
  /** Takes the link out of the address once the view is the player's own, so that a reload keeps that view. */
  forgetLink: () => void;
}

export interface MapState {
  settings: MapSettings;
  selection: Selection | null;
  request: { layerId: string; request: CameraRequest } | null;
  /** False until the link that the screen was opened with has been followed. */
  ready: boolean;
  actions: MapActions;
}

const NO_LINK = Object.fromEntries(LINK_PARAMS.map((name) => [name, undefined]));

/** The saved filters, the open panel, and the following of links such as `/map?creature=`. */
export function useMapState(): MapState {
  const [settings, setSettings] = usePreference(mapSettingsPreference);
  const [selection, setSelection] = useState<Selection | null>(null);
  const [request, setRequest] = useState<MapState['request']>(null);
  const navigation = useNavigation<{ setParams: (params: MapLink) => void }>();
  const params = useRouteParams<keyof MapLink>();
  const link: MapLink = Object.fromEntries(LINK_PARAMS.flatMap((name) => (params[name] ? [[name, params[name]]] : [])));
  const hasLink = useLatest(Object.keys(link).length > 0);
  const destination = useContent(mapLinkQuery, [link]);
  const [followed, setFollowed] = useState<Destination | null | undefined>(
    Object.keys(link).length > 0 ? undefined : null,
  );

  if (destination !== undefined && destination !== followed) {
    setFollowed(destination);
    if (destination) {
      setSelection(destination.selection);
      setRequest(destination.request);
    }
  }
  useEffect(() => {
    if (!followed) return;
    setSettings((current) => ({ ...current, ...followed.settings }));
    if (followed.problem !== null) showToast({ message: followed.problem });
  }, [followed, setSettings]);

  const actions = useMemo((): MapActions => {
    const forgetLink = (): void => {
      if (hasLink.current) navigation.setParams(NO_LINK);
    };
    return {
      forgetLink,
      change: (patch) => {
        forgetLink();
        setSettings((current) => ({ ...current, ...patch }));
      },
      select: (next) => {
        forgetLink();
        setSelection(next);
      },
      steer: (layerId, next) => setRequest({ layerId, request: next }),
      withdrawRequest: () => setRequest(null),
    };
  }, [hasLink, navigation, setSettings]);
  return { settings, selection, request, ready: followed !== undefined, actions };
}
