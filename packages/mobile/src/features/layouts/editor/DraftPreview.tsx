import { createOutputRenderer, createZoneRenderer, type Wiring } from '@seamlight/core';
import { useMemo } from 'react';
import { JacketPreview } from '~/features/preview/JacketPreview';
import { useOutput } from '~/store/context';
import { DARK_COLORS } from '~/theme/tokens';

/** Each zone in its color or, during Show on jacket, what the jacket shows. */
export function DraftPreview({ wiring }: { wiring: Wiring }) {
  const testOutput = useOutput(({ output }) => (output.test ? output : null));
  const renderer = useMemo(
    () => (testOutput ? createOutputRenderer(wiring, testOutput) : createZoneRenderer(wiring)),
    [wiring, testOutput],
  );
  return <JacketPreview wiring={wiring} renderer={renderer} backdropHex={DARK_COLORS.inactive} />;
}
