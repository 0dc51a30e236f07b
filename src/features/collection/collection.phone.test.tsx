import { buildPack, renderApp, restartApp } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

const CREATURES = ['ash,1,Ash,fire,dunes', 'birch,2,Birch,fire|water,dunes|reef', 'cedar,3,Cedar,water,'];

const packOf = (version: string, creatures: string[]): string =>
  buildPack({
    'pack.json': JSON.stringify({ id: 'meadow', name: 'Meadow', version }),
    'elements.csv': 'id,name\nfire,Fire\nwater,Water\n',
    'regions.csv': 'id,name\ndunes,Dunes\nreef,Reef\n',
    'forms.csv': 'id,creature,name\nbirch-pale,birch,Pale\n',
    'creatures.csv': [
      'id,number,name,elements,regions,hp,atk,def,sp_atk,sp_def,spd',
      ...creatures.map((row) => `${row},9,9,9,9,9,9`),
    ].join('\n'),
  });

const press = async (role: string, name: string | RegExp): Promise<void> =>
  fireEvent.press(await screen.findByRole(role, { name }));

test('creatures and forms are ticked, counted by group, and outlive an update that removes one', async () => {
  const whole = packOf('1', CREATURES);
  await renderApp('/collection', { pack: whole });
  await press('checkbox', /^Birch, Pale/);
  expect(screen.getByText('1 of 3 caught')).toBeOnTheScreen();
  expect(screen.getByText(/^1 of 1 other forms/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /^Birch, #002/ })).not.toBeChecked();

  await press('radio', 'Elements');
  expect(screen.getByRole('button', { name: 'Water, 1 of 2 caught' })).toBeOnTheScreen();
  await press('radio', 'Regions');
  expect(screen.getByRole('button', { name: 'Reef, 1 of 1 caught' })).toBeOnTheScreen();
  await press('button', 'Dunes, 1 of 2 caught');
  expect(screen.queryByText('Cedar')).toBeNull();
  await press('checkbox', 'Not caught');
  await press('button', 'Mark all');
  await press('button', 'Mark as caught');
  expect(await screen.findByText('All caught')).toBeOnTheScreen();
  await press('button', 'Undo');
  expect(screen.getByText('1 of 3 caught')).toBeOnTheScreen();
  await press('checkbox', /^Ash/);

  await restartApp('/collection', { pack: packOf('2', CREATURES.slice(1)) });
  expect(await screen.findByText('1 of 2 caught')).toBeOnTheScreen();
  expect(screen.getByText(/^Removed in update: 1 catch,/)).toBeOnTheScreen();
  await restartApp('/collection', { pack: whole });
  expect(await screen.findByText('2 of 3 caught')).toBeOnTheScreen();
});

test('Undo of "Mark all" keeps a creature that was marked by hand since', async () => {
  await renderApp('/collection', { pack: packOf('1', CREATURES) });
  await press('button', 'Mark all');
  await press('button', 'Mark as caught');
  await screen.findByText('3 of 3 caught');
  await press('checkbox', /^Ash/);
  jest.setSystemTime(Date.now() + 1000);
  await press('checkbox', /^Ash/);
  await press('button', 'Undo');
  expect(screen.getByText('1 of 3 caught')).toBeOnTheScreen();
});
