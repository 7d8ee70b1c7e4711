import { expect, test } from '@jest/globals';
import { createSymmetricLayout } from '../../../dev/sample-records';
import { chooseOptions, fillField, getControl, moveSlider, openTab, pressButtons } from '../support/actions';
import { launchApp } from '../support/app';
import { expectNoText, expectText } from '../support/assertions';
import { fillZoneRange, runLayoutAction, saveFavourite, startNewLayout } from '../support/flows';
import { getRows, getRowTitles, readWholeList } from '../support/list';
import { BLACK, getDots, RED } from '../support/preview';
import { swipeRowLeft } from '../support/swipe';

const NO_FAVOURITES = 'No favourites yet. Save one from Effects.';

function sortNames(names: string[]): string[] {
  return [...names].sort(new Intl.Collator('en', { numeric: true }).compare);
}

test('1. Empty start', async () => {
  await launchApp('bluetooth-off');
  expectText(/^Bluetooth off/);

  await openTab('Favourites');
  expectText(NO_FAVOURITES);

  await openTab('Settings');
  expectText('Add your jacket layout');
});

test('2. Arcade catalogue', async () => {
  await launchApp('nothing-nearby');
  await chooseOptions('Arcade');

  const entries = await readWholeList();

  const gamesIndex = entries.findIndex(({ text }) => text === 'Games · 44');
  const [consoles, games] = [entries.slice(0, gamesIndex), entries.slice(gamesIndex)].map((group) =>
    group.filter(({ role }) => role === 'radio').map(({ text }) => text),
  );
  expect(entries[0].text).toBe('Consoles · 45');
  expect(consoles).toHaveLength(45);
  expect(games).toHaveLength(44);
  expect(new Set([...consoles, ...games]).size).toBe(89);
  expect(consoles).toEqual(sortNames(consoles));
  expect(games).toEqual(sortNames(games));
});

test('3. Search', async () => {
  await launchApp('nothing-nearby');
  await chooseOptions('Arcade');

  await fillField(/^Search/, 'zzzzz');
  expectText('No effects match');
  expect(getRows()).toHaveLength(0);

  await pressButtons('Clear');
  expectNoText('No effects match');
  expect((await readWholeList()).filter(({ role }) => role === 'radio')).toHaveLength(89);
});

test('4. Layout create', async () => {
  const { storage } = await launchApp('nothing-nearby');
  await startNewLayout('Start from scratch');
  await fillField('Total LEDs', '120');
  await pressButtons('Add zone');
  await fillZoneRange(0, 60);
  await pressButtons('Done', 'Add zone');
  await fillZoneRange(50, 50);

  await pressButtons('Done', 'Save');
  expectText('Left sleeve and Left front overlap at LEDs 50–59.');
  expect(storage.entries.size).toBe(0);

  await pressButtons('Left front');
  await fillZoneRange(60, 60);
  await pressButtons('Done', 'Save');
  expect(getControl('button', 'My jacket')).toHaveTextContent(/120 LEDs · 2 zones.*Active/);
  expect(storage.entries.size).toBe(1);

  await openTab('Effects');
  expectNoText('Sample jacket');
  expect(getDots()).toHaveLength(120);
});

test('5. Dark zones', async () => {
  await launchApp('nothing-nearby', { layouts: [createSymmetricLayout('Bomber', 10, 10)] });
  await runLayoutAction('Bomber', 'Edit');
  await pressButtons('Left sleeve');
  await chooseOptions('Dark');
  await pressButtons('Done', 'Save');

  await openTab('Effects');
  await chooseOptions('Basic', 'Solid');
  await fillField('Hex colour', RED);
  await moveSlider('Brightness', 100);

  // The shader draws a dot grey when its lit flag is 0.
  expect(getDots()).toMatchObject([
    ...Array(10).fill({ isLit: false, colorHex: BLACK }),
    ...Array(30).fill({ isLit: true, colorHex: RED }),
  ]);
});

test('6. Favourites', async () => {
  await launchApp('nothing-nearby');
  await chooseOptions('Basic', 'Comet');
  await fillField('Hex colour', '#00FF88');
  await saveFavourite('Green comet');

  await openTab('Favourites');
  expect(getRowTitles()).toEqual(['Green comet']);
  expectNoText(NO_FAVOURITES);

  await swipeRowLeft('Green comet');
  await pressButtons('Delete');
  expectText(NO_FAVOURITES);
});
