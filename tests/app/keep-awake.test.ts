import { expect, test } from '@jest/globals';
import { createFavourites } from '../../dev/sample-records';
import { openTab, pressButtons } from './support/actions';
import { launchApp } from './support/app';
import { enableAutoBrake, launchOnBikeTab, tapBikeButton } from './support/bike';
import { startMusic, startTestPattern } from './support/flows';

async function startSignal(): Promise<void> {
  await openTab('Bike');
  await tapBikeButton('Left');
}

async function startAutoBrake(): Promise<void> {
  await openTab('Bike');
  await enableAutoBrake();
}

async function startPlaylist(): Promise<void> {
  await openTab('Favourites');
  await pressButtons('Play', 'Start playing');
}

test('the screen stays awake only while the Bike tab is open', async () => {
  const { system } = await launchOnBikeTab('json');
  expect(system.state.isKeptAwake).toBe(true);

  await openTab('Settings');

  expect(system.state.isKeptAwake).toBe(false);
});

test.each([
  ['a signal', startSignal],
  ['auto-brake', startAutoBrake],
  ['a Live mode', startMusic],
  ['a playlist', startPlaylist],
  ['a test pattern', () => startTestPattern('All white at 20%')],
])('the screen stays awake on any tab during %s', async (_activity, startActivity) => {
  const { system } = await launchApp('json', { favourites: createFavourites([['Campfire', 'theme.fire']]) });
  expect(system.state.isKeptAwake).toBe(false);

  await startActivity();
  await openTab('Effects');

  expect(system.state.isKeptAwake).toBe(true);
});
