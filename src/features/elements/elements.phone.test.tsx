import { ARENA_PACK } from '@test/battle-packs';
import { buildPack, renderApp } from '@test/render-app';
import { fireEvent, screen, within } from '@testing-library/react-native';

const figures = () =>
  within(screen.getByTestId('element-chart'))
    .getAllByRole('button')
    .map((cell) => within(cell).getByText(/./).children[0]);

test('acceptance check 8: Defending changes cells, and a tap explains one', async () => {
  await renderApp('/elements', { pack: buildPack(ARENA_PACK) });
  await screen.findByTestId('element-chart');
  expect(figures().slice(0, 4)).toEqual(['1', '½', '2', '0']);
  await fireEvent.press(screen.getByRole('radio', { name: 'Defending' }));
  expect(figures().slice(0, 4)).toEqual(['1', '2', '1', '1']);

  await fireEvent.press(screen.getByRole('button', { name: 'Void takes 0× from Fire' }));
  expect(screen.getByTestId('explanation')).toHaveTextContent(/Void takes 0× from Fire.*Immune/);

  await fireEvent.press(screen.getByRole('checkbox', { name: /Grass/ }));
  expect(screen.getByTestId('Weak to')).toHaveTextContent(/Fire 2×/);
  await fireEvent.press(screen.getByRole('checkbox', { name: /Water/ }));
  expect(screen.getByTestId('Neutral')).toHaveTextContent(/Fire 1×/);
});
