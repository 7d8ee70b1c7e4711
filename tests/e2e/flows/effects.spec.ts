import { expect, test } from '@playwright/test';
import {
  chooseOption,
  fillField,
  getControllerState,
  getText,
  launchScenario,
  openTab,
  pressButtons,
  waitForConnection,
  waitForText,
} from '../support/app';
import { countColoredPixels, getPreview } from '../support/pixels';

test('the default entry connects to a fake jacket and animates the sample jacket', async ({ page }) => {
  await page.goto('/');
  await waitForConnection(page);
  await waitForText(page, 'Sample jacket');

  const firstFrame = await getPreview(page).screenshot();
  await expect.poll(async () => firstFrame.equals(await getPreview(page).screenshot())).toBe(false);
});

for (const [scenario, expectedEffect] of [
  ['json', 'theme.aurora'],
  ['ledlink', 7],
] as const) {
  test(`Aurora reaches the preview and the ${scenario} controller`, async ({ page }) => {
    await launchScenario(page, scenario);
    await waitForConnection(page);
    expect((await countColoredPixels(getPreview(page))).green).toBe(0);

    await chooseOption(page, 'Aurora');

    await expect.poll(async () => (await getControllerState(page)).effect).toBe(expectedEffect);
    await expect.poll(async () => (await countColoredPixels(getPreview(page))).green).toBeGreaterThan(50);
  });
}

test('the control panel shows what the controller received', async ({ page }) => {
  await page.goto('/?scenario=json');
  await waitForConnection(page);
  await chooseOption(page, 'Cyberpunk');

  await pressButtons(page, 'Fakes');

  await expect(getText(page, /← .*theme\.cyberpunk/)).toBeVisible();
});

test('a drag on the hue wheel sends the color in the hex field', async ({ page }) => {
  await launchScenario(page, 'json');
  await waitForConnection(page);
  await chooseOption(page, 'Basic');
  const hexField = page.getByRole('textbox', { name: 'Hex colour' });
  const wheel = await page.getByLabel('Hue wheel').boundingBox();

  await page.mouse.move(wheel.x + wheel.width / 2, wheel.y + wheel.height / 2);
  await page.mouse.down();
  await page.mouse.move(wheel.x + wheel.width - 20, wheel.y + 40, { steps: 5 });
  await page.mouse.up();

  await expect(hexField).not.toHaveValue('#FF00AA');
  await expect
    .poll(async () => (await getControllerState(page)).colorHex === (await hexField.inputValue()))
    .toBe(true);
});

test('scrolling the list shrinks the preview', async ({ page }) => {
  await launchScenario(page, 'owner');
  await waitForConnection(page);
  const fullHeight = (await getPreview(page).boundingBox()).height;

  await page.getByRole('radio', { name: /^3DO/ }).hover();
  await page.mouse.wheel(0, 400);

  await expect.poll(async () => (await getPreview(page).boundingBox()).height).toBeLessThan(fullHeight / 2);
});

test('a jump to Games brings its first effect into view', async ({ page }) => {
  await launchScenario(page, 'owner');

  await pressButtons(page, 'Jump to a letter', 'Games, A');

  await expect(page.getByRole('radio', { name: /^Alien Convoy/ })).toBeInViewport();
});

test('a thumbnail still moves after a search', async ({ page }) => {
  await launchScenario(page, 'owner');
  await fillField(page, 'Search', 'atari');
  await fillField(page, 'Search', 'playstation');
  const row = page.getByRole('radio', { name: /^PlayStation/ });

  await waitForConnection(page);
  const firstFrame = await row.screenshot();
  await expect.poll(async () => firstFrame.equals(await row.screenshot())).toBe(false);
});

test('a swipe reveals Delete on a favourite', async ({ page }) => {
  await launchScenario(page, 'owner');
  await openTab(page, 'Favourites');
  const row = page.getByRole('radio', { name: /^Green comet/ });
  const { x, y, width, height } = await row.boundingBox();

  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await pressButtons(page, 'Delete');

  await expect(row).toBeHidden();
});

test('a favourite survives a reload', async ({ page }) => {
  await page.goto('/?panel=off');
  await pressButtons(page, 'Save as favourite');
  await fillField(page, 'Name', 'Late set');
  await pressButtons(page, 'Save$');
  await waitForText(page, 'Added to Favourites');

  await page.reload();
  await openTab(page, 'Favourites');

  await expect(page.getByRole('radio', { name: /^Late set/ })).toBeVisible();
});
