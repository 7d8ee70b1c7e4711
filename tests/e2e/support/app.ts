import { expect, type Page } from '@playwright/test';
import type { ScenarioName } from '../../../dev/scenarios';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

const TRANSITION_DURATION_MS = 700;

export async function launchScenario(page: Page, scenario: ScenarioName) {
  await page.goto(`/?scenario=${scenario}&panel=off`);
}

/** Tabs that were visited stay in the document, hidden from the accessibility tree. */
export function getText(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden=true] *)'))
    .filter({ visible: true })
    .first();
}

export async function waitForText(page: Page, text: string | RegExp) {
  await expect(getText(page, text)).toBeVisible();
}

export async function waitForConnection(page: Page) {
  await waitForText(page, /^Connected: /);
}

export async function waitForTransitions(page: Page) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Presses, in turn, the button whose name starts with each of `names`. An open sheet comes last in the document. */
export async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names)
    await page
      .getByRole('button', { name: new RegExp(`^${name}`) })
      .last()
      .click();
}

export async function chooseOption(page: Page, name: string) {
  await page
    .getByRole('radio', { name: new RegExp(`^${name}`) })
    .first()
    .click();
}

export async function pressSwitch(page: Page, name: string) {
  await page.getByRole('switch', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name }).fill(text);
}

export function getControllerState(page: Page) {
  return page.evaluate(() => globalThis.fakes.getController().getState());
}

export function setControllerConditions(page: Page, conditions) {
  return page.evaluate((changes) => globalThis.fakes.getController().setConditions(changes), conditions);
}
