import { SENSITIVITY_LIMITS } from '@seamlight/core';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Platform, View } from 'react-native';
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
const IOS_PLAYBACK_TEXT = 'Listening stops this iPhone’s own music and vibration.';

const PRIMER_FACTS = [
  { icon: AudioLines, text: 'The microphone picks up the beat.' },
  { icon: ShieldCheck, text: PRIVACY_TEXT },
  {
    icon: Smartphone,
    text: Platform.OS === 'ios' ? IOS_PLAYBACK_TEXT : 'It only listens while Seamlight is open.',
  },
];

const EFFECT_OPTIONS = [
  { value: 'live.music', label: 'Bars' },
  { value: 'live.music-beat', label: 'Beat' },
];

function MusicControls() {
  const isRunning = usePlayback(selectIsMusicSelected);
  const { liveEffectId, selectEffect } = usePlayback((state) => state);
  const { musicEffectId, micSensitivity, updateSettings } = useSettings((state) => state);

  function changeEffect(effectId: string) {
    updateSettings({ musicEffectId: effectId });
    if (isRunning) selectEffect(effectId);
  }

  return (
    <>
      <BandMeter />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SegmentedControl
            label="Music effect"
            options={EFFECT_OPTIONS}
            value={isRunning && liveEffectId ? liveEffectId : musicEffectId}
            onChange={changeEffect}
          />
        </View>
        {isRunning && <RunningModeActions isCompact />}
      </View>
      <SliderField
        icon={Mic}
        label="Sensitivity"
        limits={SENSITIVITY_LIMITS}
        value={micSensitivity}
        valueText={String(micSensitivity)}
        onChange={(value) => updateSettings({ micSensitivity: value })}
      />
      <Footnote icon={ShieldCheck}>{PRIVACY_TEXT}</Footnote>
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
