import type { BleConnection } from '../bluetooth/transport';
import { createCommandQueue, type CommandQueue } from './command-queue';
import { createDeliveryStatus } from './delivery-status';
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
import type { Command, ControllerDetails, Protocol } from './protocol';
import { createTimers, type CancelTimer } from './timers';

export const SEND_DISCONNECTED: SendLayoutResult = { isSent: false, failure: 'disconnected' };
export const IMPORT_DISCONNECTED: ImportLayoutResult = { layout: null, failure: 'disconnected' };

const LIVENESS_PROBE_INTERVAL_MS = 2000;

export type ConnectedState = Extract<ConnectionState, { status: 'connected' }>;

export type SessionListeners = {
  onStateChange(state: ConnectedState): void;
  onDeliveryFailure(failure: DeliveryFailure): void;
};

type SessionOptions = SessionListeners & {
  id: string;
  name: string;
  protocol: Protocol;
  connection: BleConnection;
  /** Aborting releases the session at once. The caller disconnects. */
  signal: AbortSignal;
  /** The last `isResponding` of the previous session with this controller; true for the first. */
  wasResponding: boolean;
  /** GATT operations no longer complete. The caller must end the connection. */
  onStall(): void;
};

/** Everything that lives exactly as long as one connection. */
export type Session = OutputSender &
  Pick<ControllerLink, 'sendLayout' | 'importLayout' | 'readRssi' | 'setLivenessProbeEnabled'> & {
    getState(): ConnectedState;
    /** Ends the brake, the signal and the test, and sends nothing else. Abort `signal` once it resolves. */
    close(): Promise<unknown>;
  };

/** Rejects if the protocol's handshake fails. */
export async function openSession(options: SessionOptions): Promise<Session> {
  const { id, name, protocol, connection, signal, wasResponding } = options;
  const timers = createTimers();
  const interruptions = new Set<() => void>();
  let lastJob: Promise<unknown> = Promise.resolve();
  let details: ControllerDetails;
  let isResponding = wasResponding;
  let isClosed = false;
  let cancelProbe: CancelTimer | null = null;

  const getController = (): ControllerInfo => ({ id, name, protocol: protocol.name, ...details });
  const getState = (): ConnectedState => ({ status: 'connected', controller: getController(), isResponding });

  const deliveryStatus = createDeliveryStatus({
    wasResponding,
    onDeliveryFailure: options.onDeliveryFailure,
    onRespondingChange(isNowResponding) {
      isResponding = isNowResponding;
      options.onStateChange(getState());
    },
  });
  const gatt = createGattClient(connection, timers, () => {
    if (!isClosed) deliveryStatus.recordStall();
    options.onStall();
  });
  const queue: CommandQueue = createCommandQueue({
    timers,
    deliveryStatus,
    transmit: (command) => driver.transmit(command),
  });
  const driver = protocol.createDriver({
    connection,
    gatt,
    timers,
    runJobStep: queue.runJobStep,
    requestResync: queue.requestResync,
    onDetailsChange(newDetails) {
      details = newDetails;
      if (!isClosed) options.onStateChange(getState());
    },
  });

  function closeQueue(finalCommands: Command[]) {
    isClosed = true;
    for (const interrupt of interruptions) interrupt();
    return queue.close(finalCommands);
  }

  signal.addEventListener('abort', () => {
    void closeQueue([]);
    timers.dispose();
    driver.close();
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
    close: () => closeQueue(driver.encodeStopCommands()),
    setLivenessProbeEnabled(isEnabled) {
      if (isEnabled) {
        cancelProbe ??= timers.setInterval(
          () => queue.resendSetting(protocol.probeKey),
          LIVENESS_PROBE_INTERVAL_MS,
        );
      } else {
        cancelProbe?.();
        cancelProbe = null;
      }
    },
    async sendLayout(layout, onProgress) {
      if (getLayoutLimitations(layout, getController()).some(({ isBlocking }) => isBlocking)) {
        return { isSent: false, failure: 'unsupported' };
      }
      const reportProgress = (fraction: number) => {
        if (!isClosed) onProgress(fraction);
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
