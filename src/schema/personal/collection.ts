import * as z from 'zod/mini';
import { defineRecords } from './record-kind';

const caught = z.object({ caughtAt: z.number() });

/** By creature id. */
export const caughtCreatureRecords = defineRecords({
  name: 'caughtCreature',
  label: 'caught creatures',
  scope: 'pack',
  schema: caught,
});

/** By form id. */
export const caughtFormRecords = defineRecords({
  name: 'caughtForm',
  label: 'caught forms',
  scope: 'pack',
  schema: caught,
});
