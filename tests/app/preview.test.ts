import { describe, expect, test } from '@jest/globals';
import { createSymmetricLayout } from '../../dev/sample-records';
import { chooseOptions, fillField, getControl, openTab, pressButtons } from './support/actions';
import { countCommits, launchApp } from './support/app';
import { expectText } from './support/assertions';
import { getWriteTexts } from './support/controller';
import { display } from './support/display';
import { runLayoutAction, startMusic } from './support/flows';
import { getFirstText, getRows, isThumbnailAnimating } from './support/list';
import { getDots, recordFrames } from './support/preview';
import { glRecording } from './support/recording-gl';
import { actAndSettle, advanceTime } from './support/time';

async function expectPreviewPaused(): Promise<void> {
  expect(await recordFrames(1000)).toHaveLength(0);
  expect(glRecording.contextCount).toBe(0);
}

describe('the preview', () => {
  test('animates the sample jacket with no controller', async () => {
    await launchApp('bluetooth-off');
    const initialDots = getDots();

    await advanceTime(500);

    expectText('Sample jacket');
    expect(getDots()).toHaveLength(120);
    expect(getDots()).not.toEqual(initialDots);
  });

  test.each([60, 90, 120])('draws 30 frames a second on a %i Hz display', async (refreshRateHz) => {
    display.refreshRateHz = refreshRateHz;
    await launchApp('json');

    const frames = await recordFrames(4000);

    expect(frames.length / 4).toBeCloseTo(30, 0);
  });

  test('holds one GL context after several tabs were visited', async () => {
    await launchApp('json');

    await openTab('Bike');
    await openTab('Live');

    expect(glRecording.contextCount).toBe(1);
  });

  test('pauses on a tab that does not show it', async () => {
    await launchApp('json');

    await openTab('Settings');

    await expectPreviewPaused();
  });

  test.each(['inactive', 'background'] as const)('pauses until the app is no longer %s', async (appState) => {
    const { system } = await launchApp('json');

    await actAndSettle(() => system.setAppState(appState));
    await expectPreviewPaused();

    await actAndSettle(() => system.setAppState('active'));
    expect(getDots()).toHaveLength(120);
  });

  test('pauses under the touch lock', async () => {
    await launchApp('json');
    await startMusic();

    await pressButtons('Touch lock');

    await expectPreviewPaused();
  });

  test('has no LEDs once the last layout is deleted, until the sample is asked for', async () => {
    await launchApp('json', { layouts: [createSymmetricLayout('Bomber', 10, 10)] });
    await runLayoutAction('Bomber', 'Delete');
    await pressButtons('Delete layout');

    await openTab('Effects');
    expectText(/^No layout/);
    await expectPreviewPaused();

    await pressButtons('Show sample');
    expect(getDots()).toHaveLength(120);
  });
});

describe('React does not render', () => {
  test('while the preview and the thumbnails run', async () => {
    await launchApp('json');
    expect(await isThumbnailAnimating(getRows()[0])).toBe(true);

    expect(await countCommits(3000)).toBe(0);
    expect(getDots()).toHaveLength(120);
  });

  test('while audio frames reach the controller', async () => {
    const { controller } = await launchApp('json');
    await startMusic();
    controller.clearWrites();

    expect(await countCommits(3000)).toBe(0);
    expect(getWriteTexts(controller, /"audio"/).length).toBeGreaterThan(50);
  });
});

describe('a thumbnail', () => {
  test('is still under Reduce Motion', async () => {
    display.isMotionReduced = true;
    await launchApp('json');

    expect(await isThumbnailAnimating(getRows()[0])).toBe(false);
  });

  test('is still while its row is off screen, and animates once a search brings it on screen', async () => {
    await launchApp('json');
    await chooseOptions('Arcade');
    const [lastRow] = getRows().slice(-1);
    const title = getFirstText(lastRow);
    expect(await isThumbnailAnimating(lastRow)).toBe(false);

    await fillField(/^Search/, title);

    expect(await isThumbnailAnimating(getControl('radio', title))).toBe(true);
  });

  test('animates when a search replaces one row with another', async () => {
    await launchApp('json');
    await chooseOptions('Arcade');
    await fillField(/^Search/, 'Dreamcast');

    await fillField(/^Search/, 'GameCube');

    expect(await isThumbnailAnimating(getRows()[0])).toBe(true);
  });
});
