import type { LedPosition } from '@seamlight/core';
import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { ATTRIBUTE_LOCATIONS, FRAGMENT_SHADER, VERTEX_SHADER } from './dot-shaders';

const QUAD_CORNERS = new Float32Array([-1, -1, 1, -1, -1, 1, 1, 1]);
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

/** Draws instanced quads rather than points, whose size drivers limit. */
export function createDotPainter(gl: ExpoWebGLRenderingContext): DotPainter {
  const program = createProgram(gl);
  const isGlowPassLocation = gl.getUniformLocation(program, 'isGlowPass');
  let uploadedPositions: LedPosition[] | null = null;

  function createAttributeBuffer(location: number, size: number, type: number, divisor: number) {
    const buffer = gl.createBuffer();
    gl.bindBuffer(gl.ARRAY_BUFFER, buffer);
    gl.enableVertexAttribArray(location);
    gl.vertexAttribPointer(location, size, type, type === gl.UNSIGNED_BYTE, 0, 0);
    gl.vertexAttribDivisor(location, divisor);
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
    gl.drawArraysInstanced(gl.TRIANGLE_STRIP, 0, QUAD_CORNERS.length / 2, ledCount);
  }

  uploadBuffer(createAttributeBuffer(ATTRIBUTE_LOCATIONS.corner, 2, gl.FLOAT, 0), QUAD_CORNERS);
  const positionBuffer = createAttributeBuffer(ATTRIBUTE_LOCATIONS.led, VALUES_PER_LED, gl.FLOAT, 1);
  const colorBuffer = createAttributeBuffer(ATTRIBUTE_LOCATIONS.color, VALUES_PER_LED, gl.UNSIGNED_BYTE, 1);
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
      gl.clear(gl.COLOR_BUFFER_BIT);
      drawPass(ledCount, true);
      drawPass(ledCount, false);
      gl.endFrameEXP();
    },
  };
}
