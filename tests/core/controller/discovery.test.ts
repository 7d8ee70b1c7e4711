import { describe, expect, test } from 'vitest';
import {
  createFakeJsonController,
  createFakeLedlinkController,
  createFakeOtherController,
} from '../../../dev/fakes/bluetooth';
import { advanceTime, connectLink, installFakeTimers, startLink } from './harness';

installFakeTimers();

const createOwnController = () => createFakeJsonController({ id: 'own', name: 'Mine', rssi: -70 });
const createStrangerController = () => createFakeLedlinkController({ id: 'stranger', rssi: -40 });

describe('with no remembered controller', () => {
  test('the only controller connects after 1.5 s of collecting', async () => {
    const { states } = startLink([createOwnController()]);
    await advanceTime(1500);
    expect(states).toEqual([{ status: 'scanning' }]);
    await advanceTime(500);
    expect(states.slice(1)).toMatchObject([
      { status: 'connecting', name: 'Mine' },
      { status: 'connected', controller: { id: 'own', name: 'Mine' }, isResponding: true },
    ]);
  });

  test('several controllers open the chooser, strongest first', async () => {
    const { getState } = startLink([createOwnController(), createStrangerController()]);
    await advanceTime(2000);
    expect(getState()).toEqual({
      status: 'choosing',
      isManual: false,
      isScanning: true,
      controllers: [
        { id: 'stranger', name: 'ROGUE-LEDS', rssi: -40 },
        { id: 'own', name: 'Mine', rssi: -70 },
      ],
    });
  });

  test('an unchanged list causes no state change until the scan ends', async () => {
    const { states } = startLink([createOwnController(), createStrangerController()]);
    await advanceTime(11_000);
    expect(states.slice(1)).toMatchObject([{ isScanning: true }, { isScanning: false }]);
  });

  test('the chosen controller connects', async () => {
    const { link, getState } = startLink([createOwnController(), createStrangerController()]);
    await advanceTime(2000);
    link.chooseController('own');
    await advanceTime(500);
    expect(getState()).toMatchObject({ status: 'connected', controller: { id: 'own' } });
  });

  test('a controller that has connected is remembered by the next scan', async () => {
    const { link, bluetooth, getState } = startLink([createOwnController()]);
    await advanceTime(2000);
    bluetooth.addPeripheral(createStrangerController());
    link.reconnect();
    await advanceTime(1000);
    expect(getState()).toMatchObject({ status: 'connected', controller: { id: 'own' } });
  });

  test('a service UUID that arrives in the last second of the scan still connects', async () => {
    const { getState } = startLink([
      createFakeJsonController({ name: 'LED-Jacket', serviceUuidDelayMs: 9500 }),
    ]);
    await advanceTime(11_000);
    expect(getState().status).toBe('connected');
  });

  test('an empty scan ends in notFound after 10 s', async () => {
    const { getState } = startLink([]);
    await advanceTime(10_000);
    expect(getState().status).toBe('scanning');
    await advanceTime(500);
    expect(getState().status).toBe('notFound');
  });

  test('returning to the foreground after notFound scans again', async () => {
    const { link, getState } = startLink([]);
    await advanceTime(11_000);
    link.handleForeground();
    expect(getState().status).toBe('scanning');
  });

  test("a scan deferred by Android's start limit does not end in notFound", async () => {
    const { link, states, getState } = startLink([createOwnController()]);
    for (let index = 0; index < 6; index++) link.reconnect();
    await advanceTime(35_000);
    expect(states).not.toContainEqual({ status: 'notFound' });
    expect(getState().status).toBe('connected');
  });
});

describe('with a remembered id that could not be read', () => {
  test('a lone controller is offered and not connected', async () => {
    const { getState, connectTimesMs } = startLink([createOwnController()], { canConnectUnasked: false });
    await advanceTime(30_000);
    expect(getState()).toMatchObject({ status: 'choosing', controllers: [{ id: 'own' }], isManual: false });
    expect(connectTimesMs).toEqual([]);
  });

  test('a chosen controller is remembered by the next scan', async () => {
    const { link, getState } = startLink([createOwnController()], { canConnectUnasked: false });
    await advanceTime(2000);
    link.chooseController('own');
    await advanceTime(500);
    link.reconnect();
    await advanceTime(1000);
    expect(getState().status).toBe('connected');
  });
});

describe('an open chooser', () => {
  test('signal strengths update without moving a row', async () => {
    const own = createOwnController();
    const { getState } = startLink([own, createStrangerController()]);
    await advanceTime(2000);
    own.setConditions({ rssi: -30 });
    await advanceTime(500);
    expect(getState()).toMatchObject({ controllers: [{ id: 'stranger' }, { id: 'own', rssi: -30 }] });
  });

  test('a later arrival is appended, however strong', async () => {
    const { bluetooth, getState } = startLink([createOwnController(), createStrangerController()]);
    await advanceTime(2000);
    bluetooth.addPeripheral(createFakeJsonController({ id: 'late', rssi: -20 }));
    await advanceTime(500);
    expect(getState()).toMatchObject({ controllers: [{ id: 'stranger' }, { id: 'own' }, { id: 'late' }] });
  });
});

describe('with a remembered controller', () => {
  test('it connects as soon as it is seen, among others', async () => {
    const { getState } = startLink([createStrangerController(), createOwnController()], {
      lastControllerId: 'own',
    });
    await advanceTime(500);
    expect(getState()).toMatchObject({ status: 'connected', controller: { id: 'own' } });
  });

  test("a stranger's controller is offered and never connected unasked", async () => {
    const stranger = createStrangerController();
    const { getState } = startLink([stranger], { lastControllerId: 'own' });
    await advanceTime(60_000);
    expect(getState()).toMatchObject({ status: 'choosing', controllers: [{ id: 'stranger' }] });
    expect(stranger.isConnected()).toBe(false);
  });

  test('it is reconnected by id after notFound', async () => {
    const { bluetooth, states } = startLink([], { lastControllerId: 'own' });
    await advanceTime(60_000);
    bluetooth.addPeripheral(createOwnController());
    await advanceTime(9000);
    expect(states.map(({ status }) => status)).toEqual(['scanning', 'notFound', 'connected']);
  });

  test('listControllers drops it and lists it without connecting', async () => {
    const { link, controller, getState } = await connectLink(createOwnController());
    link.listControllers();
    await advanceTime(30_000);
    expect(getState()).toMatchObject({
      status: 'choosing',
      controllers: [{ id: 'own' }],
      isScanning: false,
      isManual: true,
    });
    expect(controller.isConnected()).toBe(false);
  });
});

describe('other firmware', () => {
  test('alone, it ends in incompatible with no connection attempt', async () => {
    const { getState, connectTimesMs } = startLink([createFakeOtherController()]);
    await advanceTime(11_000);
    expect(getState()).toEqual({ status: 'incompatible', name: 'ELK-BLEDOM' });
    expect(connectTimesMs).toEqual([]);
  });

  test('a compatible controller wins over it', async () => {
    const { getState } = startLink([createFakeOtherController(), createOwnController()]);
    await advanceTime(2000);
    expect(getState().status).toBe('connected');
  });

  test('an unrelated device is not reported as incompatible', async () => {
    const { getState } = startLink([createFakeOtherController({ name: 'Headphones' })]);
    await advanceTime(11_000);
    expect(getState().status).toBe('notFound');
  });

  test('a remembered controller that was reflashed is disconnected as incompatible', async () => {
    const reflashed = createFakeOtherController({ id: 'own' });
    const { getState } = startLink([reflashed], { lastControllerId: 'own' });
    await advanceTime(30_000);
    expect(getState().status).toBe('incompatible');
    expect(reflashed.isConnected()).toBe(false);
  });
});
