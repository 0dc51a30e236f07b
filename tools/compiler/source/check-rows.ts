import { sumBy } from 'es-toolkit/math';
import { groupBy } from '../collections';
import { quote, type ProblemLog } from '../problems';
import { withoutNoise } from './numbers';
import { looseKey } from './spelling';
import { placeOf, type Draft, type DraftTables, type PageRow, type Row, type RowSource } from './tables';

/** Percentages that are rounded add up to at least this. Below it, a row is probably missing. */
const LEAST_ROUNDED_TOTAL = 0.97;

/** The rules that span more than one cell. Each passes over cells that already have an error. */
export function checkRows(tables: DraftTables, categories: Draft<PageRow>[][], log: ProblemLog): void {
  for (const rows of [...Object.values(tables), ...categories]) checkIds(rows, log);
  checkCreatures(tables, log);
  checkPods(tables, log);
  checkEggs(tables, log);
  checkTalents(tables, log);
  checkMaps(tables, log);
  checkDrops(tables, log);
}

/** Calls `report` for each row whose key an earlier row has. A key with a missing part never repeats. */
function onRepeat<R>(rows: R[], keyOf: (row: R) => unknown[], report: (row: R, first: R) => void): void {
  const firsts = new Map<string, R>();
  for (const row of rows) {
    const parts = keyOf(row);
    if (parts.includes(undefined)) continue;
    const key = parts.join('|');
    const first = firsts.get(key);
    if (first) report(row, first);
    else firsts.set(key, row);
  }
}

function rejectRepeats<R extends RowSource>(rows: R[], keys: (keyof R & string)[], log: ProblemLog): void {
  onRepeat(
    rows,
    (row) => keys.map((key) => row[key]),
    (row, first) => {
      const values = keys.map((key) => `${key} ${quote(String(row[key]))}`).join(' and ');
      log.error(placeOf(row, keys.at(-1) ?? 'row'), `Duplicate: row ${first.row} also has ${values}.`);
    },
  );
}

function checkIds(rows: (RowSource & { id?: string })[], log: ProblemLog): void {
  rejectRepeats(rows, ['id'], log);
  onRepeat(
    rows,
    (row) => [row.id?.toLowerCase()],
    (row, first) => {
      if (row.id !== first.id)
        log.warn(placeOf(row, 'id'), `Only letter case tells this id from that of row ${first.row}.`);
    },
  );
}

/** Reports each cycle once. The walk keeps its own stack, since a chain can be longer than the call stack allows. */
function rejectCycles<R extends RowSource & { id?: string }>(
  rows: R[],
  key: keyof R & string,
  parentsOf: (row: R) => string[],
  log: ProblemLog,
): void {
  const byId = new Map(rows.map((row) => [row.id, row]));
  const state = new Map<R, 'open' | 'done'>();
  for (const start of rows) {
    if (state.has(start)) continue;
    state.set(start, 'open');
    const path = [{ row: start, parents: [...parentsOf(start)] }];
    for (let step = path.at(-1); step; step = path.at(-1)) {
      const parentId = step.parents.pop();
      const parent = parentId === undefined ? undefined : byId.get(parentId);
      if (parentId === undefined) {
        state.set(step.row, 'done');
        path.pop();
      } else if (parent && state.get(parent) === 'open') {
        const ids = path.slice(path.findLastIndex(({ row }) => row === parent)).map(({ row }) => row.id);
        const shown = ids.length > 8 ? [...ids.slice(0, 7), '...'] : ids;
        log.error(placeOf(parent, key), `This is a cycle: ${[...shown, parent.id].join(' -> ')}.`);
      } else if (parent && !state.has(parent)) {
        state.set(parent, 'open');
        path.push({ row: parent, parents: [...parentsOf(parent)] });
      }
    }
  }
}

function checkWeights<R extends RowSource & { weight?: number }>(
  rows: R[],
  groupOf: (row: R) => unknown[],
  describe: (row: R) => string,
  log: ProblemLog,
): void {
  const grouped = rows.filter((row) => !groupOf(row).includes(undefined));
  for (const group of groupBy(grouped, (row) => groupOf(row).join('|')).values()) {
    const [first] = group;
    if (!first || group.some((row) => row.weight === undefined)) continue;
    const total = sumBy(group, (row) => row.weight ?? 0);
    if (total === 0) {
      log.error(placeOf(first, 'weight'), `Every weight of ${describe(first)} is zero, so nothing can come of it.`);
    } else if (total < LEAST_ROUNDED_TOTAL) {
      const share = `${withoutNoise(total * 100)}%`;
      log.warn(
        placeOf(first, 'weight'),
        `The weights of ${describe(first)} add up to ${share}, and are scaled to 100%.`,
      );
    }
  }
}

function checkCreatures({ creatures, matchups, learnsets }: DraftTables, log: ProblemLog): void {
  const codeOf = (row: Draft<Row<'creatures'>>): number | undefined =>
    row.linkCode === null ? row.number : row.linkCode;
  onRepeat(
    creatures,
    (row) => [codeOf(row)],
    (row, first) =>
      log.error(
        placeOf(row, row.linkCode === null ? 'number' : 'linkCode'),
        `Duplicate link code: row ${first.row} also has ${codeOf(row)}. ` +
          'Share links need a code for each creature: give one of the two a link_code of its own.',
      ),
  );
  rejectCycles(creatures, 'evolvesFrom', (row) => (row.evolvesFrom ? [row.evolvesFrom] : []), log);
  rejectRepeats(matchups, ['attacker', 'defender'], log);
  onRepeat(
    learnsets,
    (row) => [row.creature, row.skill],
    (row, first) => log.warn(placeOf(row, 'skill'), `Row ${first.row} has this skill too. The lowest level is used.`),
  );
}

function checkPods({ pods }: DraftTables, log: ProblemLog): void {
  for (const pod of pods) {
    if (pod.guaranteed === false && pod.multiplier === null && pod.origin.headers.has('multiplier')) {
      log.error(placeOf(pod, 'multiplier'), 'A pod needs a multiplier, or "yes" under guaranteed.');
    } else if (pod.guaranteed && typeof pod.multiplier === 'number') {
      log.warn(placeOf(pod, 'multiplier'), 'This pod is guaranteed, so its multiplier is ignored.');
    }
  }
}

function checkEggs({ hatches }: DraftTables, log: ProblemLog): void {
  rejectRepeats(hatches, ['egg', 'creature'], log);
  checkWeights(
    hatches,
    (row) => [row.egg],
    (row) => `the egg ${quote(row.egg ?? '')}`,
    log,
  );
}

function checkTalents({ talents, talent_costs: costs }: DraftTables, log: ProblemLog): void {
  const trees = new Map(talents.map((talent) => [talent.id, talent.tree]));
  for (const talent of talents) {
    const foreign = talent.requires?.find((id) => talent.tree && trees.get(id) && trees.get(id) !== talent.tree);
    if (foreign) log.error(placeOf(talent, 'requires'), `${quote(foreign)} is in another tree.`);
  }
  rejectCycles(talents, 'requires', (row) => row.requires ?? [], log);
  onRepeat(
    talents,
    (row) => [row.linkCode ?? undefined],
    (row, first) =>
      log.error(placeOf(row, 'linkCode'), `Duplicate link code: row ${first.row} also has ${row.linkCode}.`),
  );
  onRepeat(
    talents,
    (row) => [row.tree, row.x, row.y],
    (row, first) =>
      log.error(placeOf(row, 'x'), `The talent of row ${first.row} has the same x and y, and would be hidden.`),
  );
  rejectRepeats(costs, ['talent', 'item'], log);
}

const AXES = [
  ['x', 'left', 'right'],
  ['y', 'top', 'bottom'],
] as const;

function checkMaps({ maps, markers, map_labels: labels }: DraftTables, log: ProblemLog): void {
  const mapsById = new Map(maps.map((map) => [map.id, map]));
  for (const [axis, start, end] of AXES) {
    for (const map of maps) {
      if (map[end] !== undefined && map[start] === map[end]) {
        log.error(placeOf(map, end), `The ${start} and ${end} edges are the same, so the map has no size.`);
      }
    }
    for (const point of [...markers, ...labels]) {
      const map = point.map === undefined ? undefined : mapsById.get(point.map);
      const [value, from, to] = [point[axis], map?.[start], map?.[end]];
      if (value === undefined || from === undefined || to === undefined || from === to) continue;
      if (value < Math.min(from, to) || value > Math.max(from, to)) {
        log.error(
          placeOf(point, axis),
          `${value} is outside the map ${quote(point.map ?? '')}, whose ${axis} runs from ${from} to ${to}.`,
        );
      }
    }
  }
}

function checkDrops({ drops }: DraftTables, log: ProblemLog): void {
  for (const drop of drops) {
    if (drop.min === 0 && drop.max === null) {
      log.error(placeOf(drop, 'max'), 'A min of 0 needs a max of 1 or more.');
    } else if (drop.min !== undefined && typeof drop.max === 'number' && drop.max < drop.min) {
      log.error(placeOf(drop, 'max'), `${drop.max} is below the min of ${drop.min}.`);
    }
    if (drop.group === null && drop.weight !== undefined && drop.weight !== 1) {
      log.warn(placeOf(drop, 'weight'), 'A row without a group is guaranteed, so its weight is ignored.');
    }
  }
  checkWeights(
    drops,
    (row) => [row.table, row.group ? looseKey(row.group) : undefined],
    (row) => `the group ${quote(row.group ?? '')} in ${quote(row.table ?? '')}`,
    log,
  );
}
