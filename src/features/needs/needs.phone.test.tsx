import { plannerPack } from '@test/planner-pack';
import { buildPack, renderApp, restartApp } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

const pack = buildPack(plannerPack());

it('Undo of a removed need keeps a quantity that was entered since', async () => {
  await renderApp('/needs?add=materials:ore', { pack });
  await screen.findByText('Sold by Smithy');
  await fireEvent.changeText(screen.getByLabelText('Need: Ore'), '12');
  for (const [typedSince, expected] of [
    [null, '12'],
    ['30', '30'],
  ]) {
    await fireEvent.press(screen.getByRole('button', { name: 'Remove Ore' }));
    await act(async () => router.setParams({ add: 'materials:ore' }));
    const field = await screen.findByLabelText('Need: Ore');
    if (typedSince) await fireEvent.changeText(field, typedSince);
    await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
    expect(field).toHaveDisplayValue(expected);
  }
});

it('keeps a need whose item an update removes, and heals it', async () => {
  await renderApp('/needs?add=materials:gem', { pack });
  await screen.findByText('The game data names no source');
  await fireEvent.changeText(screen.getByLabelText('Need: Gem'), '3');
  await restartApp('/needs', { pack: buildPack(plannerPack({ trimmed: true })) });
  expect(await screen.findByText('Removed in update')).toBeOnTheScreen();
  await restartApp('/needs', { pack });
  await screen.findByText('The game data names no source');
  expect(screen.getByText('3 left')).toBeOnTheScreen();
});
