import { getBluetoothSigUuid } from '../bluetooth/sig-uuid';

export const HEART_RATE_SERVICE_UUID = getBluetoothSigUuid(0x180d);
export const MEASUREMENT = { serviceUuid: HEART_RATE_SERVICE_UUID, uuid: getBluetoothSigUuid(0x2a37) };
export const BODY_SENSOR_LOCATION = {
  serviceUuid: HEART_RATE_SERVICE_UUID,
  uuid: getBluetoothSigUuid(0x2a38),
};
