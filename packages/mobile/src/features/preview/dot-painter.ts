import { JACKET_VIEW_BOX, type LedPosition } from '@seamlight/core';
import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { ATTRIBUTE_LOCATIONS, FRAGMENT_SHADER, VERTEX_SHADER } from './dot-shaders';

const VALUES_PER_LED = 4;

export type DotPainter = {
  /** `frame` has 4 bytes per LED index. Makes no blocking GL call. */
  paintFrame(positions: LedPosition[], frame: Uint8Array): void;
};

function createProgram(gl: ExpoWebGLRenderingContext): WebGLProgram {
  const program = gl.createProgram();
  const sources = [
    [gl.VERTEX_SHADER, VERTEX_SHADER],
    [gl.FRAGMENT_SHADER, FRAGMENT_SHADER],
  ] as const;
  for (const [type, source] of sources) {
    const shader = gl.createShader(type);
    if (!shader) throw new Error(`createShader(${type}) returned null`);
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  }
  for (const [name, location] of Object.entries(ATTRIBUTE_LOCATIONS))
    gl.bindAttribLocation(program, location, name);
  gl.linkProgram(program);
  return program;
}

/** Indexed by LED, like a frame. An LED in no zone keeps a radius of 0. */
function packPositions(positions: LedPosition[], ledCount: number): Float32Array {
  const values = new Float32Array(ledCount * VALUES_PER_LED);
  for (const { ledIndex, x, y, radius, isLit } of positions) {
    values.set([x, y, radius, Number(isLit)], ledIndex * VALUES_PER_LED);
  }
  return values;
}

/** The widest glow is a point of about 160 pixels. A driver with a lower limit draws it smaller. */
export function createDotPainter(gl: ExpoWebGLRenderingContext): DotPainter {
  const program = createProgram(gl);
  const isGlowPassLocation = gl.getUniformLocation(program, 'isGlowPass');
  const pixelsPerUnitLocation = gl.getUniformLocation(program, 'pixelsPerUnit');
  let uploadedPositions: LedPosition[] | null = null;

  function createAttributeBuffer(location: number, type: number) {
    const buffer = gl.createBuffer();
    gl.bindBuffer(gl.ARRAY_BUFFER, buffer);
    gl.enableVertexAttribArray(location);
    gl.vertexAttribPointer(location, VALUES_PER_LED, type, type === gl.UNSIGNED_BYTE, 0, 0);
    return buffer;
  }

  function uploadBuffer(buffer: WebGLBuffer, values: Float32Array | Uint8Array) {
    gl.bindBuffer(gl.ARRAY_BUFFER, buffer);
    gl.bufferData(gl.ARRAY_BUFFER, values, gl.DYNAMIC_DRAW);
  }

  function drawPass(ledCount: number, isGlowPass: boolean) {
    // Taking the maximum keeps the glow equally bright for 60 LEDs and for 1500.
    gl.blendEquation(isGlowPass ? gl.MAX : gl.FUNC_ADD);
    gl.uniform1f(isGlowPassLocation, Number(isGlowPass));
    gl.drawArrays(gl.POINTS, 0, ledCount);
  }

  const positionBuffer = createAttributeBuffer(ATTRIBUTE_LOCATIONS.led, gl.FLOAT);
  const colorBuffer = createAttributeBuffer(ATTRIBUTE_LOCATIONS.color, gl.UNSIGNED_BYTE);
  gl.useProgram(program);
  gl.enable(gl.BLEND);
  gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA);
  gl.clearColor(0, 0, 0, 0);

  return {
    paintFrame(positions, frame) {
      const ledCount = frame.length / VALUES_PER_LED;
      if (positions !== uploadedPositions) uploadBuffer(positionBuffer, packPositions(positions, ledCount));
      uploadedPositions = positions;
      uploadBuffer(colorBuffer, frame);
      gl.viewport(0, 0, gl.drawingBufferWidth, gl.drawingBufferHeight);
      gl.uniform1f(pixelsPerUnitLocation, gl.drawingBufferHeight / JACKET_VIEW_BOX.height);
      gl.clear(gl.COLOR_BUFFER_BIT);
      drawPass(ledCount, true);
      drawPass(ledCount, false);
      gl.endFrameEXP();
    },
  };
}
