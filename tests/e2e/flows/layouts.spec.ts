import { expect, test } from '@playwright/test';
import {
  fillField,
  getControllerState,
  launchScenario,
  openTab,
  pressButtons,
  waitForConnection,
  waitForText,
} from '../support/app';

test('a builder imports a layout, changes it and sends it back', async ({ page }) => {
  await launchScenario(page, 'ledlink');
  await waitForConnection(page);
  await openTab(page, 'Settings');
  await pressButtons(page, 'New layout', 'Import', 'Right front');
  await fillField(page, 'LED count', '70');

  await pressButtons(page, 'Done', 'Save', 'Send to controller', 'Send$');

  await waitForText(page, 'Sent.');
  expect(JSON.stringify((await getControllerState(page)).layout)).toContain('"count":70');
});

test('Discard leaves the editor and keeps the saved layout', async ({ page }) => {
  await launchScenario(page, 'owner');
  await openTab(page, 'Settings');
  await pressButtons(page, 'Festival bomber', 'Edit');
  await fillField(page, 'Layout name', 'Renamed');

  await pressButtons(page, 'Back', 'Discard');

  await expect(page.getByRole('button', { name: /^Festival bomber/ })).toBeVisible();
});
