import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '~/components/Text';

type Props = { title: string; subtitle: string; children: ReactNode };

/** The line under the jacket. `children` are its buttons. */
export function SceneCaption({ title, subtitle, children }: Props) {
  return (
    <View className="flex-row items-center gap-2 px-5">
      <View className="flex-1">
        <Text variant="heading" isScaleCapped numberOfLines={1} adjustsFontSizeToFit>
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
