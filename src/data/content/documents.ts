import type { Documents } from '@/schema/content-tables';
import type { ContentDatabase } from './open-pack';

export async function readDocument<Name extends keyof Documents>(
  database: ContentDatabase,
  name: Name,
): Promise<Documents[Name]> {
  const row = await database.selectFrom('documents').select('json').where('name', '=', name).executeTakeFirstOrThrow();
  return JSON.parse(row.json) as Documents[Name];
}
