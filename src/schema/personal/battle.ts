import * as z from 'zod/mini';
import { definePreference, defineRecords } from './record-kind';

const optionalId = z.nullable(z.string());

/** A null level counts every learnable skill. */
const teamMember = z.object({ creatureId: z.string(), formId: optionalId, level: z.nullable(z.int()) });

export type TeamMember = z.infer<typeof teamMember>;

const teamSlots = z.array(z.nullable(teamMember));

export type TeamSlots = z.infer<typeof teamSlots>;

export const teamRecords = defineRecords({
  name: 'team',
  label: 'teams',
  scope: 'pack',
  schema: z.object({ name: z.string(), slots: teamSlots, updatedAt: z.number() }),
});

/** The id of the team that has not been saved yet. */
export const NEW_TEAM_ID = 'new';

/** Changes that are not saved yet, by team id. Each team has its own, so opening another loses nothing. */
export const teamDraftRecords = defineRecords({
  name: 'teamDraft',
  label: 'team drafts',
  scope: 'pack',
  schema: teamSlots,
});

export const openTeamPreference = definePreference({
  name: 'openTeam',
  label: 'open team',
  scope: 'pack',
  schema: z.string(),
  fallback: NEW_TEAM_ID,
});

export const onlyCaughtPreference = definePreference({
  name: 'onlyCaughtSuggestions',
  label: 'team suggestion filter',
  scope: 'pack',
  schema: z.boolean(),
  fallback: false,
});

/** What is left out takes its default. */
const catchInputs = z.partial(
  z.object({
    creatureId: z.string(),
    formId: optionalId,
    /** As typed. Empty stands for the pack's rate. */
    rate: z.string(),
    hpPercent: z.int(),
    playerLevel: z.int(),
    creatureLevel: z.int(),
    podId: z.string(),
    activityId: z.string(),
  }),
);

export type CatchInputs = z.infer<typeof catchInputs>;

export const catchInputsPreference = definePreference({
  name: 'catchInputs',
  label: 'catch calculator inputs',
  scope: 'pack',
  schema: catchInputs,
  fallback: {},
});
