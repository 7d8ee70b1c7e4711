import { test } from '@playwright/test';
import { SCREEN_STATES } from './states';
import { launchScenario, waitForTransitions } from './support/app';

const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

for (const { viewport, insets } of PHONES) {
  const size = `${viewport.width}x${viewport.height}`;

  test.describe(size, () => {
    test.use({ viewport });

    for (const { name, scenario, reach } of SCREEN_STATES) {
      test(name, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await launchScenario(page, scenario);
        await reach(page);

        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await waitForTransitions(page);
          await page.screenshot({ path: `screenshots/${size}-${colorScheme}/${name}.png` });
        }
      });
    }
  });
}
