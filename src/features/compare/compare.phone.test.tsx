import { ARENA_PACK } from '@test/battle-packs';
import { buildPack, renderApp } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

test('creatures and forms are compared at one level, with the highest marked', async () => {
  await renderApp('/compare?creatures=torch,nobody,hol%2Clow', { pack: buildPack(ARENA_PACK) });
  await fireEvent.press(await screen.findByRole('button', { name: 'Add a creature' }));
  await fireEvent.press(screen.getByRole('button', { name: /Brook\s*#/ }));
  await fireEvent(screen.getByLabelText('Level'), 'valueChange', 60);
  for (const label of [
    'Torch: HP 235, highest',
    'Hollow: HP 135',
    'Brook: Speed 185, highest',
    'Brook: Weak to Grass',
  ]) {
    expect(await screen.findByLabelText(label)).toBeVisible();
  }

  await fireEvent.press(screen.getByRole('button', { name: 'Form of Brook: Usual' }));
  await fireEvent.press(screen.getByRole('radio', { name: 'Boiling' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Remove Torch' }));
  expect(screen.getByLabelText('Brook: HP 115')).toBeVisible();
  expect(screen.getByLabelText('Hollow: HP 135, highest')).toBeVisible();
});
