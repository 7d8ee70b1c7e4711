import { expect } from '@jest/globals';
import { getLedlinkEffectNumber } from '@seamlight/core';
import type { FakeController } from '../../../dev/fakes/bluetooth';

/** Each is also the name of a scenario with one controller of that protocol. */
export const PROTOCOLS = ['json', 'ledlink'] as const;

export function expectEffect(controller: FakeController, effectId: string): void {
  const effect = controller.protocol === 'json' ? effectId : getLedlinkEffectNumber(effectId);
  expect(controller.getState()).toMatchObject({ shown: 'effect', effect });
}

export function getWriteTexts(controller: FakeController, pattern: RegExp): string[] {
  return controller
    .getWrites()
    .map(({ text }) => text)
    .filter((text) => pattern.test(text));
}
