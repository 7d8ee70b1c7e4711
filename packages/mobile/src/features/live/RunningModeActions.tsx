import Square from 'lucide-react-native/icons/square';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { TouchLockButton } from '~/features/touch-lock/TouchLockButton';
import { usePlayback } from '~/store/context';

export function RunningModeActions() {
  const stopLiveEffect = usePlayback((state) => state.stopLiveEffect);
  return (
    <View className="flex-row gap-2.5">
      <View className="flex-1">
        <TouchLockButton isLabelVisible />
      </View>
      <View className="flex-1">
        <Button label="Stop" icon={Square} isSmall onPress={stopLiveEffect} />
      </View>
    </View>
  );
}
