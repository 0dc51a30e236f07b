import { ARENA_PACK, ARENA_PACK_WITHOUT_TORCH, RING_PACK } from '@test/battle-packs';
import { buildPack, renderApp, restartApp } from '@test/render-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Share } from 'react-native';

const arena = buildPack(ARENA_PACK);

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const labels = (pattern: RegExp) =>
  screen.queryAllByLabelText(pattern).map((item) => item.props.accessibilityLabel.replace(pattern, ''));
const members = () => labels(/^Slot \d: /);
const missing = () => labels(/^Cannot hit /);

async function add(name: string) {
  await fireEvent.press((await screen.findAllByRole('button', { name: /Add creature/ }))[0]!);
  await press('button', new RegExp(`${name}\\s*#`));
}

test('acceptance check 7: a saved team of four outlives a restart, and its red chips match the chart', async () => {
  await renderApp('/teams', { pack: arena });
  await screen.findByRole('heading', { name: 'Add a creature' });
  for (const name of ['Brook', 'Fern', 'Marsh']) await add(name);
  // A draft is kept too.
  await restartApp('/teams');
  await add('Hollow');
  await press('button', 'Save team');
  await fireEvent.changeText(screen.getByLabelText('Team name'), 'Bog squad');
  await press('button', 'Save');

  await restartApp('/teams');
  await screen.findByRole('button', { name: 'Saved team: Bog squad' });
  expect(members()).toEqual(['Brook', 'Fern', 'Marsh', 'Hollow']);
  expect(missing()).toEqual(['Grass', 'Void']);
  expect(screen.getByTestId('Shared weaknesses')).toHaveTextContent(/Grass.*Brook takes 2×\sMarsh takes 2×/s);

  await act(async () => router.push('/elements'));
  await screen.findByTestId('element-chart');
  expect(labels(/^(Water|Grass) deals 2× to /)).toEqual(['Fire', 'Water']);
});

test('levels, suggestions, changes to a saved team, sharing, deleting and an update', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderApp('/teams?add=torch&level=12', { pack: arena });
  await waitFor(() => expect(missing()).toEqual(['Fire', 'Water', 'Void']));
  await press('button', 'Slot 1: Torch, Lv 12');
  await fireEvent(screen.getByLabelText('Level'), 'valueChange', 55);
  await press('button', 'Close');
  expect(missing()).toEqual(['Water', 'Void']);

  await press('radio', 'Suggest');
  expect(await screen.findByTestId('fill-1')).toHaveTextContent(
    /Hits 3 of 4.*No shared weakness.*Adds Water with Vine/s,
  );
  await press('checkbox', 'Only caught creatures');
  await screen.findByText(/None of your caught creatures/);
  await press('button', 'Save team');
  await press('button', 'Save');

  await add('Fern');
  await press('button', 'Unsaved team: Team 1');
  await press('button', /^New team/);
  expect(members()).toEqual(Array(4).fill('Add creature'));
  await press('button', 'Unsaved team: New team');
  await press('button', /Team 1.*Unsaved: Torch, Fern/);
  await press('button', 'Save changes');
  await press('button', 'Share link');
  await waitFor(() => expect(share).toHaveBeenCalled());
  await press('button', 'Delete team');
  await press('button', 'Undo');
  await screen.findByRole('button', { name: 'Saved team: Team 1' });

  const code = share.mock.calls[0]![0].message!.split('#')[1];
  await restartApp(`/teams#${code}`, { pack: buildPack(ARENA_PACK_WITHOUT_TORCH) });
  await screen.findByText('Removed in update');
  await press('button', 'Save as new');
  await screen.findByRole('button', { name: 'Slot 1: Removed in update, Lv 55' });
  await restartApp('/teams', { pack: arena });
  await waitFor(() => expect(members().slice(0, 2)).toEqual(['Torch, Lv 55', 'Fern, Lv 55']));
});

test('player case: against 2× and 0.5× a skill does 1× and does not cover; against 2× and 0× it is immune', async () => {
  await renderApp('/teams?add=torch&level=1', { pack: arena });
  await screen.findByRole('button', { name: 'Slot 1: Torch, Lv 1' });
  await restartApp('/teams?opponent=marsh');
  const verdict = () => screen.getByTestId('Your team against it');
  await waitFor(() => expect(verdict()).toHaveTextContent(/Not covered.*Neutral: 1× with Flare/));
  await press('button', 'Opponent: Marsh');
  await press('button', /Hollow\s*#/);
  expect(verdict()).toHaveTextContent(/Not covered.*Immune: 0× with Flare/);
});

test('coverage works at 1.6× where the pack says so', async () => {
  await renderApp('/teams?add=glim', { pack: buildPack(RING_PACK) });
  await screen.findByRole('heading', { name: 'Hits 1 of 18 elements' });
  expect(await screen.findByText('Glim: 1.6× with Ray')).toBeVisible();
});

test('Undo keeps the members that joined since, and says so when that leaves no room', async () => {
  await renderApp('/teams?add=torch', { pack: arena });
  await add('Fern');
  await press('button', 'Undo');
  expect(members().slice(0, 2)).toEqual(['Add creature', 'Fern']);

  await press('button', 'Clear');
  for (const name of ['Brook', 'Marsh']) await add(name);
  await press('button', 'Undo');
  expect(members()).toEqual(['Brook', 'Marsh', 'Fern', 'Add creature']);

  await press('button', 'Slot 3: Fern');
  await press('button', 'Remove');
  for (const name of ['Torch', 'Hollow']) await add(name);
  await press('button', 'Undo');
  expect(members()).toEqual(['Brook', 'Marsh', 'Torch', 'Hollow']);
  expect(screen.getByText('The team has filled up since, so 1 creature could not return.')).toBeOnTheScreen();
});
