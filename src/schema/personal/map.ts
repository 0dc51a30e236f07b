import * as z from 'zod/mini';
import type { EntryKey } from '../entry-key';
import { MARKER_TYPES } from '../map';
import { definePreference, defineRecords } from './record-kind';

export const MAX_PIN_NOTE_LENGTH = 500;

/** `day` is the game day of the tick. Whether the tick still holds follows from the marker's respawn rule. */
const markerDone = z.object({ doneAt: z.number(), day: z.int() });

export type MarkerDone = z.infer<typeof markerDone>;

/** By marker id, so that a tick follows its marker wherever an update moves it. */
export const markerDoneRecords = defineRecords({
  name: 'markerDone',
  label: 'done markers',
  scope: 'pack',
  schema: markerDone,
});

/** At in-game coordinates, which outlast a redrawn map image. */
const mapPin = z.object({
  layerId: z.string(),
  x: z.number(),
  y: z.number(),
  note: z.string().check(z.maxLength(MAX_PIN_NOTE_LENGTH)),
  createdAt: z.number(),
});

export type MapPin = z.infer<typeof mapPin>;

export const mapPinRecords = defineRecords({ name: 'mapPin', label: 'map pins', scope: 'pack', schema: mapPin });

/** The in-game coordinates in the middle of the view, and how many points wide the whole map is drawn. */
const mapPosition = z.object({ x: z.number(), y: z.number(), span: z.number().check(z.positive()) });

export type MapPosition = z.infer<typeof mapPosition>;

/** By layer id. */
export const mapPositionRecords = defineRecords({
  name: 'mapPosition',
  label: 'map positions',
  scope: 'pack',
  schema: mapPosition,
});

const hiddenTypes = z.array(z.enum(MARKER_TYPES));
const entryKey = z.custom<EntryKey>((key) => typeof key === 'string' && key.includes(':'));

/** What is sought: markers of one name, markers whose names match a text, or those that drop an entry or stand for it. */
const mapTarget = z.union([z.object({ name: z.string() }), z.object({ text: z.string() }), z.object({ entryKey })]);

export type MapTarget = z.infer<typeof mapTarget>;

const mapSettings = z.object({
  /** Null, like a layer that the pack no longer has, stands for its first. */
  layerId: z.nullable(z.string()),
  hiddenTypes,
  /** A search has type toggles of its own: it starts with all on, and the player's usual ones return after it. */
  search: z.nullable(z.object({ target: mapTarget, hiddenTypes })),
  regionId: z.nullable(z.string()),
  hideDone: z.boolean(),
  hideCaught: z.boolean(),
  asList: z.boolean(),
});

export type MapSettings = z.infer<typeof mapSettings>;

export const mapSettingsPreference = definePreference({
  name: 'mapSettings',
  label: 'map filters',
  scope: 'pack',
  schema: mapSettings,
  fallback: {
    layerId: null,
    hiddenTypes: [],
    search: null,
    regionId: null,
    hideDone: false,
    hideCaught: false,
    asList: false,
  },
});
