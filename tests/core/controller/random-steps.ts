import { EFFECTS, SAMPLE_LAYOUT, type Output } from '@seamlight/core';
import * as fc from 'fast-check';
import type { FakeConditions, FakeController } from '../../../dev/fakes/bluetooth';
import { validLayoutArbitrary } from '../support/arbitraries';
import { createAudioFrame, type Harness } from './harness';

type Context = Harness & { controller: FakeController; jobs: Promise<unknown>[] };

/** Actions without a parameter, by name, so that a counterexample is readable. */
const ACTIONS = {
  sendAudioFrame: ({ link }) => link.sendAudioFrame(createAudioFrame({ isBeat: true })),
  sendSampleLayout: ({ link, jobs }) => jobs.push(link.sendLayout(SAMPLE_LAYOUT, () => {})),
  importLayout: ({ link, jobs }) => jobs.push(link.importLayout()),
  readRssi: ({ link, jobs }) => jobs.push(link.readRssi()),
  enableProbe: ({ link }) => link.setLivenessProbeEnabled(true),
  disableProbe: ({ link }) => link.setLivenessProbeEnabled(false),
  handleForeground: ({ link }) => link.handleForeground(),
  reconnect: ({ link }) => link.reconnect(),
  disconnect: ({ link }) => link.disconnect(),
  listControllers: ({ link }) => link.listControllers(),
  chooseController: ({ link, controller }) => link.chooseController(controller.id),
  dropLink: ({ controller }) => controller.dropLink(),
  reboot: ({ controller }) => controller.reboot(),
  powerOff: ({ controller }) => controller.powerOff(),
  powerOn: ({ controller }) => controller.powerOn(),
  switchBluetoothOff: ({ bluetooth }) => bluetooth.setAvailability('off'),
  switchBluetoothOn: ({ bluetooth }) => bluetooth.setAvailability('on'),
} satisfies Record<string, (context: Context) => unknown>;

const percent = fc.integer({ min: 1, max: 100 });
const range = fc.nat(400).map((first) => ({ first, last: first + 30 }));

const selection = fc.record({
  effectId: fc.constantFrom(...EFFECTS.map(({ id }) => id)),
  colorHex: fc.constantFrom(null, '#FF0000', '#00FF88'),
  brightness: percent,
  speed: percent,
});

const testOutput = fc.oneof(
  fc.constant({ pattern: 'white' } as const),
  fc.record({ pattern: fc.constantFrom('zones', 'chase', 'range'), range }),
);

/** Each keeps the invariant of `Output`: no test together with the brake or a signal. */
const outputChanges: fc.Arbitrary<Partial<Output>> = fc.oneof(
  fc.record({ selection }),
  fc.record({ isPowerOn: fc.boolean() }),
  fc.record({ heartRateBpm: fc.option(fc.integer({ min: 30, max: 220 })) }),
  fc.boolean().map((isBraking) => ({ isBraking, test: null })),
  fc.constantFrom('off', 'left', 'right', 'hazard').map((turnSignal) => ({ turnSignal, test: null })),
  testOutput.map((test) => ({ test, isBraking: false, turnSignal: 'off' as const })),
);

const conditions: fc.Arbitrary<Partial<FakeConditions>> = fc.oneof(
  fc.record({ isSilent: fc.boolean() }),
  fc.record({ isRejecting: fc.boolean() }),
  fc.record({ areWritesStalled: fc.boolean() }),
  fc.record({ acknowledgementDelayMs: fc.constantFrom(0, 15, 600, 1200, 2500) }),
  fc.record({ writeLatencyMs: fc.constantFrom(5, 300, 1100) }),
  fc.record({ maxMtu: fc.constantFrom(23, 100, 247) }),
  fc.constant({ isSilent: false, isRejecting: false, areWritesStalled: false }),
);

/** Malformed only: without ids, a well-formed extra reply plus a lost write looks exactly like a delivery. */
const reply = fc.constantFrom('', '{"ok":', '{"ok":1}', '[]', 'x'.repeat(300));

const event = fc.oneof(
  { weight: 12, arbitrary: fc.record({ outputChanges }) },
  { weight: 6, arbitrary: fc.record({ conditions }) },
  {
    weight: 4,
    arbitrary: fc.record({ action: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])) }),
  },
  { weight: 1, arbitrary: fc.record({ reply }) },
  { weight: 1, arbitrary: fc.record({ layout: validLayoutArbitrary }) },
);

const delayMs = fc.constantFrom(0, 0, 10, 20, 100, 450, 1000, 2100);

export const stepsArbitrary = fc.array(fc.record({ event, delayMs }), { maxLength: 30, size: 'max' });

export function applyEvent(
  context: Context,
  randomEvent: typeof event extends fc.Arbitrary<infer Event> ? Event : never,
) {
  if ('outputChanges' in randomEvent) context.changeOutput(randomEvent.outputChanges);
  else if ('conditions' in randomEvent) context.controller.setConditions(randomEvent.conditions);
  else if ('action' in randomEvent) ACTIONS[randomEvent.action](context);
  else if ('reply' in randomEvent)
    context.controller.sendRawReply(new TextEncoder().encode(randomEvent.reply));
  else context.jobs.push(context.link.sendLayout(randomEvent.layout, () => {}));
}
