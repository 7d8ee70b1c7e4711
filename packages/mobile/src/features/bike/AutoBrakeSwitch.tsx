import type { RideState } from '@seamlight/core';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { PermissionPrimer } from '~/components/PermissionPrimer';
import { Sheet } from '~/components/Sheet';
import { Text } from '~/components/Text';
import { Toggle } from '~/components/Toggle';
import { useDevices, useRide, useSettings } from '~/store/context';

const GPS_LABELS: Record<RideState['gps'], string> = {
  searching: 'Finding GPS…',
  good: 'GPS good',
  weak: 'GPS weak',
  off: 'Location is off',
};

const PRIMER_FACTS = [
  { icon: Gauge, text: 'GPS speed shows when you slow down. Choose precise location.' },
  { icon: ShieldCheck, text: 'Your location is never saved or sent anywhere.' },
  { icon: Smartphone, text: 'It only works while Seamlight is open.' },
];

function SettingsLink({ problem }: { problem: string }) {
  return (
    <Pressable
      role="link"
      className="min-h-11 flex-1 items-end justify-center active:opacity-60"
      onPress={useDevices().system.openSettings}
    >
      <Text variant="chip" color="signal" isScaleCapped className="text-right">
        {problem}
      </Text>
      <Text variant="chip" isScaleCapped className="underline">
        Open Settings
      </Text>
    </Pressable>
  );
}

function Status({ isOn }: { isOn: boolean }) {
  const gps = useRide((state) => state.gps);
  const isPaused = isOn && gps !== 'good';
  return (
    <View className="flex-1 items-end">
      <Text variant="label" isScaleCapped>
        Auto-brake
      </Text>
      <Text variant="chip" color={isPaused ? 'signal' : 'mutedForeground'} aria-live="polite" isScaleCapped>
        {isOn ? GPS_LABELS[gps] : 'Off'}
      </Text>
    </View>
  );
}

export function AutoBrakeSwitch() {
  const isOn = useSettings((state) => state.autoBrake);
  const permission = useRide((state) => state.permission);
  const setAutoBrake = useRide((state) => state.setAutoBrake);
  const [isPrimerOpen, setIsPrimerOpen] = useState(false);

  function handleChange(shouldTurnOn: boolean) {
    if (shouldTurnOn && permission === 'undetermined') setIsPrimerOpen(true);
    else void setAutoBrake(shouldTurnOn);
  }

  return (
    <View className="flex-1 flex-row items-center gap-2.5">
      {permission === 'denied' && <SettingsLink problem="Auto-brake needs location" />}
      {permission === 'approximate' && <SettingsLink problem="Needs precise location" />}
      {(permission === 'granted' || permission === 'undetermined') && <Status isOn={isOn} />}
      <Toggle label="Auto-brake" isOn={isOn} onChange={handleChange} />
      {isPrimerOpen && (
        <Sheet title="Auto-brake" appearance="dark" onClose={() => setIsPrimerOpen(false)}>
          {(dismiss) => (
            <PermissionPrimer
              icon={MapPin}
              tint="red"
              title="A brake light with both hands on the bars"
              facts={PRIMER_FACTS}
              buttonLabel="Continue"
              onContinue={() => dismiss(() => void setAutoBrake(true))}
            />
          )}
        </Sheet>
      )}
    </View>
  );
}
