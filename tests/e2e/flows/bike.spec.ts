import { expect, test } from '@playwright/test';
import {
  getControllerState,
  getText,
  launchScenario,
  openTab,
  waitForConnection,
  waitForText,
} from '../support/app';
import { countColoredPixels, getPreview } from '../support/pixels';

const MIN_CONTROL_SIZE = 80;

function getControl(page, name) {
  return page.getByRole('switch', { name, exact: true });
}

async function getTouchPoint(page, name, id) {
  const { x, y, width, height } = await getControl(page, name).boundingBox();
  return { id, x: x + width / 2, y: y + height / 2 };
}

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('Brake stays held while another finger taps Left', async ({ page, context }) => {
    await launchScenario(page, 'ledlink');
    await waitForConnection(page);
    await openTab(page, 'Bike');
    const session = await context.newCDPSession(page);
    const brake = await getTouchPoint(page, 'Brake', 0);
    const left = await getTouchPoint(page, 'Left', 1);

    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [brake] });
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [brake, left] });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [left] });
    await waitForText(page, /^2\d s$/);

    expect(await getControllerState(page)).toMatchObject({ shown: 'brake', turn: 'left' });
  });
});

test('the brake turns the preview red', async ({ page }) => {
  await launchScenario(page, 'json');
  await openTab(page, 'Bike');
  await page.getByRole('radio', { name: 'Steady' }).click();
  await waitForConnection(page);
  const { red: redCountBefore } = await countColoredPixels(getPreview(page));

  await getControl(page, 'Brake').hover();
  await page.mouse.down();

  await expect
    .poll(async () => (await countColoredPixels(getPreview(page))).red)
    .toBeGreaterThan(redCountBefore + 500);
});

test('every control fits above the tab bar of the smallest phone, with the longest messages', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchScenario(page, 'other-firmware');
  await openTab(page, 'Bike');
  await waitForText(page, 'different firmware');

  for (const name of ['Left', 'Hazard', 'Right', 'Brake']) {
    const { width, height } = await getControl(page, name).boundingBox();
    expect(Math.min(width, height), name).toBeGreaterThanOrEqual(MIN_CONTROL_SIZE);
  }
  const safetyLine = await getText(page, 'real bike lights').boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();
  expect(safetyLine.y + safetyLine.height).toBeLessThanOrEqual(tabBar.y);
});
