import type { EffectSelection, FrameRenderer } from './effect';
import { createEffectRenderer } from './effect-renderer';
import { TYPICAL_LIVE_SOURCE } from './typical-live-source';

export function createThumbnailRenderer(selection: EffectSelection, dotCount: number): FrameRenderer {
  const zone = {
    id: '',
    name: '',
    part: 'leftSleeve',
    start: 0,
    count: dotCount,
    reversed: false,
    lit: true,
  } as const;
  return createEffectRenderer({ totalLeds: dotCount, zones: [zone] }, selection, TYPICAL_LIVE_SOURCE);
}
