import { expect, reload, test } from './support/test';

test('no frame is blank while the map zooms through every level and back', async ({ app }) => {
  await reload(app, '/map');
  const watch = await app.getByTestId('map').evaluateHandle((map) => {
    const seen = { covered: 0, blank: 0, tiles: new Set<string>() };
    const look = () => {
      const view = map.getBoundingClientRect();
      // Off the middle, which is a corner of four tiles.
      const [x, y] = [view.x + view.width * 0.4, view.y + view.height * 0.45];
      const beneath = [...map.querySelectorAll('img')].filter((tile) => {
        const { left, right, top, bottom } = tile.getBoundingClientRect();
        return tile.complete && tile.naturalWidth > 0 && left <= x && x <= right && top <= y && y <= bottom;
      });
      for (const tile of beneath) seen.tiles.add(tile.src);
      if (beneath.length > 0) seen.covered++;
      else if (seen.covered > 0) seen.blank++;
      requestAnimationFrame(look);
    };
    look();
    return seen;
  });
  const tilesSeen = () => watch.evaluate(({ tiles }) => tiles.size);
  await expect.poll(tilesSeen).toBeGreaterThan(0);

  const zoom = async (name: string) => {
    const before = await watch.evaluate(({ covered }) => covered);
    await app.getByRole('button', { name }).tap();
    await expect.poll(() => watch.evaluate(({ covered }) => covered)).toBeGreaterThan(before + 20);
  };
  for (const name of ['Zoom in', 'Zoom out']) for (let step = 0; step < 5; step++) await zoom(name);
  expect(await tilesSeen()).toBeGreaterThan(3);
  expect(await watch.evaluate(({ blank }) => blank)).toBe(0);
});
