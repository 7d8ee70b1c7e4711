import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createLayout, createSymmetricLayout } from '../../dev/sample-records';
import { chooseOptions, fillField, getControl, openTab, pressButtons, pressControl } from './support/actions';
import { launchApp, type LaunchedApp } from './support/app';
import { expectNoText, expectText } from './support/assertions';
import { runLayoutAction, startNewLayout } from './support/flows';
import { getFirstText } from './support/list';
import { getDots } from './support/preview';

const LAYOUTS = [
  createSymmetricLayout('Bomber', 10, 10, { updatedAt: '2027-01-03T00:00:00.000Z' }),
  createSymmetricLayout('Older shell', 5, 5, { isActive: false, updatedAt: '2027-01-01T00:00:00.000Z' }),
  createSymmetricLayout('Newer shell', 8, 8, { isActive: false, updatedAt: '2027-01-02T00:00:00.000Z' }),
];

async function launchAndRun(layoutName: string, action: string): Promise<LaunchedApp> {
  const app = await launchApp('json', { layouts: LAYOUTS });
  await runLayoutAction(layoutName, action);
  return app;
}

/** Throws unless exactly one layout is active. */
function getActiveLayoutName(): string {
  return getFirstText(getControl('button', 'Active'));
}

describe('the list', () => {
  test('Set active moves the preview to that layout', async () => {
    await launchAndRun('Older shell', 'Set active');
    expect(getActiveLayoutName()).toBe('Older shell');

    await openTab('Effects');

    expect(getDots()).toHaveLength(20);
  });

  test('a new layout from the sample jacket becomes the active one', async () => {
    await launchApp('json', { layouts: LAYOUTS });

    await startNewLayout('Start from the sample jacket');
    await pressButtons('Save');

    expect(getControl('button', 'Active')).toHaveTextContent(/^My jacket120 LEDs · 4 zones/);
  });

  test('a duplicate does not become active', async () => {
    await launchAndRun('Bomber', 'Duplicate');

    expect(getControl('button', 'Bomber copy')).toHaveTextContent(/40 LEDs · 4 zones/);
    expect(getActiveLayoutName()).toBe('Bomber');
  });

  test('an edit survives a restart and does not activate the layout', async () => {
    const { restart } = await launchAndRun('Older shell', 'Edit');
    await fillField('Layout name', 'Rain shell');
    await pressButtons('Save');

    await restart();

    await openTab('Settings');
    expectText('Rain shell');
    expectNoText('Older shell');
    expect(getActiveLayoutName()).toBe('Bomber');
  });

  test('deleting the active layout activates the newest remaining one', async () => {
    await launchAndRun('Bomber', 'Delete');

    await pressButtons('Delete layout');

    expectNoText('Bomber');
    expect(getActiveLayoutName()).toBe('Newer shell');
  });

  test('a deletion that is not confirmed keeps the layout', async () => {
    await launchAndRun('Bomber', 'Delete');

    await pressButtons('Keep it');

    expect(getActiveLayoutName()).toBe('Bomber');
  });
});

describe('the editor', () => {
  test('closes without a question when nothing has changed', async () => {
    await launchAndRun('Bomber', 'Edit');

    await pressButtons('Back');

    expect(getActiveLayoutName()).toBe('Bomber');
  });

  test('keeps the typed text after Keep editing', async () => {
    await launchAndRun('Bomber', 'Edit');
    await fillField('Layout name', 'Unsaved');

    await pressButtons('Back', 'Keep editing');

    expect(screen.getByLabelText('Layout name')).toHaveDisplayValue('Unsaved');
  });

  test('saves nothing after Discard', async () => {
    await launchAndRun('Bomber', 'Edit');
    await fillField('Layout name', 'Unsaved');

    await pressButtons('Back', 'Discard');

    expect(getActiveLayoutName()).toBe('Bomber');
  });

  test('refuses each invalid total with a message, and keeps the typed text', async () => {
    await launchAndRun('Bomber', 'Edit');

    for (const [text, message] of [
      ['', 'Enter a number.'],
      ['-4', 'Use 1 or more.'],
      ['40.5', 'Use a whole number.'],
      ['40 LEDs', 'Use digits only.'],
      ['99999999999999999999', 'Use 1500 or less.'],
    ]) {
      await fillField('Total LEDs', text);
      await pressButtons('Save');
      expectText(message);
      expect(screen.getByLabelText('Total LEDs').props.value).toBe(text);
    }
  });

  test('names the zone that runs past the end of the strip', async () => {
    await launchAndRun('Bomber', 'Edit');

    await pressButtons('Decrease Total LEDs', 'Save');

    expectText('Right sleeve ends at LED 39, but the strip ends at LED 38.');
  });

  test('refuses a layout with no lit zone', async () => {
    await launchApp('json', { layouts: [createLayout('Scarf', [['collar', 12]])] });
    await runLayoutAction('Scarf', 'Edit');

    await pressControl('switch', 'Collar lit');
    await pressButtons('Save');

    expectText('At least one zone must be lit.');
  });

  test('starts a new zone where the last one ends', async () => {
    await launchAndRun('Bomber', 'Edit');

    await pressButtons('Add zone');

    expect(screen.getByLabelText('Start index')).toHaveDisplayValue('40');
  });
});

describe('the battery estimate', () => {
  async function openEstimate(ledCount: number): Promise<void> {
    const settings = { effectId: 'basic.solid', colorHex: '#FFFFFF', brightness: 100 };
    await launchApp('ledlink', { settings, layouts: [createLayout('Strip', [['leftFront', ledCount]])] });
    await openTab('Settings');
    await pressButtons('Battery estimate');
  }

  test('gives the draw of the current effect', async () => {
    await openEstimate(40);

    // 40 LEDs × (1 mA + 3 channels × 12 mA)
    expectText('1.5 A');
    expectNoText(/will dim it/);
  });

  test('doubles the hours for a power bank of twice the size', async () => {
    const readHours = () => parseFloat(getFirstText(screen.getByText(/^[\d.]+ h$/)));
    await openEstimate(40);
    const initialHours = readHours();

    await chooseOptions('20,000');

    expect(readHours() / initialHours).toBeCloseTo(2, 1);
  });

  test('says when the controller will dim the jacket', async () => {
    await openEstimate(100);

    expectText(/needs 3\.7 A\. The controller will dim it to stay under 2\.0 A/);
  });
});

test('Undo restores a removed zone', async () => {
  await launchAndRun('Bomber', 'Edit');
  await pressButtons('Left front', 'Remove zone');
  expectNoText('10–19 · shoulder to hem');

  await pressButtons('Undo');

  expectText('10–19 · shoulder to hem');
});

test('a stepper brings a number past the limit to that limit', async () => {
  await launchAndRun('Bomber', 'Edit');
  await fillField('Total LEDs', '1600');

  await pressButtons('Decrease Total LEDs');

  expect(screen.getByLabelText('Total LEDs')).toHaveDisplayValue('1500');
});
