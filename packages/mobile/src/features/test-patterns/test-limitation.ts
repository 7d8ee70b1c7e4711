import type { ControllerInfo, TestOutput } from '@seamlight/core';

/** Says how the jacket will differ from the preview for a test that reaches `lastLedIndex`, if it will. */
export function getTestLimitation(
  controller: ControllerInfo | null,
  pattern: TestOutput['pattern'],
  lastLedIndex: number,
): string | null {
  if (!controller) return 'No jacket is connected, so this only shows in the preview.';
  if (controller.isLegacyBuild)
    return 'This controller’s firmware has no test patterns, so this only shows in the preview.';
  const { storedLedCount, protocol } = controller;
  if (storedLedCount !== null && lastLedIndex >= storedLedCount) {
    return `The layout on the controller ends at LED ${storedLedCount - 1}, so later LEDs stay off until you send a longer layout.`;
  }
  if (protocol === 'ledlink' && pattern === 'zones') {
    return 'This controller shows each zone in white, with its first LED in green.';
  }
  if (protocol === 'ledlink' && pattern === 'white') return 'This controller shows white at 25%.';
  return null;
}
