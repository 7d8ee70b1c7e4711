import { countLitLeds } from '@seamlight/core';
import { View } from 'react-native';
import { formatCount } from '~/components/format';
import { Text } from '~/components/Text';
import { SheetToolbar } from '~/features/scene/SheetToolbar';
import { StripBar } from '../StripBar';
import type { LayoutEditor } from './use-layout-editor';

export function StripSummary({ editor: { draft, parsed } }: { editor: LayoutEditor }) {
  const { wiring, wiringErrors } = parsed;
  const ledCountText = formatCount(wiring.totalLeds, 'LED');
  return (
    <SheetToolbar>
      <View className="flex-row flex-wrap justify-between gap-x-2 px-1">
        <Text variant="overline" color="mutedForeground" isScaleCapped>
          {wiringErrors.length === 0 ? `${countLitLeds(wiring)} of ${ledCountText} lit` : ledCountText}
        </Text>
        <Text variant="overline" color="mutedForeground" isScaleCapped>
          {draft.stripType} · {draft.colorOrder}
        </Text>
      </View>
      <StripBar wiring={wiring} />
    </SheetToolbar>
  );
}
