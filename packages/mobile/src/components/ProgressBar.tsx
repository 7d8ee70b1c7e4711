import { View } from 'react-native';
import { Spinner } from './Spinner';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <View className="gap-1">
      <Spinner label={label} />
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-surface"
      >
        <View className="h-full rounded-full bg-foreground" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
