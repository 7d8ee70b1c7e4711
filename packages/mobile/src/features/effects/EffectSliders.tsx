import { NORMAL_SPEED, PERCENT_LIMITS } from '@seamlight/core';
import Gauge from 'lucide-react-native/icons/gauge';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';
import { SliderField } from '~/components/SliderField';
import { useSettings } from '~/store/context';

export function EffectSliders() {
  const brightness = useSettings((state) => state.brightness);
  const speed = useSettings((state) => state.speed);
  const updateSettings = useSettings((state) => state.updateSettings);
  return (
    <View className="gap-1">
      <SliderField
        icon={Sun}
        label="Brightness"
        limits={PERCENT_LIMITS}
        value={brightness}
        valueText={`${brightness}%`}
        onChange={(value) => updateSettings({ brightness: value })}
      />
      <SliderField
        icon={Gauge}
        label="Speed"
        limits={PERCENT_LIMITS}
        value={speed}
        valueText={speed === NORMAL_SPEED ? 'Normal' : `${Number((speed / NORMAL_SPEED).toFixed(2))}×`}
        onChange={(value) => updateSettings({ speed: value })}
      />
    </View>
  );
}
