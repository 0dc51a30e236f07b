import { expect, test } from 'vitest';
import { undoSlots } from './team-slots';

/** "a5 -" is a at level 5 and an empty slot. */
const parse = (text) =>
  text.split(' ').map((slot) => (slot === '-' ? null : { creatureId: slot[0], formId: null, level: +slot.slice(1) }));

test.each([
  ['a newcomer whose level was set since', '- -', 'a -', 'a5 b', '- b', 0],
  ['a discarded level that was set again', 'a5 b', 'a1 -', 'a9 -', 'a9 b', 0],
  ['a removal whose slot was filled', 'a -', '- -', 'b -', 'b a', 0],
  ['a removal that was put right by hand', 'a -', '- -', 'a3 -', 'a3 -', 0],
  ['a removal from a team that is full again', 'a b', '- b', 'c b', 'c b', 1],
  ['a removal beyond the size of a team', 'a b c', 'a b', 'a b', 'a b c', 0],
])('undoes %s', (_, before, after, now, expected, leftOut) => {
  expect(undoSlots(parse(before), parse(after), parse(now))).toEqual({ slots: parse(expected), leftOut });
});
