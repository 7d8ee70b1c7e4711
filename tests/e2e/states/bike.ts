import { expect } from '@playwright/test';
import { getText } from '../support/app';
import {
  defineState,
  openTab,
  pressSwitch,
  runInBrowser,
  waitForConnection,
  waitForText,
} from '../support/steps';

const openBike = [waitForConnection(), openTab('Bike')];

async function holdBrake(page) {
  await page.getByRole('switch', { name: 'Brake', exact: true }).hover();
  await page.mouse.down();
}

const replayLongStop = runInBrowser(() =>
  globalThis.fakes.location.replay(Array.from({ length: 12 }, (_, index) => ({ speedMps: 24 - 2 * index }))),
);
const replayWeakFixes = runInBrowser(() =>
  globalThis.fakes.location.replay([{ speedMps: 6, accuracyM: 60 }], { isLooping: true }),
);
const waitForAutoCancel = (page) =>
  expect(getText(page, 'Signal switched off')).toBeVisible({ timeout: 45_000 });

export const BIKE_STATES = [
  defineState('idle', 'json', ...openBike, waitForText('km/h')),
  ...['Left', 'Right', 'Hazard'].map((signal) =>
    defineState(
      signal.toLowerCase(),
      'owner',
      ...openBike,
      pressSwitch('Auto-brake'),
      pressSwitch(signal),
      waitForText('GPS good'),
    ),
  ),
  defineState('brake', 'owner', ...openBike, holdBrake, waitForText('Braking')),
  defineState('location-primer', 'json', ...openBike, pressSwitch('Auto-brake'), waitForText('both hands')),
  defineState(
    'auto-brake',
    'owner',
    ...openBike,
    pressSwitch('Auto-brake'),
    replayLongStop,
    waitForText('Slowing down'),
  ),
  defineState(
    'gps-weak',
    'owner',
    ...openBike,
    pressSwitch('Auto-brake'),
    replayWeakFixes,
    waitForText('GPS weak'),
  ),
  defineState('location-denied', 'permissions-denied', ...openBike, waitForText('needs location')),
  defineState('approximate-location', 'approximate-location', ...openBike, waitForText('precise location')),
  defineState('not-connected', 'bluetooth-off', openTab('Bike'), waitForText('Jacket not connected')),
  defineState(
    'link-lost',
    'owner',
    ...openBike,
    pressSwitch('Left'),
    runInBrowser(() => globalThis.fakes.getController().powerOff()),
    waitForText('isn’t following'),
  ),
  defineState('unlit-side', 'dark-zones', ...openBike, waitForText('no lit zone')),
  defineState('auto-cancel', 'owner', ...openBike, pressSwitch('Left'), waitForAutoCancel),
];
