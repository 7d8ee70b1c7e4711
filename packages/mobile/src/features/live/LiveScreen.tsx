import { HEARTBEAT_EFFECT_ID } from '@seamlight/core';
import { useState } from 'react';
import { SegmentedControl } from '~/components/SegmentedControl';
import { ConnectionBar } from '~/features/connection/ConnectionBar';
import { PreviewPanel } from '~/features/preview/PreviewPanel';
import { SceneScreen } from '~/features/scene/SceneScreen';
import { SheetScrollView } from '~/features/scene/SheetScrollView';
import { SheetToolbar } from '~/features/scene/SheetToolbar';
import { usePlayback } from '~/store/context';
import { HeartbeatPanel } from './HeartbeatPanel';
import { MusicPanel } from './MusicPanel';

const MODES = [
  { value: 'music', label: 'Music' },
  { value: 'heartbeat', label: 'Heartbeat' },
] as const;

export function LiveScreen() {
  const runningMode = usePlayback(({ liveEffectId }) =>
    liveEffectId === HEARTBEAT_EFFECT_ID ? 'heartbeat' : 'music',
  );
  const [mode, setMode] = useState(runningMode);
  return (
    <SceneScreen header={<ConnectionBar />} scene={<PreviewPanel />}>
      <SheetToolbar>
        <SegmentedControl label="Live mode" options={MODES} value={mode} onChange={setMode} />
      </SheetToolbar>
      <SheetScrollView resetKey={mode} className="gap-2.5">
        {mode === 'music' ? <MusicPanel /> : <HeartbeatPanel />}
      </SheetScrollView>
    </SceneScreen>
  );
}
