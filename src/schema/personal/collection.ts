import { once } from 'es-toolkit/function';
import * as z from 'zod/mini';
import { defineRecords } from './record-kind';

// Made at its first use, so that the Dex can render before zod has loaded.
const caught = once(() => z.object({ caughtAt: z.number() }));

/** By creature id. */
export const caughtCreatureRecords = defineRecords({
  name: 'caughtCreature',
  label: 'caught creatures',
  scope: 'pack',
  get schema() {
    return caught();
  },
});

/** By form id. */
export const caughtFormRecords = defineRecords({
  name: 'caughtForm',
  label: 'caught forms',
  scope: 'pack',
  get schema() {
    return caught();
  },
});
