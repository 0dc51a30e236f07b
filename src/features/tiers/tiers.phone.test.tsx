import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { manifestOf } from '@test/packs';
import { buildPack, phone, renderApp, restartApp, SAMPLE_PACK } from '@test/render-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import { Platform, Share } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { encodeLink } from '@/rules/share-codec';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => btoa('the captured view') }));

const packOf = (version: string, names: string[], id = 'meadow'): string =>
  buildPack({
    'pack.json': JSON.stringify({ id, name: id, version }),
    'elements.csv': 'id,name\nfire,Fire\n',
    'creatures.csv': [
      'id,number,name,elements,hp,atk,def,sp_atk,sp_def,spd',
      ...names.map((name) => `${name.toLowerCase()},${name.charCodeAt(0)},${name},fire,50,50,50,50,50,50`),
    ].join('\n'),
  });

let first: string;
let second: string;
beforeAll(() => {
  first = packOf('1', ['Ash', 'Birch', 'Cedar']);
  second = packOf('2', ['Ash', 'Cedar', 'Dogwood']);
});

let share: jest.SpyInstance;
beforeEach(() => {
  share = jest.spyOn(Share, 'share').mockClear().mockResolvedValue({ action: Share.sharedAction });
  delete process.env.EXPO_PUBLIC_WEB_ORIGIN;
});

const press = async (name: string | RegExp): Promise<void> =>
  fireEvent.press(await screen.findByRole('button', { name }));
const labels = (pattern: RegExp): string[] =>
  screen.queryAllByLabelText(pattern).map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
const rows = (): string[] => labels(/^Row .*creatures?$/).map((label) => label.replace(/^Row |,| creatures?/g, ''));
// Row by row, since recycled lines are in no set order in the tree.
const ranked = (): string[] => [...'SABCD'].flatMap((row) => labels(new RegExp(`^[^,:]+, ${row}$`)));

async function answer(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await fireEvent(screen.getByLabelText(label), 'submitEditing');
}

async function move(tile: string, row: string): Promise<void> {
  await press(tile);
  await press(`Move to ${row}`);
}

async function shareLink(): Promise<string> {
  share.mockClear();
  await press('Share link');
  await waitFor(() => expect(share).toHaveBeenCalled());
  return share.mock.calls[0][0].message;
}

/** What the router makes of a link that the system hands it. */
const routeOf = (link: string): string => `/${extractExpoPathFromURL([], link)}`;

/** So wide that each row is one line, and the whole list is drawn. */
async function widen(): Promise<void> {
  await fireEvent(await screen.findByTestId('tier board'), 'layout', { nativeEvent: { layout: { width: 4000 } } });
}

test('acceptance check 9: fill, share, preview and save as new', async () => {
  await renderApp('/tiers');
  await widen();
  await press('Fill from base stats');
  await press('Cancel');
  expect(ranked()).toEqual([]);
  await press('Fill from base stats');
  await press('Fill');
  await waitFor(() => expect(rows()).toEqual(['S 10', 'A 20', 'B 30', 'C 20', 'D 17']));
  const list = ranked();
  expect(list).toHaveLength(97);

  const link = await shareLink();
  expect(link).toMatch(/^creature-reference:\/\/tiers#[\w-]{100,200}$/);
  process.env.EXPO_PUBLIC_WEB_ORIGIN = 'https://creatures.example/';
  expect(await shareLink()).toBe(link.replace('creature-reference://', 'https://creatures.example/'));

  await restartApp(routeOf(link));
  await widen();
  expect(screen.getByRole('heading', { name: 'Shared tier list' })).toBeOnTheScreen();
  await waitFor(() => expect(ranked()).toEqual(list));
  await press('Save as new');
  await press('Your tier lists: My tier list 2, 97 of 97 ranked');
  expect(labels(/^Delete /)).toEqual(['Delete My tier list', 'Delete My tier list 2']);
});

test('tap-to-move, rows and lists are edited, undone and kept', async () => {
  await renderApp('/tiers?add=cedar', { pack: first });
  await press('Move to A');
  await press('Undo');
  expect(ranked()).toEqual([]);
  await press('Rank one by one');
  await press('Move to S');
  await press('Skip');
  await press('Move to S');
  await press('Cedar, S');
  await press('Move earlier');
  await press('Close');
  expect(ranked()).toEqual(['Cedar, S', 'Ash, S']);

  await press(/^Row S/);
  await press('Remove row');
  expect(labels(/, Unranked$/)).toHaveLength(3);
  await press('Undo');
  await press(/^Row S/);
  await press('Move down');
  await press(/^Row D/);
  await press('Rename row');
  await answer('Label', '最強');
  await press('Add row');
  await answer('Label', 'Niche picks');
  await restartApp('/tiers');
  await waitFor(() => expect(rows()).toEqual(['A 0', 'S 2', 'B 0', 'C 0', '最強 0', 'Niche picks 0']));

  await press('Fill from base stats');
  expect(screen.getByText(/The default rows come back: S, A, B, C, D/)).toBeOnTheScreen();
  await press('Cancel');
  await press('Reset');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Reset' }).at(-1)!);
  await waitFor(() => expect(ranked()).toEqual([]));
  await press('Undo');

  await press(/^Your tier lists/);
  await press('New list');
  await answer('Name', 'Raids');
  await press('Your tier lists: Raids, 0 of 3 ranked');
  await press('Delete Raids');
  await press('Close');
  expect(ranked()).toEqual(['Cedar, S', 'Ash, S']);
  await press('Undo');
  expect(screen.getByRole('button', { name: /^Your tier lists: Raids/ })).toBeOnTheScreen();
});

test('player case: a cancelled drag moves nothing, and a finished one ranks the creature', async () => {
  await renderApp('/tiers', { pack: first });
  await move('Ash, Unranked', 'S');
  // Under Jest every line is 100 points high.
  for (const [ending, expected] of [
    ['cancel', 'Ash, S'],
    ['end', 'Ash, B'],
  ] as const) {
    const drag = createGestureController('drag');
    await act(() => drag.begin());
    await act(() => drag.activate({ x: 100, y: 80 }));
    await act(() => drag.update({ x: 200, y: 250 }));
    expect(screen.getByTestId('dragged creature', { includeHiddenElements: true })).toBeOnTheScreen();
    await act(() => drag[ending]());
    expect(ranked()).toEqual([expected]);
  }
});

test('an update adds to the pool and marks what it removed; a link that named it heals with the list', async () => {
  await renderApp('/tiers', { pack: first });
  await move('Birch, Unranked', 'S');
  const link = await shareLink();

  await restartApp('/tiers', { pack: second });
  await waitFor(() => expect(ranked()).toEqual(['Removed in update, S']));
  await move('Dogwood, Unranked', 'A');
  await press('Open a link');
  await answer('Link or message', `have a look: ${link}!`);
  expect(await screen.findByText('Unknown creature')).toBeOnTheScreen();
  await press('Save as new');
  await waitFor(() => expect(ranked()).toEqual(['Unknown creature, S']));
  expect(router.canGoBack()).toBe(false);

  await restartApp('/tiers', { pack: first });
  await waitFor(() => expect(ranked()).toEqual(['Birch, S']));
  await press(/^Your tier lists/);
  await press(/^My tier list 2 ranked/);
  expect(ranked()).toEqual(['Birch, S', 'Removed in update, A']);
});

test('player case: a cut link is damaged, and one from another pack says so', async () => {
  await renderApp('/tiers', { pack: first });
  const link = await shareLink();
  await restartApp(routeOf(link.slice(0, -3)));
  expect(await screen.findByText('This tier list link is damaged')).toBeOnTheScreen();
  await restartApp(routeOf(link), { pack: packOf('1', ['Ash'], 'tundra') });
  expect(await screen.findByText('This tier list was made with another pack')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save as new' })).toBeNull();
});

test('player case: a link opened before the first download shows its preview after it', async () => {
  const pack = { id: manifestOf(SAMPLE_PACK).packId, creatures: [], trees: [] };
  const code = encodeLink('tiers', { name: 'From a friend', rows: [{ label: 'S', creatureIds: [] }] }, pack);
  await renderApp(routeOf(`https://creatures.example/tiers#${code}`), { pack: null });
  expect(await screen.findByRole('heading', { name: 'From a friend' })).toBeOnTheScreen();
});

test('the image is captured once its icons are there, and handed over under a safe name', async () => {
  let saved = '';
  share.mockImplementation(async ({ url }) => {
    saved = `${fileURLToPath(url).split('/').at(-1)}: ${readFileSync(fileURLToPath(url))}`;
    return { action: Share.sharedAction };
  });
  await renderApp('/tiers');
  phone().picked = phone().home;
  await press(/^Your tier lists/);
  await press('Rename');
  await answer('Name', '../best: 100%');
  await move(labels(/, Unranked$/)[0]!, 'S');
  await press('Save as image');
  const hidden = { includeHiddenElements: true };
  await fireEvent(screen.getByTestId('drawing', hidden), 'layout');
  expect(screen.queryByText('Image saved')).toBeNull();
  await fireEvent(screen.getByTestId('drawing image', hidden), 'loadEnd');
  expect(await screen.findByText('Image saved')).toBeOnTheScreen();
  const name = '-best- 100-.png';
  if (Platform.OS === 'android') saved = `${name}: ${readFileSync(join(phone().home, name))}`;
  expect(saved).toBe(`${name}: the captured view`);
});

test('Undo of a move or a reset keeps the rows that were moved and added since', async () => {
  await renderApp('/tiers', { pack: first });
  await move('Ash, Unranked', 'S');
  await move('Ash, S', 'B');
  await press(/^Row S/);
  await press('Move down');
  await press('Undo');
  expect(ranked()).toEqual(['Ash, S']);

  await press('Reset');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Reset' }).at(-1)!);
  await press('Add row');
  await answer('Label', 'F');
  await press('Undo');
  await restartApp('/tiers');
  await waitFor(() => expect(rows()).toEqual(['A 0', 'S 1', 'B 0', 'C 0', 'D 0', 'F 0']));
});
