import { useEffect, useEffectEvent } from 'react';
import { ATTRIBUTE_LOCATIONS } from '~/features/preview/dot-shaders';

export type DrawnFrame = {
  timeMs: number;
  pointCount: number;
  /** Per point: x, y, radius, and 1 if lit or 0 if Dark. */
  leds: ArrayLike<number>;
  /** Per point: red, green, blue and alpha. */
  colors: ArrayLike<number>;
};

type Buffer = { values: ArrayLike<number> };

export const glRecording = { frames: [] as DrawnFrame[], contextCount: 0 };

/** Records the vertex attributes of each presented frame. Any other member is a function that does nothing. */
function createRecordingContext() {
  const buffersByLocation = new Map<number, Buffer>();
  let boundBuffer: Buffer;
  let pointCount = 0;
  const readAttribute = (location: number) => buffersByLocation.get(location)?.values ?? [];

  const methods: Record<string | symbol, unknown> = {
    createShader: () => ({}),
    createBuffer: (): Buffer => ({ values: [] }),
    bindBuffer: (_target: unknown, buffer: Buffer) => (boundBuffer = buffer),
    vertexAttribPointer: (location: number) => buffersByLocation.set(location, boundBuffer),
    bufferData: (_target: unknown, values: Float32Array | Uint8Array) =>
      (boundBuffer.values = values.slice()),
    clear: () => (pointCount = 0),
    drawArrays: (_mode: unknown, _first: number, count: number) => (pointCount = count),
    endFrameEXP: () =>
      glRecording.frames.push({
        timeMs: performance.now(),
        pointCount,
        leds: readAttribute(ATTRIBUTE_LOCATIONS.led),
        colors: readAttribute(ATTRIBUTE_LOCATIONS.color),
      }),
  };
  return new Proxy(methods, { get: (target, name) => target[name] ?? (() => {}) });
}

/** Replaces expo-gl's `GLView`. */
export function GLView({ onContextCreate }: { onContextCreate: (gl: unknown) => void }) {
  const handleContextCreate = useEffectEvent(onContextCreate);
  useEffect(() => {
    glRecording.contextCount++;
    handleContextCreate(createRecordingContext());
    return () => void glRecording.contextCount--;
  }, []);
  return null;
}
