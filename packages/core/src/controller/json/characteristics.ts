import { getBluetoothSigUuid } from '../../bluetooth/sig-uuid';
import type { Characteristic } from '../../bluetooth/transport';

const serviceUuid = '69a90000-3751-427f-9edc-82f7d77cc3ab';

export const COMMAND: Characteristic = { serviceUuid, uuid: '69a90001-3751-427f-9edc-82f7d77cc3ab' };
export const REPLY: Characteristic = { serviceUuid, uuid: '69a90002-3751-427f-9edc-82f7d77cc3ab' };
export const FIRMWARE_REVISION: Characteristic = {
  serviceUuid: getBluetoothSigUuid(0x180a),
  uuid: getBluetoothSigUuid(0x2a26),
};
