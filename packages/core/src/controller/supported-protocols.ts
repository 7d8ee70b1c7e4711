import { JSON_PROTOCOL } from './json/json-protocol';
import { LEDLINK_PROTOCOL } from './ledlink/ledlink-protocol';
import type { Protocol } from './protocol';

export const SUPPORTED_PROTOCOLS: readonly Protocol[] = [JSON_PROTOCOL, LEDLINK_PROTOCOL];
