import type { Unsubscribe } from '../../bluetooth/transport';
import type { WriteResult } from '../gatt-client';
import type { Transmission } from '../operation-scheduler';
import type { Driver, DriverContext, Protocol } from '../protocol';
import { COMMAND, FIRMWARE_REVISION, REPLY } from './characteristics';
import {
  decodeFirmwareVersion,
  decodeReply,
  encodeAudioFrame,
  encodeLayoutChunks,
  encodeOutput,
  encodeStopCommands,
} from './messages';
import { createReplyTracker } from './reply-tracker';

function createJsonDriver({ connection, gatt, timers, runJobStep, requestResync }: DriverContext): Driver {
  let unsubscribe: Unsubscribe | undefined;
  let mismatchCount = 0;
  const replies = createReplyTracker(timers, () => {
    mismatchCount += 1;
    requestResync();
  });

  function transmitBytes(bytes: Uint8Array, { isLive }: { isLive: boolean }): Transmission<WriteResult> {
    const { result, reportWriteFailure } = replies.expectReply(isLive);
    const gattCompletion = gatt.write(COMMAND, bytes).then((failure) => {
      if (failure) reportWriteFailure(failure);
    });
    return { gattCompletion, result };
  }

  async function readFirmwareVersion(): Promise<string | null> {
    if (!connection.hasCharacteristic(FIRMWARE_REVISION)) return null;
    const bytes = await gatt.read(FIRMWARE_REVISION);
    return bytes && decodeFirmwareVersion(bytes);
  }

  return {
    async open() {
      unsubscribe = connection.subscribe(REPLY, (bytes) => {
        const isOk = decodeReply(bytes);
        if (isOk !== null) replies.handleReply(isOk);
      });
      const firmwareVersion = await readFirmwareVersion();
      return {
        firmwareVersion,
        isLegacyBuild: false,
        storedLedCount: null,
        currentLimitMa: null,
        unlitSides: null,
      };
    },
    encodeOutput,
    encodeStopCommands,
    encodeAudioFrame,
    transmit: ({ bytes, priority }) => transmitBytes(bytes, { isLive: priority === 'live' }),
    async sendLayout(layout, onProgress) {
      const chunks = encodeLayoutChunks(layout, gatt.maxWriteBytes);
      const initialMismatchCount = mismatchCount;
      for (const [index, chunk] of chunks.entries()) {
        onProgress(index / chunks.length);
        const failure = await runJobStep(() => transmitBytes(chunk, { isLive: false }));
        if (failure) return failure;
      }
      // The reply to a bike command can stand in for a lost chunk; that shows once no write is unanswered.
      await runJobStep(() => ({ gattCompletion: Promise.resolve(), result: replies.waitUntilAnswered() }));
      if (mismatchCount !== initialMismatchCount) return 'noReply';
      onProgress(1);
      return null;
    },
    importLayout: async () => ({ layout: null, failure: 'unsupported' }),
    close: () => unsubscribe?.(),
  };
}

export const JSON_PROTOCOL: Protocol = {
  name: 'json',
  commandCharacteristic: COMMAND,
  // Not `bike`, whose repeat would renew the 30 s timeout of a signal.
  probeKey: 'power',
  createDriver: createJsonDriver,
};
