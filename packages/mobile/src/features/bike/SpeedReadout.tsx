import { convertSpeed } from '@seamlight/core';
import { View } from 'react-native';
import { Text } from '~/components/Text';
import { useRide } from '~/store/context';
import { SPEED_UNIT_NAMES, useUnits } from './use-units';

export function SpeedReadout({ isCompact }: { isCompact: boolean }) {
  const units = useUnits();
  const speed = useRide(({ speedMps }) => (speedMps === null ? null : convertSpeed(speedMps, units)));
  const unitName = SPEED_UNIT_NAMES[units];
  return (
    <View
      accessible
      role="group"
      aria-label={speed === null ? 'Speed unknown' : `Speed ${speed} ${unitName}`}
      className="flex-row items-baseline gap-1"
    >
      <Text variant={isCompact ? 'title' : 'display'} maxFontSizeMultiplier={1}>
        {speed ?? '–'}
      </Text>
      <Text variant="label" color="mutedForeground" isScaleCapped>
        {unitName}
      </Text>
    </View>
  );
}
