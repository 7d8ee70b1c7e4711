import type { BleConnection } from '../bluetooth/transport';
import { BODY_SENSOR_LOCATION } from './gatt';
import type { HeartRateSource } from './monitor-types';

const WRIST_LOCATION = 2;

/** Model names, not brands: the same makers sell chest straps and armbands. */
const WATCH_NAME_PATTERNS = [
  /watch/i,
  /\b(forerunner|f[eē]nix|epix|venu|v[ií]vo(active|move|smart)|instinct|enduro|tactix|marq)/i,
  /\bpolar (vantage|grit|pacer|ignite|unite)/i,
  /\bcoros (pace|apex|vertix)/i,
  /\bsuunto (race|vertical|run|ocean|\d)/i,
];

async function isWornOnWrist(connection: BleConnection): Promise<boolean> {
  if (!connection.hasCharacteristic(BODY_SENSOR_LOCATION)) return false;
  const location = await connection.read(BODY_SENSOR_LOCATION).catch(() => null);
  return location?.[0] === WRIST_LOCATION;
}

/** Never rejects: Body Sensor Location is optional, so a failed read falls back to `name`. */
export async function identifySource(connection: BleConnection, name: string): Promise<HeartRateSource> {
  const isWatch =
    (await isWornOnWrist(connection)) || WATCH_NAME_PATTERNS.some((pattern) => pattern.test(name));
  return isWatch ? 'watch' : 'sensor';
}
