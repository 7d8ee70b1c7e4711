import {
  createVolatileMemory,
  createWriteLog,
  readVolatileMemory,
  resolveShown,
  type FakeController,
  type FakeSettings,
} from './controller';
import { decodeJsonMessage, type JsonMessage, type LayoutChunk } from './json-messages';
import { createPeripheral, expandUuid, type PeripheralOptions, type WriteResponse } from './peripheral';

const SERVICE_UUID = '69a90000-3751-427f-9edc-82f7d77cc3ab';
const COMMAND = { serviceUuid: SERVICE_UUID, uuid: '69a90001-3751-427f-9edc-82f7d77cc3ab' };
const REPLY = { serviceUuid: SERVICE_UUID, uuid: '69a90002-3751-427f-9edc-82f7d77cc3ab' };
const FIRMWARE_VERSION = { serviceUuid: expandUuid('180a'), uuid: expandUuid('2a26') };

const BOOT_SETTINGS: FakeSettings<string | null> = {
  effect: null,
  colorHex: null,
  brightness: 60,
  speed: 40,
  isPowerOn: true,
};

type JsonLayout = {
  totalLeds: number;
  stripType: string;
  colorOrder: string;
  zones: { part: string; start: number; count: number; reversed: boolean; lit: boolean }[];
};

type FakeJsonController = FakeController<string | null, JsonLayout | null>;

/** A `firmwareVersion` of null leaves out the Device Information service. */
export function createFakeJsonController({
  firmwareVersion = '1.4.0',
  ...options
}: PeripheralOptions & { firmwareVersion?: string | null } = {}): FakeJsonController {
  const { addWrite, getWrites, clearWrites } = createWriteLog();
  let settings = BOOT_SETTINGS;
  let memory = createVolatileMemory();
  let layout: JsonLayout | null = null;
  let transfer: { layout: JsonLayout; chunkCount: number; chunks: JsonLayout['zones'][] } | null = null;
  let lastReplyAtMs = 0;

  /** Repeating the latest chunk is allowed, because the app retries when a reply is lost. */
  function applyLayoutChunk(chunk: LayoutChunk): boolean {
    if (chunk.i === 0 && 'leds' in chunk) {
      const header = { totalLeds: chunk.leds, stripType: chunk.strip, colorOrder: chunk.order, zones: [] };
      transfer = { layout: header, chunkCount: chunk.n, chunks: [[]] };
    } else if ('z' in chunk && transfer?.chunkCount === chunk.n) {
      if (chunk.i !== transfer.chunks.length && chunk.i !== transfer.chunks.length - 1) return false;
      transfer.chunks[chunk.i] = chunk.z.map(([part, start, count, reversed, lit]) => ({
        part,
        start,
        count,
        reversed: reversed === 1,
        lit: lit === 1,
      }));
    } else {
      return false;
    }
    if (chunk.i === chunk.n - 1) layout = { ...transfer.layout, zones: transfer.chunks.flat() };
    return true;
  }

  function applyMessage(message: JsonMessage): boolean {
    switch (message.t) {
      case 'fx': {
        const { id: effect, c: colorHex = null, b: brightness, s: speed } = message;
        settings = { ...settings, effect, colorHex, brightness, speed };
        break;
      }
      case 'bike':
        memory.isBraking.set(message.m === 'brake');
        memory.turn.set(message.m === 'brake' ? 'off' : message.m);
        break;
      case 'layout':
        return applyLayoutChunk(message);
      case 'test':
        if (message.p === 'range')
          memory.test = { pattern: 'range', first: message.first, last: message.last };
        else memory.test = message.p === 'off' ? null : { pattern: message.p };
        break;
      case 'hr':
        memory.bpm.set(message.bpm);
        break;
      case 'audio':
        memory.audio.set({ level: message.lv, bands: message.bands ?? null, isBeat: message.beat ?? false });
        break;
      case 'power':
        settings = { ...settings, isPowerOn: message.on };
        break;
    }
    return true;
  }

  function sendRawReply(bytes: Uint8Array) {
    peripheral.radio.getLink()?.notify(REPLY, bytes);
  }

  /** Replies keep the order of the writes, also if `acknowledgementDelayMs` falls between two of them. */
  function scheduleReply(ok: boolean) {
    const nowMs = performance.now();
    lastReplyAtMs = Math.max(lastReplyAtMs, nowMs + peripheral.getConditions().acknowledgementDelayMs);
    const reply = new TextEncoder().encode(JSON.stringify({ ok }));
    peripheral.radio.getLink()?.timers.startTimeout(() => sendRawReply(reply), lastReplyAtMs - nowMs);
  }

  function receiveCommand(bytes: Uint8Array): WriteResponse {
    addWrite(bytes, new TextDecoder().decode(bytes));
    const { isSilent, isRejecting } = peripheral.getConditions();
    if (!isSilent) {
      const message = isRejecting ? null : decodeJsonMessage(bytes);
      scheduleReply(message !== null && applyMessage(message));
    }
    return { type: 'success', delayMs: 0 };
  }

  const deviceInformation =
    firmwareVersion === null
      ? []
      : [{ ...FIRMWARE_VERSION, read: () => new TextEncoder().encode(firmwareVersion) }];

  const peripheral = createPeripheral(
    { id: 'json-controller', name: 'Night Rider', acknowledgementDelayMs: 15, ...options },
    {
      advertisedServiceUuid: SERVICE_UUID,
      characteristics: [{ ...COMMAND, write: receiveCommand }, REPLY, ...deviceInformation],
      onDisconnect() {
        transfer = null;
        lastReplyAtMs = 0;
      },
      onPowerLoss() {
        settings = BOOT_SETTINGS;
        memory = createVolatileMemory();
      },
    },
  );

  function getState(): ReturnType<FakeJsonController['getState']> {
    const volatileState = readVolatileMemory(memory);
    const shown = resolveShown(volatileState, settings.isPowerOn && peripheral.isPowered());
    return { ...settings, ...volatileState, shown, layout };
  }

  return { ...peripheral, protocol: 'json', getState, getWrites, clearWrites, sendRawReply };
}
