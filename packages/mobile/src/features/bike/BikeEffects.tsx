import { getEffectsInCategory, type Effect } from '@seamlight/core';
import { View } from 'react-native';
import { Chip } from '~/components/Chip';
import { useEffectChoice } from '~/features/effects/use-effect-choice';
import { usePlayback } from '~/store/context';

const BIKE_EFFECTS = getEffectsInCategory('bike');

function BikeEffectChip({ effect }: { effect: Effect }) {
  const { isSelected, chooseEffect } = useEffectChoice(effect);
  const isPowerOn = usePlayback((state) => state.isPowerOn);
  return (
    <Chip
      label={effect.name}
      isSelected={isSelected && isPowerOn}
      className="flex-1"
      onPress={chooseEffect}
    />
  );
}

export function BikeEffects() {
  return (
    <View className="flex-row gap-2.5">
      {BIKE_EFFECTS.map((effect) => (
        <BikeEffectChip key={effect.id} effect={effect} />
      ))}
    </View>
  );
}
