import { View } from 'react-native';
import { Text } from '~/components/Text';

const LEVELS = [
  { minRssi: -60, name: 'Excellent', barCount: 4 },
  { minRssi: -72, name: 'Good', barCount: 3 },
  { minRssi: -84, name: 'Fair', barCount: 2 },
  { minRssi: -Infinity, name: 'Weak', barCount: 1 },
];
const BAR_HEIGHT_CLASSES = ['h-1.5', 'h-2.5', 'h-3.5', 'h-[18px]'];

/** `rssi` is in dBm. */
export function SignalStrength({ rssi }: { rssi: number | null }) {
  const level = rssi === null ? undefined : LEVELS.find(({ minRssi }) => rssi >= minRssi);
  return (
    <View className="flex-row items-center gap-2">
      <Text color="mutedForeground" isScaleCapped>
        {level?.name ?? 'Unknown'}
      </Text>
      <View className="flex-row items-end gap-0.5">
        {BAR_HEIGHT_CLASSES.map((heightClass, index) => (
          <View
            key={heightClass}
            className={`w-1 rounded-full ${heightClass} ${index < (level?.barCount ?? 0) ? 'bg-foreground' : 'bg-border'}`}
          />
        ))}
      </View>
    </View>
  );
}
