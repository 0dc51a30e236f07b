import { BUNDLE_SCHEMA_VERSION, type Documents } from '@/schema/content-tables';
import type { PackContent } from '../content/compile-content';
import { compileMarkerColumns } from '../map-index';
import { writeSearchIndex } from '../search-index';
import { insertRows, writeDatabase } from './sqlite';

/** The tables of `ContentTables`, under the same names. */
const TABLES = `
  CREATE TABLE documents (name TEXT PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE entries (
    key TEXT NOT NULL, category TEXT NOT NULL, name TEXT NOT NULL, description TEXT, icon TEXT, fields TEXT NOT NULL
  );
  CREATE TABLE links (fromKey TEXT NOT NULL, toKey TEXT NOT NULL);
  CREATE TABLE skills (id TEXT PRIMARY KEY, name TEXT NOT NULL, elementId TEXT, power REAL) WITHOUT ROWID;
  CREATE TABLE learnsets (creatureId TEXT NOT NULL, skillId TEXT NOT NULL, level INTEGER);
  CREATE TABLE creatureTraits (
    creatureId TEXT NOT NULL, traitId TEXT NOT NULL, position INTEGER NOT NULL, PRIMARY KEY (creatureId, position)
  ) WITHOUT ROWID;
  CREATE TABLE markers (
    id TEXT NOT NULL, layerId TEXT NOT NULL, type TEXT NOT NULL, name TEXT NOT NULL, x REAL NOT NULL, y REAL NOT NULL,
    regionId TEXT, entryKey TEXT, dropTableId TEXT, respawn TEXT NOT NULL, respawnMinutes INTEGER, level INTEGER
  );
  CREATE TABLE markerColumns (
    layerId TEXT NOT NULL, name TEXT NOT NULL, bytes BLOB NOT NULL, json TEXT, PRIMARY KEY (layerId, name)
  );
  CREATE TABLE drops (
    tableId TEXT NOT NULL, groupIndex INTEGER NOT NULL, kind TEXT NOT NULL, position INTEGER NOT NULL,
    itemKey TEXT NOT NULL, minQuantity INTEGER NOT NULL, maxQuantity INTEGER NOT NULL, chance REAL NOT NULL,
    PRIMARY KEY (tableId, groupIndex, position)
  ) WITHOUT ROWID;
  CREATE TABLE itemFlows (
    entryKey TEXT NOT NULL, kind TEXT NOT NULL, position INTEGER NOT NULL, itemKey TEXT NOT NULL,
    quantity INTEGER NOT NULL, price REAL, currencyKey TEXT, PRIMARY KEY (entryKey, kind, position)
  ) WITHOUT ROWID;
  CREATE TABLE markerSources (
    itemKey TEXT NOT NULL, layerId TEXT NOT NULL, type TEXT NOT NULL, name TEXT NOT NULL, dropTableId TEXT NOT NULL,
    markerCount INTEGER NOT NULL, chance REAL NOT NULL, expectedQuantity REAL NOT NULL
  );
`;

/** Made after the rows are in, which is quicker than keeping them up to date. */
const INDEXES = `
  CREATE UNIQUE INDEX entriesByKey ON entries (key);
  CREATE INDEX entriesByCategory ON entries (category, name);
  CREATE INDEX linksByFrom ON links (fromKey);
  CREATE INDEX learnsetsByCreature ON learnsets (creatureId);
  CREATE INDEX learnsetsBySkill ON learnsets (skillId);
  CREATE INDEX creatureTraitsByTrait ON creatureTraits (traitId);
  CREATE UNIQUE INDEX markersById ON markers (id);
  CREATE INDEX markersByLayer ON markers (layerId, type);
  CREATE INDEX markersByEntry ON markers (entryKey) WHERE entryKey IS NOT NULL;
  CREATE INDEX markersByDropTable ON markers (dropTableId) WHERE dropTableId IS NOT NULL;
  CREATE INDEX dropsByItem ON drops (itemKey);
  CREATE INDEX itemFlowsByItem ON itemFlows (itemKey);
  CREATE INDEX markerSourcesByItem ON markerSources (itemKey);
`;

export function createContentDatabase(documents: Documents, rows: PackContent['rows']): Promise<Uint8Array> {
  return writeDatabase((database) => {
    database.exec(`PRAGMA user_version = ${BUNDLE_SCHEMA_VERSION}; ${TABLES}`);
    const stored = Object.entries(documents).map(([name, document]) => ({ name, json: JSON.stringify(document) }));
    insertRows(database, 'documents', stored);
    for (const [table, tableRows] of Object.entries(rows)) insertRows<object>(database, table, tableRows);
    database.exec(INDEXES);

    // Indexes that are derived from the finished tables come here.
    writeSearchIndex(database, documents.catalog, rows.entries);
    insertRows(database, 'markerColumns', compileMarkerColumns(documents.maps, rows.markers));
  });
}
