import type { BleConnection } from '../bluetooth/transport';
import { createCommandQueue, type CommandQueue } from './command-queue';
import { createGattClient } from './gatt-client';
import { getLayoutLimitations } from './layout-limitations';
import type {
  ConnectionState,
  ControllerInfo,
  ControllerLink,
  DeliveryFailure,
  ImportLayoutResult,
  SendLayoutResult,
} from './link-types';
import { createOutputSender, type OutputSender } from './output-sender';
import type { ControllerDetails, Protocol } from './protocol';
import { createTimers } from './timers';

export const SEND_DISCONNECTED: SendLayoutResult = { isSent: false, failure: 'disconnected' };
export const IMPORT_DISCONNECTED: ImportLayoutResult = { layout: null, failure: 'disconnected' };

type ConnectedState = Extract<ConnectionState, { status: 'connected' }>;

export type SessionListeners = {
  onStateChange(state: ConnectedState): void;
  onDeliveryFailure(failure: DeliveryFailure): void;
};

type SessionOptions = SessionListeners & {
  id: string;
  name: string;
  protocol: Protocol;
  connection: BleConnection;
  /** Aborting closes the session. The caller disconnects. */
  signal: AbortSignal;
};

/** Everything that lives exactly as long as one connection. */
export type Session = OutputSender &
  Pick<ControllerLink, 'sendLayout' | 'importLayout' | 'readRssi'> & { getState(): ConnectedState };

/** Rejects if the protocol's handshake fails. */
export async function openSession(options: SessionOptions): Promise<Session> {
  const { id, name, protocol, connection, signal } = options;
  const timers = createTimers();
  const gatt = createGattClient(connection, timers);
  const interruptions = new Set<() => void>();
  let lastJob: Promise<unknown> = Promise.resolve();
  let details: ControllerDetails;
  let isResponding = true;

  const getController = (): ControllerInfo => ({ id, name, protocol: protocol.name, ...details });
  const getState = (): ConnectedState => ({ status: 'connected', controller: getController(), isResponding });

  const queue: CommandQueue = createCommandQueue({
    timers,
    transmit: (command) => driver.transmit(command),
    onDeliveryFailure: options.onDeliveryFailure,
    onRespondingChange(isNowResponding) {
      if (isNowResponding === isResponding) return;
      isResponding = isNowResponding;
      options.onStateChange(getState());
    },
  });
  const driver = protocol.createDriver({
    connection,
    gatt,
    timers,
    runJobStep: queue.runJobStep,
    requestResync: queue.requestResync,
    onDetailsChange(newDetails) {
      details = newDetails;
      if (!signal.aborted) options.onStateChange(getState());
    },
  });

  signal.addEventListener('abort', () => {
    timers.dispose();
    queue.dispose();
    driver.close();
    for (const interrupt of interruptions) interrupt();
  });

  /** Closing cancels every timeout, so `promise` may never settle after it. */
  function resolveBeforeClose<Value>(promise: Promise<Value>, closedValue: Value): Promise<Value> {
    return new Promise((resolve) => {
      const interrupt = () => resolve(closedValue);
      interruptions.add(interrupt);
      void promise.then(resolve).finally(() => interruptions.delete(interrupt));
    });
  }

  /** Runs jobs in sequence, and retries a failed one once from its first step. */
  function runJob<Result extends object>(runAttempt: () => Promise<Result>, closedResult: Result) {
    const job = lastJob.then(runAttempt).then((result) => ('failure' in result ? runAttempt() : result));
    lastJob = job;
    return resolveBeforeClose(job, closedResult);
  }

  details = await driver.open();

  return {
    ...createOutputSender(driver, queue, timers),
    getState,
    async sendLayout(layout, onProgress) {
      if (getLayoutLimitations(layout, getController()).some(({ isBlocking }) => isBlocking)) {
        return { isSent: false, failure: 'unsupported' };
      }
      const reportProgress = (fraction: number) => {
        if (!signal.aborted) onProgress(fraction);
      };
      return runJob<SendLayoutResult>(async () => {
        const failure = await driver.sendLayout(layout, reportProgress);
        return failure ? { isSent: false, failure } : { isSent: true };
      }, SEND_DISCONNECTED);
    },
    importLayout: () => runJob(driver.importLayout, IMPORT_DISCONNECTED),
    readRssi: () => resolveBeforeClose(gatt.readRssi(), null),
  };
}
