import type { TurnSignal } from '@seamlight/core';
import type { LucideIcon } from 'lucide-react-native';
import ArrowBigLeft from 'lucide-react-native/icons/arrow-big-left';
import ArrowBigRight from 'lucide-react-native/icons/arrow-big-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback } from 'react';
import { View } from 'react-native';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useSignals } from '~/store/context';
import { BikeButton } from './BikeButton';
import { SignalCountdown } from './SignalCountdown';

type SignalButtonProps = {
  signal: Exclude<TurnSignal, 'off'>;
  label: string;
  icon: LucideIcon;
  iconSize: number;
};

function SignalButton({ signal, label, icon, iconSize }: SignalButtonProps) {
  const deadlineMs = useSignals((state) => (state.turnSignal === signal ? state.signalDeadlineMs : null));
  const toggleSignal = useSignals((state) => state.toggleSignal);
  const handlePressIn = useCallback(() => toggleSignal(signal), [toggleSignal, signal]);
  const isActive = deadlineMs !== null;
  const isHazard = signal === 'hazard';
  const color = isActive ? 'onAccent' : 'foreground';

  return (
    <BikeButton
      label={label}
      isActive={isActive}
      className={`${isHazard ? 'flex-[3]' : 'flex-[4]'} ${isActive ? 'border-accent bg-signal' : 'border-border bg-surface'}`}
      onPressIn={handlePressIn}
    >
      <Icon icon={icon} size={iconSize} color={color} isFilled={isActive && !isHazard} />
      <Text variant="label" color={color} isScaleCapped>
        {label}
      </Text>
      {isActive && <SignalCountdown deadlineMs={deadlineMs} />}
    </BikeButton>
  );
}

export function SignalButtons({ isCompact }: { isCompact: boolean }) {
  const iconSize = isCompact ? 32 : 50;
  return (
    <View className="min-h-20 flex-[8] flex-row gap-2.5">
      <SignalButton signal="left" label="Left" icon={ArrowBigLeft} iconSize={iconSize} />
      <SignalButton signal="hazard" label="Hazard" icon={TriangleAlert} iconSize={iconSize} />
      <SignalButton signal="right" label="Right" icon={ArrowBigRight} iconSize={iconSize} />
    </View>
  );
}
