import { getEffect, type EffectCategory } from '@seamlight/core';
import { useState } from 'react';
import { SegmentedControl } from '~/components/SegmentedControl';
import { ConnectionBar } from '~/features/connection/ConnectionBar';
import { PreviewPanel } from '~/features/preview/PreviewPanel';
import { SceneScreen } from '~/features/scene/SceneScreen';
import { SheetToolbar } from '~/features/scene/SheetToolbar';
import { useSettings } from '~/store/context';
import { ArcadeList } from './ArcadeList';
import { BasicEffects } from './BasicEffects';
import { EffectGrid } from './EffectGrid';

const SEGMENTS = [
  { value: 'arcade', label: 'Arcade' },
  { value: 'theme', label: 'Themes' },
  { value: 'holiday', label: 'Holidays' },
  { value: 'basic', label: 'Basic' },
] as const;

function getSegment(category: EffectCategory) {
  return SEGMENTS.find(({ value }) => value === category)?.value ?? 'arcade';
}

export function EffectsScreen() {
  const currentSegment = useSettings(({ effectId }) => getSegment(getEffect(effectId).category));
  const [segment, setSegment] = useState(currentSegment);

  return (
    <SceneScreen header={<ConnectionBar />} scene={<PreviewPanel />}>
      <SheetToolbar>
        <SegmentedControl label="Kind of effect" options={SEGMENTS} value={segment} onChange={setSegment} />
      </SheetToolbar>
      {segment === 'arcade' && <ArcadeList />}
      {(segment === 'theme' || segment === 'holiday') && <EffectGrid key={segment} category={segment} />}
      {segment === 'basic' && <BasicEffects />}
    </SceneScreen>
  );
}
