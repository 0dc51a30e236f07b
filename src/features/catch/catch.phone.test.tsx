import { ARENA_PACK, ARENA_PACK_WITHOUT_TORCH, RING_PACK } from '@test/battle-packs';
import { buildPack, renderApp, restartApp } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

const arena = buildPack(ARENA_PACK);

const chance = () => screen.getByTestId('catch-chance');
const factor = (name) => screen.getByTestId(`factor-${name}`);
const slideHp = (percent) => fireEvent(screen.getByLabelText('HP remaining'), 'valueChange', percent);
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test('acceptance check 5: lowering HP from 100% to 10% raises the chance, with factors 0.7 and 1.51', async () => {
  await renderApp('/catch', { pack: arena });
  expect(await screen.findByTestId('catch-chance')).toHaveTextContent('21%');
  expect(screen.getByTestId('catch-throws')).toHaveTextContent('10');
  expect(factor('hp')).toHaveTextContent(/Worst.*0\.7×−9\.0 pts/);

  await slideHp(10);
  expect(chance()).toHaveTextContent('45.3%');
  expect(screen.getByTestId('catch-throws')).toHaveTextContent('4');
  expect(factor('hp')).toHaveTextContent(/1\.51×\+15\.3 pts/);
  expect(screen.queryByText('Worst')).toBeNull();

  await restartApp('/catch');
  expect(await screen.findByTestId('catch-chance')).toHaveTextContent('45.3%');
});

test('a link sets what it states, a typed rate stays with its creature, and limits are explained', async () => {
  await renderApp('/catch?creature=torch&rate=0.1&hp=999&pod=net&activity=fleeing&level=x', { pack: arena });
  expect(await screen.findByTestId('catch-chance')).toHaveTextContent('7%');
  expect(factor('activity')).toHaveTextContent(/Worst/);

  await act(async () => router.navigate('/catch?creature=brook&activity=idle'));
  expect(screen.getByText('Capped at 95% from a raw 105%.')).toBeVisible();
  await press('radio', 'Boiling');
  expect(chance()).toHaveTextContent('70%');
  await press('radio', /Crown Pod/);
  expect(chance()).toHaveTextContent('100%');

  await act(async () => router.navigate('/catch?creature=torch'));
  await restartApp('/catch', { pack: buildPack(ARENA_PACK_WITHOUT_TORCH) });
  expect(await screen.findByRole('heading', { name: 'Removed in update' })).toBeVisible();
});

test('without catch rates, a typed 0.5 with a 1.5× pod at 10% HP gives 94.5%', async () => {
  await renderApp('/catch', { pack: buildPack(RING_PACK) });
  await screen.findByRole('heading', { name: 'Type a base rate' });
  await fireEvent.changeText(screen.getByLabelText('Base rate'), '5');
  expect(screen.getByText('Type a number from 0 to 1, such as 0.25.')).toBeVisible();
  await fireEvent.changeText(screen.getByLabelText('Base rate'), '0,5');
  await slideHp(10);
  await press('button', 'Pod: Plain Pod');
  await press('button', /Fine Pod/);
  expect(chance()).toHaveTextContent('94.5%');
  expect(screen.getByText(/lists no activities/)).toBeVisible();
});
