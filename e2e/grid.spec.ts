import { expect } from '@playwright/test';

import { getControl, openGrid, scrollGrid, setTextScale, test } from './preview';

const HOUR_WIDTH = 240;

async function measureNowLine(page) {
  const line = await page.getByTestId('now-line').boundingBox();
  const tick = await page.getByText('20:00', { exact: true }).last().boundingBox();
  return line.x + line.width / 2 - tick.x;
}

test('at 20:15 the now-line is 60 px after the 20:00 tick', async ({ page }) => {
  await openGrid(page);
  expect(await measureNowLine(page)).toBe(60);
});

test('the now-line moves 4 px in a minute', async ({ page }) => {
  await openGrid(page);
  await page.clock.fastForward(60_000);
  await expect.poll(() => measureNowLine(page)).toBe(64);
});

test('a 90-minute block spans 360 px from its tick', async ({ page }) => {
  await openGrid(page);
  const block = await getControl(page, /^ANTV, .*20:30–22:00/).boundingBox();
  const tick = await page.getByText('20:30', { exact: true }).last().boundingBox();
  expect(block).toMatchObject({ x: tick.x, width: 360 });
});

test('a 5-minute block ends where its neighbour starts', async ({ page }) => {
  await openGrid(page);
  const block = await getControl(page, /^CNN Indonesia, .*20:30–20:35/).boundingBox();
  const neighbour = await getControl(page, /^CNN Indonesia, .*20:35–/).boundingBox();
  expect(block).toMatchObject({ x: neighbour.x - 20, width: 20 });
});

test('a 5-minute block opens its programme', async ({ page }) => {
  await openGrid(page);
  await getControl(page, /^CNN Indonesia, .*20:30–20:35/).click();
  await expect(page.getByText('20:30–20:35 WIB · 5 min')).toBeVisible();
});

test('a 45-minute gap is 180 px of empty row', async ({ page }) => {
  await openGrid(page);
  const before = await getControl(page, /^Metro TV, .*–20:00/).boundingBox();
  const after = await getControl(page, /^Metro TV, .*20:45–/).boundingBox();
  expect(after.x - (before.x + before.width)).toBe(180);
});

test('a block that begins left of the viewport still shows its title', async ({ page }) => {
  await openGrid(page);
  await scrollGrid(page, 'horizontal', 22 * HOUR_WIDTH + 30);
  const title = getControl(page, /^Indosiar, .*21:00–23:30/).getByText('Konser Dangdut Malam');
  await expect(title).toBeInViewport({ ratio: 1 });
});

for (const scale of [1, 2]) {
  test(`the last channel's cell matches its row at text scale ${scale}`, async ({ page }) => {
    await setTextScale(page, scale);
    await openGrid(page);
    await scrollGrid(page, 'vertical', 100_000);
    await expect(getControl(page, 'TVRI Sport')).toBeInViewport();
    const { y, height } = await getControl(page, 'TVRI Sport').boundingBox();
    expect(await getControl(page, /^TVRI Sport, /).boundingBox()).toMatchObject({ y, height });
  });
}

test('the Now button brings the now-line back', async ({ page }) => {
  await openGrid(page);
  await expect(getControl(page, 'Now')).toBeHidden();
  await scrollGrid(page, 'horizontal', 8 * HOUR_WIDTH);
  await getControl(page, 'Now').click();
  await expect(page.getByTestId('now-line')).toBeInViewport();
  await expect(getControl(page, 'Now')).toBeHidden();
});

test('the Tonight button moves the grid to 19:00', async ({ page }) => {
  await openGrid(page);
  await getControl(page, 'Tonight').click();
  await expect(page.getByTestId('grid-horizontal-scroll')).toHaveJSProperty(
    'scrollLeft',
    19 * HOUR_WIDTH
  );
});

test('Back from a programme returns to the same view, date and scroll position', async ({
  page,
}) => {
  await openGrid(page);
  await getControl(page, 'Tomorrow', 'radio').click();
  await scrollGrid(page, 'horizontal', 14 * HOUR_WIDTH);
  await scrollGrid(page, 'vertical', 800);
  const block = getControl(page, /^Trans7, MotoGP/);
  await expect(block).toBeInViewport();
  const box = await block.boundingBox();

  await page.mouse.click(box.x + 20, box.y + 20);
  await getControl(page, 'Back').click();

  await expect(getControl(page, 'Tomorrow', 'radio')).toBeChecked();
  await expect.poll(() => block.boundingBox()).toEqual(box);
});

test('a long press offers the bell, and the block then shows its reminder', async ({ page }) => {
  await openGrid(page);
  await getControl(page, /^ANTV, .*20:30–22:00/).click({ delay: 900, position: { x: 40, y: 30 } });
  await getControl(page, 'Remind me 10 min before').click();
  await expect(getControl(page, /^ANTV, .*20:30–22:00, reminder set/)).toBeVisible();
});

test('the Now button brings the chip of today into view', async ({ page }) => {
  await openGrid(page);
  await getControl(page, 'Wed 13', 'radio').click();
  await getControl(page, 'Now').click();
  await expect(getControl(page, 'Today', 'radio')).toBeInViewport({ ratio: 1 });
});

test('offline in landscape with text at 200%, a whole row is visible', async ({
  page,
  context,
}) => {
  await page.setViewportSize({ width: 740, height: 360 });
  await setTextScale(page, 2);
  await openGrid(page);
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(getControl(page, 'ANTV')).toBeInViewport({ ratio: 1 });
});

test('a channel without listings does not let the grid scroll past midnight', async ({ page }) => {
  await openGrid(page);
  await expect(page.getByText('Schedule not available yet')).toBeAttached();
  await expect(page.getByTestId('grid-horizontal-scroll')).toHaveJSProperty(
    'scrollWidth',
    24 * HOUR_WIDTH
  );
});
