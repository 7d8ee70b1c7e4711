import type { ConnectionState } from '@seamlight/core';

const INCOMPATIBLE_MESSAGE = "This controller runs different firmware and can't connect";

export function getConnectionLabel(connection: ConnectionState): string {
  switch (connection.status) {
    case 'idle':
      return 'Disconnected';
    case 'scanning':
      return 'Scanning…';
    case 'choosing':
      return 'Choose your jacket';
    case 'connecting':
      return `Connecting to ${connection.name}…`;
    case 'reconnecting':
      return `Reconnecting to ${connection.name}…`;
    case 'connected':
      return `${connection.isResponding ? 'Connected' : 'Not answering'}: ${connection.controller.name}`;
    case 'notFound':
      return 'Not found';
    case 'incompatible':
      return INCOMPATIBLE_MESSAGE;
    case 'btOff':
      return 'Bluetooth off · preview only';
    case 'permissionDenied':
      return 'Bluetooth not allowed';
    case 'locationOff':
      return 'Location off · preview only';
    case 'unsupported':
      return 'No Bluetooth · preview only';
  }
}
