import { describe, expect, test } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { chooseOptions, getControl, openTab, performAccessibilityAction } from './support/actions';
import { CONNECT_DURATION_MS, launchApp } from './support/app';
import { expectNoText, expectText } from './support/assertions';
import { holdBikeButton, launchOnBikeTab, releaseBikeButton, tapBikeButton } from './support/bike';
import { expectEffect, PROTOCOLS } from './support/controller';
import { startTestPattern } from './support/flows';
import { recordSweptRange } from './support/preview';
import { actAndSettle, advanceTime, collectSamples } from './support/time';

const LINK_LOSS_WARNING = /^The jacket isn’t following these buttons/;

describe('a signal', () => {
  test.each([
    { label: 'Left', first: 0, last: 59 },
    { label: 'Right', first: 60, last: 119 },
    { label: 'Hazard', first: 0, last: 119 },
  ] as const)('$label sweeps LEDs $first-$last with its own haptic', async ({ label, first, last }) => {
    const { controller, haptics } = await launchOnBikeTab('json');

    await tapBikeButton(label);

    expect(await recordSweptRange()).toEqual({ first, last });
    expect(controller.getState().turn).toBe(label.toLowerCase());
    expect(haptics.played.at(-1)).toBe(label.toLowerCase());
  });

  test('is cancelled by a second tap', async () => {
    const { controller } = await launchOnBikeTab('json');

    await tapBikeButton('Left');
    await tapBikeButton('Left');

    expect(controller.getState().turn).toBe('off');
    expect(await recordSweptRange()).toBeNull();
  });

  test('counts down, and cancels itself after 30 s with a toast and a haptic', async () => {
    const { haptics } = await launchOnBikeTab('json');
    await tapBikeButton('Left');

    await advanceTime(29_000);
    expect(getControl('switch', 'Left')).toHaveTextContent(/\D1 s$/);

    await advanceTime(1000);
    expect(getControl('switch', 'Left')).not.toBeChecked();
    expectText('Signal switched off after 30 seconds.');
    expect(haptics.played.at(-1)).toBe('warning');
  });
});

describe('the brake', () => {
  test.each(PROTOCOLS)('stays lit without a gap during a 10 s hold (%s)', async (protocol) => {
    const { controller } = await launchOnBikeTab(protocol);

    await holdBikeButton('Brake');

    expect(await collectSamples(200, 50, () => controller.getState().shown)).toEqual(
      Array(200).fill('brake'),
    );
  });

  test('stays held while a second finger taps a signal', async () => {
    const { controller } = await launchOnBikeTab('ledlink');
    await holdBikeButton('Brake');

    await tapBikeButton('Right');
    await advanceTime(2000);

    expect(controller.getState()).toMatchObject({ shown: 'brake', turn: 'right' });
  });

  test('is released when the system cancels the touch', async () => {
    const { controller } = await launchOnBikeTab('json');
    await holdBikeButton('Brake');

    await releaseBikeButton('Brake', State.CANCELLED);
    await advanceTime(500);

    expect(controller.getState().shown).toBe('effect');
  });

  test('is pressed and released by two screen reader activations', async () => {
    const { controller } = await launchOnBikeTab('json');

    await performAccessibilityAction('switch', 'Brake', 'activate');
    await advanceTime(2000);
    expect(controller.getState().shown).toBe('brake');

    await performAccessibilityAction('switch', 'Brake', 'activate');
    await advanceTime(200);
    expect(controller.getState().shown).toBe('effect');
  });
});

describe.each(PROTOCOLS)('on a %s controller', (protocol) => {
  test('the background releases the brake and the signal at once, and the app says so on return', async () => {
    const { controller, system } = await launchOnBikeTab(protocol);
    await tapBikeButton('Left');
    await holdBikeButton('Brake');

    await act(async () => system.setAppState('background'));
    await advanceTime(100);
    expect(controller.getState()).toMatchObject({ isBraking: false, turn: 'off' });

    await actAndSettle(() => system.setAppState('active'));
    expectText('Signals and brake were switched off when you left the app.');
  });

  test('silence raises the alarm with no button pressed', async () => {
    const { controller, haptics } = await launchOnBikeTab(protocol);
    controller.setConditions({ isSilent: true });

    await advanceTime(8000);

    expectText(LINK_LOSS_WARNING);
    expect(haptics.played).toContain('alarm');
  });

  test('opening the tab ends a test pattern', async () => {
    const { controller } = await launchApp(protocol);
    await startTestPattern('All white at 20%');
    expect(controller.getState().shown).toBe('test');

    await openTab('Bike');

    expect(controller.getState().shown).toBe('effect');
  });
});

test('a dropped link raises the alarm once, and the warning lasts until it is back', async () => {
  const { controller, haptics } = await launchOnBikeTab('json');

  await actAndSettle(controller.reboot);
  expectText(LINK_LOSS_WARNING);

  await advanceTime(CONNECT_DURATION_MS);
  expectNoText(LINK_LOSS_WARNING);
  expect(haptics.played.filter((haptic) => haptic === 'alarm')).toHaveLength(1);
});

test('a dropped link raises no alarm away from a ride', async () => {
  const { controller, haptics } = await launchApp('json');

  await actAndSettle(controller.powerOff);

  expectText(/^Reconnecting/);
  expect(haptics.played).toEqual([]);
});

test('a layout with no lit zone on one side is warned about', async () => {
  await launchOnBikeTab('dark-zones');

  expectText(/no lit zone on the right/);
});

test('a bike effect is one tap away', async () => {
  const { controller } = await launchOnBikeTab('ledlink');

  await chooseOptions('Day Flash');

  expectEffect(controller, 'bike.flash');
});

test('a press while the link is down plays the alarm in place of its own haptic', async () => {
  const { controller, haptics } = await launchOnBikeTab('json');
  await actAndSettle(controller.powerOff);
  haptics.played.length = 0;

  await tapBikeButton('Left');

  expect(haptics.played).toEqual(['alarm']);
});

test('leaving the tab releases a brake that a screen reader has pressed', async () => {
  const { controller } = await launchOnBikeTab('json');
  await performAccessibilityAction('switch', 'Brake', 'activate');

  await openTab('Effects');
  await advanceTime(400);

  expect(controller.getState().isBraking).toBe(false);
});
