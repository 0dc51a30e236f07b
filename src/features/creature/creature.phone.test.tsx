import { buildPack, renderApp, restartApp } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

const pack = buildPack({
  'pack.json': JSON.stringify({ id: 'forms', name: 'Forms', version: '1' }),
  'elements.csv': 'id,name\nfire,Fire\n',
  'creatures.csv': `id,number,name,elements,hp,atk,def,sp_atk,sp_def,spd,evolves_from
even,1,Evenpaw,fire,80,80,80,80,80,80,
mid,2,Middling,fire,80,25,25,25,25,25,even
`,
  'forms.csv': 'id,creature,name,hp\neven-stout,even,Stout,150\n',
});

const figures = () => ['stat-hp', 'stat-atk', 'Combat Power'].map((id) => Number(screen.getByTestId(id).children[0]));
const slideLevel = (level) => fireEvent(screen.getByLabelText('Level'), 'valueChange', level);

test('acceptance check 4: figures follow the level, which is remembered; a form does not carry over', async () => {
  await renderApp('/', { pack });
  await fireEvent.press(await screen.findByRole('link', { name: '#001, Evenpaw, Fire' }));
  await screen.findByTestId('Combat Power');
  expect(figures()).toEqual([18, 7, 3]);
  await slideLevel(60);
  expect(figures()).toEqual([235, 165, 134]);
  await fireEvent.press(screen.getByRole('radio', { name: 'Stout' }));
  expect(figures()).toEqual([375, 165, 151]);

  await fireEvent.press(await screen.findByRole('link', { name: /Middling/ }));
  await screen.findByRole('heading', { name: 'Middling' });
  await slideLevel(30);
  expect(figures()).toEqual([125, 30, 21]);
  await restartApp('/creature/mid');
  expect(figures()).toEqual([125, 30, 21]);
});
