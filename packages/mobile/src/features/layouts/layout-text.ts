import type { LayoutFailure, Wiring } from '@seamlight/core';
import { formatCount } from '~/components/format';
import { DELIVERY_FAILURE_MESSAGES } from '~/store/failure-messages';

export const LAYOUT_FAILURE_MESSAGES: Record<LayoutFailure, string> = {
  ...DELIVERY_FAILURE_MESSAGES,
  disconnected: 'The jacket isn’t connected. Reconnect and try again.',
  unsupported: 'This controller’s firmware can’t do that.',
  readBackMismatch: 'The controller didn’t keep this layout. It still has a different one.',
  invalidReply: 'The controller sent a layout that Seamlight can’t read.',
};

export function describeWiring({ totalLeds, zones }: Wiring): string {
  return `${formatCount(totalLeds, 'LED')} · ${formatCount(zones.length, 'zone')}`;
}
