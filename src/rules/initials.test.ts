import { expect, test } from 'vitest';
import { distinctInitials } from './initials';

test('names that start alike get different initials, as far as their letters allow', () => {
  expect(distinctInitials(['Light', 'Lightning', 'Life', 'Li', '炎', '🔥 Ash'])).toEqual([
    'Li',
    'Lg',
    'Lf',
    'Li',
    '炎',
    '🔥A',
  ]);
});
