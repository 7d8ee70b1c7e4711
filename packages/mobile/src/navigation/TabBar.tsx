import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bike from 'lucide-react-native/icons/bike';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import { Pressable } from 'react-native';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useDevices } from '~/store/context';
import { ThemeScope } from '~/theme/ThemeScope';
import { useIsNarrowWindow } from '~/theme/use-window-size';
import type { TabParamList } from './routes';
import { TAB_BAR_HEIGHT, useTabBarMargin } from './use-bottom-inset';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Effects: Sparkles,
  Favourites: Star,
  Bike,
  Live: AudioLines,
  Settings,
};

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { haptics } = useDevices();
  // In a narrow window, equal widths would cut the longest name short.
  const widthClasses = useIsNarrowWindow() ? 'min-w-[52px] shrink grow' : 'flex-1';
  return (
    <ThemeScope
      appearance="dark"
      role="tablist"
      className="absolute left-3 right-3 flex-row rounded-full border border-glassBorder bg-tabBar p-[5px]"
      style={{ bottom: useTabBarMargin(), height: TAB_BAR_HEIGHT }}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'onAccent' : 'mutedForeground';
        return (
          <Pressable
            key={key}
            role="tab"
            aria-selected={isSelected}
            className={`${widthClasses} items-center justify-center rounded-full px-1 active:opacity-70 ${isSelected ? 'bg-accent' : 'bg-tabBar'}`}
            onPress={() => {
              haptics.play('selection');
              navigation.navigate(name);
            }}
          >
            <Icon icon={TAB_ICONS[name as keyof TabParamList]} color={color} />
            <Text variant="tab" color={color} isScaleCapped numberOfLines={1} adjustsFontSizeToFit>
              {name}
            </Text>
          </Pressable>
        );
      })}
    </ThemeScope>
  );
}
