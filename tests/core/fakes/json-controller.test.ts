import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createFakeJsonController, type FakeConditions } from '../../../dev/fakes/bluetooth';
import { connectFake, settleOperation } from './connect-fake';

const serviceUuid = '69a90000-3751-427f-9edc-82f7d77cc3ab';
const COMMAND = { serviceUuid, uuid: '69a90001-3751-427f-9edc-82f7d77cc3ab' };
const REPLY = { serviceUuid, uuid: '69a90002-3751-427f-9edc-82f7d77cc3ab' };
const AURORA = '{"t":"fx","id":"theme.aurora","c":"#FF00AA","b":60,"s":40}';
const LAYOUT_HEADER = '{"t":"layout","i":0,"n":3,"leds":120,"strip":"WS2812B","order":"GRB"}';
const LAYOUT_CHUNK_1 = '{"t":"layout","i":1,"n":3,"z":[["leftSleeve",0,60,0,1]]}';
const LAYOUT_CHUNK_2 = '{"t":"layout","i":2,"n":3,"z":[["back",60,60,1,0]]}';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function connectController(conditions: Partial<FakeConditions> = {}) {
  const controller = createFakeJsonController(conditions);
  const connection = await connectFake(controller);
  const replies: string[] = [];
  connection.subscribe(REPLY, (bytes) => replies.push(new TextDecoder().decode(bytes)));
  const sendText = (text: string) =>
    settleOperation(connection.write(COMMAND, new TextEncoder().encode(text)));
  return { controller, replies, sendText };
}

it('applies and acknowledges an effect', async () => {
  const { controller, replies, sendText } = await connectController();
  await sendText(AURORA);
  expect(controller.getState()).toMatchObject({
    shown: 'effect',
    effect: 'theme.aurora',
    colorHex: '#FF00AA',
  });
  expect(replies).toEqual(['{"ok":true}']);
});

it.each(['', 'null', '{"t":"fx"', '{"t":"bike","m":"up"}', '{"t":"hr","bpm":500}', LAYOUT_CHUNK_1])(
  'refuses %j',
  async (text) => {
    const { replies, sendText } = await connectController();
    await sendText(text);
    expect(replies).toEqual(['{"ok":false}']);
  },
);

it('logs a write but does not reply while silent', async () => {
  const { controller, replies, sendText } = await connectController({ isSilent: true });
  await sendText(AURORA);
  expect(controller.getWrites()).toMatchObject([{ text: AURORA }]);
  expect(replies).toEqual([]);
});

it('fails a write that is longer than mtu - 3', async () => {
  const { sendText } = await connectController({ maxMtu: 23 });
  await expect(sendText('{"t":"bike","m":"left"}')).rejects.toThrow('payload limit of 20');
});

it('ends the brake after 1.5 s', async () => {
  const { controller, sendText } = await connectController();
  await sendText('{"t":"bike","m":"brake"}');
  expect(controller.getState().shown).toBe('brake');
  await vi.advanceTimersByTimeAsync(1500);
  expect(controller.getState().shown).toBe('effect');
});

it('applies a layout when its last chunk arrives, ignoring a retried chunk', async () => {
  const { controller, sendText } = await connectController();
  for (const text of [LAYOUT_HEADER, LAYOUT_CHUNK_1, LAYOUT_CHUNK_1]) await sendText(text);
  expect(controller.getState().layout).toBeNull();
  await sendText(LAYOUT_CHUNK_2);
  expect(controller.getState().layout?.zones).toEqual([
    { part: 'leftSleeve', start: 0, count: 60, reversed: false, lit: true },
    { part: 'back', start: 60, count: 60, reversed: true, lit: false },
  ]);
});
