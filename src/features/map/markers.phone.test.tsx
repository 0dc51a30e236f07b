import { mapPack } from '@test/map-pack';
import { buildPack, renderApp, restartApp } from '@test/render-app';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

// Expo Router's test library puts this mock in Reanimated's place, and with it the camera would report no move.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

const isle = mapPack();
const pack = buildPack({
  ...isle,
  'maps.csv': `${isle['maps.csv']}cave,Cave,isle.svg,0,100,0,100\n`,
  'markers.csv': [
    'id,map,type,name,x,y,entry,drops,respawn,level',
    'oak,isle,chest,Oak Chest,-500,250,,loot,never,',
    'upper,isle,chest,Upper Crate,250,-250,,,daily,',
    'lower,isle,chest,Lower Crate,250,-250,,,never,',
    'iron,cave,gather,Iron Ore Vein,20,20,,vein,15m,',
    'tin,cave,gather,Tin Ore Vein,80,20,,vein,15m,',
    'king,cave,alpha,Old Cindle,50,80,creatures:cindle,,daily,30',
  ].join('\n'),
});

const button = (name) => screen.findByRole('button', { name });
const press = async (name) => fireEvent.press(await button(name));
const drawn = (testID) => screen.findByTestId(testID, { includeHiddenElements: true });
const tap = (x, y) =>
  act(async () =>
    fireGestureHandler(
      getByGestureTestId('camera tap'),
      [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x, y })),
    ),
  );

/** The whole map then fills the middle 400 points of the height, at 5 in-game units a point. */
const layOut = async () =>
  fireEvent(await screen.findByTestId('map frame'), 'layout', { nativeEvent: { layout: { width: 400, height: 600 } } });

test('acceptance check 6: a tap on a chest lists its drops, and a tap beside it closes them', async () => {
  await renderApp('/map', { pack });
  await layOut();
  await drawn('marker/oak');
  await tap(100, 250);
  expect(await screen.findByRole('heading', { name: 'One of 2' })).toBeOnTheScreen();
  await press('Mark done');
  expect(await drawn('marker/oak')).toHaveStyle({ opacity: 0.45 });
  await tap(300, 150);
  await button('Add pin');
  expect(screen.queryByText('X -500, Y 250')).toBeNull();
});

test('a route starts from a spot that is tapped', async () => {
  await renderApp('/map', { pack });
  await layOut();
  await press('Plan a route');
  await press(/^Start from/);
  await press(/^Choose a spot on the map/);
  await screen.findByRole('heading', { name: 'Where do you start?' });
  await tap(100, 450);
  await button(/The spot you chose \(X -500, Y -750\)/);
  await press('Start route');
  expect(await screen.findByText(/^Walk a distance of (901|1,000) to/)).toBeOnTheScreen();
});

test('needs that another map supplies are planned there, clear of an earlier search', async () => {
  await renderApp('/map?creature=cindle', { pack });
  await press('Map: Cave');
  await press(/^Isle/);
  await button('Map: Isle');
  await restartApp('/needs?add=materials:ore');
  await fireEvent.press(await screen.findByRole('link', { name: 'Plan a route' }));
  await screen.findByText('1 × Ore. It drops in Cave.');
  await press('Plan in Cave');
  await press('Start route');
  expect(await screen.findByText('Stop 1 of 1')).toBeOnTheScreen();
  expect(await button('Progress: 0/3 done')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test("the system's Back closes a marker, and leaves a route running", async () => {
    const goBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await renderApp('/map?marker=oak', { pack });
    await button('Mark done');
    await goBack();
    await button('Add pin');
    await press('Plan a route');
    await press('Start route');
    await screen.findByText('Stop 1 of 3');
    await goBack();
    await restartApp('/map');
    expect(await screen.findByText('Stop 1 of 3')).toBeOnTheScreen();
  });
}

test('a flick carries the map on after the finger has left', async () => {
  await renderApp('/map', { pack });
  await layOut();
  await drawn('marker/oak');
  await act(async () =>
    fireGestureHandler(
      getByGestureTestId('camera pan'),
      [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, velocityX: -400, velocityY: 0 })),
    ),
  );
  // A quarter of a second's worth of that speed.
  expect(await screen.findByText('X 500, Y 0', {}, { timeout: 3000 })).toBeOnTheScreen();
});

test('markers on one spot are offered as a list, and a daily one is back on the next game day', async () => {
  const clusterShows = async (count) =>
    within(await drawn(/^cluster/)).findByText(count, { includeHiddenElements: true });
  jest.setSystemTime(new Date(2030, 0, 1, 23, 0));
  await renderApp('/map', { pack });
  await layOut();
  await clusterShows('2');
  await tap(250, 350);
  await press(/^Upper Crate/);
  await press('Mark done');
  expect(await screen.findByText('Done · back in 1 h')).toBeOnTheScreen();
  await press('Close');
  await clusterShows('1');

  jest.setSystemTime(new Date(2030, 0, 2, 0, 1));
  await restartApp('/map');
  expect(await button('Progress: 0/3 done')).toBeOnTheScreen();
});

test('a link opens the map that has its markers, and an alpha leads on to its team and catch chance', async () => {
  await renderApp('/map?layer=isle&item=materials:ore', { pack });
  await button('Map: Cave');
  await button('Progress: 0/2 done');
  await restartApp('/map?marker=king');
  await fireEvent.press(await screen.findByRole('link', { name: 'Catch chance' }));
  expect(screen).toHavePathnameWithParams('/catch?creature=cindle&level=30');
  await restartApp('/map?marker=gone&layer=nowhere');
  expect(await screen.findByText(/^That marker is not in the game data/)).toBeOnTheScreen();
});

test('find gathers every name that matches, and a pin outlasts its map', async () => {
  await renderApp('/map?layer=cave', { pack });
  await button('Map: Cave');
  await press('Find on this map');
  await fireEvent.changeText(await screen.findByLabelText('Marker name or drop'), 'ORE');
  await press(/^All named/);
  await button('Progress: 0/2 done');

  await press('Add pin');
  await fireEvent.changeText(screen.getByLabelText('Note'), 'Hidden door');
  await fireEvent.changeText(screen.getByLabelText('X'), '101');
  await press('Save pin');
  expect(screen.getByText('Enter a number from 0 to 100.')).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('X'), '12,5');
  await press('Save pin');
  await press('Show as list');
  await restartApp('/map', { pack: buildPack(isle) });
  expect(await screen.findByText(/^The map of your pin at X 12.5, Y 50. Hidden door/)).toBeOnTheScreen();
  expect(screen.getByText('Removed in update')).toBeOnTheScreen();
});
