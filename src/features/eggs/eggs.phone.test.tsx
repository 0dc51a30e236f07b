import { plannerPack } from '@test/planner-pack';
import { buildPack, renderApp, restartApp } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

const pack = buildPack(plannerPack());

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

/** The app comes back to the front at this instant. */
async function returnAt(instant: string | Date): Promise<void> {
  jest.setSystemTime(new Date(instant));
  // A listener that was removed would start a timer that nothing stops.
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls.filter(([type], call) => type === 'change' && !results[call].value.remove.mock.calls.length);
  await act(async () => listeners.forEach(([, listener]) => listener('active')));
}

it('player case: with a reset at 04:00, a pat at 23:59 still counts at 00:01 and is cleared at 04:00', async () => {
  jest.setSystemTime(new Date('2026-05-01T23:59:00Z'));
  await renderApp('/settings', { pack });
  const time = await screen.findByLabelText('Reset time');
  await fireEvent.changeText(time, '25');
  await fireEvent(time, 'submitEditing');
  expect(screen.getByText('Enter a time from 00:00 to 23:59.')).toBeOnTheScreen();
  await fireEvent.changeText(time, '4');
  await fireEvent(time, 'submitEditing');
  await press(/^Time zone/);
  await press('UTC');

  await act(async () => router.push('/eggs/ember'));
  await press('Start hatch tracker');
  await press('Pat Ember Egg');
  await press('Pat Ember Egg');
  expect(screen.getByText('Daily limit reached')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pat Ember Egg' })).toBeDisabled();
  await press('Undo a pat for Ember Egg');

  await restartApp('/eggs');
  await returnAt('2026-05-02T00:01:00Z');
  expect(await screen.findByText('1 of 2 pats today')).toBeOnTheScreen();
  await returnAt('2026-05-02T04:00:00Z');
  expect(screen.getByText('0 of 2 pats today')).toBeOnTheScreen();
});

it('finds eggs by what they hatch, and keeps the tracker of an egg that an update removes', async () => {
  jest.setSystemTime(new Date(2026, 4, 1, 12));
  await renderApp('/eggs', { pack });
  await fireEvent.changeText(await screen.findByLabelText('Find an egg or creature'), 'jot');
  expect(screen.getByText('2 pats a day · Jötunn 25%, Cindle 75%')).toBeOnTheScreen();
  expect(screen.queryByText('Moss Egg')).toBeNull();

  await act(async () => router.push('/eggs/moss'));
  await press('Start hatch tracker');
  await press('Pat Moss Egg');
  await restartApp('/eggs', { pack: buildPack(plannerPack({ trimmed: true })) });
  expect(await screen.findByText('Removed in update')).toBeOnTheScreen();
  await restartApp('/eggs', { pack });
  expect(await screen.findByText('1 pat today')).toBeOnTheScreen();
});

async function trackEmberEgg(): Promise<void> {
  await renderApp('/eggs/ember', { pack });
  await press('Start hatch tracker');
}

it('Undo of "Give all pats" takes back only those pats, and only on their day', async () => {
  jest.setSystemTime(new Date(2026, 4, 1, 23, 59, 58));
  await trackEmberEgg();
  await press('Pat Ember Egg');
  await restartApp('/eggs');
  await press('Give all pats');
  await press('Undo a pat for Ember Egg');
  await press('Undo');
  expect(screen.getByText('0 of 2 pats today')).toBeOnTheScreen();

  await press('Give all pats');
  await returnAt(new Date(2026, 4, 2, 0, 0, 1));
  await press('Pat Ember Egg');
  await press('Undo');
  expect(screen.getByText('1 of 2 pats today')).toBeOnTheScreen();
});

it('a reset that passes on another screen holds when travel turns the date back', async () => {
  jest.setSystemTime(new Date(2026, 4, 1, 20));
  await trackEmberEgg();
  await press('Pat Ember Egg');
  await restartApp('/tools');
  await screen.findByRole('heading', { name: 'Tools' });
  await returnAt(new Date(2026, 4, 2, 0, 30));
  await returnAt(new Date(2026, 4, 1, 18, 30));
  await restartApp('/eggs');
  expect(await screen.findByText('0 of 2 pats today')).toBeOnTheScreen();
});

it('a reset time that is entered by mistake and put right loses no pats', async () => {
  jest.setSystemTime(new Date(2026, 4, 1, 12));
  const setResetTime = async (typed: string) => {
    await fireEvent.changeText(await screen.findByLabelText('Reset time'), typed);
    await fireEvent(screen.getByLabelText('Reset time'), 'submitEditing');
  };
  await renderApp('/settings', { pack });
  await setResetTime('14');
  await act(async () => router.push('/eggs/ember'));
  await press('Start hatch tracker');
  await press('Pat Ember Egg');
  await act(async () => router.push('/settings'));
  await setResetTime('4');
  await setResetTime('14');
  await restartApp('/eggs');
  expect(await screen.findByText('1 of 2 pats today')).toBeOnTheScreen();
});
