import {
  createFakeHeartRateSensor,
  createFakeJsonController,
  createFakeLedlinkController,
  createFakeOtherController,
} from './fakes/bluetooth';
import { createFakeDevices, type FakeDevices } from './fakes/fake-devices';
import {
  createFavourites,
  createLayout,
  createManyRecords,
  createSymmetricLayout,
  storeRecords,
} from './sample-records';

type ScenarioStep = (devices: FakeDevices) => void;

/** A steady ride with one stop in it. One speed in m/s a second. */
const RIDE_SPEEDS = [...Array<number>(20).fill(6.7), 4.5, 2.4, 0.8, 0, 0, 1.5, 3, 4.5, 5.8];

const FESTIVAL_BOMBER = createSymmetricLayout('Festival bomber', 40, 32);

function addJacket({ bluetooth }: FakeDevices) {
  bluetooth.addPeripheral(createFakeJsonController());
}

function addLedlinkJacket({ bluetooth }: FakeDevices) {
  bluetooth.addPeripheral(createFakeLedlinkController());
}

function addSensorsAndRide({ bluetooth, location }: FakeDevices) {
  bluetooth.addPeripheral(createFakeHeartRateSensor());
  bluetooth.addPeripheral(createFakeHeartRateSensor({ kind: 'watch', bpm: 128 }));
  location.replay(
    RIDE_SPEEDS.map((speedMps) => ({ speedMps })),
    { isLooping: true },
  );
}

function grantPermissions({ location, microphone }: FakeDevices) {
  location.setPermission('granted');
  microphone.setPermission('granted');
}

function denyPermissions({ location, microphone }: FakeDevices) {
  location.setPermission('denied');
  microphone.setPermission('denied');
}

function addRecords(records: Parameters<typeof storeRecords>[1]): ScenarioStep {
  return ({ storage }) => storeRecords(storage, records);
}

const addOwnerRecords = addRecords({
  settings: { effectId: 'console.n64' },
  layouts: [FESTIVAL_BOMBER, createSymmetricLayout('Commuter shell', 24, 18, { isActive: false })],
  favourites: createFavourites([
    ['Main stage', 'theme.synthwave'],
    ['Green comet', 'basic.comet', '#00FF88'],
    ['Player one', 'console.n64'],
    ['Campfire', 'theme.fire'],
    ['Parade', 'holiday.pride'],
  ]),
});

function addCrowd({ bluetooth }: FakeDevices) {
  bluetooth.addPeripheral(createFakeLedlinkController({ id: 'C4:DE:E2:10:7A:31', rssi: -68 }));
  bluetooth.addPeripheral(createFakeLedlinkController({ id: 'C4:DE:E2:55:0B:9E', rssi: -88 }));
}

function addUnreadableRecord({ storage }: FakeDevices) {
  storage.entries.set('layout/damaged', '{"version":1,"record":{"name":"Fest');
}

function failFirstLaunch({ system }: FakeDevices) {
  const { watchAppState } = system;
  system.watchAppState = () => {
    system.watchAppState = watchAppState;
    throw new Error('The unexpected-error scenario fails the first call of watchAppState');
  };
}

const DARK_ZONES_LAYOUT = createLayout('Half lit', [
  ['leftSleeve', 33],
  ['leftFront', 27],
  ['rightFront', 27, false],
  ['rightSleeve', 33, false],
]);
const REAR_VIEW_LAYOUT = createLayout('Every part', [
  ['leftSleeve', 33],
  ['leftFront', 27],
  ['leftFront', 27],
  ['back', 12],
  ['other', 18],
  ['rightFront', 27],
  ['rightSleeve', 33],
  ['collar', 12],
]);

/** The state of the phone and its surroundings at launch. */
export const SCENARIOS = {
  json: [addJacket, addSensorsAndRide],
  ledlink: [addLedlinkJacket, addSensorsAndRide],
  'ledlink-legacy': [
    ({ bluetooth }) => bluetooth.addPeripheral(createFakeLedlinkController({ isLegacyBuild: true })),
  ],
  owner: [addJacket, addSensorsAndRide, grantPermissions, addOwnerRecords],
  'ledlink-owner': [addLedlinkJacket, addSensorsAndRide, grantPermissions, addOwnerRecords],
  'nothing-nearby': [],
  'several-controllers': [addJacket, addCrowd],
  'other-firmware': [({ bluetooth }) => bluetooth.addPeripheral(createFakeOtherController())],
  'bluetooth-off': [addJacket, ({ bluetooth }) => bluetooth.setAvailability('off')],
  'bluetooth-denied': [addJacket, ({ bluetooth }) => bluetooth.setAvailability('permissionDenied')],
  'bluetooth-unsupported': [({ bluetooth }) => bluetooth.setAvailability('unsupported')],
  'location-services-off': [addJacket, ({ bluetooth }) => bluetooth.setAvailability('locationOff')],
  'permissions-denied': [addJacket, denyPermissions],
  'approximate-location': [addJacket, ({ location }) => location.setPermission('approximate')],
  'no-layout': [addJacket, addRecords({ settings: { isSampleJacketShown: false } })],
  'dark-zones': [addJacket, addRecords({ layouts: [DARK_ZONES_LAYOUT] })],
  'rear-view': [addLedlinkJacket, addRecords({ layouts: [REAR_VIEW_LAYOUT] })],
  '1500-leds': [addLedlinkJacket, addRecords({ layouts: [createSymmetricLayout('Dense', 460, 290)] })],
  'many-records': [addJacket, ({ storage }) => storeRecords(storage, createManyRecords(50, 500))],
  'damaged-record': [addJacket, addOwnerRecords, addUnreadableRecord],
  'storage-unreadable': [addJacket, addOwnerRecords, ({ storage }) => (storage.faults.isReadFailing = true)],
  'unexpected-error': [addJacket, failFirstLaunch],
} satisfies Record<string, ScenarioStep[]>;

export type ScenarioName = keyof typeof SCENARIOS;

export function createScenarioDevices(name: ScenarioName): FakeDevices {
  const devices = createFakeDevices();
  for (const applyStep of SCENARIOS[name]) applyStep(devices);
  return devices;
}
