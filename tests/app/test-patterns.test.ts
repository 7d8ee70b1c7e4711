import { describe, expect, test } from '@jest/globals';
import { createSymmetricLayout } from '../../dev/sample-records';
import { openTab, pressButtons, pressControl } from './support/actions';
import { launchApp, type LaunchedApp } from './support/app';
import { expectText } from './support/assertions';
import { expectEffect, getWriteTexts, PROTOCOLS } from './support/controller';
import { fillZoneRange, runLayoutAction, startTestPattern } from './support/flows';
import { BLACK, findDotIndices, getDistinctColors } from './support/preview';
import { advanceTime } from './support/time';

const LAYOUTS = [createSymmetricLayout('Bomber', 3, 2)];

function findGlowingIndices(): number[] {
  return findDotIndices(({ colorHex }) => colorHex !== BLACK);
}

async function showZoneOnJacket(protocol: 'json' | 'ledlink'): Promise<LaunchedApp> {
  const app = await launchApp(protocol, { layouts: LAYOUTS });
  await runLayoutAction('Bomber', 'Edit');
  await pressButtons('Left front');
  await pressControl('switch', 'Show on jacket');
  return app;
}

describe.each(PROTOCOLS)('on a %s controller', (protocol) => {
  test('All white shows at 20% until Stop', async () => {
    const { controller } = await launchApp(protocol);

    await startTestPattern('All white at 20%');
    expect(getDistinctColors()).toEqual(['#333333']);
    expect(controller.getState().test).toEqual({ pattern: 'white' });

    await pressButtons('Stop');
    expectEffect(controller, 'theme.synthwave');
  });

  test('Zone by zone steps through the zones', async () => {
    const { controller } = await launchApp(protocol, { layouts: LAYOUTS });

    await startTestPattern('Zone by zone');
    expect(findGlowingIndices()).toEqual([0, 1, 2]);

    await advanceTime(1500);
    expect(findGlowingIndices()).toEqual([3, 4]);
    const expectedTests = { json: { pattern: 'zones' }, ledlink: { pattern: 'range', first: 3, last: 4 } };
    expect(controller.getState().test).toEqual(expectedTests[protocol]);
  });

  test('Show on jacket follows the steppers and writes no layout', async () => {
    const { controller } = await showZoneOnJacket(protocol);

    await pressButtons('Increase Start index', 'Increase LED count');

    expect(controller.getState().test).toEqual({ pattern: 'range', first: 4, last: 6 });
    expect(getWriteTexts(controller, /layout/)).toEqual([]);
  });
});

test('Index chase names the LED that is lit', async () => {
  await launchApp('json', { layouts: LAYOUTS });
  await startTestPattern('Index chase');

  await advanceTime(1100);

  expect(findGlowingIndices()).toEqual([5]);
  expectText('LED 5');
});

test('Stop is offered on another tab too', async () => {
  const { controller } = await launchApp('json');
  await startTestPattern('All white at 20%');

  await openTab('Effects');
  await pressButtons('Stop');

  expect(controller.getState().test).toBeNull();
});

test('Show on jacket ends when the zone is closed', async () => {
  const { controller } = await showZoneOnJacket('ledlink');
  expect(controller.getState().shown).toBe('test');

  await pressButtons('Done');

  expect(controller.getState().shown).toBe('effect');
});

test('Show on jacket says when the range lies past the layout stored on LEDLINK', async () => {
  await showZoneOnJacket('ledlink');

  await fillZoneRange(470, 20);

  expectText(/^The layout on the controller ends at LED 479/);
});

test('a test ends when a screen with no Stop button opens', async () => {
  const { controller } = await launchApp('json');
  await startTestPattern('All white at 20%');

  await pressButtons('About');

  expect(controller.getState().shown).toBe('effect');
});
