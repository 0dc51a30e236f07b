import { mapPack } from '@test/map-pack';
import { plannerPack } from '@test/planner-pack';
import { buildPack, phone, renderApp, restartApp } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

const pack = buildPack(mapPack());

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('acceptance checks 3 and 6: with no network the map draws, and a chest lists its drops', async () => {
  phone().isConnected = false;
  await renderApp('/map?marker=oak', { pack });
  await fireEvent(await screen.findByTestId('map frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  expect((await screen.findAllByTestId('map tile', { includeHiddenElements: true })).length).toBeGreaterThan(0);
  expect(await screen.findByRole('heading', { name: 'One of 2' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Guaranteed' })).toBeOnTheScreen();
  await press('Mark done');
  await restartApp('/map');
  expect(await screen.findByRole('button', { name: 'Progress: 1/5 done' })).toBeOnTheScreen();
  expect(phone().requests).toEqual([]);
});

test('a route through the filter goes on after an update has removed one of its stops', async () => {
  await renderApp('/map?item=materials:gem', { pack });
  await screen.findByRole('button', { name: 'Progress: 0/3 done' });
  await press('Plan a route');
  await press('Start route');
  await restartApp('/map', { pack: buildPack(mapPack({ update: 'trimmed' })) });
  const titles = [];
  for (const stop of [1, 2, 3]) {
    await screen.findByText(`Stop ${stop} of 3`);
    titles.push(screen.getByRole('heading', { name: /Chest|Removed/ }).children[0]);
    await press('Skip');
  }
  expect(new Set(titles)).toEqual(new Set(['Oak Chest', 'Ash Chest', 'Removed in update']));
});

test('a route for the needs names what the markers cannot supply', async () => {
  await renderApp('/needs?add=materials:gem', { pack });
  await fireEvent.press(await screen.findByRole('link', { name: 'Plan a route' }));
  expect(await screen.findByText('3 stops')).toBeOnTheScreen();
  expect(screen.getByText(/^1 × Gem\. Too few markers are left here/)).toBeOnTheScreen();
});

test('a shortfall names the other maps that have the item', async () => {
  const isle = mapPack();
  const withCave = buildPack({
    ...isle,
    'maps.csv': `${isle['maps.csv']}cave,Cave,isle.svg,0,100,0,100\n`,
    'markers.csv': `${isle['markers.csv']}\ndeep,cave,chest,Deep Chest,20,20,,,loot,never`,
  });
  await renderApp('/needs?add=materials:gem', { pack: withCave });
  await fireEvent.press(await screen.findByRole('link', { name: 'Plan a route' }));
  expect(await screen.findByText(/^1 × Gem\. Too few markers .* It also drops in Cave\.$/)).toBeOnTheScreen();
});

test("stepping back unticks the route's own stop, and passes over one that was ticked by hand", async () => {
  const stopName = () => screen.getByRole('heading', { name: /Chest$/ }).children[0];
  await renderApp('/map?item=materials:gem', { pack });
  await screen.findByRole('button', { name: 'Progress: 0/3 done' });
  await press('Plan a route');
  await press('Start route');
  await press('Done, next');
  await screen.findByText('Stop 2 of 3');
  const byHand = stopName();
  await press('Show as list');
  const box = () => screen.findByRole('checkbox', { name: new RegExp(`^Done: ${byHand}`) });
  await fireEvent.press(await box());
  await screen.findByText('Stop 3 of 3');

  await press('Undo last stop');
  await screen.findByText('Stop 1 of 3');
  await screen.findByRole('button', { name: 'Progress: 1/3 done' });
  expect(await box()).toBeChecked();
  expect(screen.getByRole('button', { name: 'Undo last stop' })).toBeDisabled();
});

test('a stop that was ticked from its own sheet stays behind after it respawns', async () => {
  await renderApp('/map?item=materials:ore', { pack });
  await screen.findByRole('button', { name: 'Progress: 0/1 done' });
  await press('Plan a route');
  await press('Start route');
  await restartApp('/map?marker=vein');
  await press('Mark done');
  await press('Close');
  await screen.findByRole('heading', { name: 'Route finished' });
  jest.setSystemTime(Date.now() + 16 * 60_000);
  await restartApp('/map');
  await screen.findByRole('button', { name: 'Progress: 0/1 done' });
  expect(screen.getByRole('heading', { name: 'Route finished' })).toBeOnTheScreen();
});

test('the spawns of a caught creature can be hidden', async () => {
  await renderApp('/creature/cindle', { pack });
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Caught' }));
  await restartApp('/map');
  await press('Progress: 0/5 done');
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Hide caught spawns' }));
  expect(await screen.findByText('0/4 done')).toBeOnTheScreen();
});

test('a pack without maps says so', async () => {
  await renderApp('/map', { pack: buildPack(plannerPack()) });
  expect(await screen.findByRole('heading', { name: 'No maps' })).toBeOnTheScreen();
});
