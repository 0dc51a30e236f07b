import { packJson, writePackSource } from '@test/pack-source';
import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { checkPack } from '../check-pack';
import { formatProblem } from '../problems';
import { parseNumber } from './numbers';

const ROWS = [
  [
    'id',
    'number',
    'name',
    'elements',
    'hp',
    'atk',
    'def',
    'sp_atk',
    'sp_def',
    'spd',
    'catch_rate',
    'description',
    'body_weight',
  ],
  ['cafe', 1, 'Café', 'fire', 1200, 2, 3, 4, 5, 6, 0.35, 'Says "hi", then; leaves – €5', 1.5],
  ['jotunn', 2, 'Jötunn', 'water|grass', 7, 8, 9, 10, 11, 12, 0.125, 'Two\nlines', 12.25],
];

const quoted = (cell) => (/[",;\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);
const csv = (rows, delimiter = ',') =>
  rows.map((row) => row.map((cell) => quoted(String(cell))).join(delimiter)).join('\n');
const mapCells = (change) => ROWS.map((row, index) => row.map((cell, column) => change(cell, ROWS[0][column], index)));
const mapHeaders = (change) => [ROWS[0].map(change), ...ROWS.slice(1)];
const inColumn = (header, change) =>
  mapCells((cell, column, row) => (row > 0 && column === header ? change(cell) : cell));
const german = mapCells((cell) => (typeof cell === 'number' ? cell.toLocaleString('de') : cell));
const workbook = (sheets) => writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
const CLEAN = csv(ROWS);

async function read(files) {
  const { content, problems } = await checkPack(writePackSource({ 'creatures.csv': null, ...files }));
  return { data: content && { ...content.documents, ...content.rows }, messages: problems.map(formatProblem) };
}

let expected;
beforeAll(async () => {
  expected = (await read({ 'creatures.csv': CLEAN })).data;
  expect(expected.catalog.creatures).toMatchObject([{ name: 'Café', stats: { hp: 1200 } }, { catchRate: 0.125 }]);
});

describe('a table gives the same content when it is saved with', () => {
  it.each(
    Object.entries({
      'a BOM and Windows line ends': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}\r\n`,
      'old Mac line ends': CLEAN.replaceAll('\n', '\r'),
      'UTF-16 and tabs': Buffer.from(`\ufeff${csv(ROWS, '\t')}`, 'utf16le'),
      'big-endian UTF-16': Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16(),
      'decomposed accents': CLEAN.normalize('NFD'),
      semicolons: csv(ROWS, ';'),
      'a separator hint, decimal commas and thousands points': `sep=;\n${csv(german, ';')}`,
      'decimal commas in quotes': csv(german),
      'thousands commas': csv(inColumn('hp', (cell) => cell.toLocaleString('en'))),
      'a space after each comma': csv(ROWS, ', '),
      percentages: csv(inColumn('catch_rate', (cell) => `${cell * 100}%`)),
      'a percent sign in the header': csv(inColumn('catch_rate', (cell) => cell * 100)).replace(
        'catch_rate',
        'Catch rate (%)',
      ),
      'padded numbers': csv(inColumn('number', (cell) => `#00${cell}`)),
      'headers in capitals': csv(mapHeaders((header) => header.toUpperCase())),
      'headers as words': csv(
        mapHeaders((header) => header.replace('_', ' ').replace(/\b./g, (letter) => letter.toUpperCase())),
      ),
      'references in capitals, with spaces': csv(
        inColumn('elements', (cell) => cell.toUpperCase().replace('|', ' | ')),
      ),
      'a title, empty rows and an empty column': `My creatures; by name, "new"\n\n${csv([ROWS[0], [], ROWS[1], ['', ''], ROWS[2]].map((row) => ['', ...row, '']))}`,
      'a repeated header and a note': csv([ROWS[0], ROWS[1], ['# Second island'], ROWS[0], ROWS[2]]),
      'a private column': csv(ROWS.map((row, index) => [...row, index ? 'check this' : '_todo'])),
    }),
  )('%s', async (_, contents) => {
    expect(await read({ 'creatures.csv': contents })).toEqual({ data: expected, messages: [] });
  });

  it('another name or extension', async () => {
    expect(await read({ 'Creatures.TSV': csv(ROWS, '\t'), '~$creatures.xlsx': 'lock' })).toEqual({
      data: expected,
      messages: [],
    });
  });

  it('a row of totals', async () => {
    expect(await read({ 'creatures.csv': `${CLEAN}\nTotal,,,,1207` })).toEqual({
      data: expected,
      messages: [expect.stringContaining('row 4: warning: This is a row of totals')],
    });
  });

  it('the Windows encoding, once pack.json names it as the error asks', async () => {
    const bytes = Buffer.from(CLEAN.replace('–', '\x96').replace('€', '\x80'), 'latin1');
    expect(await read({ 'creatures.csv': bytes })).toEqual({
      data: undefined,
      messages: [expect.stringMatching(/not UTF-8 text, at .*Caf\ufffd.*"encoding": "windows-1252"/)],
    });
    expect(await read({ 'creatures.csv': bytes, 'pack.json': packJson({ encoding: 'windows-1252' }) })).toEqual({
      data: expected,
      messages: [],
    });
  });
});

it('finds pack.json in any letter case, as it does the tables', async () => {
  const files = { 'creatures.csv': CLEAN, 'pack.json': null, 'Pack.JSON': packJson() };
  expect(await read(files)).toEqual({ data: expected, messages: [] });
});

it('reads the encoding that pack.json names, except in a file with a byte order mark', async () => {
  const traits = Buffer.concat([Buffer.from('id,name\nfire,'), Buffer.from([0xce, 0xe3, 0xee, 0xed, 0xfc])]);
  const { data } = await read({
    'pack.json': packJson({ encoding: 'Windows-1251' }),
    'creatures.csv': `\ufeff${CLEAN}`,
    'traits.csv': traits,
  });
  expect(data.entries.map(({ name }) => name)).toEqual(['Café', 'Jötunn', 'Огонь']);
});

it('does not garble a UTF-8 table in a pack that names another encoding', async () => {
  expect(await read({ 'pack.json': packJson({ encoding: 'windows-1252' }), 'creatures.csv': CLEAN })).toEqual({
    data: undefined,
    messages: [expect.stringContaining('This is UTF-8 text, but pack.json says windows-1252')],
  });
});

describe('a workbook', () => {
  it('gives the same content, by file name or by sheet names', async () => {
    const percents = inColumn('catch_rate', (value) => ({ value, format: '0%' }));
    const elements = [
      ['id', 'name'],
      ['fire', 'Fire'],
      ['water', 'Water'],
      ['grass', 'Grass'],
    ];
    const byFile = await read({
      'creatures.xlsx': await workbook({ _notes: [['Hello']], Sheet1: [['Title'], [], ...percents] }),
    });
    const bySheet = await read({
      'elements.csv': null,
      'game.xlsx': await workbook({ Creatures: ROWS, Elements: elements }),
    });
    expect(byFile).toEqual({ data: expected, messages: [] });
    expect(bySheet).toEqual({ data: expected, messages: [] });
  });

  it('shows own columns as the spreadsheet does, and repeats a merged cell', async () => {
    const date = { value: new Date('2026-03-04T00:00Z'), format: 'm/d/yy' };
    const items = [
      ['id', 'name', 'set', 'crit', 'added'],
      [{ value: 7, format: '000' }, 'A', { value: 'Dawn', rowSpan: 2 }, { value: 0.35, format: '0%' }, date],
      ['b', 'B', null, 0.1 + 0.2],
    ];
    const { data, messages } = await read({
      'game.xlsx': await workbook({ creatures: ROWS, 'Key Items': items, Notes: [['Hi']] }),
    });
    const shown = data.entries
      .slice(2)
      .map(({ key, fields }) => [key, ...JSON.parse(fields).map((field) => field.text)]);
    expect(shown).toEqual([
      ['key-items:007', 'Dawn', '35%', '2026-03-04'],
      ['key-items:b', 'Dawn', '0.3'],
    ]);
    expect(messages).toEqual([expect.stringContaining('game.xlsx, sheet "Notes": warning:')]);
  });

  it('names a category after the file when its one sheet has no name of its own', async () => {
    const { data } = await read({
      'creatures.csv': CLEAN,
      'Runes.xlsx': await workbook({
        Tabelle1: [
          ['id', 'name'],
          ['a', 'A'],
        ],
      }),
    });
    expect(data.entries.at(-1).key).toBe('runes:a');
  });

  it('uses the saved result of a formula, and refuses one without', async () => {
    const parts = unzipSync(await workbook({ creatures: ROWS }));
    const withCatchRate = (cell) => {
      const sheet = strFromU8(parts['xl/worksheets/sheet1.xml']).replace(/<c r="K2".*?<\/c>/, cell);
      return read({ 'game.xlsx': zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(sheet) }) });
    };
    expect((await withCatchRate('<c r="K2"><f>7/20</f><v>0.35</v></c>')).data).toEqual(expected);
    expect(
      (await withCatchRate('<c r="K2" t="str"><f>""</f><v></v></c>')).data.catalog.creatures[0].catchRate,
    ).toBeNull();
    expect((await withCatchRate('<c r="K2"><f>7/20</f></c>')).messages).toEqual([
      expect.stringContaining('sheet "creatures", row 2, column catch_rate: error: This formula has no saved result.'),
    ]);
  });

  it('is refused when it unzips to too much', async () => {
    const { messages } = await read({
      'game.xlsx': zipSync({ 'sheet.xml': new Uint8Array(60_000_000) }, { level: 1 }),
    });
    expect(messages).toEqual([expect.stringContaining('It is 60.0 MB unzipped, over the limit of 50.0 MB.')]);
  });
});

describe('a number that reads two ways', () => {
  const priced = async (delimiter, prices, settings = {}) => {
    const stock = [['shop', 'item', 'price'], ...prices.map((price) => ['cafe', 'jotunn', price])];
    const { data, messages } = await read({
      'pack.json': packJson(settings),
      'creatures.csv': CLEAN,
      'shop_stock.csv': csv(stock, delimiter),
    });
    return [data?.itemFlows[0].price, ...messages];
  };

  it.each([
    [',', ['1.125'], 1.125],
    [';', ['1,125'], 1.125],
    [',', ['1,125', '2.5'], 1125],
    [';', ['1.125', '2,5'], 1125],
    [';', ['1.125', '2.5'], 1.125],
    ['\t', ['1,125', '2,5'], 1.125],
  ])('is settled by the delimiter %j and its neighbours in %j', async (delimiter, prices, value) => {
    expect(await priced(delimiter, prices)).toEqual([value]);
  });

  it.each([
    [',', ['1,200']],
    [';', ['1.200']],
    ['\t', ['1,125']],
    [',', ['1.125', '2,5']],
  ])('is refused with the delimiter %j in %j', async (delimiter, prices) => {
    expect(await priced(delimiter, prices)).toEqual([
      undefined,
      expect.stringMatching(/row 2.*could be .* Set "decimalMark"/),
    ]);
  });

  it('is read as a fraction, with a warning, where that is likely', async () => {
    expect(await priced('\t', ['1.125'])).toEqual([
      1.125,
      expect.stringContaining('is read as 1.125, but could be 1125'),
    ]);
  });

  it('is settled by pack.json', async () => {
    expect(await priced(';', ['1.200'], { decimalMark: ',' })).toEqual([1200]);
  });
});

it('reads any number as these locales write it', async () => {
  const locales = fc.constantFrom(['en', '.'], ['en-IN', '.'], ['de-CH', '.'], ['de', ','], ['fr', ','], ['sv', ',']);
  await fc.assert(
    fc.property(fc.integer(), locales, (thousandths, [locale, mark]) => {
      expect(parseNumber((thousandths / 1000).toLocaleString(locale), mark)).toBe(thousandths / 1000);
    }),
  );
});
