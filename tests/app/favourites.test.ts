import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createFavourites } from '../../dev/sample-records';
import {
  chooseOptions,
  fillField,
  moveSlider,
  openTab,
  performAccessibilityAction,
  pressButtons,
} from './support/actions';
import { launchApp, type LaunchedApp } from './support/app';
import { expectNoText, expectText } from './support/assertions';
import { saveFavourite } from './support/flows';
import { getRowTitles } from './support/list';
import { layOutSwipeableRow, swipeRowLeft } from './support/swipe';
import { advanceTime, collectSamples } from './support/time';

const FAVOURITES = createFavourites([
  ['Campfire', 'theme.fire'],
  ['Green comet', 'basic.comet', '#00FF88'],
  ['Parade', 'holiday.pride'],
]);
const NAMES = FAVOURITES.map(({ name }) => name);
const EFFECT_IDS = FAVOURITES.map(({ effectId }) => effectId);

async function launchOnFavouritesTab(): Promise<LaunchedApp> {
  const app = await launchApp('json', { favourites: FAVOURITES });
  await openTab('Favourites');
  return app;
}

describe('a favourite', () => {
  test('restores the effect, color, brightness and speed that were saved', async () => {
    const settings = { effectId: 'basic.comet', colorHex: '#00FF88', brightness: 30, speed: 70 };
    const { controller } = await launchApp('json', { settings });
    await saveFavourite('Saved look');
    await pressButtons('Red');
    await chooseOptions('Solid');
    await moveSlider('Brightness', 100);
    await moveSlider('Speed', 10);

    await openTab('Favourites');
    await chooseOptions('Saved look');

    const { effectId: effect, ...values } = settings;
    expect(controller.getState()).toMatchObject({ effect, ...values });
  });

  test('keeps a new name after a restart', async () => {
    const { restart } = await launchOnFavouritesTab();
    await swipeRowLeft('Campfire');
    await pressButtons('Rename');
    await fillField('Name', '  Bonfire ');
    await pressButtons('Save');

    await restart();

    await openTab('Favourites');
    expect(getRowTitles()).toEqual(['Bonfire', 'Green comet', 'Parade']);
  });

  test('returns to its position when its deletion is undone', async () => {
    await launchOnFavouritesTab();
    await swipeRowLeft('Green comet');
    await pressButtons('Delete');
    expect(getRowTitles()).toEqual(['Campfire', 'Parade']);

    await pressButtons('Undo');

    expect(getRowTitles()).toEqual(NAMES);
  });

  test('can be deleted without a swipe', async () => {
    await launchOnFavouritesTab();
    await layOutSwipeableRow('Parade');

    await pressButtons('Rename or delete Parade', 'Delete');

    expect(getRowTitles()).toEqual(['Campfire', 'Green comet']);
  });

  test('can be renamed with a screen reader', async () => {
    await launchOnFavouritesTab();

    await performAccessibilityAction('radio', 'Parade', 'rename');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Parade');
  });

  test('can be deleted with a screen reader', async () => {
    await launchOnFavouritesTab();

    await performAccessibilityAction('radio', 'Parade', 'delete');

    expect(getRowTitles()).toEqual(['Campfire', 'Green comet']);
  });
});

describe('the name', () => {
  test('is prefilled with the effect name', async () => {
    await launchApp('json');

    await pressButtons('Save as favourite');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Synthwave');
  });

  test.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(31), 'Use 30 characters or fewer.'],
  ])('%j is refused and stays in the field', async (name, message) => {
    const { storage } = await launchApp('nothing-nearby');

    await saveFavourite(name);

    expectText(message);
    expect(screen.getByLabelText('Name').props.value).toBe(name);
    expect(storage.entries.size).toBe(0);
  });

  test('may have 30 emoji', async () => {
    const name = '👩‍🎤'.repeat(30);
    await launchApp('json');

    await saveFavourite(name);

    await openTab('Favourites');
    expect(getRowTitles()).toEqual([name]);
  });
});

describe('the playlist', () => {
  const INTERVAL_MS = 15_000;

  async function startPlaylist(order: 'In order' | 'Shuffled') {
    const { controller } = await launchOnFavouritesTab();
    await pressButtons('Play');
    await chooseOptions(order, '15 s');
    await pressButtons('Start playing');
    return () => controller.getState().effect;
  }

  test('cycles in order at the chosen interval', async () => {
    const getEffectId = await startPlaylist('In order');

    await advanceTime(INTERVAL_MS - 1000);
    const firstId = getEffectId();
    const laterIds = await collectSamples(3, INTERVAL_MS, getEffectId);

    expect([firstId, ...laterIds]).toEqual([...EFFECT_IDS, EFFECT_IDS[0]]);
  });

  test('when shuffled, picks at random among the favourites not yet played', async () => {
    const getEffectId = await startPlaylist('Shuffled');
    const remainingIds = EFFECT_IDS.filter((effectId) => effectId !== getEffectId());
    const random = jest.spyOn(Math, 'random').mockReturnValue(0.99);

    const laterIds = await collectSamples(2, INTERVAL_MS, getEffectId);

    random.mockRestore();
    expect(laterIds).toEqual(remainingIds.reverse());
  });

  test('stays on the current favourite after Stop', async () => {
    const getEffectId = await startPlaylist('In order');

    await pressButtons('Next favourite', 'Stop playing');
    await advanceTime(INTERVAL_MS);

    expect(getEffectId()).toBe('basic.comet');
  });

  test('ends when the user picks something else', async () => {
    const getEffectId = await startPlaylist('In order');

    await chooseOptions('Parade');
    await advanceTime(INTERVAL_MS);

    expectNoText('Playing');
    expect(getEffectId()).toBe('holiday.pride');
  });
});
