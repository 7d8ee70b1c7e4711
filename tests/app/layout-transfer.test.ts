import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createSymmetricLayout } from '../../dev/sample-records';
import { getControl, openTab, pressButtons } from './support/actions';
import { launchApp, type LaunchedApp } from './support/app';
import { expectText } from './support/assertions';
import { startNewLayout } from './support/flows';
import { findDotIndices, getDots } from './support/preview';
import { advanceTime, SETTLE_DURATION_MS } from './support/time';

const BOMBER = createSymmetricLayout('Bomber', 20, 10);

async function openSendSheet(protocol: 'json' | 'ledlink', layout = BOMBER): Promise<LaunchedApp> {
  const app = await launchApp(protocol, { layouts: [layout] });
  await openTab('Settings');
  await pressButtons('Send to controller');
  return app;
}

describe('Send to controller', () => {
  test('stores the zones on a JSON controller', async () => {
    const { controller } = await openSendSheet('json');
    expect(controller.getState().layout).toBeNull();

    await pressButtons('Send');

    expectText(/^Sent\./);
    const zones = BOMBER.zones.map(({ part, start, count }) => ({ part, start, count }));
    expect(controller.getState().layout).toMatchObject({ totalLeds: 60, zones });
  });

  test('stores the segments on a LEDLINK controller', async () => {
    const { controller } = await openSendSheet('ledlink');

    await pressButtons('Send');

    expectText(/^Sent\./);
    expect(controller.getState().layout).toEqual([
      { type: 0, side: -1, reversed: 1, count: 20 },
      { type: 1, side: -1, reversed: 1, count: 10 },
      { type: 1, side: 1, reversed: 1, count: 10 },
      { type: 0, side: 1, reversed: 1, count: 20 },
    ]);
  });

  test('shows progress during the transfer', async () => {
    const { controller } = await openSendSheet('json');
    controller.setConditions({ acknowledgementDelayMs: 500 });

    await pressButtons('Send');

    expect(getControl('progressbar', 'Sending…')).toBeOnTheScreen();
  });

  test('reports a refusal, and succeeds on Try again', async () => {
    const { controller } = await openSendSheet('json');
    controller.setConditions({ isRejecting: true });
    await pressButtons('Send');
    expectText(/^Not sent\./);

    controller.resetConditions();
    await pressButtons('Try again');

    expectText(/^Sent\./);
  });

  test('first says what LEDLINK cannot apply', async () => {
    await openSendSheet('ledlink', { ...BOMBER, colorOrder: 'RGB' });

    expectText(/always uses GRB colour order/);
  });

  test('is refused for a layout that LEDLINK cannot hold', async () => {
    await openSendSheet('ledlink', createSymmetricLayout('Dense', 460, 290));

    expectText(/drives up to 1200 LEDs/);
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });
});

test('the factory layout of LEDLINK imports as 480 LEDs, of which 381 are lit', async () => {
  await launchApp('ledlink');

  await startNewLayout('Import from controller');
  await advanceTime(SETTLE_DURATION_MS);
  await pressButtons('Save');

  await openTab('Effects');
  expect(getDots()).toHaveLength(480);
  expect(findDotIndices(({ isLit }) => isLit)).toHaveLength(381);
});
