import { getEffectsInCategory } from '@seamlight/core';
import { View } from 'react-native';
import { SheetScrollView } from '~/features/scene/SheetScrollView';
import { ColorField } from './ColorField';
import { EffectCard } from './EffectCard';
import { EffectSliders } from './EffectSliders';

const BASIC_EFFECTS = getEffectsInCategory('basic');

export function BasicEffects() {
  return (
    <SheetScrollView className="gap-4 pt-1">
      <View className="flex-row gap-2">
        {BASIC_EFFECTS.map((effect, index) => (
          <View key={effect.id} className="flex-1">
            <EffectCard effect={effect} cardIndex={index} isSmall />
          </View>
        ))}
      </View>
      <ColorField />
      <EffectSliders />
    </SheetScrollView>
  );
}
