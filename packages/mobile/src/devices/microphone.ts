import type { Microphone } from '@seamlight/core';
import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  type AudioStream,
  type AudioStreamBuffer,
} from 'expo-audio';

const STREAM_OPTIONS = { sampleRate: 48_000, channels: 1, encoding: 'float32' };

/** If iOS cannot convert to mono, it delivers the hardware's format, which has one channel after another. */
function getFirstChannel({ data, channels }: AudioStreamBuffer): Float32Array {
  return new Float32Array(data, 0, Math.floor(data.byteLength / Float32Array.BYTES_PER_ELEMENT / channels));
}

/** Captures through the PCM stream, which stays in memory. expo-audio's recorder would write a file. */
export function createMicrophone(): Microphone {
  // Serializes every start and stop. The native stop does nothing during a pending start, and on iOS it
  // deactivates the audio session, which a newer stream would be using.
  let operationQueue = Promise.resolve();

  return {
    async getPermission() {
      const { granted, canAskAgain } = await getRecordingPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      const { granted } = await requestRecordingPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    listen(onBuffer, onError) {
      let isActive = true;
      let stream: AudioStream | null = null;

      async function startStream() {
        if (!isActive) return;
        // eslint-disable-next-line import/namespace -- the rule cannot see the members of a native module
        stream = new AudioModule.AudioStream(STREAM_OPTIONS);
        stream.addListener('audioStreamBuffer', (buffer) => {
          if (isActive) onBuffer(getFirstChannel(buffer), buffer.sampleRate);
        });
        await stream.start();
      }

      function stopStream() {
        stream?.removeAllListeners('audioStreamBuffer');
        stream?.stop();
        stream?.release();
        stream = null;
      }

      function enqueueOperation(operation: () => void | Promise<void>) {
        operationQueue = operationQueue.then(operation).catch((error: unknown) => {
          if (isActive) onError(error);
        });
      }

      enqueueOperation(startStream);
      return () => {
        isActive = false;
        enqueueOperation(stopStream);
      };
    },
  };
}
