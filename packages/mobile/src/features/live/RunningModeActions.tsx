import CircleStop from 'lucide-react-native/icons/circle-stop';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { TouchLockButton } from '~/features/touch-lock/TouchLockButton';
import { usePlayback } from '~/store/context';

export function RunningModeActions({ isCompact }: { isCompact?: boolean }) {
  const stopLiveEffect = usePlayback((state) => state.stopLiveEffect);
  const cellClass = isCompact ? '' : 'flex-1';
  return (
    <View className="flex-row gap-2">
      <View className={cellClass}>
        <TouchLockButton isLabelVisible={!isCompact} />
      </View>
      <View className={cellClass}>
        <Button label="Stop" icon={CircleStop} isSmall onPress={stopLiveEffect} />
      </View>
    </View>
  );
}
