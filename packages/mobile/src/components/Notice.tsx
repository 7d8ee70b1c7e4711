import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

const KINDS = {
  error: { icon: CircleAlert, className: 'bg-tintRed', color: 'danger' },
  warning: { icon: TriangleAlert, className: 'bg-tintYellow', color: 'foreground' },
  info: { icon: Info, className: 'bg-tintBlue', color: 'foreground' },
  success: { icon: CircleCheck, className: 'bg-tintGreen', color: 'foreground' },
} as const;

type Props = { kind: keyof typeof KINDS; message: string; children?: ReactNode };

/** A message in the flow of a page. `children` are its actions. */
export function Notice({ kind, message, children }: Props) {
  const { icon, className, color } = KINDS[kind];
  useAnnouncement(message);
  return (
    <View className={`gap-2.5 rounded-card p-3 ${className}`}>
      <View className="flex-row items-center gap-2.5">
        <Icon icon={icon} size={20} color={color} />
        <Text role="alert" aria-live="polite" color={color} className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
