import { useNavigation } from 'expo-router';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { readMarkerPlaces } from '@/data/content/map';
import { useOpenPack } from '@/data/content/use-catalog';
import { useContent } from '@/data/content/use-content';
import { usePreference } from '@/data/personal/use-records';
import { choosePlace } from '@/rules/map-places';
import type { MarkerIndex } from '@/rules/marker-index';
import { type MapPin, type MapSettings, mapSettingsPreference, type MapTarget } from '@/schema/personal/map';
import { useRouteParams } from '@/ui/route-params';
import { showToast } from '@/ui/toast';
import { useLatest } from '@/ui/use-latest';
import { type Destination, LINK_PARAMS, type MapLink, mapLinkQuery } from './map-link';
import type { Selection } from './sprites';
import type { CameraRequest } from './use-steering';

/** Each is rendered in the background, so that a large layer never holds up the touch that asked for it. */
export interface MapActions {
  /** A function must be pure. It builds on a change that is not yet on screen. */
  change: (patch: Partial<MapSettings> | ((current: MapSettings) => Partial<MapSettings>)) => void;
  /** Opens a panel, or closes it. */
  select: (selection: Selection | null) => void;
  /** Moves the camera, as soon as that layer is on screen. */
  steer: (layerId: string, request: CameraRequest) => void;
  withdrawRequest: (followed: CameraRequest) => void;
  /** Opens its panel and brings it into view. */
  openMarker: (index: MarkerIndex, position: number, view: { closeUp: boolean }) => void;
  openPin: (id: string, pin: MapPin, view: { closeUp: boolean }) => void;
  /** Shows only the markers that are sought, and frames them. */
  find: (target: MapTarget, layerId: string) => Promise<void>;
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
  const { database } = useOpenPack();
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
    const change: MapActions['change'] = (patch) => {
      forgetLink();
      startTransition(() =>
        setSettings((current) => ({ ...current, ...(patch instanceof Function ? patch(current) : patch) })),
      );
    };
    const select: MapActions['select'] = (next) => {
      forgetLink();
      startTransition(() => setSelection(next));
    };
    const steer: MapActions['steer'] = (layerId, next) => startTransition(() => setRequest({ layerId, request: next }));
    return {
      forgetLink,
      change,
      select,
      steer,
      withdrawRequest: (done) => setRequest((current) => (current?.request === done ? null : current)),
      openMarker: (index, position, { closeUp }) => {
        select({ kind: 'marker', id: index.idAt(position) });
        steer(index.layer.id, { point: index.pointAt(position), closeUp });
      },
      openPin: (id, pin, { closeUp }) => {
        select({ kind: 'pin', id });
        steer(pin.layerId, { point: pin, closeUp });
      },
      find: async (target, layerId) => {
        select(null);
        change({ search: { target, hiddenTypes: [] }, regionId: null });
        const place = choosePlace(await readMarkerPlaces(database, target), { layerId });
        if (place) steer(place.layerId, { box: place.box });
      },
    };
  }, [database, hasLink, navigation, setSettings]);
  return { settings, selection, request, ready: followed !== undefined, actions };
}
