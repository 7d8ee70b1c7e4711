import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { SCREEN_STATES } from './states';
import { COLOR_SCHEMES, launchScenario, waitForTransitions } from './support/app';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'link', 'radio', 'slider', 'switch', 'tab', 'textbox'] as const;

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
}

async function findSmallControls(page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((all, next) => all.or(next));
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((element) => element.outerHTML.slice(0, 200)),
    MIN_TARGET_SIZE,
  );
}

for (const { name, scenario, reach } of SCREEN_STATES) {
  test(`${name} has no serious violation and no small touch target`, async ({ page }) => {
    // Still thumbnails leave the processor to the scan.
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await launchScenario(page, scenario);
    await reach(page);

    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForTransitions(page);
      expect(await findSeriousViolations(page), colorScheme).toEqual([]);
    }
    expect(await findSmallControls(page)).toEqual([]);
  });
}
