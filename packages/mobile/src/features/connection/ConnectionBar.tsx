import type { ConnectionState } from '@seamlight/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { Button } from '~/components/Button';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useConnection, useDevices } from '~/store/context';
import { useOpenConnectionSheet } from './connection-sheet-context';
import { getConnectionLabel } from './connection-text';

type Status = ConnectionState['status'];

const RECONNECTABLE_STATUSES: Status[] = ['idle', 'notFound', 'incompatible', 'reconnecting'];
const INACTIVE_STATUSES: Status[] = ['idle', 'btOff', 'permissionDenied', 'locationOff', 'unsupported'];

function getDotClass(connection: ConnectionState): string {
  if (connection.status === 'connected') return connection.isResponding ? 'bg-success' : 'bg-danger';
  return INACTIVE_STATUSES.includes(connection.status) ? 'bg-mutedForeground' : 'bg-signal';
}

function BarAction({ status }: { status: Status }) {
  const { system } = useDevices();
  const reconnect = useConnection((state) => state.reconnect);
  return status === 'permissionDenied' ? (
    <Button label="Allow" isSmall onPress={system.openSettings} />
  ) : (
    <Button label="Reconnect" isSmall onPress={reconnect} />
  );
}

export function ConnectionBar() {
  const connection = useConnection((state) => state.connection);
  const openSheet = useOpenConnectionSheet();
  const { status } = connection;
  const isSilent = status === 'connected' && !connection.isResponding;
  const hasAction = isSilent || RECONNECTABLE_STATUSES.includes(status) || status === 'permissionDenied';
  const isLongLabel = isSilent || status === 'incompatible' || status === 'reconnecting';

  return (
    <View className="flex-row items-center rounded-[25px] border border-glassBorder bg-glass p-0.5">
      <Pressable
        role="button"
        accessibilityHint="Opens the connection details"
        className="min-h-11 flex-1 flex-row items-center gap-2.5 pl-3.5 pr-2.5 active:opacity-60"
        onPress={openSheet}
      >
        <View className={`h-2.5 w-2.5 rounded-full ${getDotClass(connection)}`} />
        <Text
          variant={isLongLabel ? 'chip' : 'control'}
          aria-live="polite"
          isScaleCapped
          numberOfLines={status === 'incompatible' ? undefined : 2}
          className="flex-1"
        >
          {getConnectionLabel(connection)}
        </Text>
        {!hasAction && <Icon icon={ChevronRight} size={18} color="mutedForeground" />}
      </Pressable>
      {hasAction && <BarAction status={status} />}
    </View>
  );
}
