import { describeDirection, formatRange, getZoneRange, type Zone } from '@seamlight/core';
import { Pressable, View } from 'react-native';
import { Text } from '~/components/Text';
import { Toggle } from '~/components/Toggle';
import { useZoneColor } from '../StripBar';

type Props = {
  zone: Zone;
  zoneIndex: number;
  hasFieldError: boolean;
  hasWiringError: boolean;
  onPress: () => void;
  onChangeLit: (isLit: boolean) => void;
};

export function ZoneListItem({
  zone,
  zoneIndex,
  hasFieldError,
  hasWiringError,
  onPress,
  onChangeLit,
}: Props) {
  const getZoneColor = useZoneColor();
  const borderClass = hasFieldError || hasWiringError ? 'border-danger' : 'border-surface';
  const summary = `${formatRange(getZoneRange(zone))} · ${zone.lit ? describeDirection(zone).toLowerCase() : 'Dark'}`;
  return (
    <View className={`flex-row items-center rounded-card border-2 bg-surface pr-3 ${borderClass}`}>
      <Pressable
        role="button"
        accessibilityHint="Edits this zone"
        className="flex-1 flex-row items-center gap-3 px-3 py-2 active:opacity-60"
        onPress={onPress}
      >
        <View
          className="h-9 w-3.5 rounded-full"
          style={{ backgroundColor: getZoneColor(zoneIndex, zone.lit) }}
        />
        <View className="flex-1">
          <Text variant="label">{zone.name}</Text>
          <Text variant="caption" color={hasFieldError ? 'danger' : 'mutedForeground'}>
            {hasFieldError ? 'Tap to fix this zone’s details' : summary}
          </Text>
        </View>
      </Pressable>
      <Toggle label={`${zone.name} lit`} isOn={zone.lit} onChange={onChangeLit} />
    </View>
  );
}
