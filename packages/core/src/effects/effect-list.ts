import { getEffectDefinition, EFFECTS } from './catalogue';
import type { Effect, EffectCategory, MotionFamily } from './effect';

const MOTION_LABELS: Record<MotionFamily, string> = {
  fill: 'Steady colour',
  blockScroll: 'Marching blocks',
  gradientScroll: 'Flowing colour',
  sprite: 'Racing light',
  bounce: 'Back and forth',
  wipe: 'Sweeping fill',
  blink: 'Blinking lights',
  colorCycle: 'Shifting colour',
  sparkle: 'Twinkling lights',
  flicker: 'Flickering glow',
  rain: 'Falling drops',
  pulse: 'Double pulse',
  meter: 'Bouncing bars',
};

export function isArcadeCategory(category: EffectCategory): boolean {
  return category === 'arcade-console' || category === 'arcade-game';
}

/** Arcade categories are sorted by `sortName`; the others are in catalogue order. */
export function getEffectsInCategory(category: EffectCategory): Effect[] {
  const effects = EFFECTS.filter((effect) => effect.category === category);
  if (!isArcadeCategory(category)) return effects;
  return effects.sort((first, second) => (first.sortName < second.sortName ? -1 : 1));
}

/** Returns an upper-case letter, or `#` for a name that starts with a digit. */
export function getSectionLetter({ sortName }: Effect): string {
  return /^\d/.test(sortName) ? '#' : sortName[0].toUpperCase();
}

/** Returns two or three words for the subtitle of a list row. */
export function describeMotion({ id, pattern }: Effect): string {
  return getEffectDefinition(id).motionLabel ?? MOTION_LABELS[pattern];
}
