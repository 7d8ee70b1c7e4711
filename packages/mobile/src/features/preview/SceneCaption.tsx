import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '~/components/Text';

type Props = { title: string; subtitle: string; children: ReactNode };

/** The average width of a character at normal text size, for each variant that a title can take. */
const TITLE_VARIANTS = [
  { variant: 'heading', characterWidth: 11.5 },
  { variant: 'control', characterWidth: 8.4 },
] as const;

/** The line under the jacket. `children` are its buttons. */
export function SceneCaption({ title, subtitle, children }: Props) {
  const [textWidth, setTextWidth] = useState(Infinity);
  const fitting = TITLE_VARIANTS.find(({ characterWidth }) => title.length * characterWidth <= textWidth);
  return (
    <View className="flex-row items-center gap-2 px-5">
      <View
        className="flex-1"
        onLayout={({ nativeEvent }) => setTextWidth(nativeEvent.layout.width || Infinity)}
      >
        <Text variant={fitting?.variant ?? 'chip'} isScaleCapped numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="mutedForeground" isScaleCapped numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}
