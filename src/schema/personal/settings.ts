import * as z from 'zod/mini';
import { definePreference } from './record-kind';

export const themePreference = definePreference({
  name: 'theme',
  label: 'theme',
  scope: 'app',
  schema: z.enum(['system', 'light', 'dark']),
  fallback: 'system',
});

/** Null follows the pack's rule. */
export const dayResetPreference = definePreference({
  name: 'dayReset',
  label: 'daily reset time',
  scope: 'pack',
  schema: z.nullable(
    z.object({ time: z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/)), zone: z.nullable(z.string()) }),
  ),
  fallback: null,
});
