import { countLitLeds } from '@seamlight/core';
import { View } from 'react-native';
import { formatCount } from '~/components/format';
import { Text } from '~/components/Text';
import { SheetToolbar } from '~/features/scene/SheetToolbar';
import { StripBar } from '../StripBar';
import type { LayoutEditor } from './use-layout-editor';

export function StripSummary({ editor: { draft, parsed } }: { editor: LayoutEditor }) {
  return (
    <SheetToolbar>
      <View className="flex-row flex-wrap justify-between gap-x-2 px-1">
        <Text variant="overline" color="mutedForeground" isScaleCapped>
          {countLitLeds(parsed.wiring)} of {formatCount(parsed.wiring.totalLeds, 'LED')} lit
        </Text>
        <Text variant="overline" color="mutedForeground" isScaleCapped>
          {draft.stripType} · {draft.colorOrder}
        </Text>
      </View>
      <StripBar wiring={parsed.wiring} />
    </SheetToolbar>
  );
}
