export type MicrophonePermission = 'granted' | 'undetermined' | 'denied';

export interface Microphone {
  /** Resolves to `undetermined` whenever a request would show the system prompt. */
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  /**
   * Delivers mono samples (-1 to 1), about 100 ms at a time, until the returned function is called. `onError`
   * reports a stream that failed to start. An interrupted stream stops delivering without an error.
   */
  listen(
    onBuffer: (samples: Float32Array, sampleRateHz: number) => void,
    onError: (error: unknown) => void,
  ): () => void;
}
