import { range } from 'es-toolkit/math';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DEFAULT_RULES } from '@/schema/pack-rules';
import { undoMove, undoReplace } from './tier-undo';
import { emptyRows, fillRows, insertRow, moveCreature, moveRow, placeOf, POOL, removeRow, unrankedIds } from './tiers';

const { tiers } = DEFAULT_RULES;
const creature = (id, number, hp) => ({ id, number, stats: { hp, atk: 1, def: 1, spAtk: 1, spDef: 1, spd: 1 } });
const roster = (count) => range(count).map((index) => creature(`c${index}`, index, (index * 37) % 50));
/** "S:ab A:c" is two rows. */
const parse = (text) => text.split(' ').map((row) => ({ label: row[0], creatureIds: row.slice(2).split('') }));
const sizes = (rows) => rows.map(({ creatureIds }) => creatureIds.length);

describe('fill from base stats', () => {
  test.each([
    [97, [10, 20, 30, 20, 17]],
    [1000, [103, 206, 310, 206, 175]],
    [3, [0, 1, 1, 0, 1]],
    [0, [0, 0, 0, 0, 0]],
  ])('splits %i creatures into %j', (count, expected) => {
    expect(sizes(fillRows(emptyRows(tiers), roster(count), tiers))).toEqual(expected);
  });

  test('orders by base total, then number, then id', () => {
    const creatures = [creature('d', 1, 5), creature('c', 10, 9), creature('b', 10, 9), creature('a', 9, 9)];
    expect(fillRows([], creatures, [{ label: 'S', weight: 1 }])).toEqual(parse('S:abcd'));
  });

  test('keeps the labels of as many rows as the default, and otherwise brings the default back', () => {
    const labels = (text) => fillRows(parse(text), roster(9), tiers).map(({ label }) => label);
    expect(labels('1: 2: 3: 4: 5:')).toEqual(['1', '2', '3', '4', '5']);
    expect(labels('1: 2:')).toEqual(['S', 'A', 'B', 'C', 'D']);
  });
});

describe('editing', () => {
  test.each([
    ['a', 0, 2, 'S:bac A:d'],
    ['c', 0, 0, 'S:cab A:d'],
    ['b', 0, 1, 'S:abc A:d'],
    ['b', 0, 2, 'S:abc A:d'],
    ['a', 1, Infinity, 'S:bc A:da'],
    ['z', 1, 0, 'S:abc A:zd'],
    ['b', POOL, 0, 'S:ac A:d'],
    ['b', 7, 0, 'S:abc A:d'],
  ])('%s to row %i, gap %d', (id, row, index, expected) => {
    expect(moveCreature(parse('S:abc A:d'), id, { row, index })).toEqual(parse(expected));
  });

  test('a row that is put back leaves a creature that was ranked meanwhile where it is', () => {
    expect(insertRow(parse('A:da'), 0, parse('S:abc')[0])).toEqual(parse('S:bc A:da'));
  });

  test('rows change places, and stop at the ends', () => {
    expect(moveRow(parse('S:a A:b B:'), 0, 1)).toEqual(parse('A:b S:a B:'));
    expect(moveRow(parse('S:a A:b'), 0, -1)).toEqual(parse('S:a A:b'));
  });

  test('after any edits each creature is in exactly one place', async () => {
    const creatures = roster(12);
    const ids = creatures.map(({ id }) => id);
    const row = fc.integer({ min: POOL, max: 5 });
    const edit = fc.oneof(
      fc.tuple(fc.constantFrom(...ids), row, fc.nat(6)).map(
        ([id, to, index]) =>
          (rows) =>
            moveCreature(rows, id, { row: to, index }),
      ),
      fc.tuple(row, row).map(
        ([from, to]) =>
          (rows) =>
            moveRow(rows, from, to),
      ),
      row.map((at) => (rows) => removeRow(rows, at)),
      fc.subarray(ids).map((creatureIds) => (rows) => insertRow(rows, 0, { label: 'N', creatureIds })),
    );
    await fc.assert(
      fc.property(fc.array(edit, { maxLength: 30 }), (edits) => {
        const rows = edits.reduce((current, next) => next(current), fillRows([], creatures, tiers));
        const pool = unrankedIds(rows, creatures);
        expect([...rows.flatMap(({ creatureIds }) => creatureIds), ...pool].sort()).toEqual([...ids].sort());
        expect(ids.filter((id) => placeOf(rows, id).row === POOL)).toEqual(pool);
      }),
    );
  });
});

describe('undo', () => {
  test.each([
    ['nothing since', 'S:ab A:c', 'S:b A:ca', 'S:b A:ca', 'S:ab A:c'],
    ['its row renamed and moved', 'S:ab A:c', 'S:b A:ca', 'A:ca X:b', 'A:c X:ab'],
    ['moved again', 'S:ab A:c B:', 'S:b A:ca B:', 'S:b A:c B:a', 'S:b A:c B:a'],
    ['from the pool', 'S:b', 'S:ba', 'S:cba', 'S:cb'],
  ])('of a move, with %s', (_, before, after, now, expected) => {
    expect(undoMove(parse(now), { before: parse(before), after: parse(after) }, 'a')).toEqual(parse(expected));
  });

  test.each([
    ['nothing since', 'A:b X:a Y:c', 'S: A:', 'S: A:', 'A:b X:a Y:c'],
    ['creatures ranked and unranked', 'S:abc A:', 'S:dc A:ba', 'S:dca A:', 'S:ca A:'],
    ['a row renamed and one added', 'S:a A:b', 'S: A:', 'X: A: F:b', 'X:a A: F:b'],
    ['one of its new rows in use', 'X:ab', 'S: A: B:', 'S: A: B:b', 'X:a B:b'],
  ])('of a fill or a reset, with %s', (_, before, after, now, expected) => {
    expect(undoReplace(parse(now), { before: parse(before), after: parse(after) })).toEqual(parse(expected));
  });
});
