import type { BluetoothAvailability } from '@seamlight/core';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { EmptyState } from '~/components/EmptyState';
import { OpenSettingsButton } from '~/components/OpenSettingsButton';

const HELP = {
  off: {
    icon: BluetoothOff,
    title: 'Bluetooth is off',
    message:
      'Switch it on in your phone’s quick settings. Until then, everything still works in the preview.',
  },
  permissionDenied: {
    icon: BluetoothOff,
    title: 'Seamlight can’t use Bluetooth',
    message: 'Allow Bluetooth in Settings. Android calls it Nearby devices, or Location on older phones.',
  },
  locationOff: {
    icon: MapPinOff,
    title: 'Location is off',
    message:
      'This version of Android only finds Bluetooth devices while Location is on. Switch it on in quick settings.',
  },
  unsupported: {
    icon: BluetoothOff,
    title: 'This phone can’t connect',
    message: 'It doesn’t have Bluetooth Low Energy. You can still try every effect in the preview.',
  },
};

/** Says why Bluetooth cannot be used, and what to do about it. */
export function BluetoothHelp({
  availability,
}: {
  availability: Exclude<BluetoothAvailability, 'on' | 'pending'>;
}) {
  return (
    <EmptyState tint="blue" {...HELP[availability]}>
      {availability === 'permissionDenied' && <OpenSettingsButton />}
    </EmptyState>
  );
}
