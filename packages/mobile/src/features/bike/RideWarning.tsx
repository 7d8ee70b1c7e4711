import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useAnnouncement } from '~/components/use-announcement';
import type { Warning } from './use-ride-warning';

export function RideWarning({ message, isCritical }: Warning) {
  useAnnouncement(message);
  const color = isCritical ? 'white' : 'foreground';
  return (
    <View
      className={`z-10 mx-5 mt-2 flex-row items-center gap-2.5 rounded-card px-3 py-1.5 ${isCritical ? 'bg-brake' : 'bg-tintYellow'}`}
    >
      <Icon icon={TriangleAlert} color={isCritical ? 'white' : 'accent'} />
      <Text
        role="alert"
        aria-live="assertive"
        variant="chip"
        color={color}
        maxFontSizeMultiplier={1}
        className="flex-1"
      >
        {message}
      </Text>
    </View>
  );
}
