import { createWriteLog, resolveShown, type FakeController } from './controller';
import { createLedlinkFirmware, type DecodedWrite } from './ledlink-firmware';
import { encodeLayoutRead, type LedlinkSegment } from './ledlink-layout';
import {
  createPeripheral,
  type PeripheralLink,
  type PeripheralOptions,
  type WriteResponse,
} from './peripheral';

const createUuid = (index: number) => `524a4b31-000${index}-4c41-4237-000000000000`;
const SERVICE_UUID = createUuid(0);
const COMMAND = { serviceUuid: SERVICE_UUID, uuid: createUuid(1) };
const LIVE = { serviceUuid: SERVICE_UUID, uuid: createUuid(2) };
const STATUS = { serviceUuid: SERVICE_UUID, uuid: createUuid(3) };
const LAYOUT = { serviceUuid: SERVICE_UUID, uuid: createUuid(4) };

const LAST_EFFECT_NUMBER = 119;
const LAST_LEGACY_EFFECT_NUMBER = 30;
const STATUS_POLL_INTERVAL_MS = 100;
const STATUS_REPEAT_INTERVAL_MS = 5000;

type FakeLedlinkController = FakeController<number, readonly LedlinkSegment[]>;

/** With `isLegacyBuild` there is no layout characteristic, and arcade effects are ignored. */
export function createFakeLedlinkController({
  isLegacyBuild = false,
  ...options
}: PeripheralOptions & { isLegacyBuild?: boolean } = {}): FakeLedlinkController {
  const { addWrite, getWrites, clearWrites } = createWriteLog();
  const firmware = createLedlinkFirmware(isLegacyBuild ? LAST_LEGACY_EFFECT_NUMBER : LAST_EFFECT_NUMBER);

  function createWriteHandler(decode: (bytes: Uint8Array) => DecodedWrite) {
    return (bytes: Uint8Array): WriteResponse => {
      const { text, apply } = decode(bytes);
      addWrite(bytes, text);
      const { isSilent, isRejecting, acknowledgementDelayMs } = peripheral.getConditions();
      if (isSilent) return { type: 'none' };
      if (isRejecting) return { type: 'error', delayMs: acknowledgementDelayMs };
      apply();
      return { type: 'success', delayMs: acknowledgementDelayMs };
    };
  }

  function startStatusNotifications(link: PeripheralLink) {
    let lastStatusText = '';
    let notifiedAtMs = -Infinity;
    link.timers.startInterval(() => {
      if (peripheral.getConditions().isSilent) return;
      const status = firmware.encodeStatus();
      const isRepeatDue = performance.now() - notifiedAtMs >= STATUS_REPEAT_INTERVAL_MS;
      if (status.join() === lastStatusText && !isRepeatDue) return;
      lastStatusText = status.join();
      notifiedAtMs = performance.now();
      link.notify(STATUS, status);
    }, STATUS_POLL_INTERVAL_MS);
  }

  const layoutCharacteristic = {
    ...LAYOUT,
    read: () => encodeLayoutRead(firmware.getState().layout),
    write: createWriteHandler(firmware.decodeLayoutOrTest),
    requiresWriteResponse: true,
  };

  const peripheral = createPeripheral(
    { id: 'ledlink-controller', name: 'ROGUE-LEDS', acknowledgementDelayMs: 15, ...options },
    {
      advertisedServiceUuid: SERVICE_UUID,
      usesScanResponse: true,
      advertisesWhileConnected: true,
      characteristics: [
        { ...COMMAND, write: createWriteHandler(firmware.decodeCommand) },
        { ...LIVE, write: createWriteHandler(firmware.decodeLiveData) },
        { ...STATUS, read: firmware.encodeStatus },
        ...(isLegacyBuild ? [] : [layoutCharacteristic]),
      ],
      onConnect: startStatusNotifications,
      onDisconnect: firmware.endTest,
      onPowerLoss: firmware.losePower,
    },
  );

  function getState(): ReturnType<FakeLedlinkController['getState']> {
    const state = firmware.getState();
    // On LEDLINK a test hides the brake and the signals.
    const shown = state.test ? 'test' : resolveShown(state, state.isPowerOn && peripheral.isPowered());
    return { ...state, shown };
  }

  return {
    ...peripheral,
    protocol: 'ledlink',
    getState,
    getWrites,
    clearWrites,
    sendRawReply: (bytes) => peripheral.radio.getLink()?.notify(STATUS, bytes),
  };
}
