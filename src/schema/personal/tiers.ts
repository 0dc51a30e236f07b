import * as z from 'zod/mini';
import { definePreference, defineRecords } from './record-kind';

const tierRow = z.object({
  label: z.string(),
  /** Includes creatures that an update removed, so that the list heals if they return. */
  creatureIds: z.array(z.string()),
});

/** Whatever is in no row is unranked, so a creature that an update adds appears in the pool. */
const tierList = z.object({ name: z.string(), rows: z.array(tierRow), createdAt: z.number() });

export type TierRow = z.infer<typeof tierRow>;
export type TierList = z.infer<typeof tierList>;

export const tierListRecords = defineRecords({
  name: 'tierList',
  label: 'tier lists',
  scope: 'pack',
  schema: tierList,
});

/** The id of the list that was open last. */
export const openTierListPreference = definePreference({
  name: 'openTierList',
  label: 'open tier list',
  scope: 'pack',
  schema: z.nullable(z.string()),
  fallback: null,
});
