import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createFakeLedlinkController } from '../../../dev/fakes/bluetooth';
import { connectFake, settleOperation } from './connect-fake';

const serviceUuid = '524a4b31-0000-4c41-4237-000000000000';
const COMMAND = { serviceUuid, uuid: '524a4b31-0001-4c41-4237-000000000000' };
const STATUS = { serviceUuid, uuid: '524a4b31-0003-4c41-4237-000000000000' };
const LAYOUT = { serviceUuid, uuid: '524a4b31-0004-4c41-4237-000000000000' };
const LAYOUT_TAG = 'L'.charCodeAt(0);
const TEST_TAG = 'T'.charCodeAt(0);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function connectController(isLegacyBuild = false) {
  const controller = createFakeLedlinkController({ isLegacyBuild });
  const connection = await connectFake(controller);
  const writeBytes = (characteristic: typeof COMMAND, ...bytes: number[]) =>
    settleOperation(connection.write(characteristic, Uint8Array.from(bytes)));
  return { controller, connection, writeBytes };
}

it('switches power on with an effect', async () => {
  const { controller, writeBytes } = await connectController();
  await writeBytes(COMMAND, 7, 0, 0, 0);
  expect(controller.getState().shown).toBe('dark');
  await writeBytes(COMMAND, 1, 7, 0, 0);
  expect(controller.getState()).toMatchObject({ shown: 'effect', effect: 7 });
});

it('notifies its status after a change', async () => {
  const { connection, writeBytes } = await connectController();
  const onStatus = vi.fn();
  connection.subscribe(STATUS, onStatus);
  await writeBytes(COMMAND, 6, 1, 0, 0);
  expect(onStatus).toHaveBeenLastCalledWith(Uint8Array.of(0, 60, 100, 1 + 16 + 32, 0, 0, 0xdc, 0xff, 0, 0));
});

it('keeps a signal for 30 s without a link', async () => {
  const { controller, writeBytes } = await connectController();
  await writeBytes(COMMAND, 5, 1, 0, 0);
  controller.dropLink();
  await vi.advanceTimersByTimeAsync(29_000);
  expect(controller.getState().turn).toBe('left');
  await vi.advanceTimersByTimeAsync(1000);
  expect(controller.getState().turn).toBe('off');
});

it('hides the brake behind a test until the link drops', async () => {
  const { controller, writeBytes } = await connectController();
  await writeBytes(LAYOUT, TEST_TAG, 3, 0, 0, 0, 0);
  await writeBytes(COMMAND, 6, 1, 0, 0);
  expect(controller.getState().shown).toBe('test');
  controller.dropLink();
  expect(controller.getState().shown).toBe('brake');
});

it('reads back a layout that it accepted', async () => {
  const { connection, writeBytes } = await connectController();
  const leftSleeveOf300 = [0, 0xff, 1, 44, 1];
  await writeBytes(LAYOUT, LAYOUT_TAG, 1, 1, ...leftSleeveOf300);
  const bytes = await settleOperation(connection.read(LAYOUT));
  expect([...bytes.slice(3, 6)]).toEqual([1, 44, 1]);
  expect([...bytes.slice(11)]).toEqual(leftSleeveOf300);
});

it('acknowledges and drops a layout of more than 1200 LEDs', async () => {
  const { controller, writeBytes } = await connectController();
  const factoryLayout = controller.getState().layout;
  await writeBytes(LAYOUT, LAYOUT_TAG, 1, 1, 0, 1, 0, 1201 & 0xff, 1201 >> 8);
  expect(controller.getState().layout).toEqual(factoryLayout);
});

it('loses a setting that changed less than 3 s before a reboot', async () => {
  const { controller, writeBytes } = await connectController();
  await writeBytes(COMMAND, 1, 7, 0, 0);
  await vi.advanceTimersByTimeAsync(3000);
  await writeBytes(COMMAND, 1, 8, 0, 0);
  controller.reboot();
  expect(controller.getState().effect).toBe(7);
});

it('has no layout characteristic and no arcade effects as a legacy build', async () => {
  const { controller, connection, writeBytes } = await connectController(true);
  await writeBytes(COMMAND, 1, 31, 0, 0);
  expect(connection.hasCharacteristic(LAYOUT)).toBe(false);
  expect(controller.getState().effect).toBe(0);
});
