import { symlinkSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { MINIMAL_PACK, packJson, plainSvg, writePackSource } from '@test/pack-source';
import { describe, expect, it } from 'vitest';
import { checkPack } from './check-pack';
import { LIMITS } from './limits';
import { formatProblem } from './problems';

const messagesIn = async (folder) => (await checkPack(folder)).problems.map(formatProblem);
const messages = (files) => messagesIn(writePackSource(files));

const creatures = (headers, ...rows) => ({
  'creatures.csv': [
    `id,number,${headers},name,elements,hp,atk,def,sp_atk,sp_def,spd`,
    ...rows.map((row) => `${row},A,fire,1,1,1,1,1,1`),
  ].join('\n'),
});
const talents = (...rows) => ({
  'talent_trees.csv': 'id,name\nt,T\nu,U',
  'talents.csv': ['id,tree,name,x,y,requires,link_code', ...rows].join('\n'),
});
const markers = (row) => ({
  'map.svg': plainSvg(10, 10),
  'maps.csv': 'id,name,image,left,right,top,bottom\nworld,World,map.svg,-100,100,50,-50',
  'markers.csv': `id,map,type,name,x,y,respawn\nedge,world,chest,Chest,-100,50,1h 30m\n${row}`,
});
const icon = (path) => ({ 'traits.csv': `id,name,icon\nt,T,${path}` });
const rules = (settings) => ({ 'pack.json': packJson({ rules: settings }) });
const drops = (...rows) => ({ 'drops.csv': ['table,item,group,min,max,weight', ...rows].join('\n') });

describe('one mistake gives one message, with its file, row and column', () => {
  it.each([
    [{ 'traits.csv': 'id,name\na,A\n\na,B' }, 'traits.csv, row 4, column id: error: Duplicate: row 2 also has id "a".'],
    [creatures('link_code', 'a,1,', 'b,1,'), 'row 3, column number: error: Duplicate link code: row 2 also has 1.'],
    [creatures('link_code', 'a,1,', 'b,2,1'), 'row 3, column link_code: error: Duplicate link code'],
    [
      creatures('evolves_from', 'a,1,c', 'b,2,a', 'c,3,b', 'd,4,a'),
      'row 2, column evolves_from: error: This is a cycle: a -> c -> b -> a.',
    ],
    [creatures('evolves_from', 'a,1,a'), 'This is a cycle: a -> a.'],
    [
      creatures('Evolves From', 'cindle,1,', 'b,2,cindel'),
      'column Evolves From: error: "cindel" is not an id in creatures. Did you mean "cindle"?',
    ],
    [creatures('evolves_from', 'a-1-1,1,', 'b,2,a-11'), '"a-11" is not an id in creatures. Did you mean "a-1-1"?'],
    [creatures('catch_rate', 'a,1,35'), '"35" is not a chance. Write 0 to 1, or a percentage'],
    [
      creatures('catch_rat', 'a,1,0.3'),
      'warning: The format has no such column, so it is shown as a plain field. Did you mean "catch_rate"?',
    ],
    [creatures('traits', 'a,1,bold'), '"bold" refers to the traits table, which is missing or empty.'],
    [creatures('note', 'a,1.5,'), 'column number: error: "1.5" is not a whole number.'],
    [creatures('note', 'a,-1,'), '"-1" is below 0'],
    [creatures('note', 'a,1e999,'), 'is not a whole number'],
    [creatures('note', 'a,1,#REF!'), 'column note: error: #REF! is a spreadsheet error.'],
    [creatures('ID', 'a,1,b'), 'row 1, column ID: error: This header appears twice.'],
    [{ 'creatures.csv': MINIMAL_PACK['creatures.csv'].replace('grass|water', 'fire|grass|water') }, 'names 3 elements'],
    [{ 'creatures.csv': MINIMAL_PACK['creatures.csv'].replace('|', '/') }, 'Separate the items of a list with "|".'],
    [{ 'elements.csv': null }, 'elements.csv: error: This table is missing.'],
    [{ 'elements.csv': 'id,name' }, 'elements.csv: error: This table has no rows.'],
    [
      { 'elements.csv': 'ids,name\nfire,Fire' },
      'row 1, column id: error: This column is missing. Is "ids" meant to be it?',
    ],
    [{ 'elements.tsv': 'id\tname\nfire\tFire' }, 'elements.tsv: error: This table is also in elements.csv.'],
    [{ 'traits.csv': 'id,name\na,Bold, brave' }, 'row 2: error: "brave" is beyond the last header.'],
    [{ 'traits.csv': 'id,name\na,"Bold\nb,"Shy"' }, 'row 2, column 2: error: This cell opens a quote'],
    [{ 'traits.csv': 'a,Bold' }, 'No header row was found. It must name the columns id, name.'],
    [{ 'traits.csv': 'PK\x03\x04\0\0' }, 'This is not CSV text.'],
    [{ 'traits.csv': `id,name\na,${'x'.repeat(201)}` }, 'is longer than the limit of 200 characters.'],
    [
      { 'skils.csv': 'id,name' },
      'warning: "skils" is not a table of the format, so it is ignored. Did you mean "skills"?',
    ],
    [{ 'book.xlsx': 'id,name' }, 'book.xlsx: error: This cannot be read as an .xlsx workbook.'],
    [{ 'entries/skills.csv': 'id,name' }, '"skills" is a built-in table.'],
    [{ 'entries/gear.csv': 'id,name,related\na,A,cindle\ncindle,B,' }, 'could be "creatures:cindle" or "gear:cindle".'],
    [
      { 'entries/gear.csv': 'id,name,worn by\na,A,creatures:brokit' },
      'is not an entry. Did you mean "creatures:brookit"?',
    ],
    [
      { 'matchups.csv': 'attacker,defender,multiplier\nfire,water,2\nFire,water,1' },
      'row 3, column defender: error: Duplicate',
    ],
    [{ 'pods.csv': 'id,name,multiplier\np,P,' }, 'A pod needs a multiplier'],
    [
      { 'eggs.csv': 'id,name\ne,E', 'hatches.csv': 'egg,creature,weight\ne,cindle,0' },
      'Every weight of the egg "e" is zero',
    ],
    [
      drops('t,cindle,g,,,0', 't,brookit,g,,,0'),
      'row 2, column weight: error: Every weight of the group "g" in "t" is zero',
    ],
    [drops('t,cindle,g,,,30%'), 'warning: The weights of the group "g" in "t" add up to 30%'],
    [drops('t,cindle,,,,30%'), 'warning: A row without a group is guaranteed'],
    [drops('t,cindle,,3,2,'), 'column max: error: 2 is below the min of 3.'],
    [drops('t,cindle,g,,,n/a'), '"n/a" is not a number.'],
    [talents('a,t,A,0,0,b,', 'b,t,B,0,1,a,'), 'This is a cycle: a -> b -> a.'],
    [talents('a,t,A,0,0,,', 'b,u,B,0,0,a,'), 'row 3, column requires: error: "a" is in another tree.'],
    [talents('a,t,A,0,0,,7', 'b,u,B,0,0,,7'), 'row 3, column link_code: error: Duplicate link code'],
    [talents('a,t,A,0,0,,', 'b,t,B,0,0,,'), 'has the same x and y'],
    [
      markers('m,world,chest,M,0,-51,'),
      'row 3, column y: error: -51 is outside the map "world", whose y runs from 50 to -50.',
    ],
    [markers('m,world,chests,M,0,0,'), 'Did you mean "chest"?'],
    [markers('m,world,chest,M,0,0,15'), '"15" is not a respawn rule.'],
    [{ ...icon('art/bold.svg'), 'art/Bold.png': 'x' }, 'column icon: error: "art/bold.svg" does not exist.'],
    [icon('../outside.svg'), 'is outside the pack folder.'],
    [icon('/outside.svg'), 'is outside the pack folder.'],
    [icon('C:\\art\\a.png'), 'is outside the pack folder.'],
    [icon('pack.json'), 'cannot be read as an image'],
    [{ ...icon('a.svg'), 'a.svg': plainSvg(9000, 10) }, 'over the limit of 8,192 a side.'],
    [{ 'pack.json': null }, 'pack.json: error: This file is missing.'],
    [{ 'pack.json': '{"id": "a",}' }, 'pack.json: error: This is not valid JSON'],
    [{ 'pack.json': packJson({ version: undefined }) }, 'pack.json, setting version: error: This setting is required.'],
    [
      rules({ superEfective: 2 }),
      'setting rules: error: "superEfective" is not a setting. Did you mean "superEffective"?',
    ],
    [rules({ stats: { levelDivisor: 0 } }), 'setting rules.stats.levelDivisor: error:'],
    [rules({ stats: { level: { min: 70 } } }), '"min" is above "max".'],
    [
      rules({
        catch: {
          hpCurve: [
            [100, 1],
            [0, 2],
          ],
        },
      }),
      'from the lowest x to the highest',
    ],
    [rules({ dayReset: { zone: 'Mars/Olympus' } }), 'setting rules.dayReset.zone: error:'],
  ])('%#: $1', async (files, expected) => {
    const found = await messages(files);
    const relevant = expected.includes('warning') ? found : found.filter((line) => !line.includes(': warning:'));
    expect(relevant).toEqual([expect.stringContaining(expected)]);
  });
});

it('reports the mistakes of every file, and of one row, in one run', async () => {
  const found = await messages({
    ...rules({ teamSize: 0 }),
    ...creatures('evolves_from', 'a,x,a'),
    ...icon('gone.png'),
  });
  expect(found.map((line) => line.split(':')[0])).toEqual([
    'creatures.csv, row 2, column number',
    'creatures.csv, row 2, column evolves_from',
    'pack.json, setting rules.teamSize',
    'traits.csv, row 2, column icon',
  ]);
});

it('counts a mistake on every row, but lists it only so often', async () => {
  const rows = Array.from({ length: 5000 }, (_, index) => `e${index},E,missing-${index}`);
  const { problems, errorCount } = await checkPack(
    writePackSource({ 'entries/gear.csv': `id,name,related\n${rows.join('\n')}` }),
  );
  expect(errorCount).toBe(5000);
  expect(problems).toHaveLength(101);
  expect(problems.at(-1).message).toContain('4900 more errors');
});

it('follows a chain that is longer than the call stack', async () => {
  const rows = Array.from({ length: 20_000 }, (_, index) => `c${index},${index},c${(index + 1) % 20_000}`);
  expect(await messages(creatures('evolves_from', ...rows))).toEqual([expect.stringContaining('c6 -> ... -> c0.')]);
});

it('refuses an image that is a link out of the pack', async () => {
  const folder = writePackSource(icon('link.svg'));
  symlinkSync(join(writePackSource({ 'a.svg': plainSvg(1, 1) }), 'a.svg'), join(folder, 'link.svg'));
  expect(await messagesIn(folder)).toEqual([expect.stringContaining('is a link to a file that is outside the pack')]);
});

it('refuses a table that is too large without reading it', async () => {
  const folder = writePackSource({ 'traits.csv': '' });
  truncateSync(join(folder, 'traits.csv'), LIMITS.tableBytes * 2);
  expect(await messagesIn(folder)).toEqual(['traits.csv: error: It is 200 MB, over the limit of 100 MB.']);
});

it('says so when the folder is not there', async () => {
  expect(await messagesIn('no-such-pack')).toEqual(['no-such-pack: error: There is no such folder.']);
});
