import type { Side } from '../../layout/layout';
import { wrapValue } from '../math';
import { getRandom } from '../noise';
import type { Span } from '../span';

/** Options of every layer that restrict where and when it is drawn. */
export type Visibility = {
  parts?: readonly Span['part'][];
  /** Zones with no side count as `right`. */
  side?: Side;
  /** Drawn for `onMs` of every `periodMs`, from `delayMs` on, in a random `probability` of the periods. */
  blink?: { onMs: number; periodMs: number; delayMs?: number; probability?: number };
};

export function isLayerVisible({ parts, side, blink }: Visibility, span: Span, timeMs: number): boolean {
  if (parts !== undefined && !parts.includes(span.part)) return false;
  if (side !== undefined && side !== (span.side ?? 'right')) return false;
  if (blink === undefined) return true;
  const { onMs, periodMs, delayMs = 0, probability = 1 } = blink;
  const elapsedMs = timeMs - delayMs;
  return (
    wrapValue(elapsedMs, periodMs) < onMs && getRandom(Math.floor(elapsedMs / periodMs), 0) < probability
  );
}
