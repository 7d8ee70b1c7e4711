import type { Wiring } from '../layout/layout';
import { getEffectLayers, getEffectDefinition } from './catalogue';
import { NORMAL_SPEED, type EffectSelection, type FrameRenderer } from './effect';
import { isArcadeCategory } from './effect-list';
import { BYTES_PER_LED, createFrame } from './frame';
import { createStackPainter } from './layers';
import { createLiveInput, type LiveSource } from './live-input';
import { createSpans, type Span } from './span';

function writeSpan(
  frame: Uint8Array,
  { pixels, firstLedIndex, ledIndexStep }: Span,
  scaledChannels: Uint8Array,
) {
  const pixelCount = pixels.length;
  const offsetStep = ledIndexStep * BYTES_PER_LED;
  let offset = firstLedIndex * BYTES_PER_LED;
  for (let index = 0; index < pixelCount; index++, offset += offsetStep) {
    const color = pixels[index];
    frame[offset] = scaledChannels[color >> 16];
    frame[offset + 1] = scaledChannels[(color >> 8) & 255];
    frame[offset + 2] = scaledChannels[color & 255];
  }
}

/** Dark LEDs and LEDs in no zone are black. Without `liveInput`, a live effect shows its idle glow. */
export function createEffectRenderer(
  wiring: Wiring,
  selection: EffectSelection,
  liveInput: LiveSource = createLiveInput(),
): FrameRenderer {
  const { category, ignoresSpeed } = getEffectDefinition(selection.effectId);
  const playbackRate = ignoresSpeed ? 1 : selection.speed / NORMAL_SPEED;
  const paintLayers = createStackPainter(getEffectLayers(selection), liveInput);
  const spans = createSpans(wiring, isArcadeCategory(category));
  const scaledChannels = new Uint8Array(256).map((_, value) =>
    Math.round((value * selection.brightness) / 100),
  );
  const frame = createFrame(wiring.totalLeds);
  return {
    renderFrame(timeMs) {
      for (const span of spans) {
        paintLayers(span, timeMs * playbackRate);
        writeSpan(frame, span, scaledChannels);
      }
      return frame;
    },
  };
}
