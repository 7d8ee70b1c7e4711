import {
  createEffectClock,
  createOutputRenderer,
  getEffect,
  type Output,
  type Wiring,
} from '@seamlight/core';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { useLiveInput, useOutput } from '~/store/context';
import { DARK_COLORS } from '~/theme/tokens';
import { JacketPreview } from './JacketPreview';
import { NoLayoutPrompt } from './NoLayoutPrompt';
import { usePreviewLayout } from './use-preview-layout';

const EMPTY_WIRING: Wiring = { totalLeds: 0, zones: [] };

function getBackdropHex({ isBraking, turnSignal, test, isPowerOn, selection }: Output): string {
  if (isBraking) return DARK_COLORS.brake;
  if (turnSignal !== 'off') return DARK_COLORS.signal;
  if (test || !isPowerOn) return DARK_COLORS.border;
  return selection.colorHex ?? getEffect(selection.effectId).paletteHex[0];
}

/** What the jacket shows now, drawn on the active layout. */
export function OutputPreview() {
  const layout = usePreviewLayout();
  // The heart rate arrives through `liveInput`. A new renderer for each reading would restart a signal's sweep.
  const output = useOutput(useShallow((state) => ({ ...state.output, heartRateBpm: null })));
  const liveInput = useLiveInput();
  const wiring = layout ?? EMPTY_WIRING;
  const [getEffectTime] = useState(createEffectClock);
  const renderer = useMemo(() => {
    const { renderFrame } = createOutputRenderer(wiring, output, liveInput);
    return { renderFrame: (nowMs: number) => renderFrame(getEffectTime(nowMs, output.selection)) };
  }, [wiring, output, liveInput, getEffectTime]);

  return (
    <View>
      <JacketPreview
        wiring={wiring}
        renderer={renderer}
        backdropHex={layout ? getBackdropHex(output) : DARK_COLORS.border}
      />
      {!layout && <NoLayoutPrompt />}
    </View>
  );
}
