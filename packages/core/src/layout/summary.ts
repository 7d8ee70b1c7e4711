import { getPartSide, isSleeve, type Side, type Wiring, type Zone } from './layout';

export function countLitLeds({ zones }: Wiring): number {
  return zones.reduce((total, { lit, count }) => total + (lit ? count : 0), 0);
}

/** Returns the sides on which a turn signal has no lit zone to show on. */
export function getUnlitSides({ zones }: Wiring): Side[] {
  const sides: Side[] = ['left', 'right'];
  return sides.filter((side) => !zones.some(({ lit, part }) => lit && getPartSide(part) === side));
}

/** Names the direction in which the LED index grows, such as "Shoulder to cuff". */
export function describeDirection({ part, reversed }: Pick<Zone, 'part' | 'reversed'>): string {
  if (part === 'collar' || part === 'other') return reversed ? 'Right to left' : 'Left to right';
  if (isSleeve(part)) return reversed ? 'Cuff to shoulder' : 'Shoulder to cuff';
  return reversed ? 'Hem to shoulder' : 'Shoulder to hem';
}
