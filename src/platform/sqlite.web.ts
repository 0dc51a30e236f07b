import { kyselyFor } from './sql-connection';
import type * as contract from './sqlite';
import { assertStorageWorks, storage } from './storage-client';

export const openPersonalDatabase: typeof contract.openPersonalDatabase = async () => {
  await assertStorageWorks();
  return kyselyFor({
    query: (sql, parameters) => storage().queryPersonal(sql, parameters),
    // The worker holds the files only while a statement or a transaction runs, so there is nothing to let go of.
    close: async () => {},
  });
};

export const openContentDatabase: typeof contract.openContentDatabase = async (folder) =>
  kyselyFor({
    query: (sql, parameters) => storage().queryContent(folder, sql, parameters),
    close: () => storage().closeContent(folder),
  });
