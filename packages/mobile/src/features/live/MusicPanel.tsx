import { SENSITIVITY_LIMITS } from '@seamlight/core';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Platform } from 'react-native';
import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { Footnote } from '~/components/Footnote';
import { OpenSettingsButton } from '~/components/OpenSettingsButton';
import { PermissionPrimer } from '~/components/PermissionPrimer';
import { SegmentedControl } from '~/components/SegmentedControl';
import { SliderField } from '~/components/SliderField';
import { useMusic, usePlayback, useSettings } from '~/store/context';
import { selectIsMusicSelected } from '~/store/music-store';
import { BandMeter } from './BandMeter';
import { RunningModeActions } from './RunningModeActions';

const PRIVACY_TEXT = 'Sound is analysed live and never saved.';
const IOS_PLAYBACK_TEXT = 'Listening stops music playing on this iPhone.';

const PRIMER_FACTS = [
  { icon: AudioLines, text: 'The microphone picks up the beat.' },
  { icon: ShieldCheck, text: PRIVACY_TEXT },
  {
    icon: Smartphone,
    text: Platform.OS === 'ios' ? IOS_PLAYBACK_TEXT : 'It only listens while Seamlight is open.',
  },
];

const STATUS_LABELS = {
  off: 'Microphone off',
  listening: 'Listening',
  silent: 'Quiet. Waiting for music…',
  interrupted: 'Microphone busy. Trying again…',
};

const EFFECT_OPTIONS = [
  { value: 'live.music', label: 'Level bars' },
  { value: 'live.music-beat', label: 'Beat flash' },
];

function MusicControls() {
  const status = useMusic((state) => state.status);
  const startMusic = useMusic((state) => state.startMusic);
  const isRunning = usePlayback(selectIsMusicSelected);
  const { liveEffectId, selectEffect } = usePlayback((state) => state);
  const { musicEffectId, micSensitivity, updateSettings } = useSettings((state) => state);

  function changeEffect(effectId: string) {
    updateSettings({ musicEffectId: effectId });
    if (isRunning) selectEffect(effectId);
  }

  return (
    <>
      <BandMeter status={STATUS_LABELS[status]} />
      {isRunning ? (
        <RunningModeActions />
      ) : (
        <Button label="Start listening" icon={Mic} isSmall onPress={startMusic} />
      )}
      <Footnote icon={ShieldCheck}>{PRIVACY_TEXT}</Footnote>
      <SliderField
        icon={Mic}
        label="Sensitivity"
        limits={SENSITIVITY_LIMITS}
        value={micSensitivity}
        valueText={String(micSensitivity)}
        onChange={(value) => updateSettings({ micSensitivity: value })}
      />
      <SegmentedControl
        label="Music effect"
        isLabelVisible
        options={EFFECT_OPTIONS}
        value={isRunning && liveEffectId ? liveEffectId : musicEffectId}
        onChange={changeEffect}
      />
      {Platform.OS === 'ios' && <Footnote>{IOS_PLAYBACK_TEXT}</Footnote>}
    </>
  );
}

export function MusicPanel() {
  const permission = useMusic((state) => state.permission);
  const startMusic = useMusic((state) => state.startMusic);

  if (permission === 'granted') return <MusicControls />;
  if (permission === 'denied') {
    return (
      <EmptyState
        icon={MicOff}
        tint="orange"
        title="Music needs the microphone"
        message={`Allow it in Settings so the jacket can follow the beat. ${PRIVACY_TEXT}`}
      >
        <OpenSettingsButton />
      </EmptyState>
    );
  }
  return (
    <PermissionPrimer
      icon={Mic}
      tint="purple"
      title="Let your jacket dance to the music"
      facts={PRIMER_FACTS}
      buttonLabel="Continue"
      onContinue={startMusic}
    />
  );
}
