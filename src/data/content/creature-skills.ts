import { sql } from 'kysely';
import type { EntryKey } from '@/schema/entry-key';
import { defineQuery } from './use-content';

export const learnsetQuery = defineQuery('learnset', (database, creatureId: string) =>
  database
    .selectFrom('learnsets')
    .innerJoin('skills', 'skills.id', 'learnsets.skillId')
    .select(['skills.id', 'name', 'elementId', 'power', 'level'])
    .where('creatureId', '=', creatureId)
    .orderBy(sql`level is null`)
    .orderBy('level')
    .orderBy('name')
    .execute(),
);

export const traitsQuery = defineQuery('traits', (database, creatureId: string) =>
  database
    .selectFrom('creatureTraits')
    .innerJoin('entries', (join) => join.on('key', '=', sql<EntryKey>`'traits:' || traitId`))
    .select(['key', 'name', 'icon', 'description'])
    .where('creatureId', '=', creatureId)
    .orderBy('position')
    .execute(),
);

export const learnersQuery = defineQuery('learners', (database, skillId: string) =>
  database.selectFrom('learnsets').select(['creatureId', 'level']).where('skillId', '=', skillId).execute(),
);

export const traitHoldersQuery = defineQuery('traitHolders', (database, traitId: string) =>
  database.selectFrom('creatureTraits').select('creatureId').where('traitId', '=', traitId).execute(),
);
