export { EFFECTS, getEffect, getLedlinkEffectNumber, isEffectId } from './catalogue';
export * from './effect';
export { describeMotion, getEffectsInCategory, getSectionLetter, isArcadeCategory } from './effect-list';
export { createEffectRenderer } from './effect-renderer';
export { createLiveInput, getPulseIntervalMs, type LiveInput } from './live-input';
export { clampValue } from './math';
export { searchEffects } from './search-effects';
export { createThumbnailRenderer } from './thumbnail-renderer';
export { createEffectClock } from './effect-clock';
