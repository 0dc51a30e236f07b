import * as battle from './battle';
import * as collection from './collection';
import * as lookup from './lookup';
import * as map from './map';
import * as planners from './planners';
import type { RecordKind } from './record-kind';
import * as route from './route';
import * as settings from './settings';
import * as tiers from './tiers';

/** Every kind that the app stores. A backup is checked against these. */
export const RECORD_KINDS: RecordKind<unknown>[] = [
  battle.teamRecords,
  battle.teamDraftRecords,
  battle.openTeamPreference,
  battle.onlyCaughtPreference,
  battle.catchInputsPreference,
  collection.caughtCreatureRecords,
  collection.caughtFormRecords,
  lookup.growthPreference,
  lookup.recentSearchesPreference,
  map.mapPinRecords,
  map.mapPositionRecords,
  map.mapSettingsPreference,
  map.markerDoneRecords,
  planners.hatchTrackerRecords,
  planners.talentPlanRecords,
  planners.unlockedTalentRecords,
  planners.openTalentPlanPreference,
  planners.neededItemRecords,
  planners.ownedItemRecords,
  route.routePreference,
  settings.dayResetPreference,
  settings.themePreference,
  tiers.tierListRecords,
  tiers.openTierListPreference,
];
