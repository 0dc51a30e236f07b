import { plannerPack } from '@test/planner-pack';
import { buildPack, renderApp, restartApp } from '@test/render-app';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Share } from 'react-native';

const pack = buildPack(plannerPack());

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

/** Nothing is laid out under Jest, so the graph is first given its size. */
async function node(name: string) {
  const layout = { width: 390, height: 500 };
  await fireEvent(await screen.findByTestId('talent graph'), 'layout', { nativeEvent: { layout } });
  return screen.findByRole('checkbox', { name: new RegExp(`^${name}(,|$)`) });
}

const tap = async (name: string) => fireEvent.press(await node(name));
const totals = () => screen.findByTestId('plan totals');

async function takeCrown(): Promise<void> {
  await tap('Crown');
  await press(/^Take the whole path/);
}

it('acceptance check 10: removing a prerequisite clears what depends on it and updates the totals', async () => {
  await renderApp('/talents', { pack });
  await tap('Roots');
  await tap('Crown');
  expect(await node('Crown')).not.toBeChecked();
  expect(screen.getByText('Needs Bark and Sap')).toBeOnTheScreen();
  await press('Take the whole path (3 talents)');
  expect(await totals()).toHaveTextContent(/^6 pointsTitle: Warden.*20 × Wood12 × Ore1 × Gem$/);

  await tap('Bark');
  expect(await node('Crown')).not.toBeChecked();
  expect(await node('Sap')).toBeChecked();
  expect(await totals()).toHaveTextContent('2 pointsTitle: Novice20 × Wood4 × Ore');

  await press('Undo');
  await restartApp('/talents');
  expect(await node('Crown')).toBeChecked();
});

it('player case: need 12, own 5, then edit the plan: 7 are left and the 5 are kept', async () => {
  await renderApp('/talents', { pack });
  await tap('Roots');
  await tap('Bark');
  await fireEvent.press(screen.getByRole('link', { name: 'Add to needs' }));
  await fireEvent.changeText(await screen.findByLabelText('Own: Ore'), '5');
  expect(screen.getByText('7 left')).toBeOnTheScreen();

  await act(async () => router.back());
  await tap('Sap');
  await restartApp('/needs');
  const ore = within(await screen.findByTestId('need Ore'));
  expect(ore.getByText('7 left')).toBeOnTheScreen();
  expect(ore.getByLabelText('Own: Ore')).toHaveDisplayValue('5');
  expect(screen.getByText('20 left')).toBeOnTheScreen();

  await act(async () => router.push('/talents?node=roots'));
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Unlocked in game' }));
  await act(async () => router.back());
  expect(await ore.findByText('3 left')).toBeOnTheScreen();
  await press('Subtract');
  expect(ore.getByLabelText('Own: Ore')).toHaveDisplayValue('1');
});

it('shares a plan, and heals a saved one when an update brings its missing talent', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction', activityType: undefined });
  await renderApp('/talents', { pack });
  await takeCrown();
  await press('Share link');
  await screen.findByText('6 points');
  const [, code] = /talents#([\w-]+)/.exec(JSON.stringify(share.mock.calls))!;

  await restartApp(`/talents#${code}`, { pack: buildPack(plannerPack({ trimmed: true })) });
  expect(await screen.findByText('Not in your game data: 1 talent')).toBeOnTheScreen();
  await press('Save as new');
  expect(await screen.findByText('Removed in update: 1 talent')).toBeOnTheScreen();

  await restartApp('/talents', { pack });
  expect(await node('Crown')).toBeChecked();
  await press(/^Plans/);
  expect(screen.getAllByText('Forest · 4 talents')).toHaveLength(2);
});

it('Undo of a cleared plan keeps the talents that were taken since', async () => {
  await renderApp('/talents', { pack });
  await tap('Roots');
  await tap('Bark');
  await press(/^Plans/);
  await press('Clear');
  await tap('Roots');
  await tap('Sap');
  await press('Undo');
  expect(await totals()).toHaveTextContent(/^3 points/);
});

it('Undo of a path marked as unlocked keeps what a later mark stands on', async () => {
  const star = (name: string) => screen.findByRole('checkbox', { name: `Unlocked in game: ${name}` });
  const deep = plannerPack();
  deep['talents.csv'] = deep['talents.csv'].replace('Sap,2,1,roots', 'Sap,2,1,bark');
  await renderApp('/talents', { pack: buildPack(deep) });
  await press('Show as a list');
  await fireEvent.press(await star('Bark'));
  await fireEvent.press(await star('Sap'));
  await press('Close');
  await press('Undo');
  await press('Show as a list');
  for (const name of ['Roots', 'Bark', 'Sap']) expect(await star(name)).toBeChecked();
});
