import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  chooseOptions,
  fillField,
  getControl,
  moveSlider,
  performAccessibilityAction,
  pressButtons,
  pressControl,
} from './support/actions';
import { launchApp } from './support/app';
import { expectText } from './support/assertions';
import { expectEffect, PROTOCOLS } from './support/controller';
import { getRowTitles } from './support/list';
import { BLACK, findDotIndices, getDistinctColors, RED } from './support/preview';
import { actAndSettle } from './support/time';

describe.each(PROTOCOLS)('on a %s controller', (protocol) => {
  test('Aurora changes the preview and the controller', async () => {
    const { controller } = await launchApp(protocol, { settings: { effectId: 'theme.fire' } });
    const countGreenDots = () => findDotIndices(({ red, green }) => green > red).length;
    expect(countGreenDots()).toBe(0);

    await chooseOptions('Aurora');

    expect(getControl('radio', 'Aurora')).toBeChecked();
    expect(countGreenDots()).toBeGreaterThan(60);
    expectEffect(controller, 'theme.aurora');
  });

  test('the sliders set its brightness and speed', async () => {
    const { controller } = await launchApp(protocol);
    await pressButtons('Brightness and speed');

    await moveSlider('Brightness', 25);
    await moveSlider('Speed', 80);

    expect(controller.getState()).toMatchObject({
      brightness: 25,
      speed: { json: 80, ledlink: 200 }[protocol],
    });
  });

  test('the power switch darkens the preview and the controller', async () => {
    const { controller } = await launchApp(protocol);

    await pressControl('switch', 'Lights');

    expect(getDistinctColors()).toEqual([BLACK]);
    expect(controller.getState().shown).toBe('dark');
  });
});

test('choosing an effect switches the lights back on', async () => {
  const { controller } = await launchApp('json');
  await pressControl('switch', 'Lights');

  await chooseOptions('Aurora');

  expect(getControl('switch', 'Lights')).toBeChecked();
  expectEffect(controller, 'theme.aurora');
});

describe('the hex field', () => {
  const SOLID_RED = { settings: { effectId: 'basic.solid', colorHex: RED, brightness: 100 } };

  test('colors the preview and the controller from a short value with spaces', async () => {
    const { controller } = await launchApp('json', SOLID_RED);

    await fillField('Hex colour', ' 0f8 ');

    expect(getDistinctColors()).toEqual(['#00FF88']);
    expect(controller.getState().colorHex).toBe('#00FF88');
  });

  test('keeps invalid text, and the last valid color', async () => {
    await launchApp('json', SOLID_RED);

    await fillField('Hex colour', '#00FF8');

    expectText(/^Use 3 or 6 hex digits/);
    expect(screen.getByLabelText('Hex colour')).toHaveDisplayValue('#00FF8');
    expect(getDistinctColors()).toEqual([RED]);
  });
});

test('a screen reader steps the brightness', async () => {
  const { controller } = await launchApp('json');
  await pressButtons('Brightness and speed');

  await performAccessibilityAction('adjustable', 'Brightness', 'increment');

  expect(controller.getState().brightness).toBe(70);
});

test('search ignores case and punctuation', async () => {
  await launchApp('json');
  await chooseOptions('Arcade');

  await fillField(/^Search/, 'DREAM-cast');

  expect(getRowTitles()).toEqual(['Dreamcast']);
});

test('the last effect and its color survive a restart', async () => {
  const { controller, restart } = await launchApp('json');
  await chooseOptions('Basic', 'Comet');
  await fillField('Hex colour', '#00FF88');

  await actAndSettle(controller.reboot);
  await restart();

  expect(getControl('radio', 'Comet')).toBeChecked();
  expect(controller.getState()).toMatchObject({ effect: 'basic.comet', colorHex: '#00FF88' });
});
