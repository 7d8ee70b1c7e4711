import { getEffect } from '@seamlight/core';
import { View } from 'react-native';
import { Chip } from '~/components/Chip';
import { useEffectChoice } from '~/features/effects/use-effect-choice';

function BikeEffectChip({ effectId, label }: { effectId: string; label: string }) {
  const { isSelected, chooseEffect } = useEffectChoice(getEffect(effectId));
  return <Chip label={label} isSelected={isSelected} className="flex-1" onPress={chooseEffect} />;
}

export function BikeEffects() {
  return (
    <View className="flex-row gap-2.5">
      <BikeEffectChip effectId="bike.steady" label="Steady" />
      <BikeEffectChip effectId="bike.flash" label="Day flash" />
    </View>
  );
}
