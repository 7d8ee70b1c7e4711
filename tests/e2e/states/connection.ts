import {
  chooseOption,
  defineState,
  pressButtons,
  runInBrowser,
  setControllerConditions,
  waitForConnection,
  waitForText,
} from '../support/steps';

/** The bar with `barText`, and the sheet that it opens. */
function defineBarStates(name, scenario, barText, sheetText) {
  return [
    defineState(`${name}-bar`, scenario, waitForText(barText)),
    defineState(`${name}-sheet`, scenario, pressButtons(barText), waitForText(sheetText)),
  ];
}

const powerOffController = runInBrowser(() => globalThis.fakes.getController().powerOff());

export const CONNECTION_STATES = [
  ...defineBarStates('scanning', 'nothing-nearby', 'Scanning', 'Looking for your jacket'),
  ...defineBarStates('connected', 'json', 'Connected', 'Excellent'),
  ...defineBarStates('not-found', 'nothing-nearby', 'Not found', 'No jacket found'),
  ...defineBarStates('incompatible', 'other-firmware', 'This controller runs', 'ELK-BLEDOM'),
  ...defineBarStates('bluetooth-off', 'bluetooth-off', 'Bluetooth off', 'Bluetooth is off'),
  ...defineBarStates('permission-denied', 'bluetooth-denied', 'Bluetooth not allowed', 'Open Settings'),
  ...defineBarStates('unsupported', 'bluetooth-unsupported', 'No Bluetooth', 'This phone can’t connect'),
  ...defineBarStates('location-off', 'location-services-off', 'Location off', 'Location is off'),
  defineState('several-found', 'several-controllers', waitForText('Ends in 7A31')),
  defineState(
    'connecting',
    'several-controllers',
    waitForText('Controllers nearby'),
    powerOffController,
    pressButtons('Night Rider'),
    waitForText('Connecting to Night Rider'),
  ),
  defineState('older-firmware', 'ledlink-legacy', pressButtons('Connected'), waitForText('older LEDLINK')),
  defineState('reconnecting', 'json', waitForConnection(), powerOffController, waitForText('Reconnecting')),
  defineState('disconnected', 'json', pressButtons('Connected', 'Disconnect'), waitForText('carries on')),
  defineState(
    'no-reply-toast',
    'json',
    waitForConnection(),
    setControllerConditions({ isSilent: true }),
    chooseOption('Cyberpunk'),
    waitForText('didn’t answer'),
  ),
];
