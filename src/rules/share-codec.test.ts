import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js';
import { crc32 } from '@exodus/bytes/crc.js';
import { range } from 'es-toolkit/math';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { decodeLink, encodeLink, findLink, MAX_CODE_LENGTH } from './share-codec';
import { LINK_LIMITS } from './share-payloads';
import { isPlaceholder, References } from './share-references';

const creature = (linkCode) => ({
  id: `creature-${linkCode}`,
  linkCode,
  forms: [{ id: `alpine-${linkCode}` }, { id: `coastal-${linkCode}` }],
});
// "plumless" and "buckeroo" have the same CRC-32.
const nodes = [
  { id: 'dash', linkCode: 7 },
  ...['glide', '__proto__', 'plumless', 'buckeroo'].map((id) => ({ id, linkCode: null })),
];
const pack = {
  id: 'meadow',
  creatures: [0, ...range(1, 98), 125, 99_998, 2 ** 40].map(creature),
  trees: [
    { id: 'tamer', nodes: [] },
    { id: 'explorer', nodes },
  ],
};
const ids = pack.creatures.map(({ id }) => id);
const KINDS = ['tiers', 'teams', 'talents'];
const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_'];

const text = fc
  .oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('最強', '👩‍👩‍👧 🔥', '<img src=x onerror=alert(1)>', '\uFEFFS'),
  )
  .filter((value) => value.length <= LINK_LIMITS.textLength);
const tierList = fc
  .tuple(
    text,
    fc.array(text, { minLength: 1, maxLength: 12 }),
    fc.shuffledSubarray(ids),
    fc.array(fc.nat(), { minLength: ids.length }),
  )
  .map(([name, labels, ranked, choices]) => {
    const rows = labels.map((label) => ({ label, creatureIds: [] }));
    ranked.forEach((id, index) => rows[choices[index] % rows.length].creatureIds.push(id));
    return { name, rows };
  });
const slot = fc.constantFrom(...pack.creatures).chain(({ id, forms }) =>
  fc.record({
    creatureId: fc.constant(id),
    formId: fc.option(fc.constantFrom(...forms.map((form) => form.id))),
    level: fc.option(fc.nat(500)),
  }),
);
const shared = fc.oneof(
  fc.tuple(fc.constant('tiers'), tierList),
  fc.tuple(fc.constant('teams'), fc.record({ name: text, slots: fc.array(fc.option(slot), { maxLength: 6 }) })),
  fc.tuple(
    fc.constant('talents'),
    fc.record({ name: text, treeId: fc.constant('explorer'), nodeIds: fc.shuffledSubarray(nodes.map(({ id }) => id)) }),
  ),
);
const link = shared.map(([kind, payload]) => [kind, encodeLink(kind, payload, pack)]);

const bodyOf = (code) => [...fromBase64url(code).subarray(0, -5)];
/** A code with a right checksum around any bytes. */
function sealed(body) {
  const bytes = Uint8Array.from([...body, 0, 0, 0, 0, 0]);
  new DataView(bytes.buffer).setUint32(body.length, crc32(Uint8Array.from(body)), true);
  return toBase64url(bytes);
}

const EXAMPLES = {
  tiers: {
    name: 'Mine',
    rows: [
      { label: 'S', creatureIds: ['creature-2', 'creature-99998'] },
      { label: '最', creatureIds: [] },
    ],
  },
  teams: { name: 'Raid', slots: [{ creatureId: 'creature-5', formId: 'coastal-5', level: 40 }, null] },
  talents: { name: 'Run', treeId: 'explorer', nodeIds: ['dash', 'glide', 'plumless'] },
};

describe('the link format', () => {
  test('any tier list, team or talent plan round-trips, in a code that ends in a letter or digit', async () => {
    await fc.assert(
      fc.property(shared, ([kind, payload]) => {
        const code = encodeLink(kind, payload, pack);
        expect(code).toMatch(/^[\w-]+[A-Za-z\d]$/);
        expect(decodeLink(kind, code, pack)).toEqual({ status: 'ok', payload });
      }),
      { numRuns: 500 },
    );
  });

  test.each([
    ['tiers', 'AQF3JTq0BE1pbmUCAVMCBaGNBgPmnIAAWSrMtwA'],
    ['teams', 'AQJ3JTq0BFJhaWQCCAEHWceSKQAYjIvzAA'],
    ['talents', 'AQN3JTq0A1J1bgHurP_nAwoBIN-P5wIIcGx1bWxlc3O-uVrXAA'],
  ])('a released %s link keeps its meaning', (kind, code) => {
    expect(decodeLink(kind, code, pack)).toEqual({ status: 'ok', payload: EXAMPLES[kind] });
    expect(encodeLink(kind, EXAMPLES[kind], pack)).toBe(code);
  });

  test('97 creatures in the default rows take at most 200 characters, with a name of 25 letters', () => {
    const cuts = [1, 11, 31, 61, 81, 98];
    const rows = [...'SABCD'].map((label, index) => ({ label, creatureIds: ids.slice(cuts[index], cuts[index + 1]) }));
    expect(encodeLink('tiers', { name: 'n'.repeat(25), rows }, pack).length).toBeLessThanOrEqual(200);
  });

  test('what no link can carry is refused by name', () => {
    const row = { label: 'S', creatureIds: [] };
    expect(() => encodeLink('tiers', { name: 'n'.repeat(61), rows: [] }, pack)).toThrow('60 characters');
    expect(() => encodeLink('tiers', { name: '', rows: Array(31).fill(row) }, pack)).toThrow('30 rows');
    const creatureIds = range(10_000).map(String);
    expect(() => encodeLink('tiers', { name: '', rows: [{ ...row, creatureIds }] }, pack)).toThrow('32000 characters');
  });
});

describe('a link that was changed', () => {
  test('player case: cut at any length, it is damaged', async () => {
    await fc.assert(
      fc.property(link, ([kind, code]) => {
        const statuses = range(code.length).map((length) => decodeLink(kind, code.slice(0, length), pack).status);
        expect(new Set(statuses)).toEqual(new Set(['damaged']));
      }),
    );
  });

  test.each(KINDS)('with any one character of a %s link replaced, it is damaged', (kind) => {
    const code = encodeLink(kind, EXAMPLES[kind], pack);
    const altered = range(code.length).flatMap((at) =>
      ALPHABET.map((letter) => code.slice(0, at) + letter + code.slice(at + 1)),
    );
    expect(new Set(altered.filter((other) => decodeLink(kind, other, pack).status !== 'damaged'))).toEqual(
      new Set([code]),
    );
  });

  test('with anything put in, taken out or added, it is damaged', async () => {
    const insert = fc.string({ unit: fc.constantFrom(...ALPHABET, '=', ' ', '%', '+', 'é'), maxLength: 5 });
    await fc.assert(
      fc.property(link, fc.nat(), fc.nat(5), insert, ([kind, code], place, removed, inserted) => {
        const at = place % (code.length + 1);
        const altered = code.slice(0, at) + inserted + code.slice(at + removed);
        fc.pre(altered !== code);
        expect(decodeLink(kind, altered, pack).status).toBe('damaged');
      }),
      { numRuns: 1000 },
    );
  });

  test('with a right checksum around nonsense, it is damaged or holds what could be shared', async () => {
    const nonsense = fc.array(fc.oneof(fc.nat(4), fc.nat(255)), { maxLength: 12 });
    await fc.assert(
      fc.property(link, fc.nat(), nonsense, ([kind, code], place, bytes) => {
        const body = bodyOf(code);
        body.splice(6 + (place % (body.length - 6)), bytes.length, ...bytes);
        const reading = decodeLink(kind, sealed(body), pack);
        if (reading.status === 'damaged') return;
        expect(decodeLink(kind, encodeLink(kind, reading.payload, pack), pack)).toEqual(reading);
      }),
      { numRuns: 1000 },
    );
  });

  test('a count or a number without end, spare bytes and a huge code are damaged', () => {
    const body = bodyOf(encodeLink('tiers', EXAMPLES.tiers, pack));
    const header = [...body.slice(0, 6), 0];
    const codes = [
      sealed([...header, 0xff, 0xff, 0xff, 0xff, 0x0f]),
      sealed([...header, ...Array(5000).fill(0xff)]),
      sealed([...body, 0]),
      'A'.repeat(MAX_CODE_LENGTH * 100),
    ];
    for (const code of codes) expect(decodeLink('tiers', code, pack).status).toBe('damaged');
  });
});

describe('a link from elsewhere', () => {
  const code = encodeLink('tiers', EXAMPLES.tiers, pack);

  test('another pack, a later format and another kind are told apart', () => {
    expect(decodeLink('tiers', code, { ...pack, id: 'tundra' }).status).toBe('other-pack');
    expect(decodeLink('tiers', sealed([2, 1, 9, 9]), pack).status).toBe('newer-app');
    expect(decodeLink('teams', code, pack).status).toBe('damaged');
  });

  test('it survives an update that reorders rows, adds rows and gives talents link codes', async () => {
    const grow = (rows, added) => [added, ...rows].reverse();
    const coded = nodes.map((node, index) => ({ ...node, linkCode: node.linkCode ?? 100 + index }));
    const updated = {
      id: pack.id,
      creatures: grow(pack.creatures, creature(500)).map((row) => ({ ...row, forms: grow(row.forms, { id: 'new' }) })),
      trees: grow([{ id: 'explorer', nodes: grow(coded, { id: 'swim' }) }], { id: 'builder', nodes: [] }),
    };
    await fc.assert(
      fc.property(shared, ([kind, payload]) => {
        expect(decodeLink(kind, encodeLink(kind, payload, pack), updated)).toEqual({ status: 'ok', payload });
      }),
    );
  });

  test('what the pack lacks is a placeholder, which is shared on unchanged and heals', () => {
    const older = { ...pack, creatures: [creature(2)], trees: [] };
    for (const kind of KINDS) {
      const original = encodeLink(kind, EXAMPLES[kind], pack);
      const { payload } = decodeLink(kind, original, older);
      expect(payload).not.toEqual(EXAMPLES[kind]);
      expect(decodeLink(kind, encodeLink(kind, payload, older), pack).payload).toEqual(EXAMPLES[kind]);
    }
    const rankedIds = decodeLink('tiers', code, older).payload.rows[0].creatureIds;
    expect(rankedIds.map(isPlaceholder)).toEqual([false, true]);
    expect(rankedIds.map((id) => new References(pack.creatures).heal(id))).toEqual(['creature-2', 'creature-99998']);
  });

  test('a hash that an update makes ambiguous names neither row', () => {
    const before = { ...pack, trees: [{ id: 'explorer', nodes: [{ id: 'plumless' }] }] };
    const plan = encodeLink('talents', { name: '', treeId: 'explorer', nodeIds: ['plumless'] }, before);
    expect(decodeLink('talents', plan, pack).payload.nodeIds.map(isPlaceholder)).toEqual([true]);
  });
});

describe('finding a link in a message', () => {
  test('player case: a whole chat message around it', async () => {
    const base = fc.constantFrom('https://creatures.example/', 'creature-reference://');
    const after = fc.constantFrom('', '.', ')', '_', '--', '>', '\nsee you', 'を見て', '!! #best');
    await fc.assert(
      fc.property(link, fc.string({ unit: 'grapheme' }), base, after, ([kind, code], before, start, end) => {
        expect(findLink(`#1 fan: ${before} ${start}${kind}#${code}${end}`)).toEqual({ kind, code });
      }),
    );
  });

  test('a code on its own, a cut link, a whole link after a cut one, and no link', () => {
    const code = encodeLink('teams', EXAMPLES.teams, pack);
    const cut = `https://creatures.example/teams#${code.slice(0, -3)}`;
    expect(findLink(` ${code}\n`)).toEqual({ kind: 'teams', code });
    expect(findLink(cut)).toEqual({ kind: 'teams', code: null });
    expect(findLink('https://creatures.example/tiers#')).toEqual({ kind: 'tiers', code: null });
    expect(findLink(`${cut} oops: https://creatures.example/teams#${code}`)).toEqual({ kind: 'teams', code });
    expect(findLink('my tiers are #1')).toBeNull();
  });
});
