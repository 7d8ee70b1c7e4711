import type { Advertisement } from '../bluetooth/transport';
import type { NearbyController } from './link-types';
import { SUPPORTED_PROTOCOLS } from './supported-protocols';

export const UNNAMED_CONTROLLER = 'Jacket controller';

/** Lowercase name prefixes of common LED controllers that run other firmware. */
const OTHER_FIRMWARE_PREFIXES = [
  'elk-',
  'melk',
  'ledble',
  'led-',
  'ble-led',
  'lednet',
  'ledblue',
  'triones',
  'qhm-',
  'dream~',
  'sp1',
  'sp6',
  'ihoment_',
  'gbk_',
  'wled',
];
const WEAKEST_RSSI = -128;

function isCompatible({ serviceUuids }: Advertisement): boolean {
  return SUPPORTED_PROTOCOLS.some(({ commandCharacteristic }) =>
    serviceUuids.includes(commandCharacteristic.serviceUuid),
  );
}

export function createNearbyController({ id, name, rssi }: Advertisement): NearbyController {
  return { id, name: name || UNNAMED_CONTROLLER, rssi };
}

/** Strongest signal first. */
export function listCompatibleControllers(devices: Advertisement[]): NearbyController[] {
  return devices
    .filter(isCompatible)
    .map(createNearbyController)
    .sort((first, second) => (second.rssi ?? WEAKEST_RSSI) - (first.rssi ?? WEAKEST_RSSI));
}

export function findOtherFirmwareName(devices: Advertisement[]): string | undefined {
  return devices
    .flatMap(({ name }) => name ?? [])
    .find((name) => OTHER_FIRMWARE_PREFIXES.some((prefix) => name.toLowerCase().startsWith(prefix)));
}
