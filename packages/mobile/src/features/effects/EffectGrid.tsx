import { getEffectsInCategory, type EffectCategory } from '@seamlight/core';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SheetList } from '~/features/scene/SheetList';
import { GUTTER } from '~/theme/tokens';
import { EffectCard } from './EffectCard';

const CELL_PADDING = 5;
/** The narrowest window, at normal text size, in which two columns fit the longest name on a line. */
const MIN_WIDTH_FOR_TWO_COLUMNS = 310;

export function EffectGrid({ category }: { category: EffectCategory }) {
  const effects = useMemo(() => getEffectsInCategory(category), [category]);
  const { width, fontScale } = useWindowDimensions();
  return (
    <SheetList
      data={effects}
      numColumns={width / fontScale >= MIN_WIDTH_FOR_TWO_COLUMNS ? 2 : 1}
      contentContainerStyle={{ paddingHorizontal: GUTTER - CELL_PADDING }}
      renderItem={({ item, index }) => (
        <View className="grow" style={{ padding: CELL_PADDING }}>
          <EffectCard effect={item} cardIndex={index} />
        </View>
      )}
    />
  );
}
