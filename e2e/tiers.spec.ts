import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, reload, test, waitForApp } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const FILLED = ['S, 10', 'A, 20', 'B, 30', 'C, 20', 'D, 17'].map((row) => `Row ${row} creatures`);
const DAMAGED = 'This tier list link is damaged';

const button = (page: Page, name: string | RegExp): Locator => page.getByRole('button', { name, exact: true });
const board = (page: Page): Locator => page.getByTestId('tier board').filter({ visible: true });
const tiles = (page: Page, row: string): Locator => board(page).locator(`[aria-label$=", ${row}"]`);

/** The names of the rows and tiles that are drawn, as the eye reads them. */
function readBoard(page: Page): Promise<string[]> {
  return board(page)
    .locator('[aria-label*=", "]:not([aria-label^="Your tier lists"])')
    .evaluateAll((elements) =>
      elements
        .map((element) => ({ name: element.ariaLabel!, box: element.getBoundingClientRect() }))
        .filter(({ box }) => box.height > 0)
        .sort((a, b) => Math.round(a.box.top - b.box.top) || a.box.left - b.box.left)
        .map(({ name }) => name),
    );
}
const readRows = async (page: Page): Promise<string[]> =>
  (await readBoard(page)).filter((name) => name.startsWith('Row '));

async function readWholeBoard(page: Page): Promise<string[]> {
  await expect.poll(() => readBoard(page)).toHaveLength(5 + 97);
  return readBoard(page);
}

async function fill(page: Page): Promise<void> {
  await button(page, 'Fill from base stats').click();
  await button(page, 'Fill').click();
  await expect(button(page, 'Row S, 10 creatures')).toBeVisible();
  await button(page, 'Dismiss').click();
}

async function shareLink(page: Page): Promise<string> {
  await button(page, 'Share link').click();
  await expect(page.getByTestId('toast')).toHaveText('Link copied');
  return page.evaluate(() => navigator.clipboard.readText());
}

async function answer(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox').fill(text);
  await page.keyboard.press('Enter');
}

async function centreOf(locator: Locator): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

const scrollTop = (page: Page): Promise<number> =>
  board(page).evaluate((root) => Math.max(...[...root.querySelectorAll('div')].map((part) => part.scrollTop)));

async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
}

test.describe('in a window that shows a whole list', () => {
  const viewport = { width: 1280, height: 1300 };
  test.use({ viewport, isMobile: false, hasTouch: false });

  test('acceptance check 9: fill, share, preview in a second tab and in a fresh profile, save', async ({
    app,
    context,
    browser,
    server,
  }) => {
    await app.goto('/tiers');
    await fill(app);
    await expect.poll(() => readRows(app)).toEqual(FILLED);
    const list = await readWholeBoard(app);
    await expectAccessible(app);
    const link = await shareLink(app);
    expect(link.split('#')[0]).toBe(new URL('/tiers', server.url).href);
    expect(link.split('#')[1]!.length).toBeLessThanOrEqual(200);

    await test.step('player case: a link opened before the first download shows its preview after it', async () => {
      const profile = await browser.newContext({ viewport });
      const page = await profile.newPage();
      await page.goto(link);
      await waitForApp(page);
      await expect.poll(() => readBoard(page)).toEqual(list);
      await button(page, 'Save as new').click();
      await expect(button(page, 'Your tier lists: My tier list, 97 of 97 ranked')).toBeVisible();
      await profile.close();
    });

    await server.stop();
    const tab = await context.newPage();
    await tab.goto(link);
    await expect(tab.getByRole('heading', { name: 'Shared tier list' })).toBeVisible();
    await expect.poll(() => readBoard(tab)).toEqual(list);
    await expectAccessible(tab);
    await button(tab, 'Save as new').click();
    await expect(tab).toHaveURL('/tiers');
    await reload(tab);
    await expect.poll(() => readBoard(tab)).toEqual(list);
    await button(app, /^Your tier lists/).click();
    await expect(button(app, /^My tier list.*97 ranked$/)).toHaveText([/^My tier list97/, /^My tier list 297/]);
  });

  test('a mouse drags between rows, and Escape or a drop outside moves nothing', async ({ app }) => {
    await app.goto('/tiers');
    await fill(app);
    const before = await readWholeBoard(app);
    const name = before[1]!.replace(', S', '');
    const dragOntoA = async (): Promise<void> => {
      const from = await centreOf(button(app, `${name}, S`));
      const to = await centreOf(button(app, before[13]!));
      await app.mouse.move(from.x, from.y);
      await app.mouse.down();
      await app.mouse.move(to.x + 20, to.y, { steps: 4 });
      await expect(app.getByTestId('dragged creature')).toBeVisible();
    };
    for (const giveUp of [() => app.keyboard.press('Escape'), () => app.mouse.move(20, 600)]) {
      await dragOntoA();
      await giveUp();
      await app.mouse.up();
      await expect(app.getByTestId('dragged creature')).toHaveCount(0);
      expect(await readBoard(app)).toEqual(before);
    }
    await dragOntoA();
    await app.mouse.up();
    await expect
      .poll(async () => (await readBoard(app)).slice(10, 15))
      .toEqual(['Row A, 21 creatures', before[12], before[13], `${name}, A`, before[14]]);
    await expect(app.getByRole('dialog')).toHaveCount(0);

    const download = app.waitForEvent('download');
    await button(app, 'Save as image').click();
    expect((await download).suggestedFilename()).toBe('My tier list.png');
    const image = sharp(await readFile(await (await download).path()));
    expect(await image.metadata()).toMatchObject({ format: 'png', width: 1532 });
    // Where the first creature's icon is.
    const icon = await image.extract({ left: 190, top: 168, width: 84, height: 84 }).toBuffer();
    expect((await sharp(icon).stats()).entropy).toBeGreaterThan(2);
  });

  test('labels stay text; a link opens while running and from a pasted message; a cut one is damaged', async ({
    app,
  }) => {
    const label = '<img src=x onerror=alert(1)> 最強🔥';
    await app.goto('/tiers');
    await button(app, /^Row S/).click();
    await button(app, 'Rename row').click();
    await answer(app, label);
    await tiles(app, 'Unranked').first().press('Enter');
    await expectAccessible(app);
    await button(app, `Move to ${label}`).press('Enter');
    const link = await shareLink(app);

    await button(app, 'Open a link').click();
    await answer(app, `see ${link.slice(0, -2)}`);
    await expect(app.getByRole('alert')).toHaveText(DAMAGED);
    await answer(app, `[21:04] Sam: my #1 list (${link}), thoughts?`);
    await expect(board(app).getByText(label)).toBeVisible();
    await expect(board(app).getByRole('link')).toHaveCount(1);
    await button(app, 'Save as new').click();
    await expect(button(app, 'Your tier lists: My tier list 2, 1 of 97 ranked')).toBeVisible();
    await expect(app).toHaveURL('/tiers');

    // Only the fragment changes, so the page is not loaded again.
    await app.goto(link.slice(0, -1));
    await expect(app.getByRole('heading', { name: DAMAGED })).toBeVisible();
    await app.goto(link);
    await expect(button(app, 'Save as new')).toBeVisible();
    await button(app, 'Not now').click();
    await expect(button(app, 'Share link')).toBeVisible();
  });
});

test('player case: scrolling by touch over creatures or cancelling a drag moves nothing; a hold drags', async ({
  app,
  context,
}) => {
  await app.goto('/tiers');
  await fill(app);
  const input = await context.newCDPSession(app);
  const touch = (type: string, ...touchPoints: { x: number; y: number }[]) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints });
  const ghost = app.getByTestId('dragged creature');
  const linkBefore = await shareLink(app);
  await button(app, 'Dismiss').click();
  const first = await centreOf(tiles(app, 'S').first());
  const name = (await tiles(app, 'S').first().textContent())!;

  await touch('touchStart', first);
  await expect(ghost).toBeVisible();
  await touch('touchMove', { x: 200, y: 450 });
  await touch('touchCancel');
  await expect(ghost).toHaveCount(0);

  // Sent together, so that a slow machine cannot stretch the start of a swipe into a hold.
  const swipe = (...heights: number[]) =>
    Promise.all([
      ...heights.map((y, step) => touch(step === 0 ? 'touchStart' : 'touchMove', { x: 200, y })),
      touch('touchEnd'),
    ]);
  await swipe(450, 420, 300, 200);
  await expect.poll(() => scrollTop(app)).toBeGreaterThan(100);
  await expect(ghost).toHaveCount(0);
  await expect(app.getByRole('dialog')).toHaveCount(0);
  await reload(app);
  expect(await shareLink(app)).toBe(linkBefore);
  await button(app, 'Dismiss').click();

  await touch('touchStart', first);
  await expect(ghost).toBeVisible();
  const { y, height } = (await board(app).boundingBox())!;
  await touch('touchMove', { x: 200, y: 500 });
  await touch('touchMove', { x: 200, y: y + height - 4 });
  await expect(app.getByText('Every creature is ranked.')).toBeInViewport({ ratio: 1 });
  await touch('touchMove', await centreOf(button(app, /^Row D/)));
  await touch('touchEnd');
  await expect(button(app, `${name}, D`)).toBeVisible();
  await expect(button(app, 'Row D, 18 creatures')).toBeVisible();
  await expect(app.getByRole('dialog')).toHaveCount(0);
});

test('a press as soon as the next creature shows moves that creature', async ({ app }) => {
  await reload(app, '/tiers');
  await button(app, 'Rank one by one').click();
  await button(app, 'Move to S').evaluate((move: HTMLElement) => {
    const title = move.closest('[aria-modal]')!.querySelector('h2')!;
    new MutationObserver((_, observer) => {
      observer.disconnect();
      move.click();
    }).observe(title, { subtree: true, childList: true, characterData: true });
    move.click();
  });
  await expect(app.getByText('Sylvarch is next. 95 to go.')).toBeVisible();
});
