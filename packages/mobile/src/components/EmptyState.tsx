import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tint } from '~/theme/tints';
import { useIsShortWindow } from '~/theme/use-window-size';
import { IconTile } from './IconTile';
import { Text } from './Text';

type Props = { icon: LucideIcon; tint: Tint; title: string; message?: string; children?: ReactNode };

/** Says why there is nothing to show. `children` are the ways forward. */
export function EmptyState({ icon, tint, title, message, children }: Props) {
  const isShortWindow = useIsShortWindow();
  return (
    <View className={isShortWindow ? 'gap-2.5' : 'gap-4 pt-2'}>
      <View className="items-center gap-2">
        {!isShortWindow && <IconTile icon={icon} tint={tint} isLarge />}
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {message && (
          <Text color="mutedForeground" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
