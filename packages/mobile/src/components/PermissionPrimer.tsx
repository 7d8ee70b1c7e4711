import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Tint } from '~/theme/tints';
import { useIsShortWindow } from '~/theme/use-window-size';
import { Button } from './Button';
import { FactList, type Fact } from './FactList';
import { IconTile } from './IconTile';
import { Text } from './Text';

type Props = {
  icon: LucideIcon;
  tint: Tint;
  title: string;
  facts: Fact[];
  buttonLabel: string;
  onContinue: () => void;
};

/** Explains a permission before the system asks for it. */
export function PermissionPrimer({ icon, tint, title, facts, buttonLabel, onContinue }: Props) {
  const isShortWindow = useIsShortWindow();
  const button = <Button label={buttonLabel} onPress={onContinue} />;
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tint={tint} isLarge={!isShortWindow} />
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
      </View>
      {/* Below the facts, a short window would hide the button under the tab bar. */}
      {isShortWindow && button}
      <FactList facts={facts} />
      {!isShortWindow && button}
    </View>
  );
}
