import { parseColor, scaleColor, type HexColor } from '../color';
import type { LiveSource } from '../live-input';
import type { Painter } from '../span';
import { drawDoublePulse } from './pulse';

/** A double pulse on each heartbeat. It draws nothing without a heart rate. */
export type HeartbeatLayer = {
  type: 'heartbeat';
  /** In ascending order of `minBpm`, starting at 0. */
  colorsByRate: readonly { minBpm: number; color: HexColor }[];
  restLevel: number;
  travelMs: number;
};

export function createHeartbeatPainter(
  { colorsByRate, restLevel, travelMs }: HeartbeatLayer,
  live: LiveSource,
): Painter {
  return (span, timeMs) => {
    const heartbeat = live.getHeartbeatState(timeMs);
    if (heartbeat === null) return;
    const reached = colorsByRate.filter(({ minBpm }) => minBpm <= heartbeat.bpm);
    const color = parseColor(reached[reached.length - 1].color);
    span.pixels.fill(scaleColor(color, restLevel));
    drawDoublePulse(span, color, heartbeat.msSinceBeat, travelMs);
  };
}
