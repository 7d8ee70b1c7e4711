import { describe, expect, test } from '@jest/globals';
import { SETTINGS_KEY } from '@seamlight/core';
import { createScenarioDevices } from '../../dev/scenarios';
import { chooseOptions, getControl, openTab, pressButtons } from './support/actions';
import { launchApp, type LaunchedApp } from './support/app';
import { expectNoText, expectText } from './support/assertions';
import { runLayoutAction, saveFavourite } from './support/flows';
import { getRowTitles } from './support/list';

const DAMAGED_KEY = 'layout/damaged';
const LOAD_FAILURE_TOAST = /^Some saved data couldn’t be opened/;

describe('a damaged record', () => {
  test('is reported, and the other records load', async () => {
    await launchApp('damaged-record');
    expectText(LOAD_FAILURE_TOAST);

    await openTab('Settings');

    expectText(/^1 saved item couldn’t be opened/);
    expectText('Festival bomber');
    expectText('Commuter shell');
  });

  test('stays untouched while other layouts change', async () => {
    const { storage } = await launchApp('damaged-record');

    await runLayoutAction('Commuter shell', 'Set active');

    expect(storage.entries.get(DAMAGED_KEY)).toBe(
      createScenarioDevices('damaged-record').storage.entries.get(DAMAGED_KEY),
    );
  });

  test('is deleted when the user confirms', async () => {
    const { storage } = await launchApp('damaged-record');
    await openTab('Settings');

    await pressButtons('Delete unreadable data', 'Delete');

    expect(storage.entries.has(DAMAGED_KEY)).toBe(false);
    expectNoText(/saved item couldn’t be opened/);
  });
});

test('settings of a newer format are not written over', async () => {
  const newerSettings = JSON.stringify({ version: 2, record: {} });
  const app = await launchApp('json', {
    prepare: ({ storage }) => storage.entries.set(SETTINGS_KEY, newerSettings),
  });

  await pressButtons('Night Rider');
  await chooseOptions('Aurora');

  expect(app.storage.entries.get(SETTINGS_KEY)).toBe(newerSettings);
});

describe('after a failed read', () => {
  test('a controller is offered but not connected, because the remembered one is unknown', async () => {
    const { controller } = await launchApp('storage-unreadable');

    expect(getControl('button', 'Night Rider')).toBeOnTheScreen();
    expect(controller.isConnected()).toBe(false);
  });

  test('nothing is written over', async () => {
    const { storage } = await launchApp('storage-unreadable');

    await pressButtons('Night Rider');
    await chooseOptions('Aurora');

    expectText(LOAD_FAILURE_TOAST);
    expect(storage.entries).toEqual(createScenarioDevices('storage-unreadable').storage.entries);
  });

  test('reading again loads the records', async () => {
    const { storage } = await launchApp('storage-unreadable');
    await pressButtons('Close');
    await openTab('Settings');
    storage.faults.isReadFailing = false;

    await pressButtons('Read them again');

    expectText('Festival bomber');
    expectNoText(/couldn’t be read/);
  });
});

describe('a failed write', () => {
  async function failToSaveFavourite(): Promise<LaunchedApp> {
    const app = await launchApp('json');
    app.storage.faults.isWriteFailing = true;
    await saveFavourite('Main stage');
    return app;
  }

  test('is shown in a toast, whose Try again saves the change', async () => {
    const { storage, restart } = await failToSaveFavourite();
    expectText(/^Couldn’t save your changes/);

    storage.faults.isWriteFailing = false;
    await pressButtons('Try again');

    await restart();
    await openTab('Favourites');
    expect(getRowTitles()).toEqual(['Main stage']);
  });

  test('is shown in Settings until a retry succeeds', async () => {
    const { storage } = await failToSaveFavourite();
    await openTab('Settings');

    await pressButtons('Save again');
    expectText(/^Your latest changes aren’t saved/);

    storage.faults.isWriteFailing = false;
    await pressButtons('Save again');
    expectNoText(/^Your latest changes aren’t saved/);
  });
});
