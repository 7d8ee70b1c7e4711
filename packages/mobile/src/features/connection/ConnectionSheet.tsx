import type { ConnectionState } from '@seamlight/core';
import Cable from 'lucide-react-native/icons/cable';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import SearchX from 'lucide-react-native/icons/search-x';
import Unplug from 'lucide-react-native/icons/unplug';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { Sheet, type DismissSheet } from '~/components/Sheet';
import { Spinner } from '~/components/Spinner';
import { useConnection } from '~/store/context';
import { BluetoothHelp } from './BluetoothHelp';
import { getConnectionLabel } from './connection-text';
import { ControllerChooser } from './ControllerChooser';
import { ControllerDetail } from './ControllerDetail';
import { HardwareFacts } from './HardwareFacts';

function ConnectionActions({ status }: { status: ConnectionState['status'] }) {
  const { reconnect, disconnect, listControllers } = useConnection((state) => state);
  const canDisconnect = ['scanning', 'connecting', 'reconnecting', 'connected'].includes(status);
  return (
    <View className="gap-2.5">
      {canDisconnect ? (
        <Button label={status === 'connected' ? 'Disconnect' : 'Stop trying'} onPress={disconnect} />
      ) : (
        <Button label="Reconnect" onPress={reconnect} />
      )}
      <Button label="Choose another controller" variant="subtle" onPress={listControllers} />
    </View>
  );
}

function ConnectionContent({ connection, dismiss }: { connection: ConnectionState; dismiss: DismissSheet }) {
  const label = getConnectionLabel(connection);
  const actions = <ConnectionActions status={connection.status} />;

  switch (connection.status) {
    case 'choosing':
      return (
        <ControllerChooser
          controllers={connection.controllers}
          isScanning={connection.isScanning}
          onChosen={dismiss}
        />
      );
    case 'connected':
      return (
        <>
          <ControllerDetail controller={connection.controller} isResponding={connection.isResponding} />
          {actions}
        </>
      );
    case 'scanning':
    case 'connecting':
    case 'reconnecting':
      return (
        <EmptyState
          icon={RadioTower}
          tint="blue"
          title="Looking for your jacket"
          message="Keep it switched on and close by. There’s nothing to pair."
        >
          <Spinner label={label} />
          {actions}
        </EmptyState>
      );
    case 'idle':
      return (
        <EmptyState
          icon={Unplug}
          tint="purple"
          title={label}
          message="The jacket carries on with its last effect. Changes only show in the preview."
        >
          {actions}
        </EmptyState>
      );
    case 'notFound':
      return (
        <EmptyState
          icon={SearchX}
          tint="yellow"
          title="No jacket found"
          message="Check that it’s switched on, close by, and not connected to another phone. It needs:"
        >
          <HardwareFacts />
          {actions}
        </EmptyState>
      );
    case 'incompatible':
      return (
        <EmptyState
          icon={Cable}
          tint="orange"
          title={label}
          message={`Seamlight found “${connection.name}”. A jacket needs:`}
        >
          <HardwareFacts />
          {actions}
        </EmptyState>
      );
    default:
      return <BluetoothHelp availability={connection.status === 'btOff' ? 'off' : connection.status} />;
  }
}

export function ConnectionSheet({ onClose }: { onClose: () => void }) {
  const connection = useConnection((state) => state.connection);
  return (
    <Sheet title={connection.status === 'choosing' ? 'Controllers nearby' : 'Connection'} onClose={onClose}>
      {(dismiss) => <ConnectionContent connection={connection} dismiss={dismiss} />}
    </Sheet>
  );
}
