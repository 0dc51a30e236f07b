import type { ContentTables, Documents, ROW_TABLES } from '@/schema/content-tables';
import type { PackSource } from '../source/read-source';
import { compileAttacks, compileCatching, compileLearnsets } from './battle';
import { compileCatalog } from './catalog';
import { compileEntries } from './entries';
import { IconSet, type BundleIcon } from './icon-set';
import { compileDrops, compileItemFlows, compileMarkerSources } from './items';
import { compileLayers, compileMarkers, type PlannedLayer } from './maps';
import { compileEggs, compileTalentTrees } from './planners';

/** Everything that a bundle will hold, short of the pixels. */
export interface PackContent {
  documents: Omit<Documents, 'maps'>;
  layers: PlannedLayer[];
  rows: { [Name in (typeof ROW_TABLES)[number]]: ContentTables[Name][] };
  /** By path inside the bundle. */
  icons: Map<string, BundleIcon>;
}

export function compileContent(source: PackSource): PackContent {
  const { tables } = source;
  const icons = new IconSet(source.icons);
  const { categories, entries, links, refs } = compileEntries(source, icons);
  const learnsets = compileLearnsets(tables);
  const markers = compileMarkers(tables);
  const drops = compileDrops(tables);
  return {
    documents: {
      catalog: compileCatalog(source, categories, icons),
      catching: compileCatching(tables, icons),
      attacks: compileAttacks(tables, learnsets),
      eggs: compileEggs(tables, icons),
      talents: compileTalentTrees(tables, refs, icons),
    },
    layers: compileLayers(source),
    rows: {
      entries,
      links,
      skills: tables.skills.map(({ id, name, element, power }) => ({ id, name, elementId: element, power })),
      learnsets,
      creatureTraits: tables.creatures.flatMap(({ id, traits }) =>
        traits.map((traitId, position) => ({ creatureId: id, traitId, position })),
      ),
      markers,
      drops,
      itemFlows: compileItemFlows(tables),
      markerSources: compileMarkerSources(markers, drops),
    },
    icons: icons.files,
  };
}
