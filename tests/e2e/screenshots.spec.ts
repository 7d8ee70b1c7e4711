import { test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { SCREEN_STATES } from './states';
import { COLOR_SCHEMES, launchScenario, waitForTransitions } from './support/app';

const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];
const ASSET_STYLES = { icon: 'width: 180px; border-radius: 40px', splash: 'width: 200px' };
const ASSET_PAGE_STYLE = 'margin: 0; height: 100vh; display: grid; place-items: center; background: #0B0A18';

function getPath(size: string, colorScheme: string, name: string) {
  return `screenshots/${size}-${colorScheme}/${name}.png`;
}

for (const { viewport, insets } of PHONES) {
  const size = `${viewport.width}x${viewport.height}`;

  test.describe(size, () => {
    test.use({ viewport });

    // The system draws these two, so they are composed here from the app's assets.
    for (const [name, imageStyle] of Object.entries(ASSET_STYLES)) {
      test(`app-${name}`, async ({ page }) => {
        const png = readFileSync(`packages/mobile/assets/${name}.png`, 'base64');
        await page.setContent(
          `<body style="${ASSET_PAGE_STYLE}"><img style="${imageStyle}" src="data:image/png;base64,${png}">`,
        );
        for (const colorScheme of COLOR_SCHEMES)
          await page.screenshot({ path: getPath(size, colorScheme, `app-${name}`) });
      });
    }

    for (const { name, scenario, reach } of SCREEN_STATES) {
      test(name, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await launchScenario(page, scenario);
        await reach(page);

        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await waitForTransitions(page);
          await page.screenshot({ path: getPath(size, colorScheme, name) });
        }
      });
    }
  });
}
