import { renderApp } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

test('acceptance check 11: Search groups its results, opens one, and says when there are none', async () => {
  await renderApp('/search');
  const type = (text) => fireEvent.changeText(screen.getByLabelText('Search everything'), text);
  await type('ore');
  expect(await screen.findByRole('heading', { name: /^Materials · \d+/ })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: /^Creatures · \d+/ })).toBeOnTheScreen();
  await type('qzxvk');
  expect(await screen.findByRole('heading', { name: 'No results' })).toBeOnTheScreen();

  await type('iron ore');
  await screen.findByRole('heading', { name: /^Materials · \d+/ });
  await fireEvent.press(screen.getAllByTestId('hit')[0]);
  expect(await screen.findByRole('heading', { name: 'Used for' })).toBeOnTheScreen();
  expect(screen).toHavePathname('/entry/materials/iron-ore');
});
