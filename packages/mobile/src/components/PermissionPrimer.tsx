import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Tint } from '~/theme/tints';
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
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tint={tint} isLarge />
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
      </View>
      <FactList facts={facts} />
      <Button label={buttonLabel} onPress={onContinue} />
    </View>
  );
}
