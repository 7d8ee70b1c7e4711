import { getPartSide, isSleeve, PARTS, sortZonesByStart, type Layout, type Zone } from '../layout/layout';
import {
  createSegments,
  LEDLINK_COLOR_ORDER,
  MAX_SEGMENT_COUNT,
  MAX_STORED_LED_COUNT,
} from './ledlink/segments';
import type { ControllerInfo } from './link-types';

type LayoutLimitation = { isBlocking: boolean; message: string };

/** Two fronts often differ by an LED or two, which nobody sees. */
const NOTICEABLE_LENGTH_RATIO = 0.9;

const LEGACY_BUILD_MESSAGE = 'This controller’s firmware is too old to store a layout.';

function formatZoneNames(zones: Zone[]): string {
  const names = zones.map(({ name }) => `“${name}”`);
  return names.length === 1 ? names[0] : `${names.slice(0, -1).join(', ')} and ${names[names.length - 1]}`;
}

function listSizeProblems(layout: Layout): string[] {
  const messages: string[] = [];
  const segmentCount = createSegments(layout).length;
  if (segmentCount > MAX_SEGMENT_COUNT) {
    messages.push(
      `This controller holds up to ${MAX_SEGMENT_COUNT} sections, and this layout needs ${segmentCount}: ` +
        'one for each lit zone and one for each unlit stretch. Join some zones or close the gaps.',
    );
  }
  if (layout.totalLeds > MAX_STORED_LED_COUNT) {
    messages.push(
      `This controller drives up to ${MAX_STORED_LED_COUNT} LEDs, and this layout has ${layout.totalLeds}.`,
    );
  }
  return messages;
}

function listColorOrderWarnings({ colorOrder }: Layout): string[] {
  if (colorOrder === LEDLINK_COLOR_ORDER) return [];
  return [
    `This controller always uses ${LEDLINK_COLOR_ORDER} colour order, so colours will be swapped on ${colorOrder} strips.`,
  ];
}

function listPartWarnings(litZones: Zone[]): string[] {
  const messages: string[] = [];
  const drawnAsFront = litZones.filter(({ part }) => part === 'collar' || part === 'other');
  if (drawnAsFront.length > 0) {
    messages.push(`${formatZoneNames(drawnAsFront)} will show the same pattern as the front.`);
  }
  const sideless = litZones.filter(({ part }) => getPartSide(part) === null);
  if (sideless.length > 0) {
    messages.push(`${formatZoneNames(sideless)} will show Hazard and the brake, but not Left or Right.`);
  }
  for (const part of PARTS) {
    const zones = litZones.filter((zone) => zone.part === part);
    if (zones.length < 2) continue;
    messages.push(`${formatZoneNames(zones)} are on the same part, so each will show the whole pattern.`);
  }
  return messages;
}

/** LEDLINK takes the front's length in arcade effects from the last lit zone that is not a sleeve. */
function listArcadeWarnings(litZones: Zone[]): string[] {
  const bodyZones = litZones.filter(({ part }) => !isSleeve(part));
  const fronts = bodyZones.filter(({ part }) => getPartSide(part) !== null);
  if (fronts.length === 0) return [];
  const lastZone = bodyZones[bodyZones.length - 1];
  const frontLength = Math.max(...fronts.map(({ count }) => count));
  if (lastZone.count >= frontLength * NOTICEABLE_LENGTH_RATIO) return [];
  return [
    `Arcade effects will be cut short, because ${formatZoneNames([lastZone])} is wired after the front and is shorter.`,
  ];
}

/** Lists what `controller` cannot apply of a valid `layout`, blocking limitations first. */
export function getLayoutLimitations(layout: Layout, controller: ControllerInfo): LayoutLimitation[] {
  if (controller.protocol === 'json') return [];
  if (controller.isLegacyBuild) return [{ isBlocking: true, message: LEGACY_BUILD_MESSAGE }];
  const litZones = sortZonesByStart(layout.zones).filter(({ lit }) => lit);
  const warnings = [
    ...listColorOrderWarnings(layout),
    ...listPartWarnings(litZones),
    ...listArcadeWarnings(litZones),
  ];
  return [
    ...listSizeProblems(layout).map((message) => ({ isBlocking: true, message })),
    ...warnings.map((message) => ({ isBlocking: false, message })),
  ];
}
