import type { Haptic, Haptics } from '~/devices/devices';

type FakeHaptics = Haptics & { played: Haptic[] };

export function createFakeHaptics(): FakeHaptics {
  const played: Haptic[] = [];
  return { played, play: (haptic) => played.push(haptic) };
}
