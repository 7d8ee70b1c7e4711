import type { Unsubscribe } from '../../bluetooth/transport';
import { getUnlitSides } from '../../layout/summary';
import { areBytesEqual } from '../bytes';
import type { Transmission } from '../operation-scheduler';
import type { ControllerDetails, Driver, DriverContext, Protocol } from '../protocol';
import { COMMAND, LAYOUT, LIVE, STATUS } from './characteristics';
import { encodeAudioFrame, encodeBikeCommands, encodeSettings, encodeTest } from './commands';
import { decodeLayoutRead, encodeLayoutWrite, type StoredLayout } from './layout-codec';
import { countLeds, createImportedLayout, createSegments } from './segments';

/** The GATT response is the only acknowledgement. */
function createTransmission<Result>(result: Promise<Result>): Transmission<Result> {
  return { gattCompletion: result, result };
}

function createLedlinkDriver(context: DriverContext): Driver {
  const { connection, gatt, runJobStep } = context;
  const isLegacyBuild = !connection.hasCharacteristic(LAYOUT);
  let unsubscribe: Unsubscribe | undefined;
  /** A test ends on disconnect, so none needs ending until this connection has started one. */
  let hasStartedTest = false;

  function createDetails(stored: StoredLayout | null): ControllerDetails {
    return {
      firmwareVersion: null,
      isLegacyBuild,
      storedLedCount: stored && countLeds(stored.segments),
      currentLimitMa: stored?.currentLimitMa || null,
      unlitSides: stored && getUnlitSides(createImportedLayout(stored.segments)),
    };
  }

  async function readStoredLayout(): Promise<StoredLayout | 'noReply' | 'invalidReply'> {
    const bytes = await runJobStep(() => createTransmission(gatt.read(LAYOUT)));
    if (!bytes) return 'noReply';
    const stored = decodeLayoutRead(bytes);
    if (!stored) return 'invalidReply';
    context.onDetailsChange(createDetails(stored));
    return stored;
  }

  return {
    async open() {
      // The firmware's handshake includes the subscription, but a status acknowledges no command.
      unsubscribe = connection.subscribe(STATUS, () => {});
      if (!(await gatt.read(STATUS))) throw new Error('The LEDLINK status read failed or timed out');
      const layoutBytes = isLegacyBuild ? null : await gatt.read(LAYOUT);
      return createDetails(layoutBytes && decodeLayoutRead(layoutBytes));
    },
    encodeOutput(output) {
      const commands = encodeSettings(output, { isLegacyBuild });
      if (output.test !== null && !isLegacyBuild) hasStartedTest = true;
      return hasStartedTest ? [...commands, encodeTest(output.test)] : commands;
    },
    encodeStopCommands() {
      const commands = encodeBikeCommands({ isBraking: false, turnSignal: 'off' });
      return hasStartedTest ? [encodeTest(null), ...commands] : commands;
    },
    encodeAudioFrame,
    transmit({ characteristic, bytes }) {
      const writeBytes = characteristic === LIVE ? gatt.writeWithoutResponse : gatt.write;
      return createTransmission(writeBytes(characteristic, bytes));
    },
    async sendLayout(layout, onProgress) {
      const bytes = encodeLayoutWrite(createSegments(layout));
      onProgress(0);
      const failure = await runJobStep(() => createTransmission(gatt.write(LAYOUT, bytes)));
      if (failure) return failure;
      onProgress(0.5);
      // The firmware drops an invalid layout without an error.
      const stored = await readStoredLayout();
      if (typeof stored === 'string') return stored;
      if (!areBytesEqual(encodeLayoutWrite(stored.segments), bytes)) return 'readBackMismatch';
      onProgress(1);
      return null;
    },
    async importLayout() {
      const stored = isLegacyBuild ? 'unsupported' : await readStoredLayout();
      if (typeof stored === 'string') return { layout: null, failure: stored };
      return { layout: createImportedLayout(stored.segments) };
    },
    close: () => unsubscribe?.(),
  };
}

export const LEDLINK_PROTOCOL: Protocol = {
  name: 'ledlink',
  commandCharacteristic: COMMAND,
  // The firmware saves the other settings to flash, and a repeated turn restarts its sweep.
  probeKey: 'brake',
  createDriver: createLedlinkDriver,
};
