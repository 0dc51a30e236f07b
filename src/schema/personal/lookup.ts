import * as z from 'zod/mini';
import { definePreference } from './record-kind';

/** Null until the player first moves a slider. */
export const growthPreference = definePreference({
  name: 'growth',
  label: 'level and potential',
  scope: 'pack',
  schema: z.nullable(z.object({ level: z.int(), potential: z.int() })),
  fallback: null,
});

export const recentSearchesPreference = definePreference({
  name: 'recentSearches',
  label: 'recent searches',
  scope: 'pack',
  schema: z.array(z.string()),
  fallback: [],
});
