import type { Characteristic } from '../../bluetooth/transport';

const formatUuid = (index: number) => `524a4b31-000${index}-4c41-4237-000000000000`;
const serviceUuid = formatUuid(0);

export const COMMAND: Characteristic = { serviceUuid, uuid: formatUuid(1) };
export const LIVE: Characteristic = { serviceUuid, uuid: formatUuid(2) };
export const STATUS: Characteristic = { serviceUuid, uuid: formatUuid(3) };
export const LAYOUT: Characteristic = { serviceUuid, uuid: formatUuid(4) };
