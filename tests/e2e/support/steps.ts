import type { Page } from '@playwright/test';
import type { ScenarioName } from '../../../dev/scenarios';
import * as app from './app';

type Step = (page: Page) => Promise<unknown>;

/** A state that is reached by `steps`, in order. */
export function defineState(name: string, scenario: ScenarioName, ...steps: Step[]) {
  return {
    name,
    scenario,
    async reach(page: Page) {
      for (const step of steps) await step(page);
    },
  };
}

function createStep<Parameters extends unknown[]>(
  action: (page: Page, ...parameters: Parameters) => Promise<unknown>,
) {
  return (...parameters: Parameters): Step =>
    (page) =>
      action(page, ...parameters);
}

export const chooseOption = createStep(app.chooseOption);
export const fillField = createStep(app.fillField);
export const openTab = createStep(app.openTab);
export const pressButtons = createStep(app.pressButtons);
export const pressSwitch = createStep(app.pressSwitch);
export const setControllerConditions = createStep(app.setControllerConditions);
export const waitForConnection = createStep(app.waitForConnection);
export const waitForTransitions = createStep(app.waitForTransitions);
export const waitForText = createStep(app.waitForText);
/** `callback` runs in the browser, where it can use `fakes`. */
export const runInBrowser = createStep((page, callback: () => unknown) => page.evaluate(callback));
export const scrollToText = createStep(async (page, text: string) => {
  await app.getText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
});
