import * as z from 'zod/mini';
import { definePreference, defineRecords } from './record-kind';

/** The most of one item that can be needed by hand or owned. */
export const MAX_QUANTITY = 9_999_999;

const quantity = z.int().check(z.gte(1), z.lte(MAX_QUANTITY));

const hatchTracker = z.object({
  eggId: z.string(),
  startedAt: z.number(),
  /** Given on `day`, a game day. */
  pats: z.int().check(z.gte(0)),
  day: z.int(),
});

export type HatchTracker = z.infer<typeof hatchTracker>;

export const hatchTrackerRecords = defineRecords({
  name: 'hatchTracker',
  label: 'hatch trackers',
  scope: 'pack',
  schema: hatchTracker,
});

const talentPlan = z.object({
  name: z.string(),
  treeId: z.string(),
  /** Includes nodes that an update removed, so that the plan heals if they return. */
  nodeIds: z.array(z.string()),
  /** Whether its cost counts in the needs list. */
  inNeeds: z.boolean(),
  updatedAt: z.number(),
});

export type TalentPlan = z.infer<typeof talentPlan>;

export const talentPlanRecords = defineRecords({
  name: 'talentPlan',
  label: 'talent plans',
  scope: 'pack',
  schema: talentPlan,
});

/** By node id: the talents that the player already has in the game. */
export const unlockedTalentRecords = defineRecords({
  name: 'unlockedTalent',
  label: 'unlocked talents',
  scope: 'pack',
  schema: z.object({ unlockedAt: z.number() }),
});

/** What was open last. Without a plan, the tree shows its latest. */
export const openTalentPlanPreference = definePreference({
  name: 'openTalentPlan',
  label: 'open talent plan',
  scope: 'pack',
  schema: z.nullable(z.object({ treeId: z.string(), planId: z.nullable(z.string()) })),
  fallback: null,
});

const neededItem = z.object({ quantity, addedAt: z.number() });

export type NeededItem = z.infer<typeof neededItem>;

/** By entry key: what the player added by hand, on top of what plans cost. */
export const neededItemRecords = defineRecords({
  name: 'neededItem',
  label: 'needed items',
  scope: 'pack',
  schema: neededItem,
});

/** By entry key. Apart from the needs, so that it outlives any change to them. */
export const ownedItemRecords = defineRecords({
  name: 'ownedItem',
  label: 'owned items',
  scope: 'pack',
  schema: z.object({ quantity }),
});
