import type { DeliveryFailure } from '@seamlight/core';

export const DELIVERY_FAILURE_MESSAGES: Record<DeliveryFailure, string> = {
  noReply: 'The jacket didn’t answer. Move closer and check its power.',
  rejected: 'The jacket didn’t accept that. Its firmware may not support it.',
  mtuTooSmall: 'The Bluetooth link can’t carry that. Disconnect, then reconnect.',
};
