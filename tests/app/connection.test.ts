import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { chooseOptions, getControl, pressButtons } from './support/actions';
import { CONNECT_DURATION_MS, launchApp, type LaunchedApp, SCAN_DURATION_MS } from './support/app';
import { expectNoText, expectText } from './support/assertions';
import { launchOnBikeTab } from './support/bike';
import { expectEffect, PROTOCOLS } from './support/controller';
import { startHeartbeat, STRAP_NAME } from './support/flows';
import { actAndSettle, advanceTime, collectSamples } from './support/time';

const CONNECTED = 'Connected: Night Rider';
const CHOOSER_TITLE = 'Controllers nearby';

describe('with several controllers nearby', () => {
  async function launchAndChooseController(): Promise<LaunchedApp> {
    const app = await launchApp('several-controllers');
    await pressButtons('Ends in 0B9E');
    await advanceTime(CONNECT_DURATION_MS);
    return app;
  }

  test('the chooser opens with the signal strength of each, and none is connected', async () => {
    const { bluetooth } = await launchApp('several-controllers');

    expect(getControl('button', 'Night Rider')).toHaveTextContent(/Excellent/);
    expect(getControl('button', 'Ends in 7A31')).toHaveTextContent(/Good/);
    expect(getControl('button', 'Ends in 0B9E')).toHaveTextContent(/Weak/);
    expect(bluetooth.getResourceCounts().connections).toBe(0);
  });

  test('the chosen one connects', async () => {
    const app = await launchAndChooseController();

    expectText('Connected: ROGUE-LEDS');
    expect(app.controller.id).toBe('C4:DE:E2:55:0B:9E');
  });

  test('the chosen one connects without the chooser after a restart', async () => {
    const app = await launchAndChooseController();

    await app.restart();

    expectNoText(CHOOSER_TITLE);
    expect(app.controller.id).toBe('C4:DE:E2:55:0B:9E');
  });

  test('the chooser does not open over the Bike tab', async () => {
    const { bluetooth } = await launchOnBikeTab('several-controllers', {
      prepare: (devices) => devices.bluetooth.setAvailability('off'),
    });

    await actAndSettle(() => bluetooth.setAvailability('on'));
    await advanceTime(CONNECT_DURATION_MS);

    expectText('Choose your jacket');
    expectNoText(CHOOSER_TITLE);
  });
});

test('while the remembered controller is absent, another one is offered but never connected', async () => {
  const { controller } = await launchApp('json', { settings: { lastControllerId: 'absent-controller' } });

  await advanceTime(2 * SCAN_DURATION_MS);

  expect(getControl('button', 'Night Rider')).toBeOnTheScreen();
  expect(controller.isConnected()).toBe(false);
  expect(controller.getWrites()).toEqual([]);
});

describe.each(PROTOCOLS)('a %s controller', (protocol) => {
  test('gets what was chosen during an outage when it reconnects', async () => {
    const { controller } = await launchApp(protocol);
    await actAndSettle(controller.powerOff);
    expectText(`Reconnecting to ${controller.name}…`);
    await chooseOptions('Aurora');

    controller.powerOn();
    await advanceTime(CONNECT_DURATION_MS);

    expectText(`Connected: ${controller.name}`);
    expectEffect(controller, 'theme.aurora');
  });

  test('that stops answering causes one toast', async () => {
    const { controller } = await launchApp(protocol);
    controller.setConditions({ isSilent: true });

    await chooseOptions('Aurora', 'Fire', 'Cyberpunk');
    const toastCounts = await collectSamples(12, 500, () => screen.queryAllByText(/didn’t answer/).length);

    expect(Math.max(...toastCounts)).toBe(1);
  });
});

test('the connection detail shows the signal strength and the firmware version', async () => {
  await launchApp('json');

  await pressButtons(CONNECTED);

  expectText('Excellent');
  expectText('Version 1.4.0');
});

test('Disconnect lasts until Reconnect', async () => {
  const { controller } = await launchApp('json');

  await pressButtons(CONNECTED, 'Disconnect', 'Close');
  await advanceTime(SCAN_DURATION_MS);
  expect(controller.isConnected()).toBe(false);

  await pressButtons('Reconnect');
  await advanceTime(CONNECT_DURATION_MS);
  expectText(CONNECTED);
});

test('closing the list of other controllers returns to the remembered one', async () => {
  await launchApp('json');
  await pressButtons(CONNECTED, 'Choose another controller');

  await pressButtons('Close');
  await advanceTime(CONNECT_DURATION_MS);

  expectText(CONNECTED);
});

test('Not found says which hardware is needed', async () => {
  await launchApp('nothing-nearby');
  await advanceTime(SCAN_DURATION_MS);

  await pressButtons('Not found');

  expectText(/LEDLINK firmware/);
});

test('switching Bluetooth on connects', async () => {
  const { bluetooth } = await launchApp('bluetooth-off');

  await actAndSettle(() => bluetooth.setAvailability('on'));
  await advanceTime(CONNECT_DURATION_MS);

  expectText(CONNECTED);
});

test('a denied Bluetooth permission links to the system settings', async () => {
  const { system } = await launchApp('bluetooth-denied');

  await pressButtons('Bluetooth not allowed', 'Open Settings');

  expect(system.state.settingsOpenCount).toBe(1);
});

test('closing the app releases every Bluetooth resource', async () => {
  const { bluetooth } = await launchApp('json');
  await startHeartbeat(STRAP_NAME);
  expect(bluetooth.getResourceCounts().connections).toBe(2);

  await actAndSettle(screen.unmount);

  expect(Object.entries(bluetooth.getResourceCounts()).filter(([, count]) => count > 0)).toEqual([]);
});
