import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Tint } from '~/theme/tints';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type Props = {
  icon: LucideIcon;
  tint: Tint;
  title: string;
  subtitle?: string;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
};

const ROW_CLASSES = 'min-h-[60px] flex-row items-center gap-3 px-3 py-2.5';

export function Row({ icon, tint, title, subtitle, value, trailing, onPress }: Props) {
  const content = (
    <>
      <IconTile icon={icon} tint={tint} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {subtitle && (
          <Text variant="caption" color="mutedForeground">
            {subtitle}
          </Text>
        )}
      </View>
      {value && (
        <Text color="mutedForeground" className="max-w-[45%] text-right">
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <Icon icon={ChevronRight} size={18} color="mutedForeground" />)}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable role="button" className={`${ROW_CLASSES} active:opacity-60`} onPress={onPress}>
      {content}
    </Pressable>
  );
}
