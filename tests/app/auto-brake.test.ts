import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { chooseOptions, getControl, openTab, pressButtons, pressControl } from './support/actions';
import { launchApp, type LaunchedApp } from './support/app';
import { expectText } from './support/assertions';
import { enableAutoBrake, launchOnBikeTab, replaySpeeds } from './support/bike';
import { actAndSettle, advanceTime } from './support/time';

async function launchWithAutoBrake(): Promise<LaunchedApp> {
  const app = await launchOnBikeTab('json');
  await enableAutoBrake();
  return app;
}

/** Returns whether the controller shows the brake just after the last of `speedsMps`. */
async function isBrakingAfter(app: LaunchedApp, speedsMps: number[], accuracyM?: number): Promise<boolean> {
  await replaySpeeds(app, speedsMps, accuracyM);
  await advanceTime(100);
  return app.controller.getState().isBraking;
}

describe('auto-brake', () => {
  test.each(['denied', 'approximate'] as const)(
    'stays off and links to the system settings when location is %s',
    async (answer) => {
      const { location, system } = await launchOnBikeTab('json');
      location.setPermissionAnswer(answer);

      await enableAutoBrake();
      await pressControl('link', 'Open Settings');

      expect(getControl('switch', 'Auto-brake')).not.toBeChecked();
      expect(system.state.settingsOpenCount).toBe(1);
    },
  );

  test('switches off when the permission is revoked in the system settings', async () => {
    const { location, system } = await launchWithAutoBrake();
    expect(getControl('switch', 'Auto-brake')).toBeChecked();

    await actAndSettle(() => system.setAppState('background'));
    await actAndSettle(() => location.setPermission('denied'));
    await actAndSettle(() => system.setAppState('active'));

    expect(getControl('switch', 'Auto-brake')).not.toBeChecked();
  });

  test('pauses with GPS weak at an accuracy worse than 20 m', async () => {
    const app = await launchWithAutoBrake();

    expect(await isBrakingAfter(app, [8, 5], 21)).toBe(false);
    expectText('GPS weak');
  });

  test('does not brake while it is switched off', async () => {
    const app = await launchOnBikeTab('owner');

    expect(await isBrakingAfter(app, [8, 5])).toBe(false);
    expect(screen.getByLabelText('Speed 18 km/h')).toBeOnTheScreen();
  });

  test('works on another tab', async () => {
    const app = await launchWithAutoBrake();

    await openTab('Settings');

    expect(await isBrakingAfter(app, [8, 5])).toBe(true);
  });

  test('releases when the app goes to the background', async () => {
    const app = await launchWithAutoBrake();
    expect(await isBrakingAfter(app, [8, 5])).toBe(true);

    await actAndSettle(() => app.system.setAppState('background'));

    expect(app.controller.getState().isBraking).toBe(false);
  });

  test.each([
    ['Gentle', true],
    ['Firm', false],
  ])('on %s, a mild slowdown gives isBraking=%s', async (sensitivity, expected) => {
    const app = await launchWithAutoBrake();
    await openTab('Settings');
    await pressButtons('Brake sensitivity');

    await chooseOptions(sensitivity);

    expect(await isBrakingAfter(app, [8, 6.3])).toBe(expected);
  });
});

describe('the speed', () => {
  test.each([
    ['DE', 'Speed 36 km/h'],
    ['US', 'Speed 22 mph'],
  ])('in the region %s reads %s', async (regionCode, expectedLabel) => {
    const app = await launchOnBikeTab('owner', {
      prepare: ({ system }) => (system.state.regionCode = regionCode),
    });

    await replaySpeeds(app, [10]);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('follows the units chosen in Settings', async () => {
    const app = await launchApp('owner');
    await openTab('Settings');
    await pressButtons('Units');
    await chooseOptions('mph');
    await pressButtons('Close');

    await openTab('Bike');
    await replaySpeeds(app, [10]);

    expect(screen.getByLabelText('Speed 22 mph')).toBeOnTheScreen();
  });

  test('becomes unknown when the samples stop', async () => {
    const app = await launchOnBikeTab('owner');
    await replaySpeeds(app, [10]);

    await advanceTime(3000);

    expect(screen.getByLabelText('Speed unknown')).toHaveTextContent(/^–/);
  });

  test('is not watched away from the Bike tab', async () => {
    const { location } = await launchOnBikeTab('owner');
    expect(location.isWatching()).toBe(true);

    await openTab('Settings');

    expect(location.isWatching()).toBe(false);
  });
});

test('the settings link stays when Android reports a refused permission as undetermined', async () => {
  const { location, system } = await launchOnBikeTab('json');
  location.setPermissionAnswer('denied');
  await enableAutoBrake();

  location.setPermission('undetermined');
  await actAndSettle(() => system.setAppState('background'));
  await actAndSettle(() => system.setAppState('active'));

  expectText('Open Settings');
});

test('accurate fixes with no speed are not called good', async () => {
  const { location } = await launchWithAutoBrake();

  await actAndSettle(() => location.emitSample({ speedMps: null }));

  expectText('Finding GPS…');
});
