import * as z from 'zod/mini';
import { definePreference } from './record-kind';

const route = z.object({
  layerId: z.string(),
  /** In-game coordinates. */
  start: z.object({ x: z.number(), y: z.number() }),
  /** In walking order. Ids, so that the route follows markers that an update moves. */
  markerIds: z.array(z.string()),
  /** How many stops the player has passed. */
  passed: z.int().check(z.gte(0)),
  /** The markers that stepping through the route ticked. Stepping back unticks only these. */
  tickedIds: z.optional(z.array(z.string())),
});

export type SavedRoute = z.infer<typeof route>;

export const routePreference = definePreference({
  name: 'route',
  label: 'route',
  scope: 'pack',
  schema: z.nullable(route),
  fallback: null,
});
