import {
  chooseOption,
  defineState,
  openTab,
  pressButtons,
  runInBrowser,
  scrollToText,
  waitForText,
} from '../support/steps';

const startMusic = [openTab('Live'), pressButtons('Start listening')];
const openHeartbeat = [openTab('Live'), chooseOption('Heartbeat')];
const findSensors = [...openHeartbeat, pressButtons('Find sensor')];
const stopSensors = runInBrowser(() =>
  globalThis.fakes.getHeartRateSensors().forEach((sensor) => sensor.stopSending()),
);

export const LIVE_STATES = [
  defineState('music-primer', 'json', openTab('Live'), waitForText('dance to the music')),
  defineState('music-denied', 'permissions-denied', openTab('Live'), waitForText('Open Settings')),
  defineState('music-off', 'owner', openTab('Live'), waitForText('Microphone off')),
  defineState('music-listening', 'owner', ...startMusic, waitForText('Listening')),
  defineState(
    'music-silence',
    'owner',
    runInBrowser(() => globalThis.fakes.microphone.setVolume(0)),
    ...startMusic,
    waitForText('Waiting for music'),
  ),
  defineState('heartbeat-idle', 'json', ...openHeartbeat, waitForText('Wear your heartbeat')),
  defineState('heartbeat-searching', 'dark-zones', ...findSensors, waitForText('Searching for sensors')),
  defineState('heartbeat-none-found', 'dark-zones', ...findSensors, waitForText('No sensors found')),
  defineState('heartbeat-list', 'json', ...findSensors, waitForText('Forerunner')),
  defineState('heartbeat-sensor', 'json', ...findSensors, pressButtons('Polar'), scrollToText('From sensor')),
  defineState(
    'heartbeat-watch',
    'json',
    ...findSensors,
    pressButtons('Forerunner'),
    scrollToText('From watch'),
  ),
  defineState(
    'heartbeat-stale',
    'json',
    ...findSensors,
    pressButtons('Polar'),
    stopSensors,
    scrollToText('No heart rate'),
  ),
  defineState('heartbeat-bluetooth-off', 'bluetooth-off', ...findSensors, waitForText('Bluetooth is off')),
  defineState(
    'watch-help',
    'json',
    ...openHeartbeat,
    pressButtons('Which watches'),
    waitForText('Apple Watch'),
  ),
];

export const APP_STATES = [
  defineState('touch-lock', 'owner', ...startMusic, pressButtons('Touch lock'), waitForText('to unlock')),
  defineState('damaged-record', 'damaged-record', openTab('Settings'), waitForText('1 saved item')),
  defineState(
    'storage-unreadable',
    'storage-unreadable',
    pressButtons('Night Rider'),
    openTab('Settings'),
    waitForText('Read them again'),
  ),
  defineState(
    'write-failed',
    'json',
    openTab('Settings'),
    runInBrowser(() => (globalThis.fakes.storage.faults.isWriteFailing = true)),
    pressButtons('Units'),
    chooseOption('mph'),
    pressButtons('Close'),
    scrollToText('Save again'),
  ),
  defineState('unexpected-error', 'unexpected-error', waitForText('Something went wrong')),
];
